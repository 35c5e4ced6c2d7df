import type { Narrator, Permissions } from '@/dependencies/media';
import type { KeyValueStore } from '@/dependencies/storage';
import type { NetworkMonitor, WakeLock } from '@/dependencies/system';

import { stopStream } from './BrowserCamera';

async function requestRecordingAccess(): Promise<boolean> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia({ video: true, audio: true }));
    return true;
  } catch (error) {
    // The camera component reports other errors, such as a missing device.
    return (error as DOMException).name !== 'NotAllowedError';
  }
}

export const permissions: Permissions = {
  checkRecordingAccess: requestRecordingAccess,
  requestRecordingAccess,
  openSettings: async () =>
    console.info("Allow camera and microphone in the browser's site settings"),
};

export const narrator: Narrator = {
  speak: (text, speechRate) =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.rate = speechRate;
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) =>
        error === 'canceled' || error === 'interrupted' ? resolve() : reject(new Error(error));
      speechSynthesis.speak(utterance);
    }),
  stop: () => speechSynthesis.cancel(),
};

export const keyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const eventNames = ['online', 'offline'];
    const notifyListener = (): void => listener(navigator.onLine);
    eventNames.forEach(name => window.addEventListener(name, notifyListener));
    notifyListener();
    return () => eventNames.forEach(name => window.removeEventListener(name, notifyListener));
  },
};

export const wakeLock: WakeLock = {
  acquire() {
    const sentinelPromise = navigator.wakeLock.request().catch(console.warn);
    return () => void sentinelPromise.then(sentinel => sentinel?.release());
  },
};
