import { StyleSheet } from 'react-native';

import { Tag } from './Tag';
import { useServerTime } from '../hooks/useServerTime';
import { formatCountdown } from '../utils/duration';

const URGENT_THRESHOLD_MS = 60_000;

/** The time left until `expiresAt` on the server's clock. It turns red for the last minute. */
export function CountdownTag({ expiresAt, style }) {
  const remainingMs = Date.parse(expiresAt) - useServerTime(1000);

  return (
    <Tag
      role="timer"
      icon="timer-outline"
      tone={remainingMs > URGENT_THRESHOLD_MS ? 'accent' : 'error'}
      label={remainingMs > 0 ? `${formatCountdown(remainingMs)} left` : 'Expired'}
      style={style}
      labelStyle={styles.label}
    />
  );
}

const styles = StyleSheet.create({
  label: { fontVariant: ['tabular-nums'] },
});
