import { LIMITS } from '@daymark/domain';

import { formatBytes } from '../../format';
import type { Upload } from '../../store/workspace';

export const UPLOAD_FAILURE_MESSAGES: Record<NonNullable<Upload['failure']>, string> = {
  storage_full: 'Storage full – upgrade or remove files.',
  file_too_large: `A file can be up to ${formatBytes(LIMITS.fileBytes)}.`,
  refused: 'This file couldn’t be added here.',
  file_missing: 'This file is no longer on your phone.',
  connection: 'The upload was interrupted.',
};
