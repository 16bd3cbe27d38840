import { LapwingError } from '@lapwing/shared/LapwingError.js';
import * as oauth from 'oauth4webapi';
import { z } from 'zod';
import { parseReply, readJsonBody } from './httpRequests.js';

const tokenReplySchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().nullish(),
  expires_in: z.coerce.number().nullish(),
});

// oauth.ClientSecretBasic escapes the hyphens of a client id. These services document plain text.
const createBasicAuthentication = clientSecret => (_server, client, _body, headers) =>
  headers.set('Authorization', `Basic ${btoa(`${client.client_id}:${clientSecret}`)}`);

/**
 * A connector's `authentication` by the OAuth 2.0 authorization code grant. Tokens are
 * `{accessToken, refreshToken, lifetimeS}`.
 */
export function defineOAuth({
  authorizationUrl,
  tokenUrl,
  authorizationParameters,
  tokenParameters,
  usesBasicAuthentication = false,
  usesPkce = false,
  unwrapReply = json => json,
}) {
  const server = { issuer: new URL(authorizationUrl).origin, token_endpoint: tokenUrl };
  const createClientAuthentication = usesBasicAuthentication
    ? createBasicAuthentication
    : oauth.ClientSecretPost;

  async function requestTokens(sendRequest, { clientId, clientSecret }, sendGrant, grantValues) {
    const clientArguments = [
      server,
      { client_id: clientId },
      createClientAuthentication(clientSecret),
    ];
    const response = await sendGrant(...clientArguments, ...grantValues, {
      additionalParameters: tokenParameters,
      [oauth.customFetch]: async (url, options) =>
        new Response((await sendRequest(url, options)).body),
    });
    // The library's own parser refuses Withings' envelope, and puts the body in its errors.
    const json = readJsonBody({ body: await response.text() });
    const tokens = parseReply(tokenReplySchema, unwrapReply(json));
    return {
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
      lifetimeS: tokens.expires_in,
    };
  }

  function validateCallback({ clientId }, callbackUrl, state) {
    try {
      const client = { client_id: clientId };
      const parameters = oauth.validateAuthResponse(server, client, callbackUrl, state);
      if (parameters.get('code')) return parameters;
    } catch {
      // The library's error holds the callback's parameters, so it is replaced below.
    }
    throw new LapwingError('authorization_denied', 'callbackUrl has no authorization code');
  }

  return {
    /** Resolves the `url` of the consent page, its `state`, and the step that follows it. */
    async startAuthorization(credentials, redirectUrl) {
      const state = oauth.generateRandomState();
      const verifier = usesPkce ? oauth.generateRandomCodeVerifier() : oauth.nopkce;
      const url = new URL(authorizationUrl);
      url.search = new URLSearchParams({
        response_type: 'code',
        client_id: credentials.clientId,
        redirect_uri: redirectUrl,
        state,
        ...authorizationParameters,
        ...(usesPkce && {
          code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
          code_challenge_method: 'S256',
        }),
      });
      const exchangeCode = async (sendRequest, callbackUrl) =>
        requestTokens(
          // A code that is sent twice can revoke the tokens that were issued for it.
          (requestUrl, options) => sendRequest(requestUrl, { ...options, isRetried: false }),
          credentials,
          oauth.authorizationCodeGrantRequest,
          [validateCallback(credentials, callbackUrl, state), redirectUrl, verifier],
        );
      return { url, state, exchangeCode };
    },

    async renewTokens(sendRequest, credentials, refreshToken) {
      if (!refreshToken) throw new LapwingError('service_unauthorized', 'refreshToken is missing');
      return requestTokens(sendRequest, credentials, oauth.refreshTokenGrantRequest, [
        refreshToken,
      ]);
    },
  };
}
