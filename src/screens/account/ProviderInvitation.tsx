import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';

export function ProviderInvitation(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <HeroCard
      title={t('profile.becomeProvider.title')}
      message={t('profile.becomeProvider.message')}
      illustration={<Icon icon={BriefcaseBusiness} size={32} color="white" />}
    >
      <Button
        variant="secondary"
        size="small"
        label={t('profile.becomeProvider.action')}
        onPress={() => navigation.navigate('ProviderProfileForm')}
      />
    </HeroCard>
  );
}
