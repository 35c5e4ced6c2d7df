import Mustache from 'mustache';

import {
  type AnswerType,
  type CareerTrack,
  type Difficulty,
  type Question,
  questionSchema,
} from '@/domain/question';

import { namesPerson } from '../parsing/entries/phrases';
import type { Achievement, ResumeDetails, Role, Skill } from '../parsing/resumeDetails';
import { formatJobTitle, formatOrganization } from '../parsing/text/grammar';
import { isMinorWord, splitWords } from '../parsing/text/words';
import { type ContextType, getTemplates, type QuestionTemplate } from './questionTemplates';

export type QuestionDraft = Omit<Question, 'id' | 'ownerId' | 'sourceResumeId'>;

const PREP_SECONDS: Record<Difficulty, number> = { easy: 30, medium: 30, hard: 45 };
const MAX_ANSWER_SECONDS: Record<AnswerType, number> = {
  story: 120,
  scenario: 120,
  explanation: 120,
  estimate: 120,
  motivation: 90,
};

const STEM_LENGTH = 5;
const MAX_ROLE_PHRASE_LENGTH = 60;

/** A part of the resume that a question names. */
interface Context {
  type: ContextType;
  phrase: string;
  /** The position among the contexts of its type. Earlier ones are more recent or more notable. */
  rank: number;
}

export interface Candidate {
  text: string;
  template: QuestionTemplate;
  skill: Skill;
  skillRank: number;
  context?: Context;
}

function extractStems(text: string): string[] {
  return splitWords(text.toLowerCase())
    .filter(word => !isMinorWord(word))
    .map(word => word.slice(0, STEM_LENGTH));
}

/** Omits the title where it would read badly, as in "accounting as an Accountant". */
function formatRole({ title, employer }: Role, skill: Skill): string {
  const titlePhrase = title ? `as ${formatJobTitle(title)}` : '';
  if (!employer) {
    return titlePhrase;
  }
  const employerPhrase = `at ${formatOrganization(employer)}`;
  const fullPhrase = `${titlePhrase} ${employerPhrase}`.trim();
  const echoesSkill = extractStems(title ?? '').some(stem =>
    extractStems(skill.name).includes(stem),
  );
  const isOccupation = namesPerson(title ?? '') && title !== 'Member';
  return echoesSkill || !isOccupation || fullPhrase.length > MAX_ROLE_PHRASE_LENGTH
    ? employerPhrase
    : fullPhrase;
}

function formatAchievement({ clause, employer }: Achievement): string {
  return employer ? `at ${formatOrganization(employer)} you ${clause}` : `you ${clause}`;
}

function formatProject(name: string): string {
  return `your ${name.replace(/^(?:the|an?) /i, '')}${/\bproject\b/i.test(name) ? '' : ' project'}`;
}

/** Returns the parts of `details` that mention `skill`. A question pairs it with no others. */
function findContexts(details: ResumeDetails, skill: Skill): Context[] {
  const createContexts = <T extends { skillNames: string[] }>(
    type: ContextType,
    entries: T[],
    formatEntry: (entry: T) => string | null,
  ): Context[] =>
    entries.flatMap((entry, rank) => {
      const phrase = entry.skillNames.includes(skill.name) && formatEntry(entry);
      return phrase ? [{ type, phrase, rank }] : [];
    });
  return [
    ...createContexts('role', details.roles, role => formatRole(role, skill)),
    ...createContexts('achievement', details.achievements, formatAchievement),
    ...createContexts('project', details.projects, ({ name }) => formatProject(name)),
    ...createContexts(
      'institution',
      details.education,
      ({ institution }) => institution && formatOrganization(institution),
    ),
  ];
}

function renderText(templateText: string, skill: Skill, context?: Context): string {
  const view = { skill: skill.name, ...(context && { [context.type]: context.phrase }) };
  // The output is plain text. A name such as "Acme Inc." supplies the sentence's full stop.
  return Mustache.render(templateText, view, {}, { escape: String }).replace(/\.\.(?= |$)/g, '.');
}

/** Returns every question that can be asked about `details`. */
export function createCandidates(details: ResumeDetails): Candidate[] {
  return details.skills
    .flatMap((skill, skillRank) =>
      [undefined, ...findContexts(details, skill)].flatMap(context =>
        getTemplates(skill.kind, context?.type).map(template => ({
          text: renderText(template.text, skill, context),
          template,
          skill,
          skillRank,
          context,
        })),
      ),
    )
    .filter(({ text }) => questionSchema.shape.text.safeParse(text).success);
}

function getCareerTracks({ skill, context }: Candidate): CareerTrack[] {
  return context?.type === 'institution' ? [skill.careerTrack, 'student'] : [skill.careerTrack];
}

export function createDraft(candidate: Candidate): QuestionDraft {
  const { difficulty, answerType, keyPoints } = candidate.template;
  return {
    text: candidate.text,
    category: 'Personal',
    difficulty,
    prepSeconds: PREP_SECONDS[difficulty],
    maxAnswerSeconds: MAX_ANSWER_SECONDS[answerType],
    careerTracks: getCareerTracks(candidate),
    answerType,
    keyPoints: keyPoints.map(keyPoint => renderText(keyPoint, candidate.skill)),
  };
}
