/** `words` is separated by white space. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const FILLED_PAUSE_WORDS = createWordSet('um umm uh uhh uhm ah ahh er erm eh');
