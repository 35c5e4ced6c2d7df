import { QUESTION_BATCH_SIZE } from '@/domain/limits';

import type { ResumeDetails, SkillKind } from '../parsing/resumeDetails';
import { findTerm } from '../parsing/skills/vocabulary';
import {
  type Candidate,
  createCandidates,
  createDraft,
  type QuestionDraft,
} from './createCandidates';
import type { ContextType } from './questionTemplates';

export type { QuestionDraft };

const EXPERIENCE_TYPES: ContextType[] = ['role', 'achievement', 'project'];
/** Applies to the first batch. */
const MIN_EXPERIENCE_QUESTION_COUNT = 4;

/** The context that each position of a batch prefers. `undefined` prefers a skill on its own. */
const PREFERRED_CONTEXT_TYPES: (ContextType | undefined)[] = [
  'role',
  undefined,
  'achievement',
  undefined,
  'role',
  'project',
  undefined,
  'achievement',
  'institution',
  undefined,
];
const CONTEXT_MISMATCH_COST = 28;

/** The cost of each earlier question that shares a feature with a candidate. */
const REPETITION_COSTS = {
  skill: 12,
  template: 30,
  context: 8,
  pairing: 25,
  skillKind: 1.5,
  difficulty: 1,
  answerType: 1,
};
/** Quoting one achievement twice is more noticeable than naming one job twice. */
const ACHIEVEMENT_REPETITION_COST = 60;
/** Interviewers ask about these kinds later and less often than about the skills of the job itself. */
const SKILL_KIND_COSTS: Partial<Record<SkillKind, number>> = {
  softSkill: 3,
  unclassified: 2,
  certification: 6,
  spokenLanguage: 8,
};
const COMMONPLACE_SKILL_COST = 40;

type Feature = keyof typeof REPETITION_COSTS;

function getFeatures({ skill, template, context }: Candidate): Record<Feature, string | undefined> {
  const contextKey = context && `${context.type} ${context.rank}`;
  return {
    skill: skill.name,
    template: template.text,
    context: contextKey,
    pairing: contextKey && `${skill.name} ${contextKey}`,
    skillKind: skill.kind,
    difficulty: template.difficulty,
    answerType: template.answerType,
  };
}

interface RankedCandidate extends Candidate {
  features: ReturnType<typeof getFeatures>;
  /** The candidate with the lowest cost is asked next. */
  cost: number;
}

function rankCandidate(candidate: Candidate): RankedCandidate {
  const { skill, skillRank, context } = candidate;
  const skillCost = findTerm(skill.name)?.isCommonplace
    ? COMMONPLACE_SKILL_COST
    : (SKILL_KIND_COSTS[skill.kind] ?? 0);
  return {
    ...candidate,
    features: getFeatures(candidate),
    cost: skillCost + skillRank + (context?.rank ?? 0),
  };
}

/** Removes `asked` from `candidates`, and raises the cost of those that resemble it. */
function markAsked(candidates: RankedCandidate[], asked: RankedCandidate): RankedCandidate[] {
  const costs = {
    ...REPETITION_COSTS,
    skillKind: SKILL_KIND_COSTS[asked.skill.kind] ?? REPETITION_COSTS.skillKind,
    ...(asked.context?.type === 'achievement' && { context: ACHIEVEMENT_REPETITION_COST }),
  };
  const features = (Object.keys(costs) as Feature[]).filter(feature => asked.features[feature]);
  for (const candidate of candidates) {
    for (const feature of features) {
      candidate.cost +=
        candidate.features[feature] === asked.features[feature] ? costs[feature] : 0;
    }
  }
  return candidates.filter(({ text }) => text !== asked.text);
}

function namesExperience({ context }: Candidate): boolean {
  return context !== undefined && EXPERIENCE_TYPES.includes(context.type);
}

function selectNext(
  candidates: RankedCandidate[],
  batch: Candidate[],
  minExperienceCount: number,
): RankedCandidate {
  const missingCount = minExperienceCount - batch.filter(namesExperience).length;
  const needsExperience =
    missingCount >= QUESTION_BATCH_SIZE - batch.length && candidates.some(namesExperience);
  const getCost = ({ cost, context }: RankedCandidate): number =>
    cost + (context?.type === PREFERRED_CONTEXT_TYPES[batch.length] ? 0 : CONTEXT_MISMATCH_COST);
  return (needsExperience ? candidates.filter(namesExperience) : candidates).reduce(
    (best, candidate) => (getCost(candidate) < getCost(best) ? candidate : best),
  );
}

/**
 * Returns the next questions about `details` whose texts are not in `existingTexts`.
 * The last batch can be short, and later ones are empty. Equal arguments give equal results.
 */
export function generateQuestionBatch(
  details: ResumeDetails,
  existingTexts: string[],
): QuestionDraft[] {
  const existingTextSet = new Set(existingTexts);
  const allCandidates = createCandidates(details).map(rankCandidate);
  let candidates = allCandidates
    .filter(({ text }) => existingTextSet.has(text))
    .reduce(markAsked, allCandidates);

  const minExperienceCount = existingTexts.length === 0 ? MIN_EXPERIENCE_QUESTION_COUNT : 0;
  const batch: Candidate[] = [];
  while (batch.length < QUESTION_BATCH_SIZE && candidates.length > 0) {
    const next = selectNext(candidates, batch, minExperienceCount);
    batch.push(next);
    candidates = markAsked(candidates, next);
  }
  return batch.map(createDraft);
}
