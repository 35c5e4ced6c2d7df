export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state as soon as it is known, and on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SplashScreen {
  hide(): void;
}

export interface WakeLock {
  /** Keeps the display on until the returned function is called. */
  acquire(): () => void;
}

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}
