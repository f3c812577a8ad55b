import type { Headline } from '@campus/core/features/news/contract';
import { formatDateline } from '@campus/core/features/news/dateline';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { useGo } from '../../shell';
import { Card, Picture, Stack, Text } from '../../ui';

export function LeadStory({ headline }: { headline: Headline }): ReactNode {
  const { id, title, summary, imageUrl } = headline;
  const { zone, format } = useCampus();
  const now = useNow();
  const go = useGo();
  return (
    <Card onPress={() => go('Article', { id })}>
      {!!imageUrl && <Picture url={imageUrl} alt="" flush />}
      <Stack gap="xs" padded>
        <Text kind="section">{title}</Text>
        {!!summary && (
          <Text tone="muted" lines={3}>
            {summary}
          </Text>
        )}
        <Text kind="detail" tone="muted">
          {formatDateline(headline, zone, format, now)}
        </Text>
      </Stack>
    </Card>
  );
}
