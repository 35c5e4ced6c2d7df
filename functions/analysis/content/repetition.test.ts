import { flagRepeatedWords } from './repetition';

function getRepeatedText(text) {
  const words = text.split(' ');
  const flags = flagRepeatedWords(words);
  return words.filter((_, index) => flags[index]).join(' ');
}

test('flags a restart', () => {
  expect(getRepeatedText('so i was i was the the captain')).toBe('i was the');
});

test('flags the second use of a long phrase', () => {
  expect(getRepeatedText('i work very hard at school and i work very hard')).toBe(
    'i work very hard',
  );
});

test('does not flag a short phrase that recurs later', () => {
  expect(getRepeatedText('a lot of people had a lot of ideas')).toBe('');
});
