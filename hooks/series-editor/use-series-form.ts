import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import { createFieldErrorHandler, createTextSchema } from '@/services/forms';
import { imageValueSchema } from '@/services/image-value';
import { createSeries, updateSeries } from '@/services/studio-api';
import { tagsValueSchema } from '@/services/tags';
import type { Credit, ProfileSummary, Series, SeriesInput } from '@/types/api';

export type CreditValue = Omit<Credit, 'id'>;
export type OwnerValue = Pick<ProfileSummary, 'type' | 'id'>;
export type SeriesFormControl = ReturnType<typeof useSeriesForm>['control'];

export interface SeriesFormOptions {
  userId: string;
  /** The series to edit. Omitted for a new one. */
  series?: Series;
  onSaved: (series: Series) => void;
}

const formSchema = z.object({
  title: createTextSchema(LIMITS.title),
  synopsis: createTextSchema(LIMITS.synopsis),
  tags: tagsValueSchema,
  cover: imageValueSchema,
  owner: z.custom<OwnerValue>(),
  credits: z.array(z.custom<CreditValue>()),
});

function createSeriesInput({
  cover,
  credits,
  ...values
}: z.output<typeof formSchema>): SeriesInput {
  return {
    ...values,
    coverKey: cover.imageKey,
    credits: credits.map(({ role, creator, freeName }) =>
      creator ? { role, creatorId: creator.id } : { role, freeName },
    ),
  };
}

export function useSeriesForm({ userId, series, onSaved }: SeriesFormOptions) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      title: series?.title ?? '',
      synopsis: series?.synopsis ?? '',
      tags: { tags: series?.tags ?? [], text: '' },
      cover: { image: series?.hasCover ? series.cover : null },
      owner: { type: series?.owner.type ?? 'creator', id: series?.owner.id ?? userId },
      credits: series?.credits ?? [],
    },
  });
  const mutation = useMutation({
    mutationFn: (input: SeriesInput) =>
      series ? updateSeries(series.id, input) : createSeries(input),
    onError: createFieldErrorHandler(setError, { image_expired: 'cover' }),
  });
  useDiscardPrompt(formState.isDirty, mutation.status);

  return {
    control,
    isSaving: mutation.isPending,
    submitForm: handleSubmit((values) =>
      mutation.mutate(createSeriesInput(values), { onSuccess: onSaved }),
    ),
  };
}
