import type { Readable } from 'node:stream';

import { fitFrameSize, type FrameSize } from './frameSize';
import { getInputArguments, type MediaContext, streamMediaTool } from './mediaTools';
import type { Recording } from './probeRecording';

export interface Frame extends FrameSize {
  /** Upright RGB24, row by row. Each frame owns its buffer, so the buffer can be transferred. */
  pixels: Uint8Array<ArrayBuffer>;
}

export interface FrameSampling {
  /** Frame `index` is at `index * intervalSec`, to within half an interval. */
  intervalSec: number;
  isKeyframeOnly: boolean;
}

const MAX_FRAME_SIDE_PIXELS = 960;
export const CHANNEL_COUNT = 3;
const SAMPLE_INTERVAL_SEC = 1;
/** Keyframes at this interval are always dense enough. */
const DENSE_KEYFRAME_INTERVAL_SEC = 1.25;
/** Keyframes at this interval are dense enough if there are `MIN_KEYFRAME_COUNT` of them. */
const MAX_KEYFRAME_INTERVAL_SEC = 2.1;
const MIN_KEYFRAME_COUNT = 25;

/** Samples only keyframes, which decode without their neighbors, where they are dense enough. */
export function chooseFrameSampling({ durationSec, video }: Recording): FrameSampling {
  const keyframeIntervalSec = video.maxKeyframeIntervalSec;
  const isKeyframeOnly =
    keyframeIntervalSec <= DENSE_KEYFRAME_INTERVAL_SEC ||
    keyframeIntervalSec <= Math.min(MAX_KEYFRAME_INTERVAL_SEC, durationSec / MIN_KEYFRAME_COUNT);
  // An interval shorter than the keyframe interval would sample one keyframe twice.
  const intervalSec = Math.max(SAMPLE_INTERVAL_SEC, isKeyframeOnly ? keyframeIntervalSec : 0);
  return { intervalSec, isKeyframeOnly };
}

async function* splitFrames(rawVideo: Readable, size: FrameSize): AsyncGenerator<Frame> {
  const frameByteCount = size.width * size.height * CHANNEL_COUNT;
  let pixels = new Uint8Array(frameByteCount);
  let frameOffset = 0;
  for await (const chunk of rawVideo as AsyncIterable<Buffer>) {
    for (let chunkOffset = 0; chunkOffset < chunk.length;) {
      const copiedByteCount = chunk.copy(pixels, frameOffset, chunkOffset);
      chunkOffset += copiedByteCount;
      frameOffset += copiedByteCount;
      if (frameOffset === frameByteCount) {
        yield { ...size, pixels };
        pixels = new Uint8Array(frameByteCount);
        frameOffset = 0;
      }
    }
  }
}

/** Streams sampled frames to `readFrames`. ffmpeg waits for it, so memory use is constant. */
export function decodeFrames<Output>(
  { path, durationSec, video }: Recording,
  sampling: FrameSampling,
  context: MediaContext,
  readFrames: (frames: AsyncIterable<Frame>) => Promise<Output>,
): Promise<Output> {
  const size = fitFrameSize(video, MAX_FRAME_SIDE_PIXELS);
  // fps keeps the last frame that rounds to each sample time. A keyframe may fall just after it.
  const rounding = sampling.isKeyframeOnly ? 'near' : 'up';
  const filters = [
    `fps=1/${sampling.intervalSec}:start_time=0:round=${rounding}:eof_action=pass`,
    `scale=${size.width}:${size.height}:flags=bilinear`,
    // Scaling and then converting to RGB is faster than doing both in one step.
    'format=yuv420p',
  ];
  return streamMediaTool(
    context.ffmpegPath,
    [
      ...(sampling.isKeyframeOnly ? ['-skip_frame', 'nokey', '-threads', '1'] : []),
      ...getInputArguments(path),
      ...['-map', `0:${video.streamIndex}`, '-vf', filters.join(','), '-t', String(durationSec)],
      ...['-filter_threads', '1', '-threads', '1'],
      ...['-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
    ],
    context.signal,
    rawVideo => readFrames(splitFrames(rawVideo, size)),
  );
}
