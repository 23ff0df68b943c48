import prettyBytes from 'pretty-bytes';

import { ChatServerError } from '@api/chatCompletions/chatCompletions';
import { HttpError } from '@api/http/httpError';
import { AssistantError } from '@services/assistant/assistantError';
import { getModelRecommendation } from '@services/assistant/modelFile';

import { describeError } from './describeError';
import { getMessage } from './messages';

export function describeAssistantError(error: unknown): { title: string; message: string } {
  if (error instanceof HttpError) {
    return describeError(error);
  }
  if (error instanceof ChatServerError) {
    return {
      title: getMessage('assistant.serverRefused'),
      message: error.message || getMessage('assistant.noReason'),
    };
  }
  if (error instanceof AssistantError) {
    return {
      title: getMessage(`assistant.errors.${error.code}.title`),
      message: getMessage(`assistant.errors.${error.code}.detail`),
    };
  }
  return {
    title: getMessage('assistant.failedTitle'),
    message: getMessage('assistant.failedDetail'),
  };
}

export function formatModelRecommendation(memorySizeBytes: number | null): string {
  const { parameterBillions, sizeBytes } = getModelRecommendation(memorySizeBytes);
  return getMessage('assistant.settings.recommendation', {
    parameterBillions,
    size: prettyBytes(sizeBytes),
  });
}
