import { isOlderVersion } from '@campus/core/app-version';
import { campusFormat } from '@campus/core/campus-format';
import { type Config, getConfig } from '@campus/core/features/config/contract';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useEffect, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useDevice } from '../data';
import { CampusContext } from '../data/use-campus';
import { useCached } from '../data/use-query';
import { CenteredPage, EmptyState, ThemeProvider, Toasts, useTheme } from '../ui';
import { CrashBoundary } from './crash-boundary';

function ThemedStatusBar(): ReactNode {
  return <StatusBar barStyle={useTheme().dark ? 'light-content' : 'dark-content'} />;
}

export interface CampusGateProps {
  /** What a phone build knows of its campus, for a first launch with no network. */
  bundledConfig?: Config;
  /** Called once there is something to see, so that a splash screen can go. */
  onReady?: () => void;
}

/** Holds the app back until it knows its campus, and for good if this version is too old for the server. */
export function CampusGate({
  bundledConfig,
  onReady,
  children,
}: CampusGateProps & { children: ReactNode }): ReactNode {
  const { platform, appVersion } = useDevice();
  const { data, error, refetch } = useCached(getConfig, {});
  const config = data ?? bundledConfig;
  const campus = useMemo(
    () =>
      config && {
        ...config,
        format: campusFormat(config.zone, config.campus.locale, config.campus.currency),
      },
    [config],
  );
  const ready = !!(config ?? error);
  useEffect(() => {
    if (ready) onReady?.();
  }, [ready, onReady]);

  function content(): ReactNode {
    if (!campus) {
      return (
        <CenteredPage>
          {error && (
            <EmptyState
              icon={CloudOff}
              message={error.message}
              action={{ label: 'Try again', onPress: refetch }}
            />
          )}
        </CenteredPage>
      );
    }
    const { minimumAppVersion, shortName } = campus.campus;
    // A browser gets its version from the server, so only a phone can fall behind.
    if (platform !== 'web' && minimumAppVersion && isOlderVersion(appVersion, minimumAppVersion)) {
      const store = platform === 'ios' ? 'the App Store' : 'Google Play';
      return (
        <CenteredPage>
          <EmptyState
            icon={CircleArrowUp}
            message="Update to continue"
            detail={`This version is no longer supported. Get the latest ${shortName} app from ${store}.`}
          />
        </CenteredPage>
      );
    }
    return <CampusContext value={campus}>{children}</CampusContext>;
  }

  return (
    <ThemeProvider brandColor={config?.campus.brandColor}>
      <ThemedStatusBar />
      <CrashBoundary name="App" Frame={CenteredPage}>
        {content()}
      </CrashBoundary>
      <Toasts />
    </ThemeProvider>
  );
}
