import { type Estimate, formatWholeMoney } from '@campus/core/features/aid/estimate';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampus } from '../../data';
import { Card, EmptyState, Inline, radius, space, Stack, Text, useColors } from '../../ui';
import { useAnnounce } from '../../ui/status';

function NetPrice({ netCents, grantCents, costCents }: Estimate): ReactNode {
  const { format } = useCampus();
  const colors = useColors();
  const netPrice = formatWholeMoney(netCents, format);
  const grantPercent = costCents === 0 ? 0 : Math.round((100 * grantCents) / costCents);
  const segments = [
    { label: 'You pay', cents: netCents, color: colors.brand },
    { label: 'Grant aid', cents: grantCents, color: colors.success },
  ];
  useAnnounce(`Estimated net price: ${netPrice} a year`);
  return (
    <Stack padded>
      <Stack gap="none">
        <Text kind="detail" tone="muted">
          Estimated net price for the year
        </Text>
        <Text kind="figure">{netPrice}</Text>
      </Stack>
      <View
        accessible
        role="img"
        aria-label={`Grant aid covers ${grantPercent}% of the cost`}
        style={styles.bar}
      >
        {segments.map(
          ({ label, cents, color }) =>
            cents > 0 && <View key={label} style={{ flexGrow: cents, backgroundColor: color }} />,
        )}
      </View>
      <Inline spread wrap>
        {segments.map(({ label, cents, color }) => (
          <Inline key={label}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text kind="detail" tabular>{`${label} ${formatWholeMoney(cents, format)}`}</Text>
          </Inline>
        ))}
      </Inline>
    </Stack>
  );
}

export function EstimateSummary({ estimate }: { estimate: Estimate | undefined }): ReactNode {
  return (
    <View role="status" aria-label="Your estimate">
      <Card>
        {estimate ? (
          <NetPrice {...estimate} />
        ) : (
          <EmptyState icon={Calculator} message="Answer all three to see your estimate" />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: space.lg, borderRadius: radius.small, overflow: 'hidden' },
  swatch: { width: space.md, height: space.md, borderRadius: radius.round },
});
