import { splitAtPauses } from './segmentation';
import { SAMPLE_RATE_HZ } from './types';

function createSound(durationSec) {
  return new Float32Array(durationSec * SAMPLE_RATE_HZ).fill(1000);
}

describe('splitAtPauses', () => {
  it.each([
    [5, 1],
    [15, 2],
    [60, 4],
    [300, 8],
  ])('splits %i seconds into %i equal segments', (durationSec, segmentCount) => {
    const durationsSec = splitAtPauses(createSound(durationSec)).map(
      ({ startIndex, endIndex }) => (endIndex - startIndex) / SAMPLE_RATE_HZ,
    );

    expect(durationsSec).toEqual(
      Array(segmentCount).fill(expect.closeTo(durationSec / segmentCount, 1)),
    );
  });

  it('moves a boundary into a nearby pause', () => {
    const samples = createSound(15).fill(1, 8.2 * SAMPLE_RATE_HZ, 8.5 * SAMPLE_RATE_HZ);

    expect(splitAtPauses(samples)[1].startIndex / SAMPLE_RATE_HZ).toBeCloseTo(8.35, 1);
  });

  it('leaves no samples between segments', () => {
    const [first, second] = splitAtPauses(createSound(15.01));

    expect(second.startIndex).toBe(first.endIndex);
  });
});
