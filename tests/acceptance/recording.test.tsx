import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  openRecord,
  openTab,
  pressButton,
  QUESTION,
  recordAnswer,
} from '@/tests/support/app/actions';
import { createAccount } from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

async function startRecording() {
  const phone = await launchSignedIn();
  await openRecord();
  await pressButton('Skip and record now');
  await screen.findByText('Recording');
  return phone;
}

test('acceptance check 3: recording starts at 0:30 and stops at 60 seconds, then Review opens', async () => {
  const phone = await launchSignedIn();
  await openRecord();
  await screen.findByText('Prepare');

  await phone.advanceSeconds(29);
  expect(screen.getByText('Prepare')).toBeVisible();
  await phone.advanceSeconds(1);
  expect(await screen.findByText('Recording')).toBeVisible();

  await phone.advanceSeconds(59);
  expect(screen.getByText('0:01')).toBeVisible();
  await phone.advanceSeconds(1);
  expect(await screen.findByText('1:00 · Saved on this phone')).toBeVisible();
});

test('acceptance check 4: the question is spoken before the preparation countdown begins', async () => {
  const phone = await launchSignedIn(await createAccount({ narrationOn: true }));
  let finishSpeech;
  phone.narrator.speak.mockReturnValue(new Promise(resolve => (finishSpeech = resolve)));

  await openRecord();
  await phone.advanceSeconds(5);
  expect(phone.narrator.speak).toHaveBeenCalledWith(QUESTION.text, 1);
  expect(screen.queryByRole('timer')).toBeNull();

  await act(async () => finishSpeech());
  expect(screen.getByRole('timer', { name: '30 seconds left' })).toBeVisible();
});

test('acceptance check 12: denied permission shows an explanation and "Open Settings"', async () => {
  const phone = await launchSignedIn();
  phone.permissions.requestRecordingAccess.mockResolvedValue(false);

  await openRecord();
  await pressButton('Open Settings');

  expect(screen.getByText(/Rehearsa needs both to record your answer/)).toBeVisible();
  expect(phone.permissions.openSettings).toHaveBeenCalled();
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('Record continues when the user returns from granting permission in Settings', async () => {
  const phone = await launchSignedIn();
  phone.permissions.requestRecordingAccess.mockResolvedValue(false);
  await openRecord();
  await screen.findByText('Open Settings');

  await phone.setAppState('background');
  await phone.setAppState('active');

  expect(await screen.findByText('Prepare')).toBeVisible();
});

test('the countdown does not render the camera again', async () => {
  const phone = await startRecording();
  const { renderCount } = phone.camera;

  await phone.advanceSeconds(20);

  expect(screen.getByText('0:40')).toBeVisible();
  expect(phone.camera.renderCount).toBe(renderCount);
});

test('the display stays on until Record closes', async () => {
  const phone = await startRecording();
  const releaseWakeLock = phone.wakeLock.acquire.mock.results[0].value;
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await pressButton('Stop');
  await screen.findByText('Review');

  expect(releaseWakeLock).toHaveBeenCalled();
});

test('recorder phases are announced to screen readers', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await startRecording();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
    expect.arrayContaining(['Prepare', 'Recording']),
  );
});

test('moving to the background while recording keeps the answer for Review', async () => {
  const phone = await startRecording();
  await phone.advanceSeconds(12);

  await phone.setAppState('background');

  expect(await screen.findByText('0:12 · Saved on this phone')).toBeVisible();
});

test('moving to the background while preparing offers a retake', async () => {
  const phone = await launchSignedIn();
  await openRecord();
  await screen.findByText('Prepare');
  await phone.advanceSeconds(10);
  await phone.setAppState('background');
  await phone.setAppState('active');

  await pressButton('Retake');

  expect(await screen.findByRole('timer', { name: '30 seconds left' })).toBeVisible();
});

test('leaving while recording asks first, and the recording can continue', async () => {
  await startRecording();

  await pressButton('Close');
  await pressButton('Keep recording');

  expect(screen.getByText('Recording')).toBeVisible();
});

test('a confirmed exit while recording deletes the file', async () => {
  const phone = await startRecording();

  await pressButton('Close');
  await pressButton('Discard recording');

  expect(await screen.findByText('What a strong answer covers')).toBeVisible();
  expect(phone.listFiles()).toEqual([]);
});

test('Retake deletes the recording and unmounts its player before the camera opens', async () => {
  const phone = await launchSignedIn();
  await openRecord();
  await recordAnswer(phone);
  await screen.findByTestId('video-player');

  await pressButton('Retake');
  await pressButton('Delete and retake');
  await screen.findByTestId('camera');

  expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
  expect(phone.listFiles()).toEqual([]);
});

test('a recording that was never reviewed appears on Home, where it can be deleted', async () => {
  const phone = await launchSignedIn();
  await openRecord();
  await recordAnswer(phone);
  await phone.launchApp();
  await openTab('Home');

  await pressButton('Delete');
  await pressButton('Delete answer');

  expect(await screen.findByText(/No attempts yet/)).toBeVisible();
  expect(phone.listFiles()).toEqual([]);
});
