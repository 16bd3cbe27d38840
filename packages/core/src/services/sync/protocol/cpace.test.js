import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { describe, expect, it } from 'vitest';
import { startKeyExchange } from './cpace.js';

// draft-irtf-cfrg-cpace, "Test vector for CPace using group ristretto255 and hash SHA-512".
const INPUTS = {
  password: utf8ToBytes('Password'),
  channelId: hexToBytes('0b415f696e69746961746f720b425f726573706f6e646572'),
  sessionId: hexToBytes('7e4b4791d6a8ef019b936c79fb7f2c57'),
};
const EXPECTED_KEY =
  'b69effbf61b51d56401c0f65601abe428de8206feaaf0e32198896dcae7b35cd' +
  '2b38950a39dfd5d4a79164614c2984f7daa460b588c1e80c3fa2068af7900447';

const initiator = startKeyExchange(
  { ...INPUTS, isInitiator: true, associatedData: utf8ToBytes('ADa') },
  hexToBytes('da3d23700a9e5699258aef94dc060dfda5ebb61f02a5ea77fad53f4ff0976d08'),
);
const responder = startKeyExchange(
  { ...INPUTS, isInitiator: false, associatedData: utf8ToBytes('ADb') },
  hexToBytes('d2316b454718c35362d83d69df6320f38578ed5984651435e2949762d900b80d'),
);

describe('startKeyExchange', () => {
  it('computes the published shares', () => {
    expect([initiator, responder].map(({ message }) => bytesToHex(message.share))).toEqual([
      'd6bac480f2c386c394efc7c47adb9925dcd2630b64f240c50f8d0eec482b9157',
      '3ea7e0b19560d7c0b0f5734f63b955286dfa8232b5ebe63324e2d9e7433f7258',
    ]);
  });

  it('derives the published key on both sides', () => {
    expect(bytesToHex(initiator.deriveKey(responder.message))).toBe(EXPECTED_KEY);
    expect(bytesToHex(responder.deriveKey(initiator.message))).toBe(EXPECTED_KEY);
  });

  it.each([
    ['an invalid encoding', '2b3c6b8c4f3800e7aef6864025b4ed79bd599117e427c41bd47d93d654b4a51c'],
    ['the identity element', '00'.repeat(32)],
  ])('aborts on %s', (_title, share) => {
    expect(() => initiator.deriveKey({ ...responder.message, share: hexToBytes(share) })).toThrow();
  });

  it('sends a different share each time', () => {
    const createShare = () => startKeyExchange({ ...INPUTS, isInitiator: true }).message.share;
    expect(createShare()).not.toEqual(createShare());
  });
});
