import type { Feature } from '../../feature';
import { eraseExpiredUploads } from './erase-uploads';
import { createUploadRoutes } from './routes';
import { createUploadTables } from './tables';

export const uploads: Feature = {
  migrations: { '0702-uploads': { up: createUploadTables } },
  routes: createUploadRoutes,
  jobs: [{ name: 'erase_expired_uploads', repeats: 'hourly', run: eraseExpiredUploads }],
};
