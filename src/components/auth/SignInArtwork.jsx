import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';

const CARDS = [
  {
    category: 'treatment',
    time: 'Sun 11:00',
    title: 'Hot stone massage',
    left: 0,
    top: 10,
    rotate: '-5deg',
  },
  {
    category: 'court',
    time: 'Sat 10:00',
    title: 'Padel · Court 2',
    left: 62,
    top: 82,
    rotate: '3deg',
  },
  {
    category: 'class',
    time: 'Thu 18:00',
    title: 'Reformer Pilates',
    left: 20,
    top: 150,
    rotate: '-2deg',
  },
];

/** An illustration of three overlapping booking cards. */
export function SignInArtwork() {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.artwork}>
      {CARDS.map(({ category, time, title, left, top, rotate }) => (
        <HeroCard
          key={category}
          category={category}
          style={[styles.card, { left, top, transform: [{ rotate }] }]}
        >
          <Text variant="overline" color="onBrandAccent" allowFontScaling={false}>
            {time}
          </Text>
          <Text variant="headline" color="onBrand" allowFontScaling={false}>
            {title}
          </Text>
        </HeroCard>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  artwork: { alignSelf: 'center', width: 330, height: 260 },
  card: {
    position: 'absolute',
    width: 268,
    height: 106,
    padding: spacing.m,
    borderWidth: 1,
    borderColor: colors.onBrandTrack,
    ...shadows.floating,
  },
}));
