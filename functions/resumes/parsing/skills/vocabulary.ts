import { z } from 'zod';

import { CAREER_TRACKS } from '@/domain/question';

import { MAX_NAME_LENGTH, type Skill, SKILL_KINDS } from '../resumeDetails';
import termFlags from './data/termFlags.json';
import impliedSkills from './data/impliedSkills.json';
import vocabulary from './data/vocabulary.json';
import { createKey } from './tokens';

/** One way to write a skill. */
export interface Term {
  /** Equal for synonyms, such as "Postgres" and "PostgreSQL". */
  id: string;
  skill: Skill;
  /** The term is also an ordinary word or a letter, so its context decides. */
  needsContext: boolean;
  /** The term is too general to count outside a list of skills. */
  isListOnly: boolean;
  /** Nearly every candidate has the skill, or it offers an interviewer little to discuss. */
  isCommonplace: boolean;
}

/** A skill is a name, or an array of synonyms. */
const vocabularySchema = z.array(
  z.object({
    careerTrack: z.enum(CAREER_TRACKS),
    skills: z.partialRecord(
      z.enum(SKILL_KINDS),
      z.array(z.union([z.string(), z.array(z.string())])),
    ),
  }),
);

function loadTerms(): Map<string, Term> {
  const terms = new Map<string, Term>();
  for (const { careerTrack, skills } of vocabularySchema.parse(vocabulary)) {
    for (const kind of SKILL_KINDS) {
      for (const synonyms of (skills[kind] ?? []).map(entry => [entry].flat())) {
        for (const name of synonyms) {
          terms.set(createKey(name), {
            id: synonyms.join(),
            skill: { name, kind, careerTrack },
            needsContext: termFlags.needsContext.includes(name),
            isListOnly: termFlags.listOnly.includes(name),
            isCommonplace: termFlags.commonplace.includes(name),
          });
        }
      }
    }
  }
  return terms;
}

const TERMS = loadTerms();

function loadImpliedTerms(phrasesBySkill: Record<string, string[]>): Map<string, Term> {
  return new Map(
    Object.entries(phrasesBySkill).flatMap(([name, phrases]) => {
      const term = TERMS.get(createKey(name));
      if (!term) {
        throw new Error(`impliedSkills.json names "${name}", which vocabulary.json lacks.`);
      }
      return phrases.map(phrase => [createKey(phrase), { ...term, isListOnly: false }] as const);
    }),
  );
}

/** The terms to look up list items in, by key. They include traits: "team player". */
export const LIST_TERMS: ReadonlyMap<string, Term> = new Map([
  ...loadImpliedTerms(impliedSkills.traits),
  ...TERMS,
]);

/** The terms to search for in sentences, by key. They include verbs: "mentored". */
export const PROSE_TERMS: ReadonlyMap<string, Term> = new Map([
  ...loadImpliedTerms(impliedSkills.actions),
  ...TERMS,
]);

/** The terms that job titles stand for, by key: "bookkeeper". */
export const TITLE_TERMS = loadImpliedTerms(impliedSkills.titles);

/** Returns the term that is the whole of `text`. */
export function findTerm(text: string, terms: ReadonlyMap<string, Term> = TERMS): Term | undefined {
  return text.length > MAX_NAME_LENGTH ? undefined : terms.get(createKey(text));
}

export function hasProperName({ skill }: Term): boolean {
  return /\p{Lu}/u.test(skill.name);
}

/**
 * Gives a common-noun `term` the resume's own spelling, such as "counseling". An acronym that means
 * different things in different fields, such as "DBT", loses its kind.
 */
export function applySpelling(term: Term, text: string): Term {
  if (termFlags.homonymousAcronyms.includes(text)) {
    return { ...term, skill: { name: text, kind: 'unclassified', careerTrack: 'general' } };
  }
  const name = text.toLowerCase().replace(' & ', ' and ');
  const isVariant =
    createKey(name) === createKey(term.skill.name) &&
    name.endsWith('s') === term.skill.name.endsWith('s');
  return isVariant && !hasProperName(term) ? { ...term, skill: { ...term.skill, name } } : term;
}
