import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { i18n } from '@/locales';
import { countCharacters } from './forms';

/** Commas, line breaks, and a "#" that starts a word. */
const TAG_SEPARATOR = /[,、\n]\s*#*|(?:^|\s)#+/;

/** The form value of a TagField. */
export interface TagsValue {
  tags: string[];
  /** Typed, but not yet added. Saving the form adds it. */
  text: string;
}

/** Appends the tags in `text` that `tags` lacks, in the form in which the server stores them. */
export function addTags(tags: string[], text: string): string[] {
  const newTags = text
    .normalize('NFKC')
    .toLowerCase()
    .split(TAG_SEPARATOR)
    .map((tag) => tag.replace(/\s+/g, ' ').trim())
    .filter((tag) => tag !== '');
  return [...new Set([...tags, ...newTags])];
}

export const tagsValueSchema = z
  .custom<TagsValue>()
  .transform(({ tags, text }) => addTags(tags, text))
  .refine((tags) => tags.length <= LIMITS.tagCount.max, {
    error: () => i18n.t('seriesEditor.tags.tooMany', { max: LIMITS.tagCount.max }),
  })
  .refine((tags) => tags.every((tag) => countCharacters(tag) <= LIMITS.tag.max), {
    error: () => i18n.t('seriesEditor.tags.tooLong', { max: LIMITS.tag.max }),
  });
