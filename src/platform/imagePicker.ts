export interface ImagePicker {
  /** Returns a URI for `FileSystem.copyFromUri`, or null when the user cancels. */
  pickImage(): Promise<string | null>;
}
