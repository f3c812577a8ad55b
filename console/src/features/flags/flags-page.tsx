import type { Entry } from '@campus/core/content/entry';
import { flagContent } from '@campus/core/features/config/contract';
import { editingEndpoints } from '@campus/core/features/editing/contract';
import type { Flag } from '@campus/core/flags';
import { Box, Switch, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { HistoryButton } from '../../content/history/history-button';
import { useApiMutation, useApiQuery } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { PageFrame } from '../../ui/page-frame';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { StatusChip } from '../../ui/status-chip';

const endpoints = editingEndpoints(flagContent);

const wording: Record<Flag, { title: string; effect: string }> = {
  aidEstimator: {
    title: 'Financial aid estimator',
    effect:
      "Anyone can estimate their cost, grant aid and net price from the aid office's tables. Publish those first.",
  },
  alumniPersona: {
    title: 'Alumni persona',
    effect:
      'People can choose Alumni, and get a Home with the news, events, games and resources meant for them.',
  },
  waitlistAlerts: {
    title: 'Waitlist alerts',
    effect:
      "Students see their waitlists, and hear when the registrar's file moves them up, offers a seat or enrols them.",
  },
};

function FlagPanel({ entry: { id, version, fields, updatedAt, updatedBy } }: { entry: Entry }): ReactNode {
  const { title, effect } = wording[id as Flag];
  const { when } = useCampus();
  const saving = useApiMutation(endpoints.save, {
    done: (saved) => `${title}: ${saved.fields.enabled ? 'on' : 'off'}.`,
  });
  const on = fields.enabled === true;
  const control = (
    <>
      <StatusChip tone={on ? 'success' : 'neutral'} label={on ? 'On' : 'Off'} />
      <Switch
        color="success"
        checked={on}
        onChange={(_event, enabled) =>
          saving.mutate({ id, version, draft: false, fields: { ...fields, enabled } })
        }
        slotProps={{ input: { role: 'switch', 'aria-label': title } }}
      />
    </>
  );
  return (
    <Panel title={title} actions={control}>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'flex-end', gap: 2, mt: -1 }}>
        <Box sx={{ flex: '1 1 16rem' }}>
          <Typography>{effect}</Typography>
          <Typography variant="body2" sx={{ mt: 0.5, color: 'text.secondary' }}>
            {version > 1 ? `Last changed by ${updatedBy} · ${when(updatedAt)}` : 'Never changed'}
          </Typography>
        </Box>
        <HistoryButton endpoints={endpoints} id={id} />
      </Box>
    </Panel>
  );
}

export function FlagsPage(): ReactNode {
  return (
    <PageFrame
      title="Features"
      description="Each is off until you turn it on. Phones follow at their next refresh, with no update to install."
    >
      <QueryView query={useApiQuery(endpoints.list, {})}>
        {({ items }) => items.map((entry) => <FlagPanel key={entry.id} entry={entry} />)}
      </QueryView>
    </PageFrame>
  );
}
