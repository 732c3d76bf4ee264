import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '../CategoryTile';

/** Three overlapping category tiles: the default artwork of an empty view. */
export function TileCluster() {
  return (
    <View style={styles.cluster}>
      <CategoryTile category="court" size={72} style={styles.left} />
      <CategoryTile category="class" size={98} style={styles.center} />
      <CategoryTile category="treatment" size={72} style={styles.right} />
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', alignItems: 'center' },
  left: { transform: [{ rotate: '-12deg' }] },
  center: { zIndex: 1, marginHorizontal: -8 },
  right: { transform: [{ rotate: '12deg' }] },
});
