import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactNode } from 'react';
import { Loaded, useGo } from '../../shell';
import { EmptyState, Screen } from '../../ui';
import { useTimetable } from './use-timetable';

/** A detail screen while the timetable loads, or when it lacks the requested route or stop. */
export function MissingFromTimetable({ message }: { message: string }): ReactNode {
  const go = useGo();
  return (
    <Screen>
      <Loaded query={useTimetable()}>
        {() => (
          <EmptyState
            icon={BusFront}
            message={message}
            action={{ label: 'See all routes', onPress: () => go('Shuttles') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
