import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Tappable } from '../../app/src/ui';
import type { LocationMode } from './simulated-location';

const options: { mode: LocationMode; label: string }[] = [
  { mode: 'venue', label: 'At the venue' },
  { mode: 'away', label: '2 km away' },
  { mode: 'device', label: 'Real' },
];

// Fixed colours, so that the bar reads as a tool and not as part of the app.
const colors = { bar: '#1F2329', selected: '#454C57', text: '#B8C0CC', selectedText: '#FFFFFF' };
const HIT_SLOP = { top: 10, bottom: 10 };

interface LocationSwitchProps {
  mode: LocationMode;
  onChange: (mode: LocationMode) => void;
  onHide: () => void;
}

export function LocationSwitch({ mode, onChange, onHide }: LocationSwitchProps): ReactNode {
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.safeArea}>
      <View role="toolbar" aria-label="Development tools" style={styles.bar}>
        <MapPin aria-hidden color={colors.text} size={13} />
        <Text style={styles.text}>Dev</Text>
        <View role="radiogroup" aria-label="Simulated location" style={styles.options}>
          {options.map((option) => (
            <Tappable
              key={option.mode}
              role="radio"
              aria-checked={option.mode === mode}
              hitSlop={HIT_SLOP}
              onPress={() => onChange(option.mode)}
              style={[styles.button, option.mode === mode && styles.selectedButton]}
            >
              <Text style={[styles.text, option.mode === mode && styles.selectedText]}>{option.label}</Text>
            </Tappable>
          ))}
        </View>
        <Tappable
          label="Hide until the next launch"
          hitSlop={HIT_SLOP}
          onPress={onHide}
          style={styles.button}
        >
          <X aria-hidden color={colors.text} size={14} />
        </Tappable>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  safeArea: { backgroundColor: colors.bar },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 12, paddingVertical: 3 },
  options: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  button: { minHeight: 24, justifyContent: 'center', paddingHorizontal: 10, borderRadius: 12 },
  selectedButton: { backgroundColor: colors.selected },
  text: { color: colors.text, fontSize: 12, fontWeight: '500' },
  selectedText: { color: colors.selectedText },
});
