import { Banner } from './Banner';
import type { Failure } from '../store/failure';

export function FailureBanner({ failure, onRetry }: { failure: Failure | undefined; onRetry: () => void }) {
  if (!failure) return null;
  const action = failure.canRetry ? { label: 'Retry', onPress: onRetry } : undefined;
  return <Banner isInline tone="error" message={failure.message} action={action} />;
}
