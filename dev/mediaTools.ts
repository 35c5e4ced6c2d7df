import { decodeAudio } from '@/functions/media/decodeAudio';
import { type MediaTools, runMediaTool } from '@/functions/media/mediaTools';

/** ffmpeg and ffprobe as found on `PATH`. */
export const systemMediaTools: MediaTools = { ffmpegPath: 'ffmpeg', ffprobePath: 'ffprobe' };

/** Decodes an audio-only file in the same way as the audio track of a recording. */
export function decodeAudioFile(filePath: string): Promise<Int16Array> {
  return decodeAudio(
    { path: filePath, streamIndex: 0, demuxers: ['flac', 'mov', 'ogg', 'wav'] },
    systemMediaTools,
  );
}

/** Runs ffmpeg on trusted input, overwriting its output files. Resolves to its standard output. */
export function runFfmpeg(ffmpegArguments: string[]): Promise<Buffer> {
  return runMediaTool(systemMediaTools.ffmpegPath, ['-y', ...ffmpegArguments]);
}
