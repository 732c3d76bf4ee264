import { StyleSheet, View } from 'react-native';

import { getTileShape, useTheme } from '../theme';

import { Icon } from './Icon';

/** An icon on a rounded square in the colours of `tone`. */
export function IconTile({ icon, tone = 'neutral', size = 44 }) {
  const { colors, tones } = useTheme();
  const { background, foreground } = tones[tone];

  return (
    <View style={[styles.tile, getTileShape(size), { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
