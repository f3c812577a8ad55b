import type { UploadKind } from '@campus/core/features/uploads/contract';
import { Box, Card, CardActionArea, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';
import { useCampus } from '../../data/use-campus';
import { PageFrame } from '../../ui/page-frame';
import { getKindLabels } from './kind-labels';

function KindCard({ kind: { name, formats, last } }: { kind: UploadKind }): ReactNode {
  const { when } = useCampus();
  const { title, description } = getKindLabels(name);
  return (
    <Card component="li" variant="outlined" sx={{ borderRadius: 1.5 }}>
      <CardActionArea
        component={Link}
        to={`/uploads/${name}`}
        sx={{ height: '100%', px: 2.5, py: 2, overflowWrap: 'anywhere', '&&&': { outlineOffset: -3 } }}
      >
        <Typography sx={{ fontWeight: 600 }}>{title}</Typography>
        <Typography variant="body2" sx={{ mb: 1 }}>
          {description}
        </Typography>
        <Typography variant="caption" component="p" sx={{ color: 'text.secondary' }}>
          {last ? `${last.fileName} · ${last.appliedBy} · ${when(last.appliedAt)}` : formats}
        </Typography>
      </CardActionArea>
    </Card>
  );
}

export function KindsPage({ kinds }: { kinds: UploadKind[] }): ReactNode {
  const sortedKinds = kinds.toSorted((a, b) =>
    getKindLabels(a.name).title.localeCompare(getKindLabels(b.name).title),
  );
  return (
    <PageFrame
      title="Uploads"
      description="Bring in a spreadsheet, or an export from another system. You see what it would change before anything does."
    >
      <Box
        component="ul"
        aria-label="Kinds of file"
        sx={{
          display: 'grid',
          gap: 1.5,
          m: 0,
          p: 0,
          gridTemplateColumns: 'repeat(auto-fill, minmax(min(17rem, 100%), 1fr))',
        }}
      >
        {sortedKinds.map((kind) => (
          <KindCard key={kind.name} kind={kind} />
        ))}
      </Box>
    </PageFrame>
  );
}
