import { MAX_RESUME_BYTES, MAX_RESUME_PAGE_COUNT, MEGABYTE } from '@/domain/limits';

/** The values that the resume messages interpolate. */
export const RESUME_LIMITS = {
  megabytes: MAX_RESUME_BYTES / MEGABYTE,
  pages: MAX_RESUME_PAGE_COUNT,
};
