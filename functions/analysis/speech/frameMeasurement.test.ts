import { measureFrame } from './frameMeasurement';
import { createRandomGenerator } from './statistics';
import { SAMPLE_RATE_HZ } from './types';

function measureWaveform(getAmplitude) {
  return measureFrame(
    Float32Array.from({ length: 2000 }, (_, index) => getAmplitude(index / SAMPLE_RATE_HZ)),
    1000,
  );
}

function measureSawtooth(frequencyHz, gain = 1) {
  return measureWaveform(timeSec => gain * (((timeSec * frequencyHz) % 1) - 0.5));
}

describe('measureFrame', () => {
  it.each([85, 120, 210, 320])('finds a pitch of %i Hz within half a semitone', frequencyHz => {
    expect(measureSawtooth(frequencyHz).pitchSemitones).toBeCloseTo(12 * Math.log2(frequencyHz), 0);
  });

  it('measures twice the amplitude as 6 dB more', () => {
    expect(measureSawtooth(120, 2).levelDb - measureSawtooth(120).levelDb).toBeCloseTo(6, 1);
  });

  it('finds less periodicity in noise than in a tone', () => {
    const getRandom = createRandomGenerator(1);

    expect(measureWaveform(() => getRandom() - 0.5).periodicity).toBeLessThan(
      measureSawtooth(120).periodicity / 2,
    );
  });
});
