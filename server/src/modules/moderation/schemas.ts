import { z } from 'zod';
import { moderationAction, reportReason } from '../../db/schema/index.ts';
import { createTextSchema, idSchema, timestampSchema } from '../../http/field-schemas.ts';
import { LIMITS } from '../../limits.ts';
import { feedItemSchema } from '../episodes/schemas.ts';

const reportReasonSchema = z.enum(reportReason.enumValues).meta({ id: 'ReportReason' });

export const newReportSchema = z.object({
  episodeId: idSchema,
  reason: reportReasonSchema,
  note: createTextSchema(LIMITS.reportNote).optional(),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const moderationCaseSchema = z
  .object({
    episode: feedItemSchema,
    reports: z.array(
      z.object({ reason: reportReasonSchema, note: z.string(), createdAt: timestampSchema }),
    ),
    firstReportedAt: timestampSchema,
  })
  .meta({ id: 'ModerationCase', description: 'An episode with open reports, hidden or not' });
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export const decisionSchema = z.object({
  episodeId: idSchema,
  action: z.enum(moderationAction.enumValues).meta({ id: 'ModerationAction' }),
});
export type Decision = z.infer<typeof decisionSchema>;
