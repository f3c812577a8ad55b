import type { ReactNode } from 'react';
import { usePersona } from '../../session';
import { useGoBack } from '../../shell';
import { Screen } from '../../ui';
import { PersonaPicker } from './persona-picker';

export function SwitchPersonaScreen(): ReactNode {
  return (
    <Screen subtitle="This arranges Home, and picks the news, events and links that you see." refreshable>
      <PersonaPicker current={usePersona()} onPicked={useGoBack()} />
    </Screen>
  );
}
