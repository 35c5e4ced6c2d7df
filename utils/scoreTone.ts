import type { Tone } from '@/constants/theme/colors';

const MIN_STRONG_SCORE = 80;
const MIN_FAIR_SCORE = 60;

export function getScoreTone(score: number): Exclude<Tone, 'accent'> {
  if (score >= MIN_STRONG_SCORE) {
    return 'success';
  }
  return score >= MIN_FAIR_SCORE ? 'warning' : 'danger';
}
