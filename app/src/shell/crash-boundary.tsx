import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState } from '../ui';
import { useHost } from './host';

interface CrashBoundaryProps {
  /** How a crash report names this part of the app. */
  place: string;
  /** What to draw the apology in. With none, the part just goes away. */
  Frame?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/** Keeps a fault in one screen or card from taking the rest with it. */
export function CrashBoundary({ place, Frame, children }: CrashBoundaryProps): ReactNode {
  const { onCrash } = useHost();
  return (
    <ErrorBoundary
      onError={(error) => onCrash(error, place)}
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
