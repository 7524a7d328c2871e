import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/constants/theme';
import { formatDateTime, formatPercent } from '@/services/format';
import type { Episode } from '@/types/api';
import { useUploadProgress, type UploadProgress } from './use-upload-progress';

type EpisodeFields = Pick<Episode, 'id' | 'number' | 'status' | 'scheduledAt' | 'moderationState'> &
  Partial<Pick<Episode, 'visibility'>>;

const COLORS_BY_STATE = {
  compressing: 'accentText',
  uploading: 'accentText',
  paused: 'warning',
  incomplete: 'warning',
  processing: 'accentText',
  failed: 'danger',
  ready: 'accentText',
  scheduled: 'warning',
  published: 'success',
  private: 'textSecondary',
  hidden: 'warning',
  removed: 'danger',
} satisfies Record<string, ColorName>;

export interface EpisodeStatus {
  /** "Uploading · 64%", for the episode's own row. */
  label: string;
  /** "Uploading episode 9 · 64%", for the row of its series. */
  summary: string;
  color: ColorName;
  /** From 0 to 1 while this device compresses or uploads the video. */
  progressRatio: number | undefined;
}

function getState(episode: EpisodeFields, upload: UploadProgress | null) {
  if (episode.moderationState !== 'visible') return episode.moderationState;
  if (upload) return upload.phase;
  if (episode.status === 'uploading') return 'incomplete';
  if (episode.status === 'ready' && episode.scheduledAt) return 'scheduled';
  if (episode.status === 'published' && episode.visibility === 'private') return 'private';
  return episode.status;
}

/** Combines the server's state of an episode with this device's upload of it. */
export function useEpisodeStatus(episode: EpisodeFields): EpisodeStatus;
export function useEpisodeStatus(episode: EpisodeFields | null): EpisodeStatus | null;
export function useEpisodeStatus(episode: EpisodeFields | null): EpisodeStatus | null {
  const { t } = useTranslation();
  const upload = useUploadProgress(episode?.id);
  if (!episode) return null;

  const state = getState(episode, upload);
  const values = {
    number: episode.number,
    percent: formatPercent(upload?.progressRatio ?? 0),
    time: episode.scheduledAt ? formatDateTime(episode.scheduledAt) : '',
  };
  return {
    label: t(`episodeEditor.statusLabels.${state}`, values),
    summary: t(`episodeEditor.statusSummaries.${state}`, values),
    color: COLORS_BY_STATE[state],
    progressRatio: upload?.progressRatio,
  };
}
