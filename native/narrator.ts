import { Platform } from 'react-native';
import Tts from 'react-native-tts';

import type { Narrator } from '@/dependencies/media';

/** AVSpeechUtteranceDefaultSpeechRate. iOS accepts rates between 0 and 1, exclusive. */
const IOS_NORMAL_RATE = 0.5;

let currentSpeech: AbortController | null = null;

async function configureEngine(speechRate: number): Promise<void> {
  const isIos = Platform.OS === 'ios';
  await Tts.getInitStatus();
  await Tts.setIgnoreSilentSwitch('ignore');
  // With `skipTransform`, Android takes 1 as normal speed. iOS ignores the argument.
  await Tts.setDefaultRate(isIos ? speechRate * IOS_NORMAL_RATE : speechRate, true);
  // Questions are English in every device locale. Without English data, the default voice speaks.
  await Tts.setDefaultLanguage(isIos ? 'en-GB' : 'en').catch(() => {});
}

function playUtterance(text: string, signal: AbortSignal): Promise<void> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<void>((resolve, reject) => {
    // An end event before the start event belongs to the previous utterance. Identifiers cannot
    // distinguish the two, because Android derives `utteranceId` from the text.
    let hasStarted = false;
    function handleEnd(): void {
      if (hasStarted) {
        resolve();
      }
    }

    subscriptions.push(
      Tts.addListener('tts-start', () => {
        hasStarted = true;
      }),
      Tts.addListener('tts-finish', handleEnd),
      Tts.addListener('tts-cancel', handleEnd),
    );
    // iOS does not declare this event, and subscribing to it is an error.
    if (Platform.OS === 'android') {
      subscriptions.push(
        Tts.addListener('tts-error', () => reject(new Error('Speech synthesis failed'))),
      );
    }
    signal.addEventListener('abort', () => resolve());
    // `speak` returns a promise, although its type declares the identifier itself.
    Promise.resolve(Tts.speak(text)).catch(reject);
  }).finally(() => subscriptions.forEach(subscription => subscription.remove()));
}

function stopSpeech(): void {
  if (currentSpeech) {
    currentSpeech.abort();
    currentSpeech = null;
    // Android rejects if the engine is not ready, in which case nothing is playing.
    Tts.stop(false).catch(() => {});
  }
}

export const narrator: Narrator = {
  async speak(text, speechRate) {
    stopSpeech();
    currentSpeech = new AbortController();
    const { signal } = currentSpeech;
    await configureEngine(speechRate);
    if (!signal.aborted) {
      await playUtterance(text, signal);
    }
  },
  stop: stopSpeech,
};
