import { z } from 'zod';

import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_SPEECH_RATE,
  MAX_TARGET_ROLE_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  MIN_SPEECH_RATE,
} from './limits';
import { idSchema, timestampSchema } from './primitives';

export const displayNameSchema = z
  .string()
  .trim()
  .min(MIN_DISPLAY_NAME_LENGTH)
  .max(MAX_DISPLAY_NAME_LENGTH);
export const targetRoleSchema = z.string().trim().max(MAX_TARGET_ROLE_LENGTH);

export const userSchema = z.object({
  id: idSchema,
  authId: idSchema,
  displayName: z.string(),
  targetRole: z.string().nullable(),
  narrationOn: z.boolean(),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  blockedUserIds: z.array(z.string()),
  hasAcceptedGuidelines: z.boolean(),
  createdAt: timestampSchema,
});

export type User = z.infer<typeof userSchema>;
export type ProfileDetails = Pick<User, 'displayName' | 'targetRole'>;
export type ProfileChanges = Partial<
  ProfileDetails & Pick<User, 'narrationOn' | 'speechRate' | 'hasAcceptedGuidelines'>
>;
