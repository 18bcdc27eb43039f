import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';

interface RecentMessagePickerProps {
  messages: string[];
  onSelect: (message: string) => void;
}

export function RecentMessagePicker({
  messages,
  onSelect,
}: RecentMessagePickerProps): ReactElement {
  const { t } = useTranslation('provider');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectMessage(message: string): void {
    setIsSheetVisible(false);
    onSelect(message);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={History}
        label={t('quoteForm.reuse')}
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('quoteForm.recentMessages')}
      >
        {messages.map((message) => (
          <Pressable
            key={message}
            role="button"
            onPress={() => selectMessage(message)}
            className="rounded-control bg-background p-3 active:opacity-60"
          >
            <Text numberOfLines={4}>{message}</Text>
          </Pressable>
        ))}
      </BottomSheet>
    </>
  );
}
