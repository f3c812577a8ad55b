import type { Headline } from '@campus/core/features/news/contract';
import { formatDateline } from '@campus/core/features/news/dateline';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { useGo } from '../../shell';
import { Picture, Row } from '../../ui';

const THUMBNAIL_SIZE = 64;

export function HeadlineRow({ headline }: { headline: Headline }): ReactNode {
  const { id, title, imageUrl } = headline;
  const { zone, format } = useCampus();
  const now = useNow();
  const go = useGo();
  return (
    <Row
      title={title}
      detail={formatDateline(headline, zone, format, now)}
      trailing={imageUrl ? <Picture url={imageUrl} alt="" size={THUMBNAIL_SIZE} /> : undefined}
      onPress={() => go('Article', { id })}
    />
  );
}
