import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import { i18n } from '@/locales';
import { createFieldErrorHandler, createTextSchema } from '@/services/forms';
import { imageValueSchema } from '@/services/image-value';
import type { Profile } from '@/types/api';
import type { ProfileInput } from '@/types/profile-input';

const formSchema = z.object({
  name: createTextSchema(LIMITS.name),
  bio: createTextSchema(LIMITS.bio),
  avatar: imageValueSchema,
  acceptsTerms: z
    .boolean()
    .refine(Boolean, { error: () => i18n.t('account.registration.termsRequired') }),
});

export interface ProfileFormOptions {
  /** The profile to edit. Omitted for a new one. */
  profile?: Profile;
  requiresTerms?: boolean;
  saveProfile: (input: ProfileInput) => Promise<Profile>;
  onSaved?: (profile: Profile) => void;
}

export function useProfileForm({
  profile,
  requiresTerms = false,
  saveProfile,
  onSaved,
}: ProfileFormOptions) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: profile?.name ?? '',
      bio: profile?.bio ?? '',
      avatar: { image: profile?.avatar ?? null },
      acceptsTerms: !requiresTerms,
    },
  });
  const mutation = useMutation({
    mutationFn: saveProfile,
    onError: createFieldErrorHandler(setError, { name_taken: 'name', image_expired: 'avatar' }),
  });
  useDiscardPrompt(formState.isDirty, mutation.status);

  return {
    control,
    isSaving: mutation.isPending,
    submitForm: handleSubmit(({ name, bio, avatar }) =>
      mutation.mutate({ name, bio, avatarKey: avatar.imageKey }, { onSuccess: onSaved }),
    ),
  };
}
