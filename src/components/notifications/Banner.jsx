import { useEffect } from 'react';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dismissBanner } from '../../stores/bannerStore';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import { NotificationIcon } from './NotificationIcon';

const DISPLAY_DURATION_MS = 6_000;

/** A notification that slides in. It leaves after a while, or on a swipe up or a press. */
export function Banner({ notification, businessName, onOpen }) {
  const styles = useStyles();
  const { id, type, title, body } = notification;
  useAnnouncement(`${title}\n${body}`);

  useEffect(() => {
    const timer = setTimeout(() => dismissBanner(id), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id]);

  const dismiss = () => dismissBanner(id);
  const swipeUp = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(dismiss);

  function handlePress() {
    dismiss();
    onOpen(notification);
  }

  return (
    <GestureDetector gesture={swipeUp}>
      <Animated.View entering={FadeInUp} exiting={FadeOutUp} style={styles.banner}>
        <Touchable onPress={handlePress} style={styles.content}>
          <NotificationIcon type={type} />
          <View style={styles.texts}>
            {businessName && (
              <Text variant="overline" color="onAccentContainer" numberOfLines={1}>
                {businessName}
              </Text>
            )}
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {body}
            </Text>
          </View>
        </Touchable>
        <Touchable aria-label="Dismiss notification" onPress={dismiss} style={styles.closeButton}>
          <Icon name="close" size={20} color="textSecondary" />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: {
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingVertical: spacing.s,
    paddingLeft: spacing.s,
  },
  texts: { flex: 1 },
  closeButton: { width: sizes.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
}));
