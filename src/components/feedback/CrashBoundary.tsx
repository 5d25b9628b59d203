import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useStores } from '@/contexts/DependencyProvider';

import { CrashRecovery } from './CrashRecovery';

interface CrashBoundaryProps {
  /** After a crash, the navigator must skip the launch link, whose screen could crash again. */
  children: (hasCrashed: boolean) => ReactNode;
}

export function CrashBoundary({ children }: CrashBoundaryProps) {
  const { feedback } = useStores();
  const [hasCrashed, setHasCrashed] = useState(false);

  return (
    <ErrorBoundary
      onError={(error) => void feedback.reportCrash(error)}
      onReset={() => setHasCrashed(true)}
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashRecovery onRestart={() => resetErrorBoundary()} />
      )}
    >
      {children(hasCrashed)}
    </ErrorBoundary>
  );
}
