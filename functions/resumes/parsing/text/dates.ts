const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?|spring|summers?|fall|autumn|winter)\\.?';
/** Templates write a year as 20XX. */
const YEAR = '(?:19|20)(?:\\d\\d|xx)';
const DATE = `(?:(?:\\d\\d? )?${MONTH},? ?(?:${YEAR}|'?\\d\\d)|(?:\\d\\d?[/.-]){0,2}${YEAR}(?:[-/.](?:0\\d|1[0-2])\\b(?![/.]))?|\\d\\d/\\d\\d)`;
const RANGE_SEPARATOR = '\\s?(?:[-–—]{1,2}|to|until|till)\\s?';
const ONGOING = '(?:present|current(?:ly)?|now|ongoing|today|date)';
const DURATION = '(?:\\d\\d? (?:year|yr|month|mo)s? ?){1,2}';
const DATE_RANGE = new RegExp(
  `(?<![\\w$£€])(?:(?:since|from|expected) )?(?:${MONTH}${RANGE_SEPARATOR})?${DATE}` +
    `(?:${RANGE_SEPARATOR}(?:${DATE}|${ONGOING}|\\d\\d))?(?![\\w%+])|^(?:present|current|${DURATION})(?=\\t|$)`,
  'gi',
);

export function containsDate(text: string): boolean {
  return text.search(DATE_RANGE) >= 0;
}

/** Replaces each date or date range in `text` with a tab. */
export function removeDates(text: string): string {
  return text.replace(DATE_RANGE, '\t');
}

export function isDateOnly(text: string): boolean {
  return containsDate(text) && !/[\p{L}\d]/u.test(removeDates(text));
}
