import { StyleSheet } from 'react-native';

import { useServerTime } from '../hooks/useServerTime';
import { formatCountdown } from '../utils/duration';

import { Tag } from './Tag';

const URGENT_THRESHOLD_MS = 60_000;

/** The time left until `expiresAt` on the server's clock. It turns red for the last minute. */
export function CountdownTag({ expiresAt }) {
  const remainingMs = Date.parse(expiresAt) - useServerTime(1_000);

  return (
    <Tag
      role="timer"
      icon="timer-outline"
      tone={remainingMs > URGENT_THRESHOLD_MS ? 'accent' : 'error'}
      label={remainingMs > 0 ? `${formatCountdown(remainingMs)} left` : 'Expired'}
      labelStyle={styles.label}
    />
  );
}

const styles = StyleSheet.create({
  label: { fontVariant: ['tabular-nums'] },
});
