import { type Grants, grantsAllow } from '@campus/core/access';
import { shapeOf } from '@campus/core/content/fill-blanks';
import type { Finding } from '@campus/core/content/finding';
import { listFindings } from '@campus/core/features/data-health/contract';
import type { Context } from '../../context';
import { listContent } from '../../feature';
import { route, type Route } from '../../http/route';
import { createAliasRoutes } from './aliases';
import { collectFindings } from './collect-findings';

export function createDataHealthRoutes(context: Context): Route[] {
  const aliasedContent = listContent(context.features).filter(
    ({ type }) => 'aliases' in shapeOf(type.fields),
  );

  /** An editor who can add the alias sees the finding even if it belongs to another area. */
  function canSeeFinding(editor: Grants, { area, alias }: Finding): boolean {
    if (grantsAllow(editor, area ? `editor:${area}` : 'admin')) return true;
    return aliasedContent.some(({ type }) => type.name === alias?.type && grantsAllow(editor, type.access));
  }

  return [
    route(listFindings, async ({ editor }) => {
      const { items, complete } = await collectFindings(context);
      return { items: items.filter((finding) => canSeeFinding(editor, finding)), complete };
    }),
    ...aliasedContent.flatMap((content) => createAliasRoutes(context, content)),
  ];
}
