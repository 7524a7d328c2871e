export default {
  likes: 'Likes',
  followers: 'Followers',
  series: 'Series',
  members: 'Members',
  creditedIn: 'Credited in',
  edit: 'Edit profile',
  noSeriesMessage: 'Series by {{name}} will appear here once they’re published.',
  noCreditsMessage: 'Series that credit this creator will appear here.',
  blockedTitle: 'You blocked {{name}}',
  blockedMessage: 'Their work is hidden from your feeds, search and notifications.',
} as const;
