import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import RemoteImage from '@/components/ui/RemoteImage';
import { useEpisodeStatus } from '@/hooks/uploads/use-episode-status';
import { formatRelativeTime } from '@/services/format';
import { describeVideo } from '@/services/upload-text';
import type { Episode } from '@/types/api';
import VideoCard from './VideoCard';

interface PlayableVideoProps {
  episode: Episode;
}

export default function PlayableVideo({ episode }: PlayableVideoProps) {
  const { t } = useTranslation();
  const status = useEpisodeStatus(episode);

  return (
    <VideoCard
      frame={<RemoteImage image={episode.poster} style={StyleSheet.absoluteFill} />}
      title={status.label}
      titleColor={status.color}
      caption={describeVideo(episode)}
    >
      <AppText variant="secondary" style={styles.message}>
        {episode.publishedAt
          ? `${formatRelativeTime(episode.publishedAt)} · ${t('common.likeCount', { count: episode.likeCount })}`
          : t('episodeEditor.video.previewHint')}
      </AppText>
      <Button
        variant="secondary"
        icon="play"
        label={t('episodeEditor.video.preview')}
        onPress={() => router.push(`/episodes/${episode.id}?preview=1`)}
      />
    </VideoCard>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1 },
});
