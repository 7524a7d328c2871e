import { ReadableStream } from 'node:stream/web';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { ParseErrorCode, parseTextStream, tokenizeVTTCue, VTTCue } from 'media-captions';
import type { Cue } from '../../db/schema/index.ts';
import { HttpError } from '../../http/errors.ts';
import { COMMA_PLACEHOLDER, normalizeSource } from './normalize-source.ts';

const REPLACEMENT_CHARACTER = '\ufffd';

const MARKUP_PATTERNS = [
  // Ruby annotations, which would repeat the word that they annotate.
  /<rt>[^<]*/g,
  /<\/?(?:[bcisuv]|font|lang|rt|ruby|span)(?:[ .][^<>]*)?>/gi,
  // Karaoke timestamps.
  /<\d+:[\d:.]+>/g,
  // ASS override tags, which SRT files use too.
  /\{\\[^{}]*\}/g,
];

function roundToMilliseconds(timeSec: number): number {
  return Number(timeSec.toFixed(3));
}

function convertToPlainText({ startTime, endTime, text }: VTTCue): string {
  const escapedText = MARKUP_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ''), text)
    .replace(/<br ?\/?>/gi, '\n')
    .replaceAll(COMMA_PLACEHOLDER, ',')
    // The tokenizer, which decodes entities, would drop everything after the `<` of "I <3 you".
    .replaceAll('<', '&lt;');
  return tokenizeVTTCue(new VTTCue(startTime, endTime, escapedText))
    .map((node) => node.data)
    .join('')
    .trim();
}

/** Returns the plain-text cues of an SRT, WebVTT or ASS file, ordered by start time. */
export async function parseSubtitles(content: Uint8Array, encoding: string): Promise<Cue[]> {
  const text = legacyHookDecode(content, encoding);
  // NUL is what UTF-16 without a byte order mark decodes to in other encodings.
  if (text.includes(REPLACEMENT_CHARACTER) || text.includes('\0')) {
    throw new HttpError(
      'subtitle_encoding_invalid',
      `The file is not valid ${encoding} text. Set encoding to the one that it was saved in`,
    );
  }

  const { format, lines } = normalizeSource(text);
  // parseText queues every line at once, which takes quadratic time.
  const track = await parseTextStream(ReadableStream.from(lines), { type: format, errors: true });
  const timestampError = track.errors.find(({ code }) => code === ParseErrorCode.BadTimestamp);
  if (timestampError) {
    // The parser's line number refers to the normalized source, not to the file.
    throw new HttpError('validation_failed', timestampError.message.replace(/ on line \d+/, ''));
  }

  const cues = track.cues
    .map((cue) => ({
      startSec: roundToMilliseconds(cue.startTime),
      endSec: roundToMilliseconds(cue.endTime),
      text: convertToPlainText(cue),
    }))
    .sort((first, second) => first.startSec - second.startSec);
  if (cues.length === 0) {
    throw new HttpError('subtitle_has_no_cues', 'The file has no SRT, WebVTT or ASS cues');
  }
  return cues;
}
