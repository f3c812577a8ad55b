import type { ThemeOptions } from '@mui/material';

const colors = {
  light: {
    page: '#F6F7F9',
    card: '#FFFFFF',
    text: '#1C2128',
    muted: '#565F6C',
    line: '#E1E4E9',
    edge: '#8A929E',
    success: '#15703C',
    warning: '#8F5200',
    error: '#B42318',
    info: '#1A56B0',
  },
  dark: {
    page: '#101317',
    card: '#191D23',
    text: '#ECEFF3',
    muted: '#A3ACB9',
    line: '#2C323B',
    edge: '#6B7482',
    success: '#5FD08C',
    warning: '#F2B65A',
    error: '#FF8F85',
    info: '#86B4FF',
  },
};

/** Neutral, so that colour always means a status. */
function themeOf(mode: 'light' | 'dark'): ThemeOptions {
  const { page, card, text, muted, line, edge, success, warning, error, info } = colors[mode];
  const tone = (main: string): { main: string; contrastText: string } => ({ main, contrastText: card });
  const field = { variant: 'outlined', margin: 'dense', size: 'small', fullWidth: true } as const;
  const focusRing = { outline: `2px solid ${info}`, outlineOffset: 1 };
  return {
    palette: {
      mode,
      primary: tone(text),
      secondary: tone(muted),
      success: tone(success),
      warning: tone(warning),
      error: tone(error),
      info: tone(info),
      background: { default: page, paper: card },
      text: { primary: text, secondary: muted },
      divider: line,
      grey: { 500: edge },
    },
    shape: { borderRadius: 8 },
    typography: {
      fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, system-ui, sans-serif',
      h1: { fontSize: '1.625rem', fontWeight: 700, lineHeight: 1.35, letterSpacing: '-0.015em' },
      h2: { fontSize: '1rem', fontWeight: 600, lineHeight: 1.5 },
      h3: { fontSize: '0.875rem', fontWeight: 600, lineHeight: 1.5 },
      h6: { fontSize: '1.125rem', fontWeight: 600 },
      body1: { fontSize: '0.9375rem' },
      overline: { fontSize: '0.75rem', fontWeight: 600, lineHeight: 2, textTransform: 'none', color: muted },
      button: { textTransform: 'none', fontWeight: 600 },
    },
    components: {
      MuiCssBaseline: {
        styleOverrides: {
          'a:focus-visible, [tabindex]:focus-visible': focusRing,
          '@media (prefers-reduced-motion: reduce)': {
            '*': { animationDuration: '0s !important', transitionDuration: '0s !important' },
          },
        },
      },
      MuiButtonBase: {
        defaultProps: { disableRipple: true },
        styleOverrides: { root: { '&.Mui-focusVisible': focusRing, '&:active': { opacity: 0.75 } } },
      },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: {
          outlined: { borderColor: line, backgroundColor: card, '&:hover': { borderColor: edge } },
        },
      },
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
      MuiTextField: { defaultProps: field },
      MuiFormControl: { defaultProps: field },
      MuiFormHelperText: { styleOverrides: { root: { marginBottom: 6, lineHeight: 1.4 } } },
      MuiAutocomplete: { defaultProps: { fullWidth: true } },
      MuiOutlinedInput: {
        styleOverrides: { root: { backgroundColor: card }, notchedOutline: { borderColor: edge } },
      },
      MuiListItemButton: {
        styleOverrides: {
          dense: {
            borderRadius: 8,
            padding: '5px 10px',
            gap: 10,
            fontSize: '0.875rem',
            '&.Mui-selected': { fontWeight: 600 },
          },
        },
      },
      MuiTableCell: {
        styleOverrides: {
          root: { borderColor: line, paddingInline: 20, 'tbody tr:last-child > &': { borderBottom: 0 } },
          head: { color: muted, fontWeight: 600, fontSize: '0.8125rem' },
        },
      },
    },
  };
}

export const lightTheme = themeOf('light');
export const darkTheme = themeOf('dark');
