import { MAX_VIDEO_SECONDS } from '@/domain/limits';

import { SAMPLE_RATE_HZ } from '../analysis/speech/types';
import { getInputArguments, type MediaContext, runMediaTool } from './mediaTools';

export interface AudioSource {
  path: string;
  /** The stream's index among all streams of the file. */
  streamIndex: number;
  /** The ffmpeg demuxers that may open `path`. The default is the video containers. */
  demuxers?: string[];
}

/** Decodes one audio stream to mono samples at `SAMPLE_RATE_HZ`. Sample 0 is at playback time 0. */
export async function decodeAudio(source: AudioSource, context: MediaContext): Promise<Int16Array> {
  const bytes = await runMediaTool(
    context.ffmpegPath,
    [
      ...getInputArguments(source.path, source.demuxers),
      ...['-map', `0:${source.streamIndex}`],
      // async and first_pts fill timestamp gaps with silence, so word times match playback.
      ...['-af', `aresample=${SAMPLE_RATE_HZ}:async=1:first_pts=0`],
      ...['-t', String(MAX_VIDEO_SECONDS)],
      ...['-ac', '1', '-f', 's16le', 'pipe:1'],
    ],
    context.signal,
  );
  return new Int16Array(new Uint8Array(bytes).buffer);
}
