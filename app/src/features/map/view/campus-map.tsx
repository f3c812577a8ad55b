import { mapColors } from '@campus/core/features/map/map-colors';
import { type ReactNode, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useIsWide, useTheme } from '../../../ui';
import { useBaseMap } from '../use-base-map';
import { Attribution } from './attribution';
import { MapCanvas, type MapContent } from './map-canvas';
import { SIDEBAR_WIDTH, useViewport } from './use-viewport';

interface CampusMapProps extends MapContent {
  header: ReactNode;
  /** Shown under the header, instead of `panel` and `controls`. */
  dropdown?: ReactNode;
  /** A `SheetPanel`. */
  panel: ReactNode;
  /** Floating buttons at the bottom right. */
  controls?: ReactNode;
}

/** A full-screen map with a header and a panel above it. */
export function CampusMap({ header, dropdown, panel, controls, ...content }: CampusMapProps): ReactNode {
  const { map } = useBaseMap();
  const { viewport, onMapLayout, onHeaderLayout, onPanelLayout } = useViewport();
  const { top, left, right } = useSafeAreaInsets();
  const { dark, colors } = useTheme();
  const isWide = useIsWide();

  const spinner = <ActivityIndicator aria-label="Loading the map" color={colors.muted} style={styles.fill} />;
  const footer = (
    <View style={[styles.footer, isWide && styles.wideFooter]}>
      {map?.attribution ? <Attribution {...map.attribution} /> : <View />}
      {controls}
    </View>
  );

  return (
    <View
      testID="campus-map"
      onLayout={onMapLayout}
      style={[styles.fill, { backgroundColor: mapColors(dark).land }]}
    >
      {/* The overlay precedes the map so that screen readers and the Tab key reach it first. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: top, marginLeft: left, marginRight: right }]}
      >
        <View style={[styles.column, isWide && styles.sidebar]}>
          <View onLayout={onHeaderLayout} style={styles.header}>
            {header}
          </View>
          {dropdown || (
            <>
              {!isWide && footer}
              <View onLayout={onPanelLayout} style={isWide ? styles.widePanel : styles.panel}>
                {panel}
              </View>
            </>
          )}
        </View>
        {isWide && footer}
      </KeyboardAvoidingView>
      <View style={StyleSheet.absoluteFill}>
        <ErrorBoundary fallback={null} onError={content.onFail}>
          <Suspense fallback={spinner}>
            {map && viewport.width > 0 ? <MapCanvas {...content} map={map} viewport={viewport} /> : spinner}
          </Suspense>
        </ErrorBoundary>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  column: { flex: 1, pointerEvents: 'box-none' },
  sidebar: { width: SIDEBAR_WIDTH },
  header: { gap: space.xs, paddingTop: space.md, paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: 'auto',
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
  wideFooter: { position: 'absolute', left: SIDEBAR_WIDTH, right: 0, bottom: 0 },
  panel: { flexShrink: 1, maxHeight: '60%' },
  widePanel: { flexShrink: 1, paddingTop: space.sm, paddingHorizontal: space.lg, pointerEvents: 'box-none' },
});
