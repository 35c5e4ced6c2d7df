import { useTranslation } from 'react-i18next';

import { toServiceError, type ErrorReason } from '@/services/serviceError';

export function getErrorReason(error: unknown): ErrorReason {
  return toServiceError(error).reason;
}

/** The user's text for `error`, or undefined if there is no error. */
export function useErrorMessage(error: unknown): string | undefined {
  const { t } = useTranslation();
  return error ? t(`error.${getErrorReason(error)}`) : undefined;
}
