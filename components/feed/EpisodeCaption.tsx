import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { openSeries } from '@/services/navigation';
import type { FeedItem } from '@/types/api';

interface EpisodeCaptionProps {
  item: FeedItem;
}

export default function EpisodeCaption({ item: { series, number, title } }: EpisodeCaptionProps) {
  const { t } = useTranslation();
  const numberLabel = t('common.episodeNumber', { number });
  const hasDefaultTitle = title === numberLabel || title === `Episode ${number}`;

  return (
    <Touchable role="link" onPress={() => openSeries(series.id)} style={styles.caption}>
      <AppText variant="secondaryStrong" numberOfLines={1}>
        {series.owner.name}
      </AppText>
      <View style={styles.titleRow}>
        <AppText variant="header" numberOfLines={2} style={styles.title}>
          {series.title}
        </AppText>
        <Icon name="chevron-right" size={22} />
      </View>
      <AppText variant="secondary" numberOfLines={2}>
        {hasDefaultTitle ? numberLabel : `${numberLabel} · ${title}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { alignSelf: 'flex-start', maxWidth: '100%', paddingBottom: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
});
