import { writeFileSync } from 'node:fs';

import { createFakeCamera } from '@/dev/fakes/app/fakeCamera';
import { createFakeClock } from '@/dev/fakes/app/fakeClock';
import { createMemoryKeyValueStore } from '@/dev/fakes/app/memoryKeyValueStore';
import { createNodeFileSystem } from '@/dev/fakes/app/nodeFileSystem';
import { openRecordingStore } from '@/services/local/recordingStore';
import { flushPromises } from '@/tests/support/app/promises';
import { createDocumentDirectory } from '@/tests/support/app/temporaryFiles';

import { CAMERA_TIMEOUT_MS, createRecorder } from './recorder';

const UNSETTLED_PROMISE = new Promise(() => {});

let camera, clock, fileSystem, narrator, recorder, recordings;

beforeEach(async () => {
  camera = createFakeCamera(__filename);
  jest.spyOn(camera, 'startRecording');
  jest.spyOn(camera, 'stopRecording');
  clock = createFakeClock(0);
  fileSystem = createNodeFileSystem(createDocumentDirectory());
  narrator = { speak: jest.fn(async () => {}), stop: jest.fn() };
  recordings = await openRecordingStore(createMemoryKeyValueStore(), fileSystem);
  recorder = createRecorder({
    clock,
    fileSystem,
    narrator,
    recordings,
    permissions: { requestRecordingAccess: async () => true },
    question: { text: 'Why this role?', prepSeconds: 30, maxAnswerSeconds: 60 },
    narrationOn: true,
    speechRate: 1,
    createRecording: () => ({ attemptId: 'attempt', fileName: 'attempt.mp4', state: 'capturing' }),
  });
  recorder.cameraRef.current = camera;
});

async function getSettledState() {
  await flushPromises();
  return recorder.store.getState();
}

async function startRecording() {
  await recorder.start();
  await flushPromises();
  recorder.dispatch({ type: 'cameraReady' });
  recorder.dispatch({ type: 'preparationEnded' });
  await flushPromises();
}

describe('before recording', () => {
  test('a narration error does not block preparation', async () => {
    narrator.speak.mockRejectedValue(new Error('No engine'));

    await recorder.start();

    expect(await getSettledState()).toMatchObject({ phase: 'preparing' });
  });

  test('narration that never reports its end is stopped after a timeout', async () => {
    narrator.speak.mockReturnValue(UNSETTLED_PROMISE);
    await recorder.start();

    clock.advance(15_000);

    expect(await getSettledState()).toMatchObject({ phase: 'preparing' });
    expect(narrator.stop).toHaveBeenCalled();
  });

  test('nothing starts after the screen has closed', async () => {
    await recorder.start();
    recorder.dispatch({ type: 'cameraReady' });

    recorder.dispose();
    clock.advance(120_000);
    await flushPromises();

    expect(camera.startRecording).not.toHaveBeenCalled();
  });

  test('a nearly full disk fails the take', async () => {
    fileSystem.getFreeBytes = async () => 1024;

    await recorder.start();

    expect(await getSettledState()).toEqual({ phase: 'failed', failure: 'diskFull' });
  });

  test('a camera that never becomes ready fails the take', async () => {
    await recorder.start();
    await flushPromises();

    clock.advance(30_000 + CAMERA_TIMEOUT_MS);

    expect(await getSettledState()).toEqual({ phase: 'failed', failure: 'unknown' });
  });

  test('a camera that refuses to start leaves no record', async () => {
    camera.startRecording.mockRejectedValue(new Error('Session is not running'));

    await startRecording();

    expect(await getSettledState()).toMatchObject({ phase: 'failed' });
    expect(recordings.getAll()).toEqual([]);
  });

  test('a camera that hangs while starting fails the take', async () => {
    camera.startRecording.mockReturnValue(UNSETTLED_PROMISE);
    await startRecording();

    clock.advance(CAMERA_TIMEOUT_MS);

    expect(await getSettledState()).toMatchObject({ phase: 'failed' });
  });
});

describe('while recording', () => {
  test.each([0, 10_000, 60_000])(
    'Stop pressed twice at %d ms stops the camera once',
    async elapsedMs => {
      await startRecording();
      clock.advance(elapsedMs);

      recorder.dispatch({ type: 'stopRequested' });
      recorder.dispatch({ type: 'stopRequested' });

      expect(await getSettledState()).toEqual({ phase: 'saved', attemptId: 'attempt' });
      expect(camera.stopRecording).toHaveBeenCalledTimes(1);
    },
  );

  test.each(['interrupted', 'diskFull'])(
    'failure %s keeps the part that was written',
    async failure => {
      await startRecording();
      clock.advance(20_000);
      writeFileSync(camera.options.filePath, 'partial');

      camera.options.onError(failure);

      expect(await getSettledState()).toMatchObject({ phase: 'saved' });
      expect(recordings.get('attempt')).toMatchObject({ state: 'recorded', durationSec: 20 });
    },
  );

  test('a failure before anything is written names its cause', async () => {
    await startRecording();

    camera.options.onError('diskFull');

    expect(await getSettledState()).toEqual({ phase: 'failed', failure: 'diskFull' });
  });

  test('a recording is kept if the screen closes without a confirmed discard', async () => {
    await startRecording();

    recorder.dispose();
    await flushPromises();

    expect(recordings.get('attempt').state).toBe('recorded');
  });
});

describe('a camera that hangs while stopping', () => {
  beforeEach(async () => {
    camera.stopRecording.mockReturnValue(UNSETTLED_PROMISE);
    await startRecording();
    recorder.dispatch({ type: 'stopRequested' });
    clock.advance(CAMERA_TIMEOUT_MS);
    await flushPromises();
  });

  test('fails the take', async () => {
    expect(await getSettledState()).toMatchObject({ phase: 'failed' });
  });

  test('still has its file kept if it finishes late', async () => {
    writeFileSync(camera.options.filePath, 'complete');

    camera.options.onFinished();
    await flushPromises();

    expect(recordings.get('attempt').state).toBe('recorded');
  });
});
