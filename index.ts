import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { createElement } from 'react';

import { App } from './src/App';
import type { Services } from './src/session/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services: Services = { apiUrl, secureStorage: SecureStore };

registerRootComponent(() => createElement(App, { services }));
