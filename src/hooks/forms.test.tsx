import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { createUser } from '../../test/factories';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { Button } from '../components/Button';
import { DiscardSheet } from '../components/DiscardSheet';
import { FormError } from '../components/FormError';
import { TextField } from '../components/TextField';
import type { ScreenProps } from '../navigation/types';
import { ApiError } from '../services/apiError';
import { useDiscardGuard } from './useDiscardGuard';
import { useFieldRules } from './useFieldRules';
import { useFormDraft } from './useFormDraft';
import { useFormSubmit } from './useFormSubmit';
import { useTextField } from './useTextField';
import { useZodForm } from './useZodForm';

const save = jest.fn();

/** The form hooks, combined as a screen combines them. */
function PriceForm({ navigation }: ScreenProps<'QuoteForm'>): ReactElement {
  const rules = useFieldRules();
  const form = useZodForm(z.object({ price: rules.amount({ min: 100, max: 50000 }) }), {
    price: '',
  });
  const priceField = useTextField(form.control, 'price');
  const draft = useFormDraft(form, 'price');
  const guard = useDiscardGuard(form.formState.isDirty, draft.clear);
  const { submit, errorMessage } = useFormSubmit(
    form,
    async (values) => {
      await save(values);
      draft.clear();
      guard.allowLeave();
      navigation.goBack();
    },
    { amountCents: 'price', quote_above_budget: 'price' },
  );

  return (
    <>
      {draft.isLoaded && <TextField label="Price" {...priceField} />}
      <FormError message={errorMessage} />
      <Button label="Save" onPress={submit} />
      <DiscardSheet guard={guard} />
    </>
  );
}

async function typePrice(text = '12,5'): Promise<void> {
  await userEvent.paste(await screen.findByLabelText('Price'), text);
}

describe('submitting', () => {
  beforeEach(() => renderScreen(PriceForm));

  it('passes the parsed values', async () => {
    await typePrice('12,5');
    await pressButton('Save');
    expect(save).toHaveBeenCalledWith({ price: 1250 });
  });

  it('validates a field on blur', async () => {
    await typePrice('1e3');
    expect(await screen.findByText(/Enter an amount/)).toBeOnTheScreen();
  });

  it.each([
    [
      { code: 'validation_failed', errors: [{ field: 'amountCents', code: 'too_big' }] },
      /over the maximum/,
    ],
    [{ code: 'quote_above_budget' }, /above the client’s budget/],
    [{ code: 'need_not_open' }, /no longer open/],
  ] satisfies [ApiError['problem'], RegExp][])(
    'shows the refusal %j',
    async (problem, expectedMessage) => {
      save.mockRejectedValueOnce(new ApiError(problem));
      await typePrice();
      await pressButton('Save');
      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});

describe('leaving', () => {
  it('asks before it discards typed text', async () => {
    const { goBack } = await renderScreen(PriceForm);
    await typePrice();
    goBack();
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves after the discard is confirmed', async () => {
    const { goBack, getCurrentRoute } = await renderScreen(PriceForm);
    await typePrice();
    goBack();
    await pressButton('Discard');
    expect(getCurrentRoute()?.name).toBe('Home');
  });

  it('leaves without a question after a save', async () => {
    const { getCurrentRoute } = await renderScreen(PriceForm);
    await typePrice();
    await pressButton('Save');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
  });
});

describe('drafts', () => {
  it('restores typed text after a restart', async () => {
    const { unmount } = await renderScreen(PriceForm);
    await typePrice('245');
    unmount();

    await renderScreen(PriceForm);

    expect(await screen.findByLabelText('Price')).toHaveDisplayValue('245');
  });

  it('restores text that was kept as a draft on leaving', async () => {
    const { goBack, unmount } = await renderScreen(PriceForm);
    await typePrice('245');
    goBack();
    await pressButton('Keep as draft');
    unmount();

    await renderScreen(PriceForm);

    expect(await screen.findByLabelText('Price')).toHaveDisplayValue('245');
  });

  it('restores nothing for another user', async () => {
    const { unmount } = await renderScreen(PriceForm);
    await typePrice('245');
    unmount();

    await renderScreen(PriceForm, { user: createUser({ id: 'another-user' }) });

    expect(await screen.findByLabelText('Price')).toHaveDisplayValue('');
  });

  it('restores nothing after a save', async () => {
    const { unmount } = await renderScreen(PriceForm);
    await typePrice('245');
    await pressButton('Save');
    unmount();

    await renderScreen(PriceForm);

    expect(await screen.findByLabelText('Price')).toHaveDisplayValue('');
  });
});
