import { createContext, useContext } from 'react';

/** Holds the `onlySport` of the list's summary. */
export const OnlySportContext = createContext(null);

/** The sport of all matches if they share one, so that totals can use that sport's units. */
export const useOnlySport = () => useContext(OnlySportContext) ?? undefined;
