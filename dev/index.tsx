import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { App } from '../App';
import { createSimulatedDevice } from './adapters/simulatedDevice';
import { DEFAULT_PROFILE_NAME } from './addresses';
import { terminateWebViews } from './preview/IframeWebView';
import { createPreviewAdapters } from './preview/previewAdapters';

// @gorhom/bottom-sheet calls this function, which react-native-web has only under its old name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

const profileName = new URLSearchParams(location.search).get('profile') ?? DEFAULT_PROFILE_NAME;
const device = createSimulatedDevice();

Object.assign(window, { device: { ...device, terminateWebViews } });
window.addEventListener('keydown', event => event.key === 'Escape' && device.pressBack(), true);

void createPreviewAdapters(profileName, device).then(adapters =>
  registerRootComponent(() => <App adapters={adapters} />),
);
