import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions, FlatList } from 'react-native';

import { renderScreen, testApiUrl, testToken, type RenderResult } from '../../../test/renderScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

function renderViewer(index: number): Promise<RenderResult> {
  return renderScreen(PhotoViewerScreen, {
    name: 'PhotoViewer',
    params: { photoIds: ['a', 'b', 'c'], index },
  });
}

it('opens at the tapped photo', async () => {
  await renderViewer(1);
  expect(screen.getByRole('heading', { name: 'Photo 2 of 3' })).toBeOnTheScreen();
});

it('follows a swipe', async () => {
  await renderViewer(0);
  const { width, height } = Dimensions.get('window');
  fireEvent.scroll(screen.UNSAFE_getByType(FlatList), {
    nativeEvent: {
      contentOffset: { x: width * 2, y: 0 },
      contentSize: { width: width * 3, height },
      layoutMeasurement: { width, height },
    },
  });
  expect(screen.getByRole('heading', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
});

it('requests the full photo with the bearer token', async () => {
  await renderViewer(2);
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: `${testApiUrl}/photos/c?size=full`,
    headers: { Authorization: `Bearer ${testToken}` },
  });
});

it('says when a photo cannot be loaded', async () => {
  await renderViewer(2);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.getByRole('img', { name: 'The photo could not be loaded' })).toBeOnTheScreen();
});

it('closes', async () => {
  const { getCurrentRoute } = await renderViewer(0);
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(getCurrentRoute()?.name).toBe('Home');
});
