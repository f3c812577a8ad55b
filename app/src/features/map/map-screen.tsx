import { type ReactNode, useState } from 'react';
import type { Screens } from '../../shell';
import { Banner } from '../../ui';
import { BuildingList } from '../buildings/buildings-screen';
import { useBuilding } from '../buildings/queries';
import { MapExplorer } from './map-explorer';
import { useBaseMap } from './use-base-map';

export function MapScreen(params: Screens['Map']): ReactNode {
  const [viewFailed, setViewFailed] = useState(false);
  const { failed: downloadFailed } = useBaseMap();
  const selected = useBuilding(params.building);
  if (!viewFailed && !downloadFailed) return <MapExplorer {...params} onFail={() => setViewFailed(true)} />;
  return (
    <BuildingList
      key={selected?.id}
      initialQuery={selected?.name}
      banner={<Banner tone="warning" message="The map couldn't load, so here is the building list." />}
    />
  );
}
