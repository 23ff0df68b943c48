// Emscripten's glue code is a classic script that exports nothing, so it is imported as text.

declare module '@browsermt/bergamot-translator/worker/bergamot-translator-worker.js' {
  const source: string;
  export default source;
}
