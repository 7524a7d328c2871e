import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import { VIDEO_LIMITS } from '@/constants/media-limits';
import type { VideoSelection } from '@/hooks/episode-editor/use-video-selection';
import VideoCard from './VideoCard';

const LIMIT_ROWS = [
  { name: 'orientation', icon: 'crop-portrait' },
  { name: 'duration', icon: 'timer-outline' },
  { name: 'size', icon: 'tray-arrow-up' },
] as const;

interface VideoPromptProps {
  selection: VideoSelection;
}

export default function VideoPrompt({ selection }: VideoPromptProps) {
  const { t } = useTranslation();
  return (
    <VideoCard
      frame={<Icon name="movie-open-plus-outline" size={36} color="accentText" />}
      title={t('episodeEditor.video.promptTitle')}
    >
      <View style={styles.limits}>
        {LIMIT_ROWS.map(({ name, icon }) => (
          <View key={name} style={styles.limit}>
            <Icon name={icon} size={16} color="textSecondary" />
            <AppText variant="caption" color="textSecondary" style={styles.limitText}>
              {t(`episodeEditor.limits.${name}`, VIDEO_LIMITS)}
            </AppText>
          </View>
        ))}
      </View>
      <Button
        label={t('episodeEditor.video.choose')}
        isBusy={selection.isBusy}
        onPress={selection.selectVideo}
      />
    </VideoCard>
  );
}

const styles = StyleSheet.create({
  limits: { flexGrow: 1, gap: 8 },
  limit: { flexDirection: 'row', gap: 8 },
  limitText: { flex: 1 },
});
