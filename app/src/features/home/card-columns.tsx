import type { ReactNode } from 'react';
import { CrashBoundary, type HomeCard } from '../../shell';
import { Card, Inline, Stack } from '../../ui';

/** Distributes the cards round-robin, so that the first ones are at the top for any `columnCount`. */
export function CardColumns({ cards, columnCount }: { cards: HomeCard[]; columnCount: number }): ReactNode {
  return (
    <Inline gap="md" align="start">
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <Stack key={columnIndex} grow>
          {cards
            .filter((_card, index) => index % columnCount === columnIndex)
            .map((card) => (
              <CrashBoundary key={card.id} name={`${card.id}-card`} Frame={Card}>
                <card.Card />
              </CrashBoundary>
            ))}
        </Stack>
      ))}
    </Inline>
  );
}
