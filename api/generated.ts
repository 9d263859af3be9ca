// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
import { baseApi as api } from '@/api/baseApi';
export const addTagTypes = [
  'Connection',
  'BusinessPage',
  'Job',
  'NewsPost',
  'Feed',
  'City',
  'Driver',
  'LicenceCatalogue',
  'CurrentUser',
  'PushSettings',
  'Media',
  'Notification',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg.requestCodeRequest,
        }),
        invalidatesTags: [],
      }),
      getSignInOptions: build.query<GetSignInOptionsApiResponse, GetSignInOptionsApiArg>({
        query: () => ({ url: `/auth/options` }),
        providesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/signout`, method: 'POST' }),
        invalidatesTags: [],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.verifyCodeRequest,
        }),
        invalidatesTags: [],
      }),
      listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
        query: (queryArg) => ({
          url: `/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Connection'],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Connection'],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['Connection'],
      }),
      listBusinessPages: build.query<ListBusinessPagesApiResponse, ListBusinessPagesApiArg>({
        query: (queryArg) => ({
          url: `/business-pages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            category: queryArg.category,
            isFollowed: queryArg.isFollowed,
          },
        }),
        providesTags: ['BusinessPage'],
      }),
      createBusinessPage: build.mutation<CreateBusinessPageApiResponse, CreateBusinessPageApiArg>({
        query: (queryArg) => ({
          url: `/business-pages`,
          method: 'POST',
          body: queryArg.createBusinessPageRequest,
        }),
        invalidatesTags: ['BusinessPage'],
      }),
      deleteBusinessPage: build.mutation<DeleteBusinessPageApiResponse, DeleteBusinessPageApiArg>({
        query: (queryArg) => ({
          url: `/business-pages/${encodeURIComponent(String(queryArg.pageId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['BusinessPage', 'Job'],
      }),
      getBusinessPage: build.query<GetBusinessPageApiResponse, GetBusinessPageApiArg>({
        query: (queryArg) => ({
          url: `/business-pages/${encodeURIComponent(String(queryArg.pageId))}`,
        }),
        providesTags: ['BusinessPage', 'Job'],
      }),
      updateBusinessPage: build.mutation<UpdateBusinessPageApiResponse, UpdateBusinessPageApiArg>({
        query: (queryArg) => ({
          url: `/business-pages/${encodeURIComponent(String(queryArg.pageId))}`,
          method: 'PUT',
          body: queryArg.businessPageInput,
        }),
        invalidatesTags: ['BusinessPage', 'NewsPost', 'Job'],
      }),
      unfollowBusinessPage: build.mutation<
        UnfollowBusinessPageApiResponse,
        UnfollowBusinessPageApiArg
      >({
        query: (queryArg) => ({
          url: `/business-pages/${encodeURIComponent(String(queryArg.pageId))}/follow`,
          method: 'DELETE',
        }),
        invalidatesTags: ['BusinessPage', 'Feed'],
      }),
      followBusinessPage: build.mutation<FollowBusinessPageApiResponse, FollowBusinessPageApiArg>({
        query: (queryArg) => ({
          url: `/business-pages/${encodeURIComponent(String(queryArg.pageId))}/follow`,
          method: 'PUT',
        }),
        invalidatesTags: ['BusinessPage', 'Feed'],
      }),
      listNewsPosts: build.query<ListNewsPostsApiResponse, ListNewsPostsApiArg>({
        query: (queryArg) => ({
          url: `/business-pages/${encodeURIComponent(String(queryArg.pageId))}/news-posts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['NewsPost'],
      }),
      createNewsPost: build.mutation<CreateNewsPostApiResponse, CreateNewsPostApiArg>({
        query: (queryArg) => ({
          url: `/business-pages/${encodeURIComponent(String(queryArg.pageId))}/news-posts`,
          method: 'POST',
          body: queryArg.createNewsPostRequest,
        }),
        invalidatesTags: ['NewsPost'],
      }),
      searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
        query: (queryArg) => ({
          url: `/cities`,
          params: {
            query: queryArg.query,
            country: queryArg.country,
          },
        }),
        providesTags: ['City'],
      }),
      listConnections: build.query<ListConnectionsApiResponse, ListConnectionsApiArg>({
        query: (queryArg) => ({
          url: `/connections`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            state: queryArg.state,
          },
        }),
        providesTags: ['Connection'],
      }),
      removeConnection: build.mutation<RemoveConnectionApiResponse, RemoveConnectionApiArg>({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Connection', 'Driver'],
      }),
      getContact: build.query<GetContactApiResponse, GetContactApiArg>({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.userId))}`,
        }),
        providesTags: ['Connection'],
      }),
      acceptConnection: build.mutation<AcceptConnectionApiResponse, AcceptConnectionApiArg>({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.userId))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['Connection', 'Driver'],
      }),
      declineConnection: build.mutation<DeclineConnectionApiResponse, DeclineConnectionApiArg>({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.userId))}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['Connection', 'Driver'],
      }),
      cancelConnectionRequest: build.mutation<
        CancelConnectionRequestApiResponse,
        CancelConnectionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.userId))}/request`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Connection', 'Driver'],
      }),
      requestConnection: build.mutation<RequestConnectionApiResponse, RequestConnectionApiArg>({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.userId))}/request`,
          method: 'PUT',
        }),
        invalidatesTags: ['Connection', 'Driver'],
      }),
      listCountries: build.query<ListCountriesApiResponse, ListCountriesApiArg>({
        query: () => ({ url: `/countries` }),
        providesTags: ['City'],
      }),
      searchDrivers: build.query<SearchDriversApiResponse, SearchDriversApiArg>({
        query: (queryArg) => ({
          url: `/driver-search`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            cityId: queryArg.cityId,
          },
        }),
        providesTags: ['Connection'],
      }),
      listDriverSuggestions: build.query<
        ListDriverSuggestionsApiResponse,
        ListDriverSuggestionsApiArg
      >({
        query: () => ({ url: `/driver-suggestions` }),
        providesTags: ['Connection'],
      }),
      getLicenceCatalogue: build.query<GetLicenceCatalogueApiResponse, GetLicenceCatalogueApiArg>({
        query: (queryArg) => ({
          url: `/licence-catalogue`,
          params: {
            cityId: queryArg.cityId,
          },
        }),
        providesTags: ['LicenceCatalogue'],
      }),
      getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['CurrentUser'],
      }),
      listOwnPages: build.query<ListOwnPagesApiResponse, ListOwnPagesApiArg>({
        query: () => ({ url: `/me/pages` }),
        providesTags: ['BusinessPage', 'Job'],
      }),
      getPushSettings: build.query<GetPushSettingsApiResponse, GetPushSettingsApiArg>({
        query: () => ({ url: `/me/push-settings` }),
        providesTags: ['PushSettings'],
      }),
      updatePushSetting: build.mutation<UpdatePushSettingApiResponse, UpdatePushSettingApiArg>({
        query: (queryArg) => ({
          url: `/me/push-settings`,
          method: 'POST',
          body: queryArg.updatePushSettingRequest,
        }),
        invalidatesTags: ['PushSettings'],
      }),
      registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
        query: (queryArg) => ({
          url: `/me/push-token`,
          method: 'PUT',
          body: queryArg.registerPushTokenRequest,
        }),
        invalidatesTags: [],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Media'],
      }),
      getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Media'],
      }),
      getMediaThumbnail: build.query<GetMediaThumbnailApiResponse, GetMediaThumbnailApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}/thumbnail`,
        }),
        providesTags: ['Media'],
      }),
      deleteNewsPost: build.mutation<DeleteNewsPostApiResponse, DeleteNewsPostApiArg>({
        query: (queryArg) => ({
          url: `/news-posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['NewsPost'],
      }),
      updateNewsPost: build.mutation<UpdateNewsPostApiResponse, UpdateNewsPostApiArg>({
        query: (queryArg) => ({
          url: `/news-posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: 'PUT',
          body: queryArg.newsPostInput,
        }),
        invalidatesTags: ['NewsPost'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Notification'],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read`, method: 'POST' }),
        invalidatesTags: ['Notification'],
      }),
      getUnreadNotificationCount: build.query<
        GetUnreadNotificationCountApiResponse,
        GetUnreadNotificationCountApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ['Notification'],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['Notification'],
      }),
      completeDriverOnboarding: build.mutation<
        CompleteDriverOnboardingApiResponse,
        CompleteDriverOnboardingApiArg
      >({
        query: (queryArg) => ({
          url: `/onboarding/driver`,
          method: 'POST',
          body: queryArg.driverOnboardingRequest,
        }),
        invalidatesTags: ['CurrentUser'],
      }),
      completeEmployerOnboarding: build.mutation<
        CompleteEmployerOnboardingApiResponse,
        CompleteEmployerOnboardingApiArg
      >({
        query: (queryArg) => ({
          url: `/onboarding/employer`,
          method: 'POST',
          body: queryArg.employerOnboardingRequest,
        }),
        invalidatesTags: ['CurrentUser'],
      }),
      connectRealtime: build.query<ConnectRealtimeApiResponse, ConnectRealtimeApiArg>({
        query: () => ({ url: `/ws` }),
        providesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type RequestCodeApiResponse = /** status 200 OK */ RequestCodeResponse;
export type RequestCodeApiArg = {
  requestCodeRequest: RequestCodeRequest;
};
export type GetSignInOptionsApiResponse = /** status 200 OK */ SignInOptions;
export type GetSignInOptionsApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type VerifyCodeApiResponse = /** status 200 OK */ SignInResponse;
export type VerifyCodeApiArg = {
  verifyCodeRequest: VerifyCodeRequest;
};
export type ListBlockedUsersApiResponse = /** status 200 OK */ PageContact;
export type ListBlockedUsersApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type ListBusinessPagesApiResponse = /** status 200 OK */ PageBusinessListing;
export type ListBusinessPagesApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
  /** Words of the name, city or category */
  query?: string;
  category?: BusinessCategory;
  /** Only the pages that the viewer follows */
  isFollowed?: boolean;
};
export type CreateBusinessPageApiResponse = /** status 200 OK */ BusinessPageDetail;
export type CreateBusinessPageApiArg = {
  createBusinessPageRequest: CreateBusinessPageRequest;
};
export type DeleteBusinessPageApiResponse = unknown;
export type DeleteBusinessPageApiArg = {
  pageId: string;
};
export type GetBusinessPageApiResponse = /** status 200 OK */ BusinessPageDetail;
export type GetBusinessPageApiArg = {
  pageId: string;
};
export type UpdateBusinessPageApiResponse = /** status 200 OK */ BusinessPageDetail;
export type UpdateBusinessPageApiArg = {
  pageId: string;
  businessPageInput: BusinessPageInput;
};
export type UnfollowBusinessPageApiResponse = unknown;
export type UnfollowBusinessPageApiArg = {
  pageId: string;
};
export type FollowBusinessPageApiResponse = unknown;
export type FollowBusinessPageApiArg = {
  pageId: string;
};
export type ListNewsPostsApiResponse = /** status 200 OK */ PageNewsPostSummary;
export type ListNewsPostsApiArg = {
  pageId: string;
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type CreateNewsPostApiResponse = /** status 200 OK */ NewsPostSummary;
export type CreateNewsPostApiArg = {
  pageId: string;
  createNewsPostRequest: CreateNewsPostRequest;
};
export type SearchCitiesApiResponse = /** status 200 OK */ CityList;
export type SearchCitiesApiArg = {
  /** Start of a name, then optionally a region or country; empty for the biggest cities */
  query?: string;
  /** ISO 3166-1 alpha-2 code that restricts the results */
  country?: string;
};
export type ListConnectionsApiResponse = /** status 200 OK */ PageContact;
export type ListConnectionsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
  state: 'connected' | 'incoming' | 'outgoing';
};
export type RemoveConnectionApiResponse = unknown;
export type RemoveConnectionApiArg = {
  userId: string;
};
export type GetContactApiResponse = /** status 200 OK */ Contact;
export type GetContactApiArg = {
  userId: string;
};
export type AcceptConnectionApiResponse = unknown;
export type AcceptConnectionApiArg = {
  userId: string;
};
export type DeclineConnectionApiResponse = unknown;
export type DeclineConnectionApiArg = {
  userId: string;
};
export type CancelConnectionRequestApiResponse = unknown;
export type CancelConnectionRequestApiArg = {
  userId: string;
};
export type RequestConnectionApiResponse = unknown;
export type RequestConnectionApiArg = {
  userId: string;
};
export type ListCountriesApiResponse = /** status 200 OK */ CountryList;
export type ListCountriesApiArg = void;
export type SearchDriversApiResponse = /** status 200 OK */ PageContact;
export type SearchDriversApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
  /** Each word must start a word of the name */
  query?: string;
  cityId?: number;
};
export type ListDriverSuggestionsApiResponse = /** status 200 OK */ SuggestionList;
export type ListDriverSuggestionsApiArg = void;
export type GetLicenceCatalogueApiResponse = /** status 200 OK */ LicenceCatalogue;
export type GetLicenceCatalogueApiArg = {
  cityId: number;
};
export type GetCurrentUserApiResponse = /** status 200 OK */ CurrentUser;
export type GetCurrentUserApiArg = void;
export type ListOwnPagesApiResponse = /** status 200 OK */ OwnPageList;
export type ListOwnPagesApiArg = void;
export type GetPushSettingsApiResponse = /** status 200 OK */ PushSettings;
export type GetPushSettingsApiArg = void;
export type UpdatePushSettingApiResponse = unknown;
export type UpdatePushSettingApiArg = {
  updatePushSettingRequest: UpdatePushSettingRequest;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  registerPushTokenRequest: RegisterPushTokenRequest;
};
export type UploadMediaApiResponse = /** status 201 Created */ UploadedMedia;
export type UploadMediaApiArg = {
  body: {
    /** Required. JPEG, PNG or WebP of at most 10 MiB and 25 megapixels */
    file?: Blob;
    purpose: 'avatar' | 'licence' | 'logo' | 'post' | 'message';
  };
};
export type GetMediaApiResponse = /** status 200 OK */ string;
export type GetMediaApiArg = {
  id: string;
};
export type GetMediaThumbnailApiResponse = /** status 200 OK */ string;
export type GetMediaThumbnailApiArg = {
  id: string;
};
export type DeleteNewsPostApiResponse = unknown;
export type DeleteNewsPostApiArg = {
  postId: string;
};
export type UpdateNewsPostApiResponse = unknown;
export type UpdateNewsPostApiArg = {
  postId: string;
  newsPostInput: NewsPostInput;
};
export type ListNotificationsApiResponse = /** status 200 OK */ PageInboxNotification;
export type ListNotificationsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type GetUnreadNotificationCountApiResponse = /** status 200 OK */ UnreadNotificationCount;
export type GetUnreadNotificationCountApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type CompleteDriverOnboardingApiResponse = /** status 200 OK */ CurrentUser;
export type CompleteDriverOnboardingApiArg = {
  driverOnboardingRequest: DriverOnboardingRequest;
};
export type CompleteEmployerOnboardingApiResponse = /** status 200 OK */ CurrentUser;
export type CompleteEmployerOnboardingApiArg = {
  employerOnboardingRequest: EmployerOnboardingRequest;
};
export type ConnectRealtimeApiResponse = unknown;
export type ConnectRealtimeApiArg = void;
export type RequestCodeResponse = {
  retryAfterSeconds: number;
};
export type FieldError = {
  code: string;
  /** Dotted path of the field, such as licence.number */
  field: string;
  message: string;
};
export type Problem = {
  /** Stable identifier of the error */
  code: string;
  detail: string;
  errors?: FieldError[];
  params?: {
    [key: string]: string;
  };
  status: number;
  title: string;
};
export type RequestCodeRequest = {
  /** ISO 3166 region of a phone number without a + prefix */
  country?: string;
  email?: string;
  phone?: string;
  /** Role of a new account. An existing account keeps its own. */
  role?: 'driver' | 'employer';
};
export type SignInOptions = {
  isPhoneEnabled: boolean;
};
export type City = {
  /** ISO 3166-1 alpha-2 code */
  country: string;
  /** GeoNames id */
  id: number;
  name: string;
  /** First-level division; empty where the country has none */
  region: string;
  /** IANA time zone name */
  timeZone: string;
};
export type Role = 'driver' | 'employer' | 'admin';
export type CurrentUser = {
  city?: City;
  country?: string;
  displayName: string;
  email?: string;
  id: string;
  isOnboarded: boolean;
  isVerified: boolean;
  phone?: string;
  photoUrl?: string;
  role: Role;
};
export type SignInResponse = {
  token: string;
  user: CurrentUser;
};
export type VerifyCodeRequest = {
  code: string;
  /** ISO 3166 region of a phone number without a + prefix */
  country?: string;
  /** Shown in the list of signed-in devices */
  deviceName?: string;
  email?: string;
  phone?: string;
};
export type ConnectionState =
  'none' | 'outgoing' | 'incoming' | 'connected' | 'declined' | 'blocked' | 'unavailable';
