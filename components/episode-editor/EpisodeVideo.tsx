import { useTranslation } from 'react-i18next';
import type { VideoSelection } from '@/hooks/episode-editor/use-video-selection';
import { useUploadProgress } from '@/hooks/uploads/use-upload-progress';
import { describeFailureReason } from '@/services/upload-text';
import type { Episode } from '@/types/api';
import PendingVideo from './PendingVideo';
import PlayableVideo from './PlayableVideo';
import UnsentVideo from './UnsentVideo';
import VideoProblem from './VideoProblem';
import VideoPrompt from './VideoPrompt';

interface EpisodeVideoProps {
  episode: Episode | undefined;
  selection: VideoSelection;
}

export default function EpisodeVideo({ episode, selection }: EpisodeVideoProps) {
  const { t } = useTranslation();
  const upload = useUploadProgress(episode?.id);

  if (selection.unsentVideo)
    return <UnsentVideo video={selection.unsentVideo} selection={selection} />;
  if (!episode) return <VideoPrompt selection={selection} />;

  if (episode.status === 'ready' || episode.status === 'published') {
    return <PlayableVideo episode={episode} />;
  }
  if (upload || episode.status === 'processing') {
    return <PendingVideo episodeId={episode.id} upload={upload} />;
  }
  if (selection.isBusy) return <VideoPrompt selection={selection} />;
  if (episode.failureReason) {
    return (
      <VideoProblem
        icon="alert-circle-outline"
        color="danger"
        title={t('episodeEditor.statusLabels.failed')}
        message={describeFailureReason(episode.failureReason)}
        onSelectVideo={selection.selectVideo}
      />
    );
  }
  return (
    <VideoProblem
      icon="progress-upload"
      color="warning"
      title={t('episodeEditor.statusLabels.incomplete')}
      message={t('episodeEditor.video.incomplete')}
      onSelectVideo={selection.selectVideo}
    />
  );
}
