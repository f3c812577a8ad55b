import { LegendList } from '@legendapp/list/react-native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './layout';
import { ScreenLayout, ScreenTitle } from './screen-layout';
import { Section } from './section';
import { radius, space, useColors } from './theme';
import { type ScreenOptions, useScreen } from './use-screen';

const USUAL_ROW_HEIGHT = 72;

interface ListScreenProps<T> extends ScreenOptions {
  items: readonly T[] | undefined;
  keyOf: (item: T) => string;
  renderItem: (item: T, index: number) => ReactNode;
  /** Neighbours with the same heading are drawn as one card under it. */
  headingOf?: (item: T) => string | undefined;
  header?: ReactNode;
  empty?: ReactNode;
  /** Scrolls with the list, after its last item. */
  after?: ReactNode;
  onEndReached?: () => void;
}

interface Cell<T> {
  item: T;
  heading: string | undefined;
  first: boolean;
  last: boolean;
}

function cellsOf<T>(items: readonly T[], headingOf: ListScreenProps<T>['headingOf']): Cell<T>[] {
  const headings = items.map((item) => headingOf?.(item));
  return items.map((item, index) => ({
    item,
    heading: headings[index],
    first: index === 0 || headings[index - 1] !== headings[index],
    last: index === items.length - 1 || headings[index + 1] !== headings[index],
  }));
}

/** One row's slice of a card. */
function CardSlice({ first, last, children }: Cell<unknown> & { children: ReactNode }): ReactNode {
  const { card, line } = useColors();
  return (
    <View
      style={[
        styles.slice,
        first && styles.top,
        last && styles.bottom,
        { backgroundColor: card, borderColor: line },
      ]}
    >
      <View style={first && styles.hidingDivider}>{children}</View>
    </View>
  );
}

/** A screen whose content is one list of any length. Only the rows in view are drawn. */
export function ListScreen<T>({
  items,
  keyOf,
  renderItem,
  headingOf,
  header,
  empty,
  after,
  onEndReached,
  ...options
}: ListScreenProps<T>): ReactNode {
  const screen = useScreen(options);
  const cells = useMemo(() => cellsOf(items ?? [], headingOf), [items, headingOf]);

  const renderCell = ({ item: cell, index }: { item: Cell<T>; index: number }): ReactNode => (
    <Stack style={[screen.column, cell.last && styles.spaced]}>
      {cell.first && !!cell.heading && <Section title={cell.heading} />}
      <CardSlice {...cell}>{renderItem(cell.item, index)}</CardSlice>
    </Stack>
  );

  return (
    <ScreenLayout screen={screen}>
      <LegendList
        {...screen.scrollProps}
        style={styles.list}
        data={cells}
        extraData={renderItem}
        keyExtractor={({ item }) => keyOf(item)}
        renderItem={renderCell}
        estimatedItemSize={USUAL_ROW_HEIGHT}
        recycleItems={false}
        showImmediately
        onEndReached={onEndReached}
        ListHeaderComponent={
          <Stack style={[screen.column, styles.spaced]}>
            <ScreenTitle {...screen} />
            {header}
            {cells.length === 0 && empty}
          </Stack>
        }
        ListFooterComponent={<Stack style={[screen.column, styles.end]}>{after}</Stack>}
      />
    </ScreenLayout>
  );
}

const { hairlineWidth } = StyleSheet;

const styles = StyleSheet.create({
  list: { flex: 1, minHeight: 0 },
  spaced: { paddingBottom: space.md },
  end: { paddingBottom: space.xl },
  slice: { borderLeftWidth: hairlineWidth, borderRightWidth: hairlineWidth, overflow: 'hidden' },
  top: { borderTopWidth: hairlineWidth, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomWidth: hairlineWidth,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  hidingDivider: { marginTop: -hairlineWidth },
});
