import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

export const RESUME_CONTENT_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
} as const;

export const resumeSchema = z.object({
  id: idSchema,
  userId: idSchema,
  fileKey: z.string(),
  fileName: z.string(),
  status: z.enum(['uploaded', 'parsing', 'parsed', 'failed']),
  uploadedAt: timestampSchema,

  // Only the server writes the remaining fields, so a new resume lacks them.
  skills: z.array(z.string()).default([]),
  summary: z.string().default(''),
  parseDeadline: timestampSchema.nullable().default(null),
  failureReason: z
    .enum([
      'tooLarge',
      'expandsTooLarge',
      'tooManyPages',
      'unsupportedFormat',
      'noText',
      'encrypted',
      'corrupt',
      'noSkills',
      'fileMissing',
      'timeout',
      'internal',
    ])
    .nullable()
    .default(null),
});

export type Resume = z.infer<typeof resumeSchema>;
export type ResumeFailureReason = NonNullable<Resume['failureReason']>;
