import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { Row, type RowProps } from './row';
import { radius, useColors } from './theme';

/** Only shows the state: the whole row is the control. A browser's switch is a control of its own, so it is drawn. */
function SwitchMark({ on }: { on: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.mark}>
      {Platform.OS === 'web' ? (
        <View
          style={[
            styles.track,
            on && styles.on,
            {
              backgroundColor: on ? colors.brand : colors.fill,
              borderColor: on ? colors.brand : colors.muted,
            },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: on ? colors.onBrand : colors.muted }]} />
        </View>
      ) : (
        <Switch value={on} trackColor={{ true: colors.brand }} thumbColor="white" />
      )}
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'action'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <Row
      {...row}
      control={{ role: 'switch', 'aria-checked': value }}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark on={value} />}
    />
  );
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: radius.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.round },
});
