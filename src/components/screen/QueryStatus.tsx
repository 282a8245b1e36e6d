import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { ScreenScrollView } from './ScreenScrollView';
import { SkeletonRows } from '../SkeletonRows';
import { formatDeadline } from '../../format';
import { type ServerQuery, useIsOnline, useToday } from '../../store/hooks';

/** The content of a list screen whose query has no data yet, not even a cached copy. */
export function QueryPlaceholder({ query: { failure, reload } }: { query: ServerQuery<unknown> }) {
  return (
    <ScreenScrollView>
      {failure ? (
        <EmptyState
          icon="cloud-offline-outline"
          isUnavailable
          title="Couldn’t load this"
          message={failure.message}
          action={{ label: 'Retry', onPress: reload }}
        />
      ) : (
        <SkeletonRows />
      )}
    </ScreenScrollView>
  );
}

/** Says when the displayed data is from, while it cannot be refreshed. */
export function CachedDataBanner({ query: { failure, loadedAt, reload } }: { query: ServerQuery<unknown> }) {
  const isOnline = useIsOnline();
  const today = useToday();
  if (!loadedAt || (isOnline && !failure)) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={isOnline ? failure?.message : 'You’re offline'}
      message={`Last updated: ${formatDeadline(loadedAt, today)}`}
      action={isOnline ? { label: 'Retry', onPress: reload } : undefined}
    />
  );
}
