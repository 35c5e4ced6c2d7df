import type { Project } from '../resumeDetails';
import type { Section } from '../sections/splitSections';
import { findTerm } from '../skills/vocabulary';
import { isLocation, isProperName, splitPhrases } from './phrases';
import { splitEntries } from './splitEntries';
import type { WithEvidence } from './types';

const GENERIC_NAME =
  /^(?:(?:personal|academic|side|group|team|class|course|capstone|senior|final[- ]year|university) )?project(?: (?:name|title|#?\d+))?$/i;
/** A bullet such as "Tide Tracker: predicts safe swimming times". */
const NAMED_BULLET = /^(?:\p{Lu}[\p{L}\d'-]* ){0,4}\p{Lu}[\p{L}\d'-]*(?:: | [-–—|] | \()/u;

function isProjectName(text: string): boolean {
  return isProperName(text) && !GENERIC_NAME.test(text) && !isLocation(text) && !findTerm(text);
}

function extractSectionProjects({ paragraphs }: Section): WithEvidence<Project>[] {
  const isOneLineList = paragraphs.every(({ text }) => NAMED_BULLET.test(text));
  const entries = isOneLineList
    ? paragraphs.map(paragraph => ({ headers: [paragraph], descriptionLines: [] }))
    : splitEntries(paragraphs, () => false);
  return entries.flatMap(({ headers, descriptionLines }) => {
    const headerLines = headers.map(({ text }) => text);
    const name = headerLines
      .flatMap(splitPhrases)
      .find(({ text }) => !GENERIC_NAME.test(text))?.text;
    return name && isProjectName(name)
      ? [{ name, evidenceLines: [...headerLines, ...descriptionLines] }]
      : [];
  });
}

/** Returns the named projects in `sections`. */
export function extractProjects(sections: Section[]): WithEvidence<Project>[] {
  return sections.filter(({ kind }) => kind === 'projects').flatMap(extractSectionProjects);
}
