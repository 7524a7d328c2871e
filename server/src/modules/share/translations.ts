export const ENGLISH = {
  language: 'en',
  tagline: 'Short anime, one swipe at a time',
  openInApp: 'Open in Hitokoma',
  browseApp: 'Find more in Hitokoma',
  notFoundTitle: 'No longer available',
  notFoundMessage: 'This may have been deleted or made private.',
  formatEpisodeNumber: (number: number) => `Episode ${number}`,
  formatEpisodeCount: (count: number) => (count === 1 ? '1 episode' : `${count} episodes`),
  formatMinutes: (minutes: number) => `${minutes} min`,
};

export type Translation = typeof ENGLISH;

export const JAPANESE: Translation = {
  language: 'ja',
  tagline: 'スワイプで出会う、ショートアニメ',
  openInApp: 'Hitokomaで開く',
  browseApp: 'Hitokomaでほかの作品を探す',
  notFoundTitle: 'この作品は表示できません',
  notFoundMessage: '削除されたか、非公開になった可能性があります。',
  formatEpisodeNumber: (number) => `第${number}話`,
  formatEpisodeCount: (count) => `全${count}話`,
  formatMinutes: (minutes) => `${minutes}分`,
};
