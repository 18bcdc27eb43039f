import {
  createNavigationContainerRef,
  NavigationContainer,
  type Route,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { useEffect, type ComponentType, type ReactElement } from 'react';

import type { Adapters } from '../src/adapters/adapters';
import { AppProviders } from '../src/contexts/AppProviders';
import { useAuth } from '../src/contexts/AuthContext';
import { i18n } from '../src/i18n/i18n';
import type { Language } from '../src/i18n/language';
import { screenPaths } from '../src/navigation/linking';
import type { RootStackParamList, TabParamList } from '../src/navigation/types';
import type { User } from '../src/services/apiTypes';
import { saveSession } from '../src/services/sessionStorage';
import { createConfig, createUser } from './factories';
import { createFakeAdapters } from './fakeAdapters';
import { createFakeApi, type FakeApi } from './fakeApi';

type ParamList = RootStackParamList & TabParamList;

export interface RenderOptions {
  api?: FakeApi;
  adapters?: Partial<Adapters>;
  /** Null renders signed out. */
  user?: User | null;
  isOnline?: boolean;
  language?: Language;
}

interface ScreenOptions<Name extends keyof ParamList> extends RenderOptions {
  name?: Name;
  params?: ParamList[Name];
}

export interface RenderResult {
  api: FakeApi;
  adapters: Adapters;
  getCurrentRoute: () => Route<string> | undefined;
  /** Goes back as the system's back button or gesture does. */
  goBack: () => void;
  unmount: () => void;
}

export const testApiUrl = 'https://api.timio.test';
export const testToken = 'test-token';

const Stack = createNativeStackNavigator();

function EmptyScreen(): null {
  return null;
}

/** Like the app's navigator, unmounts a signed-in screen when the session ends. */
function SessionGate({
  isRequired,
  children,
}: {
  isRequired: boolean;
  children: ReactElement;
}): ReactElement | null {
  return useAuth().session || !isRequired ? children : null;
}

/** Installs the fake API with its default responses, and stores the session of options.user. */
export async function prepareDevice(
  options: RenderOptions,
): Promise<Pick<RenderResult, 'api' | 'adapters'> & { user: User | null }> {
  const { api = createFakeApi(), user = createUser(), isOnline = true, language = 'en' } = options;
  const adapters = createFakeAdapters(options.adapters);

  axios.defaults.adapter = api.adapter;
  api.setDefault('get', '/config', createConfig());
  onlineManager.setOnline(isOnline);
  await i18n.changeLanguage(language);
  if (user) {
    api.setDefault('get', '/me', user);
    await saveSession(adapters.tokenStorage, { token: testToken, user });
  }
  return { api, adapters, user };
}

/** Renders Screen above Home, inside the app's providers. Every other route is an empty screen. */
export async function renderScreen<Props, Name extends keyof ParamList>(
  Screen: ComponentType<Props>,
  options: ScreenOptions<Name> = {},
): Promise<RenderResult> {
  const { api, adapters, user } = await prepareDevice(options);
  const name: string = options.name ?? 'ScreenUnderTest';
  const navigation = createNavigationContainerRef();
  const onReady = jest.fn();

  const { unmount } = render(
    <AppProviders
      apiUrl={testApiUrl}
      adapters={adapters}
      initialSession={user && { token: testToken, user }}
    >
      <SessionGate isRequired={user !== null}>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: 'Home' }, { name, params: options.params }] }}
          onReady={onReady}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {[...new Set([name, ...Object.keys(screenPaths)])].map((routeName) => (
              <Stack.Screen
                key={routeName}
                name={routeName}
                component={routeName === name ? (Screen as ComponentType) : EmptyScreen}
              />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </SessionGate>
    </AppProviders>,
  );
  await waitFor(() => expect(onReady).toHaveBeenCalled(), { interval: 5 });

  return {
    api,
    adapters,
    getCurrentRoute: () => navigation.getCurrentRoute(),
    goBack: () => act(() => navigation.goBack()),
    unmount,
  };
}

export function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderResult> {
  return renderScreen(() => element, options);
}

export async function renderHookWithProviders<Value>(
  useHook: () => Value,
  options: RenderOptions = {},
): Promise<RenderResult & { result: { current: Value } }> {
  const result = {} as { current: Value };

  function HookHost(): null {
    const value = useHook();
    useEffect(() => {
      result.current = value;
    });
    return null;
  }

  return { ...(await renderScreen(HookHost, options)), result };
}
