import type { Feature } from '../../feature';
import { classChangeRoutes } from './routes';

export const classChanges: Feature = { routes: classChangeRoutes };
