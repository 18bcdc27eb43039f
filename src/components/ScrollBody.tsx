import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useBodyStyle } from './screenLayout';
import { useRefreshControl } from './useRefreshControl';

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function ScrollBody({ children, onRefresh }: ScrollBodyProps): ReactElement {
  const bodyStyle = useBodyStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      contentContainerStyle={bodyStyle}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}
