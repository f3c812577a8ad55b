import { type ParamListBase, useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useMemo, useState } from 'react';
import { useRuntime } from '../data';
import { type Frame, Screen, ScreenFrame } from '../ui';
import { CrashBoundary } from './crash-boundary';
import type { ScreenDefinition } from './feature';
import { FocusKeeper } from './focus-keeper';
import { Guarded } from './guarded';
import { Loaded } from './loaded';
import { ScreenInsets } from './screen-insets';
import { tabStartingAt } from './tabs';
import { useLazy } from './use-lazy';

interface ScreenHostProps extends NativeStackScreenProps<ParamListBase> {
  definition: ScreenDefinition;
}

function LazyScreen({ definition, route }: Omit<ScreenHostProps, 'navigation'>): ReactNode {
  const code = useLazy(route.name, definition);
  if (code.data) return <code.data.loaded {...route.params} />;
  return <Screen>{code.error && <Loaded query={code}>{() => null}</Loaded>}</Screen>;
}

/** Puts a feature's screen behind its guard, and tells it its title and its way back. */
export function ScreenHost({ definition, route, navigation }: ScreenHostProps): ReactNode {
  const { invalidate, clock, device } = useRuntime();
  const focused = useIsFocused();
  // The screen beneath a link's target costs nothing until someone goes back to it.
  const [visited, setVisited] = useState(focused);
  if (focused && !visited) setVisited(true);

  const frame = useMemo(
    (): Frame => ({
      title: definition.title,
      goBack: tabStartingAt(route.name) ? undefined : () => navigation.goBack(),
      onTitle: (title) => navigation.setOptions({ title }),
      refresh() {
        clock.set(device.now());
        return invalidate();
      },
    }),
    [definition, route.name, navigation, invalidate, clock, device],
  );

  return (
    <ScreenFrame value={frame}>
      <ScreenInsets>
        <FocusKeeper focused={focused}>
          <CrashBoundary name={route.name} Frame={Screen}>
            {visited && (
              <Guarded guard={definition}>
                <LazyScreen definition={definition} route={route} />
              </Guarded>
            )}
          </CrashBoundary>
        </FocusKeeper>
      </ScreenInsets>
    </ScreenFrame>
  );
}
