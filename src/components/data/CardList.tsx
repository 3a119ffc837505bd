import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useLayout } from '../../hooks/useLayout';

interface CardListProps<Item> {
  /** The accessible name. */
  label: string;
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

/** A virtualized list of tall cards, in as many columns as the layout allows. */
export function CardList<Item>({
  label,
  items,
  getKey,
  renderItem,
  footer,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  const { columnCount } = useLayout();
  const { spacing } = useTheme();
  const cellStyle = { width: `${100 / columnCount}%`, padding: spacing.medium / 2 } as const;
  return (
    <FlatList
      key={columnCount}
      aria-label={label}
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={cellStyle}>{renderItem(item)}</View>}
      ListFooterComponent={footer}
      ListFooterComponentStyle={{ padding: spacing.medium / 2 }}
      onEndReached={onEndReached}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerStyle={{ paddingHorizontal: spacing.large - spacing.medium / 2, paddingBottom: spacing.medium }}
    />
  );
}
