import { z } from 'zod';

import { deploySettingsSchema } from '../deployment/settings';

const { FIREBASE_PROJECT_ID, FUNCTIONS_REGION } = deploySettingsSchema.in.shape;

const releaseSettingsSchema = z.object({
  firebaseOptions: z.object({
    apiKey: z.string().regex(/^\S+$/, "must be the Firebase project's web API key"),
    projectId: FIREBASE_PROJECT_ID,
  }),
  functionsRegion: FUNCTIONS_REGION,
  supportLinks: z.object({
    privacyPolicyUrl: z.url({ protocol: /^https$/, error: 'must be an HTTPS URL' }),
    supportEmail: z.email('must be an e-mail address'),
  }),
});

/** Throws one line per missing or invalid setting. Xcode lists lines that start with `error:`. */
export function assertReleaseSettings(settings: unknown): void {
  const { error } = releaseSettingsSchema.safeParse(settings, { error: () => 'is required' });
  if (error) {
    const lines = error.issues.map(
      issue => `error: release-settings.json: ${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error([...lines, 'See docs/phone.md.'].join('\n'));
  }
}
