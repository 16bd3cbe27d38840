/** The birpc options that the map page and its host share. A WebView passes only text. */
export const MAP_RPC_OPTIONS = {
  serialize: JSON.stringify,
  deserialize: JSON.parse,
  // The system suspends the page while the app is in the background.
  timeout: -1,
  // JSON drops the message of an Error, so it is logged on the side that throws it.
  onFunctionError: (error, methodName) => console.error(`${methodName} failed`, error),
};
