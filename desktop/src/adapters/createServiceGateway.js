// The user registers the redirect URL with each service, so its port is fixed.
const REDIRECT_PORT = 47_817;
const FIRST_RETRY_DELAY_MS = 1000;

/** The `serviceGateway` adapter: how the host reaches the services, and their redirects reach it. */
export const createServiceGateway = () => ({
  resolveUrl: url => url,
  redirectPort: REDIRECT_PORT,
  retryDelayMs: FIRST_RETRY_DELAY_MS,
});
