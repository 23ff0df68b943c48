export interface PreferenceStore {
  getValue(key: string): string | undefined;
  getAllValues(): Record<string, string>;
  setValue(key: string, value: string): void;
  clearValues(): void;
}
