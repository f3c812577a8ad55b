import type { Instant } from '@campus/core/campus-time';
import type { ContentType } from '@campus/core/content/content-type';
import type { Values } from '@campus/core/content/entry';
import type { editingEndpoints } from '@campus/core/features/editing/contract';
import type { ComponentType } from 'react';
import type { Campus } from '../data/use-campus';
import type { Page } from '../shell/feature';
import type { Tone } from '../ui/status-chip';
import type { Filter } from './filters';

/** A record in two lines. */
interface Row {
  title: string;
  /** Blank ones are left out. */
  details: (string | false | null | undefined)[];
  /** Null keeps the place of a picture that this record lacks. */
  picture?: string | null;
  /** Something to notice, such as "Cancelled". */
  badge?: { label: string; tone: Tone } | false | null;
}

export interface Definition<Fields extends object> extends Pick<Page, 'title' | 'icon'> {
  type: ContentType<string, Fields>;
  /** In lower case, such as "article". */
  singular: string;
  description?: string;
  row: (record: Fields & { id: string }, campus: Campus) => Row;
  sort?: { field: (keyof Fields & string) | 'updatedAt'; order: 'ASC' | 'DESC' };
  filters?: Filter[];
  defaults?: (now: Instant, campus: Campus) => Partial<NoInfer<Fields>>;
  /** The kind of import that brings these in. */
  uploadKind?: string;
  /** The inputs alone. The type's schema validates them. */
  Form: ComponentType;
  /** Shown beside a saved record. */
  Aside?: ComponentType<{ record: NoInfer<Fields> & { id: string } }>;
}

/** A definition as the kit's parts see it, whatever its fields. */
export interface Resource extends Definition<Values> {
  endpoints: ReturnType<typeof editingEndpoints>;
}
