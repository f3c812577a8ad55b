import { hasCode } from '@campus/core/api/errors';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { Query } from '../data';
import { useSignIn } from '../session';
import { EmptyState, Skeleton } from '../ui';
import { LastUpdated } from './last-updated';

function Failure({ error, retry }: { error: Error; retry: () => unknown }): ReactNode {
  const signIn = useSignIn();
  if (hasCode(error, 'unauthenticated')) {
    return (
      <EmptyState
        icon={Lock}
        message="Your session has ended"
        action={{ label: 'Sign in again', onPress: signIn }}
      />
    );
  }
  if (hasCode(error, 'forbidden')) return <EmptyState icon={Lock} message={error.message} />;
  if (hasCode(error, 'not_found')) return <EmptyState icon={SearchX} message={error.message} />;
  return (
    <EmptyState
      icon={CloudOff}
      message="Unavailable"
      detail={error.message}
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}

interface LoadedProps<T> {
  query: Query<T>;
  children: (data: T) => ReactNode;
}

/** The one view of a query's states. Content stays for as long as there is a copy of it. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactNode {
  if (query.data === undefined)
    return query.error ? <Failure error={query.error} retry={query.refetch} /> : <Skeleton />;
  return (
    <>
      <LastUpdated query={query} />
      {children(query.data)}
    </>
  );
}
