import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { App } from '../App';
import { createSimulatedDevice } from './adapters/simulatedDevice';
import { DEFAULT_PROFILE_NAME } from './addresses';
import { addFileDropListener } from './preview/documentPicker';
import { terminateWebViews } from './preview/IframeWebView';
import { createPreviewAdapters } from './preview/previewAdapters';

const SPOKEN_WORD_DURATION_MS = 300;

// @gorhom/bottom-sheet calls this function, which react-native-web has only under its old name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

const profileName = new URLSearchParams(location.search).get('profile') ?? DEFAULT_PROFILE_NAME;
const device = createSimulatedDevice();
const speechClock = setInterval(device.speech.advanceSpeech, SPOKEN_WORD_DURATION_MS);
const stopSpeechClock = (): void => clearInterval(speechClock);

Object.assign(window, { device: { ...device, stopSpeechClock, terminateWebViews } });
window.addEventListener('keydown', event => event.key === 'Escape' && device.pressBack(), true);
addFileDropListener(device.sendFiles);

void createPreviewAdapters(profileName, device).then(adapters =>
  registerRootComponent(() => <App adapters={adapters} />),
);
