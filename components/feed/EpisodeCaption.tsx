import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { formatEpisodeTitle } from '@/services/episode-title';
import { openSeries } from '@/services/navigation';
import type { FeedItem } from '@/types/api';

interface EpisodeCaptionProps {
  item: FeedItem;
}

export default function EpisodeCaption({ item }: EpisodeCaptionProps) {
  const { series } = item;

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
        {formatEpisodeTitle(item)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { alignSelf: 'flex-start', maxWidth: '100%', paddingBottom: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
});
