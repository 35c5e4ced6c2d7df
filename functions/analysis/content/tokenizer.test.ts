import { createTokenizer } from './tokenizer';

const reservedEntries = ['<unk>', '<s>', '</s>', 'r', 'e', 's'].map(piece => [piece, 0]);
const vocabulary = [
  ...reservedEntries,
  ['▁', -5],
  ['▁lead', -3],
  ['▁leade', -2],
  ['er', -1],
  ['r', -4],
];
const tokenizeWord = createTokenizer(vocabulary);
const getPieces = word => tokenizeWord(word).tokenIds.map(tokenId => vocabulary[tokenId][0]);

test('chooses the most probable segmentation over the longest prefix', () => {
  expect(getPieces('leader')).toEqual(['▁lead', 'er']);
});

test('sums the log probabilities of the pieces', () => {
  expect(tokenizeWord('leader').logProbability).toBe(-4);
});

test('maps a character outside the vocabulary to the unknown token', () => {
  expect(getPieces('lead☃er')).toEqual(['▁lead', '<unk>', 'er']);
});
