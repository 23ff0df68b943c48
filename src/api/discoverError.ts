import { CodedError } from '@formats/codedError';

export type DiscoverErrorCode =
  | 'not-a-catalog'
  | 'not-a-feed'
  | 'not-opml'
  | 'credentials-required'
  | 'credentials-refused'
  | 'credentials-in-url'
  | 'foreign-challenge'
  | 'missing-secret'
  | 'html-response';

/** A failure that is particular to catalogs or feeds. */
export class DiscoverError extends CodedError<DiscoverErrorCode> {
  override name = 'DiscoverError';
}
