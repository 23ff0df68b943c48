import type { ChatMessage } from '@platform/localModel';
import { INSTRUCTIONS } from '@services/assistant/prompts';

const REPLIES_BY_INSTRUCTION = {
  [INSTRUCTIONS.explain]:
    'The narrator says one thing and means another: the calm tone hides real unease.',
  [INSTRUCTIONS.summarize]: 'Two strangers meet, distrust each other, and begin to get along.',
  [INSTRUCTIONS.simplify]: 'They meet. At first they are wary. Then they talk.',
  [INSTRUCTIONS.vocabulary]: 'Q: wary\nA: careful because of possible danger',
  [INSTRUCTIONS.questions]:
    'Q: Who arrives first?\nA: The narrator.\n\nQ: How does the mood change?\nA: From wary to warm.',
};

/** The reply of the stand-in endpoint and of the simulated on-device model. */
export function getCannedReply(messages: ChatMessage[]): string {
  const prompt = messages.at(-1)?.content ?? '';
  const match = Object.entries(REPLIES_BY_INSTRUCTION).find(([instruction]) =>
    prompt.endsWith(instruction),
  );
  return match?.[1] ?? 'Nothing you have read so far settles that — keep an eye on it.';
}
