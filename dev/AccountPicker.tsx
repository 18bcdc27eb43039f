import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '../src/components/Avatar';
import { BottomSheet } from '../src/components/BottomSheet';
import { Button } from '../src/components/Button';
import { FormError } from '../src/components/FormError';
import { Text } from '../src/components/Text';
import { TextField } from '../src/components/TextField';

interface DevAccount {
  subject: string;
  displayName: string;
  description: string;
}

interface AccountPickerProps {
  apiUrl: string;
  /** Receives an ID token signed by the dev server, or null after a cancellation. */
  onFinish: (idToken: string | null) => void;
}

export function AccountPicker({ apiUrl, onFinish }: AccountPickerProps): ReactElement {
  const [typedSubject, setTypedSubject] = useState('');
  const accounts = useQuery({
    queryKey: ['devAccounts'],
    queryFn: async () =>
      (await axios.get<{ items: DevAccount[] }>(`${apiUrl}/dev/accounts`)).data.items,
  });
  const signIn = useMutation({
    mutationFn: (subject: string) =>
      axios.post<{ idToken: string }>(`${apiUrl}/dev/id-token`, { subject }),
    onSuccess: ({ data }) => onFinish(data.idToken),
  });
  const error = accounts.error ?? signIn.error;

  return (
    <BottomSheet isVisible title="Development accounts" onClose={() => onFinish(null)}>
      <FormError message={error && `${apiUrl}: ${error.message}`} />
      <View>
        {accounts.data?.map(({ subject, displayName, description }) => (
          <Pressable
            key={subject}
            role="button"
            aria-label={displayName}
            className="flex-row items-center gap-3 py-2 active:opacity-60"
            onPress={() => signIn.mutate(subject)}
          >
            <Avatar name={displayName} size="small" />
            <View className="flex-1">
              <Text weight="semibold">{displayName}</Text>
              <Text variant="caption" color="secondary">
                {description}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
      <TextField
        label="Subject"
        hint="An unknown subject signs in as a new user."
        autoCapitalize="none"
        autoCorrect={false}
        value={typedSubject}
        onChangeText={setTypedSubject}
      />
      <Button
        label="Sign in"
        isDisabled={typedSubject.trim() === ''}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate(typedSubject.trim())}
      />
    </BottomSheet>
  );
}
