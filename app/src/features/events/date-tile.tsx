import { getDayOfMonth, type IsoDate } from '@campus/core/campus-time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampus } from '../../data';
import { radius, space, Text, useColors } from '../../ui';

/** Decorative: the row's label states the date. */
export function DateTile({ date }: { date: IsoDate }): ReactNode {
  const { format } = useCampus();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: useColors().tint }]}>
      <Text kind="caption" tone="brand" bold style={styles.month}>
        {format.date(date, 'month')}
      </Text>
      <Text kind="section" tone="brand" tabular>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 48, alignItems: 'center', padding: space.xs, borderRadius: radius.control },
  month: { textTransform: 'uppercase', marginTop: 2, marginBottom: -2 },
});
