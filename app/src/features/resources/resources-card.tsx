import { getResources } from '@campus/core/features/resources/contract';
import { selectFeaturedLinks } from '@campus/core/features/resources/featured-links';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { usePublic } from '../../data';
import { useForPersona } from '../../session';
import { Loaded, useGo } from '../../shell';
import { Card } from '../../ui';
import { ResourceRow } from './resource-row';

export function ResourcesCard(): ReactNode {
  const query = usePublic(getResources, {});
  const links = selectFeaturedLinks(useForPersona(query.data?.items));
  const go = useGo();
  if (query.data && links.length === 0) return null;
  return (
    <Card title="Resources" icon={LibraryBig} onPress={() => go('Resources')}>
      <Loaded query={query}>{() => links.map((link) => <ResourceRow key={link.id} link={link} />)}</Loaded>
    </Card>
  );
}
