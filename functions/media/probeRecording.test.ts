import { readFile, truncate } from 'node:fs/promises';

import { systemMediaTools } from '@/dev/mediaTools';
import { MAX_VIDEO_BYTES } from '@/domain/limits';
import { getStillPath, SHORT_ANSWER_PATH, TOO_SHORT_ANSWER_PATH } from '@/tests/fixtures/media';
import { setUpMediaVariants } from '@/tests/fixtures/media/variants';

import { InvalidMediaError } from './mediaTools';
import { probeRecording } from './probeRecording';

const { storeSideways, transcodeFile, writeBytes } = setUpMediaVariants();
const probeFile = filePath => probeRecording(filePath, systemMediaTools);

async function expectRejection(filePath, message) {
  const error = await probeFile(filePath).catch(reason => reason);
  expect(error).toBeInstanceOf(InvalidMediaError);
  expect(error.message).toMatch(message);
}

test('measures the duration, the picture size and the keyframe interval', async () => {
  expect(await probeFile(SHORT_ANSWER_PATH)).toMatchObject({
    durationSec: expect.closeTo(10, 0),
    video: { codecName: 'h264', width: 540, height: 960, maxKeyframeIntervalSec: 1 },
    audio: { codecName: 'aac' },
  });
});

test('reports the displayed size of a video that is stored sideways', async () => {
  const { video } = await probeFile(await storeSideways(TOO_SHORT_ANSWER_PATH));
  expect(video).toMatchObject({ width: 540, height: 960 });
});

test('measures a stream that declares no duration', async () => {
  const filePath = await transcodeFile(SHORT_ANSWER_PATH, '-c copy -f matroska -live 1');
  expect((await probeFile(filePath)).durationSec).toBeCloseTo(10, 0);
});

test('opens a file whose name resembles a protocol and a pattern', async () => {
  const filePath = await writeBytes(await readFile(SHORT_ANSWER_PATH), "concat:é 100%d|'a'.mp4");
  expect((await probeFile(filePath)).durationSec).toBeCloseTo(10, 0);
});

test('rejects a file over the size limit', async () => {
  const filePath = await writeBytes(await readFile(SHORT_ANSWER_PATH));
  await truncate(filePath, MAX_VIDEO_BYTES + 1);
  await expectRejection(filePath, 'limit of 150 MB');
});

test.each([
  ['declares its duration', '-f mp4'],
  ['declares no duration', '-f matroska -live 1'],
])('rejects a video over the duration limit that %s', async (_, formatOptions) => {
  const filePath = await transcodeFile(SHORT_ANSWER_PATH, `-c copy -t 311 ${formatOptions}`, [
    '-stream_loop',
    '-1',
  ]);
  await expectRejection(filePath, 'limit of 310 seconds');
});

test('rejects a picture over the size limit', async () => {
  await expectRejection(await transcodeFile(TOO_SHORT_ANSWER_PATH, '-s 4100x16'), '4096 pixels');
});

test('rejects a truncated file whose header is intact', async () => {
  const bytes = await readFile(SHORT_ANSWER_PATH);
  await expectRejection(await writeBytes(bytes.subarray(0, bytes.length * 0.8)), 'truncated');
});

test('rejects an audio file', async () => {
  await expectRejection(
    await transcodeFile(SHORT_ANSWER_PATH, '-vn -c copy'),
    'no decodable video',
  );
});

test.each([
  ['an empty file', ''],
  ['a text file', 'not a video'],
])('rejects %s', async (_, content) => {
  await expectRejection(await writeBytes(content), 'Invalid data');
});

test('rejects a still image', async () => {
  await expectRejection(getStillPath('lens'), 'not on whitelist');
});

test.each([
  ['list.ffconcat', 'ffconcat version 1.0\nfile other.mp4\n'],
  ['list.m3u8', '#EXTM3U\n#EXT-X-TARGETDURATION:10\n#EXTINF:10,\nother.mp4\n#EXT-X-ENDLIST\n'],
])('rejects the playlist %s, which names another local video', async (fileName, playlist) => {
  await writeBytes(await readFile(SHORT_ANSWER_PATH), 'other.mp4');
  await expectRejection(await writeBytes(playlist, fileName), 'not on whitelist');
});

test('does not report a missing ffprobe as invalid media', async () => {
  const mediaTools = { ...systemMediaTools, ffprobePath: '/nonexistent/ffprobe' };
  await expect(probeRecording(SHORT_ANSWER_PATH, mediaTools)).rejects.toMatchObject({
    code: 'ENOENT',
  });
});
