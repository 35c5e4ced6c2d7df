import { spawnSync } from 'node:child_process';

import { parseSettings } from '@/functions/settings';
import { findFirebaseCli } from '@/scripts/firebaseCli';
import { buildSettingsSchema, type Environment } from '@/scripts/functionsBuild/settings';

const MIN_FFMPEG_VERSION = 5.1;

/** Throws a one-line error that names the first missing program or file. */
export function assertBackendPrerequisites(environment: Environment): void {
  // Runs the program, because macOS has a `java` on PATH that only reports a missing runtime.
  function readVersionOutput(command: string, requirement: string): string {
    const result = spawnSync(command, ['-version'], { env: environment, encoding: 'utf8' });
    if (result.status !== 0) {
      throw new Error(`${command} was not found on PATH. Install ${requirement}.`);
    }
    return result.stdout;
  }

  findFirebaseCli(environment.PATH);
  readVersionOutput('java', 'Java 17 or later for the Firestore emulator');
  const ffmpegRequirement = `ffmpeg ${MIN_FFMPEG_VERSION} or later`;
  for (const command of ['ffmpeg', 'ffprobe']) {
    // A snapshot build has no release number, and passes.
    const version = /^\S+ version n?(\d+\.\d+)/.exec(
      readVersionOutput(command, ffmpegRequirement),
    )?.[1];
    if (Number(version) < MIN_FFMPEG_VERSION) {
      throw new Error(`${command} is version ${version}. Install ${ffmpegRequirement}.`);
    }
  }
  parseSettings(buildSettingsSchema.pick({ SPEECH_MODEL_DIRECTORY: true }).partial(), environment);
}
