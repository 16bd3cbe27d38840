import { createContext, useContext } from 'react';

export const FormatterContext = createContext(null);

/** Returns the result of `createFormatter` for the user's units and locale. */
export function useFormatter() {
  return useContext(FormatterContext);
}
