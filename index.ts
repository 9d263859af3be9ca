import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { setApiUrl } from '@/config/apiUrl';
import { configuredApiUrl } from '@/config/environment';
import { startCrashReports } from '@/device/crashReports';
import { phoneServices } from '@/device/phoneServices';

startCrashReports();
setApiUrl(configuredApiUrl);

registerRootComponent(() => createElement(App, { device: phoneServices }));
