import type { DemoSeries } from '../types.ts';

export const learnerWitch: DemoSeries = {
  key: 'witch',
  title: 'Learner Witch',
  synopsis:
    'Pim has failed her broom test six times. Her examiner is an owl who has never passed anyone. The seventh attempt begins at moonrise.',
  tags: ['fantasy', 'comedy', 'adventure'],
  uploader: 'yui',
  credits: [
    { role: 'original', creator: 'yui' },
    { role: 'animation', creator: 'yui' },
    { role: 'other', creator: 'mio' },
    { role: 'voice', freeName: 'Koharu Nishino' },
  ],
  coverScene: 'witch-2',
  durationSec: 8,
  popularity: 0.58,
  episodes: [
    {
      title: 'Mirror, Signal, Levitate',
      releaseDay: -6.5,
      subtitles: {
        en: ["That went well, don't you think?", 'The tower was already leaning.'],
        ja: ['今の、うまくいきましたよね？', 'あの塔は元から傾いてました。'],
      },
    },
    {
      title: 'Two Minor Faults',
      releaseDay: -4.2,
      subtitles: {
        en: ['A fault? For what?', 'Screaming counts as a signal!'],
        ja: ['減点？どうして？', '悲鳴だって合図のうちです！'],
      },
      reports: [{ reason: 'other', note: 'The owl is being unfair.' }],
    },
    {
      title: 'Emergency Stop',
      releaseDay: -1.5,
      subtitles: {
        en: ["I'm flying! I'm really flying!", 'Which end is the brake?'],
        ja: ['飛んでる！ほんとに飛んでる！', 'ブレーキって、どっち側？'],
      },
    },
  ],
};
