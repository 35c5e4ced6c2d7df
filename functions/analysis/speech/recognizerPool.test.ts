import { createRecognizerPool } from './recognizerPool';
import { SAMPLE_RATE_HZ } from './types';

function setUpPool(acceptSamples = async () => false) {
  const free = jest.fn();
  const createRecognizer = jest.fn(async () => ({
    acceptSamples,
    readFinalWords: async () => [],
    free,
  }));
  const pool = createRecognizerPool({ createRecognizer });
  const decodeSeconds = (durationSec, signal = new AbortController().signal) =>
    pool.decodeSegment(new Float32Array(durationSec * SAMPLE_RATE_HZ), signal);
  return { createRecognizer, free, decodeSeconds };
}

describe('recognizer pool', () => {
  it('reuses an idle recognizer', async () => {
    const { createRecognizer, decodeSeconds } = setUpPool();

    await decodeSeconds(10);
    await decodeSeconds(10);

    expect(createRecognizer).toHaveBeenCalledTimes(1);
  });

  it('frees a recognizer once it has decoded 100 seconds', async () => {
    const { free, decodeSeconds } = setUpPool();

    await decodeSeconds(50);
    await decodeSeconds(50);

    expect(free).toHaveBeenCalledTimes(1);
  });

  it('keeps at most four idle recognizers', async () => {
    const { free, decodeSeconds } = setUpPool();

    await Promise.all(Array.from({ length: 6 }, () => decodeSeconds(1)));

    expect(free).toHaveBeenCalledTimes(2);
  });

  it('frees a recognizer that was aborted within a segment', async () => {
    const controller = new AbortController();
    const { free, decodeSeconds } = setUpPool(async () => controller.abort(new Error('timeout')));

    await expect(decodeSeconds(10, controller.signal)).rejects.toThrow('timeout');

    expect(free).toHaveBeenCalledTimes(1);
  });
});
