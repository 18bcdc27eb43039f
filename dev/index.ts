import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { DevApp } from './DevApp';
import type { DevEnvironment } from './devEnvironment';

// require() loads only one of the two: react-native-maps throws on import in a browser.
const { environment }: { environment: DevEnvironment } =
  Platform.OS === 'web' ? require('./browserEnvironment') : require('./phoneEnvironment');

registerRootComponent(() => createElement(DevApp, environment));
