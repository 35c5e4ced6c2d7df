import { splitWindows } from './windows';
import { splitWords } from './words';

const TEXT =
  'our store manager broke her hip before christmas so twelve staff had nobody in charge at all and sales were falling every single day';
const getWindowTexts = text => splitWindows(splitWords(text)).map(window => window.join(' '));

test('windows start at clause starts', () => {
  expect(getWindowTexts(TEXT)).toEqual([
    'our store manager broke her hip before christmas',
    'so twelve staff had nobody in charge at all',
    'and sales were falling every single day',
  ]);
});

test('an inserted word leaves later windows unchanged', () => {
  expect(getWindowTexts(`well ${TEXT}`).slice(1)).toEqual(getWindowTexts(TEXT).slice(1));
});

test('speech without clause starts is split by length, and a short tail joins the last window', () => {
  expect(splitWindows(Array(46).fill('word')).map(window => window.length)).toEqual([22, 24]);
});
