import { noop } from 'lodash-es';

import { streamChatCompletion, type ChatEndpoint } from '@api/chatCompletions/chatCompletions';
import type { HttpClient } from '@api/http/httpClient';
import type { TextGenerator } from '@platform/localModel';

import type { DataChanges } from '../dataChanges';
import { generateAnswer } from './generateAnswer';
import { ASSISTANT_PREFERENCES } from '../preferences/languagePreferences';
import type { Preferences } from '../preferences/preferences';
import type { Secrets } from '../storage/secrets';

interface EndpointDependencies {
  dataChanges: DataChanges;
  preferences: Preferences;
  secrets: Secrets;
}

// The address is stored with the key, so that restored preferences cannot redirect the key.
const ENDPOINT_SECRET_KEY = 'assistantEndpoint';

export async function loadEndpoint(secrets: Secrets): Promise<ChatEndpoint | null> {
  return JSON.parse((await secrets.getSecret(ENDPOINT_SECRET_KEY)) ?? 'null');
}

export function setEndpointEnabled(
  isEndpointEnabled: boolean,
  { dataChanges, preferences }: EndpointDependencies,
): void {
  preferences.setPreference(ASSISTANT_PREFERENCES, { isEndpointEnabled });
  dataChanges.notifyChange('assistantModels');
}

/** Stores `endpoint` without turning it on. */
export async function saveEndpoint(
  endpoint: ChatEndpoint,
  { dataChanges, secrets }: EndpointDependencies,
): Promise<void> {
  await secrets.setSecret(ENDPOINT_SECRET_KEY, JSON.stringify(endpoint));
  dataChanges.notifyChange('assistantModels');
}

export function createEndpointGenerator(
  endpoint: ChatEndpoint,
  httpClient: HttpClient,
): TextGenerator {
  return { generateText: request => streamChatCompletion(httpClient, endpoint, request) };
}

/** Checks the address, the key and the model with a request that carries no book text. */
export async function testEndpoint(
  endpoint: ChatEndpoint,
  { httpClient }: { httpClient: HttpClient },
): Promise<void> {
  await generateAnswer(createEndpointGenerator(endpoint, httpClient), {
    messages: [{ role: 'user', content: 'Reply with the word OK.' }],
    signal: new AbortController().signal,
    onText: noop,
  });
}
