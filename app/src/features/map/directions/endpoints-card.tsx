import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Icon, space, Tappable, Text, TOUCH_TARGET } from '../../../ui';

interface EndpointsCardProps {
  originName: string;
  destinationName: string;
  onChooseOrigin: () => void;
}

export function EndpointsCard({
  originName,
  destinationName,
  onChooseOrigin,
}: EndpointsCardProps): ReactNode {
  return (
    <Card>
      <Tappable label={`From ${originName}. Change`} onPress={onChooseOrigin} style={styles.row}>
        <Icon icon={CircleDot} size={18} />
        <Text lines={1} style={styles.name}>
          {originName}
        </Text>
        <Icon icon={Pencil} tone="brand" size={16} />
      </Tappable>
      <Divider />
      <View style={styles.row}>
        <Icon icon={MapPin} tone="brand" size={18} />
        <Text
          kind="strong"
          heading={1}
          aria-label={`Directions to ${destinationName}`}
          lines={2}
          style={styles.name}
        >
          {destinationName}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  name: { flex: 1 },
});
