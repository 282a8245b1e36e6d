import { useServerQuery } from '../../store/hooks';

export function useWatches() {
  return useServerQuery('watches', (api) => api.GET('/watch/devices'));
}
