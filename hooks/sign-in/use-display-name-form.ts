import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import { updateDisplayName } from '@/services/auth-api';
import { createTextSchema } from '@/services/forms';
import { navigateBack } from '@/services/navigation';

const formSchema = z.object({ displayName: createTextSchema(LIMITS.name) });

/** Saves the display name and leaves the screen. */
export function useDisplayNameForm() {
  const user = useCurrentUser();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const mutation = useMutation({ mutationFn: updateDisplayName });
  useDiscardPrompt(formState.isDirty, mutation.status);

  return {
    control,
    isSaving: mutation.isPending,
    submitForm: handleSubmit(({ displayName }) =>
      mutation.mutate(displayName, { onSuccess: navigateBack }),
    ),
  };
}
