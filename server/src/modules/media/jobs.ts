import { z } from 'zod';
import { defineJob, type Job } from '../../adapters/job.ts';

/** `groupIds` are episode ids or image group ids. `keys` are single objects. */
export const deleteMediaJob = defineJob(
  {
    name: 'delete-media',
    payloadSchema: z.object({
      groupIds: z.array(z.uuid()).optional(),
      keys: z.array(z.string()).optional(),
    }),
  },
  async ({ storage }, { groupIds = [], keys = [] }) => {
    for (const groupId of groupIds) await storage.deleteGroup(groupId);
    for (const key of keys) await storage.deleteObject(key);
  },
);

export const jobs: Job[] = [deleteMediaJob];
