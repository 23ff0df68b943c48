export type OrientationLock = 'auto' | 'portrait' | 'landscape';

export interface Display {
  /** Returns a value from 0 to 1. */
  getBrightness(): Promise<number>;
  /** Overrides the brightness until `restoreBrightness` is called. */
  setBrightness(brightness: number): Promise<void>;
  restoreBrightness(): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  setNavigationBarHidden(isHidden: boolean): void;
  setOrientationLock(lock: OrientationLock): Promise<void>;
  /** Returns the wallpaper's accent as a hex colour on Android 12 and later, otherwise null. */
  getWallpaperColor(): string | null;
}
