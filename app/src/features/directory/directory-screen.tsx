import { type DirectoryEntry, isSearchable, MAX_RESULTS } from '@campus/core/features/directory/contract';
import { formatMatchCount } from '@campus/core/plural';
import BookUser from 'lucide-react-native/icons/book-user';
import Landmark from 'lucide-react-native/icons/landmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { Loaded, useGo } from '../../shell';
import { Avatar, EmptyState, ListScreen, Row, SearchField, Status } from '../../ui';
import { describeEntry, useDirectorySearch } from './use-directory-search';

function EntryRow({ entry }: { entry: DirectoryEntry }): ReactNode {
  const go = useGo();
  return (
    <Row
      title={entry.name}
      detail={describeEntry(entry)}
      icon={entry.kind === 'department' ? Landmark : undefined}
      leading={<Avatar name={entry.name} />}
      onPress={() => go('Contact', { id: entry.id })}
    />
  );
}

const renderEntry = (entry: DirectoryEntry): ReactNode => <EntryRow entry={entry} />;

function describeResultCount(count: number): string {
  if (count >= MAX_RESULTS) return `Showing the first ${MAX_RESULTS}. Type more to narrow them.`;
  return formatMatchCount(count, 'result');
}

export function DirectoryScreen(): ReactNode {
  const [input, setInput] = useState('');
  const query = useDeferredValue(input.trim());
  const results = useDirectorySearch(query);
  return (
    <ListScreen
      header={
        <>
          <SearchField label="Search people and departments" value={input} onChange={setInput} autoFocus />
          {isSearchable(query) ? (
            <Loaded query={results}>
              {({ items }) => <Status message={describeResultCount(items.length)} />}
            </Loaded>
          ) : (
            <EmptyState
              icon={BookUser}
              message="Find faculty, staff and offices"
              detail="Type at least 2 characters of a name."
            />
          )}
        </>
      }
      items={results.data?.items}
      keyOf={({ id }) => id}
      renderItem={renderEntry}
      empty={
        results.data && (
          <EmptyState
            icon={SearchX}
            message="No one by that name"
            detail="Try the last name alone. Students aren't listed."
          />
        )
      }
    />
  );
}
