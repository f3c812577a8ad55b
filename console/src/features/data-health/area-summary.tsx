import { areas, grantsAllow } from '@campus/core/access';
import type { Finding } from '@campus/core/content/finding';
import SuccessIcon from '@mui/icons-material/CheckCircle';
import ErrorIcon from '@mui/icons-material/Error';
import WarningIcon from '@mui/icons-material/WarningRounded';
import { Box, Paper, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useEditor } from '../../session/use-editor';
import { areaNames } from '../../shell/area-names';

function getAreaStatus(findings: Finding[]): { icon: ReactNode; label: string } {
  const urgentCount = findings.filter(({ urgent }) => urgent).length;
  if (urgentCount > 0) return { icon: <ErrorIcon color="error" />, label: `${urgentCount} urgent` };
  if (findings.length > 0)
    return { icon: <WarningIcon color="warning" />, label: `${findings.length} to fix` };
  return { icon: <SuccessIcon color="success" />, label: 'All well' };
}

function AreaTile({ name, findings }: { name: string; findings: Finding[] }): ReactNode {
  const { icon, label } = getAreaStatus(findings);
  return (
    <Paper
      component="li"
      variant="outlined"
      sx={{ p: 1.25, borderRadius: 1.5, '& svg': { fontSize: '1.125rem' } }}
    >
      {icon}
      <Typography sx={{ fontSize: '0.8125rem', fontWeight: 600, whiteSpace: 'nowrap' }}>{name}</Typography>
      <Typography sx={{ fontSize: '0.8125rem', color: 'text.secondary' }}>{label}</Typography>
    </Paper>
  );
}

export function AreaSummary({ findings }: { findings: Finding[] }): ReactNode {
  const editor = useEditor();
  return (
    <Box
      component="ul"
      aria-label="Your areas"
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        gap: 1,
        m: 0,
        p: 0,
        listStyle: 'none',
        '& li': { flex: '1 1 6rem', maxWidth: '12rem' },
      }}
    >
      {areas
        .filter((area) => grantsAllow(editor, `editor:${area}`))
        .map((area) => (
          <AreaTile
            key={area}
            name={areaNames[area]}
            findings={findings.filter((finding) => finding.area === area)}
          />
        ))}
    </Box>
  );
}
