import { newsContent } from '@campus/core/features/news/content';
import type { Feature } from '../../feature';
import { findStaleNews } from './findings';
import { newsImport } from './import-news';
import { newsRoutes } from './routes';
import { createNews } from './tables';

export const news: Feature = {
  migrations: { '0301-news': { up: createNews } },
  routes: newsRoutes,
  content: [{ type: newsContent }],
  importKinds: [newsImport],
  findings: findStaleNews,
};
