import { memo, type ReactNode, useDeferredValue } from 'react';
import { CrashBoundary, type HomeCard } from '../../shell';
import { Card, Inline, Stack } from '../../ui';

/** About as many as fit on a screen. The others render after the first paint. */
const INITIAL_CARDS_PER_COLUMN = 2;

const CardHost = memo(function CardHost({ card }: { card: HomeCard }): ReactNode {
  return (
    <CrashBoundary name={`${card.id}-card`} Frame={Card}>
      <card.Card />
    </CrashBoundary>
  );
});

/** Distributes the cards round-robin, so that the first ones are at the top for any `columnCount`. */
export function CardColumns({ cards, columnCount }: { cards: HomeCard[]; columnCount: number }): ReactNode {
  const cardCount = useDeferredValue(Infinity, INITIAL_CARDS_PER_COLUMN * columnCount);
  return (
    <Inline gap="md" align="start">
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <Stack key={columnIndex} grow>
          {cards
            .filter((_card, index) => index < cardCount && index % columnCount === columnIndex)
            .map((card) => (
              <CardHost key={card.id} card={card} />
            ))}
        </Stack>
      ))}
    </Inline>
  );
}
