import * as z from 'zod/mini';
import { preference } from '../../data';

export const favoriteStopIds = preference('favorite-stops', z.array(z.string()), []);
