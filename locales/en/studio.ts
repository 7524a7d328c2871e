export default {
  title: 'Studio',
  gate: {
    title: 'Publish your own anime',
    signInMessage: 'Sign in to manage your series and release new episodes.',
    registerMessage: 'Set up a creator page, and Studio is yours.',
  },
  creatorSearch: {
    placeholder: 'Search creators',
    prompt: 'Type a creator’s name to find them.',
    promptWithName: 'Find a creator, or type the name of someone who isn’t on Hitokoma.',
    noMatches: 'No creator has that name.',
    useName: 'Add “{{name}}”',
    useNameDescription: 'Name only, with no link to a creator page',
  },
} as const;
