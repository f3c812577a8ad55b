import type { Status } from '@campus/core/content/entry';
import type { Tone } from '../ui/status-chip';

export const statusLooks: Record<Status, { label: string; tone: Tone }> = {
  published: { label: 'Published', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  draft: { label: 'Draft', tone: 'warning' },
  expired: { label: 'Expired', tone: 'neutral' },
  deleted: { label: 'Deleted', tone: 'error' },
};
