import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { createSectionItems } from '../utils/listSections';

import { Divider } from './Divider';
import { QueryList } from './QueryList';
import { SectionHeading } from './SectionHeading';

/**
 * A `QueryList` of the array in `query.data`. Each section looks like a `RowGroup` under a heading,
 * but every row draws its own slice of the card, so that long sections stay virtualised.
 *
 * @param {object} props
 * @param {(value: object) => string} props.getSectionTitle
 * @param {(value: object) => import('react').ReactNode} props.renderRow
 */
export function SectionedQueryList({ query, getSectionTitle, renderRow, ...listProps }) {
  const styles = useStyles();

  function renderItem({ item }) {
    return (
      <>
        {item.isFirst && <SectionHeading title={item.sectionTitle} style={styles.heading} />}
        <View
          style={[styles.slice, item.isFirst && styles.firstSlice, item.isLast && styles.lastSlice]}
        >
          {renderRow(item.value)}
          {!item.isLast && <Divider />}
        </View>
      </>
    );
  }

  return (
    <QueryList
      query={query}
      items={createSectionItems(query.data ?? [], getSectionTitle)}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { marginBottom: spacing.s },
  slice: {
    paddingHorizontal: spacing.m,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSlice: {
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSlice: {
    marginBottom: spacing.s,
    paddingBottom: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
