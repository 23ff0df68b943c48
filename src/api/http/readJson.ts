import type { ZodType } from 'zod';

import { HttpError } from './httpError';
import type { HttpResponse } from './httpResponse';

export async function readJson<Value>(
  response: HttpResponse,
  schema: ZodType<Value>,
): Promise<Value> {
  const text = new TextDecoder().decode(await response.readBytes());
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new HttpError('unexpected-response', 'Body is not JSON that matches schema', { cause });
  }
}
