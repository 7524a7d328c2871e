import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { createTextSchema } from '@/services/forms';
import { reportEpisode } from '@/services/moderation-api';
import type { ReportReason } from '@/types/api';

export const REPORT_REASONS = [
  'sexual',
  'violence',
  'hate',
  'copyright',
  'not_anime',
  'spam',
  'other',
] as const satisfies ReportReason[];

const formSchema = z.object({
  episodeId: z.string(),
  reason: z.enum(REPORT_REASONS).nullable(),
  note: createTextSchema(LIMITS.reportNote),
});

/** Keeps an unsent report until `episodeId` changes, so that closing the sheet loses no text. */
export function useReportForm(episodeId: string) {
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: { episodeId, reason: null, note: '' },
  });
  const mutation = useMutation({ mutationFn: reportEpisode, onSuccess: () => reset() });

  return {
    control,
    reason: useWatch({ control, name: 'reason' }),
    selectReason: (reason: ReportReason | null) => setValue('reason', reason),
    submitForm: handleSubmit(({ reason, note }) => {
      if (reason) mutation.mutate({ episodeId, reason, note });
    }),
    isSending: mutation.isPending,
    isSent: mutation.isSuccess && mutation.variables.episodeId === episodeId,
    clearResult: mutation.reset,
  };
}
