import fc from 'fast-check';

import { STRUCTURE_PARTS } from '@/domain/feedback';
import { ANSWER_TYPES } from '@/domain/question';
import { SUB_SCORE_NAMES } from '@/domain/scores';
import { createTipInput } from '@/tests/fixtures/answers/tipInput';

import { createTips } from './createTips';

const getTips = overrides => createTips(createTipInput(overrides));
const getFirstTip = overrides => getTips(overrides)[0];
const createFiller = startSec => ({
  type: 'filledPause',
  text: 'um',
  startSec,
  endSec: startSec + 0.4,
});

describe('for any measurements', () => {
  const TRANSCRIPT_WORD = 'zeppelin';
  const share = fc.integer({ min: 0, max: 100 }).map(percent => percent / 100);
  const spans = fc.array(
    fc.nat(50).map(startSec => ({ startSec, endSec: startSec + 3, text: TRANSCRIPT_WORD })),
  );
  const tipLists = fc
    .record({
      question: fc.record({ answerType: fc.constantFrom(...ANSWER_TYPES) }),
      wpm: fc.nat(300),
      subScores: fc.record(Object.fromEntries(SUB_SCORE_NAMES.map(name => [name, fc.nat(100)]))),
      speech: fc.record({
        words: spans,
        fillers: spans,
        longPauses: spans,
        speakingSec: fc.integer({ min: 5, max: 60 }),
        fluency: share,
        expressiveness: share,
        isNoisy: fc.boolean(),
      }),
      content: fc.record({
        onTopicShare: share,
        repetitionShare: share,
        ownership: share,
        isOffTopic: fc.boolean(),
      }),
      gaze: fc.record({ faceFrameCount: fc.nat(60), aversions: spans }),
    })
    .map(getTips);
  const assertForAllTips = assertion =>
    fc.assert(fc.property(tipLists, assertion), { seed: 1, numRuns: 500 });

  test('there are exactly three different tips', () => {
    assertForAllTips(tips => {
      expect([tips.length, new Set(tips).size]).toEqual([3, 3]);
    });
  });

  test('every tip says what to do', () => {
    assertForAllTips(tips => {
      tips.forEach(tip => expect(tip).toMatch(/next time|\btry\b/i));
    });
  });

  test('no tip quotes the transcript', () => {
    assertForAllTips(tips => {
      expect(tips.join()).not.toContain(TRANSCRIPT_WORD);
    });
  });

  test('no tip shows a missing value', () => {
    assertForAllTips(tips => {
      expect(tips.join()).not.toMatch(/NaN|undefined|Infinity/);
    });
  });
});

describe('selection', () => {
  test('the tips address the three largest losses, largest first', () => {
    const subScores = { pace: 20, eyeContact: 35, fillerWords: 60, confidence: 70, clarity: 80 };
    expect(getTips({ subScores, wpm: 200 })).toEqual([
      expect.stringContaining('words a minute'),
      expect.stringContaining('eye contact'),
      expect.stringContaining('filler word'),
    ]);
  });

  test('a flawless answer is credited and not corrected', () => {
    expect(getTips({})).toEqual([
      expect.stringContaining('You covered all 4 key points'),
      expect.stringContaining('We heard all 4 parts'),
      expect.stringContaining('You sounded steady'),
    ]);
  });
});

