import type { CareerTrack } from './question';

const ROLE_PATTERNS: [CareerTrack, RegExp][] = [
  [
    'software',
    /\b(software|programmer|devops|sre|swe|(front|back)[- ]?end|full[- ]?stack|ios|android|(cloud|platform|mobile|qa|reliability|security) engineer)\b|(?<!(business|property|estate) )\bdeveloper\b/i,
  ],
  [
    'data',
    /\b(data(?! entry)|analytics|machine learning|ml|ai|statistic\w*|business intelligence)\b/i,
  ],
  ['product', /\b(product|ux|user research\w*)\b/i],
  ['consulting', /\b(consult\w+|strateg\w+|mba|business analyst)\b/i],
  [
    'finance',
    /\b(financ\w+|bank\w*|invest(ment|or)s?|account(ant|ing)|audit\w*|equity|trader|treasury|cfo)\b/i,
  ],
  [
    'leadership',
    /(?<!(product|account) )\bmanager\b|\b(director|head|lead|leader|chief|vp|supervisor|ceo|cto)\b/i,
  ],
  ['student', /\b(student|intern|internship|graduate|trainee|apprentice\w*|entry[- ]level)\b/i],
  ['careerChange', /\b(career (change|switch)\w*|returner)\b/i],
];

/** The tracks that a free-text role suggests, most specific first. */
export function inferCareerTracks(targetRole: string | null): CareerTrack[] {
  const tracks = ROLE_PATTERNS.filter(([, pattern]) => pattern.test(targetRole ?? '')).map(
    ([track]) => track,
  );
  return tracks.length > 0 ? tracks : ['general'];
}
