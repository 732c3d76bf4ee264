import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../../theme';
import { getCategoryLabel } from '../../utils/categories';
import { BackButton } from '../BackButton';
import { CategoryArtwork } from '../CategoryArtwork';
import { Text } from '../Text';

const MAX_DISPLAY_TITLE_LENGTH = 28;
const MAX_DISPLAY_WORD_LENGTH = 10;

function getTitleVariant(title) {
  const hasLongWord = title.split(/[\s-]/).some((word) => word.length > MAX_DISPLAY_WORD_LENGTH);
  return hasLongWord || title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';
}

export function SessionHero({ session }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.s }]}>
      <CategoryArtwork category={session.category} />
      <BackButton />
      <View style={styles.titles}>
        <Text variant="overline" color="onBrandAccent">
          {getCategoryLabel(session.category)}
        </Text>
        <Text role="heading" variant={getTitleVariant(session.title)} color="onBrand">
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
  titles: { justifyContent: 'flex-end', gap: spacing.xxs, width: '66%', minHeight: 96 },
});
