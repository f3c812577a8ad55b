import BackIcon from '@mui/icons-material/ChevronLeft';
import { Box, Button, Stack, Typography } from '@mui/material';
import { type ReactNode, useEffect, useRef } from 'react';
import { Link } from 'react-router-dom';

interface Props {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  back?: { to: string; label: string };
  children: ReactNode;
}

export function PageFrame({ title, description, actions, back, children }: Props): ReactNode {
  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => heading.current?.focus({ preventScroll: true }), []);
  useEffect(() => {
    document.title = `${title} · Console`;
  }, [title]);

  return (
    <Stack spacing={3} useFlexGap>
      <div>
        {back && (
          <Button
            component={Link}
            to={back.to}
            size="small"
            startIcon={<BackIcon />}
            aria-label={`Back to ${back.label}`}
            sx={{ ml: -1, mt: -1.5, mb: 0.5, color: 'text.secondary' }}
          >
            {back.label}
          </Button>
        )}
        <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 2, alignItems: 'flex-start' }}>
          <Box sx={{ flex: '1 1 18rem', minWidth: 0 }}>
            <Typography
              variant="h1"
              ref={heading}
              tabIndex={-1}
              sx={{ '&&': { outline: 'none' }, overflowWrap: 'anywhere' }}
            >
              {title}
            </Typography>
          </Box>
          {actions && <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1 }}>{actions}</Box>}
        </Box>
        {description && (
          <Typography sx={{ mt: 0.75, color: 'text.secondary', overflowWrap: 'anywhere' }}>
            {description}
          </Typography>
        )}
      </div>
      {children}
    </Stack>
  );
}
