import { useAnnouncement } from '../hooks/useAnnouncement';

import { Text } from './Text';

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
