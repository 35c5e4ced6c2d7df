import { stat } from 'node:fs/promises';

import { z } from 'zod';

import { MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS, MEGABYTE } from '@/domain/limits';

import {
  getInputArguments,
  InvalidMediaError,
  type MediaContext,
  runMediaTool,
} from './mediaTools';
import { scanPackets } from './scanPackets';

export interface VideoTrack {
  streamIndex: number;
  codecName: string;
  pixelFormat: string;
  /** The displayed size, after rotation and the pixel aspect ratio. */
  width: number;
  height: number;
  hasWideGamut: boolean;
  maxKeyframeIntervalSec: number;
}

export interface AudioTrack {
  streamIndex: number;
  codecName: string;
}

export interface Recording {
  path: string;
  durationSec: number;
  video: VideoTrack;
  /** The first audio stream with a known codec. */
  audio: AudioTrack | null;
}

export type RecordingWithAudio = Recording & { audio: AudioTrack };

const MAX_SIDE_PIXELS = 4096;
/** A file whose packets end this long before its declared duration is truncated. */
const TRUNCATION_TOLERANCE_SEC = 0.5;

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  pix_fmt: z.string().optional(),
  width: z.int().default(0),
  height: z.int().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  color_primaries: z.string().optional(),
  disposition: z.object({ attached_pic: z.int() }),
  side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
});

const headerSchema = z.object({
  streams: z.array(streamSchema),
  // A WebM file from MediaRecorder declares no duration.
  format: z.object({ duration: z.coerce.number().default(0) }),
});

type Stream = z.infer<typeof streamSchema>;

async function readHeader(
  inputPath: string,
  context: MediaContext,
): Promise<z.infer<typeof headerSchema>> {
  const output = await runMediaTool(
    context.ffprobePath,
    [...getInputArguments(inputPath), '-show_streams', '-show_format', '-of', 'json'],
    context.signal,
  );
  return headerSchema.parse(JSON.parse(output.toString()));
}

function getDisplaySize(stream: Stream): Pick<VideoTrack, 'width' | 'height'> {
  const [numerator, denominator] = stream.sample_aspect_ratio.split(':').map(Number);
  const width = Math.round(stream.width * (numerator && denominator ? numerator / denominator : 1));
  const isTransposed = stream.side_data_list.some(
    ({ rotation }) => Math.abs(rotation) % 180 === 90,
  );
  return isTransposed ? { width: stream.height, height: width } : { width, height: stream.height };
}

/** Validates an untrusted file without decoding it. Throws `InvalidMediaError` if it is unusable. */
export async function probeRecording(inputPath: string, context: MediaContext): Promise<Recording> {
  const { size: sizeBytes } = await stat(inputPath);
  if (sizeBytes > MAX_VIDEO_BYTES) {
    throw new InvalidMediaError(
      `The size of ${sizeBytes} bytes exceeds the limit of ${MAX_VIDEO_BYTES / MEGABYTE} MB.`,
    );
  }

  const [{ streams, format }, packets] = await Promise.all([
    readHeader(inputPath, context),
    scanPackets(inputPath, context),
  ]);
  const durationSec = packets.endSec - packets.startSec;
  if (Math.max(durationSec, format.duration) > MAX_VIDEO_SECONDS) {
    throw new InvalidMediaError(`The duration exceeds the limit of ${MAX_VIDEO_SECONDS} seconds.`);
  }
  if (packets.endSec < format.duration - TRUNCATION_TOLERANCE_SEC) {
    throw new InvalidMediaError(
      `The file is truncated at ${durationSec.toFixed(1)} of ${format.duration.toFixed(1)} seconds.`,
    );
  }

  const video = streams.find(
    stream => stream.codec_type === 'video' && stream.disposition.attached_pic === 0,
  );
  if (!video?.codec_name || !video.pix_fmt || !packets.hasVideoFrames) {
    throw new InvalidMediaError('The file has no decodable video stream.');
  }
  if (Math.max(video.width, video.height) > MAX_SIDE_PIXELS) {
    throw new InvalidMediaError(
      `The frame size ${video.width}x${video.height} exceeds ${MAX_SIDE_PIXELS} pixels a side.`,
    );
  }

  const audio = streams.find(stream => stream.codec_type === 'audio' && stream.codec_name);
  return {
    path: inputPath,
    durationSec,
    video: {
      streamIndex: video.index,
      codecName: video.codec_name,
      pixelFormat: video.pix_fmt,
      ...getDisplaySize(video),
      hasWideGamut: video.color_primaries === 'bt2020',
      maxKeyframeIntervalSec: packets.maxKeyframeIntervalSec,
    },
    audio: audio?.codec_name ? { streamIndex: audio.index, codecName: audio.codec_name } : null,
  };
}
