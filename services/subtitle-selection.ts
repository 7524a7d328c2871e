import type { Cue } from '@/types/api';

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.split('-')[0];
}

/** The track for the first of `preferredTags` that has one. "pt-BR" also matches "pt" and "pt-PT". */
export function matchLanguage(availableTags: string[], preferredTags: string[]): string | null {
  for (const preferredTag of preferredTags) {
    if (availableTags.includes(preferredTag)) return preferredTag;
    const relatedTag = availableTags.find(
      (tag) => getPrimarySubtag(tag) === getPrimarySubtag(preferredTag),
    );
    if (relatedTag) return relatedTag;
  }
  return null;
}

/** Overlapping cues are shown on separate lines. */
export function getCueText(cues: Cue[], positionSec: number): string {
  return cues
    .filter(({ startSec, endSec }) => startSec <= positionSec && positionSec < endSec)
    .map(({ text }) => text)
    .join('\n');
}
