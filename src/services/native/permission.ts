import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../permission';

export function toPermissionStatus({ granted, status }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}
