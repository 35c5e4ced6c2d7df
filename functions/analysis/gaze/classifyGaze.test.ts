import { classifyGaze } from './classifyGaze';

const FRONTAL_POSE = {
  headYawDeg: 0,
  headPitchDeg: 0,
  bearingDeg: 0,
  irisOffsetX: 0,
  upperLidHeight: 0.25,
};

test.each([
  ['a turned head with the eyes on the lens', { headYawDeg: 20, irisOffsetX: -0.09 }, 'eyeContact'],
  ['a turned head with centered eyes', { headYawDeg: 20 }, 'averted'],
  ['a head in near profile', { headYawDeg: 45, irisOffsetX: -0.2 }, 'averted'],
  ['a bowed head', { headPitchDeg: 38, upperLidHeight: 0.13 }, 'averted'],
  ['an off-center person who faces the lens', { bearingDeg: 17 }, 'eyeContact'],
  ['an off-center person who faces forward', { bearingDeg: 17, headYawDeg: 22 }, 'eyeContact'],
  ['the same person, mirrored', { bearingDeg: -17, headYawDeg: -22 }, 'eyeContact'],
  ['an off-center person who looks past the lens', { bearingDeg: 17, headYawDeg: -15 }, 'averted'],
])('classifies %s', (_, pose, expectedState) => {
  expect(classifyGaze({ ...FRONTAL_POSE, ...pose })).toBe(expectedState);
});
