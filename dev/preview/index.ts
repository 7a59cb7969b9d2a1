// The browser entry. It hands the app stand-ins for what only a phone has.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import type { Services } from '../../src/session/services';

// BottomSheetTextInput calls this on blur, and react-native-web does not define it.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

const services: Services = {
  apiUrl: new URLSearchParams(location.search).get('api') ?? `http://${location.hostname}:8000`,
  secureStorage: {
    getItemAsync: async (key) => localStorage.getItem(key),
    setItemAsync: async (key, value) => localStorage.setItem(key, value),
    deleteItemAsync: async (key) => localStorage.removeItem(key),
  },
};

registerRootComponent(() => createElement(App, { services }));
