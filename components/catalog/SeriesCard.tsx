import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReactionIcon from '@/components/reactions/ReactionIcon';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import DarkThemeScope from '@/components/ui/DarkThemeScope';
import Icon from '@/components/ui/Icon';
import RemoteImage from '@/components/ui/RemoteImage';
import Touchable from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useFavorite } from '@/hooks/use-reaction';
import { useTheme } from '@/hooks/use-theme';
import { formatCount } from '@/services/format';
import { openSeries } from '@/services/navigation';
import type { SeriesSummary } from '@/types/api';

export const COVER_ASPECT_RATIO = 0.78;
export const CAPTION_HEIGHT = 52;

interface SeriesCardProps {
  series: SeriesSummary;
}

export default function SeriesCard({ series }: SeriesCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const favorite = useFavorite('series', series);
  const label = [
    series.title,
    series.owner.name,
    t('common.episodeCount', { count: series.episodeCount }),
    t('common.likeCount', { count: series.likeCount }),
  ].join(', ');

  return (
    <Card>
      <Touchable aria-label={label} onPress={() => openSeries(series.id)}>
        <RemoteImage image={series.cover} style={styles.cover} />
        <View style={styles.caption}>
          <AppText variant="secondaryStrong" numberOfLines={1}>
            {series.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {series.owner.name}
          </AppText>
        </View>
      </Touchable>
      <DarkThemeScope>
        <View style={[styles.cover, styles.overlay]}>
          <View aria-hidden style={[styles.metadataStrip, { backgroundColor: colors.scrim }]}>
            <AppText variant="captionStrong" numberOfLines={1} style={styles.episodeCount}>
              {t('common.episodeCountShort', { count: series.episodeCount })}
            </AppText>
            <Icon name="heart" size={12} color="accentText" />
            <AppText variant="captionStrong">{formatCount(series.likeCount)}</AppText>
          </View>
          <Touchable
            aria-label={t('common.reactions.favoriteNamed', { name: series.title })}
            isChecked={favorite.isActive}
            onPress={favorite.toggle}
            style={styles.favoriteTarget}
          >
            <View style={[styles.favoriteDisc, { backgroundColor: colors.scrim }]}>
              <ReactionIcon
                key={series.id}
                kind="favorite"
                isActive={favorite.isActive}
                size={20}
              />
            </View>
          </Touchable>
        </View>
      </DarkThemeScope>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: COVER_ASPECT_RATIO },
  caption: { minHeight: CAPTION_HEIGHT, paddingHorizontal: 10, paddingVertical: 8 },
  overlay: { position: 'absolute', justifyContent: 'space-between', pointerEvents: 'box-none' },
  metadataStrip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    margin: 8,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.button,
    pointerEvents: 'none',
  },
  episodeCount: { flex: 1 },
  favoriteTarget: {
    alignSelf: 'flex-end',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: 4,
    padding: 4,
    borderRadius: RADIUS.pill,
  },
  favoriteDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
