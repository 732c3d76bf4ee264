import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { BackButton } from './BackButton';
import { Text } from './Text';

/** The header of a pushed screen: the back button, a `title`, and a `trailing` tag or button. */
export function TitleBar({ title, trailing }) {
  return (
    <View style={styles.bar}>
      <BackButton />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  title: { flex: 1 },
});
