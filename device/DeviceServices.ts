import type { AudioRoutingService } from './audioRouting';
import type { BackgroundAudioService } from './backgroundAudio';
import type { CameraPreviewComponent } from './CameraPreview';
import type { ClipboardService } from './clipboard';
import type { CrashReportService } from './crashReports';
import type { DatePickerComponent } from './DatePicker';
import type { FilePartService } from './fileParts';
import type { ImageCacheService } from './imageCache';
import type { ImagePickerService } from './imagePicker';
import type { KeepAwakeService } from './keepAwake';
import type { LinkService } from './links';
import type { LivePlayerComponent } from './LivePlayer';
import type { LocationService } from './location';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { PermissionService } from './permissions';
import type { PrintingService } from './printing';
import type { SecureStorageService } from './secureStorage';
import type { SharingService } from './sharing';
import type { WebPageViewComponent } from './WebPageView';
import type { VideoSurfaceComponent, WebRtcService } from './webRtc';

/** What only a phone can do. Each entry point passes its own implementations to `App`. */
export interface DeviceServices {
  audioRouting: AudioRoutingService;
  backgroundAudio: BackgroundAudioService;
  CameraPreview: CameraPreviewComponent;
  canIsolateWebPages: () => boolean;
  clipboard: ClipboardService;
  crashReports: CrashReportService;
  DatePicker: DatePickerComponent;
  fileParts: FilePartService;
  imageCache: ImageCacheService;
  imagePicker: ImagePickerService;
  keepAwake: KeepAwakeService;
  links: LinkService;
  LivePlayer: LivePlayerComponent;
  location: LocationService;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  printing: PrintingService;
  secureStorage: SecureStorageService;
  sharing: SharingService;
  VideoSurface: VideoSurfaceComponent;
  WebPageView: WebPageViewComponent;
  webRtc: WebRtcService;
}
