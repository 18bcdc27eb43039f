import Send from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { z } from 'zod';

import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { useLive } from '../../contexts/LiveContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormDraft } from '../../hooks/useFormDraft';
import type { ThreadKey } from '../../hooks/useMessages';
import { useTextField } from '../../hooks/useTextField';
import { useZodForm } from '../../hooks/useZodForm';
import { limits } from '../../services/generated/limits';
import { useThemeColors } from '../../theme/useTheme';
import { countCodePoints } from '../../utils/text';

const draftSchema = z.object({ body: z.string() });

/** Holds the typed text itself, so that a keystroke renders nothing else. */
export function Composer({ thread }: { thread: ThreadKey }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const colors = useThemeColors();
  const { formatNumber } = useFormatters();
  const { chatQueue } = useLive();
  const form = useZodForm(draftSchema, { body: '' });
  const { value, onChangeText } = useTextField(form.control, 'body');
  useFormDraft(form, `chat.${thread.needId}.${thread.providerId}`);

  const { min, max } = limits.messageLength;
  const length = countCodePoints(value);

  function sendMessage(): void {
    chatQueue.enqueueMessage(thread, value.trim());
    onChangeText('');
  }

  return (
    <>
      <FieldError
        message={length > max ? t('composer.tooLong', { max: formatNumber(max) }) : undefined}
      />
      <View className="flex-row items-end gap-2">
        <View className="min-w-0 flex-1 rounded-sheet bg-background py-[11px]">
          <TextInput
            multiline
            numberOfLines={value ? undefined : 1}
            aria-label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            placeholderTextColor={colors.secondary}
            cursorColor={colors.accent}
            maxFontSizeMultiplier={1.6}
            value={value}
            onChangeText={onChangeText}
            className="max-h-32 px-4 py-0 font-regular text-body text-text"
            hitSlop={11}
          />
        </View>
        <IconButton
          icon={Send}
          variant="primary"
          label={t('common:action.send')}
          isDisabled={length < min || length > max}
          onPress={sendMessage}
        />
      </View>
    </>
  );
}
