export type Unsubscribe = () => void;

export interface AppLifecycle {
  isForeground(): boolean;
  /** Discards the JavaScript runtime and launches the app again. */
  restartApp(): Promise<void>;
  addListener(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackButton {
  /** The most recently added listener receives the press, in place of navigation. */
  addListener(listener: () => void): Unsubscribe;
}

export interface UrlOpener {
  /** Passes `url` to the system browser or mail app. */
  openUrl(url: string): Promise<void>;
}

export interface Haptics {
  playTick(): void;
}
