import { episodeFormSchema, parseFormValues } from '@/services/episode-form';

const VALUES = { number: '9', title: '', visibility: 'public' };

it.each(['1', '9999', ' 12 ', '１２'])('accepts the number %p', (number) => {
  expect(episodeFormSchema.safeParse({ ...VALUES, number }).success).toBe(true);
});

it.each(['', '0', '10000', '-1', '1.5', '1e3', 'nine'])('rejects the number %p', (number) => {
  expect(episodeFormSchema.safeParse({ ...VALUES, number }).success).toBe(false);
});

it('rejects a title of 61 characters', () => {
  expect(episodeFormSchema.safeParse({ ...VALUES, title: 'a'.repeat(61) }).success).toBe(false);
});

it('replaces a blank title with the default one', () => {
  expect(parseFormValues({ ...VALUES, title: '  ' }).title).toBe('Episode 9');
});
