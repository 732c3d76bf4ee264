import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { getTileShape } from '../theme';

import { ARTWORK_BY_CATEGORY } from './artwork/artworkByCategory';
import { Gradient } from './Gradient';

/** The subject of a category's artwork on a rounded square. */
export function CategoryTile({ category, size = 52, style }) {
  const { Shapes, gradientColors, tileViewBox } = ARTWORK_BY_CATEGORY[category];

  return (
    <View aria-hidden style={[getTileShape(size), style]}>
      <Gradient colors={gradientColors} />
      <Svg width={size} height={size} viewBox={tileViewBox} style={StyleSheet.absoluteFill}>
        <Shapes />
      </Svg>
    </View>
  );
}
