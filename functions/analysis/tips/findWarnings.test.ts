import { createTipInput } from '@/tests/fixtures/answers/tipInput';

import { findWarnings } from './findWarnings';

test('a sound answer has no warning', () => {
  expect(findWarnings(createTipInput())).toEqual([]);
});

test('offTopic comes before every other warning', () => {
  const input = createTipInput({
    content: { isOffTopic: true },
    speech: { speakingSec: 8 },
    gaze: { faceFrameCount: 0 },
  });
  expect(findWarnings(input)).toEqual(['offTopic', 'veryShort', 'faceNotVisible']);
});

test('noisy audio is never called off-topic', () => {
  const input = createTipInput({ content: { isOffTopic: true }, speech: { isNoisy: true } });
  expect(findWarnings(input)).toEqual(['noisyAudio']);
});

test.each([
  [120, ['veryShort']],
  [30, []],
])('15 seconds of a possible %i gives the warnings %j', (maxAnswerSeconds, expected) => {
  const input = createTipInput({
    question: { maxAnswerSeconds },
    speech: { speakingSec: 15, wordCount: 36 },
  });
  expect(findWarnings(input)).toEqual(expected);
});

test('a few words spread over a minute are very short', () => {
  expect(findWarnings(createTipInput({ speech: { wordCount: 12 } }))).toEqual(['veryShort']);
});

test('words lost to noise do not make an answer very short', () => {
  const input = createTipInput({ speech: { wordCount: 12, isNoisy: true } });
  expect(findWarnings(input)).toEqual(['noisyAudio']);
});

test.each([
  [30, 60, []],
  [29, 60, ['faceNotVisible']],
  [0, 0, ['faceNotVisible']],
])(
  'a face in %i of %i frames gives the warnings %j',
  (faceFrameCount, sampledFrameCount, expected) => {
    expect(findWarnings(createTipInput({ gaze: { faceFrameCount, sampledFrameCount } }))).toEqual(
      expected,
    );
  },
);
