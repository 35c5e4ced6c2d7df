import { copyFileSync } from 'node:fs';
import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Camera, CameraHandle, CameraProps, RecordingOptions } from '@/dependencies/media';

export interface FakeCamera extends CameraHandle {
  Component: Camera;
  /** The file that each recording is a copy of. */
  sourcePath: string;
  /** The options of the latest recording. */
  options: RecordingOptions | undefined;
  renderCount: number;
}

export function createFakeCamera(sourcePath: string): FakeCamera {
  function FakeCameraView({ ref, isPreviewOnly, onReady }: CameraProps): ReactNode {
    camera.renderCount += 1;
    const reportReady = useEffectEvent(onReady);
    useImperativeHandle(ref, () => camera);
    useEffect(() => {
      if (!isPreviewOnly) {
        reportReady();
      }
    }, [isPreviewOnly]);
    return <View testID="camera" />;
  }

  const camera: FakeCamera = {
    Component: FakeCameraView,
    sourcePath,
    options: undefined,
    renderCount: 0,
    async startRecording(options) {
      camera.options = options;
    },
    async stopRecording() {
      if (camera.options) {
        copyFileSync(camera.sourcePath, camera.options.filePath);
        camera.options.onFinished();
      }
    },
  };
  return camera;
}
