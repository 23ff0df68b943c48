import type { GenerationRequest, TextGenerator } from '@platform/localModel';

import { AssistantError } from './assistantError';
import { throwIfAborted } from '../tasks/cancellation';

/** The longest time without data from the model. It does not limit the whole answer. */
const INACTIVITY_TIMEOUT_MS = 30_000;
const REASONING_PATTERN = /<think>[\s\S]*?(?:<\/think>|$)/g;

/** Models emit reasoning and Markdown even when told not to. */
function removeMarkup(text: string): string {
  return text
    .replace(REASONING_PATTERN, '')
    .replace(/\*\*|^#+ /gm, '')
    .trim();
}

/** Runs any model with the timeout, and returns its answer as plain text that is not empty. */
export async function generateAnswer(
  generator: TextGenerator,
  { messages, signal, onText }: GenerationRequest,
): Promise<string> {
  throwIfAborted(signal);
  const abortController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let answer = '';

  try {
    await new Promise<void>((resolve, reject) => {
      function restartTimer(): void {
        clearTimeout(timer);
        timer = setTimeout(
          () => reject(new AssistantError('timeout', `No data within ${INACTIVITY_TIMEOUT_MS} ms`)),
          INACTIVITY_TIMEOUT_MS,
        );
      }

      function handleText(text: string): void {
        if (!abortController.signal.aborted) {
          restartTimer();
          answer = removeMarkup(text);
          onText(answer);
        }
      }

      restartTimer();
      signal.addEventListener('abort', () => resolve());
      generator
        .generateText({ messages, signal: abortController.signal, onText: handleText })
        .then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    abortController.abort();
  }

  throwIfAborted(signal);
  if (answer === '') {
    throw new AssistantError('malformed-output', 'The answer is empty');
  }
  return answer;
}