export type UserSummary = {
  displayName: string;
  id: string;
  isDeleted?: boolean;
  isVerified: boolean;
  /** Thumbnail */
  photoUrl?: string;
  role: Role;
};
export type Contact = {
  city?: City;
  /** A driver's headline or an employer's business name */
  description?: string;
  /** Drivers that both are connected with; suggestions only */
  mutualCount?: number;
  /** When a declined request can be sent again */
  retryAt?: string;
  state: ConnectionState;
  user: UserSummary;
};
export type PageContact = {
  items: Contact[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type BusinessCategory =
  'fleet' | 'logistics' | 'ride_hailing' | 'bus' | 'school' | 'repair' | 'other';
export type BusinessListing = {
  category: BusinessCategory;
  city: City;
  /** The start of the description */
  excerpt?: string;
  followerCount: number;
  id: string;
  isFollowed: boolean;
  isVerified: boolean;
  /** Thumbnail */
  logoUrl?: string;
  name: string;
  /** Stops at 1,000 */
  openJobCount: number;
};
export type PageBusinessListing = {
  items: BusinessListing[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type BusinessPageDetail = {
  category: BusinessCategory;
  city: City;
  description: string;
  /** The start of the description */
  excerpt?: string;
  followerCount: number;
  id: string;
  isFollowed: boolean;
  isVerified: boolean;
  /** Thumbnail */
  logoUrl?: string;
  name: string;
  /** Stops at 1,000 */
  openJobCount: number;
  owner: UserSummary;
  shareUrl: string;
  /** An http or https URL */
  website?: string;
};
export type CreateBusinessPageRequest = {
  category: BusinessCategory;
  cityId: number;
  description?: string;
  id?: string;
  logoId?: string;
  name: string;
  /** The scheme defaults to https */
  website?: string;
};
export type BusinessPageInput = {
  category: BusinessCategory;
  cityId: number;
  description?: string;
  logoId?: string;
  name: string;
  /** The scheme defaults to https */
  website?: string;
};
export type BusinessSummary = {
  category: BusinessCategory;
  city: City;
  id: string;
  isVerified: boolean;
  /** Thumbnail */
  logoUrl?: string;
  name: string;
};
export type NewsPostSummary = {
  body: string;
  createdAt: string;
  id: string;
  imageUrl?: string;
  isEdited?: boolean;
  page: BusinessSummary;
};
export type PageNewsPostSummary = {
  items: NewsPostSummary[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type CreateNewsPostRequest = {
  body: string;
  id?: string;
  imageId?: string;
};
export type CityList = {
  items: City[];
};
export type Country = {
  /** International calling code, without the plus sign */
  callingCode: number;
  /** ISO 3166-1 alpha-2 code */
  code: string;
  /** ISO 4217 code */
  currency: string;
  /** English name */
  name: string;
};
export type CountryList = {
  items: Country[];
};
export type SuggestionList = {
  items: Contact[];
};
export type LicenceClass = {
  code: string;
  description?: string;
  label: string;
};
export type Credential = {
  code: string;
  description?: string;
  label: string;
};
export type LicenceCatalogue = {
  classes: LicenceClass[];
  credentials: Credential[];
  /** The lists are empty, and a code is jurisdiction:text */
  isFreeText: boolean;
  /** Prefix of every code */
  jurisdiction: string;
  /** In graphemes */
  maxFreeTextLength: number;
};
export type OwnPageList = {
  items: BusinessListing[];
  maxPageCount: number;
};
export type NotificationCategory =
  | 'application_received'
  | 'application_status'
  | 'job_invitation'
  | 'job_alert'
  | 'hire_me_card'
  | 'licence_expiry'
  | 'verification'
  | 'message'
  | 'connection'
  | 'group_reply'
  | 'game_invitation'
  | 'support_reply';
export type PushSettings = {
  disabledCategories: NotificationCategory[];
};
export type UpdatePushSettingRequest = {
  category: NotificationCategory;
  isEnabled: boolean;
};
export type RegisterPushTokenRequest = {
  platform: 'ios' | 'android';
  token: string;
};
export type UploadedMedia = {
  height: number;
  id: string;
  thumbnailUrl: string;
  url: string;
  width: number;
};
export type NewsPostInput = {
  body: string;
  imageId?: string;
};
export type InboxNotification = {
  actor?: UserSummary;
  body?: string;
  category: NotificationCategory;
  createdAt: string;
  id: string;
  isRead: boolean;
  /** Deep-link path of the screen that a tap opens */
  linkPath: string;
  title: string;
};
export type PageInboxNotification = {
  items: InboxNotification[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type UnreadNotificationCount = {
  /** Stops at 100 */
  unreadCount: number;
};
export type LicenceInput = {
  /** Codes of the licence catalogue, such as GB:CE */
  classes: string[];
  expiry: string;
  number: string;
  photoId?: string;
};
export type DriverOnboardingRequest = {
  /** The account's country is this city's */
  cityId: number;
  displayName: string;
  hasAcceptedTerms: boolean;
  licence: LicenceInput;
  photoId?: string;
};
export type EmployerOnboardingRequest = {
  category: BusinessCategory;
  /** The account's country is this city's */
  cityId: number;
  companyName: string;
  displayName: string;
  hasAcceptedTerms: boolean;
  logoId?: string;
  photoId?: string;
};
export type ConnectionChange = {
  state: ConnectionState;
  userId: string;
};
export type LocalNotice = {
  body: string;
  channelId: string;
  id: string;
  linkPath: string;
  title: string;
};
export type InboxChange = {
  /** Present for a new notification whose category is switched on */
  notice?: LocalNotice;
};
export type Empty = object;
export type RealtimeProtocol = {
  events: {
    'connection:changed': ConnectionChange;
    'inbox:changed': InboxChange;
    ready: Empty;
  };
  requests: {
    ping: {
      ack: Empty;
      payload: Empty;
    };
  };
};
export const {
  useRequestCodeMutation,
  useGetSignInOptionsQuery,
  useLazyGetSignInOptionsQuery,
  useSignOutMutation,
  useVerifyCodeMutation,
  useListBlockedUsersQuery,
  useLazyListBlockedUsersQuery,
  useUnblockUserMutation,
  useBlockUserMutation,
  useListBusinessPagesQuery,
  useLazyListBusinessPagesQuery,
  useCreateBusinessPageMutation,
  useDeleteBusinessPageMutation,
  useGetBusinessPageQuery,
  useLazyGetBusinessPageQuery,
  useUpdateBusinessPageMutation,
  useUnfollowBusinessPageMutation,
  useFollowBusinessPageMutation,
  useListNewsPostsQuery,
  useLazyListNewsPostsQuery,
  useCreateNewsPostMutation,
  useSearchCitiesQuery,
  useLazySearchCitiesQuery,
  useListConnectionsQuery,
  useLazyListConnectionsQuery,
  useRemoveConnectionMutation,
  useGetContactQuery,
  useLazyGetContactQuery,
  useAcceptConnectionMutation,
  useDeclineConnectionMutation,
  useCancelConnectionRequestMutation,
  useRequestConnectionMutation,
  useListCountriesQuery,
  useLazyListCountriesQuery,
  useSearchDriversQuery,
  useLazySearchDriversQuery,
  useListDriverSuggestionsQuery,
  useLazyListDriverSuggestionsQuery,
  useGetLicenceCatalogueQuery,
  useLazyGetLicenceCatalogueQuery,
  useGetCurrentUserQuery,
  useLazyGetCurrentUserQuery,
  useListOwnPagesQuery,
  useLazyListOwnPagesQuery,
  useGetPushSettingsQuery,
  useLazyGetPushSettingsQuery,
  useUpdatePushSettingMutation,
  useRegisterPushTokenMutation,
  useUploadMediaMutation,
  useGetMediaQuery,
  useLazyGetMediaQuery,
  useGetMediaThumbnailQuery,
  useLazyGetMediaThumbnailQuery,
  useDeleteNewsPostMutation,
  useUpdateNewsPostMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useGetUnreadNotificationCountQuery,
  useLazyGetUnreadNotificationCountQuery,
  useMarkNotificationReadMutation,
  useCompleteDriverOnboardingMutation,
  useCompleteEmployerOnboardingMutation,
  useConnectRealtimeQuery,
  useLazyConnectRealtimeQuery,
} = injectedRtkApi;
