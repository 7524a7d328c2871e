export type SubtitleFormat = 'srt' | 'vtt' | 'ass';

/** The parser puts a space after each comma of ASS text, so those commas pass through it as this. */
export const COMMA_PLACEHOLDER = '\u001f';

const ASS_TEXT_FIELD_INDEX = 9;
/** The text after a `\p1` tag is a vector path. */
const ASS_DRAWING_PATTERN = /\{(?=[^{}]*\\p[1-9])[^{}]*\}[^{]*/g;
/** Also matches an unclosed tag, on which the parser takes quadratic time. */
const ASS_OVERRIDE_PATTERN = /\{[^}]*\}?/g;
const ASS_SPACE_PATTERN = /(?:\\[hn]|\s){2,}|\\[hn]/g;
/** CR CR LF is the result of converting a file to CRLF twice. */
const LINE_BREAK_PATTERN = /\r{0,2}\n|\r/;
const TIMING_LINE_PATTERN = /^(\d+:[\d:.,]+)\s*-->\s*(\S*)/;

function detectFormat(lines: string[]): SubtitleFormat {
  if (lines.find(Boolean)?.startsWith('WEBVTT')) return 'vtt';
  return lines.includes('[Events]') ? 'ass' : 'srt';
}

/** Starts a block at a timing line, and drops its position settings, which SRT would show as text. */
function normalizeTimingLine(line: string): string[] {
  const [, start, end] = TIMING_LINE_PATTERN.exec(line) ?? [];
  return start ? ['', `${start} --> ${end}`.replaceAll(',', '.')] : [line];
}

/** Hand-edited files have missing and surplus blank lines, so only timing lines separate cues. */
function normalizeSrtLines(lines: string[]): string[] {
  const filledLines = lines.filter(Boolean);
  const isCueNumber = (line: string, index: number) =>
    /^\d+$/.test(line) && TIMING_LINE_PATTERN.test(filledLines[index + 1] ?? '');
  return filledLines
    .filter((line, index) => !isCueNumber(line, index))
    .flatMap(normalizeTimingLine);
}

function normalizeDialogueLine(line: string): string {
  const fields = line.split(',');
  const [, start = '', end = ''] = fields;
  const text = fields
    .slice(ASS_TEXT_FIELD_INDEX)
    .join(COMMA_PLACEHOLDER)
    .replace(ASS_DRAWING_PATTERN, '')
    .replace(ASS_OVERRIDE_PATTERN, '')
    .replace(ASS_SPACE_PATTERN, ' ');
  return `Dialogue: ${start},${end},${text}`;
}

/** Keeps only dialogue. The parser would append a `Comment:` line to the cue before it. */
function normalizeAssLines(lines: string[]): string[] {
  const dialogueLines = lines.filter((line) => line.startsWith('Dialogue:'));
  return ['[Events]', 'Format: Start, End, Text', ...dialogueLines.map(normalizeDialogueLine)];
}

const NORMALIZERS_BY_FORMAT = {
  srt: normalizeSrtLines,
  vtt: (lines: string[]) => lines.flatMap(normalizeTimingLine),
  ass: normalizeAssLines,
};

/** Rewrites a subtitle file in the strict layout that the parser reads correctly. */
export function normalizeSource(text: string): { format: SubtitleFormat; lines: string[] } {
  const lines = text
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.replace(/[\s\p{Cc}]{2,}|\p{Cc}/gu, ' ').trim());
  const format = detectFormat(lines);
  return { format, lines: NORMALIZERS_BY_FORMAT[format](lines) };
}
