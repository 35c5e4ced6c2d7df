import { openSettings } from 'react-native-permissions';
import { VisionCamera } from 'react-native-vision-camera';

import type { Permissions } from '@/dependencies/media';

export const permissions: Permissions = {
  checkRecordingAccess: async () => isCameraGranted() && isMicrophoneGranted(),
  // Android shows one prompt at a time, and pauses the activity even for a granted permission.
  requestRecordingAccess: async () =>
    (isCameraGranted() || (await VisionCamera.requestCameraPermission())) &&
    (isMicrophoneGranted() || (await VisionCamera.requestMicrophonePermission())),
  openSettings: () => openSettings('application'),
};

function isCameraGranted(): boolean {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

function isMicrophoneGranted(): boolean {
  return VisionCamera.microphonePermissionStatus === 'authorized';
}
