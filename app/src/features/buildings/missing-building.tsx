import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useGo } from '../../shell';
import { EmptyState } from '../../ui';

export function MissingBuilding(): ReactNode {
  const go = useGo();
  return (
    <EmptyState
      icon={SearchX}
      message="This building is no longer listed"
      action={{ label: 'See all buildings', onPress: () => go('Buildings') }}
    />
  );
}
