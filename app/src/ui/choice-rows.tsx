import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Icon } from './icon';
import { Row } from './row';

export function ChoiceRows<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Row
            key={String(option.value)}
            title={option.label}
            detail={option.detail}
            icon={option.icon}
            control={{ role: 'radio', 'aria-checked': chosen }}
            onPress={() => onChange(option.value)}
            trailing={
              <Icon icon={chosen ? CircleCheck : Circle} tone={chosen ? 'brand' : 'muted'} size={22} />
            }
          />
        );
      })}
    </View>
  );
}
