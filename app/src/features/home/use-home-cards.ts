import {
  type Arranged,
  arrangeCards,
  type HomeLayout,
  homeLayout,
} from '@campus/core/features/home/arrange-cards';
import * as z from 'zod/mini';
import { preference, usePreference, useVerdict } from '../../data';
import { usePersona, useSession } from '../../session';
import { type HomeCard, useFeatures } from '../../shell';
import { signInCard } from './sign-in-card';

const layoutsByPersona = z.record(z.string(), z.optional(homeLayout));
const guestLayouts = preference('home-layouts', layoutsByPersona, {});
const personalLayouts = preference('home-layouts', layoutsByPersona, {}, 'personal');

interface HomeCards {
  cards: Arranged<HomeCard>[];
  /** Undefined while Home is as the persona has it. */
  layout: HomeLayout | undefined;
  setLayout: (layout: HomeLayout | undefined) => void;
}

export function useHomeCards(): HomeCards {
  const persona = usePersona();
  const verdict = useVerdict();
  const [layouts, setLayouts] = usePreference(useSession().profile ? personalLayouts : guestLayouts);
  const all = useFeatures()
    .flatMap(({ cards = [] }) => cards)
    .filter(({ access = 'public' }) => persona !== 'alumni' || access === 'public');
  const offered = all.filter((card) => verdict(card) === 'open');
  if (persona === 'guest' && verdict({ access: 'member' }) === 'locked') offered.push(signInCard);

  return {
    cards: arrangeCards(offered, persona, layouts[persona]),
    layout: layouts[persona],
    setLayout: (layout) => setLayouts({ ...layouts, [persona]: layout }),
  };
}
