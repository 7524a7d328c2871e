import { i18n, LANGUAGES } from '@/locales';
import type { Episode } from '@/types/api';

type TitledEpisode = Pick<Episode, 'number' | 'title'>;

/** The default title is "Episode 3", in the language of the creator who saved it. */
function hasDefaultTitle({ number, title }: TitledEpisode): boolean {
  return LANGUAGES.some((lng) => title === i18n.t('common.episodeNumber', { number, lng }));
}

/** Omits a default title, which would repeat the number in `label`. */
export function appendEpisodeTitle(label: string, episode: TitledEpisode): string {
  return hasDefaultTitle(episode) ? label : `${label} · ${episode.title}`;
}

/** "Episode 3 · The Last Platform". */
export function formatEpisodeTitle(episode: TitledEpisode): string {
  return appendEpisodeTitle(i18n.t('common.episodeNumber', { number: episode.number }), episode);
}

/** "3 · The Last Platform", for a list of one series' episodes. */
export function formatShortEpisodeTitle(episode: TitledEpisode): string {
  return hasDefaultTitle(episode)
    ? formatEpisodeTitle(episode)
    : `${episode.number} · ${episode.title}`;
}
