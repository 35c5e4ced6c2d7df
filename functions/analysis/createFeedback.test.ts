import fc from 'fast-check';

import { createFixedAnalysis } from '@/dev/fakes/fixedAnalyzer';
import { starterQuestions } from '@/domain/questions';
import { computePaceScore } from '@/domain/scores';

import { createFeedback } from './createFeedback';

const [question] = starterQuestions;

function createFeedbackWithSpeech(speech) {
  const analysis = createFixedAnalysis(question);
  return createFeedback({ ...analysis, speech: { ...analysis.speech, ...speech } }, question, 45);
}

test('applies the score formulas to the speaking time', () => {
  expect(createFeedbackWithSpeech({ wordCount: 60, speakingSec: 30 })).toMatchObject({
    wpm: 120,
    pace: 80,
    fillerCount: 1,
    fillerWords: 80,
    eyeContact: 90,
    overall: 82,
  });
});

test('scores pace from the stored words per minute', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 40, max: 120 }),
      fc.double({ min: 25, max: 35, noNaN: true }),
      (wordCount, speakingSec) => {
        const { pace, wpm } = createFeedbackWithSpeech({ wordCount, speakingSec });
        expect(pace).toBe(computePaceScore(wpm));
      },
    ),
    { seed: 1 },
  );
});

test('masks profanity in the words and in the transcript', () => {
  const words = ['oh', 'shit'].map((text, index) => ({ text, startSec: index, endSec: index + 1 }));
  expect(createFeedbackWithSpeech({ words })).toMatchObject({
    transcript: 'oh s***',
    words: [{ text: 'oh' }, { text: 's***' }],
  });
});

test('lists speech and gaze events in time order', () => {
  expect(
    createFeedbackWithSpeech({ longPauses: [{ startSec: 3, endSec: 6 }] }).timelineEvents,
  ).toEqual([
    { type: 'gazeAversion', startSec: 2, endSec: 4 },
    { type: 'longPause', startSec: 3, endSec: 6 },
    { type: 'filledPause', startSec: 4, endSec: 4.4 },
  ]);
});

test('lists each filler once, most frequent first', () => {
  const fillers = ['like', 'um', 'um'].map(text => ({
    text,
    type: 'filledPause',
    startSec: 0,
    endSec: 1,
  }));
  expect(createFeedbackWithSpeech({ fillers }).fillerExamples).toEqual(['um', 'like']);
});
