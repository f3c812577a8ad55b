import { editingEndpoints } from '@campus/core/features/editing/contract';
import type { Page } from '../shell/feature';
import type { Definition, Resource } from './definition';
import { EditorPage } from './editor/editor-page';
import { ListPage } from './list/list-page';

/** Makes a content type's pages from its list row and its inputs. */
export function contentResource<Fields extends object>(definition: Definition<Fields>): Page {
  const { type, title, icon, singular } = definition;
  const resource = { ...definition, endpoints: editingEndpoints(type) } as unknown as Resource;
  return {
    path: type.name,
    title,
    icon,
    access: type.access,
    Component: () => <ListPage resource={resource} />,
    content: { type, singular, Editor: () => <EditorPage resource={resource} /> },
  };
}
