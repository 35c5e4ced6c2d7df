import { openSettings } from 'react-native-permissions';
import { VisionCamera } from 'react-native-vision-camera';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () => ({ openSettings: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

beforeEach(() => {
  Object.assign(VisionCamera, {
    cameraPermissionStatus: 'not-determined',
    microphonePermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn(async () => true),
    requestMicrophonePermission: jest.fn(async () => true),
  });
});

test.each([
  ['authorized', 'authorized', true],
  ['authorized', 'denied', false],
  ['restricted', 'authorized', false],
  ['not-determined', 'not-determined', false],
])('with camera %s and microphone %s, access is %s', async (camera, microphone, expected) => {
  VisionCamera.cameraPermissionStatus = camera;
  VisionCamera.microphonePermissionStatus = microphone;

  await expect(permissions.checkRecordingAccess()).resolves.toBe(expected);
});

test.each([true, false])('returns the answer %s of the microphone prompt', async isGranted => {
  VisionCamera.requestMicrophonePermission.mockResolvedValue(isGranted);

  await expect(permissions.requestRecordingAccess()).resolves.toBe(isGranted);
});

test('does not prompt for the microphone after the camera is denied', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  await expect(permissions.requestRecordingAccess()).resolves.toBe(false);
  expect(VisionCamera.requestMicrophonePermission).not.toHaveBeenCalled();
});

test('does not prompt for a granted permission', async () => {
  VisionCamera.cameraPermissionStatus = 'authorized';

  await permissions.requestRecordingAccess();

  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('opens the settings page of the app', async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
