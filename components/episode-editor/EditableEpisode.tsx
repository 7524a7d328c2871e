import type { ReactNode } from 'react';
import EditableSeriesGate from '@/components/studio/EditableSeriesGate';
import QueryFallback from '@/components/ui/QueryFallback';
import { useEditedEpisode } from '@/hooks/episode-editor/use-editor-queries';
import { isNotFoundError } from '@/services/api-error';
import type { Episode } from '@/types/api';

interface EditableEpisodeProps {
  episodeId: string;
  skeleton: ReactNode;
  children: (episode: Episode) => ReactNode;
}

/** Loads an episode, and mounts `children` only for one of its editors. */
export default function EditableEpisode({ episodeId, skeleton, children }: EditableEpisodeProps) {
  const query = useEditedEpisode(episodeId);
  const episode = query.data;

  if (!episode || isNotFoundError(query.error))
    return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <EditableSeriesGate key={episode.id} seriesId={episode.seriesId}>
      {() => children(episode)}
    </EditableSeriesGate>
  );
}
