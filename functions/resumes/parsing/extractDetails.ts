import { createContactDetector, removeContactLines } from './contactDetails';
import type { Paragraph } from './documents/types';
import { extractAchievements } from './entries/extractAchievements';
import { extractEducation } from './entries/extractEducation';
import { extractProjects } from './entries/extractProjects';
import { extractRoles } from './entries/extractRoles';
import { MAX_ENTRY_COUNT, type ResumeDetails } from './resumeDetails';
import { splitSections } from './sections/splitSections';
import { createSkillIndex, type SkillIndex } from './skills/createSkillIndex';

const ACHIEVEMENT_SECTION_KINDS = ['achievements', 'experience', 'projects', 'summary', 'other'];

/** Replaces the evidence of each entry with the names of the skills that it mentions. */
function attachSkills<T extends { evidenceLines: string[] }>(
  entries: T[],
  skillIndex: SkillIndex,
): (Omit<T, 'evidenceLines'> & { skillNames: string[] })[] {
  return entries.slice(0, MAX_ENTRY_COUNT).map(({ evidenceLines, ...entry }) => ({
    ...entry,
    skillNames: skillIndex.findSkillNames(evidenceLines),
  }));
}

/** Extracts the stored details from the `paragraphs` of a resume. */
export function extractDetails(paragraphs: Paragraph[]): ResumeDetails {
  const allSections = splitSections(paragraphs);
  const hasContactDetails = createContactDetector(allSections);
  const sections = allSections.map(section => removeContactLines(section, hasContactDetails));
  const redactName = (name: string | null): string | null =>
    name && !hasContactDetails(name) ? name : null;

  const roles = extractRoles(sections)
    .map(role => ({ ...role, title: redactName(role.title), employer: redactName(role.employer) }))
    .filter(({ title, employer }) => title || employer)
    .slice(0, MAX_ENTRY_COUNT);
  const education = extractEducation(sections)
    .map(entry => ({
      ...entry,
      qualification: redactName(entry.qualification),
      institution: redactName(entry.institution),
    }))
    .filter(({ qualification, institution }) => qualification || institution)
    .slice(0, MAX_ENTRY_COUNT);
  const projects = extractProjects(sections).filter(({ name }) => !hasContactDetails(name));
  const achievements = extractAchievements([
    ...roles,
    ...sections
      .filter(({ kind }) => ACHIEVEMENT_SECTION_KINDS.includes(kind))
      .map(section => ({
        employer: null,
        evidenceLines: section.paragraphs.map(({ text }) => text),
      })),
  ]).filter(({ clause }) => !hasContactDetails(clause));

  const skillIndex = createSkillIndex(sections, { roles, education }, hasContactDetails);
  return {
    skills: skillIndex.skills,
    roles: attachSkills(roles, skillIndex),
    projects: attachSkills(projects, skillIndex),
    education: attachSkills(education, skillIndex),
    achievements: attachSkills(achievements, skillIndex),
  };
}
