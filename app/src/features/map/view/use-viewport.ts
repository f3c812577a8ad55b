import type { Viewport } from '@campus/core/features/map/camera';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../../ui';

/** The width of the column that holds the header and the panel on a wide screen. */
export const SIDEBAR_WIDTH = 420;

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface Size {
  width: number;
  height: number;
}

function useMeasuredSize(): [Size, LayoutHandler] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const handleLayout: LayoutHandler = ({ nativeEvent: { layout } }) => {
    // A screen that is covered by another reports a width of 0.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, handleLayout];
}

interface MeasuredViewport {
  viewport: Viewport;
  onMapLayout: LayoutHandler;
  onHeaderLayout: LayoutHandler;
  onPanelLayout: LayoutHandler;
}

/** Measures the map, and the parts of it that the header and the panel cover. */
export function useViewport(): MeasuredViewport {
  const isWide = useIsWide();
  const topInset = useSafeAreaInsets().top;
  const [{ width, height }, onMapLayout] = useMeasuredSize();
  const [{ height: headerHeight }, onHeaderLayout] = useMeasuredSize();
  const [{ height: panelHeight }, onPanelLayout] = useMeasuredSize();
  const viewport = useMemo(() => {
    const covered = isWide
      ? { top: topInset, bottom: 0, left: SIDEBAR_WIDTH }
      : { top: topInset + headerHeight, bottom: panelHeight, left: 0 };
    return { width, height, covered };
  }, [isWide, topInset, width, height, headerHeight, panelHeight]);
  return { viewport, onMapLayout, onHeaderLayout, onPanelLayout };
}
