import Mustache from 'mustache';

import {
  type AnswerType,
  type CareerTrack,
  type Difficulty,
  type Question,
  questionSchema,
} from '@/domain/question';

import type { Achievement, ResumeDetails, Role, Skill } from '../parsing/resumeDetails';
import { formatJobTitle, formatOrganization } from '../parsing/text/grammar';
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

/** A part of the resume, and the only skills that a question may pair with it. */
interface Context {
  type: ContextType;
  phrase: string;
  skillNames: string[];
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

function formatRole({ title, employer }: Role): string {
  return [title && `as ${formatJobTitle(title)}`, employer && `at ${formatOrganization(employer)}`]
    .filter(Boolean)
    .join(' ');
}

function formatAchievement({ clause, employer }: Achievement): string {
  return employer ? `at ${formatOrganization(employer)} you ${clause}` : `you ${clause}`;
}

function formatProject(name: string): string {
  return `your ${name.replace(/^(?:the|an?) /i, '')}${/\bproject\b/i.test(name) ? '' : ' project'}`;
}

function createContexts<T extends { skillNames: string[] }>(
  type: ContextType,
  entries: T[],
  formatEntry: (entry: T) => string | null,
): Context[] {
  return entries.flatMap((entry, rank) => {
    const phrase = formatEntry(entry);
    return phrase ? [{ type, phrase, skillNames: entry.skillNames, rank }] : [];
  });
}

function renderText(templateText: string, skill: Skill, context?: Context): string {
  const view = { skill: skill.name, ...(context && { [context.type]: context.phrase }) };
  // The output is plain text. A name such as "Acme Inc." supplies the sentence's full stop.
  return Mustache.render(templateText, view, {}, { escape: String }).replace(/\.\.(?= |$)/g, '.');
}

/** Returns every question that can be asked about `details`. */
export function createCandidates(details: ResumeDetails): Candidate[] {
  const contexts = [
    ...createContexts('role', details.roles, formatRole),
    ...createContexts('achievement', details.achievements, formatAchievement),
    ...createContexts('project', details.projects, ({ name }) => formatProject(name)),
    ...createContexts(
      'institution',
      details.education,
      ({ institution }) => institution && formatOrganization(institution),
    ),
  ];
  return details.skills
    .flatMap((skill, skillRank) =>
      [undefined, ...contexts.filter(({ skillNames }) => skillNames.includes(skill.name))].flatMap(
        context =>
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
