import { z } from 'zod';
import type { Range } from '../limits.ts';

/** PostgreSQL cannot store NUL or an unpaired surrogate. Other control characters never display. */
const UNSTORABLE_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

export const idSchema = z.uuid().toLowerCase();

/** A Date in a handler's result, and an ISO 8601 string in the response. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

/** Trimmed text whose length, in code points, is within the range. */
export function createTextSchema({ min, max }: Range, normalizeText = (text: string) => text) {
  return z
    .string()
    .trim()
    .overwrite(normalizeText)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'must not contain control characters',
    )
    .refine((text) => {
      const length = Array.from(text).length;
      return length >= min && length <= max;
    }, `must have ${min} to ${max} characters`)
    .meta({ minLength: min, maxLength: max });
}
