import { decode, encode, Encoder, ExtensionCodec } from '@msgpack/msgpack';

/** The functions of the dev server that the preview calls over its WebSocket. */
export interface ServerFunctions {
  /** Calls a method of a Node adapter, or of a connection that `openSqlConnection` has named. */
  callMethod(targetName: string, methodName: string, parameters: unknown[]): Promise<unknown>;
  /** Returns the target name of the new connection. */
  openSqlConnection(path: string): Promise<string>;
}

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: 0,
  encode: value => (value instanceof Error ? encode(value.message) : null),
  decode: bytes => new Error(String(decode(bytes))),
});

const encoder = new Encoder({ extensionCodec, ignoreUndefined: true });

export const RPC_OPTIONS = {
  serialize: (message: unknown): Uint8Array => encoder.encode(message),
  deserialize: (bytes: ArrayBuffer): unknown => decode(bytes, { extensionCodec }),
  timeout: -1,
};
