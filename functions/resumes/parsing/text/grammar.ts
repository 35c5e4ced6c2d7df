const NEEDS_DEFINITE_ARTICLE =
  /^(?:(?:University|College|Institute|School|Academy|Department|Ministry|Office|Museum|City|County|State|Cent(?:er|re)) (?:of|for) |(?:Royal|National|Federal) (?!Mail|Grid|Express|Caribbean)|(?:US|U\.S\.|United States|British) (?:Army|Navy|Air Force)|United Nations|\w+ Institute of |(?:YMCA|NHS|BBC)$|(?:\w+ )?Red Cross$)/;
/** Offices that one person holds take no article: "as Head of Sales". */
const UNIQUE_OFFICE =
  /^(?:(?:deputy|assistant|acting|vice)[ -])?(?:head|chief|president|chair|treasurer|captain|(?:co-?)?founder|owner|c[efimot]o|s?vp|managing director|director of)\b/i;
const VOWEL_SOUND =
  /^(?!SOC|SEND|NICU|SCADA)(?:[AEFHILMNORSX](?![a-z])|(?![Uu](?:ni|s[ae]|ti|[A-Z])|[Ee]u|[Oo]ne)[AEIOUaeiou]|[Hh]o(?:ur|no)|8|11th)/;

/** Returns `name` as it follows "at": "the University of Leeds". */
export function formatOrganization(name: string): string {
  return NEEDS_DEFINITE_ARTICLE.test(name) ? `the ${name}` : name;
}

/** Returns `title` as it follows "as": "an HR Manager", "a UX Designer", "Head of Sales". */
export function formatJobTitle(title: string): string {
  if (UNIQUE_OFFICE.test(title)) {
    return title;
  }
  return `${VOWEL_SOUND.test(title) ? 'an' : 'a'} ${title}`;
}
