import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import type { TimeSpan } from '@/domain/feedback';
import { MAX_VIDEO_SECONDS } from '@/domain/limits';

import { getInputArguments, type MediaContext, streamMediaTool } from './mediaTools';

interface PacketSummary extends TimeSpan {
  hasVideoFrames: boolean;
  maxKeyframeIntervalSec: number;
}

/** Long enough to show that a file exceeds the limit. */
const MAX_SCAN_SECONDS = MAX_VIDEO_SECONDS + 5;

async function summarizePackets(csv: Readable): Promise<PacketSummary> {
  let startSec = Infinity;
  let endSec = 0;
  let keyframeSec: number | undefined;
  let maxKeyframeIntervalSec = 0;

  for await (const line of createInterface({ input: csv })) {
    const [codecType, presentationTime = '', duration, flags = ''] = line.split(',');
    const timeSec = Number.parseFloat(presentationTime);
    // The flag D marks a packet that an edit list excludes from playback.
    if (Number.isNaN(timeSec) || flags.includes('D')) {
      continue;
    }
    startSec = Math.min(startSec, timeSec);
    endSec = Math.max(endSec, timeSec + (Number(duration) || 0));
    if (codecType === 'video') {
      keyframeSec ??= timeSec;
      maxKeyframeIntervalSec = Math.max(maxKeyframeIntervalSec, timeSec - keyframeSec);
      keyframeSec = flags.includes('K') ? timeSec : keyframeSec;
    }
  }
  return {
    startSec: Math.max(0, startSec),
    endSec,
    hasVideoFrames: keyframeSec !== undefined,
    maxKeyframeIntervalSec,
  };
}

/** Measures a file from its packets, since its header may be wrong or incomplete. */
export function scanPackets(inputPath: string, context: MediaContext): Promise<PacketSummary> {
  return streamMediaTool(
    context.ffprobePath,
    [
      ...getInputArguments(inputPath),
      ...['-read_intervals', `%+${MAX_SCAN_SECONDS}`],
      ...['-show_entries', 'packet=codec_type,pts_time,duration_time,flags'],
      ...['-of', 'csv=print_section=0'],
    ],
    context.signal,
    summarizePackets,
  );
}
