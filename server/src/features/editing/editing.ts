import type { Instant } from '@campus/core/campus-time';
import { type RawBuilder, sql } from 'kysely';
import type { StoredContent } from '../../content/stored-content';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Editor } from '../../http/gate';

/** One editor at work on one content type. */
export interface Editing {
  context: Context;
  content: StoredContent;
  editor: Editor;
  /** The transaction, during a change. */
  db: Db;
  now: Instant;
  table: RawBuilder<unknown>;
}

export function startEditing(context: Context, content: StoredContent, editor: Editor): Editing {
  return {
    context,
    content,
    editor,
    db: context.db,
    now: context.clock.now(),
    table: sql.table(content.type.name),
  };
}
