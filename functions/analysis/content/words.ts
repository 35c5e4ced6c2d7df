import languageModel from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';

const nlp = winkNLP(languageModel, []);

/** Converts written text to the recognizer's form: lower-case words without punctuation. */
export function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replaceAll('’', "'")
      .match(/[\p{L}\p{N}][\p{L}\p{N}']*/gu) ?? []
  );
}

/** Returns the stem of each of `words` that is not a stop word. */
export function getContentStems(words: readonly string[]): string[] {
  // The stemmer knows only the -ize spelling, and the questions use -ise.
  const text = words.join(' ').replace(/(?<=\w{3}[iy])s(?=(e[drs]?|ing|ations?)\b)/g, 'z');
  return nlp
    .readDoc(text)
    .tokens()
    .filter(token => !token.out(nlp.its.stopWordFlag))
    .out(nlp.its.stem);
}
