import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors } from './theme';

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useColors().line }]} />;
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: space.lg },
});
