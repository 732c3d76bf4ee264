import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../theme';
import { getInitials } from '../utils/text';

import { Icon } from './Icon';
import { Text } from './Text';

/** The initials of `name` in a circle, or a silhouette when the name is empty. */
export function Avatar({ name, tone = 'neutral', size = 44, style }) {
  const { colors, tones } = useTheme();
  const { background, foreground } = tones[tone];
  const initials = getInitials(name ?? '');

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      {initials ? (
        <Text
          variant="headline"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account-outline" size={size / 2} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.chip },
});
