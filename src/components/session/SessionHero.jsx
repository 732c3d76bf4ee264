import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../../theme';
import { getCategoryLabel } from '../../utils/categories';
import { BackButton } from '../BackButton';
import { CategoryArtwork } from '../CategoryArtwork';
import { Text } from '../Text';

const MAX_DISPLAY_TITLE_LENGTH = 28;

export function SessionHero({ session }) {
  const insets = useSafeAreaInsets();
  const titleVariant = session.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.s }]}>
      <CategoryArtwork category={session.category} />
      <BackButton />
      <View style={styles.titles}>
        <Text variant="overline" color="onBrandAccent">
          {getCategoryLabel(session.category)}
        </Text>
        <Text role="heading" variant={titleVariant} color="onBrand">
          {session.title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.l,
    paddingHorizontal: sizes.screenPadding,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    overflow: 'hidden',
  },
  titles: { justifyContent: 'flex-end', gap: spacing.xxs, width: '72%', minHeight: 96 },
});
