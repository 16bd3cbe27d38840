import { z } from 'zod';
import { DEFAULT_SYNC_PORT } from './syncTransport.js';

export const PAIRING_CODE_LENGTH = 6;

const MAX_ADDRESS_LENGTH = 260;
const MAX_PORT = 65_535;
const ADDRESS_PATTERN = /^(?:http:\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?)(?::(\d+))?\/?$/;

function toHostAndPort(text, context) {
  const [, host = '', port = DEFAULT_SYNC_PORT] = ADDRESS_PATTERN.exec(text) ?? [];
  const isValidHost = /[a-z]/.test(host) || z.ipv4().safeParse(host).success;
  if (isValidHost && port >= 1 && port <= MAX_PORT) return `${host}:${Number(port)}`;
  context.addIssue({ code: 'custom', message: 'sync_invalid_address' });
  return z.NEVER;
}

/** `address` is an IPv4 address or a host name, with an optional port. It becomes `host:port`. */
export const pairingInputSchema = z.object({
  address: z.string().trim().toLowerCase().max(MAX_ADDRESS_LENGTH).transform(toHostAndPort),
  code: z
    .string()
    .transform(text => text.replace(/[\s-]/g, ''))
    .refine(code => /^\d+$/.test(code) && code.length === PAIRING_CODE_LENGTH, 'sync_invalid_code'),
});
