import type { ContentType } from '@campus/core/content/content-type';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { ContentName } from './content-table';

/** A content type as a feature hands it to the console's endpoints. */
export interface StoredContent {
  type: ContentType<ContentName>;
  /** Runs inside the transaction of each change that an editor makes to a record. */
  afterChange?: (context: Context, transaction: Db, id: string) => Promise<void>;
}
