// The build embeds a .wasm file in the script, because a page on file:// cannot fetch it.

declare module '*.wasm' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}
