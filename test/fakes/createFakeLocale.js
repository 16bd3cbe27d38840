import { createLocale } from '@lapwing/desktop/window/adapters/createLocale.js';

export const createFakeLocale = (languageTag = 'en-GB') => createLocale(languageTag);
