import type { ImportKind } from '../../imports/import-kind';
import { previewDepartures } from './preview-departures';
import { storeTimetable } from './store-timetable';

export const shuttlesImport: ImportKind = {
  name: 'shuttles',
  area: 'shuttles',
  formats: 'GTFS (.zip)',
  preview: previewDepartures,
  store: storeTimetable,
};
