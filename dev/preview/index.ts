import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '@/app/App';
import { setApiUrl } from '@/config/apiUrl';
import { configuredApiUrl } from '@/config/environment';

import { emulateFontScale } from './fontScale';
import { previewServices } from './previewServices';
import { getSetting } from './settings';

// BottomSheetTextInput calls this on blur, and react-native-web does not define it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A phone detaches inactive tabs. By default the web keeps painting them behind the active one.
enableScreens();

const fontScale = getSetting('fontScale');
if (fontScale) emulateFontScale(Number(fontScale));

setApiUrl(getSetting('apiUrl') ?? configuredApiUrl ?? 'http://localhost:8080');

registerRootComponent(() => createElement(App, { device: previewServices }));
