import type { Output } from '@campus/core/api/endpoint';
import { getEditor } from '@campus/core/features/grants/contract';
import { useLoaded } from '../data/use-api';

export const useEditor = (): Output<typeof getEditor> => useLoaded(getEditor);
