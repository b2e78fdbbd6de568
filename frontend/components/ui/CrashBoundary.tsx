import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useCommonText } from '@/libs/i18n/common';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const t = useCommonText();
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title={t.crashed}
        action={{ label: t.retry, onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

export const CrashBoundary = ({ onRetry, children }: { onRetry?: () => void; children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={Crashed} onReset={onRetry}>
    {children}
  </ErrorBoundary>
);
