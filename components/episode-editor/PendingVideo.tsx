import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import { useLatestUpload } from '@/hooks/uploads/use-latest-upload';
import type { UploadProgress } from '@/hooks/uploads/use-upload-progress';
import { cancelUpload } from '@/services/upload-service';
import { describeVideo } from '@/services/upload-text';
import { requestConfirmation } from '@/store/confirmation-store';
import ProgressStep from './ProgressStep';
import TransferStep from './TransferStep';
import VideoCard from './VideoCard';

interface PendingVideoProps {
  episodeId: string;
  /** Null once the server is processing the video. */
  upload: UploadProgress | null;
}

/** The steps from a picked video to a ready episode. */
export default function PendingVideo({ episodeId, upload }: PendingVideoProps) {
  const { t } = useTranslation();
  const video = useLatestUpload(episodeId);

  function confirmCancellation() {
    requestConfirmation({
      title: t('episodeEditor.upload.cancelTitle'),
      message: t('episodeEditor.upload.cancelMessage'),
      confirmLabel: t('episodeEditor.upload.stop'),
      cancelLabel: t('episodeEditor.upload.keep'),
      onConfirm: () => cancelUpload(episodeId),
    });
  }

  return (
    <VideoCard
      frame={
        video?.thumbnailUri ? (
          <Image
            aria-hidden
            source={video.thumbnailUri}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="movie-open-outline" size={36} color="textSecondary" />
        )
      }
      title={video?.fileName ?? t('episodeEditor.video.unnamed')}
      caption={video && describeVideo(video)}
      action={
        upload && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('episodeEditor.upload.cancel')}
            onPress={confirmCancellation}
          />
        )
      }
    >
      {upload?.phase === 'compressing' ? (
        <ProgressStep
          state="running"
          label={t('episodeEditor.steps.compressing')}
          progressRatio={upload.progressRatio}
        />
      ) : (
        <ProgressStep
          state="done"
          label={t(
            `episodeEditor.steps.${video?.compression === 'applied' ? 'compressed' : 'prepared'}`,
          )}
        />
      )}
      <TransferStep upload={upload} />
      <ProgressStep
        state={upload ? 'pending' : 'running'}
        label={t('episodeEditor.steps.processing')}
        detail={upload ? undefined : t('episodeEditor.steps.processingDetail')}
      />
    </VideoCard>
  );
}
