import type { ContentType } from '@campus/core/content/content-type';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { ContentName } from './content-table';

/** A content type as a feature hands it to the console's endpoints. */
export interface StoredContent {
  type: ContentType<ContentName>;
  /** Runs inside the transaction of each change that an editor makes to a record. An `ApiError` refuses it. */
  afterChange?: (context: Context, transaction: Db) => Promise<void>;
  /** The key that an import would give the record, so that one made by hand is not doubled by a later file. */
  keyOf?(fields: object): string;
  /** Migrations make its records. Editors change them, but neither add nor delete any. */
  fixed?: boolean;
}
