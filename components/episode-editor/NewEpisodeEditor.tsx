import { useState } from 'react';
import NotFoundState from '@/components/ui/NotFoundState';
import QueryContent from '@/components/ui/QueryContent';
import {
  cacheEpisode,
  useEditedEpisode,
  useNextEpisodeNumber,
} from '@/hooks/episode-editor/use-editor-queries';
import { isNotFoundError } from '@/services/api-error';
import { createEpisode } from '@/services/episode-api';
import { getDefaultTitle, type EpisodeDetails } from '@/services/episode-form';
import EditorSkeleton from './EditorSkeleton';
import EpisodeEditor from './EpisodeEditor';

interface NewEpisodeEditorProps {
  seriesId: string;
}

/** Creates the episode when its video is picked. The form stays mounted, so typing is not cut off. */
export default function NewEpisodeEditor({ seriesId }: NewEpisodeEditorProps) {
  const [episodeId, setEpisodeId] = useState<string | null>(null);
  const numberQuery = useNextEpisodeNumber(seriesId);
  const { data: episode, error } = useEditedEpisode(episodeId);

  async function ensureEpisode(details: EpisodeDetails) {
    if (episode) return episode;
    const createdEpisode = await createEpisode(seriesId, details);
    cacheEpisode(createdEpisode);
    setEpisodeId(createdEpisode.id);
    return createdEpisode;
  }

  if (isNotFoundError(error)) return <NotFoundState />;
  return (
    <QueryContent query={numberQuery} skeleton={<EditorSkeleton />}>
      {(number) => (
        <EpisodeEditor
          episode={episode}
          savedDetails={episode ?? { number, title: getDefaultTitle(number), visibility: 'public' }}
          ensureEpisode={ensureEpisode}
        />
      )}
    </QueryContent>
  );
}
