import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { z } from 'zod';
import type { Range } from '@/constants/limits';
import { i18n } from '@/locales';
import { describeError, getErrorCode, type ApiErrorCode } from './api-error';
import { showErrorToast } from './toast';

/** Counts as the server does: code points, after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function createTextSchema({ min, max }: Range) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= min, {
      error: () =>
        min === 1 ? i18n.t('common.form.required') : i18n.t('common.form.tooShort', { min }),
    })
    .refine((text) => countCharacters(text) <= max, {
      error: () => i18n.t('common.form.tooLong', { max }),
    });
}

/** A mutation's `onError` that shows the listed codes under their field, and any other in a toast. */
export function createFieldErrorHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldNamesByCode: Partial<Record<ApiErrorCode, FieldPath<Values>>>,
) {
  return (error: unknown): void => {
    const code = getErrorCode(error);
    const fieldName = code && fieldNamesByCode[code];
    if (fieldName) setError(fieldName, { message: describeError(error) }, { shouldFocus: true });
    else showErrorToast(error);
  };
}
