import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useCampus, useDevice } from '../../data';
import { Button, Stack, Text, toast } from '../../ui';

export function TransitAppButton(): ReactNode {
  const { transitApp } = useCampus().campus;
  const { links, appStore } = useDevice();
  if (!transitApp) return null;

  const { name, url, appStoreUrl, playStoreUrl } = transitApp;
  async function openTransitApp(): Promise<void> {
    if (url && (await links.openOutside(url))) return;
    if (await links.openOutside(appStore === 'apple' ? appStoreUrl : playStoreUrl)) return;
    toast.error(`Couldn't open ${name}.`);
  }

  return (
    <Stack gap="sm">
      <Button kind="secondary" label="Open transit app" icon={ExternalLink} onPress={openTransitApp} />
      <Text
        kind="detail"
        tone="muted"
        centered
      >{`These are scheduled times. Track buses live in ${name}.`}</Text>
    </Stack>
  );
}
