import { createParser } from 'eventsource-parser';
import { range } from 'lodash-es';
import { z } from 'zod';

import type { GenerationRequest } from '@platform/localModel';

import type { HttpClient } from '../http/httpClient';
import { createStatusError, HttpError } from '../http/httpError';
import type { HttpResponse } from '../http/httpResponse';
import { readJson } from '../http/readJson';

export interface ChatEndpoint {
  address: string;
  model: string;
  /** Empty for a server without authentication. */
  apiKey: string;
}

/** An error or a refusal that the server reported. `message` is the server's own, or empty. */
export class ChatServerError extends Error {
  override name = 'ChatServerError';
}

const ERROR_STATUSES = range(400, 600);
/** Longer than the caller's timeout, which keep-alive comments do not reset. */
const TRANSPORT_TIMEOUT_MS = 60_000;

const contentSchema = z
  .object({ content: z.string().nullish(), refusal: z.string().nullish() })
  .nullish();

/** One event of a stream, or the whole body from a server that does not stream. */
const completionSchema = z.object({
  error: z
    .union([z.string(), z.object({ message: z.string() }).transform(error => error.message)])
    .nullish(),
  choices: z
    .array(
      z.object({
        delta: contentSchema,
        message: contentSchema,
        finish_reason: z.string().nullish(),
      }),
    )
    .nullish(),
});

type Completion = z.output<typeof completionSchema>;

/** Accepts a bare origin, a base URL or the full URL. */
export function getCompletionsUrl(address: string): string {
  const { origin, pathname, search } = new URL(address);
  const path = pathname.replace(/\/+$/, '') || '/v1';
  return `${origin}${path.replace(/\/chat\/completions$/, '')}/chat/completions${search}`;
}

function parseEvent(data: string): Completion {
  try {
    return completionSchema.parse(JSON.parse(data));
  } catch (cause) {
    throw new HttpError('unexpected-response', 'Event data is not a completion chunk', { cause });
  }
}

async function readCompletions(
  response: HttpResponse,
  onCompletion: (completion: Completion) => void,
): Promise<void> {
  if (ERROR_STATUSES.includes(response.status)) {
    const body = await readJson(response, completionSchema).catch(() => null);
    throw body?.error ? new ChatServerError(body.error) : createStatusError(response.status);
  }
  if (!response.headers['content-type']?.includes('text/event-stream')) {
    onCompletion(await readJson(response, completionSchema));
    return;
  }
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ data }) {
      if (data !== '[DONE]') {
        onCompletion(parseEvent(data));
      }
    },
  });
  await response.readChunks(chunk => parser.feed(decoder.decode(chunk, { stream: true })));
}

/** Sends only `model`, `messages` and `stream`, because some models reject every other option. */
export async function streamChatCompletion(
  httpClient: HttpClient,
  { address, model, apiKey }: ChatEndpoint,
  { messages, signal, onText }: GenerationRequest,
): Promise<void> {
  const response = await httpClient.sendRequest({
    url: getCompletionsUrl(address),
    purpose: 'assistant',
    method: 'POST',
    headers: { 'content-type': 'application/json', accept: 'text/event-stream, application/json' },
    body: JSON.stringify({ model, messages, stream: true }),
    credentials: apiKey
      ? { origin: new URL(address).origin, authorization: `Bearer ${apiKey}` }
      : undefined,
    handledStatuses: ERROR_STATUSES,
    timeoutMs: TRANSPORT_TIMEOUT_MS,
    signal,
  });

  let text = '';
  let refusal = '';
  await readCompletions(response, ({ error, choices }) => {
    const choice = choices?.at(0);
    if (error || choice?.finish_reason === 'content_filter') {
      throw new ChatServerError(error ?? refusal);
    }
    const addition = choice?.delta ?? choice?.message;
    text += addition?.content ?? '';
    refusal += addition?.refusal ?? '';
    onText(text);
  });
  if (refusal) {
    throw new ChatServerError(refusal);
  }
}
