import type { DemoSeries } from '../types.ts';

export const tramToTheSea: DemoSeries = {
  key: 'tram',
  title: 'The 7:42 to the Sea',
  synopsis:
    'The coast line closes at the end of spring. Haru has thirty mornings left to speak to the boy in the second window, and she has already wasted eleven.',
  tags: ['romance', 'slice of life', 'drama'],
  uploader: 'mio',
  production: 'paperCrane',
  credits: [
    { role: 'original', creator: 'yui' },
    { role: 'direction', creator: 'mio' },
    { role: 'animation', creator: 'mio' },
    { role: 'animation', creator: 'taro' },
    { role: 'music', creator: 'kei' },
    { role: 'voice', freeName: 'Hina Morisaki' },
  ],
  coverScene: 'tram-2',
  durationSec: 8,
  popularity: 0.85,
  episodes: [
    {
      title: 'The Second Window',
      releaseDay: -22,
      subtitles: {
        en: ['Every morning, the same seat.', 'Every morning, I miss it on purpose.'],
        ja: ['毎朝、同じ席にあの人がいる。', '毎朝、私はわざと乗り遅れる。'],
      },
    },
    {
      title: 'Full Bloom',
      releaseDay: -15,
      subtitles: {
        en: ['I practiced it all the way here.', "“Good morning.” That's all it is."],
        ja: ['ここまでずっと練習してきた。', '「おはよう」。ただそれだけ。'],
      },
    },
    {
      title: 'The Long Way Home',
      releaseDay: -8,
      subtitles: {
        en: ['We both missed our stop.', 'Neither of us mentioned it.'],
        ja: ['ふたりとも、降りる駅を過ぎていた。', 'どちらも何も言わなかった。'],
      },
    },
    {
      title: 'Last Service',
      releaseDay: -1,
      subtitles: {
        en: ['This is the final tram on the coast line.', 'Tomorrow, shall we walk?'],
        ja: ['海岸線の最終電車です。', '明日は、歩いて行こうか。'],
      },
    },
  ],
};
