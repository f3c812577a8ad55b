import { type ReactNode, use, useEffect, useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { ScreenFrame } from './screen-frame';
import { COLUMN_WIDTH, space, useColors } from './theme';

const WIDE_COLUMN_WIDTH = 1100;
const TITLE_HEIGHT = 40;

export interface ScreenOptions {
  /** Defaults to the title that the feature gave the screen. */
  title?: string;
  subtitle?: string;
  /** Fills the space beside the title, and rests on the content's top edge. */
  illustration?: ReactNode;
  /** Shown in the bar until the title scrolls up to take its place. */
  barTitle?: string;
  /** Icon buttons for the bar. */
  actions?: ReactNode;
  /** Adds pull to refresh, and a button that does the same. */
  refreshable?: boolean;
  wide?: boolean;
}

export interface ScreenState extends ScreenOptions {
  title: string;
  column: ViewStyle;
  refreshing: boolean;
  refresh: () => void;
  scrollProps: Pick<
    ScrollViewProps,
    | 'onScroll'
    | 'scrollEventThrottle'
    | 'refreshControl'
    | 'keyboardShouldPersistTaps'
    | 'keyboardDismissMode'
    | 'tabIndex'
  >;
}

/** What a scrolling screen and a list screen share. */
export function useScreen(options: ScreenOptions): ScreenState {
  const { title: defaultTitle, onTitle, refresh } = use(ScreenFrame);
  const { brand, card } = useColors();
  const [scrolled, setScrolled] = useState(false);
  const [refreshingBy, setRefreshingBy] = useState<'pull' | 'button'>();
  const title = options.title ?? defaultTitle;
  useEffect(() => onTitle?.(title), [onTitle, title]);

  function refreshBy(means: 'pull' | 'button'): void {
    setRefreshingBy(means);
    void refresh?.().finally(() => setRefreshingBy(undefined));
  }

  const onPhones: ScreenState['scrollProps'] = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshControl: options.refreshable ? (
      <RefreshControl
        refreshing={refreshingBy === 'pull'}
        onRefresh={() => refreshBy('pull')}
        tintColor={brand}
        colors={[brand]}
        progressBackgroundColor={card}
      />
    ) : undefined,
  };

  return {
    ...options,
    title,
    barTitle: scrolled ? title : options.barTitle,
    column: {
      width: '100%',
      maxWidth: (options.wide ? WIDE_COLUMN_WIDTH : COLUMN_WIDTH) + 2 * space.lg,
      marginHorizontal: 'auto',
      paddingHorizontal: space.lg,
    },
    refreshing: refreshingBy === 'button',
    refresh: () => refreshBy('button'),
    scrollProps: {
      onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TITLE_HEIGHT),
      scrollEventThrottle: 16,
      ...(Platform.OS === 'web' ? { tabIndex: 0 } : onPhones),
    },
  };
}
