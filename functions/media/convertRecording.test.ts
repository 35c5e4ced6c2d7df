import { readFile } from 'node:fs/promises';

import { runFfmpeg, systemMediaTools } from '@/dev/mediaTools';
import { TOO_SHORT_ANSWER_PATH as SOURCE_PATH } from '@/tests/fixtures/media';
import { setUpMediaVariants } from '@/tests/fixtures/media/variants';

import { convertRecording } from './convertRecording';
import { probeRecording } from './probeRecording';

const HEVC_OPTIONS = '-t 1 -c:v libx265 -x265-params log-level=none';
const MAX_MEAN_PIXEL_ERROR = 3;

const { createPath, storeSideways, transcodeFile, writeBytes } = setUpMediaVariants();

async function convertFile(inputPath) {
  const outputPaths = { videoPath: createPath(), posterPath: createPath() };
  await convertRecording(
    await probeRecording(inputPath, systemMediaTools),
    outputPaths,
    systemMediaTools,
  );
  return { ...outputPaths, ...(await probeRecording(outputPaths.videoPath, systemMediaTools)) };
}

/** The mean absolute difference from the first frame of `SOURCE_PATH`, from 0 to 255. */
async function measurePixelError(filePath) {
  const [actual, expected] = await Promise.all(
    [filePath, SOURCE_PATH].map(inputPath =>
      runFfmpeg([
        '-i',
        inputPath,
        ...'-frames:v 1 -s 18x32 -pix_fmt rgb24 -f rawvideo -'.split(' '),
      ]),
    ),
  );
  return (
    actual.reduce((sum, value, index) => sum + Math.abs(value - expected[index]), 0) / actual.length
  );
}

test('copies an H.264 stream without re-encoding it', async () => {
  const hashVideo = filePath => runFfmpeg(['-i', filePath, ...'-an -c copy -f md5 -'.split(' ')]);
  const { videoPath } = await convertFile(SOURCE_PATH);
  expect(await hashVideo(videoPath)).toEqual(await hashVideo(SOURCE_PATH));
});

test.each([
  ['HEVC', HEVC_OPTIONS],
  [
    'HDR HEVC',
    `${HEVC_OPTIONS} -pix_fmt yuv420p10le -color_primaries bt2020 -color_trc arib-std-b67`,
  ],
  ['4:4:4 H.264', '-t 1 -pix_fmt yuv444p'],
  ['fragmented MP4 with Opus', '-c:v copy -c:a libopus -movflags frag_keyframe+empty_moov'],
  ['WebM with an odd width', '-t 1 -s 135x240 -c:v libvpx -c:a libopus -f webm -live 1'],
])('converts %s to 8-bit H.264 with AAC', async (_, sourceOptions) => {
  expect(await convertFile(await transcodeFile(SOURCE_PATH, sourceOptions))).toMatchObject({
    video: { codecName: 'h264', pixelFormat: 'yuv420p', hasWideGamut: false },
    audio: { codecName: 'aac' },
  });
});

test.each([
  ['copied', '-t 1'],
  ['re-encoded', HEVC_OPTIONS],
])('shows a %s sideways video and its poster upright', async (_, codecOptions) => {
  const { videoPath, posterPath } = await convertFile(
    await storeSideways(SOURCE_PATH, codecOptions),
  );
  expect(await measurePixelError(videoPath)).toBeLessThan(MAX_MEAN_PIXEL_ERROR);
  expect(await measurePixelError(posterPath)).toBeLessThan(MAX_MEAN_PIXEL_ERROR);
});

test('keeps the colors of a full-range video', async () => {
  const { videoPath, posterPath } = await convertFile(
    await transcodeFile(SOURCE_PATH, `${HEVC_OPTIONS} -pix_fmt yuvj420p`),
  );
  expect(await measurePixelError(videoPath)).toBeLessThan(MAX_MEAN_PIXEL_ERROR);
  expect(await measurePixelError(posterPath)).toBeLessThan(MAX_MEAN_PIXEL_ERROR);
});

test('takes the poster after a dark first frame', async () => {
  const { posterPath } = await convertFile(
    await transcodeFile(SOURCE_PATH, '-vf fade=in:d=0.5 -g 15'),
  );
  expect(await measurePixelError(posterPath)).toBeLessThan(MAX_MEAN_PIXEL_ERROR);
});

test('removes location and device tags', async () => {
  const privateTags = /48\.8584|PhoneModel|PhoneCamera/g;
  const inputPath = await transcodeFile(
    SOURCE_PATH,
    '-c copy -movflags use_metadata_tags -metadata location=+48.8584+002.2945/ ' +
      '-metadata model=PhoneModel -metadata:s:v handler_name=PhoneCamera',
  );
  expect((await readFile(inputPath, 'latin1')).match(privateTags)).toHaveLength(3);

  const { videoPath } = await convertFile(inputPath);
  const output = await readFile(videoPath, 'latin1');
  expect(output.match(privateTags)).toBeNull();
  expect(output.includes('loci')).toBe(false);
});

test('writes the index before the media data, so playback starts at once', async () => {
  const { videoPath } = await convertFile(await transcodeFile(SOURCE_PATH, '-c copy'));
  const bytes = await readFile(videoPath);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
});

test('skips an audio stream whose codec is unknown', async () => {
  const twoTrackPath = await transcodeFile(
    SOURCE_PATH,
    '-map 0:v -map 0:a -map 0:a -c copy -c:a:0 pcm_mulaw -f mov',
  );
  const bytes = await readFile(twoTrackPath);
  bytes.write('zzzz', bytes.lastIndexOf('ulaw'));
  const { audio } = await convertFile(await writeBytes(bytes));
  expect(audio).toEqual({ streamIndex: 1, codecName: 'aac' });
});
