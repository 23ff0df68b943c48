/** Sent by a page once its functions can be called. Every later message is RPC. */
export const PAGE_READY_MESSAGE = 'page-ready';

/** Sent by a page whose browser engine is older than the app supports. */
export const PAGE_UNSUPPORTED_MESSAGE = 'page-unsupported';
