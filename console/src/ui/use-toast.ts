import { useCallback } from 'react';
import { useNotify } from 'react-admin';

/** Shows and announces a result, or an error's message. */
export function useToast(): (result: string | Error) => void {
  const notify = useNotify();
  return useCallback(
    (result) => {
      const failed = result instanceof Error;
      const text = failed ? result.message : result;
      notify(text, {
        type: failed ? 'error' : 'info',
        autoHideDuration: failed ? 10_000 : 4000,
        messageArgs: { _: text },
      });
    },
    [notify],
  );
}
