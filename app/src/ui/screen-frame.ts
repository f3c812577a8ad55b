import { createContext } from 'react';

/** What the navigator tells a screen about its place. */
export interface Frame {
  title: string;
  goBack?: () => void;
  onTitle?: (title: string) => void;
  refresh?: () => Promise<void>;
}

export const ScreenFrame = createContext<Frame>({ title: '' });
