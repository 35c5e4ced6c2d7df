import type { Paragraph } from '../documents/types';
import { isJobTitle, splitPhrases } from '../entries/phrases';
import { containsDate } from '../text/dates';
import { isProse } from '../text/sentences';
import { isUpperCase, splitLabel } from '../text/words';
import {
  getSectionKind,
  hasHeadingShape,
  isStandardHeading,
  MAX_HEADING_COUNT,
  type SectionKind,
} from './headings';

export interface Section {
  kind: SectionKind;
  heading: string;
  paragraphs: Paragraph[];
}

const ENTRY_SECTION_KINDS: SectionKind[] = ['experience', 'projects', 'education'];
const VAGUE_SECTION_KINDS: SectionKind[] = ['other', 'skills', 'ignored'];
/** Headings that also occur inside one job, as in "Key achievements". */
const SUBHEADING_KINDS: SectionKind[] = ['achievements', 'projects', 'summary'];
/** A style is reserved for headings when at least this share of its uses name a section. */
const MIN_HEADING_SHARE = 0.4;

const MAX_HEADER_LINE_COUNT = 3;
const ACRONYM = /^\p{Lu}{1,5}$/u;

interface Candidate {
  paragraph: Paragraph;
  /** The text before the first colon or tab. */
  heading: string;
  content: string;
  isLabel: boolean;
  isStandard: boolean;
  style: string;
}

function createCandidate(paragraph: Paragraph): Candidate {
  const { label, content } = splitLabel(paragraph.text);
  const [firstCell = '', ...otherCells] = paragraph.text.split('\t');
  const heading = label || firstCell;
  return {
    paragraph,
    heading,
    content: label ? content : otherCells.join('\t'),
    isLabel: label !== '' || otherCells.length > 0,
    isStandard: isStandardHeading(heading),
    style: `${paragraph.styleKey} ${isUpperCase(heading)}`,
  };
}

function namesSection({ heading }: Candidate): boolean {
  return hasHeadingShape(heading) && getSectionKind(heading) !== 'other';
}

/** Returns the styles of the most reliable headings that the resume has. */
function findHeadingStyles(candidates: Candidate[]): Set<string> {
  const standard = candidates.filter(candidate => candidate.isStandard);
  const main = standard.filter(({ heading }) =>
    ['experience', 'education'].includes(getSectionKind(heading)),
  );
  const headings =
    [main, standard].find(group => group.length > 0) ?? candidates.filter(namesSection);
  return new Set(headings.slice(0, MAX_HEADING_COUNT).map(candidate => candidate.style));
}

function isReservedStyle(style: string, candidates: Candidate[]): boolean {
  const uses = candidates.filter(candidate => candidate.style === style);
  return uses.filter(namesSection).length >= uses.length * MIN_HEADING_SHARE;
}

/** Whether a standard heading in a minor style is only a label within the `current` section. */
function isSubheading({ heading, isLabel, paragraph }: Candidate, current: Section): boolean {
  if (
    ENTRY_SECTION_KINDS.includes(current.kind) &&
    SUBHEADING_KINDS.includes(getSectionKind(heading))
  ) {
    return true;
  }
  const isListItem =
    current.kind === 'skills' &&
    !isUpperCase(heading) &&
    paragraph.styleKey === current.paragraphs.at(-1)?.styleKey;
  return (
    (isLabel || isListItem || paragraph.isBullet) &&
    current.heading !== '' &&
    current.kind !== 'ignored'
  );
}

/** Whether text in the headings' own style starts a section although its wording is unusual. */
function isCustomHeading(
  { heading, paragraph }: Candidate,
  current: Section,
  followingParagraphs: Paragraph[],
): boolean {
  if (
    !hasHeadingShape(heading) ||
    paragraph.isBullet ||
    (heading.includes(' ') && isJobTitle(heading))
  ) {
    return false;
  }
  // Employers and acronyms in capitals can share the style of headings in a plain document.
  const couldBeEntry =
    ENTRY_SECTION_KINDS.includes(current.kind) &&
    [paragraph, ...followingParagraphs].some(({ text }) => containsDate(text));
  const couldBeContent = current.paragraphs.length === 0 || couldBeEntry || ACRONYM.test(heading);
  return getSectionKind(heading) !== 'other' || !couldBeContent;
}

/** Whether a section with a vague heading, such as "Career Summary", lists dated job titles. */
function holdsUnannouncedJobs({ kind, heading, paragraphs }: Section): boolean {
  const isVague =
    kind === 'summary' ||
    (VAGUE_SECTION_KINDS.includes(kind) && heading !== '' && !isStandardHeading(heading));
  const lines = isVague ? paragraphs.map(({ text }) => text).filter(text => !isProse(text)) : [];
  return (
    lines.some(containsDate) && lines.flatMap(splitPhrases).some(({ text }) => isJobTitle(text))
  );
}

/** Groups `paragraphs` under their section headings. */
export function splitSections(paragraphs: Paragraph[]): Section[] {
  const candidates = paragraphs.map(createCandidate);
  const headingStyles = findHeadingStyles(candidates);
  const reservedStyles = [...headingStyles].filter(style => isReservedStyle(style, candidates));
  let current: Section = { kind: 'other', heading: '', paragraphs: [] };
  const sections = [current];

  for (const [index, candidate] of candidates.entries()) {
    const { paragraph, heading, content, style } = candidate;
    if (paragraph.startsRegion) {
      current = { kind: 'other', heading: '', paragraphs: [] };
      sections.push(current);
    }
    const startsSection = candidate.isStandard
      ? headingStyles.has(style) || !isSubheading(candidate, current)
      : reservedStyles.includes(style) &&
        isCustomHeading(
          candidate,
          current,
          paragraphs.slice(index + 1, index + MAX_HEADER_LINE_COUNT),
        );
    if (startsSection) {
      const inlineParagraphs = content ? [{ ...paragraph, text: content }] : [];
      current = { kind: getSectionKind(heading), heading, paragraphs: inlineParagraphs };
      sections.push(current);
    } else {
      current.paragraphs.push(paragraph);
    }
  }
  return sections
    .filter(section => section.paragraphs.length > 0)
    .map(section => (holdsUnannouncedJobs(section) ? { ...section, kind: 'experience' } : section));
}
