import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/types';
import { ProviderProfileView } from './ProviderProfileView';
import { QuotedProviderProfile } from './QuotedProviderProfile';

export function ProviderProfileScreen({ route }: ScreenProps<'ProviderProfile'>): ReactElement {
  const { providerId, needId } = route.params;
  return needId ? (
    <QuotedProviderProfile providerId={providerId} needId={needId} />
  ) : (
    <ProviderProfileView providerId={providerId} />
  );
}
