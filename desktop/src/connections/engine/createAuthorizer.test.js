import { expect, it, vi } from 'vitest';
import { createAuthorizer } from './createAuthorizer.js';

it('has no pending authorization and no callback server after a failed start', async () => {
  const authorizer = createAuthorizer({
    adapters: { serviceGateway: { redirectPort: 0 } },
    events: { emitChange() {} },
  });
  const startAuthorization = vi.fn().mockRejectedValue(new Error('credentials are missing'));
  const connection = { account: { startAuthorization } };

  await expect(authorizer.startAuthorization(connection, null)).rejects.toThrow('are missing');

  expect(authorizer.getStatus(connection).authorization).toBeNull();
  const [, redirectUrl] = startAuthorization.mock.lastCall;
  await expect(fetch(redirectUrl)).rejects.toThrow('fetch failed');
});
