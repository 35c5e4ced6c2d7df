import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import type { CameraProps } from '@/dependencies/media';

import { writeFile } from './browserFiles';

// Chromium cannot encode AAC. The backend converts the audio.
const RECORDER_OPTIONS = {
  mimeType: 'video/mp4;codecs=avc1.42E01E,opus',
  videoBitsPerSecond: 1_500_000,
  videoKeyFrameIntervalDuration: 1000,
};

// A phone records the microphone without a call's voice processing.
const CONSTRAINTS = {
  video: { facingMode: 'user' },
  audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
};

const PREVIEW_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
} as const;

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export function BrowserCamera({ ref, isPreviewOnly, onReady, onError }: CameraProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const [stream, setStream] = useState<MediaStream>();
  const reportReady = useEffectEvent(onReady);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamPromise = navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    streamPromise.then(setStream, () => reportError('noCamera'));
    return () => void streamPromise.then(stopStream, console.warn);
  }, []);

  useEffect(() => {
    if (stream && videoRef.current) {
      videoRef.current.srcObject = stream;
    }
  }, [stream]);

  useEffect(() => {
    if (stream && !isPreviewOnly) {
      reportReady();
    }
  }, [stream, isPreviewOnly]);

  useImperativeHandle(ref, () => ({
    async startRecording(options) {
      if (!stream) {
        throw new Error('startRecording was called before onReady');
      }
      const recorder = new MediaRecorder(stream, RECORDER_OPTIONS);
      recorder.ondataavailable = event =>
        writeFile(options.filePath, event.data).then(options.onFinished, () =>
          options.onError('diskFull'),
        );
      recorder.start();
      recorderRef.current = recorder;
    },
    stopRecording: async () => recorderRef.current?.stop(),
  }));

  return <video ref={videoRef} autoPlay muted playsInline style={PREVIEW_STYLE} />;
}
