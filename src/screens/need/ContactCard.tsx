import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconText } from '../../components/IconText';
import { useToast } from '../../contexts/ToastContext';
import type { NeedDetail } from '../../hooks/useNeeds';
import { getDirectionsUrl } from '../../utils/directions';
import { MessageButton } from './MessageButton';
import { PersonSummary } from './PersonSummary';

/** The other party of an awarded need. Draws nothing before the award. */
export function ContactCard({ need }: { need: NeedDetail }): ReactElement | null {
  const { t } = useTranslation(['needs', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { awardedProvider, addressText } = need;
  if (!awardedProvider) return null;

  const isClient = need.viewerRole === 'client';
  const person = isClient ? awardedProvider : need.client;
  const name = person.displayName ?? t('common:deletedUser');
  const threadParams = { needId: need.id, providerId: awardedProvider.id };
  const openUrl = (url: string): void => {
    Linking.openURL(url).catch(() => showToast(t('contact.openFailed'), 'error'));
  };

  return (
    <Card>
      <PersonSummary
        person={person}
        onPress={isClient ? () => navigation.navigate('ProviderProfile', threadParams) : undefined}
      />
      <View className="flex-row gap-2">
        {person.phone !== null && (
          <Button
            variant="secondary"
            size="small"
            className="flex-1"
            icon={Phone}
            label={t('contact.callButton')}
            accessibilityLabel={t('contact.call', { name })}
            onPress={() => openUrl(`tel:${person.phone}`)}
          />
        )}
        <MessageButton thread={threadParams} recipientName={name} />
      </View>
      {!isClient && addressText !== null && (
        <>
          <Divider />
          <IconText icon={MapPin} text={addressText} color="text" />
          <Button
            variant="secondary"
            size="small"
            icon={Navigation}
            label={t('contact.directions')}
            onPress={() => openUrl(getDirectionsUrl({ ...need, addressText }))}
          />
        </>
      )}
    </Card>
  );
}
