// Run with `npx tsx dev/sample-campus/map/redraw.ts` after changing the drawing.
import { convertOsm } from '@campus/server/features/map/convert-osm';
import { writeBaseMap } from '@campus/server/features/map/map-file';
import { withFile } from '../../import-text';
import { sampleCampusDirectory } from '../../sample-server';
import { campusOsm } from './campus-osm';

await writeBaseMap(sampleCampusDirectory, await withFile('campus.osm', campusOsm(), convertOsm));
