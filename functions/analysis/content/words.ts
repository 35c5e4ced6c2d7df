import languageModel from 'wink-eng-lite-web-model';
import winkNLP, { type ItsFunction } from 'wink-nlp';

const CONTRACTION_PATTERN = /\w+n't|'\w*/g;
/** Matches the s of "organise". The stemmer knows only the -ize spelling. */
const BRITISH_ISE_PATTERN = /(?<=\w{3}[iy])s(?=(e[drs]?|ing|ations?)\b)/g;

const nlp = winkNLP(languageModel, []);
// wink-nlp declares `its.stem` with a signature that its own `out` does not accept.
const stemProperty = nlp.its.stem as ItsFunction<string>;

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
  const text = words.join(' ').replace(CONTRACTION_PATTERN, '').replace(BRITISH_ISE_PATTERN, 'z');
  return nlp
    .readDoc(text)
    .tokens()
    .filter(token => !token.out(nlp.its.stopWordFlag))
    .out(stemProperty);
}
