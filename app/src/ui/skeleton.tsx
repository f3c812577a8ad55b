import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, useInCard } from './card';
import { Stack } from './layout';
import { radius, useColors } from './theme';

export function Skeleton({ rows }: { rows?: number }): ReactNode {
  const inCard = useInCard();
  const fill = { backgroundColor: useColors().fill };
  const lines = (
    <Stack accessible role="progressbar" aria-label="Loading" gap="xl" padded>
      {Array.from({ length: rows ?? (inCard ? 2 : 5) }, (_, row) => (
        <Stack key={row} gap="sm">
          <View style={[styles.title, fill]} />
          <View style={[styles.detail, fill]} />
        </Stack>
      ))}
    </Stack>
  );
  return inCard ? lines : <Card>{lines}</Card>;
}

const styles = StyleSheet.create({
  title: { width: '70%', height: 16, borderRadius: radius.small },
  detail: { width: '45%', height: 12, borderRadius: radius.small },
});
