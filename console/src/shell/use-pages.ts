import { grantsAllow } from '@campus/core/access';
import { createContext, useContext } from 'react';
import { useEditor } from '../session/use-editor';
import type { Page } from './feature';

export const PagesContext = createContext<Page[]>([]);

/** The pages that the editor holds. */
export function usePages(): Page[] {
  const editor = useEditor();
  return useContext(PagesContext).filter(({ access }) => grantsAllow(editor, access));
}
