import { getSnippet, markMatchingWords } from './searchSnippets';

test('marks a word in its original spelling', () => {
  expect(markMatchingWords('The Café', ['cafe'])).toEqual([
    { word: 'The', isMatch: false },
    { word: 'Café', isMatch: true },
  ]);
});

test('starts a snippet shortly before the first match', () => {
  const note = { body: 'one two three four five six anode rod', captions: null };

  expect(getSnippet(note, ['anode'])).toBe('… three four five six anode rod');
});

test('takes the snippet from the captions when only they match', () => {
  expect(getSnippet({ body: 'Sink', captions: 'Grease trap' }, ['trap'])).toBe('Grease trap');
});
