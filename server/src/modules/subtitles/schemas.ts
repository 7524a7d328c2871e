import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { z } from 'zod';
import { episodeParamsSchema } from '../episodes/schemas.ts';

const LANGUAGE_TAG_PATTERN = /^[A-Za-z]{2,3}(-[A-Za-z]{4})?(-([A-Za-z]{2}|\d{3}))?$/;

export const subtitleParamsSchema = episodeParamsSchema.extend({
  language: z
    .string()
    .regex(LANGUAGE_TAG_PATTERN, 'must be a language tag such as ja, pt-BR or zh-Hant')
    .transform((tag) => new Intl.Locale(tag).baseName),
});
export type SubtitleParams = z.infer<typeof subtitleParamsSchema>;

export const subtitleQuerySchema = z.object({
  encoding: z
    .string()
    .refine(normalizeEncoding, 'must be an encoding label such as utf-8 or shift_jis')
    .default('utf-8'),
});

export const subtitleSummarySchema = z
  .object({ language: z.string(), cueCount: z.int() })
  .meta({ id: 'SubtitleSummary' });

const cueSchema = z
  .object({ startSec: z.number(), endSec: z.number(), text: z.string() })
  .meta({ id: 'Cue' });

export const subtitleTrackSchema = z
  .object({ language: z.string(), cues: z.array(cueSchema) })
  .meta({ id: 'SubtitleTrack' });
