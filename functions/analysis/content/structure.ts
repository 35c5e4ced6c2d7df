import { STRUCTURE_PARTS, type StructurePart } from '@/domain/feedback';
import type { AnswerType } from '@/domain/question';

import { scaleToUnit } from '../speech/statistics';
import type { AnswerProfile } from './answerProfile';
import { countCues } from './cues';
import type { SentenceEncoder } from './sentenceEncoder';
import { STRUCTURE_SIGNALS, type StructureSignals } from './structureSignals';
import {
  computeMaxSimilarity,
  computeMeanDirection,
  subtractBaseline,
  type Vector,
} from './vectors';

/** The examples are generic, so without this baseline a vague answer would match them best. */
const VAGUE_BASELINE_WEIGHT = 0.6;
const CUE_WEIGHT = 0.22;
const MAX_CUE_COUNT = 2;
const SPECIFICITY_WEIGHT = 0.3;
const EVIDENCE_RANGE = [0.36, 0.96] as const;

export interface PartDirection {
  part: StructurePart;
  direction: Vector;
}

export function embedPartDirections(
  answerType: AnswerType,
  vagueDirection: Vector,
  encoder: SentenceEncoder,
): Promise<PartDirection[]> {
  return Promise.all(
    STRUCTURE_PARTS[answerType].map(async part => {
      const embeddings = await encoder.embedTexts(STRUCTURE_SIGNALS[part].examples);
      return {
        part,
        direction: subtractBaseline(
          computeMeanDirection(embeddings),
          vagueDirection,
          VAGUE_BASELINE_WEIGHT,
        ),
      };
    }),
  );
}

function sliceRange<Item>(items: readonly Item[], [from, to]: StructureSignals['range']): Item[] {
  return items.slice(Math.floor(from * items.length), Math.ceil(to * items.length));
}

/** How clearly `answer` contains the part, from 0 to 1. */
export function measurePartStrength(
  answer: AnswerProfile,
  { part, direction }: PartDirection,
  specificity: number,
): number {
  const { range, cuePattern } = STRUCTURE_SIGNALS[part];
  const cueCount = countCues(sliceRange(answer.originalWords, range), cuePattern);
  const evidence =
    computeMaxSimilarity(sliceRange(answer.embeddings, range), direction) +
    CUE_WEIGHT * Math.min(MAX_CUE_COUNT, cueCount) +
    SPECIFICITY_WEIGHT * specificity;
  return scaleToUnit(evidence, ...EVIDENCE_RANGE);
}
