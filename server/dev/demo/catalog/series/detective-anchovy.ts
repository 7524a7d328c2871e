import type { DemoSeries } from '../types.ts';

export const detectiveAnchovy: DemoSeries = {
  key: 'anchovy',
  title: 'Detective Anchovy',
  synopsis:
    'Fish keep vanishing from the harbor district, and only one cat will take the case. The evidence keeps vanishing too. He is sure that is a coincidence.',
  tags: ['mystery', 'comedy', 'animals'],
  uploader: 'ren',
  credits: [
    { role: 'original', creator: 'ren' },
    { role: 'animation', creator: 'ren' },
    { role: 'music', freeName: 'The Back Alley Trio' },
    { role: 'voice', freeName: 'Goro Tachibana' },
  ],
  coverScene: 'anchovy-1',
  durationSec: 8,
  popularity: 0.9,
  episodes: [
    {
      title: 'The Missing Mackerel',
      releaseDay: -24,
      subtitles: {
        en: ['Forty fish, gone without a trace.', 'This one? This one is evidence.'],
        ja: ['魚が四十匹、跡形もなく消えた。', 'これか？これは証拠品だ。'],
      },
    },
    {
      title: 'Prints on the Roof',
      releaseDay: -17,
      subtitles: {
        en: ['The thief has paws exactly my size.', 'Clever. Very clever.'],
        ja: ['犯人の足跡は、俺と同じサイズだ。', 'なかなか手ごわい。'],
      },
    },
    {
      title: 'An Inside Job',
      releaseDay: -9,
      subtitles: {
        en: ['Someone ate the evidence in my office.', 'And the door was locked from inside.'],
        ja: ['事務所の証拠品が食べられた。', 'しかも、鍵は内側からかかっていた。'],
      },
    },
    {
      title: 'A Red Herring',
      releaseDay: -3,
      subtitles: {
        en: ['The trail ends at the pier.', 'So does breakfast.'],
        ja: ['手がかりは桟橋で途絶えた。', '朝飯もだ。'],
      },
      reports: [
        { reason: 'copyright', note: 'The music sounds like the theme of another show.' },
        { reason: 'violence', note: 'Those fish on the pier are not asleep.' },
        { reason: 'spam' },
      ],
    },
  ],
};