describe('warnings', () => {
  test('an off-topic answer is told so before any larger loss', () => {
    const tip = getFirstTip({
      content: { isOffTopic: true },
      subScores: { relevance: 15, pace: 0 },
    });
    expect(tip).toContain('off-topic');
  });

  test('an off-topic answer gets no second tip on its content', () => {
    const tips = getTips({
      content: { isOffTopic: true },
      subScores: { relevance: 0, clarity: 5 },
    });
    expect(tips.slice(1).join()).not.toMatch(/key point|structure/);
  });

  test('a very short answer is told its length', () => {
    expect(getFirstTip({ speech: { speakingSec: 9.2, wordCount: 21 } })).toContain(
      'very short: 21 words in 9 seconds, with 2:00 available',
    );
  });

  test('a face that was mostly not visible gets framing and lighting advice in place of gaze advice', () => {
    const tips = getTips({ gaze: { faceFrameCount: 12 }, subScores: { eyeContact: 10 } });
    expect(tips[0]).toMatch(/only 13 of 62 seconds.* frame.* light/);
    expect(tips.join()).not.toMatch(/look at the camera|eye contact/);
  });

  test('noisy audio gets advice on the room and the microphone', () => {
    expect(getFirstTip({ speech: { isNoisy: true } })).toMatch(/room.*microphone/);
  });

  test('noisy audio gets no criticism of its content', () => {
    const tips = getTips({
      speech: { isNoisy: true },
      content: { isOffTopic: true, ownership: 0, repetitionShare: 0.5 },
      subScores: { relevance: 0, clarity: 0, confidence: 50 },
    });
    expect(tips.join()).not.toMatch(/didn't catch|off-topic|key point|repeated/);
  });

  test('noisy audio gets no pace advice, because its word count is unreliable', () => {
    const tips = getTips({ speech: { isNoisy: true }, wpm: 60, subScores: { pace: 0 } });
    expect(tips.join()).not.toContain('words a minute');
  });
});

describe('content', () => {
  const getClarityTip = content => getFirstTip({ content, subScores: { clarity: 50 } });

  test.each([
    [[true, false, true], "We didn't catch one of the 3 key points: “Point 1”"],
    [[true, false, false], "We didn't catch 2 of the 3 key points, such as “Point 1”"],
    [[false, false, false], "We didn't catch any of the 3 key points, such as “Point 0”"],
  ])('key point coverage %j names the first missing point', (coveredFlags, expected) => {
    const keyPointCoverage = coveredFlags.map((isCovered, index) => ({
      keyPoint: `Point ${index}`,
      isCovered,
    }));
    expect(getFirstTip({ content: { keyPointCoverage }, subScores: { relevance: 50 } })).toContain(
      expected,
    );
  });

  test('missing structure parts are listed, with advice for the first', () => {
    const structureCoverage = STRUCTURE_PARTS.story.map((part, index) => ({
      part,
      isCovered: index % 2 === 0,
    }));
    expect(getClarityTip({ structureCoverage })).toContain(
      "We didn't catch your task or the result. Next time, say early on",
    );
  });

  test('repetition is cited as a share of the words', () => {
    expect(getClarityTip({ repetitionShare: 0.3 })).toContain('30% of your words repeated');
  });

  test('a digression is cited as a share of the answer', () => {
    expect(getClarityTip({ onTopicShare: 0.6 })).toContain('40% of your answer seemed to drift');
  });
});

describe('delivery', () => {
  const getConfidenceTip = overrides =>
    getFirstTip({ ...overrides, subScores: { confidence: 50 } });

  test('the longest pause is cited with its length and time', () => {
    const longPauses = [
      { startSec: 10, endSec: 12.5 },
      { startSec: 32.4, endSec: 36.5 },
    ];
    expect(getConfidenceTip({ speech: { longPauses, fluency: 0.4 } })).toContain(
      'You paused for 4 seconds at 0:32, the longest of 2 long pauses',
    );
  });

  test('many short pauses are cited as a share of the time', () => {
    expect(getConfidenceTip({ speech: { fluency: 0.4, pauseShare: 0.35 } })).toContain(
      '35% of the time',
    );
  });

  test('a monotone voice gets advice on emphasis', () => {
    expect(
      getConfidenceTip({ speech: { expressiveness: 0.1, pitchVariationSemitones: 1.2 } }),
    ).toContain('about 1 semitone.');
  });

  test('a story without ownership gets advice on the first person', () => {
    expect(getConfidenceTip({ content: { ownership: 0.2 } })).toContain('first person');
  });

  test('a tentative explanation is not asked for the first person', () => {
    const tip = getConfidenceTip({
      content: { ownership: 0.2 },
      question: { answerType: 'explanation' },
    });
    expect(tip).toContain('sounded unsure');
  });

  test('the confidence tip addresses the component that lost the most points', () => {
    expect(getConfidenceTip({ speech: { fluency: 0.5, expressiveness: 0.3 } })).toContain('pauses');
  });

  test('fillers are cited with their count, rate and first time', () => {
    const speech = { fillers: [7, 12, 20].map(createFiller), speakingSec: 30 };
    expect(getFirstTip({ speech, subScores: { fillerWords: 40 } })).toContain(
      '3 filler words, about 6 a minute, starting at 0:07',
    );
  });

  test('a single filler is cited with its time', () => {
    expect(
      getFirstTip({ speech: { fillers: [createFiller(41)] }, subScores: { fillerWords: 90 } }),
    ).toContain('one filler word, at 0:41');
  });

  test.each([
    [190.4, '190 words a minute, faster than the 130 to 160'],
    [99.6, '100 words a minute, slower than the 130 to 160'],
  ])('a pace of %d is compared with the ideal range', (wpm, expected) => {
    expect(getFirstTip({ wpm, subScores: { pace: 40 } })).toContain(expected);
  });

  test('the longest gaze aversion is cited with its length and time', () => {
    const aversions = [
      { startSec: 3, endSec: 5 },
      { startSec: 65, endSec: 71 },
    ];
    expect(getFirstTip({ gaze: { aversions }, subScores: { eyeContact: 55 } })).toContain(
      '55% of the recording and looked away for 6 seconds at 1:05',
    );
  });
});
