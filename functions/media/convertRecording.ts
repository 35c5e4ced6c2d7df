import { MAX_VIDEO_SECONDS } from '@/domain/limits';

import { fitFrameSize } from './frameSize';
import { getInputArguments, type MediaContext, runMediaTool } from './mediaTools';
import type { RecordingWithAudio, VideoTrack } from './probeRecording';

export interface ConversionPaths {
  videoPath: string;
  posterPath: string;
}

const MAX_VIDEO_SIDE_PIXELS = 1280;
const MAX_POSTER_SIDE_PIXELS = 960;
/** The poster is the last keyframe before this, because a camera's first frames are often dark. */
const POSTER_TIME_SEC = 1.5;
const BROWSER_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];
/** Phones record HDR as HLG, whose transfer curve also suits a standard display. */
const STANDARD_GAMUT_FILTER = 'colorspace=all=bt709:iall=bt2020:format=yuv420p';

function getPictureFilters(video: VideoTrack, maxSidePixels: number): string {
  const { width, height } = fitFrameSize(video, maxSidePixels);
  const scaleFilters = `scale=${width}:${height},setsar=1`;
  return video.hasWideGamut ? `${scaleFilters},${STANDARD_GAMUT_FILTER}` : scaleFilters;
}

function getVideoCodecArguments(video: VideoTrack): string[] {
  if (video.codecName === 'h264' && BROWSER_PIXEL_FORMATS.includes(video.pixelFormat)) {
    // A copied stream keeps its rotation matrix, which players apply.
    return ['-c:v', 'copy'];
  }
  return [
    ...['-vf', getPictureFilters(video, MAX_VIDEO_SIDE_PIXELS), '-fpsmax', '30'],
    ...['-c:v', 'libx264', '-preset', 'superfast', '-crf', '25', '-pix_fmt', 'yuv420p'],
  ];
}

/** Writes an H.264/AAC video that starts fast and has none of the source's tags, and its poster. */
export async function convertRecording(
  { path, video, audio }: RecordingWithAudio,
  { videoPath, posterPath }: ConversionPaths,
  context: MediaContext,
): Promise<void> {
  const videoArguments = [
    ...getInputArguments(path),
    ...['-map', `0:${video.streamIndex}`, ...getVideoCodecArguments(video)],
    ...['-map', `0:${audio.streamIndex}`, '-c:a', audio.codecName === 'aac' ? 'copy' : 'aac'],
    ...['-map_metadata', '-1', '-map_chapters', '-1', '-t', String(MAX_VIDEO_SECONDS)],
    ...['-movflags', '+faststart', '-f', 'mp4', `file:${videoPath}`],
  ];
  const posterArguments = [
    ...['-noaccurate_seek', '-ss', String(POSTER_TIME_SEC), '-copyts', ...getInputArguments(path)],
    ...['-map', `0:${video.streamIndex}`, '-frames:v', '1', '-q:v', '4'],
    // JPEG decoders assume the BT.601 matrix.
    ...['-vf', `${getPictureFilters(video, MAX_POSTER_SIDE_PIXELS)},scale=out_color_matrix=bt601`],
    ...['-f', 'mjpeg', `file:${posterPath}`],
  ];
  // With both outputs in one command, ffmpeg 5.1 decodes every frame of a copied stream.
  await runMediaTool(context.ffmpegPath, posterArguments, context.signal);
  await runMediaTool(context.ffmpegPath, videoArguments, context.signal);
}
