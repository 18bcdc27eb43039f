import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/renderScreen';
import { PriceBar } from './PriceBar';

describe('PriceBar', () => {
  it('names the lowest of unsorted amounts', async () => {
    await renderWithProviders(
      <PriceBar budgetCents={150000} amountsCents={[100000, 21000, 28000]} />,
    );
    expect(screen.getByText('From €210')).toBeOnTheScreen();
  });

  it('says when there is no quote', async () => {
    await renderWithProviders(<PriceBar budgetCents={30000} amountsCents={[]} />);
    expect(screen.getByText('No quotes yet')).toBeOnTheScreen();
  });
});
