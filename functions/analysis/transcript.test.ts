import { getWordsWithoutFillers, maskProfanity } from './transcript';

test.each([
  ['shit', 's***'],
  ['shitty', 's*****'],
  ['bullshit', 'b*******'],
  ['fucking', 'f******'],
  ['assholes', 'a*******'],
  ['bitches', 'b******'],
])('masks %s', (word, expected) => {
  expect(maskProfanity(word)).toBe(expected);
});

test.each([
  'assess',
  'analyst',
  'assets',
  'assortment',
  'artisanal',
  'cockpit',
  'class',
  'cumulative',
  'dickinson',
])('keeps the ordinary word %s', word => {
  expect(maskProfanity(word)).toBe(word);
});

test('keeps the Latin honor in "cum laude"', () => {
  expect(maskProfanity('cum', 'laude')).toBe('cum');
});

test('removes the words of a filler and keeps the same words elsewhere', () => {
  const words = 'you know um you know python'
    .split(' ')
    .map((text, index) => ({ text, startSec: index, endSec: index + 1 }));
  const fillers = [
    { startSec: 0, endSec: 2 },
    { startSec: 2, endSec: 3 },
  ];
  expect(getWordsWithoutFillers({ words, fillers })).toEqual(['you', 'know', 'python']);
});
