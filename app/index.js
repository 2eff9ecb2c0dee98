// First, because uuid needs it.
import 'react-native-get-random-values';
import notifee from '@notifee/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { readBuildSettings } from './src/config/buildSettings';
import { handleBackgroundEvent } from './src/device/adapters/notifications';
import { createRealDevice } from './src/device/realDevice';

const settings = readBuildSettings();
const device = createRealDevice(settings);
const Root = () => createElement(App, { device, apiUrl: settings.apiUrl });

notifee.onBackgroundEvent(handleBackgroundEvent);
AppRegistry.registerComponent(name, () => Root);
