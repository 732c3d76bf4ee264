import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme';
import { Logo } from '../artwork/Logo';
import { Gradient } from '../Gradient';
import { Text } from '../Text';

import { SignInArtwork } from './SignInArtwork';

// On a shorter window the artwork would push the form out of view.
const MIN_WINDOW_HEIGHT_FOR_ARTWORK = 800;
const MIN_WINDOW_WIDTH_FOR_FULL_TAGLINE = 350;

/** The navy top of Sign in: the logo, the artwork and the tagline. */
export function SignInHero() {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
      <Gradient />
      <View style={styles.brand}>
        <Logo size={34} />
        <Text variant="title" color="onBrand">
          Passfold
        </Text>
      </View>
      {height >= MIN_WINDOW_HEIGHT_FOR_ARTWORK && <SignInArtwork />}
      <View style={styles.tagline}>
        <Text
          variant="display"
          color="onBrand"
          style={width < MIN_WINDOW_WIDTH_FOR_FULL_TAGLINE && styles.smallTagline}
        >
          {'Every place you go.\nOne login.'}
        </Text>
        <Text color="onBrandSecondary">Book, pay and check in from one app.</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    // Takes nearly all the spare height, which keeps the form within a thumb's reach.
    flexGrow: 10,
    justifyContent: 'space-between',
    gap: spacing.m,
    padding: spacing.xl,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    overflow: 'hidden',
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  smallTagline: { fontSize: 26, lineHeight: 34 },
  tagline: { gap: spacing.xxs },
});
