import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState } from '../ui';
import { useHost } from './host';

interface CrashBoundaryProps {
  /** How a crash report names this part of the app. */
  name: string;
  /** Wraps the fallback message. Without it, the fallback renders nothing. */
  Frame?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/** Keeps a fault in one screen or card from taking the rest with it. */
export function CrashBoundary({ name, Frame, children }: CrashBoundaryProps): ReactNode {
  const { onCrash } = useHost();
  return (
    <ErrorBoundary
      onError={(error) => onCrash(error, name)}
      fallbackRender={({ resetErrorBoundary }) =>
        Frame && (
          <Frame>
            <EmptyState
              icon={TriangleAlert}
              message="Something went wrong"
              action={{ label: 'Try again', onPress: resetErrorBoundary }}
            />
          </Frame>
        )
      }
    >
      {children}
    </ErrorBoundary>
  );
}
