import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFieldRules } from '../../hooks/useFieldRules';
import type { PickedLocation } from '../../hooks/useLocationPicker';
import type { OwnProviderProfile } from '../../hooks/useProviderProfile';
import { useZodForm, type ZodForm } from '../../hooks/useZodForm';
import { limits } from '../../services/generated/limits';
import { categories, type Category } from '../../theme/categories';

type ProfileFields<Base> = { categories: Category[]; base: Base; radiusKm: number; bio: string };

const defaultRadiusKm = 30;

export function useProviderProfileForm(
  profile: OwnProviderProfile | undefined,
): ZodForm<ProfileFields<PickedLocation | null>, ProfileFields<PickedLocation>> {
  const { t } = useTranslation('provider');
  const rules = useFieldRules();
  const pointSchema = z.object(
    { lat: z.number(), lng: z.number(), regionName: z.string() },
    t('profileForm.baseRequired'),
  );

  return useZodForm(
    z.object({
      categories: z.array(z.enum(categories)).min(1, t('profileForm.categoriesRequired')),
      base: z.custom<PickedLocation | null>().pipe(pointSchema),
      radiusKm: z.number(),
      bio: rules.text(limits.bioLength),
    }),
    {
      categories: profile?.categories ?? [],
      base: profile
        ? { lat: profile.baseLat, lng: profile.baseLng, regionName: profile.regionName }
        : null,
      radiusKm: profile?.radiusKm ?? defaultRadiusKm,
      bio: profile?.bio ?? '',
    },
  );
}
