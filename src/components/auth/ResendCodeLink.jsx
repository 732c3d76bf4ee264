import { useServerTime } from '../../hooks/useServerTime';
import { formatCountdown } from '../../utils/duration';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

// The server sends an email at most one code in this time.
const RESEND_INTERVAL_MS = 30_000;

/** Counts down from `sentAt`, in server time, and then offers a new code. */
export function ResendCodeLink({ sentAt, isSending, onPress }) {
  const remainingMs = sentAt + RESEND_INTERVAL_MS - useServerTime(1_000);
  if (remainingMs <= 0) {
    return <TextLink label="Send a new code" isDisabled={isSending} onPress={onPress} />;
  }

  return (
    <Text variant="caption" color="textSecondary">
      Send a new code in {formatCountdown(Math.min(remainingMs, RESEND_INTERVAL_MS))}
    </Text>
  );
}
