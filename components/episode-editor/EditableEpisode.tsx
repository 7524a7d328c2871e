import type { ReactNode } from 'react';
import QueryContent from '@/components/ui/QueryContent';
import { useEditedEpisode } from '@/hooks/episode-editor/use-editor-queries';
import type { Episode } from '@/types/api';
import SeriesEditorGate from './SeriesEditorGate';

interface EditableEpisodeProps {
  episodeId: string;
  skeleton: ReactNode;
  children: (episode: Episode) => ReactNode;
}

/** Loads an episode, and renders `children` if the user may edit it. */
export default function EditableEpisode({ episodeId, skeleton, children }: EditableEpisodeProps) {
  const query = useEditedEpisode(episodeId);
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {(episode) => (
        <SeriesEditorGate key={episode.id} seriesId={episode.seriesId} skeleton={skeleton}>
          {children(episode)}
        </SeriesEditorGate>
      )}
    </QueryContent>
  );
}
