import { z } from 'zod';

import type { HttpListener } from '@platform/localNetwork';

// docs/share-nearby.md describes the exchange.

export const OFFER_PATH = '/v1/offer';
export const FILE_PATH = '/v1/file';
export const MAX_TEXT_LENGTH = 200;

export const offerSchema = z.object({
  senderName: z.string().max(MAX_TEXT_LENGTH),
  title: z.string().max(MAX_TEXT_LENGTH),
  format: z.string().regex(/^[a-z\d]{1,8}$/),
  sizeBytes: z.coerce.number().int().positive(),
  sha256: z.hash('sha256'),
  port: z.coerce.number().int().min(1).max(65_535),
  token: z.uuid(),
});

export type Offer = z.infer<typeof offerSchema>;

/** The body of the response to an offer. */
export const answerSchema = z.enum([
  'completed',
  'duplicate',
  'declined',
  'busy',
  'cancelled',
  'interrupted',
  'corrupt',
  'unreadable',
  'insufficient-storage',
]);

export type Answer = z.infer<typeof answerSchema>;

export function writeText(
  listener: HttpListener,
  connectionId: number,
  text: string,
): Promise<void> {
  return listener.writeBytes(connectionId, new TextEncoder().encode(text));
}

export function formatResponseHead(status: string, headerLines: string[] = []): string {
  return [`HTTP/1.1 ${status}`, 'Connection: close', ...headerLines, '\r\n'].join('\r\n');
}
