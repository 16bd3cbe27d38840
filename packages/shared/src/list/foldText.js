const PRINTABLE_ASCII = /^[ -~]*$/;

// Accents, Hebrew and Arabic vowel points, and invisible characters. Indic vowel signs and Japanese
// voicing marks are kept, because they distinguish letters.
const IGNORED_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\ufe0f]/g;
const IGNORED_CHARACTERS = /[\u00ad\u0640\u200b-\u200f]/g;

// Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** The form in which text is searched and sorted: lower case, without accents, on one line. */
export function foldText(text) {
  // On Hermes, normalize() calls into the platform.
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character])
    .replace(/[\s\p{Cc}]/gu, ' ')
    .normalize('NFC');
}

export function splitSearchWords(searchText) {
  return [...new Set(foldText(searchText).split(' '))].filter(Boolean);
}
