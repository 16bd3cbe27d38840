import { createContext } from 'react';

/** The row components that other features add to each section of Settings. */
export const SettingsRowsContext = createContext({ preferences: [], connections: [], data: [] });
