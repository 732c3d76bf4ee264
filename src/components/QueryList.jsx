import { FlashList } from '@shopify/flash-list';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useBottomInsets } from '../hooks/useBottomInsets';
import { useRefreshControlProps } from '../hooks/useRefreshControlProps';
import { sizes, spacing } from '../theme';

import { QueryFallback } from './QueryFallback';
import { SkeletonList } from './SkeletonList';
import { StaleDataNotice } from './StaleDataNotice';

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/**
 * A virtualised list with the states of `QueryView`, pull to refresh, and paging for an infinite
 * query. It belongs in `<Screen isScrollable={false}>`. Other props go to `FlashList`.
 *
 * @param {object} props
 * @param {object[]} [props.items] The rows, derived from the query's data.
 * @param {import('react').ReactNode} [props.header] Scrolls with the rows, in every state.
 */
export function QueryList({
  query,
  items,
  header,
  skeleton,
  empty,
  offlineMessage,
  onRefresh,
  ...listProps
}) {
  const { contentInset } = useBottomInsets();
  const refreshControlProps = useRefreshControlProps(onRefresh ?? query.refetch);

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        <>
          <StaleDataNotice query={query} offlineMessage={offlineMessage} style={styles.header} />
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      ListEmptyComponent={
        query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : empty
      }
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null}
      ListFooterComponentStyle={styles.footer}
      onEndReached={fetchNextPage}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      // Otherwise a row that is added at the top stays out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...styles.content, paddingBottom: contentInset }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xxs, paddingHorizontal: sizes.screenPadding },
  header: { gap: spacing.s, marginBottom: spacing.s },
  separator: { height: spacing.s },
  footer: { marginTop: spacing.s },
});
