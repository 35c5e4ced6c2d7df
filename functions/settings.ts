import { z } from 'zod';

const MIN_SIGN_IN_CODE_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const PORT_ERROR = `must be a port number from 1 to ${MAX_PORT}`;

const httpsUrlSchema = z
  .url({ protocol: /^https$/, error: 'must be an https:// URL' })
  .refine(url => !/[?#]/.test(url), 'must have no query and no fragment')
  .transform(url => url.replace(/\/+$/, ''));
const emailAddressSchema = z.email('must be an e-mail address with no display name');

/** Settings that the deployment stores as plain environment variables of the functions. */
export const runtimeSettingsSchema = z.object({
  S3_BUCKET_URL: httpsUrlSchema,
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  SMTP_HOST: z.hostname('must be a host name'),
  SMTP_PORT: z.coerce.number(PORT_ERROR).int().min(1).max(MAX_PORT),
  SMTP_USERNAME: z.string(),
  SENDER_EMAIL: emailAddressSchema,
  SUPPORT_EMAIL: emailAddressSchema,
  PORTFOLIO_BASE_URL: httpsUrlSchema,
});

/** Settings that Cloud Functions reads from Secret Manager into the environment. */
export const secretSettingsSchema = z.object({
  S3_SECRET_ACCESS_KEY: z.string(),
  SMTP_PASSWORD: z.string(),
  SIGN_IN_CODE_SECRET: z
    .string()
    .min(
      MIN_SIGN_IN_CODE_SECRET_LENGTH,
      `must have at least ${MIN_SIGN_IN_CODE_SECRET_LENGTH} characters`,
    ),
});

/** Where the build puts the files that the analysis opens, relative to the bundle's directory. */
export const PACKED_PATHS = {
  workers: 'workers',
  /** Contains only the model's directory, whose name `Feedback.model` reports. */
  speechModelParent: 'speech-model',
  ffmpeg: 'bin/ffmpeg',
  ffprobe: 'bin/ffprobe',
};

/**
 * Trims each value and treats an empty one as missing. Throws one error with a line for each
 * invalid setting, and never includes a value, which may be a secret.
 */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return `${name} ${values[name] === undefined ? 'is not set' : issue.message}.`;
  });
  throw new Error(lines.join('\n'));
}
