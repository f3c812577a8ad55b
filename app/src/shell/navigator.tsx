import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode, startTransition, useMemo, useState } from 'react';
import { useCampus, useDevice } from '../data';
import { useIsWide, useTheme } from '../ui';
import { Backgrounds } from './backgrounds';
import { useFeatures } from './host';
import { createRouter, RouterContext, useRouter } from './router';
import { ScreenHost } from './screen-host';
import { TabBar } from './tab-bar';
import { type Tab, tabs, tabStartingAt } from './tabs';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function TabStack({ tab }: { tab: Tab }): ReactNode {
  const screens = Object.entries(useRouter().screens).filter(
    ([name]) => (tabStartingAt(name) ?? tab) === tab,
  );
  const animation = useTheme().reducedMotion ? 'none' : 'default';
  return (
    <Stack.Navigator
      initialRouteName={screens.some(([name]) => name === tab.screen) ? tab.screen : 'NotFound'}
      screenOptions={{ headerShown: false, animation }}
    >
      {screens.map(([name, definition]) => (
        <Stack.Screen key={name} name={name} options={{ title: definition.title }}>
          {(props) => <ScreenHost {...props} definition={definition} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}

// Memoized, because a render of the tabs renders every mounted screen.
const TabNavigator = memo(function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'left' : 'bottom' }}
    >
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.stack} name={tab.stack}>
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
});

function useNavigationTheme(): Theme {
  const { dark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
    }),
    [dark, colors],
  );
}

export function Navigator(): ReactNode {
  const features = useFeatures();
  const { serverUrl } = useDevice();
  const { shortName } = useCampus().campus;
  const [router] = useState(() => createRouter(features, serverUrl));
  const { container, linking } = router;
  const [ready, setReady] = useState(false);
  return (
    <RouterContext value={router}>
      <NavigationContainer
        ref={container}
        linking={linking}
        theme={useNavigationTheme()}
        documentTitle={{ formatter: (options) => [options?.title, shortName].filter(Boolean).join(' · ') }}
        onReady={() => startTransition(() => setReady(true))}
      >
        <TabNavigator />
        {ready && <Backgrounds />}
      </NavigationContainer>
    </RouterContext>
  );
}
