import { addTags } from '@/services/tags';

it.each([
  ['Slice  of Life ', ['slice of life']],
  ['fantasy, drama,', ['fantasy', 'drama']],
  ['#fantasy #drama', ['fantasy', 'drama']],
  ['#fantasy, #drama', ['fantasy', 'drama']],
  ['日常、ＳＦ，＃恋愛', ['日常', 'sf', '恋愛']],
  ['c#', ['c#']],
  [' , ', []],
])('reads "%s" as %j', (text, expectedTags) => {
  expect(addTags([], text)).toEqual(expectedTags);
});

it('does not add a tag twice', () => {
  expect(addTags(['fantasy'], 'FANTASY')).toEqual(['fantasy']);
});
