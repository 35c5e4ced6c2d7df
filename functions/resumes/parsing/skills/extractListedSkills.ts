import { isProperName, splitPhrases } from '../entries/phrases';
import type { Section } from '../sections/splitSections';
import { splitLabel } from '../text/words';
import { createTerm } from './createUnlistedTerm';
import { findMentions } from './findMentions';
import { parseSkillList } from './parseSkillList';
import { findTerm, type Term } from './vocabulary';

const SKILL_LABEL =
  /\b(?:skills|technologies|tech|stack|tools|software|environment|languages?|competencies|certifications)\b/i;
export const IGNORED_LABEL =
  /\b(?:interests?|hobbies|activities|references?|address|e-?mail|phone|mobile|name|nationality|citizenship|birth|status|gender|location|availability|website|portfolio|linkedin|github)\b/i;
const CREDENTIAL_WORD = /\b(?:certified|certificate|certification|chartered|diploma|level \d)\b/i;

function parseCertification(line: string): Term[] {
  const known = findMentions(line).filter(({ skill }) => skill.kind === 'certification');
  const name = splitPhrases([line]).find(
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
    !findTerm(paragraph.text)
  );
}

function extractSectionSkills(section: Section): Term[] {
  let groupTitle = section.heading;
  return section.paragraphs.flatMap(({ text }, index) => {
    const { label } = splitLabel(text.replace('\t', ': '));
    if (section.kind === 'skills' && isGroupTitle(section, index)) {
      groupTitle = text;
      return [];
    }
    if (IGNORED_LABEL.test(label) && !findTerm(label)) {
      return [];
    }
    if (section.kind === 'skills' || SKILL_LABEL.test(splitLabel(text).label)) {
      return parseSkillList(text, groupTitle);
    }
    return section.kind === 'certifications' ? parseCertification(text) : [];
  });
}

/** Returns the skills, languages and certifications that the resume lists as such. */
export function extractListedSkills(sections: Section[]): Term[] {
  return sections.flatMap(extractSectionSkills);
}
