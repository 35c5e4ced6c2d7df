import { systemMediaTools } from '@/dev/mediaTools';
import { TOO_SHORT_ANSWER_PATH } from '@/tests/fixtures/media';
import { setUpMediaVariants } from '@/tests/fixtures/media/variants';

import { SAMPLE_RATE_HZ } from '../analysis/speech/types';
import { decodeAudio } from './decodeAudio';

const { transcodeFile } = setUpMediaVariants();

async function findOnsetSec(filePath) {
  const samples = await decodeAudio({ path: filePath, streamIndex: 1 }, systemMediaTools);
  return samples.findIndex(sample => sample > 2000) / SAMPLE_RATE_HZ;
}

test('resamples stereo audio at 48 kHz without shifting it', async () => {
  const filePath = await transcodeFile(TOO_SHORT_ANSWER_PATH, '-c:v copy -ac 2 -ar 48000');
  expect(await findOnsetSec(filePath)).toBeCloseTo(await findOnsetSec(TOO_SHORT_ANSWER_PATH), 1);
});

test('pads an audio stream that starts after the video', async () => {
  const filePath = await transcodeFile(TOO_SHORT_ANSWER_PATH, '-c:v copy -af asetpts=PTS+2/TB');
  expect(await findOnsetSec(filePath)).toBeCloseTo(
    (await findOnsetSec(TOO_SHORT_ANSWER_PATH)) + 2,
    1,
  );
});
