import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { Appearance, AppState } from 'react-native';

import { useDependencies } from '@/dependencies';

const STORAGE_KEY = 'appearance';
export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;

type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number];

interface AppearanceState {
  colorScheme: 'light' | 'dark';
  preference: AppearancePreference;
  setPreference(preference: AppearancePreference): void;
}

/** Android can miss a change while the app is in the background, so foreground also notifies. */
function subscribeToSystemScheme(listener: () => void): () => void {
  const subscriptions = [
    Appearance.addChangeListener(listener),
    AppState.addEventListener('change', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** The value for `AppearanceContext`. The preference belongs to the phone, not to an account. */
export function useAppearanceState(): AppearanceState {
  const { keyValueStore } = useDependencies();
  const [preference, setPreference] = useState<AppearancePreference>('system');
  const systemScheme = useSyncExternalStore<AppearanceState['colorScheme']>(
    subscribeToSystemScheme,
    () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  );

  useEffect(() => {
    keyValueStore
      .getItem(STORAGE_KEY)
      .then(storedValue =>
        setPreference(APPEARANCE_PREFERENCES.find(value => value === storedValue) ?? 'system'),
      )
      .catch(console.warn);
  }, [keyValueStore]);

  return useMemo<AppearanceState>(
    () => ({
      colorScheme: preference === 'system' ? systemScheme : preference,
      preference,
      setPreference(nextPreference) {
        setPreference(nextPreference);
        keyValueStore.setItem(STORAGE_KEY, nextPreference).catch(console.warn);
      },
    }),
    [keyValueStore, preference, systemScheme],
  );
}

export const AppearanceContext = createContext<AppearanceState | null>(null);

export function useAppearance(): AppearanceState {
  const appearance = useContext(AppearanceContext);
  if (!appearance) {
    throw new Error('useAppearance requires an AppearanceContext provider');
  }
  return appearance;
}
