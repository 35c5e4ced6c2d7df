import fc from 'fast-check';

import { createParagraphs } from './transcript';

/** One word a second, with `gapSec` of silence before the word at `gapIndex`. */
function createWords(wordCount, gapIndex = 0, gapSec = 0) {
  return Array.from({ length: wordCount }, (_, index) => {
    const startSec = index + (index >= gapIndex ? gapSec : 0);
    return { text: `word${index}`, startSec, endSec: startSec + 1 };
  });
}

test('keeps every word in order', () => {
  fc.assert(
    fc.property(fc.nat(400), fc.nat(400), (wordCount, gapIndex) => {
      const words = createWords(wordCount, gapIndex, 1);
      expect(createParagraphs(words, []).flat()).toMatchObject(words);
    }),
    { seed: 1 },
  );
});

test('breaks a long answer where the speaker paused', () => {
  const paragraphs = createParagraphs(createWords(80, 37, 0.8), []);

  expect(paragraphs.map(paragraph => paragraph.length)).toEqual([37, 43]);
});

test('marks each word of a filler phrase', () => {
  const [words] = createParagraphs(createWords(4), [
    { type: 'fillerPhrase', startSec: 1, endSec: 3 },
  ]);

  expect(words.map(word => word.isFiller)).toEqual([false, true, true, false]);
});

test('attaches a long pause to the word before it', () => {
  const pause = { type: 'longPause', startSec: 2, endSec: 6 };

  const [words] = createParagraphs(createWords(3, 2, 4), [pause]);

  expect(words.map(word => word.followingPause)).toEqual([undefined, pause, undefined]);
});
