import type { ContentType } from '@campus/core/content/content-type';
import { useResourceContext } from 'react-admin';
import { usePages } from '../shell/use-pages';

/** The content type of the current page, if `contentResource` defines that page. */
export function useContentType(): ContentType | undefined {
  const pagePath = useResourceContext();
  return usePages().find(({ path }) => path === pagePath)?.content?.type;
}
