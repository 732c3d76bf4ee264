import { SessionSummarySkeleton } from '../SessionSummarySkeleton';
import { SkeletonList } from '../SkeletonList';

export function CheckoutSkeleton() {
  return (
    <SkeletonList rowCount={3}>
      <SessionSummarySkeleton />
    </SkeletonList>
  );
}
