import { useOpenSchedule } from '../../hooks/schedule/useOpenSchedule';
import { useServerTime } from '../../hooks/useServerTime';
import {
  describePackExpiry,
  findSingleCategory,
  isPackExpiringSoon,
} from '../../utils/wallet/entitlements';
import { Notice } from '../Notice';

/** Warns that unused credits are about to expire. It renders nothing for any other `entitlement`. */
export function PackExpiryNotice({ entitlement }) {
  const now = useServerTime();
  const openSchedule = useOpenSchedule();

  if (!isPackExpiringSoon(entitlement, now)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={describePackExpiry(entitlement, now)}
      actionLabel="Find a time"
      onAction={() => openSchedule(findSingleCategory(entitlement))}
    />
  );
}
