import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { i18n } from '@/locales';
import type { EpisodeInput } from '@/types/api';
import { createTextSchema } from './forms';

export const VISIBILITIES = ['public', 'private'] as const;

/** NaN unless `text` is digits. A Japanese keyboard can type full-width ones. */
function parseNumber(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function isEpisodeNumber(number: number): boolean {
  return number >= LIMITS.episodeNumber.min && number <= LIMITS.episodeNumber.max;
}

export const episodeFormSchema = z.object({
  number: z.string().refine((text) => isEpisodeNumber(parseNumber(text)), {
    error: () => i18n.t('episodeEditor.fields.numberInvalid', LIMITS.episodeNumber),
  }),
  // An empty field stands for the default title, which follows the number.
  title: createTextSchema({ ...LIMITS.title, min: 0 }),
  visibility: z.enum(VISIBILITIES),
});

export type EpisodeFormValues = z.infer<typeof episodeFormSchema>;
export type EpisodeDetails = Required<EpisodeInput>;

export function getDefaultTitle(number: number): string {
  return isEpisodeNumber(number) ? i18n.t('common.episodeNumber', { number }) : '';
}

export function createFormValues({ number, title, visibility }: EpisodeDetails): EpisodeFormValues {
  return {
    number: String(number),
    title: title === getDefaultTitle(number) ? '' : title,
    visibility,
  };
}

export function parseFormValues(values: EpisodeFormValues): EpisodeDetails {
  const number = parseNumber(values.number);
  return {
    number,
    title: values.title.trim() || getDefaultTitle(number),
    visibility: values.visibility,
  };
}
