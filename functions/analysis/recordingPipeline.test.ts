import { startLocalPipeline } from '@/dev/localPipeline';
import { getSpeechModelDirectory } from '@/dev/speechModel';
import { ANALYSIS_STAGES } from '@/domain/attempt';
import { feedbackSchema } from '@/domain/feedback';
import { SUB_SCORE_NAMES } from '@/domain/scores';
import {
  LONG_ANSWER_KEYWORDS,
  LONG_ANSWER_PATH,
  SHORT_ANSWER_KEYWORDS,
  SHORT_ANSWER_PATH,
  TOO_SHORT_ANSWER_PATH,
} from '@/tests/fixtures/media';
import { setUpMediaVariants } from '@/tests/fixtures/media/variants';

const { createPath, transcodeFile, writeBytes } = setUpMediaVariants();
let pipeline;

beforeAll(async () => {
  pipeline = await startLocalPipeline(getSpeechModelDirectory());
});
afterAll(() => pipeline.close());

async function analyzeVariant(inputPath, outputOptions) {
  return pipeline.analyzeFile(await transcodeFile(inputPath, outputOptions));
}

describe('a 45-second answer', () => {
  const onStage = jest.fn();
  let feedback;

  beforeAll(async () => {
    ({ feedback } = await pipeline.analyzeFile(LONG_ANSWER_PATH, { onStage }));
  });

  test('gets feedback that matches the stored schema', () => {
    expect(feedbackSchema.omit({ attemptId: true, userId: true }).parse(feedback)).toEqual(
      feedback,
    );
  });

  test('has the spoken words in its transcript', () => {
    expect(feedback.transcript.split(' ')).toEqual(expect.arrayContaining(LONG_ANSWER_KEYWORDS));
  });

  test('has its long pause on the timeline', () => {
    expect(feedback.timelineEvents.filter(event => event.type === 'longPause')).toHaveLength(1);
  });

  test('has full eye contact', () => {
    expect(feedback.eyeContact).toBe(100);
  });

  test('reports each stage in order', () => {
    expect(onStage.mock.calls.flat()).toEqual(ANALYSIS_STAGES);
  });

  test('keeps its scores when it is 12 dB quieter and 15 ms later', async () => {
    const { feedback: changed } = await analyzeVariant(
      LONG_ANSWER_PATH,
      '-c:v copy -af volume=-12dB,adelay=15',
    );
    const movedScoreNames = SUB_SCORE_NAMES.filter(
      name => name !== 'fillerWords' && Math.abs(changed[name] - feedback[name]) > 5,
    );
    expect(movedScoreNames).toEqual([]);
    expect(Math.abs(changed.fillerCount - feedback.fillerCount)).toBeLessThanOrEqual(1);
  });
});

test.each([
  ["a browser's MP4 with Opus", '-c:v copy -c:a libopus -movflags frag_keyframe+empty_moov'],
  ["a browser's WebM", '-s 270x480 -c:v libvpx -deadline realtime -c:a libopus -f webm -live 1'],
  ['a video whose audio ends early', '-c:v copy -af atrim=end=8'],
])('scores %s', async (_, outputOptions) => {
  const { feedback } = await analyzeVariant(SHORT_ANSWER_PATH, outputOptions);
  expect(feedback.transcript.split(' ')).toEqual(expect.arrayContaining(SHORT_ANSWER_KEYWORDS));
  expect(feedback.eyeContact).toBe(100);
});

test('fails a 3-second video as tooShort', async () => {
  expect(await pipeline.analyzeFile(TOO_SHORT_ANSWER_PATH)).toMatchObject({
    failureReason: 'tooShort',
  });
});

test('fails 4 seconds of speech and 31 of silence as tooShort', async () => {
  const result = await analyzeVariant(LONG_ANSWER_PATH, '-c:v copy -af atrim=end=4.8,apad -t 35');
  expect(result).toMatchObject({ failureReason: 'tooShort' });
});

test.each([
  ['no audio stream', '-an'],
  ['silence', '-af volume=0'],
  ['noise', '-af aeval=0.3*(random(0)-0.5):c=same,lowpass=1500'],
  ['music', "-af aeval='0.3*sin(2*PI*t*220*2^(mod(5*floor(3*t),12)/12))':c=same"],
])('fails a video with %s as noSpeech', async (_, audioOptions) => {
  const result = await analyzeVariant(SHORT_ANSWER_PATH, `-c:v copy ${audioOptions}`);
  expect(result).toMatchObject({ failureReason: 'noSpeech' });
});

test('fails a file that is not a video as invalidMedia', async () => {
  expect(await pipeline.analyzeFile(await writeBytes('not a video'))).toMatchObject({
    failureReason: 'invalidMedia',
  });
});

test('gives concurrent recordings their own results', async () => {
  const silentPath = await transcodeFile(SHORT_ANSWER_PATH, '-c:v copy -af volume=0');
  const results = await Promise.all(
    [SHORT_ANSWER_PATH, silentPath].map(filePath => pipeline.analyzeFile(filePath)),
  );
  expect(results.map(result => result.status)).toEqual(['scored', 'failed']);
});

test('rejects an aborted analysis and scores the next recording', async () => {
  const controller = new AbortController();
  const onStage = stage => {
    if (stage === 'transcribing') {
      setImmediate(() => controller.abort(new Error('deadline')));
    }
  };
  await expect(
    pipeline.analyzeFile(LONG_ANSWER_PATH, { signal: controller.signal, onStage }),
  ).rejects.toThrow('deadline');
  expect((await pipeline.analyzeFile(SHORT_ANSWER_PATH)).status).toBe('scored');
});

test('names the speech model directory if it holds no model', async () => {
  await expect(startLocalPipeline(createPath('missing-model'))).rejects.toMatchObject({
    message: expect.stringContaining('missing-model'),
  });
});
