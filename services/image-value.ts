import { z } from 'zod';
import { i18n } from '@/locales';
import type { Image } from '@/types/api';

/** The form value of an ImageField. */
export interface ImageValue {
  image: Image | null;
  /** The request's `avatarKey` or `coverKey`: undefined keeps the saved image, and null removes it. */
  imageKey?: string | null;
  isUploading?: boolean;
}

export const imageValueSchema = z.custom<ImageValue>().refine((value) => !value.isUploading, {
  error: () => i18n.t('account.image.stillUploading'),
});
