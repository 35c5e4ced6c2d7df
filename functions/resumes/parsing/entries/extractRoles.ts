import type { Role } from '../resumeDetails';
import type { Section } from '../sections/splitSections';
import { parseRoleHeaders, type RoleEntry, SELF_EMPLOYMENT } from './parseRoleHeaders';
import { hasOrganizationWord, isJobTitle } from './phrases';
import { splitEntries } from './splitEntries';
import type { WithEvidence } from './types';

function isRole(
  { title, employer, hasDate, descriptionLines }: RoleEntry,
  { kind }: Section,
): boolean {
  if (kind !== 'experience') {
    return title !== null && employer !== null && hasDate;
  }
  const isDescribedOrganization =
    hasOrganizationWord(employer ?? '') && descriptionLines.length > 0;
  return title !== null || (employer !== null && hasDate) || isDescribedOrganization;
}

function extractSectionRoles(section: Section): WithEvidence<Role>[] {
  const roles: WithEvidence<Role>[] = [];
  // An employer on a line of its own also applies to later titles that name none.
  let sharedEmployer: string | null = null;
  let openRole: { evidenceLines: string[]; hasDate: boolean } | undefined;

  for (const entry of parseRoleHeaders(splitEntries(section.paragraphs, isJobTitle))) {
    const { title, hasDate, headers, descriptionLines } = entry;
    const employer: string | null =
      sharedEmployer && entry.couldBeDepartment ? null : entry.employer;
    if (isRole(entry, section)) {
      if (employer || headers.some(({ text }) => SELF_EMPLOYMENT.test(text))) {
        sharedEmployer = entry.isEmployerAboveTitle ? employer : null;
      }
      const evidenceLines = [...descriptionLines, title ?? ''];
      roles.push({ title, employer: employer ?? sharedEmployer, evidenceLines });
      openRole = { evidenceLines, hasDate };
    } else if (!title && !employer && !(hasDate && openRole?.hasDate)) {
      // A subheading, or a date in the margin, interrupted the description of the open role.
      openRole?.evidenceLines.push(...descriptionLines);
    } else {
      openRole = undefined;
      sharedEmployer = null;
    }
  }
  // An employer's own line is not a role when titles follow it.
  return roles.filter((role, index) => role.title || role.employer !== roles[index + 1]?.employer);
}

/** Returns the jobs and voluntary positions in `sections`, in document order. */
export function extractRoles(sections: Section[]): WithEvidence<Role>[] {
  return sections
    .filter(({ kind }) => kind === 'experience' || kind === 'other')
    .flatMap(extractSectionRoles);
}
