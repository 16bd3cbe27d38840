import { createHash, randomUUID } from 'node:crypto';
import { MOCK_KEY } from '../createMockAccount.js';

function renderConsentPage({ redirect_uri: redirectUrl, state }, code) {
  function renderLink(label, parameters) {
    const url = new URL(redirectUrl);
    url.search = new URLSearchParams({ ...parameters, state });
    return `<p><a href="${url}">${label}</a>`;
  }
  return `<!doctype html><title>Mock service</title><link rel="icon" href="data:,">
    <h1>Let Lapwing read your data?</h1>
    ${renderLink('Allow', { code })}${renderLink('Deny', { error: 'access_denied' })}`;
}

/**
 * Adds a consent page and a token endpoint. Codes are valid once, and so are refresh tokens unless
 * `keepsRefreshToken`. `sendTokens(response, tokens)` gets null for a request that it must refuse.
 */
export function addOAuthRoutes(router, account, options) {
  const { consentPath, tokenPath, usesBasicAuthentication, keepsRefreshToken } = options;
  const queriesByCode = new Map();

  router.get(consentPath, ({ query }, response) => {
    if (query.client_id !== MOCK_KEY || query.response_type !== 'code') {
      return response.status(400).send(`Unknown client_id. Use "${MOCK_KEY}".`);
    }
    const code = randomUUID();
    queriesByCode.set(code, query);
    return response.send(renderConsentPage(query, code));
  });

  function redeemCode({ code, redirect_uri: redirectUrl, code_verifier: verifier }) {
    const query = queriesByCode.get(code);
    const challenge = verifier && createHash('sha256').update(verifier).digest('base64url');
    return (
      queriesByCode.delete(code) &&
      query.redirect_uri === redirectUrl &&
      query.code_challenge === challenge
    );
  }

  function grantTokens({ headers, body }) {
    const isClientValid = usesBasicAuthentication
      ? headers.authorization === `Basic ${btoa(`${MOCK_KEY}:${MOCK_KEY}`)}`
      : body.client_id === MOCK_KEY && body.client_secret === MOCK_KEY;
    if (!isClientValid || body.action !== options.tokenAction) return null;
    if (body.grant_type === 'authorization_code') return redeemCode(body) && account.issueTokens();
    if (!account.redeemRefreshToken(body.refresh_token, keepsRefreshToken)) return null;
    return { ...account.issueTokens(), ...(keepsRefreshToken && { refresh_token: undefined }) };
  }

  router.post(tokenPath, (request, response) => options.sendTokens(response, grantTokens(request)));
}

/** The `sendTokens` of RFC 6749, with further `fields`. */
export const createTokenSender = fields => (response, tokens) =>
  tokens
    ? response.json({ token_type: 'Bearer', ...tokens, ...fields })
    : response.status(400).json({ error: 'invalid_grant' });

export const requireAccessToken =
  (account, sendRefusal = response => response.sendStatus(401)) =>
  ({ headers }, response, next) =>
    account.hasAccessToken(headers.authorization?.split('Bearer ')[1])
      ? next()
      : sendRefusal(response);

/** Sends `buildBody(activity, request)` for the route's `:id`, or 404 if it has no recording. */
export const createDownloadHandler = (account, buildBody) => async (request, response) => {
  const activity = account.findRecordedActivity(request.params.id);
  return activity ? response.send(await buildBody(activity, request)) : response.sendStatus(404);
};
