import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ARTWORK_BY_CATEGORY } from './artwork/artworkByCategory';
import { Gradient } from './Gradient';

/**
 * Fills its parent with a category's artwork. The subject stays within the right third at any
 * height, so text can use the other two.
 */
export function CategoryArtwork({ category }) {
  const { Shapes, gradientColors } = ARTWORK_BY_CATEGORY[category];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Gradient colors={gradientColors} />
      {/* The view box is taller than any parent, so only the parent's width sets the scale. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="10 -370 400 1000"
        preserveAspectRatio="xMaxYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Shapes />
      </Svg>
    </View>
  );
}
