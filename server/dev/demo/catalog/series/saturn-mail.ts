import type { DemoSeries } from '../types.ts';

export const saturnMail: DemoSeries = {
  key: 'saturn',
  title: 'Saturn Mail',
  synopsis:
    'Io delivers the post to every moon of Saturn. At the bottom of her bag is a letter sixty years late, addressed to someone who has moved a long way in.',
  tags: ['sci-fi', 'adventure', 'drama'],
  uploader: 'nao',
  production: 'orbit',
  credits: [
    { role: 'original', creator: 'nao' },
    { role: 'direction', creator: 'nao' },
    { role: 'animation', creator: 'sora' },
    { role: 'music', freeName: 'Low Gravity Choir' },
  ],
  coverScene: 'saturn-1',
  durationSec: 8,
  popularity: 0.7,
  episodes: [
    {
      title: 'Postage Due',
      releaseDay: -18,
      subtitles: {
        en: ['One letter left in the bag.', 'Postmarked… sixty years ago?'],
        ja: ['かばんに手紙が、あと一通。', '消印は……六十年前？'],
      },
    },
    {
      title: 'No Longer at This Address',
      releaseDay: -11,
      subtitles: {
        en: ['Moved away. Of course.', 'Forwarding address: third planet.'],
        ja: ['転居済み。やっぱりね。', '転送先は、第三惑星。'],
      },
    },
    {
      title: 'Special Delivery',
      releaseDay: -3.5,
      subtitles: {
        en: ['Nobody told me it was so blue.', 'Sorry for the wait. You have mail!'],
        ja: ['こんなに青いなんて、知らなかった。', 'お待たせしました。郵便です！'],
      },
    },
  ],
};
