import { writeCsv } from '@campus/server/imports/table/write-csv';
import { listBuildings } from '@campus/core/features/buildings/contract';
import { type BuildingCode, sampleBuilding } from '../../dev/sample-campus/buildings/list';
import type { TestCampus } from '../support/campus';

const headers = [
  'Code',
  'Name',
  'Lat',
  'Lng',
  'Kinds',
  'Weekly hours',
  'Aliases',
  'Departments',
  'Accessibility',
];

/** The name and the position are the sample campus's, so the building is on its base map. */
function createRow(code: BuildingCode, ...details: string[]) {
  const { name, lat, lng } = sampleBuilding(code);
  return [code, name, lat, lng, ...details];
}

/** Imports four buildings, and returns their ids by code. */
export async function seedMapBuildings(campus: TestCampus) {
  const rows = [
    createRow('LIB', 'library', 'Mon-Fri 8am-10pm', 'The Stacks', 'Writing Center', 'Ramp at the east door'),
    createRow('SCI', '', '', '', 'Neuroscience', ''),
    createRow('DINE', 'dining', 'Daily 7am-8pm', '', '', ''),
    createRow('UNION', 'dining', 'Fri 22:00-03:00', '', '', ''),
  ];
  await campus.import('buildings', 'buildings.csv', writeCsv([headers, ...rows]));
  const { items } = await campus.guest(listBuildings, {});
  return Object.fromEntries(items.map(({ code, id }) => [code, id]));
}
