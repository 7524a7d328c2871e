import { useTranslation } from 'react-i18next';
import type { UploadProgress } from '@/hooks/uploads/use-upload-progress';
import { describeTransfer } from '@/services/upload-text';
import { useNetworkStore } from '@/store/network-store';
import ProgressStep from './ProgressStep';

interface TransferStepProps {
  /** Null once the server has every byte. */
  upload: UploadProgress | null;
}

function getPauseReason({ errorCode }: UploadProgress, isOnline: boolean) {
  if (!isOnline) return 'offline';
  if (errorCode === 'network_failed' || errorCode === 'rate_limited') return errorCode;
  return 'server';
}

export default function TransferStep({ upload }: TransferStepProps) {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);

  if (!upload) return <ProgressStep state="done" label={t('episodeEditor.steps.uploaded')} />;
  switch (upload.phase) {
    case 'compressing':
      return <ProgressStep state="pending" label={t('episodeEditor.steps.uploading')} />;
    case 'uploading':
      return (
        <ProgressStep
          state="uploading"
          label={t('episodeEditor.steps.uploading')}
          progressRatio={upload.progressRatio}
          detail={describeTransfer(upload)}
        />
      );
    case 'paused':
      return (
        <ProgressStep
          state="paused"
          label={t('episodeEditor.steps.paused')}
          progressRatio={upload.progressRatio}
          detail={t(`episodeEditor.pauseReasons.${getPauseReason(upload, isOnline)}`)}
        />
      );
  }
}
