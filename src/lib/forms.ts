import type { ParseKeys, TFunction } from 'i18next';

/** The domain's form schemas use translation keys as their messages. */
export function translateError(t: TFunction, error: { message?: string } | undefined): string | undefined {
  return error?.message === undefined ? undefined : t(error.message as ParseKeys);
}

/** Options that make react-hook-form's `setValue` behave like typing. */
export const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };
