import type { DemoSeries } from '../types.ts';

export const capybaraOnsen: DemoSeries = {
  key: 'onsen',
  title: 'ゆず湯のカピバラ',
  synopsis:
    '山あいの温泉宿で、カピバラのぽん太は今日も湯から出ない。Ponta the capybara got into the hot spring last winter. He will get out in five more minutes.',
  tags: ['slice of life', 'comedy', 'animals'],
  uploader: 'taro',
  credits: [
    { role: 'original', creator: 'taro' },
    { role: 'animation', creator: 'taro' },
    { role: 'music', creator: 'kei' },
    { role: 'voice', freeName: '森川まる' },
  ],
  coverScene: 'onsen-1',
  durationSec: 10,
  popularity: 0.8,
  episodes: [
    {
      title: 'あと五分',
      releaseDay: -27,
      subtitles: {
        en: ["I'll get out when the snow stops.", 'It stops in April.'],
        ja: ['雪がやんだら出よう。', 'やむのは四月だ。'],
      },
    },
    {
      title: '家族が来た',
      releaseDay: -16,
      subtitles: {
        en: ['My family came to take me home.', 'That was three weeks ago.'],
        ja: ['家族が迎えに来た。', '三週間前のことだ。'],
      },
    },
    {
      title: '花見風呂',
      releaseDay: -7.5,
      subtitles: {
        en: ['This year I have a goal.', 'Do not drop the yuzu.'],
        ja: ['今年は目標がある。', 'ゆずを落とさないことだ。'],
      },
    },
  ],
};
