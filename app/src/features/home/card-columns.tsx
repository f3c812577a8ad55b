import type { ReactNode } from 'react';
import { CrashBoundary, type HomeCard } from '../../shell';
import { Card, Inline, Stack } from '../../ui';

/** Fills each column in turn, so that the reading order is the same for any `columnCount`. */
export function CardColumns({ cards, columnCount }: { cards: HomeCard[]; columnCount: number }): ReactNode {
  const columnLength = Math.ceil(cards.length / columnCount);
  return (
    <Inline gap="md" align="start">
      {Array.from({ length: columnCount }, (_, index) => (
        <Stack key={index} grow>
          {cards.slice(index * columnLength, (index + 1) * columnLength).map((card) => (
            <CrashBoundary key={card.id} name={`${card.id}-card`} Frame={Card}>
              <card.Card />
            </CrashBoundary>
          ))}
        </Stack>
      ))}
    </Inline>
  );
}
