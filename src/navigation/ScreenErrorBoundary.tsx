import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { StackHeader } from '../components/StackHeader';

function CrashedScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('navigation');

  return (
    <Screen header={<StackHeader title="Timio" />}>
      <ScrollBody>
        <ErrorState
          title={t('crash.title')}
          message={t('crash.message')}
          onRetry={() => resetErrorBoundary()}
        />
      </ScrollBody>
    </Screen>
  );
}

/** Confines a rendering error to its screen. In a release build it would otherwise close the app. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}
