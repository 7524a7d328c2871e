import type { DemoSeries } from '../types.ts';

export const lighthouseWhale: DemoSeries = {
  key: 'lighthouse',
  title: 'The Lighthouse Whale',
  synopsis:
    'No ship has passed the cape in years, but the keeper still lights the lamp. Something else is steering by it.',
  tags: ['fantasy', 'mystery'],
  uploader: 'mio',
  credits: [
    { role: 'original', creator: 'mio' },
    { role: 'animation', creator: 'mio' },
  ],
  coverScene: 'lighthouse-1',
  durationSec: 8,
  popularity: 0.5,
  episodes: [
    {
      title: 'Pilot',
      subtitles: {
        en: ['No ships again.', 'But the lamp was never for ships.'],
        ja: ['今夜も船は来ない。', 'でも、この灯りは船のためじゃない。'],
      },
    },
  ],
};
