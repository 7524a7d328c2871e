import { describe, expect, it } from 'vitest';
import { parseSubtitles } from '../../../src/modules/subtitles/parse-subtitles.ts';

const SRT = `1
00:00:01,000 --> 00:00:02,500
Platform 9,
please.

2
00:00:03,000 --> 00:00:03,530
1,000
`;

const VTT = `WEBVTT

NOTE Scene 1

opening
00:01.000 --> 00:02.500 line:0
Platform 9,
please.

00:03.000 --> 00:03.530
1,000
`;

const ASS = `[Script Info]
ScriptType: v4.00+

[Events]
Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text
Dialogue: 0,0:00:03.00,0:00:03.53,Default,,0,0,0,,1,000
Comment: 0,0:00:00.00,0:00:01.00,Default,,0,0,0,,Check the timing
Dialogue: 0,0:00:01.00,0:00:02.50,Default,Aoi,0,0,0,,{\\i1}Platform\\h9,\\Nplease.
`;

const EXPECTED_CUES = [
  { startSec: 1, endSec: 2.5, text: 'Platform 9,\nplease.' },
  { startSec: 3, endSec: 3.53, text: '1,000' },
];

function parseFile(content, encoding = 'utf-8') {
  return parseSubtitles(Buffer.from(content), encoding);
}

describe.each(Object.entries({ SRT, VTT, ASS }))('%s', (_, source) => {
  it.each([
    ['LF', source],
    ['CRLF', source.replaceAll('\n', '\r\n')],
    ['CR', source.replaceAll('\n', '\r')],
    ['CR CR LF', source.replaceAll('\n', '\r\r\n')],
    ['surplus blank lines', `\n\n${source.replaceAll('\n\n', '\n\n\n\n')}\n\n`],
    ['no blank lines', source.replaceAll('\n\n', '\n').trim()],
    ['trailing spaces', source.replaceAll('\n', ' \t\n')],
    ['a UTF-8 byte order mark', `\ufeff${source}`],
    ['a UTF-16 byte order mark', Buffer.from(`\ufeff${source}`, 'utf16le')],
  ])('is read with %s', async (_, content) => {
    expect(await parseFile(content)).toEqual(EXPECTED_CUES);
  });
});

it.each([
  ['<i>Wait</i> <font color="red">here</font>', 'Wait here'],
  ['<v Aoi>Go <00:00:01.500><c.loud>now</c>', 'Go now'],
  ['<ruby>駅<rt>えき</rt></ruby>まで', '駅まで'],
  ['{\\an8}Top', 'Top'],
  ['Salt &amp; &lt;b&gt;', 'Salt & <b>'],
  ['I <3 you <sighs>', 'I <3 you <sighs>'],
  ['42', '42'],
])('converts the cue %s to %s', async (markup, text) => {
  const cues = await parseFile(SRT.replace('Platform 9,\nplease.', markup));

  expect(cues[0].text).toBe(text);
});

it('does not show SRT coordinates as text', async () => {
  const content = SRT.replace('02,500', '02,500 X1:40 X2:600 Y1:20 Y2:50');

  expect(await parseFile(content)).toEqual(EXPECTED_CUES);
});

it('does not show an ASS drawing as text', async () => {
  const content = ASS.replace('1,000', '{\\an7\\p1}m 0 0 l 10 10{\\p0}1,000');

  expect(await parseFile(content)).toEqual(EXPECTED_CUES);
});

describe('Shift_JIS text', () => {
  const content = Buffer.from('1\n00:00:01,000 --> 00:00:02,000\n\x95\x5c\x8e\xa6', 'latin1');

  it('is read with the encoding shift_jis', async () => {
    expect(await parseFile(content, 'shift_jis')).toMatchObject([{ text: '表示' }]);
  });

  it('is rejected as UTF-8, with a message that names the encoding', async () => {
    await expect(parseFile(content)).rejects.toMatchObject({
      code: 'subtitle_encoding_invalid',
      message: expect.stringContaining('utf-8'),
    });
  });
});

it('names a malformed timestamp instead of dropping its cue', async () => {
  await expect(parseFile(SRT.replace('00:00:03,530', '00:00:3'))).rejects.toThrow('00:00:3');
});

it('rejects an ASS file that ends within a dialogue line', async () => {
  await expect(parseFile(`${ASS}Dialogue: 0`)).rejects.toMatchObject({ code: 'validation_failed' });
});

it.each(['', 'WEBVTT\n', 'A screenplay.'])('rejects %j, which has no cues', async (content) => {
  await expect(parseFile(content)).rejects.toMatchObject({ code: 'subtitle_has_no_cues' });
});
