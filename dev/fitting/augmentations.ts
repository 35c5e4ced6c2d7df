import { SAMPLE_RATE_HZ } from '@/functions/analysis/speech/types';

import type { SpeechClip } from '../benchmarks/accuracy/speechClips';
import { getNoiseFilter } from '../benchmarks/accuracy/speechConditions';

const REVERBERATION_FILTER =
  'aecho=1:0.5:7|17|29|43|61|83|109|139|173|211:0.4|0.35|0.3|0.25|0.2|0.15|0.1|0.07|0.04|0.02';
/** Synthesizes harmonics above the telephone band and restores the bass, like a phone's microphone. */
const WIDE_BAND_FILTER = 'aexciter=freq=2500:amount=2,bass=gain=9:frequency=200';

/** Mixes in reversed, overlapping copies of the clip at another pitch, like distant talkers. */
const BABBLE_FILTER = [
  'asplit[foreground][copy]',
  `[copy]areverse,aecho=1:0.12:1730:0.7,asetrate=18000,aresample=${SAMPLE_RATE_HZ}[babble]`,
  '[foreground][babble]amix=normalize=0',
].join(';');
/** One read clip in this many gets babble. A spontaneous clip's would contain filled pauses. */
const BABBLE_INTERVAL = 3;

export interface Augmentation {
  /** The factor by which `filterGraph` speeds the audio up. */
  speed: number;
  filterGraph: string;
}

const CHANNEL_AUGMENTATIONS: Augmentation[] = [
  { speed: 1, filterGraph: `${REVERBERATION_FILTER},${getNoiseFilter('brown', 0.02)}` },
  { speed: 1.12, filterGraph: `volume=-6dB,${WIDE_BAND_FILTER},${getNoiseFilter('pink', 0.005)}` },
  { speed: 1, filterGraph: getNoiseFilter('pink', 0.04) },
  { speed: 0.9, filterGraph: 'volume=-12dB,highpass=250,lowpass=3400' },
  { speed: 1.06, filterGraph: `${REVERBERATION_FILTER},${WIDE_BAND_FILTER},adelay=15` },
];

/**
 * Without these, pace alone would separate the sets: the spontaneous speakers are fast and the
 * non-native readers are slow.
 */
const SPONTANEOUS_TEMPOS = [0.7, 0.8];
const READ_TEMPOS = [1.3, 0.9];

/** Another room, microphone or voice. Resampling moves pitch and formants along with speed. */
export function getChannelAugmentation(clipIndex: number): Augmentation {
  const { speed, filterGraph } = CHANNEL_AUGMENTATIONS[clipIndex % CHANNEL_AUGMENTATIONS.length]!;
  const speedFilter = `asetrate=${Math.round(speed * SAMPLE_RATE_HZ)},aresample=${SAMPLE_RATE_HZ}`;
  return { speed, filterGraph: `${speedFilter},${filterGraph}` };
}

/** A filter graph that appends two bursts of a beep, a chord, a buzz, a rattle or a hiss. */
function getInterferenceFilter(clipIndex: number): string {
  const frequencyHz = 90 + ((clipIndex * 37) % 200);
  const waveforms = [
    `sin(6*PI*${frequencyHz}*t)`,
    `(sin(4*PI*${frequencyHz}*t)+sin(5*PI*${frequencyHz}*t)+sin(6*PI*${frequencyHz}*t))*exp(-4*mod(t,1))`,
    `2*mod(${frequencyHz}*t,1)-1`,
    `sgn(sin(2*PI*${frequencyHz}*t))*random(0)`,
    '2*random(0)-1',
  ];
  const amplitude = 0.02 * (1 + (clipIndex % 4));
  const burstSec = 0.3 + 0.15 * (clipIndex % 3);
  const expression = `${amplitude}*(${waveforms[clipIndex % waveforms.length]})*lt(mod(t,1),${burstSec})`;
  return `anull[answer];aevalsrc='${expression}':s=${SAMPLE_RATE_HZ}:d=2[sound];[answer][sound]concat=v=0:a=1`;
}

/** Another speaking pace at the same pitch, followed by sounds that are not speech. */
export function getTempoAugmentation(clip: SpeechClip, clipIndex: number): Augmentation {
  const isRead = clip.filledPauseCount === 0;
  const tempos = isRead ? READ_TEMPOS : SPONTANEOUS_TEMPOS;
  const speed = tempos[clipIndex % tempos.length]!;
  const filters = [
    `atempo=${speed}`,
    ...(isRead && clipIndex % BABBLE_INTERVAL === 0 ? [BABBLE_FILTER] : []),
    getInterferenceFilter(clipIndex),
  ];
  return { speed, filterGraph: filters.join(',') };
}
