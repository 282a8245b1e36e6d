import { z } from 'zod';

import { defineJob, type Job } from '../jobs/defineJob';

export const deleteFilesJob = defineJob({
  name: 'delete_files',
  payloadSchema: z.object({ storageKeys: z.array(z.string()) }),
  async run({ storageKeys }, { fileStorage }) {
    for (const storageKey of storageKeys) await fileStorage.deleteFile(storageKey);
  },
});

export const fileJobs: Job[] = [deleteFilesJob];
