import { flagContent } from '@campus/core/features/config/contract';
import { editingEndpoints } from '@campus/core/features/editing/contract';
import type { StoredContent } from '../../content/stored-content';
import type { Context } from '../../context';
import type { Feature } from '../../feature';
import type { Editor } from '../../http/gate';
import { route, type Route } from '../../http/route';
import { actOnEntries, createEntry, inChange, restoreEntry, saveEntry } from './change-entries';
import { type Editing, startEditing } from './editing';
import { exportEntries } from './export-entries';
import { listEntries, readEntry, readRevisions } from './read-entries';

type Work<I, O> = (editing: Editing, input: I) => Promise<O>;
type Handler<I, O> = (call: { editor: Editor; input: I }) => Promise<O>;

function routesOf(context: Context, content: StoredContent): Route[] {
  const endpoints = editingEndpoints(content.type);
  const reading =
    <I, O>(work: Work<I, O>): Handler<I, O> =>
    ({ editor, input }) =>
      work(startEditing(context, content, editor), input);
  const changing = <I, O>(work: Work<I, O>): Handler<I, O> =>
    reading((editing, input) => inChange(editing, (change) => work(change, input)));

  const routes = [
    route(endpoints.list, reading(listEntries)),
    route(
      endpoints.get,
      reading((editing, { id }) => readEntry(editing, id)),
    ),
    route(
      endpoints.history,
      reading(async (editing, { id }) => ({
        items: [await readEntry(editing, id), ...(await readRevisions(editing, id))],
      })),
    ),
    route(endpoints.save, changing(saveEntry)),
    route(endpoints.restore, changing(restoreEntry)),
  ];
  if (content.fixed) return routes;
  return [
    ...routes,
    route(endpoints.export, reading(exportEntries)),
    route(endpoints.create, changing(createEntry)),
    route(endpoints.act, changing(actOnEntries)),
  ];
}

export const editing: Feature = {
  content: [{ type: flagContent, fixed: true }],
  routes: (context) =>
    context.features.flatMap(({ content = [] }) => content).flatMap((content) => routesOf(context, content)),
};
