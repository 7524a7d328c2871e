import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/field-schemas.ts';
import { feedItemSchema } from '../episodes/schemas.ts';
import { profileSummarySchema } from '../profiles/schemas.ts';

const MAX_READ_ID_COUNT = 1000;

const entrySchema = z.object({
  id: idSchema,
  refId: idSchema,
  read: z.boolean(),
  createdAt: timestampSchema,
});

export const notificationSchema = z
  .discriminatedUnion('kind', [
    entrySchema.extend({ kind: z.literal('new_episode'), episode: feedItemSchema }),
    entrySchema.extend({ kind: z.literal('invite'), production: profileSummarySchema }),
  ])
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ count: z.int() });

export const readRequestSchema = z
  .object({
    ids: z
      .array(idSchema)
      .max(MAX_READ_ID_COUNT)
      .optional()
      .describe('Defaults to all notifications'),
  })
  .default({});
