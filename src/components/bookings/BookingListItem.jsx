import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SectionHeading } from '../SectionHeading';

/** Puts the section's heading above its first `item`, which comes from `createSectionItems`. */
export function BookingListItem({ item, children }) {
  return (
    <View style={styles.item}>
      {item.isFirst && <SectionHeading title={item.sectionTitle} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.s },
});
