import { type Persona, personas } from '@campus/core/access';
import { personaNames } from '@campus/core/audience';
import { leadsToSignIn } from '@campus/core/features/welcome/persona';
import Backpack from 'lucide-react-native/icons/backpack';
import Compass from 'lucide-react-native/icons/compass';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Presentation from 'lucide-react-native/icons/presentation';
import { type ReactNode, useState } from 'react';
import { useCampus, useRuntime } from '../../data';
import { pickedPersona, useSession, useSignIn } from '../../session';
import { useGo } from '../../shell';
import { Badge, Card, Row } from '../../ui';

const personaRows = {
  student: { detail: 'Your classes, courses, bill and points', icon: Backpack },
  staff: { detail: 'Your teaching schedule and courses', icon: Presentation },
  guest: { detail: 'News, events, the map and shuttles', icon: Compass },
  alumni: { detail: 'Reunions, games and transcripts', icon: GraduationCap },
};

export function PersonaPicker({
  current,
  onPicked,
}: {
  current?: Persona;
  onPicked?: () => void;
}): ReactNode {
  const { flags, offers } = useCampus();
  const { preferences } = useRuntime();
  const { profile } = useSession();
  const signIn = useSignIn();
  const go = useGo();
  const [signingInAs, setSigningInAs] = useState<Persona>();

  async function pick(persona: Persona): Promise<void> {
    if (leadsToSignIn(persona) && offers.signIn && !profile) {
      if (signingInAs) return;
      setSigningInAs(persona);
      await signIn(persona);
      setSigningInAs(undefined);
    } else {
      void preferences.set(pickedPersona, persona);
      onPicked?.();
      go('Home');
    }
  }

  return (
    <Card>
      {personas
        .filter((persona) => persona !== 'alumni' || flags.alumniPersona)
        .map((persona) => (
          <Row
            key={persona}
            title={personaNames[persona]}
            {...personaRows[persona]}
            {...(persona === signingInAs && { detail: 'Opening sign-in…' })}
            trailing={persona === current && <Badge label="Current" />}
            onPress={() => pick(persona)}
          />
        ))}
    </Card>
  );
}
