import type { Finding } from '@campus/core/content/finding';
import { Box, Button, List, ListItem, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router-dom';
import { usePages } from '../../shell/use-pages';
import { Panel } from '../../ui/panel';
import { StatusChip } from '../../ui/status-chip';
import { AliasFix } from './alias-fix';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

function FindingRow({ finding: { title, detail, urgent, link, alias } }: { finding: Finding }): ReactNode {
  const target = usePages().find(({ content }) => alias && content?.type.name === alias.type)?.content;
  return (
    <ListItem sx={{ flexWrap: 'wrap', gap: 1.5, px: 2.5, py: 1.5, borderTop: 1, borderColor: 'divider' }}>
      <Box sx={{ flex: '1 1 16rem', overflowWrap: 'anywhere' }}>
        <Typography sx={{ fontWeight: 600 }}>{title}</Typography>
        <Typography variant="body2" sx={{ color: 'text.secondary' }}>
          {detail} {alias && !target && `An editor of ${alias.type} can match it.`}
        </Typography>
      </Box>
      {urgent && <StatusChip tone="error" label="Urgent" />}
      {alias && target && <AliasFix text={alias.text} type={target.type} singular={target.singular} />}
      {link && (
        <Button variant="outlined" component={Link} to={link} aria-label={`Open: ${title}`}>
          Open
        </Button>
      )}
    </ListItem>
  );
}

export function FindingGroup({ title, findings }: { title: string; findings: Finding[] }): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Panel
      flush
      title={title}
      actions={<StatusChip tone="neutral" label={findings.length.toLocaleString()} />}
    >
      <List disablePadding>
        {findings.slice(0, rowCount).map((finding) => (
          <FindingRow key={finding.key} finding={finding} />
        ))}
      </List>
      {findings.length > rowCount && (
        <Box sx={{ px: 1.5, py: 1, borderTop: 1, borderColor: 'divider' }}>
          <Button onClick={() => setRowCount(rowCount + PAGE_SIZE)}>Show more</Button>
        </Box>
      )}
    </Panel>
  );
}
