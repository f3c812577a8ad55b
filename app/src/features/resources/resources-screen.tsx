import { getResources, type ResourceLink } from '@campus/core/features/resources/contract';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { usePublic } from '../../data';
import { useForPersona } from '../../session';
import { Loaded } from '../../shell';
import { EmptyState, ListScreen } from '../../ui';
import { ResourceRow } from './resource-row';

const getGroup = ({ group }: ResourceLink): string => group;
const renderLink = (link: ResourceLink): ReactNode => <ResourceRow link={link} />;

export function ResourcesScreen(): ReactNode {
  const query = usePublic(getResources, {});
  return (
    <ListScreen
      refreshable
      header={<Loaded query={query}>{() => null}</Loaded>}
      items={useForPersona(query.data?.items)}
      keyOf={({ id }) => id}
      headingOf={getGroup}
      renderItem={renderLink}
      empty={
        query.data && (
          <EmptyState
            icon={LibraryBig}
            message="No resources yet"
            detail="Links to campus services will appear here."
          />
        )
      }
    />
  );
}
