import { Alert, Box, Button, Skeleton } from '@mui/material';
import type { ReactNode } from 'react';

interface Props<T> {
  query: { data: T | undefined; error: Error | null; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** Shows a reply, or that it is on its way. A failure says why, and leaves what was shown before. */
export function QueryView<T>({ query: { data, error, refetch }, children }: Props<T>): ReactNode {
  return (
    <>
      {error && (
        <Alert
          severity="error"
          sx={{ mb: data ? 2 : 0 }}
          action={
            <Button color="inherit" size="small" onClick={() => void refetch()}>
              Try again
            </Button>
          }
        >
          {error.message}
        </Alert>
      )}
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <Box role="progressbar" aria-label="Loading" sx={{ p: 2.5 }}>
          {['40%', '85%', '70%'].map((width) => (
            <Skeleton key={width} width={width} height={32} />
          ))}
        </Box>
      )}
    </>
  );
}
