import type { DeviceServices } from './DeviceServices';
import { appearance } from './appearance';
import { audioRouting } from './audioRouting';
import { backgroundAudio } from './backgroundAudio';
import { CameraPreview } from './CameraPreview';
import { clipboard } from './clipboard';
import { crashReports } from './crashReports';
import { DatePicker } from './DatePicker';
import { fileParts } from './fileParts';
import { imageCache } from './imageCache';
import { imagePicker } from './imagePicker';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { LivePlayer } from './LivePlayer';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { printing } from './printing';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { canIsolateWebPages, WebPageView } from './WebPageView';
import { VideoSurface, webRtc } from './webRtc';

export const phoneServices: DeviceServices = {
  appearance,
  audioRouting,
  backgroundAudio,
  CameraPreview,
  canIsolateWebPages,
  clipboard,
  crashReports,
  DatePicker,
  fileParts,
  imageCache,
  imagePicker,
  keepAwake,
  links,
  LivePlayer,
  location,
  network,
  notifications,
  permissions,
  printing,
  secureStorage,
  sharing,
  VideoSurface,
  WebPageView,
  webRtc,
};
