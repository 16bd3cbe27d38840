import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'web-streams-polyfill/polyfill';
import { TextDecoder } from '@exodus/bytes/encoding.js';

// Hermes has no TextDecoder. Activity files need streaming, UTF-16 and the legacy encodings.
globalThis.TextDecoder = TextDecoder;
