import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { Text } from './Text';

/** A screen's large `title`, with an optional `overline` above and a `trailing` button. */
export function PageHeading({ overline, title, trailing, align }) {
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        {Boolean(overline) && (
          <Text variant="overline" color="onAccentContainer" align={align} numberOfLines={1}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="display" align={align}>
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  titles: { flex: 1 },
});
