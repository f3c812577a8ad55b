import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from './colors';
import { Divider } from './divider';
import { Icon, IconDisc, type IconShape } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { scaleWithText, Text } from './text';
import { space } from './theme';

const MIN_TITLE_WIDTH = 108;

export interface RowProps {
  title: string;
  detail?: string | null;
  icon?: IconShape;
  tone?: Tone;
  leading?: ReactNode;
  /** Like `leading`, but it moves above the title when large text leaves too little width. */
  leadingText?: ReactNode;
  /** A time or an amount, at the end of the row. */
  value?: string | null;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  /** A second control, beside the row's own target. */
  action?: ReactNode;
  onPress?: () => unknown;
  label?: string;
  /** The most lines that the title and the detail may each take. */
  lines?: number;
  /** It leads out of the app. */
  external?: boolean;
  /** Makes the row a switch or a radio button. */
  control?: Pick<TappableProps, 'role' | 'aria-checked'>;
  /** Badges and the like, under the detail. */
  children?: ReactNode;
}

function RowContent({
  title,
  detail,
  icon,
  tone,
  leading,
  leadingText,
  value,
  trailing,
  action,
  onPress,
  lines,
  external,
  children,
}: RowProps): ReactNode {
  const leadsOn = onPress && !trailing && !action && !value;
  return (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.middle}>
        {leadingText}
        <View style={[styles.texts, { flexBasis: scaleWithText(MIN_TITLE_WIDTH) }]}>
          <Text kind="strong" tone={tone} lines={lines}>
            {title}
          </Text>
          {!!detail && (
            <Text kind="detail" tone="muted" lines={lines}>
              {detail}
            </Text>
          )}
          {children}
        </View>
        {!!value && <Text tabular>{value}</Text>}
        {trailing}
      </View>
      {leadsOn && <Icon icon={external ? ArrowUpRight : ChevronRight} size={18} />}
    </>
  );
}

export function Row(props: RowProps): ReactNode {
  const { onPress, label, action, control } = props;
  const style = [styles.content, !!action && styles.beforeAction];
  return (
    <View>
      <Divider />
      <View style={styles.row}>
        {onPress ? (
          <Tappable {...control} label={label} onPress={onPress} style={style}>
            <RowContent {...props} />
          </Tappable>
        ) : (
          <View {...(label && { accessible: true, role: 'group', 'aria-label': label })} style={style}>
            <RowContent {...props} />
          </View>
        )}
        {!!action && <View style={[styles.row, styles.action]}>{action}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beforeAction: { paddingRight: space.xs },
  action: { paddingRight: space.sm },
  // With large text, the value drops below the title rather than squeezing it.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  // Yoga ignores the flexBasis of a sole child that both grows and shrinks, and then never wraps.
  texts: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-start', gap: 2 },
});
