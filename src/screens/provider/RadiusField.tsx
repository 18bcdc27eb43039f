import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { limits } from '../../services/generated/limits';

interface RadiusFieldProps {
  value: number;
  onChange: (radiusKm: number) => void;
}

const stepKm = 5;
const presetsKm = [10, 30, 50, 100, limits.radiusKm.max];

export function RadiusField({ value, onChange }: RadiusFieldProps): ReactElement {
  const { t } = useTranslation('provider');
  const { formatDistance } = useFormatters();
  return (
    <>
      <Text role="heading" variant="subheading">
        {t('profileForm.radius')}
      </Text>
      <Stepper
        {...limits.radiusKm}
        step={stepKm}
        label={t('profileForm.radiusLabel')}
        value={value}
        valueLabel={formatDistance(value)}
        caption={t('profileForm.radiusCaption')}
        onChange={onChange}
      />
      <ChipRow>
        {presetsKm.map((radiusKm) => (
          <Chip
            key={radiusKm}
            role="radio"
            label={formatDistance(radiusKm)}
            isSelected={radiusKm === value}
            onPress={() => onChange(radiusKm)}
          />
        ))}
      </ChipRow>
    </>
  );
}
