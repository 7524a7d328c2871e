import type { DemoSeries } from '../types.ts';

export const foxfireRoad: DemoSeries = {
  key: 'foxfire',
  title: 'Foxfire Road',
  synopsis:
    'Every autumn, Akari the shrine fox leads lost spirits over the mountain by the light of one lantern. This year the smallest spirit does not want to arrive.',
  tags: ['fantasy', 'folklore', 'animals'],
  uploader: 'mio',
  credits: [
    { role: 'original', creator: 'mio' },
    { role: 'direction', creator: 'mio' },
    { role: 'animation', creator: 'mio' },
    { role: 'music', creator: 'kei' },
    { role: 'voice', freeName: 'Suzu Amamiya' },
  ],
  coverScene: 'foxfire-1',
  durationSec: 10,
  popularity: 1,
  episodes: [
    {
      title: 'A Thousand Gates',
      releaseDay: -26,
      subtitles: {
        en: ['Stay close to the lantern.', 'The road is longer than it looks.'],
        ja: ['提灯から離れないで。', 'この道は、見た目より長いから。'],
      },
    },
    {
      title: 'Whispers in the Bamboo',
      releaseDay: -19,
      subtitles: {
        en: ['Three, four, five…', 'We were six at the gate.'],
        ja: ['三、四、五……', '鳥居では六人いたはずなのに。'],
      },
    },
    {
      title: 'The Lake of Lanterns',
      releaseDay: -12,
      subtitles: {
        en: ['Each light is someone remembering.', 'Look. That one is for you.'],
        ja: ['灯りのひとつひとつが、誰かの思い出。', 'ほら、あれはあなたの灯り。'],
      },
    },
    {
      title: 'One Last Festival',
      releaseDay: -5,
      subtitles: {
        en: ['All right. One candied apple.', 'Then we climb.'],
        ja: ['わかった。りんご飴、ひとつだけ。', 'そうしたら登るよ。'],
      },
    },
    {
      title: 'Above the Clouds',
      releaseDay: 2,
      subtitles: {
        en: ['This is as far as I go.', "I'll keep the lantern lit."],
        ja: ['私が行けるのはここまで。', '灯りは消さずにおくね。'],
      },
    },
  ],
};
