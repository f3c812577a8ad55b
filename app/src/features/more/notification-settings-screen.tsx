import type { ComponentType, ReactNode } from 'react';
import { useVerdict } from '../../data';
import { Loaded, NotificationBanner, useFeatures, useLazy } from '../../shell';
import type { Lazy } from '../../shell/feature';
import { Screen } from '../../ui';

function FeatureSettings({ name, settings }: { name: string; settings: Lazy<ComponentType> }): ReactNode {
  return <Loaded query={useLazy(name, settings)}>{(code) => <code.loaded />}</Loaded>;
}

export function NotificationSettingsScreen(): ReactNode {
  const verdict = useVerdict();
  const parts = useFeatures().flatMap(({ notificationSettings }) => notificationSettings ?? []);
  return (
    <Screen>
      <NotificationBanner />
      {parts.map(
        (settings, index) =>
          verdict(settings) === 'open' && (
            <FeatureSettings key={index} name={`notification settings ${index}`} settings={settings} />
          ),
      )}
    </Screen>
  );
}
