/**
 * The error for each `healthStore` access status that allows no reading. The other statuses are
 * `granted` and `undisclosed`, since iOS does not reveal the user's answer.
 */
export const ACCESS_ERROR_CODES = {
  unavailable: 'health_unavailable',
  notInstalled: 'health_not_installed',
  notRequested: 'health_not_connected',
  denied: 'health_denied',
};
