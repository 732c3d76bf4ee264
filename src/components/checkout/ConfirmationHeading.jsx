import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { SuccessCheck } from '../SuccessCheck';
import { Text } from '../Text';

const CHECK_TO_WINDOW_HEIGHT_RATIO = 0.16;

/** Marks a completed payment, with the animated check, a haptic and an announcement. */
export function ConfirmationHeading({ overline, title, message }) {
  const { haptics } = useServices();
  const { height } = useWindowDimensions();
  useAnnouncement(overline);

  useEffect(() => {
    haptics.notifySuccess();
  }, [haptics]);

  return (
    <View style={styles.heading}>
      <SuccessCheck size={Math.round(height * CHECK_TO_WINDOW_HEIGHT_RATIO)} />
      <View style={styles.texts}>
        <Text variant="overline" color="onAccentContainer" align="center">
          {overline}
        </Text>
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.s, paddingBottom: spacing.xs },
  texts: { gap: spacing.xxs },
});
