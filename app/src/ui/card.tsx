import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from './colors';
import { Icon, IconDisc, type IconShape } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useColors } from './theme';

const InCard = createContext(false);

/** States such as "empty" are drawn smaller inside a card. */
export const useInCard = (): boolean => use(InCard);

interface CardProps {
  title?: string;
  icon?: IconShape;
  tone?: Tone;
  /** Makes the header tappable, or the whole card where it has no title. */
  onPress?: () => unknown;
  label?: string;
  /** For free content. Rows bring their own padding. */
  padded?: boolean;
  children?: ReactNode;
}

function CardHeader({ title, icon, tone = 'brand', onPress, label }: CardProps): ReactNode {
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <Text kind="strong" tone={icon && tone} heading={2} style={styles.title}>
        {title}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.header}>{content}</View>;
  return (
    <Tappable label={label ?? title} onPress={onPress} style={styles.header}>
      {content}
      <Icon icon={ChevronRight} size={18} />
    </Tappable>
  );
}

export function Card(props: CardProps): ReactNode {
  const { title, onPress, label, padded, children } = props;
  const colors = useColors();
  const surface = [styles.card, { backgroundColor: colors.card, borderColor: colors.line }];
  const body = (
    <View
      style={padded ? [styles.padded, !!title && styles.underHeader] : !title && styles.hidingFirstDivider}
    >
      <InCard value>{children}</InCard>
    </View>
  );
  if (title) {
    return (
      <View role="region" aria-label={title} style={surface}>
        <CardHeader {...props} />
        {body}
      </View>
    );
  }
  return onPress ? (
    <Tappable label={label} onPress={onPress} style={surface}>
      {body}
    </Tappable>
  ) : (
    <View style={surface}>{body}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
  padded: { padding: space.lg, gap: space.md },
  underHeader: { paddingTop: 0 },
  hidingFirstDivider: { marginTop: -StyleSheet.hairlineWidth },
});
