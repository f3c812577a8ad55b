import { flagContent } from '@campus/core/features/config/contract';
import { editingEndpoints } from '@campus/core/features/editing/contract';
import type { StoredContent } from '../../content/stored-content';
import type { Context } from '../../context';
import { type Feature, listContent } from '../../feature';
import type { Editor } from '../../http/gate';
import { route, type Route } from '../../http/route';
import { actOnEntries, createEntry, inChange, restoreEntry, saveEntry } from './change-entries';
import { type Editing, startEditing } from './editing';
import { exportEntries } from './export-entries';
import { listEntries, readEntry, readRevisions } from './read-entries';

function createEditingRoutes(context: Context, content: StoredContent): Route[] {
  const endpoints = editingEndpoints(content.type);
  const editAs = (editor: Editor): Editing => startEditing(context, content, editor);

  const routes = [
    route(endpoints.list, ({ editor, input }) => listEntries(editAs(editor), input)),
    route(endpoints.get, ({ editor, input }) => readEntry(editAs(editor), input.id)),
    route(endpoints.history, async ({ editor, input: { id } }) => ({
      items: [await readEntry(editAs(editor), id), ...(await readRevisions(editAs(editor), id))],
    })),
    route(endpoints.save, ({ editor, input }) =>
      inChange(editAs(editor), (change) => saveEntry(change, input)),
    ),
    route(endpoints.restore, ({ editor, input }) =>
      inChange(editAs(editor), (change) => restoreEntry(change, input)),
    ),
  ];
  if (content.fixed) return routes;
  return [
    ...routes,
    route(endpoints.export, ({ editor, input }) => exportEntries(editAs(editor), input)),
    route(endpoints.create, ({ editor, input }) =>
      inChange(editAs(editor), (change) => createEntry(change, input)),
    ),
    route(endpoints.act, ({ editor, input }) =>
      inChange(editAs(editor), (change) => actOnEntries(change, input)),
    ),
  ];
}

export const editing: Feature = {
  content: [{ type: flagContent, fixed: true }],
  routes: (context) =>
    listContent(context.features).flatMap((content) => createEditingRoutes(context, content)),
};
