import { buildingContent } from '@campus/core/features/buildings/content';
import { describeBuilding, kindNames } from '@campus/core/features/buildings/kind-names';
import BuildingIcon from '@mui/icons-material/AccountBalanceOutlined';
import { contentResource } from '../../content/content-resource';
import { choiceFilter } from '../../content/filters';
import type { Feature } from '../../shell/feature';
import { BuildingForm } from './building-form';

export const buildings: Feature = {
  pages: [
    contentResource({
      type: buildingContent,
      title: 'Buildings',
      singular: 'building',
      icon: BuildingIcon,
      description:
        'Pins on the map, with their hours. Classes and events link to them by code, name or nickname.',
      row: (building) => ({
        title: building.name,
        details: [describeBuilding(building), building.weeklyHours.length === 0 && 'No weekly hours'],
        picture: building.photoUrl ?? null,
      }),
      sort: { field: 'name', order: 'ASC' },
      filters: [choiceFilter('Kind', 'kinds', kindNames)],
      defaults: () => ({ aliases: [], kinds: [], weeklyHours: [], closures: [], departments: [] }),
      uploadKind: 'buildings',
      Form: BuildingForm,
    }),
  ],
};
