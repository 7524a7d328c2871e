import Thumbnail from '@/components/ui/Thumbnail';
import type { Episode } from '@/types/api';

interface EpisodeThumbnailProps {
  episode: Episode;
}

function getProgressRatio({ progress, durationSec }: Episode): number {
  if (!progress || !durationSec) return 0;
  return progress.isCompleted ? 1 : progress.positionSec / durationSec;
}

export default function EpisodeThumbnail({ episode }: EpisodeThumbnailProps) {
  return <Thumbnail image={episode.poster} progressRatio={getProgressRatio(episode)} />;
}
