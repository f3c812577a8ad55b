import type { EditorAccess } from '@campus/core/access';
import type { ContentType } from '@campus/core/content/content-type';
import type { SvgIcon } from '@mui/material';
import type { FunctionComponent } from 'react';

/** An entry in the menu, with all that is under its address. */
export interface Page {
  /** Under /console/. The front page's is empty. */
  path: string;
  title: string;
  icon: typeof SvgIcon;
  /** Who sees it, and where in the menu. */
  access: EditorAccess;
  Component: FunctionComponent;
  /** For a page that lists a content type. */
  content?: { type: ContentType; singular: string; Editor: FunctionComponent };
}

/** All that one feature adds to the console. */
export interface Feature {
  pages: Page[];
}
