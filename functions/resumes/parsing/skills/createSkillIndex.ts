import { type ContactDetector, matchesContactPattern } from '../contactDetails';
import { hasOrganizationWord, isJobTitle, splitPhrases } from '../entries/phrases';
import type { WithEvidence } from '../entries/types';
import { type Education, MAX_SKILL_COUNT, type Role, type Skill } from '../resumeDetails';
import type { Section } from '../sections/splitSections';
import { isProse } from '../text/sentences';
import { isUpperCase, splitLabel } from '../text/words';
import { extractListedSkills, IGNORED_LABEL } from './extractListedSkills';
import { findMentions } from './findMentions';
import { createKey } from './tokens';
import { findTerm, PROSE_TERMS, type Term, TITLE_TERMS } from './vocabulary';

/** An entry in a skills list counts for as much as this many mentions in sentences. */
const LISTED_SKILL_WEIGHT = 2;

const MAX_LISTED_TERM_COUNT = 200;

export interface SkillIndex {
  /** Ordered by prominence. */
  skills: Skill[];
  /** Returns the names of the `skills` that `lines` mention. */
  findSkillNames(lines: string[]): string[];
}

/** Removes the parts of a line that name a person's address or an organization, not a skill. */
function removeNames(line: string, organizationNames: string[]): string {
  if (isProse(line)) {
    return organizationNames
      .filter(name => !findTerm(name))
      .reduce((text, name) => text.replaceAll(name, '|'), line)
      .replace(/\S+/g, word => (matchesContactPattern(word) ? '|' : word));
  }
  const isName = (text: string): boolean =>
    organizationNames.includes(text) ||
    matchesContactPattern(text) ||
    (hasOrganizationWord(text) && !isJobTitle(text) && !findTerm(text));
  const phrases = splitPhrases(line).map(({ text }) => text);
  return phrases.some(isName) ? phrases.filter(text => !isName(text)).join(' | ') : line;
}

/** Returns the lines outside the skills lists in which a mention counts as a skill. */
function getProseLines(sections: Section[]): string[] {
  return sections
    .filter(({ kind }) => !['skills', 'certifications', 'ignored'].includes(kind))
    .flatMap(({ kind, heading, paragraphs }) => [
      kind === 'experience' ? heading : '',
      ...paragraphs.map(({ text }) => text),
    ])
    .filter(line => !IGNORED_LABEL.test(splitLabel(line).label));
}

/** Returns one term for each skill, in its first spelling, with the most prominent first. */
function rankTerms(listedTerms: Term[], mentionedTerms: Term[]): Term[] {
  const ranking = new Map<string, { term: Term; weight: number }>();
  for (const term of listedTerms) {
    const weight = term.skill.kind === 'spokenLanguage' ? 0 : LISTED_SKILL_WEIGHT;
    ranking.set(term.id, ranking.get(term.id) ?? { term, weight });
  }
  for (const term of mentionedTerms) {
    const entry = ranking.get(term.id) ?? { term, weight: 0 };
    ranking.set(term.id, { ...entry, weight: entry.weight + 1 });
  }
  return [...ranking.values()]
    .sort(
      (first, second) =>
        Number(first.term.isCommonplace) - Number(second.term.isCommonplace) ||
        second.weight - first.weight,
    )
    .map(({ term }) => term);
}

/** A list capitalizes every item, so a sentence shows better whether one is a common noun. */
function adoptLowerCase(term: Term, proseLines: string[]): Term {
  const name = term.skill.name.toLowerCase();
  const isCommonNoun =
    term.skill.kind === 'unclassified' &&
    !isUpperCase(term.skill.name) &&
    proseLines.some(line => line.includes(` ${name}`));
  return isCommonNoun ? { ...term, skill: { ...term.skill, name }, needsContext: false } : term;
}

/** Adds `listedTerms` to the vocabulary. Once listed, only "C", "R" and "Go" still need context. */
function createSearchTerms(listedTerms: Term[]): Map<string, Term> {
  const searchTerms = new Map(PROSE_TERMS);
  for (const term of listedTerms) {
    searchTerms.set(createKey(term.skill.name), {
      ...term,
      needsContext: term.needsContext && term.skill.name.length <= 2,
    });
  }
  return searchTerms;
}

/** Collects the skills that `sections` list or mention. */
export function createSkillIndex(
  sections: Section[],
  { roles, education }: { roles: WithEvidence<Role>[]; education: WithEvidence<Education>[] },
  hasContactDetails: ContactDetector,
): SkillIndex {
  const organizationNames = [
    ...roles.map(role => role.employer),
    ...education.map(entry => entry.institution),
  ].filter(name => name !== null);
  const proseLines = getProseLines(sections);
  const listedTerms = extractListedSkills(sections)
    .filter(({ skill }) => !hasContactDetails(skill.name))
    .slice(0, MAX_LISTED_TERM_COUNT)
    .map(term => adoptLowerCase(term, proseLines));
  const searchTerms = createSearchTerms(listedTerms);
  const findMentionedTerms = (lines: string[]): Term[] =>
    lines.flatMap(line => findMentions(removeNames(line, organizationNames), searchTerms));
  // A job that mentions no skill still shows the one that its title stands for.
  const findTitleTerms = (lines: string[]): Term[] =>
    findMentionedTerms(lines).length > 0
      ? []
      : lines.filter(isJobTitle).flatMap(title => findMentions(title, TITLE_TERMS));
  const terms = rankTerms(listedTerms, [
    ...findMentionedTerms(proseLines),
    ...roles.flatMap(role => findTitleTerms(role.evidenceLines)),
  ]).slice(0, MAX_SKILL_COUNT);

  return {
    skills: terms.map(term => term.skill),
    findSkillNames(lines) {
      const mentionedIds = new Set(
        [...findMentionedTerms(lines), ...findTitleTerms(lines)].map(term => term.id),
      );
      return terms.filter(term => mentionedIds.has(term.id)).map(term => term.skill.name);
    },
  };
}
