import { summarizeGaze } from './summarizeGaze';

const STATES = { E: 'eyeContact', L: 'lidsLowered', A: 'averted', N: 'noFace' };

function summarizeSequence(sequence, intervalSec = 1, durationSec = sequence.length) {
  return summarizeGaze(
    [...sequence].map(letter => STATES[letter]),
    intervalSec,
    durationSec,
  );
}

test('counts a blink in the first or last sample as eye contact', () => {
  expect(summarizeSequence('LEEL').eyeContactFrameCount).toBe(4);
});

test('counts a rare pair of consecutive blinks as eye contact', () => {
  expect(summarizeSequence('EEEELLEEEE')).toMatchObject({
    eyeContactFrameCount: 10,
    aversions: [],
  });
});

test('counts frequent two-second looks down as looking away', () => {
  expect(summarizeSequence('EELLEELLEE').aversions).toHaveLength(2);
});

test('does not split an aversion at a blink', () => {
  expect(summarizeSequence('EALAE').aversions).toEqual([{ startSec: 1, endSec: 4 }]);
});

test('counts a single glance against eye contact without listing it', () => {
  expect(summarizeSequence('EAE')).toMatchObject({ eyeContactFrameCount: 2, aversions: [] });
});

test('counts frames without a face as sampled', () => {
  expect(summarizeSequence('ENNE')).toMatchObject({ sampledFrameCount: 4, faceFrameCount: 2 });
});

test('ends an aversion no later than the recording', () => {
  expect(summarizeSequence('EAA', 2, 4.5).aversions).toEqual([{ startSec: 2, endSec: 4.5 }]);
});
