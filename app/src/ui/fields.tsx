import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Stack } from './layout';
import { useAnnounce } from './status';
import { Text, textStyles } from './text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';

const LONGEST_SEARCH = 100;

interface FieldProps extends Omit<TextInputProps, 'onChange' | 'style'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

interface InputProps extends FieldProps {
  border: 'line' | 'muted' | 'danger';
  before?: ReactNode;
  after?: ReactNode;
}

function Input({ label, onChange, border, before, after, onFocus, onBlur, ...rest }: InputProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const ring = focused && { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` };
  return (
    <View style={[styles.box, { backgroundColor: colors.card, borderColor: colors[border] }, ring]}>
      {before}
      <TextInput
        {...rest}
        aria-label={label}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={colors.muted}
        style={[styles.input, rest.multiline && styles.multiline, { color: colors.text }]}
      />
      {after}
    </View>
  );
}

export function SearchField(props: FieldProps): ReactNode {
  const { label, value, onChange } = props;
  return (
    <Input
      role="searchbox"
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={LONGEST_SEARCH}
      {...props}
      border="line"
      before={<Icon icon={Search} />}
      after={
        value !== '' && <IconButton label="Clear search" icon={X} tone="muted" onPress={() => onChange('')} />
      }
    />
  );
}

export function TextField({
  error,
  hint,
  ...field
}: FieldProps & { error?: string; hint?: string }): ReactNode {
  const note = error ?? hint;
  useAnnounce(error);
  return (
    <Stack gap="xs">
      <Text kind="detail" bold aria-hidden>
        {field.label}
      </Text>
      <Input {...field} aria-invalid={!!error} accessibilityHint={note} border={error ? 'danger' : 'muted'} />
      {!!note && (
        <Text kind="detail" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </Stack>
  );
}

const { fontFamily, fontSize } = textStyles.body;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // The box shows the focus, so the input inside it needs no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET + 2,
    paddingRight: space.sm,
    fontFamily,
    fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * TOUCH_TARGET, paddingVertical: space.md, verticalAlign: 'top' },
});
