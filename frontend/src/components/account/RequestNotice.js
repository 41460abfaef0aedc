import ErrorNotice from '../ui/ErrorNotice';
import SlowNotice from '../ui/SlowNotice';

/** The failure of `mutation`, or Retry once it is slow. */
export default function RequestNotice({ mutation, onRetry }) {
  if (mutation.isPending) return <SlowNotice onRetry={onRetry} />;
  return <ErrorNotice error={mutation.error} />;
}
