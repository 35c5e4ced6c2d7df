import type { Auth } from 'firebase/auth';
import type { Firestore as RealtimeFirestore } from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';
import { createContext, useContext } from 'react';

import type { Camera, Narrator, Permissions, VideoPlayer } from './media';
import type { DocumentPicker, FileSystem, KeyValueStore, MediaStore } from './storage';
import type { Clock, NetworkMonitor, SplashScreen, WakeLock } from './system';

export interface FirebaseClients {
  auth: Auth;
  /**
   * For reads and writes. The lite client has no cache and no write queue, so an offline read
   * never succeeds with no rows, and a write that was reported as failed is never sent later.
   */
  firestore: Firestore;
  /** For listeners only. */
  realtimeFirestore: RealtimeFirestore;
  functions: Functions;
}

export interface SupportLinks {
  privacyPolicyUrl: string;
  supportEmail: string;
}

/** Everything that an entry point injects into the app. */
export interface Dependencies {
  Camera: Camera;
  VideoPlayer: VideoPlayer;
  permissions: Permissions;
  narrator: Narrator;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  mediaStore: MediaStore;
  networkMonitor: NetworkMonitor;
  splashScreen: SplashScreen;
  wakeLock: WakeLock;
  clock: Clock;
  firebase: FirebaseClients;
  supportLinks: SupportLinks;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires a DependenciesContext provider');
  }
  return dependencies;
}
