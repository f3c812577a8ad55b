import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useIsFirstLaunch } from '../session';
import { Icon, radius, space, Text, useColors, useIsWide } from '../ui';
import { APP_PATH, useRouter } from './router';
import { type Tab, tabs } from './tabs';

const isWeb = Platform.OS === 'web';

function TabButton({
  tab,
  current,
  onPress,
}: {
  tab: Tab;
  current: boolean;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();
  const href = APP_PATH + useRouter().pathOf({ name: tab.screen });
  const tone = current ? 'brand' : 'muted';
  return (
    <Pressable
      {...(isWeb
        ? { role: 'link', href, 'aria-current': current && 'page' }
        : { role: 'tab', 'aria-selected': current })}
      // iOS has no trait for this role, so VoiceOver would not call it a tab.
      aria-valuetext={Platform.select({ ios: 'tab' })}
      aria-label={tab.screen}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.screen}
      onPress={(event) => {
        if (isWeb) event.preventDefault();
        onPress();
      }}
      style={[styles.tab, !useIsWide() && styles.sharingWidth]}
    >
      {({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => (
        <>
          <View
            style={[
              styles.pill,
              (pressed || hovered) && { backgroundColor: colors.fill },
              current && { backgroundColor: colors.tint },
            ]}
          >
            <Icon icon={tab.icon} tone={tone} size={22} />
          </View>
          <Text kind="caption" tone={tone} bold={current} allowFontScaling={false} style={styles.label}>
            {tab.screen}
          </Text>
        </>
      )}
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const wide = useIsWide();
  const [homeStack] = state.routes;
  const atHome =
    state.index === 0 && homeStack && (getFocusedRouteNameFromRoute(homeStack) ?? 'Home') === 'Home';
  // Home is the persona picker until one is picked.
  if (useIsFirstLaunch() && atHome) return null;

  function press({ stack }: Tab, index: number): void {
    // The stack hears this, and goes back to its first screen if its tab is the current one.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(stack);
  }

  return (
    <View
      role={isWeb ? 'navigation' : 'tablist'}
      style={[
        {
          backgroundColor: colors.card,
          borderColor: colors.line,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
        wide
          ? [styles.rail, { paddingTop: insets.top + space.xl }]
          : [styles.bar, { paddingRight: insets.right }],
      ]}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.stack}
          tab={tab}
          current={index === state.index}
          onPress={() => press(tab, index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  rail: { gap: space.xs, borderRightWidth: StyleSheet.hairlineWidth },
  tab: { alignItems: 'center', gap: 2, paddingVertical: space.sm, paddingHorizontal: space.lg },
  sharingWidth: { flex: 1, paddingHorizontal: 0 },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  // Five labels share the width, so they keep their size, as in the systems' own tab bars.
  label: { fontSize: 12, lineHeight: 16 },
});
