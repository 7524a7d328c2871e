import type { ImagePickerAsset } from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import TextButton from '@/components/ui/TextButton';
import type { VideoSelection } from '@/hooks/episode-editor/use-video-selection';
import VideoCard from './VideoCard';

interface UnsentVideoProps {
  video: ImagePickerAsset;
  selection: VideoSelection;
}

/** Keeps a picked video while the creator corrects the number or reconnects. */
export default function UnsentVideo({ video, selection }: UnsentVideoProps) {
  const { t } = useTranslation();
  return (
    <VideoCard
      frame={<Icon name="progress-upload" size={36} color="warning" />}
      title={video.fileName ?? t('episodeEditor.video.unnamed')}
      caption={t('episodeEditor.video.unsent')}
    >
      <View>
        <TextButton
          label={t('episodeEditor.video.chooseNew')}
          disabled={selection.isBusy}
          onPress={selection.selectVideo}
        />
        <Button
          label={t('episodeEditor.video.send')}
          isBusy={selection.isBusy}
          onPress={() => selection.sendVideo(video)}
        />
      </View>
    </VideoCard>
  );
}
