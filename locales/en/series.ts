export default {
  watch: 'Watch episode {{number}}',
  continue: 'Continue episode {{number}}',
  follow: 'Follow series',
  openInStudio: 'Open in Studio',
  credits: 'Credits',
  episodes: 'Episodes',
  related: 'More like this',
  noEpisodes: 'No published episodes',
  noEpisodesMessage: 'Viewers can find this series once an episode is published.',
  unlink: {
    action: 'Unlink my credit',
    title: 'Unlink your credit?',
    message: '“{{title}}” will leave your profile. Your name stays in its credits, without a link.',
    confirm: 'Unlink',
    success: 'Credit unlinked.',
  },
} as const;
