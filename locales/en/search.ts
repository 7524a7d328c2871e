export default {
  placeholder: 'Series, creators, productions',
  types: { series: 'Series', creators: 'Creators', productions: 'Productions' },
  noMatches: 'No matches',
  noMatchesMessage: 'Nothing found for “{{query}}”. Check the spelling or try fewer words.',
  recent: 'Recent searches',
  clearRecent: 'Clear',
  lists: {
    trending: {
      title: 'Trending this week',
      emptyMessage: 'The most liked series of the week will appear here.',
    },
    new: {
      title: 'New releases',
      emptyMessage: 'Series appear here as soon as they’re published.',
    },
  },
  noSeries: 'No series yet',
  emptyTagMessage: 'Nothing has been published with this tag.',
  continueWatching: 'Continue episode {{number}} · {{time}} left',
} as const;
