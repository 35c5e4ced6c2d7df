import { z } from 'zod';

import { CAREER_TRACKS } from '@/domain/question';

export const MAX_SKILL_COUNT = 60;
/** Applies separately to roles, projects, education entries and achievements. */
export const MAX_ENTRY_COUNT = 15;
export const MAX_NAME_LENGTH = 70;
export const MAX_ACHIEVEMENT_LENGTH = 170;

/** The kind of a skill selects the wording of its questions. */
export const SKILL_KINDS = [
  'programmingLanguage',
  'technology',
  'tool',
  'activity',
  'subject',
  'methodology',
  'standard',
  'softSkill',
  'spokenLanguage',
  'certification',
  'unclassified',
] as const;

const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
/** Names of the skills that the resume mentions inside an entry. */
const skillNamesSchema = z.array(nameSchema).max(MAX_SKILL_COUNT);

const skillSchema = z.object({
  /** Spelled as in the middle of a sentence: "wound care", "Excel". */
  name: nameSchema,
  kind: z.enum(SKILL_KINDS),
  careerTrack: z.enum(CAREER_TRACKS),
});

const roleSchema = z.object({
  title: nameSchema.nullable(),
  employer: nameSchema.nullable(),
  skillNames: skillNamesSchema,
});

const projectSchema = z.object({ name: nameSchema, skillNames: skillNamesSchema });

const educationSchema = z.object({
  qualification: nameSchema.nullable(),
  institution: nameSchema.nullable(),
  skillNames: skillNamesSchema,
});

const achievementSchema = z.object({
  /** A clause that follows "you": "cut waiting times by 20%". */
  clause: z.string().min(1).max(MAX_ACHIEVEMENT_LENGTH),
  employer: nameSchema.nullable(),
  skillNames: skillNamesSchema,
});

/** What is stored about a resume. It holds no contact details. */
export const resumeDetailsSchema = z.object({
  /** Ordered by prominence in the resume. */
  skills: z.array(skillSchema).max(MAX_SKILL_COUNT),
  roles: z.array(roleSchema).max(MAX_ENTRY_COUNT),
  projects: z.array(projectSchema).max(MAX_ENTRY_COUNT),
  education: z.array(educationSchema).max(MAX_ENTRY_COUNT),
  achievements: z.array(achievementSchema).max(MAX_ENTRY_COUNT),
});

export type ResumeDetails = z.infer<typeof resumeDetailsSchema>;
export type Skill = z.infer<typeof skillSchema>;
export type SkillKind = Skill['kind'];
export type Role = z.infer<typeof roleSchema>;
export type Project = z.infer<typeof projectSchema>;
export type Education = z.infer<typeof educationSchema>;
export type Achievement = z.infer<typeof achievementSchema>;
