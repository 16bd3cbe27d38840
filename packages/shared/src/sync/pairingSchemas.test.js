import { describe, expect, it } from 'vitest';
import { pairingInputSchema } from './pairingSchemas.js';

const parseAddress = address =>
  pairingInputSchema.safeParse({ address, code: '123456' }).data?.address;

describe('pairingInputSchema', () => {
  it.each([
    ['192.168.1.20', '192.168.1.20:47816'],
    [' http://192.168.1.20:5000/ ', '192.168.1.20:5000'],
    ['Study.local', 'study.local:47816'],
  ])('reads the address "%s"', (address, expected) => {
    expect(parseAddress(address)).toBe(expected);
  });

  it.each([
    '',
    '192.168.1',
    '192.168.1.256',
    '123456',
    'study:0',
    'study:70000',
    'study/path',
    'a@study',
  ])('refuses the address "%s"', address => {
    expect(parseAddress(address)).toBeUndefined();
  });

  it.each(['12345', '1234567', '12345a'])('refuses the code %s', code => {
    expect(pairingInputSchema.safeParse({ address: 'study', code }).success).toBe(false);
  });
});
