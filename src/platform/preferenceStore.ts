export interface PreferenceStore {
  getValue(key: string): string | undefined;
  setValue(key: string, value: string): void;
  clearValues(): void;
}
