import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'web-streams-polyfill/polyfill';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { RawInflateStream } from '@lapwing/shared/archives/RawInflateStream.js';

// Hermes has no TextDecoder. Activity files need streaming, UTF-16 and the legacy encodings.
globalThis.TextDecoder = TextDecoder;
// Without this, zip.js falls back to an inflater of its own, which corrupts some valid entries.
globalThis.DecompressionStream = RawInflateStream;
