import { z } from 'zod';

import { questionSchema } from '@/domain/question';

import { SKILL_KINDS, type SkillKind } from '../parsing/resumeDetails';
import templateGroups from './templates.json';

/** The placeholders for parts of a resume. A template has `{{skill}}` and at most one of these. */
const CONTEXT_TYPES = ['role', 'achievement', 'project', 'institution'] as const;

const templateSchema = questionSchema.pick({
  text: true,
  difficulty: true,
  answerType: true,
  keyPoints: true,
});
const templateGroupsSchema = z.array(
  z.object({ skillKinds: z.array(z.enum(SKILL_KINDS)), templates: z.array(templateSchema) }),
);

export type ContextType = (typeof CONTEXT_TYPES)[number];
export type QuestionTemplate = z.infer<typeof templateSchema>;

const TEMPLATE_GROUPS = templateGroupsSchema.parse(templateGroups);

function getContextType({ text }: QuestionTemplate): ContextType | undefined {
  return CONTEXT_TYPES.find(type => text.includes(`{{${type}}}`));
}

/** Returns the templates for `skillKind` that name `contextType`, or the skill alone without it. */
export function getTemplates(skillKind: SkillKind, contextType?: ContextType): QuestionTemplate[] {
  return TEMPLATE_GROUPS.filter(group => group.skillKinds.includes(skillKind))
    .flatMap(group => group.templates)
    .filter(template => getContextType(template) === contextType);
}
