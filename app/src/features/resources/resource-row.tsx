import type { ResourceLink } from '@campus/core/features/resources/contract';
import type { ReactNode } from 'react';
import { useDevice } from '../../data';
import { Row } from '../../ui';

export function ResourceRow({ link }: { link: ResourceLink }): ReactNode {
  const { links } = useDevice();
  return (
    <Row title={link.title} detail={link.description} external onPress={() => links.openPage(link.url)} />
  );
}
