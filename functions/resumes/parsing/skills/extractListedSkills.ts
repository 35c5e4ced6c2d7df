import { isProperName, splitPhrases } from '../entries/phrases';
import { hasHeadingShape } from '../sections/headings';
import type { Section } from '../sections/splitSections';
import { splitLabel } from '../text/words';
import { createTerm } from './createUnlistedTerm';
import { matchTerms } from './findMentions';
import { isSkillList, parseSkillList } from './parseSkillList';
import { findTerm, type Term } from './vocabulary';

const SKILL_LABEL =
  /\b(?:skills|technologies|tech|stack|tools|software|environment|languages?|competencies|certifications)\b/i;
export const IGNORED_LABEL =
  /^(?:(?:personal|other|marital|full|date of|place of|hobbies (?:and|&)) )?(?:interests?|hobbies|activities|references?|address|e-?mail|phone|name|nationality|citizenship|birth|status|gender|driving licen[cs]e|location|availability|website|portfolio|linkedin|github)$/i;
/** A list of short items that ends a sentence: "Trained in EMDR, DBT and play therapy." */
const INTRODUCED_LIST =
  /\b(?:trained|proficient|skilled|expert|expertise|speciali[sz]ing) in ((?:(?:[\w+#/-]+ ){0,2}[\w+#/-]+, ){1,8}(?:[\w+#/-]+ ){0,3}and(?: [\w+#/-]+){1,3})(?:\.|$)/gi;
const CREDENTIAL_WORD = /\b(?:certified|certificate|certification|chartered|diploma|level \d)\b/i;

function parseCertification(line: string): Term[] {
  const known = matchTerms(line)
    .map(({ term }) => term)
    .filter(({ skill }) => skill.kind === 'certification');
  const name = splitPhrases(line).find(
    ({ text }) => CREDENTIAL_WORD.test(text) && text.includes(' '),
  )?.text;
  return known.length === 0 && name && isProperName(name)
    ? [createTerm(name, 'certification')]
    : known;
}

/** Whether the paragraph at `index` is the title of the group of skills below it. */
function isGroupTitle({ paragraphs }: Section, index: number): boolean {
  const [paragraph, next] = paragraphs.slice(index, index + 2);
  if (!paragraph || !next || paragraph.isBullet || /[,:•|\t]/.test(paragraph.text)) {
    return false;
  }
  return (
    paragraph.styleKey !== next.styleKey &&
    (next.isBullet || /[,•|\t]/.test(next.text)) &&
    (findTerm(paragraph.text)?.isListOnly ?? true)
  );
}

/** Rewrites a table row such as "Databases<tab>MySQL, Redis" with a colon. */
function convertTabToLabel(text: string): string {
  return text.replace(/^([^\t,:•|]+)\t(?=[^\t]*[,•|][^\t]*$)/, '$1: ');
}

function isCustomSection({ kind, heading }: Section): boolean {
  return kind === 'other' && heading !== '';
}

/** Whether `line` lists skills under an unknown heading, or as keywords below a summary. */
function isUnlabeledList(line: string, section: Section): boolean {
  const isKeywordRow = ['summary', 'other'].includes(section.kind) && /[•|]/.test(line);
  return (isCustomSection(section) || isKeywordRow) && isSkillList(line);
}

function extractSectionSkills(section: Section): Term[] {
  const lines = section.paragraphs.map(({ text }) => text);
  const isSkillSection =
    section.kind === 'skills' ||
    (isCustomSection(section) && lines.every(hasHeadingShape) && isSkillList(lines.join('\t')));
  let groupTitle = section.heading;
  return section.paragraphs.flatMap((paragraph, index) => {
    const text = convertTabToLabel(paragraph.text);
    const { label } = splitLabel(text);
    if (section.kind === 'skills' && (text.endsWith(':') || isGroupTitle(section, index))) {
      groupTitle = label || text;
      return [];
    }
    if (IGNORED_LABEL.test(label || groupTitle)) {
      return [];
    }
    if (
      isSkillSection ||
      SKILL_LABEL.test(splitLabel(paragraph.text).label) ||
      isUnlabeledList(text, section)
    ) {
      return parseSkillList(text, groupTitle);
    }
    if (section.kind === 'certifications') {
      return parseCertification(text);
    }
    return [...text.matchAll(INTRODUCED_LIST)].flatMap(([, list = '']) =>
      parseSkillList(list.replace(' and ', ', ')),
    );
  });
}

/** Returns the skills, languages and certifications that the resume lists as such. */
export function extractListedSkills(sections: Section[]): Term[] {
  return sections.flatMap(extractSectionSkills);
}
