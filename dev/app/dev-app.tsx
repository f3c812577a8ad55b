import type { ReactNode } from 'react';
import { App, type AppProps } from '../../app/src/app';

export function DevApp(props: AppProps): ReactNode {
  return <App {...props} />;
}
