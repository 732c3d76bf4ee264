import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme';

import { CategoryArtwork } from './CategoryArtwork';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

/**
 * A dark card with the artwork of `category`, or plain navy without one. Its children stay clear of
 * the artwork's subject and use the `onBrand` colours. With `onPress` the card is a button.
 */
export function HeroCard({ category, children, style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {category ? <CategoryArtwork category={category} /> : <Gradient />}
      <View style={[styles.content, Boolean(category) && styles.besideArtwork]}>{children}</View>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.l, borderRadius: radius.card, overflow: 'hidden' },
  content: { gap: spacing.xxs },
  besideArtwork: { width: '68%' },
});
