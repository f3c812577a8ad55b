import type { EditorAccess } from '@campus/core/access';
import { Box, ListItemButton, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router-dom';
import { useCampus } from '../data/use-campus';
import { AccountRow } from './account-row';
import { CampusMark } from './campus-mark';
import { usePages } from './use-pages';

// Areas with only a page or two share a heading.
const headings: Record<EditorAccess, string> = {
  editor: '',
  'editor:news': 'News and events',
  'editor:events': 'News and events',
  'editor:places': 'Campus',
  'editor:shuttles': 'Campus',
  'editor:directory': 'Campus',
  'editor:resources': 'Campus',
  'editor:athletics': 'Athletics',
  'editor:registrar': 'Registrar',
  'editor:aid': 'Financial aid',
  admin: 'Admin',
};

export function Menu({ onChoose }: { onChoose?: () => void }): ReactNode {
  const pages = usePages();
  const [, current] = useLocation().pathname.split('/');
  const groups = [...new Set(Object.values(headings))]
    .map((heading) => ({ heading, members: pages.filter(({ access }) => headings[access] === heading) }))
    .filter(({ members }) => members.length > 0);

  return (
    <Stack sx={{ height: '100%' }}>
      <Stack direction="row" spacing={1.25} sx={{ alignItems: 'center', px: 2.25, py: 2 }}>
        <CampusMark size={30} />
        <Typography sx={{ fontWeight: 700 }}>{useCampus().config.campus.shortName}</Typography>
      </Stack>
      <Box
        component="nav"
        aria-label="Console"
        sx={{ flex: 1, overflowY: 'auto', px: 1.5, py: 0.5, scrollbarWidth: 'thin' }}
      >
        {groups.map(({ heading, members }) => (
          <Box key={heading} role="group" aria-label={heading || undefined} sx={{ mb: 1.25 }}>
            {heading && (
              <Typography variant="overline" component="div" sx={{ px: 1.25 }}>
                {heading}
              </Typography>
            )}
            {members.map(({ path, title, icon: Icon }) => (
              <ListItemButton
                key={path}
                dense
                component={Link}
                to={`/${path}`}
                onClick={onChoose}
                selected={path === current}
                aria-current={path === current ? 'page' : undefined}
              >
                <Icon sx={{ fontSize: '1.125rem', color: path === current ? 'inherit' : 'text.secondary' }} />
                {title}
              </ListItemButton>
            ))}
          </Box>
        ))}
      </Box>
      <AccountRow />
    </Stack>
  );
}
