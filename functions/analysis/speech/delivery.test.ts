import { measureFluency } from './delivery';

function createSpan(startSec, endSec) {
  return { startSec, endSec };
}

function measureSpans(
  words,
  { filledPauses = [], durationSec = 30, voicing = new Float32Array() } = {},
) {
  return measureFluency(voicing, words, filledPauses, createSpan(0, durationSec));
}

describe('measureFluency', () => {
  it('does not count a short breath as hesitation', () => {
    expect(measureSpans([createSpan(0, 10), createSpan(10.25, 30)]).pauseShare).toBe(0);
  });

  it('reports pauses of two seconds or more', () => {
    const words = [createSpan(0, 10), createSpan(11.9, 20), createSpan(22, 30)];

    expect(measureSpans(words).longPauses).toEqual([createSpan(20, 22)]);
  });

  it('does not report unrecognized speech as a pause', () => {
    const voicing = new Float32Array(3000).fill(1, 1000, 1400);

    expect(measureSpans([createSpan(0, 10), createSpan(14, 30)], { voicing }).longPauses).toEqual(
      [],
    );
  });

  it('lowers fluency for filled pauses', () => {
    expect(
      measureSpans([createSpan(0, 30)], { filledPauses: [createSpan(5, 6)] }).fluency,
    ).toBeLessThan(1);
  });

  it('does not penalize a late start or a late stop', () => {
    expect(measureSpans([createSpan(3, 22)])).toMatchObject({ fluency: 1, longPauses: [] });
  });

  it('reports silence that dominates the recording as a long pause', () => {
    expect(measureSpans([createSpan(0, 6)], { durationSec: 36 }).longPauses).toEqual([
      createSpan(6, 36),
    ]);
  });
});
