import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../ui';

export interface RouteLineProps {
  color: string;
  isFirst: boolean;
  isLast: boolean;
}

/** One stop's segment of the line diagram at the left of a route's stop list. */
export function RouteLine({ color, isFirst, isLast }: RouteLineProps): ReactNode {
  const { card } = useColors();
  return (
    <View aria-hidden style={styles.column}>
      <View style={[styles.segmentAbove, !isFirst && { backgroundColor: color }]} />
      <View style={[styles.marker, { borderColor: color, backgroundColor: card }]} />
      <View style={[styles.segmentBelow, !isLast && { backgroundColor: color }]} />
    </View>
  );
}

const LINE_WIDTH = 4;

const styles = StyleSheet.create({
  column: { alignItems: 'center', paddingLeft: space.lg, paddingRight: space.sm },
  segmentAbove: { width: LINE_WIDTH, height: space.lg },
  marker: { width: space.lg, height: space.lg, borderWidth: LINE_WIDTH, borderRadius: radius.round },
  segmentBelow: { width: LINE_WIDTH, flex: 1 },
});
