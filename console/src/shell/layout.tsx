import MenuIcon from '@mui/icons-material/Menu';
import { Box, Button, Drawer, useMediaQuery } from '@mui/material';
import { type ReactNode, Suspense, useRef, useState } from 'react';
import { ScrollRestoration } from 'react-router-dom';
import { Menu } from './menu';

const MENU_WIDTH = '15rem';

function MenuDrawer(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Box
      component="header"
      sx={{ p: 1, borderBottom: 1, borderColor: 'divider', bgcolor: 'background.paper' }}
    >
      <Button size="large" startIcon={<MenuIcon />} onClick={() => setOpen(true)}>
        Menu
      </Button>
      <Drawer
        open={open}
        onClose={() => setOpen(false)}
        slotProps={{ paper: { 'aria-label': 'Menu', sx: { width: MENU_WIDTH, maxWidth: '90%' } } }}
      >
        <Menu onChoose={() => setOpen(false)} />
      </Drawer>
    </Box>
  );
}

export function Layout({ children }: { children: ReactNode }): ReactNode {
  const wide = useMediaQuery('(min-width: 60em)', { noSsr: true });
  const main = useRef<HTMLElement>(null);
  return (
    <Box sx={{ display: wide ? 'flex' : 'block' }}>
      {wide ? (
        <Box
          component="header"
          sx={{
            position: 'sticky',
            top: 0,
            flex: `0 0 ${MENU_WIDTH}`,
            minWidth: 0,
            height: '100dvh',
            borderRight: 1,
            borderColor: 'divider',
            bgcolor: 'background.paper',
          }}
        >
          <Button
            variant="contained"
            onClick={() => main.current?.focus()}
            sx={{ position: 'absolute', zIndex: 1, left: 16, top: -100, '&:focus': { top: 16 } }}
          >
            Skip to content
          </Button>
          <Menu />
        </Box>
      ) : (
        <MenuDrawer />
      )}
      <Box
        component="main"
        ref={main}
        tabIndex={-1}
        sx={{
          flex: 1,
          minWidth: 0,
          maxWidth: '80rem',
          mx: 'auto',
          p: wide ? 4 : 2,
          pb: 10,
          '&&': { outline: 'none' },
        }}
      >
        <ScrollRestoration />
        <Suspense>{children}</Suspense>
      </Box>
    </Box>
  );
}
