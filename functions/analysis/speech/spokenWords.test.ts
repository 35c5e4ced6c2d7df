import { hasDetectableSpeech, mergeFilledPauses, removeStrayWords } from './spokenWords';

/** Each word lasts half a second. */
function createWords(sentence, startSec = 0) {
  return sentence.split(' ').map((text, index) => ({
    text,
    startSec: startSec + index / 2,
    endSec: startSec + (index + 1) / 2,
    confidence: 1,
  }));
}

function joinWords(words) {
  return words.map(word => word.text).join(' ');
}

describe('hasDetectableSpeech', () => {
  it('accepts three distinct clear words', () => {
    expect(hasDetectableSpeech(createWords('i led teams'))).toBe(true);
  });

  it('rejects a few words that repeat for minutes', () => {
    expect(hasDetectableSpeech(createWords('oh the no hey '.repeat(50).trim()))).toBe(false);
  });
});

describe('mergeFilledPauses', () => {
  it('replaces a word that sounds like the filled pause', () => {
    expect(
      joinWords(mergeFilledPauses(createWords('we a won'), [{ startSec: 0.5, endSec: 1 }])),
    ).toBe('we um won');
  });

  it('shortens a word that absorbed the filled pause', () => {
    expect(mergeFilledPauses(createWords('data'), [{ startSec: 0.3, endSec: 0.6 }])).toEqual([
      { text: 'data', startSec: 0, endSec: 0.3 },
      { text: 'um', startSec: 0.3, endSec: 0.6 },
    ]);
  });

  it('drops a recognized "uh" that the detector did not confirm', () => {
    expect(joinWords(mergeFilledPauses(createWords('we uh won'), []))).toBe('we won');
  });
});

describe('removeStrayWords', () => {
  const voicing = new Float32Array(2000).fill(1);

  it('removes single words far from the answer', () => {
    const words = [...createWords('huh'), ...createWords('we won', 5), ...createWords('the', 15)];

    expect(joinWords(removeStrayWords(words, voicing))).toBe('we won');
  });

  it('keeps an opening um', () => {
    const words = [...createWords('um'), ...createWords('we won', 5)];

    expect(joinWords(removeStrayWords(words, voicing))).toBe('um we won');
  });

  it('keeps a single word between long pauses within the answer', () => {
    const words = [
      ...createWords('we tried'),
      ...createWords('and', 5),
      ...createWords('we won', 10),
    ];

    expect(joinWords(removeStrayWords(words, voicing))).toBe('we tried and we won');
  });

  it('removes a group of words that has no voiced sound', () => {
    const words = [...createWords('we won'), ...createWords('if the', 10)];

    expect(joinWords(removeStrayWords(words, voicing.slice().fill(0, 500)))).toBe('we won');
  });
});
