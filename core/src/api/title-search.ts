import * as z from 'zod/mini';
import { requiredText } from './schemas';

export const MAX_TITLE_MATCHES = 30;

/** The input of an endpoint that searches titles by word prefix. */
export const titleQuery = z.object({ q: requiredText(100) });
