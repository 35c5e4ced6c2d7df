import { isJobTitle, isProperName, isTitleModifier } from '../entries/phrases';
import { isStandardHeading } from '../sections/headings';
import type { Paragraph } from './types';

/** More text than this cannot fit on `MAX_RESUME_PAGE_COUNT` legible pages. */
export const MAX_CHARACTER_COUNT = 300_000;

/** Symbol fonts map their bullets and icons to the Private Use Area. */
const BULLET_GLYPHS = /[·∙⋅‣⁃■-◿★☆✓✔✦❖➔➢➤→♦\uE000-\uF8FF]/g;
const LEADING_BULLET = /^(?:•[•\s]*|[-–—*>o](?:\s+|$)|[-*](?=\p{L}))/u;

/** Expands ligatures and gives hyphens, apostrophes, bullets and spaces one form each. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/-?[‐‑]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(BULLET_GLYPHS, '•')
    .replace(/[\s\p{Cc}\p{So}]+/gu, spaces => (spaces.includes('\t') ? '\t' : ' '));
}

export function startsWithBullet(text: string): boolean {
  return LEADING_BULLET.test(text);
}

export function removeBullet(text: string): string {
  return text.replace(LEADING_BULLET, '');
}

/** Whether a change of formatting between `before` and `after` stands in for punctuation. */
export function isPhraseBoundary(before: string, after: string): boolean {
  const isEmployerThenTitle =
    isProperName(before) && !isTitleModifier(before) && after.includes(' ') && isJobTitle(after);
  return (
    /^\p{Lu}/u.test(after) &&
    (isStandardHeading(before) || isJobTitle(before.replace(/, [^,]+$/, '')) || isEmployerThenTitle)
  );
}

export function createParagraph(text: string, styleKey: string, isListItem = false): Paragraph {
  return {
    text: removeBullet(text),
    isBullet: isListItem || startsWithBullet(text),
    styleKey,
    startsRegion: false,
  };
}

export function markRegionStart(paragraphs: Paragraph[]): Paragraph[] {
  return paragraphs.map((paragraph, index) =>
    index === 0 ? { ...paragraph, startsRegion: true } : paragraph,
  );
}
