import { buildCallLink } from '@campus/core/features/directory/contact-links';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useCampus, useDevice } from '../../data';
import { Card, EmptyState, Row, Screen, Text, toast } from '../../ui';

export function EmergencyScreen(): ReactNode {
  const { emergencyNumbers } = useCampus().campus;
  const { links } = useDevice();

  async function call(phone: string): Promise<void> {
    const url = buildCallLink(phone);
    if (!url || !(await links.openOutside(url))) toast.error(`This device can't call. Dial ${phone}.`);
  }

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
              label={`Call ${name}, ${phone}. ${note ?? ''}`}
              onPress={() => call(phone)}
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
