import fc from 'fast-check';

import { reduceRecorder } from './recorderMachine';

const SETTINGS = { narrationOn: true, prepSeconds: 30, maxAnswerSeconds: 60 };
const TAKE_EVENT_TYPES = [
  'permissionGranted',
  'narrationEnded',
  'cameraReady',
  'preparationEnded',
  'captureStarted',
  'stopRequested',
  'captureSaved',
];

/** The phases that the events lead through, without repeats of the current phase. */
function listPhases(eventTypes, settings = SETTINGS) {
  const phases = [];
  let state = { phase: 'checkingPermission' };
  for (const type of eventTypes) {
    const nextState = reduceRecorder(state, { type }, settings, 0);
    if (nextState.phase !== state.phase) {
      phases.push(nextState.phase);
    }
    state = nextState;
  }
  return phases;
}

test('a take runs from narration to a saved file', () => {
  expect(listPhases(TAKE_EVENT_TYPES)).toEqual([
    'narrating',
    'preparing',
    'starting',
    'recording',
    'saving',
    'saved',
  ]);
});

test('preparation comes first if narration is off', () => {
  expect(listPhases(['permissionGranted'], { ...SETTINGS, narrationOn: false })).toEqual([
    'preparing',
  ]);
});

test('skipped preparation waits for the camera', () => {
  expect(
    listPhases(['permissionGranted', 'narrationEnded', 'preparationEnded', 'cameraReady']),
  ).toEqual(['narrating', 'preparing', 'waitingForCamera', 'starting']);
});

test('the permission prompt, which can background the app, is not an interruption', () => {
  expect(listPhases(['interrupted', 'permissionGranted'])).toEqual(['narrating']);
});

test('no order of events enters a phase twice', () => {
  const eventType = fc.constantFrom(
    ...TAKE_EVENT_TYPES,
    'permissionDenied',
    'interrupted',
    'captureLost',
  );
  fc.assert(
    fc.property(fc.array(eventType, { minLength: 80 }), eventTypes => {
      const phases = listPhases(eventTypes);
      expect(phases).toEqual([...new Set(phases)]);
    }),
    { seed: 1 },
  );
});
