import type { ReactNode } from 'react';
import { useOnline } from '../data';
import type { Pagination } from '../data/use-pages';
import { Button, Status } from '../ui';

/** The footer of a paged list. Scrolling loads the next page too; this serves keyboards and retries. */
export function LoadMore({ pagination, label }: { pagination: Pagination; label: string }): ReactNode {
  const { hasMore, isLoadingMore, loadMoreError, loadMore } = pagination;
  const isOnline = useOnline();
  if (!hasMore) return null;
  return (
    <>
      {isOnline && loadMoreError && <Status message={loadMoreError.message} />}
      <Button
        kind="secondary"
        label={label}
        busy={isLoadingMore}
        disabledBecause={!isOnline && 'Connect to see more'}
        onPress={loadMore}
      />
    </>
  );
}
