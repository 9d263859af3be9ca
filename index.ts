import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { setApiUrl } from '@/config/apiUrl';
import { configuredApiUrl } from '@/config/environment';
import { startCrashReports } from '@/device/crashReports';
import { startTapListeners } from '@/device/notifications';
import { phoneServices } from '@/device/phoneServices';

startCrashReports();
setApiUrl(configuredApiUrl);
startTapListeners().catch(phoneServices.crashReports.captureError);

registerRootComponent(() => createElement(App, { device: phoneServices }));
