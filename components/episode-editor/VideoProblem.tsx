import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Icon, { type IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import VideoCard from './VideoCard';

interface VideoProblemProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  onSelectVideo: () => void;
}

/** Says why the episode has no video, and offers to pick one. */
export default function VideoProblem({
  icon,
  color,
  title,
  message,
  onSelectVideo,
}: VideoProblemProps) {
  const { t } = useTranslation();
  return (
    <VideoCard
      frame={<Icon name={icon} size={36} color={color} />}
      title={title}
      titleColor={color}
    >
      <AppText role="alert" aria-live="polite" variant="secondary" style={styles.message}>
        {message}
      </AppText>
      <Button label={t('episodeEditor.video.chooseNew')} onPress={onSelectVideo} />
    </VideoCard>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1 },
});
