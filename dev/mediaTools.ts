import { decodeAudio } from '@/functions/media/decodeAudio';
import type { MediaTools } from '@/functions/media/mediaTools';

/** ffmpeg and ffprobe as found on `PATH`. */
export const systemMediaTools: MediaTools = { ffmpegPath: 'ffmpeg', ffprobePath: 'ffprobe' };

/** Decodes an audio-only file in the same way as the audio track of a recording. */
export function decodeAudioFile(filePath: string): Promise<Int16Array> {
  return decodeAudio(
    { path: filePath, streamIndex: 0, demuxers: ['flac', 'mov', 'ogg', 'wav'] },
    systemMediaTools,
  );
}
