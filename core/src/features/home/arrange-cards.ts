import * as z from 'zod/mini';
import type { Persona } from '../../access';

/** How someone has arranged Home, by card ids. */
export const homeLayout = z.object({ order: z.array(z.string()), shown: z.record(z.string(), z.boolean()) });
export type HomeLayout = z.infer<typeof homeLayout>;

/** Each persona's Home, in order. Any other card that the person may see can be turned on. */
const defaultCardIds: Record<Persona, readonly string[]> = {
  student: [
    'waitlist-offer',
    'classes',
    'shuttles',
    'check-in',
    'courses',
    'billing',
    'points',
    'announcements',
    'events',
    'news',
  ],
  // The student cards are offered only to staff who also hold the student role.
  staff: [
    'waitlist-offer',
    'classes',
    'courses',
    'shuttles',
    'check-in',
    'billing',
    'points',
    'announcements',
    'news',
    'events',
  ],
  guest: ['news', 'events', 'shuttles', 'sign-in', 'athletics'],
  alumni: ['news', 'events', 'athletics', 'resources'],
};

export interface Arranged<Card> {
  card: Card;
  shown: boolean;
}

/** A card that the layout doesn't know, such as one whose flag has just come on, takes its default position. */
export function arrangeCards<Card extends { id: string }>(
  cards: readonly Card[],
  persona: Persona,
  layout: HomeLayout = { order: [], shown: {} },
): Arranged<Card>[] {
  const defaultIds = defaultCardIds[persona];
  const order = [...layout.order];
  let insertIndex = 0;
  for (const id of defaultIds.filter((id) => cards.some((card) => card.id === id))) {
    if (!order.includes(id)) order.splice(insertIndex, 0, id);
    insertIndex = order.indexOf(id) + 1;
  }
  const getRank = ({ id }: Card): number => (order.includes(id) ? order.indexOf(id) : order.length);
  return [...cards]
    .sort((a, b) => getRank(a) - getRank(b))
    .map((card) => ({ card, shown: layout.shown[card.id] ?? defaultIds.includes(card.id) }));
}

export function moveCard(order: readonly string[], id: string, offset: number): string[] {
  const moved = order.filter((other) => other !== id);
  moved.splice(Math.max(0, order.indexOf(id) + offset), 0, id);
  return moved;
}
