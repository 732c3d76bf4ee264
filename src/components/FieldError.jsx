import { Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** A field's validation message, announced when it appears. It renders nothing without one. */
export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }

  return (
    <Text role="alert" variant="caption" color="onErrorContainer">
      {message}
    </Text>
  );
}
