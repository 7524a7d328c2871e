/** Each is a WHATWG encoding label, which the server takes as it is. */
export const SUBTITLE_ENCODINGS = [
  'UTF-8',
  'Shift_JIS',
  'EUC-JP',
  'EUC-KR',
  'GB18030',
  'Big5',
  'Windows-1252',
  'Windows-1251',
  'UTF-16',
] as const;

export type SubtitleEncoding = (typeof SUBTITLE_ENCODINGS)[number];
