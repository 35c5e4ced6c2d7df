import { systemMediaTools } from '@/dev/mediaTools';
import { getStillPath } from '@/tests/fixtures/media';
import { setUpMediaVariants } from '@/tests/fixtures/media/variants';

import { probeRecording } from '../../media/probeRecording';
import { analyzeGaze } from './analyzeGaze';
import { createFaceTracker } from './faceTracker';

const LOOK_AWAY_STILLS = ['lens', 'aside', 'aside', 'lens'];
const LOOK_AWAY_ANALYSIS = {
  sampledFrameCount: 4,
  faceFrameCount: 4,
  eyeContactFrameCount: 2,
  aversions: [{ startSec: 1, endSec: 3 }],
};

const { joinStills, storeSideways, transcodeFile } = setUpMediaVariants();
let faceTracker;

beforeAll(async () => {
  faceTracker = await createFaceTracker();
});

async function analyzeFile(filePath) {
  return analyzeGaze(
    await probeRecording(filePath, systemMediaTools),
    faceTracker,
    systemMediaTools,
  );
}

/** Adds a person who looks aside to the right of a speaker who looks at the lens for 4 seconds. */
async function addBystander(speakerFilter, bystanderFilter) {
  const speakerPath = await joinStills(
    Array(4).fill('lens'),
    `${speakerFilter},pad=1200:960:color=gray`,
  );
  const filterGraph = `[0]${bystanderFilter}[bystander];[1][bystander]overlay=x=600:shortest=1`;
  return transcodeFile(speakerPath, `-filter_complex ${filterGraph}`, [
    '-loop',
    '1',
    '-framerate',
    '1',
    '-i',
    getStillPath('aside'),
  ]);
}

test('finds when the eyes look aside while the head faces the camera', async () => {
  expect(await analyzeFile(await joinStills(LOOK_AWAY_STILLS))).toEqual(LOOK_AWAY_ANALYSIS);
});

test.each([
  ['mirrored', 'hflip'],
  ['sideways', 'transpose=clock'],
  ['upside down', 'hflip,vflip'],
  ['at the left edge', 'pad=1700:960:0:0:gray'],
  ['at the right edge', 'hflip,pad=1700:960:1160:0:gray'],
])('gives the same result when the person is %s', async (_, filterGraph) => {
  expect(await analyzeFile(await joinStills(LOOK_AWAY_STILLS, filterGraph))).toEqual(
    LOOK_AWAY_ANALYSIS,
  );
});

test('gives the same result when the video has a rotation matrix', async () => {
  const filePath = await storeSideways(await joinStills(LOOK_AWAY_STILLS));
  expect(await analyzeFile(filePath)).toEqual(LOOK_AWAY_ANALYSIS);
});

test('counts blinks as eye contact', async () => {
  const filePath = await joinStills(['lens', 'blink', 'lens', 'blink', 'lens']);
  expect(await analyzeFile(filePath)).toMatchObject({ eyeContactFrameCount: 5, aversions: [] });
});

test('counts eyes that stay closed as looking away', async () => {
  const filePath = await joinStills(['lens', 'blink', 'blink', 'blink', 'lens']);
  expect((await analyzeFile(filePath)).aversions).toEqual([{ startSec: 1, endSec: 4 }]);
});

test('reports an empty room as no face, not as looking away', async () => {
  expect(await analyzeFile(await joinStills(['lens', 'lens'], 'crop=540:220:0:0'))).toEqual({
    sampledFrameCount: 2,
    faceFrameCount: 0,
    eyeContactFrameCount: 0,
    aversions: [],
  });
});

test('follows a speaker who moves across the frame', async () => {
  const filePath = await joinStills(
    Array(3).fill('lens'),
    'pad=1740:960:600:0:gray,crop=1140:960:300*n:0',
  );
  expect((await analyzeFile(filePath)).eyeContactFrameCount).toBe(3);
});

test('stays on the speaker when a second face becomes slightly larger', async () => {
  const filePath = await addBystander('null', 'scale=w=440+60*n:h=-2:eval=frame');
  expect((await analyzeFile(filePath)).eyeContactFrameCount).toBe(4);
});

test('does not switch to a second face while the speaker is hidden', async () => {
  const filePath = await addBystander("drawbox=color=gray:t=fill:enable='eq(n,1)'", 'scale=480:-2');
  expect(await analyzeFile(filePath)).toMatchObject({ faceFrameCount: 3, eyeContactFrameCount: 3 });
});
