import type { ResumeDetails, Role } from './resumeDetails';
import { capitalizeFirstLetter } from './text/words';
import { formatOrganization } from './text/grammar';

const SUMMARY_SKILL_COUNT = 3;
const OTHER_EMPLOYER_COUNT = 2;
const listFormat = new Intl.ListFormat('en-GB');

function describeEntry(
  name: string | null,
  organization: string | null,
  defaultName: string,
): string {
  return organization
    ? `${name ?? defaultName} at ${formatOrganization(organization)}`
    : (name ?? '');
}

function describeOtherEmployers([firstRole, ...otherRoles]: Role[]): string {
  const employers = otherRoles.flatMap(({ employer }) =>
    employer && employer !== firstRole?.employer ? [formatOrganization(employer)] : [],
  );
  const names = [...new Set(employers)].slice(0, OTHER_EMPLOYER_COUNT);
  return names.length > 0 ? `Other experience includes ${listFormat.format(names)}` : '';
}

/** Writes a summary from `details` alone, so that no contact detail in the resume can reach it. */
export function createSummary({ roles, education, skills }: ResumeDetails): string {
  const [role] = roles;
  const [course] = education;
  const mainSkills = skills.slice(0, SUMMARY_SKILL_COUNT).map(skill => skill.name);
  return [
    role ? describeEntry(role.title, role.employer, 'Worked') : '',
    describeOtherEmployers(roles),
    course ? describeEntry(course.qualification, course.institution, 'Studied') : '',
    `Skills include ${listFormat.format(mainSkills)}`,
  ]
    .filter(Boolean)
    .map(sentence => capitalizeFirstLetter(sentence).replace(/\.?$/, '.'))
    .join(' ');
}
