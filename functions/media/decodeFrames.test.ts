import { systemMediaTools } from '@/dev/mediaTools';
import { SHORT_ANSWER_PATH } from '@/tests/fixtures/media';
import { setUpMediaVariants } from '@/tests/fixtures/media/variants';

import { chooseFrameSampling, decodeFrames } from './decodeFrames';
import { probeRecording } from './probeRecording';

const { transcodeFile } = setUpMediaVariants();

test.each([
  { durationSec: 10, maxKeyframeIntervalSec: 0.03, intervalSec: 1, isKeyframeOnly: true },
  { durationSec: 10, maxKeyframeIntervalSec: 1, intervalSec: 1, isKeyframeOnly: true },
  { durationSec: 10, maxKeyframeIntervalSec: 2, intervalSec: 1, isKeyframeOnly: false },
  { durationSec: 60, maxKeyframeIntervalSec: 2, intervalSec: 2, isKeyframeOnly: true },
  { durationSec: 300, maxKeyframeIntervalSec: 8, intervalSec: 1, isKeyframeOnly: false },
])(
  'samples $durationSec s with keyframes $maxKeyframeIntervalSec s apart every $intervalSec s',
  ({ durationSec, maxKeyframeIntervalSec, ...expected }) => {
    expect(chooseFrameSampling({ durationSec, video: { maxKeyframeIntervalSec } })).toEqual(
      expected,
    );
  },
);

test.each([
  ['dense', '-g 15'],
  ['sparse', '-g 300'],
])('decodes one distinct frame a second when keyframes are %s', async (_, keyframeOptions) => {
  const filePath = await transcodeFile(
    SHORT_ANSWER_PATH,
    `-vf scale=180:320,hue=h=30*t ${keyframeOptions}`,
  );
  const recording = await probeRecording(filePath, systemMediaTools);
  const cornerColors = [];
  await decodeFrames(recording, chooseFrameSampling(recording), systemMediaTools, async frames => {
    for await (const { pixels } of frames) {
      cornerColors.push(pixels.subarray(-3).join());
    }
  });
  expect(cornerColors).toHaveLength(10);
  expect(new Set(cornerColors).size).toBe(10);
});
