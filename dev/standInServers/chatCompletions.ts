import { setTimeout as sleep } from 'node:timers/promises';

import express, { type Express } from 'express';

import { getCannedReply } from './cannedReplies';

export const STAND_IN_API_KEY = 'test-key';

const WORD_INTERVAL_MS = 20;

/**
 * An OpenAI-compatible server. The model name selects its behaviour: `delayed` sends nothing,
 * `stalled` stops after three words, `refusing` refuses, `malformed` ignores the requested format,
 * and any other streams a canned reply.
 */
export function createChatCompletionsApp(): Express {
  return express().post(
    '/v1/chat/completions',
    express.json(),
    async ({ body, headers }, response) => {
      if (headers.authorization !== `Bearer ${STAND_IN_API_KEY}`) {
        response
          .status(401)
          .json({ error: { message: 'Incorrect API key provided.', code: 'invalid_api_key' } });
        return;
      }
      const sendDelta = (delta: object): boolean =>
        response.write(`data: ${JSON.stringify({ choices: [{ index: 0, delta }] })}\n\n`);
      response.type('text/event-stream').write(': processing\n\n');

      const words = getCannedReply(body.model === 'malformed' ? [] : body.messages).split(/(?= )/);
      if (body.model === 'delayed') {
        return;
      }
      if (body.model === 'stalled') {
        sendDelta({ content: words.slice(0, 3).join('') });
        return;
      }
      if (body.model === 'refusing') {
        sendDelta({ refusal: "I can't help with that." });
      } else {
        for (const content of words) {
          sendDelta({ content });
          await sleep(WORD_INTERVAL_MS);
        }
      }
      response.end('data: [DONE]\n\n');
    },
  );
}
