import { createBirpc, type BirpcReturn } from 'birpc';

export type RemoteFunctions<Functions extends object> = BirpcReturn<Functions, object>;

export interface RpcChannel<Functions extends object> {
  remote: RemoteFunctions<Functions>;
  receiveMessage(message: string): void;
}

interface RpcMessage {
  /** birpc's field for the value that the called function threw. */
  e?: unknown;
}

// JSON.stringify serializes an Error as {}, so only its message is transferred.
function serializeMessage(message: RpcMessage): string {
  return JSON.stringify(message.e ? { ...message, e: String(message.e) } : message);
}

function deserializeMessage(json: string): RpcMessage {
  const message: RpcMessage = JSON.parse(json);
  return message.e ? { ...message, e: new Error(String(message.e)) } : message;
}

/** Creates one end of a typed RPC connection over a bridge that transfers only strings. */
export function createRpcChannel<Functions extends object>(
  localFunctions: object,
  postMessage: (message: string) => void,
  eventNames?: (keyof Functions)[],
): RpcChannel<Functions> {
  let messageListener: (message: string) => void;
  const remote = createBirpc<Functions, object>(localFunctions, {
    eventNames,
    post: postMessage,
    on: listener => {
      messageListener = listener;
    },
    serialize: serializeMessage,
    deserialize: deserializeMessage,
    // A suspended WebView responds late rather than never. Closing the channel rejects its calls.
    timeout: -1,
  });
  return { remote, receiveMessage: message => messageListener(message) };
}
