/** Keeps the symbols of C++, C#, .NET, Node.js and R&D inside their tokens. */
const TOKEN =
  /(?<![\p{L}\d.])\.net\b|[\p{L}\d]+(?:(?:&|\.(?=js\b|net\b|com\b|io\b))[\p{L}\d]+)*(?:\+\+|[+#](?![\p{L}\d]))?|&/giu;

/** Maps British and American spellings, and singular and plural, to one form. */
const SPELLING_RULES: [RegExp, string][] = [
  [/^&$/, 'and'],
  [/(?<=.{3})ies$/, 'y'],
  // "Canvas" and "communications" are not the plurals of "Canva" and "communication".
  [/(?<=.{3}[^s]|api)(?<!canva|communication)s$/, ''],
  [/(?<=.{3}[iy])s(?=ation|e$|ed$|ing$)/, 'z'],
  [/(?<=.{3})our/, 'or'],
  [/lling$/, 'ling'],
  [/mme$/, 'm'],
];

interface Token {
  key: string;
  start: number;
  end: number;
}

export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), ({ 0: word, index }) => ({
    key: SPELLING_RULES.reduce(
      (key, [pattern, replacement]) => key.replace(pattern, replacement),
      word.toLowerCase(),
    ),
    start: index,
    end: index + word.length,
  }));
}

export function joinKeys(tokens: Token[]): string {
  return tokens.map(token => token.key).join(' ');
}

/** Returns a lookup key for `text` that ignores case, punctuation and spelling variants. */
export function createKey(text: string): string {
  return joinKeys(tokenizeText(text));
}
