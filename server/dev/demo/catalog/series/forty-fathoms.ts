import type { DemoSeries } from '../types.ts';

export const fortyFathoms: DemoSeries = {
  key: 'fathoms',
  title: 'Forty Fathoms',
  synopsis:
    'Umi inherits a very small submarine and a star chart on which every constellation is under water. Her grandmother marked one of them: “Say hello from me.”',
  tags: ['adventure', 'mystery', 'sci-fi'],
  uploader: 'nao',
  production: 'orbit',
  credits: [
    { role: 'original', creator: 'nao' },
    { role: 'direction', creator: 'nao' },
    { role: 'animation', creator: 'sora' },
    { role: 'music', creator: 'kei' },
    { role: 'voice', freeName: 'Koharu Nishino' },
  ],
  coverScene: 'fathoms-1',
  durationSec: 10,
  popularity: 0.85,
  episodes: [
    {
      title: "Grandmother's Chart",
      releaseDay: -6.2,
      subtitles: {
        en: ["It's a star chart. I checked twice.", 'So why does it point down?'],
        ja: ['これは星図。二回も確かめた。', 'なのに、どうして下を指してるの？'],
      },
    },
    {
      title: 'The Jellyfish Nebula',
      releaseDay: -4.8,
      subtitles: {
        en: ['Lights ahead. Hundreds of them.', "They're exactly where she drew them."],
        ja: ['前方に光。何百もある。', 'おばあちゃんが描いたとおりの場所だ。'],
      },
    },
    {
      title: 'Cetus',
      releaseDay: -2.5,
      subtitles: {
        en: ['The last constellation is moving.', 'Hello. She sent me.'],
        ja: ['最後の星座が、動いてる。', 'こんにちは。おばあちゃんの代わりに来たよ。'],
      },
    },
  ],
};
