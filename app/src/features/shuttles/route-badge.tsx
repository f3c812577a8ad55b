import type { ShuttleRoute } from '@campus/core/features/shuttles/contract';
import { abbreviateRoute } from '@campus/core/features/shuttles/route-name';
import { getContrast } from 'color2k';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';

const BADGE_SIZE = 36;
const MIN_TEXT_CONTRAST = 4.5;

/** Decorative: the route's name is always in the adjacent text. */
export function RouteBadge({ route }: { route: ShuttleRoute }): ReactNode {
  const text = abbreviateRoute(route);
  const color = getContrast(route.color, 'white') >= MIN_TEXT_CONTRAST ? 'white' : 'black';
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: route.color }]}>
      <Text
        bold
        centered
        lines={1}
        allowFontScaling={false}
        style={[styles.text, text.length > 2 && styles.longText, { color }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: BADGE_SIZE, paddingHorizontal: 2, borderRadius: 10 },
  text: { fontSize: 16, lineHeight: BADGE_SIZE },
  longText: { fontSize: 11 },
});
