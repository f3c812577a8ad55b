import { buildCallLink } from '@campus/core/features/directory/contact-links';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useCampus } from '../../data';
import { useOpenOutside } from '../../shell';
import { Card, EmptyState, Row, Screen, Text } from '../../ui';

export function EmergencyScreen(): ReactNode {
  const { emergencyNumbers } = useCampus().campus;
  const openOutside = useOpenOutside();

  return (
    <Screen>
      {emergencyNumbers.length === 0 ? (
        <EmptyState icon={Phone} message="In an emergency, call your local emergency number" />
      ) : (
        <Card>
          {emergencyNumbers.map(({ name, phone, note }) => (
            <Row
              key={name}
              icon={Phone}
              tone="danger"
              title={name}
              detail={note}
              label={[`Call ${name}`, note, phone].filter(Boolean).join(', ')}
              onPress={() => openOutside(buildCallLink(phone), `This device can't call. Dial ${phone}.`)}
            >
              <Text kind="section" tabular>
                {phone}
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </Screen>
  );
}
