import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SPACING } from '../../theme';
import { Banner } from './Banner';
import { Column } from './Column';
import { ErrorState } from './ErrorState';
import { useContentPadding } from './useContentPadding';

// FlashList's default keeps the old first row in place, which would hide a new row above it.
const CONTENT_POSITION = { disabled: true };

interface QueryListProps<Item> extends Pick<FlashListProps<Item>, 'renderItem' | 'keyExtractor' | 'onEndReached'> {
  query: { isPending: boolean; error: unknown; refetch: () => Promise<unknown> };
  items: Item[] | undefined;
  itemGap?: number;
  /** Includes the screen's `OfflineBanner`. */
  header: ReactNode;
  /** Shown after the items. */
  footer?: ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  errorTitle: string;
}

/** A virtualised list of a query's result, with pull to refresh and its loading, empty and error states. */
export function QueryList<Item>(props: QueryListProps<Item>) {
  const { query, items = [], itemGap = 0, header, footer, skeleton, emptyState, errorTitle, ...listProps } = props;
  const contentPadding = useContentPadding();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const renderSeparator = useCallback(() => <View style={{ height: itemGap }} />, [itemGap]);
  const isStale = isOnline && items.length > 0 && Boolean(query.error);

  function refreshItems() {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function renderPlaceholder() {
    if (query.isPending) return skeleton;
    return query.error ? <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} /> : emptyState;
  }

  return (
    <FlashList
      data={items}
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          {isStale && <Banner icon="refresh" message="This list may be out of date. Pull down to refresh it." />}
        </Column>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={footer}
      ItemSeparatorComponent={renderSeparator}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={CONTENT_POSITION}
      refreshing={isRefreshing}
      onRefresh={refreshItems}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.inset } });
