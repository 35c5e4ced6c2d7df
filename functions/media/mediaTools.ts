import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

export interface MediaTools {
  ffmpegPath: string;
  ffprobePath: string;
}

export interface MediaContext extends MediaTools {
  /** Aborting kills the child process and rejects the operation. */
  signal?: AbortSignal;
}

/** The input file is not a complete video within the limits. A retry cannot succeed. */
export class InvalidMediaError extends Error {}

/** MP4, QuickTime, Matroska and WebM. Playlist demuxers, which open other files, are excluded. */
const VIDEO_DEMUXERS = ['mov', 'matroska'];
const MAX_ERROR_MESSAGE_LENGTH = 500;
/** Failures of the machine or of the ffmpeg build, for which the input file is not at fault. */
const ENVIRONMENT_ERROR =
  /No space left|Cannot allocate memory|Unknown encoder|No such filter|Unrecognized option|shared libraries/;

/** The ffmpeg or ffprobe arguments that open `inputPath` as a local file and as nothing else. */
export function getInputArguments(inputPath: string, demuxers = VIDEO_DEMUXERS): string[] {
  return [
    ...['-protocol_whitelist', 'file'],
    ...['-format_whitelist', demuxers.join(',')],
    ...['-i', `file:${path.resolve(inputPath)}`],
  ];
}

/** Runs ffmpeg or ffprobe and resolves to the result of `readOutput` on its standard output. */
export async function streamMediaTool<Output>(
  toolPath: string,
  toolArguments: string[],
  signal: AbortSignal | undefined,
  readOutput: (stdout: Readable) => Promise<Output>,
): Promise<Output> {
  const child = spawn(toolPath, ['-loglevel', 'error', ...toolArguments], {
    stdio: ['ignore', 'pipe', 'pipe'],
    killSignal: 'SIGKILL',
    signal,
  });
  try {
    const [[exitCode, signalName], output, stderr] = await Promise.all([
      once(child, 'close'),
      readOutput(child.stdout),
      text(child.stderr),
    ]);
    if (signalName !== null) {
      throw new Error(`${toolPath} was terminated by ${signalName}.`);
    }
    if (exitCode !== 0) {
      const details = stderr.trim().slice(-MAX_ERROR_MESSAGE_LENGTH);
      const message = `${toolPath} exited with code ${exitCode}: ${details}`;
      throw ENVIRONMENT_ERROR.test(stderr) ? new Error(message) : new InvalidMediaError(message);
    }
    return output;
  } finally {
    child.kill('SIGKILL');
  }
}

/** Runs ffmpeg or ffprobe and resolves to its standard output. */
export function runMediaTool(
  toolPath: string,
  toolArguments: string[],
  signal?: AbortSignal,
): Promise<Buffer> {
  return streamMediaTool(toolPath, toolArguments, signal, buffer);
}
