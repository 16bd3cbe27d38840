// The constants that both ends of the `syncTransport` adapter share.

/** The Bonjour service `_lapwing._tcp`. Its TXT record `id` is the desktop's device id. */
export const SYNC_SERVICE = { type: 'lapwing', protocol: 'tcp' };

export const DEFAULT_SYNC_PORT = 47_816;
export const SYNC_PATH = '/sync';

/** Messages are ASCII, so this is also their limit in bytes. */
export const MAX_MESSAGE_LENGTH = 8 * 1024 * 1024;
