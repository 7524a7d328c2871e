import type { DemoSeries } from '../types.ts';

export const koiWeather: DemoSeries = {
  key: 'koi',
  title: 'Koi Weather',
  synopsis:
    "In Natsu's town the forecast is read from the koi that swim across the sky. This summer they are leaving early, and she has one week to ask them why.",
  tags: ['fantasy', 'slice of life', 'summer'],
  uploader: 'sora',
  production: 'hanabi',
  credits: [
    { role: 'original', creator: 'sora' },
    { role: 'direction', creator: 'sora' },
    { role: 'animation', creator: 'mio' },
    { role: 'animation', creator: 'ren' },
    { role: 'music', creator: 'kei' },
    { role: 'voice', freeName: 'Hina Morisaki' },
  ],
  coverScene: 'koi-2',
  durationSec: 8,
  popularity: 0.78,
  episodes: [
    {
      title: 'Sunny, with a Chance of Koi',
      releaseDay: -6,
      subtitles: {
        en: ['When the big red one swims low,', 'it means a long, hot summer.'],
        ja: ['大きな赤い鯉が低く泳ぐ年は、', '長くて暑い夏になる。'],
      },
    },
    {
      title: 'The Sunflower Station',
      releaseDay: -4,
      subtitles: {
        en: ['Twelve koi today, heading north!', 'Wait. They never go north in July.'],
        ja: ['今日は十二匹、北へ向かってる！', 'あれ？七月に北へ行くはずないのに。'],
      },
    },
    {
      title: 'The Early Migration',
      releaseDay: -2,
      subtitles: {
        en: ["Hey! Summer isn't over yet!", 'At least stay for the festival!'],
        ja: ['おーい！夏はまだ終わってないよ！', 'せめてお祭りまでいてよ！'],
      },
    },
    {
      title: 'Fireworks for Two',
      releaseDay: -0.3,
      subtitles: {
        en: ['Two of them turned back.', 'I think they like fireworks too.'],
        ja: ['二匹だけ、戻ってきてくれた。', 'きっと花火が好きなんだ。'],
      },
    },
  ],
};
