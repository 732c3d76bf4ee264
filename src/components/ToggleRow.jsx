import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radius } from '../theme';

import { ListRow } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;

/** A `ListRow` that is a switch: pressing anywhere on it calls `onChange(!value)`. */
export function ToggleRow({ value, onChange, isDisabled = false, ...rowProps }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 160 }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.chip,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { backgroundColor: colors.control },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.chip,
    backgroundColor: colors.onControl,
  },
}));
