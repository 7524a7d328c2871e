import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { useTheme } from '@/hooks/use-theme';
import PullToRefresh from './PullToRefresh';
import QueryBanner from './QueryBanner';
import QueryFallback from './QueryFallback';
import RowListSkeleton from './RowListSkeleton';

const ROW_GAP = 8;

export interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'numColumns' | 'onScroll' | 'getItemType' | 'initialScrollIndex'
> {
  query: PagedQuery<Item>;
  /** Replaces `query.data`, for a list that hides items before the server has removed them. */
  items?: Item[];
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  /** Spans the whole width, so it sets its own margins. */
  header?: ReactElement;
  /** Like `header`, after the last page. */
  footer?: ReactElement;
  gap?: number;
  /** False when the screen shows a QueryBanner itself. */
  hasBanner?: boolean;
  /** Replaces `query.refetch` on a pull, for a header that shows another query. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list that renders every state of its query, refreshes on a pull and loads more at the end. */
export default function PagedList<Item extends { id: string }>({
  query,
  items = query.data,
  renderItem,
  emptyState,
  skeleton = <RowListSkeleton />,
  header = <View style={styles.topSpacer} />,
  footer,
  gap = ROW_GAP,
  hasBanner = true,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { numColumns = 1 } = listProps;

  function getCellStyle(index: number) {
    const columnIndex = index % numColumns;
    return {
      paddingLeft: columnIndex === 0 ? SCREEN_MARGIN : gap / 2,
      paddingRight: columnIndex === numColumns - 1 ? SCREEN_MARGIN : gap / 2,
      paddingBottom: gap,
    };
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <>
      {hasBanner && query.data && <QueryBanner query={query} />}
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={getCellStyle(index)}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.placeholder}>
            {query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
          </View>
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <ActivityIndicator
              animating={query.isFetchingNextPage}
              color={colors.accentText}
              style={styles.spinner}
            />
          ) : (
            footer
          )
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + ROW_GAP }}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  topSpacer: { height: ROW_GAP },
  placeholder: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  spinner: { padding: 16 },
});
