export default {
  title: 'Title',
  synopsis: 'Synopsis',
  synopsisPlaceholder: 'What is it about?',
  create: 'Create series',
  tags: {
    label: 'Tags',
    placeholder: 'Add a genre or a mood',
    add: 'Add tag {{tag}}',
    remove: 'Remove tag {{tag}}',
    tooMany: 'Use at most {{max}} tags.',
    tooLong: 'A tag can have at most {{max}} characters. Separate tags with commas.',
  },
  owner: {
    label: 'Owner',
    creator: 'Only you can edit it',
    production: 'Every member can edit it',
    lockedHint: 'Only the production’s owner can move this series.',
  },
  credits: {
    add: 'Add a credit',
    hint: 'A credit doesn’t let anyone edit the series.',
    rolePrompt: 'Choose their role',
    remove: 'Remove {{name}}, {{role}}',
  },
} as const;
