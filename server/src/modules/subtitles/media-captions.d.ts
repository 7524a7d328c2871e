// The package's own declarations omit file extensions, so NodeNext resolves none of its exports.
declare module 'media-captions' {
  import type { ReadableStream } from 'node:stream/web';

  export class VTTCue {
    constructor(startTime: number, endTime: number, text: string);
    startTime: number;
    endTime: number;
    text: string;
  }

  export const ParseErrorCode: { BadTimestamp: number };

  export function parseTextStream(
    lines: ReadableStream<string>,
    options: { type: 'srt' | 'vtt' | 'ass'; errors: boolean },
  ): Promise<{ cues: VTTCue[]; errors: (Error & { code: number })[] }>;

  /** Only text nodes have `data`. */
  export function tokenizeVTTCue(cue: VTTCue): { data?: string }[];
}
