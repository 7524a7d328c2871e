import type { DemoSeries } from '../types.ts';

export const rooftopGarden: DemoSeries = {
  key: 'garden',
  title: "Unit 7's Garden",
  synopsis:
    'The people left the city long ago, and nobody told the maintenance robot to stop. Then Unit 7 finds something in a tin can that is not in the manual.',
  tags: ['sci-fi', 'slice of life', 'drama'],
  uploader: 'mio',
  production: 'paperCrane',
  credits: [
    { role: 'original', creator: 'taro' },
    { role: 'direction', creator: 'mio' },
    { role: 'animation', creator: 'yui' },
    { role: 'music', creator: 'kei' },
  ],
  coverScene: 'garden-1',
  durationSec: 8,
  popularity: 0.7,
  episodes: [
    {
      title: 'Unknown Object, Green',
      releaseDay: -25,
      subtitles: {
        en: ['Object is not in the manual.', 'Applying water. Awaiting reply.'],
        ja: ['マニュアルにない物体です。', '水を投与。応答を待ちます。'],
      },
    },
    {
      title: 'Rust Warning',
      releaseDay: -14,
      subtitles: {
        en: ['Warning: rain causes rust.', 'Warning dismissed. It likes the rain.'],
        ja: ['警告。雨はサビの原因です。', '警告を無視。この子は雨が好きです。'],
      },
    },
    {
      title: 'Harvest Report',
      releaseDay: -4.5,
      subtitles: {
        en: ['Day 94. It made a red thing.', 'I will keep one for when they return.'],
        ja: ['九十四日目。赤いものができました。', 'みんなが帰る日まで、ひとつ取っておきます。'],
      },
    },
  ],
};
