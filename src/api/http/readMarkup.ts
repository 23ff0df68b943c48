import { decodeMarkup, decodeText } from '@formats/decodeText';

import type { HttpResponse } from './httpResponse';

/** The charset of the Content-Type header takes precedence over the document's own declaration. */
export async function readMarkup(response: HttpResponse): Promise<string> {
  const charset = /charset="?([\w-]+)/i.exec(response.headers['content-type'] ?? '')?.[1];
  const bytes = await response.readBytes();
  return charset ? decodeText(bytes, charset) : decodeMarkup(bytes);
}
