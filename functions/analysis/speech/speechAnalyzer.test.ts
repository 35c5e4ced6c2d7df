import { getNoiseFilter } from '@/dev/benchmarks/accuracy/speechConditions';
import { getDefaultSpeechModelDirectory } from '@/dev/speechModel';
import {
  concatenateSources,
  getSilenceSource,
  getSpeechSource,
  getWaveformSource,
  renderAudio,
} from '@/tests/fixtures/speech';

import { createSpeechAnalyzer } from './speechAnalyzer';

const OPENING = getSpeechSource('opening');
const RESULT = getSpeechSource('result');
const CLOSING = getSpeechSource('closing');
const UM = `${getSpeechSource('um')},atempo=0.6,volume=0.6`;
const UH = `${getSpeechSource('uh')},atempo=0.5,volume=0.6`;
const STEADY_ANSWER = concatenateSources(OPENING, RESULT, CLOSING);
const ANSWER_WITH_FILLERS = concatenateSources(OPENING, UM, RESULT, UH, CLOSING);

let analyzer;
let steadySpeech;
let speechWithFillers;

function analyzeSamples(samples, options = {}) {
  return analyzer.analyzeSpeech(samples, {
    signal: new AbortController().signal,
    threadCount: 2,
    ...options,
  });
}

async function analyzeSource(source, ...filters) {
  return analyzeSamples(await renderAudio(source, ...filters));
}

beforeAll(async () => {
  analyzer = await createSpeechAnalyzer(getDefaultSpeechModelDirectory());
  steadySpeech = await analyzeSource(STEADY_ANSWER);
  speechWithFillers = await analyzeSource(ANSWER_WITH_FILLERS);
});

describe('transcript', () => {
  it('holds the spoken words', () => {
    expect(steadySpeech.words.map(word => word.text).join(' ')).toMatch(/improve.*system.*company/);
  });

  it('times words from the start of the recording', async () => {
    const speech = await analyzeSource(STEADY_ANSWER, 'adelay=3000');

    expect(speech.words[0].startSec).toBeCloseTo(steadySpeech.words[0].startSec + 3);
  });

  it('does not depend on the thread count or on earlier recordings', async () => {
    const samples = await renderAudio(STEADY_ANSWER);

    expect(await analyzeSamples(samples, { threadCount: 1 })).toEqual(steadySpeech);
  });
});

describe('fillers', () => {
  it('finds none in a fluent answer', () => {
    expect(steadySpeech.fillers).toEqual([]);
  });

  it('finds um and uh', () => {
    expect(speechWithFillers.fillers.map(filler => filler.type)).toEqual([
      'filledPause',
      'filledPause',
    ]);
  });

  it('leaves um and uh out of the word count', () => {
    expect(speechWithFillers.wordCount).toBe(speechWithFillers.words.length - 2);
  });

  it('finds none in room noise where nobody spoke', async () => {
    const silence = getSilenceSource(4);
    const answer = concatenateSources(silence, OPENING, silence, RESULT, silence);

    expect((await analyzeSource(answer, getNoiseFilter('pink', 0.05))).fillers).toEqual([]);
  });

  it.each([
    ['beep', '0.1*sin(2*PI*440*t)'],
    ['buzz', '0.1*(2*mod(170*t,1)-1)'],
  ])('does not take a %s for um', async (_name, waveform) => {
    const silence = getSilenceSource(0.5);
    const answer = concatenateSources(
      OPENING,
      silence,
      getWaveformSource(waveform, 0.4),
      silence,
      RESULT,
    );

    expect((await analyzeSource(answer)).fillers).toEqual([]);
  });
});

describe.each([
  ['12 dB quieter', 'volume=-12dB'],
  ['delayed by 15 ms', 'adelay=15'],
])('audio that is %s', (_name, filter) => {
  let speech;

  beforeAll(async () => {
    speech = await analyzeSource(ANSWER_WITH_FILLERS, filter);
  });

  it('has the same filler count', () => {
    expect(speech.fillers).toHaveLength(speechWithFillers.fillers.length);
  });

  it.each(['wordCount', 'speakingSec', 'fluency', 'expressiveness'])(
    'has the same %s within 0.05',
    field => {
      expect(speech[field]).toBeCloseTo(speechWithFillers[field], 1);
    },
  );
});

describe('delivery', () => {
  it('rates steady delivery above halting delivery', async () => {
    const pause = getSilenceSource(1.2);
    const haltingSpeech = await analyzeSource(
      concatenateSources(OPENING, pause, RESULT, pause, CLOSING),
    );

    expect(steadySpeech.fluency - haltingSpeech.fluency).toBeGreaterThan(0.3);
  });

  it('gives low fluency to a few seconds of speech and 30 of silence', async () => {
    const speech = await analyzeSource(concatenateSources(OPENING, RESULT, getSilenceSource(30)));

    expect(speech.fluency).toBeLessThan(0.1);
  });

  it('does not extend the speaking time to a stray word', async () => {
    const speech = await analyzeSource(
      concatenateSources(OPENING, getSilenceSource(20), getSpeechSource('no')),
    );

    expect(speech.speakingSec).toBeLessThan(4);
  });

  it('rates a varied voice above a monotone voice', async () => {
    const variedSpeech = await analyzeSource(getSpeechSource('varied'));

    expect(variedSpeech.expressiveness - steadySpeech.expressiveness).toBeGreaterThan(0.2);
  });
});

describe('noise', () => {
  it('flags speech in strong noise', async () => {
    expect((await analyzeSource(STEADY_ANSWER, getNoiseFilter('pink', 0.28))).isNoisy).toBe(true);
  });

  it('does not flag call-quality audio', async () => {
    const speech = await analyzeSource(
      STEADY_ANSWER,
      getNoiseFilter('pink', 0.01),
      'highpass=300,aresample=8000',
    );

    expect(speech.isNoisy).toBe(false);
  });

  it.each([
    ['silence', '0'],
    ['white noise', '0.2*(2*random(0)-1)'],
    ['hum', '0.1*sin(2*PI*100*t)+0.1*sin(2*PI*200*t)+0.05*sin(2*PI*300*t)'],
    ['a melody', '0.2*(2*mod(220*pow(2,mod(floor(t*3)*5,12)/12)*t,1)-1)*exp(-5*mod(t,1/3))'],
  ])('detects no speech in %s', async (_name, waveform) => {
    expect(await analyzeSource(getWaveformSource(waveform, 10))).toBeNull();
  });

  it.each([0, 100])('detects no speech in %i samples', async sampleCount => {
    expect(await analyzeSamples(new Int16Array(sampleCount).fill(1000))).toBeNull();
  });
});

describe('failures', () => {
  it('rejects with the reason of an aborted signal', async () => {
    const signal = AbortSignal.abort(new Error('timeout'));

    await expect(analyzeSamples(await renderAudio(OPENING), { signal })).rejects.toThrow('timeout');
  });

  it('names a directory that holds no model', async () => {
    await expect(createSpeechAnalyzer(__dirname)).rejects.toThrow(`modelDirectory ${__dirname}`);
  });
});
