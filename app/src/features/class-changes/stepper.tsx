import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Inline, LiveText, radius, Stack, Text, useAnnounce, useColors } from '../../ui';

interface Step {
  /** Such as "An hour". */
  name: string;
  size: number;
}

interface StepperProps {
  label: string;
  value: string;
  smallStep: Step;
  largeStep: Step;
  onStep: (amount: number) => void;
  error?: string;
}

export function Stepper({ label, value, smallStep, largeStep, onStep, error }: StepperProps): ReactNode {
  const colors = useColors();
  useAnnounce(error);
  return (
    <Stack gap="xs" role="group" aria-label={label}>
      <Text kind="detail" bold>
        {label}
      </Text>
      <Inline gap="none" style={[styles.box, { borderColor: error ? colors.danger : colors.muted }]}>
        <IconButton
          label={`${largeStep.name} earlier`}
          icon={ChevronsLeft}
          onPress={() => onStep(-largeStep.size)}
        />
        <IconButton
          label={`${smallStep.name} earlier`}
          icon={ChevronLeft}
          onPress={() => onStep(-smallStep.size)}
        />
        <Stack grow>
          <LiveText centered tabular>
            {value}
          </LiveText>
        </Stack>
        <IconButton
          label={`${smallStep.name} later`}
          icon={ChevronRight}
          onPress={() => onStep(smallStep.size)}
        />
        <IconButton
          label={`${largeStep.name} later`}
          icon={ChevronsRight}
          onPress={() => onStep(largeStep.size)}
        />
      </Inline>
      {!!error && (
        <Text kind="detail" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ box: { borderWidth: 1, borderRadius: radius.control, padding: 1 } });
