import type { ReactElement, ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorBoundary } from 'react-error-boundary';

import { Failure } from '@/components/molecules';
import { Page } from '@/components/templates';
import { useDevice } from '@/hooks/useRuntime';

interface Props {
  children: ReactNode;
}

/** A screen that throws is replaced by a plain page, which still carries the alarm button. */
export function containCrash({ children }: Props): ReactElement {
  return <Boundary>{children}</Boundary>;
}

function Boundary({ children }: Props): ReactElement {
  const { crashes } = useDevice();
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={(error) => crashes.report(error)}>
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Page title="Something went wrong">
      <Failure
        message="This screen stopped working. The rest of Cordon, alerts included, still runs."
        onRetry={resetErrorBoundary}
      />
    </Page>
  );
}
