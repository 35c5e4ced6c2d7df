/** SentencePiece pieces with their log probabilities. The index is the token id. */
export type Vocabulary = readonly (readonly [piece: string, logProbability: number])[];

const WORD_START_MARKER = '▁';
const UNKNOWN_TOKEN = { id: 0, logProbability: -100 };
const RESERVED_TOKEN_COUNT = 6;

export interface Segmentation {
  tokenIds: number[];
  logProbability: number;
}

/** Returns a function that finds the most probable tokens of a word (unigram Viterbi). */
export function createTokenizer(vocabulary: Vocabulary): (word: string) => Segmentation {
  const tokensByPiece = new Map(
    vocabulary
      .map(([piece, logProbability], id) => [piece, { id, logProbability }] as const)
      .slice(RESERVED_TOKEN_COUNT),
  );

  return word => {
    const markedWord = WORD_START_MARKER + word.normalize('NFKC');
    let best: Segmentation = { tokenIds: [], logProbability: 0 };
    const bestByPrefixLength = [best];
    for (let end = 1; end <= markedWord.length; end++) {
      best = { tokenIds: [], logProbability: -Infinity };
      for (const [start, prefix] of bestByPrefixLength.entries()) {
        const token =
          tokensByPiece.get(markedWord.slice(start, end)) ??
          (end - start === 1 ? UNKNOWN_TOKEN : undefined);
        if (token && prefix.logProbability + token.logProbability > best.logProbability) {
          best = {
            tokenIds: [...prefix.tokenIds, token.id],
            logProbability: prefix.logProbability + token.logProbability,
          };
        }
      }
      bestByPrefixLength.push(best);
    }
    return best;
  };
}
