import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { getSubtitleTrack } from '@/services/feed-api';
import { matchLanguage } from '@/services/subtitle-selection';
import { useSettingsStore } from '@/store/settings-store';
import type { Cue, Episode } from '@/types/api';

/** The viewer's choice if the episode has it, then the device's languages, then the app's. */
export function useSubtitleLanguage({ subtitleLanguages }: Episode): string | null {
  const { i18n } = useTranslation();
  const deviceTags = useLocales().map((locale) => locale.languageTag);
  const isEnabled = useSettingsStore((state) => state.areSubtitlesEnabled);
  const selectedTag = useSettingsStore((state) => state.subtitleLanguage);
  const preferredTags = [selectedTag, ...deviceTags, i18n.language].filter((tag) => tag !== null);
  return isEnabled ? matchLanguage(subtitleLanguages, preferredTags) : null;
}

export function useCues(episode: Episode): Cue[] {
  const language = useSubtitleLanguage(episode);
  const { data } = useQuery({
    queryKey: ['subtitle-track', episode.id, language],
    queryFn: language ? () => getSubtitleTrack(episode.id, language) : skipToken,
    // Loaded once per page: a like does not refetch it, and the next preview shows a replaced file.
    staleTime: 'static',
    gcTime: 0,
  });
  return data?.cues ?? [];
}
