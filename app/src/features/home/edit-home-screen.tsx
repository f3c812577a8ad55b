import { moveCard } from '@campus/core/features/home/arrange-cards';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import type { HomeCard } from '../../shell';
import { Button, Card, IconButton, Screen, Status, SwitchRow } from '../../ui';
import { useHomeCards } from './use-home-cards';

export function EditHomeScreen(): ReactNode {
  const { cards, layout, setLayout } = useHomeCards();
  const [lastMove, setLastMove] = useState('');
  const order = cards.map(({ card }) => card.id);

  function move({ id, title }: HomeCard, by: number): void {
    const moved = moveCard(order, id, by);
    setLayout({ order: moved, shown: layout?.shown ?? {} });
    setLastMove(`${title} is now ${moved.indexOf(id) + 1} of ${moved.length}`);
  }

  return (
    <Screen subtitle="Choose your cards and their order.">
      <Card>
        {cards.map(({ card, shown }, index) => (
          <SwitchRow
            key={card.id}
            title={card.title}
            value={shown}
            onChange={(value) => setLayout({ order, shown: { ...layout?.shown, [card.id]: value } })}
            action={
              <>
                <IconButton
                  label={`Move ${card.title} up`}
                  icon={ArrowUp}
                  disabledBecause={index === 0 && 'It is first'}
                  onPress={() => move(card, -1)}
                />
                <IconButton
                  label={`Move ${card.title} down`}
                  icon={ArrowDown}
                  disabledBecause={index === cards.length - 1 && 'It is last'}
                  onPress={() => move(card, 1)}
                />
              </>
            }
          />
        ))}
      </Card>
      <Status message={layout ? lastMove : ''} />
      {layout && <Button kind="secondary" label="Reset Home" onPress={() => setLayout(undefined)} />}
    </Screen>
  );
}
