import { MINUTE } from '@campus/core/campus-time';
import type { Building } from '@campus/core/features/buildings/contract';
import { formatDistance } from '@campus/core/features/map/format-distance';
import type { WalkingRoute } from '@campus/core/features/map/walking-route';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { useCampus, useDevice, useNow, usePreference } from '../../../data';
import { useGoBack, ZoneNote } from '../../../shell';
import { Button, ButtonRow, Card, SheetPanel, SwitchRow, useAnnounce } from '../../../ui';
import { avoidStepsPreference } from '../use-walk';
import { ErrorBanner } from './error-banner';
import { RouteSteps } from './route-steps';
import type { Directions } from './use-directions';

function useRouteSummary(route: WalkingRoute | undefined): { title: string; subtitle?: string } | undefined {
  const { campus, format } = useCampus();
  const now = useNow();
  if (!route) return undefined;
  if (route.minutes === 0) return { title: "You're there" };
  return {
    title: `${route.minutes} min walk`,
    subtitle: `${formatDistance(route.metres, campus.locale)} · Arrive ${format.time(now + route.minutes * MINUTE)}`,
  };
}

function getTitleWithoutRoute({ start, error }: Directions): string {
  if (!error) return 'Finding your way…';
  return start || error === 'no-map' ? 'No campus route' : 'Where are you starting?';
}

interface DirectionsPanelProps {
  directions: Directions;
  destination: Building;
  onChooseOrigin: () => void;
}

export function DirectionsPanel({
  directions,
  destination,
  onChooseOrigin,
}: DirectionsPanelProps): ReactNode {
  const { route, error } = directions;
  const { links } = useDevice();
  const goBack = useGoBack();
  const [avoidSteps, setAvoidSteps] = usePreference(avoidStepsPreference);
  const [showTurns, setShowTurns] = useState(false);
  const summary = useRouteSummary(route) ?? { title: getTitleWithoutRoute(directions) };

  useAnnounce(summary.title);

  return (
    <SheetPanel {...summary} onClose={goBack}>
      {route && <ZoneNote />}
      {error && <ErrorBanner error={error} avoidSteps={avoidSteps} />}
      <ButtonRow>
        {route ? (
          <Button
            kind="secondary"
            small
            label={showTurns ? 'Hide turns' : 'Show turns'}
            icon={List}
            onPress={() => setShowTurns(!showTurns)}
          />
        ) : (
          <Button kind="secondary" small label="Choose a start" onPress={onChooseOrigin} />
        )}
        <Button
          kind={error ? 'primary' : 'secondary'}
          small
          label="Open in Maps"
          icon={ArrowUpRight}
          onPress={() => links.openMaps(destination)}
        />
      </ButtonRow>
      {route && showTurns && <RouteSteps route={route} destinationName={destination.name} />}
      {(route || error === 'no-path') && (
        <Card>
          <SwitchRow
            title="Avoid steps"
            detail={route?.hasSteps ? 'This route has steps' : 'As far as the map records them'}
            value={avoidSteps}
            onChange={setAvoidSteps}
          />
        </Card>
      )}
    </SheetPanel>
  );
}
