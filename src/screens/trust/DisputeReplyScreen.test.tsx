import { screen, userEvent } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderScreen, type RenderResult } from '../../../test/renderScreen';
import { createDispute } from '../../../test/trustFactories';
import { DisputeReplyScreen } from './DisputeReplyScreen';

function renderReply(): Promise<RenderResult> {
  const api = createFakeApi();
  const dispute = createDispute({ viewerRole: 'provider', allowedActions: ['reply'] });
  api.on('get', '/disputes/{id}', dispute);
  api.on('post', '/disputes/{id}/replies', dispute);
  const params = { disputeId: dispute.id };
  return renderScreen(DisputeReplyScreen, { name: 'DisputeReply', params, api });
}

it('sends the reply', async () => {
  const { api } = await renderReply();
  const text = 'The leak is in the old pipe.';
  await userEvent.paste(screen.getByLabelText('What should support know?'), text);

  await pressButton('Send');

  await screen.findByText('Added to the dispute.');
  expect(api.getRequests('post', '/disputes/{id}/replies')[0]?.body).toEqual({ text, photos: [] });
});

it("shows the other party's statement beside the form", async () => {
  await renderReply();

  expect(await screen.findByText('The new heater leaks at the joint.')).toBeOnTheScreen();
});
