import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Avatar } from '../../backoffice/src/components/Avatar';
import { ErrorMessage } from '../../backoffice/src/components/ErrorMessage';
import type { SignInControlProps } from '../../backoffice/src/pages/SignInPage';
import './account-picker.css';

interface Account {
  subject: string;
  displayName: string;
  description: string;
}

async function listAccounts(): Promise<Account[]> {
  const response = await fetch('/dev/accounts');
  return (await response.json()).items;
}

async function requestIdToken(subject: string): Promise<string> {
  const response = await fetch('/dev/id-token', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ subject }),
  });
  return (await response.json()).idToken;
}

/** Stands in for Google's sign-in button. */
export function AccountPicker({ onIdToken }: SignInControlProps): ReactNode {
  const [subject, setSubject] = useState('');
  const accounts = useQuery({ queryKey: ['dev', 'accounts'], queryFn: listAccounts });
  const signIn = useMutation({
    mutationFn: requestIdToken,
    onSuccess: (token) => onIdToken(token),
  });

  return (
    <form
      className="account-picker"
      lang="en"
      onSubmit={(event) => {
        event.preventDefault();
        signIn.mutate(subject);
      }}
    >
      {accounts.data?.toReversed().map((account) => (
        <button
          key={account.subject}
          type="button"
          className="account"
          onClick={() => signIn.mutate(account.subject)}
        >
          <Avatar name={account.displayName} />
          <span>
            <strong>{account.displayName}</strong>
            <small>{account.description}</small>
          </span>
        </button>
      ))}
      <label className="field">
        Another subject
        <input required value={subject} onChange={(event) => setSubject(event.target.value)} />
      </label>
      <button className="button secondary">Continue</button>
      <ErrorMessage error={signIn.error ?? accounts.error} />
    </form>
  );
}
