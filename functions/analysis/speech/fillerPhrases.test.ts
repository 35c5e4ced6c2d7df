import { findFillerPhrases } from './fillerPhrases';

/** Each token lasts half a second, and "..." is silent. */
function createWords(sentence) {
  return sentence
    .toLowerCase()
    .split(' ')
    .map((text, index) => ({ text, startSec: index / 2, endSec: (index + 1) / 2 }))
    .filter(word => word.text !== '...');
}

describe('findFillerPhrases', () => {
  it.each([
    ['it was you know a hard project', ['you know']],
    ['you know ... how we did it matters', ['you know']],
    ['I mean we shipped on time', ['I mean']],
    ['it was like really hard', ['like']],
    ['I worked there for like three years', ['like']],
    ['so like we started again', ['like']],
    ['I kind of led it and it was sort of late', ['kind of', 'sort of']],
    ['so basically we started again', ['basically']],
    ['it was hard you know what I mean', ['you know what I mean']],
  ])('finds the filler in "%s"', (sentence, expectedTexts) => {
    expect(findFillerPhrases(createWords(sentence)).map(filler => filler.text)).toEqual(
      expectedTexts,
    );
  });

  it.each([
    'I like Go',
    'I ... like ... Go',
    'I would like to lead',
    'I like really hard problems',
    'I work hard and like solving problems',
    'we used tools like um Docker',
    'it was like a family',
    'but like most students I had no money',
    'I work with like minded people',
    'do you know the answer',
    'as you know we grew',
    'then you know how to fix it',
    'what I mean is speed',
    'I enjoy this kind of work',
    'a heap is basically a tree',
  ])('finds no filler in "%s"', sentence => {
    expect(findFillerPhrases(createWords(sentence))).toEqual([]);
  });

  it('spans all the words of a phrase', () => {
    expect(findFillerPhrases(createWords('so you know we won'))).toEqual([
      { type: 'fillerPhrase', text: 'you know', startSec: 0.5, endSec: 1.5 },
    ]);
  });
});
