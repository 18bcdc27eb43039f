import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormBody } from '../../components/FormBody';
import { FormError } from '../../components/FormError';
import { IconText } from '../../components/IconText';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFieldRules } from '../../hooks/useFieldRules';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { NeedDetail } from '../../hooks/useNeeds';
import { useSaveReview } from '../../hooks/useReviews';
import { useTextField } from '../../hooks/useTextField';
import { useZodForm } from '../../hooks/useZodForm';
import { limits } from '../../services/generated/limits';
import { StarInput } from './StarInput';

export function ReviewForm({ need }: { need: NeedDetail }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { haptics } = useAdapters();
  const rules = useFieldRules();
  const { ownReview, viewerRole } = need;
  const saveReview = useSaveReview(need.id, ownReview?.id);

  const form = useZodForm(
    z.object({
      stars: z.number().min(limits.stars.min, t('starsRequired')),
      text: rules.text(limits.reviewTextLength),
    }),
    { stars: ownReview?.stars ?? 0, text: ownReview?.text ?? '' },
  );
  const stars = useController({ control: form.control, name: 'stars' });
  const text = useTextField(form.control, 'text');
  const guard = useDiscardGuard(form.formState.isDirty);
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    await saveReview.mutateAsync(values);
    haptics.notifySuccess();
    showToast(t(ownReview ? 'updated' : 'published'));
    guard.allowLeave();
    navigation.goBack();
  });

  const targetName =
    (viewerRole === 'client' ? need.awardedProvider : need.client)?.displayName ?? null;
  return (
    <Screen
      header={<StackHeader title={t(ownReview ? 'editTitle' : 'title')} subtitle={need.title} />}
      footer={
        <>
          <FormError message={errorMessage} />
          <Button
            label={t(ownReview ? 'update' : 'publish')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormBody>
        <Card className="items-center">
          <Avatar name={targetName} size="large" />
          <View>
            <Text color="secondary" className="text-center">
              {targetName ?? t('common:deletedUser')}
            </Text>
            <Text role="heading" variant="heading" className="text-center">
              {t(`question.${viewerRole}`)}
            </Text>
          </View>
          <StarInput
            value={stars.field.value}
            onChange={stars.field.onChange}
            error={stars.fieldState.error?.message}
          />
        </Card>
        <Card>
          <TextField
            label={t('textLabel')}
            placeholder={t(`placeholder.${viewerRole}`)}
            characterLimit={limits.reviewTextLength.max}
            multiline
            {...text}
          />
        </Card>
        <IconText
          icon={Info}
          text={ownReview ? t('editNote') : t(`visibility.${viewerRole}`)}
          className="px-1"
        />
      </FormBody>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
