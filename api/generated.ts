// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
import { baseApi as api } from '@/api/baseApi';
export const addTagTypes = [
  'Application',
  'OwnJob',
  'Job',
  'Connection',
  'BusinessPage',
  'NewsPost',
  'Feed',
  'CallRoom',
  'City',
  'Driver',
  'Conversation',
  'GroupPost',
  'Game',
  'GameLobby',
  'MatchAction',
  'GroupPostLike',
  'Group',
  'HireMeCard',
  'Invitation',
  'LicenceCatalogue',
  'Match',
  'CurrentUser',
  'Cv',
  'HiddenBusiness',
  'OwnHireMeCard',
  'OwnProfile',
  'JobAlert',
  'OwnLicence',
  'PushSettings',
  'SavedJob',
  'Session',
  'Media',
  'Notification',
  'Shortlist',
  'Stream',
  'Ticket',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      setApplicationStatus: build.mutation<
        SetApplicationStatusApiResponse,
        SetApplicationStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/status`,
          method: 'PUT',
          body: queryArg.applicationStatusRequest,
        }),
        invalidatesTags: ['Application', 'OwnJob'],
      }),
      markApplicationViewed: build.mutation<
        MarkApplicationViewedApiResponse,
        MarkApplicationViewedApiArg
      >({
        query: (queryArg) => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/view`,
          method: 'POST',
        }),
        invalidatesTags: ['Application', 'OwnJob'],
      }),
      withdrawApplication: build.mutation<
        WithdrawApplicationApiResponse,
        WithdrawApplicationApiArg
      >({
        query: (queryArg) => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/withdraw`,
          method: 'POST',
        }),
        invalidatesTags: ['Application', 'Job'],
      }),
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
      listCallRooms: build.query<ListCallRoomsApiResponse, ListCallRoomsApiArg>({
        query: (queryArg) => ({
          url: `/call-rooms`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            cityId: queryArg.cityId,
            radiusKm: queryArg.radiusKm,
          },
        }),
        providesTags: ['CallRoom'],
      }),
      createCallRoom: build.mutation<CreateCallRoomApiResponse, CreateCallRoomApiArg>({
        query: (queryArg) => ({
          url: `/call-rooms`,
          method: 'POST',
          body: queryArg.createCallRoomRequest,
        }),
        invalidatesTags: ['CallRoom'],
      }),
      deleteCallRoom: build.mutation<DeleteCallRoomApiResponse, DeleteCallRoomApiArg>({
        query: (queryArg) => ({
          url: `/call-rooms/${encodeURIComponent(String(queryArg.roomId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['CallRoom'],
      }),
      getCallRoom: build.query<GetCallRoomApiResponse, GetCallRoomApiArg>({
        query: (queryArg) => ({
          url: `/call-rooms/${encodeURIComponent(String(queryArg.roomId))}`,
        }),
        providesTags: ['CallRoom'],
      }),
      deleteTrafficAlert: build.mutation<DeleteTrafficAlertApiResponse, DeleteTrafficAlertApiArg>({
        query: (queryArg) => ({
          url: `/call-rooms/${encodeURIComponent(String(queryArg.roomId))}/alerts/${encodeURIComponent(String(queryArg.kind))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      putTrafficAlert: build.mutation<PutTrafficAlertApiResponse, PutTrafficAlertApiArg>({
        query: (queryArg) => ({
          url: `/call-rooms/${encodeURIComponent(String(queryArg.roomId))}/alerts/${encodeURIComponent(String(queryArg.kind))}`,
          method: 'PUT',
          body: queryArg.putTrafficAlertRequest,
        }),
        invalidatesTags: [],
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
      listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
        query: (queryArg) => ({
          url: `/conversations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Conversation'],
      }),
      getConversationContext: build.query<
        GetConversationContextApiResponse,
        GetConversationContextApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.userId))}/context`,
        }),
        providesTags: ['Application'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.userId))}/messages`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
          },
        }),
        providesTags: [],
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
      getDriverProfile: build.query<GetDriverProfileApiResponse, GetDriverProfileApiArg>({
        query: (queryArg) => ({
          url: `/drivers/${encodeURIComponent(String(queryArg.userId))}`,
        }),
        providesTags: ['Driver'],
      }),
      listFeed: build.query<ListFeedApiResponse, ListFeedApiArg>({
        query: (queryArg) => ({
          url: `/feed`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Feed', 'GroupPost'],
      }),
      listGames: build.query<ListGamesApiResponse, ListGamesApiArg>({
        query: (queryArg) => ({
          url: `/games`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Game'],
      }),
      connectGame: build.query<ConnectGameApiResponse, ConnectGameApiArg>({
        query: () => ({ url: `/games/ws` }),
        providesTags: [],
      }),
      getGameLobby: build.query<GetGameLobbyApiResponse, GetGameLobbyApiArg>({
        query: (queryArg) => ({
          url: `/games/${encodeURIComponent(String(queryArg.gameId))}/lobby`,
        }),
        providesTags: ['GameLobby'],
      }),
      createMatch: build.mutation<CreateMatchApiResponse, CreateMatchApiArg>({
        query: (queryArg) => ({
          url: `/games/${encodeURIComponent(String(queryArg.gameId))}/matches`,
          method: 'POST',
          body: queryArg.createMatchRequest,
        }),
        invalidatesTags: ['MatchAction'],
      }),
      deleteGroupPost: build.mutation<DeleteGroupPostApiResponse, DeleteGroupPostApiArg>({
        query: (queryArg) => ({
          url: `/group-posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['GroupPost'],
      }),
      getGroupPost: build.query<GetGroupPostApiResponse, GetGroupPostApiArg>({
        query: (queryArg) => ({
          url: `/group-posts/${encodeURIComponent(String(queryArg.postId))}`,
        }),
        providesTags: ['GroupPost'],
      }),
      updateGroupPost: build.mutation<UpdateGroupPostApiResponse, UpdateGroupPostApiArg>({
        query: (queryArg) => ({
          url: `/group-posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: 'PUT',
          body: queryArg.groupPostInput,
        }),
        invalidatesTags: ['GroupPost'],
      }),
      unlikeGroupPost: build.mutation<UnlikeGroupPostApiResponse, UnlikeGroupPostApiArg>({
        query: (queryArg) => ({
          url: `/group-posts/${encodeURIComponent(String(queryArg.postId))}/like`,
          method: 'DELETE',
        }),
        invalidatesTags: ['GroupPostLike'],
      }),
      likeGroupPost: build.mutation<LikeGroupPostApiResponse, LikeGroupPostApiArg>({
        query: (queryArg) => ({
          url: `/group-posts/${encodeURIComponent(String(queryArg.postId))}/like`,
          method: 'PUT',
        }),
        invalidatesTags: ['GroupPostLike'],
      }),
      listGroupReplies: build.query<ListGroupRepliesApiResponse, ListGroupRepliesApiArg>({
        query: (queryArg) => ({
          url: `/group-posts/${encodeURIComponent(String(queryArg.postId))}/replies`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['GroupPost'],
      }),
      createGroupReply: build.mutation<CreateGroupReplyApiResponse, CreateGroupReplyApiArg>({
        query: (queryArg) => ({
          url: `/group-posts/${encodeURIComponent(String(queryArg.postId))}/replies`,
          method: 'POST',
          body: queryArg.createGroupReplyRequest,
        }),
        invalidatesTags: ['GroupPost'],
      }),
      deleteGroupReply: build.mutation<DeleteGroupReplyApiResponse, DeleteGroupReplyApiArg>({
        query: (queryArg) => ({
          url: `/group-replies/${encodeURIComponent(String(queryArg.replyId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['GroupPost'],
      }),
      listGroupSuggestions: build.query<
        ListGroupSuggestionsApiResponse,
        ListGroupSuggestionsApiArg
      >({
        query: () => ({ url: `/group-suggestions` }),
        providesTags: ['Group'],
      }),
      listGroups: build.query<ListGroupsApiResponse, ListGroupsApiArg>({
        query: (queryArg) => ({
          url: `/groups`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            filter: queryArg.filter,
            query: queryArg.query,
          },
        }),
        providesTags: ['Group'],
      }),
      createGroup: build.mutation<CreateGroupApiResponse, CreateGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups`,
          method: 'POST',
          body: queryArg.createGroupRequest,
        }),
        invalidatesTags: ['Group'],
      }),
      getGroup: build.query<GetGroupApiResponse, GetGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
        }),
        providesTags: ['Group'],
      }),
      updateGroup: build.mutation<UpdateGroupApiResponse, UpdateGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
          method: 'PUT',
          body: queryArg.groupInput,
        }),
        invalidatesTags: ['Group', 'GroupPost'],
      }),
      listGroupMembers: build.query<ListGroupMembersApiResponse, ListGroupMembersApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Group', 'Connection'],
      }),
      removeGroupMember: build.mutation<RemoveGroupMemberApiResponse, RemoveGroupMemberApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Group'],
      }),
      leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/membership`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Group', 'GroupPost'],
      }),
      joinGroup: build.mutation<JoinGroupApiResponse, JoinGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/membership`,
          method: 'PUT',
        }),
        invalidatesTags: ['Group', 'GroupPost'],
      }),
      listGroupPosts: build.query<ListGroupPostsApiResponse, ListGroupPostsApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/posts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['GroupPost'],
      }),
      createGroupPost: build.mutation<CreateGroupPostApiResponse, CreateGroupPostApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/posts`,
          method: 'POST',
          body: queryArg.createGroupPostRequest,
        }),
        invalidatesTags: ['GroupPost'],
      }),
      listHireMeCards: build.query<ListHireMeCardsApiResponse, ListHireMeCardsApiArg>({
        query: (queryArg) => ({
          url: `/hire-me-cards`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            cityId: queryArg.cityId,
            radiusKm: queryArg.radiusKm,
            licenceClass: queryArg.licenceClass,
            credential: queryArg.credential,
            jobType: queryArg.jobType,
            minYearsExperience: queryArg.minYearsExperience,
            availableBy: queryArg.availableBy,
            isVerified: queryArg.isVerified,
          },
        }),
        providesTags: ['HireMeCard'],
      }),
      listJobs: build.query<ListJobsApiResponse, ListJobsApiArg>({
        query: (queryArg) => ({
          url: `/jobs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            cityId: queryArg.cityId,
            radiusKm: queryArg.radiusKm,
            jobTypes: queryArg.jobTypes,
            vehicleTypes: queryArg.vehicleTypes,
            minPay: queryArg.minPay,
            currency: queryArg.currency,
            payPeriod: queryArg.payPeriod,
            fitsLicence: queryArg.fitsLicence,
            pageId: queryArg.pageId,
            sort: queryArg.sort,
          },
        }),
        providesTags: ['Job'],
      }),
      createJob: build.mutation<CreateJobApiResponse, CreateJobApiArg>({
        query: (queryArg) => ({
          url: `/jobs`,
          method: 'POST',
          body: queryArg.createJobRequest,
        }),
        invalidatesTags: ['Job'],
      }),
      deleteDraftJob: build.mutation<DeleteDraftJobApiResponse, DeleteDraftJobApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['OwnJob'],
      }),
      getJob: build.query<GetJobApiResponse, GetJobApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}`,
        }),
        providesTags: ['Job', 'Application'],
      }),
      updateJob: build.mutation<UpdateJobApiResponse, UpdateJobApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}`,
          method: 'PUT',
          body: queryArg.jobRequest,
        }),
        invalidatesTags: ['Job'],
      }),
      listApplicants: build.query<ListApplicantsApiResponse, ListApplicantsApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}/applications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ['Application'],
      }),
      createApplication: build.mutation<CreateApplicationApiResponse, CreateApplicationApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}/applications`,
          method: 'POST',
          body: queryArg.createApplicationRequest,
        }),
        invalidatesTags: ['Application', 'Job', 'Connection'],
      }),
      closeJob: build.mutation<CloseJobApiResponse, CloseJobApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}/close`,
          method: 'POST',
          body: queryArg.closeJobRequest,
        }),
        invalidatesTags: ['Application', 'Job'],
      }),
      inviteDriver: build.mutation<InviteDriverApiResponse, InviteDriverApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}/invitations/${encodeURIComponent(String(queryArg.driverId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['Invitation'],
      }),
      recordJobView: build.mutation<RecordJobViewApiResponse, RecordJobViewApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}/view`,
          method: 'PUT',
        }),
        invalidatesTags: ['OwnJob'],
      }),
      getLicenceCatalogue: build.query<GetLicenceCatalogueApiResponse, GetLicenceCatalogueApiArg>({
        query: (queryArg) => ({
          url: `/licence-catalogue`,
          params: {
            cityId: queryArg.cityId,
            jurisdiction: queryArg.jurisdiction,
          },
        }),
        providesTags: ['LicenceCatalogue'],
      }),
      getMatch: build.query<GetMatchApiResponse, GetMatchApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}`,
        }),
        providesTags: ['Match'],
      }),
      inviteToMatch: build.mutation<InviteToMatchApiResponse, InviteToMatchApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/invitations`,
          method: 'POST',
          body: queryArg.matchInvitationRequest,
        }),
        invalidatesTags: ['MatchAction'],
      }),
      launchGame: build.mutation<LaunchGameApiResponse, LaunchGameApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/launch`,
          method: 'POST',
          body: queryArg.launchGameRequest,
        }),
        invalidatesTags: ['MatchAction'],
      }),
      createRematch: build.mutation<CreateRematchApiResponse, CreateRematchApiArg>({
        query: (queryArg) => ({
          url: `/matches/${encodeURIComponent(String(queryArg.matchId))}/rematch`,
          method: 'POST',
        }),
        invalidatesTags: ['MatchAction'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: [],
      }),
      getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['CurrentUser'],
      }),
      updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: 'PUT',
          body: queryArg.accountDetails,
        }),
        invalidatesTags: ['CurrentUser'],
      }),
      listOwnApplications: build.query<ListOwnApplicationsApiResponse, ListOwnApplicationsApiArg>({
        query: (queryArg) => ({
          url: `/me/applications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Application'],
      }),
      getOwnApplication: build.query<GetOwnApplicationApiResponse, GetOwnApplicationApiArg>({
        query: (queryArg) => ({
          url: `/me/applications/${encodeURIComponent(String(queryArg.applicationId))}`,
        }),
        providesTags: ['Application'],
      }),
      addContact: build.mutation<AddContactApiResponse, AddContactApiArg>({
        query: (queryArg) => ({
          url: `/me/contacts`,
          method: 'POST',
          body: queryArg.addContactRequest,
        }),
        invalidatesTags: ['CurrentUser'],
      }),
      requestContactCode: build.mutation<RequestContactCodeApiResponse, RequestContactCodeApiArg>({
        query: (queryArg) => ({
          url: `/me/contacts/code`,
          method: 'POST',
          body: queryArg.contactCodeRequest,
        }),
        invalidatesTags: [],
      }),
      createCv: build.mutation<CreateCvApiResponse, CreateCvApiArg>({
        query: () => ({ url: `/me/cv`, method: 'POST' }),
        invalidatesTags: ['Cv'],
      }),
      exportAccountData: build.mutation<ExportAccountDataApiResponse, ExportAccountDataApiArg>({
        query: () => ({ url: `/me/export`, method: 'POST' }),
        invalidatesTags: [],
      }),
      getHiddenBusinesses: build.query<GetHiddenBusinessesApiResponse, GetHiddenBusinessesApiArg>({
        query: () => ({ url: `/me/hidden-businesses` }),
        providesTags: ['HiddenBusiness'],
      }),
      updateHiddenBusinesses: build.mutation<
        UpdateHiddenBusinessesApiResponse,
        UpdateHiddenBusinessesApiArg
      >({
        query: (queryArg) => ({
          url: `/me/hidden-businesses`,
          method: 'PUT',
          body: queryArg.hiddenBusinessesRequest,
        }),
        invalidatesTags: ['HiddenBusiness'],
      }),
      listOwnHireMeCards: build.query<ListOwnHireMeCardsApiResponse, ListOwnHireMeCardsApiArg>({
        query: (queryArg) => ({
          url: `/me/hire-me-cards`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['OwnHireMeCard'],
      }),
      createHireMeCard: build.mutation<CreateHireMeCardApiResponse, CreateHireMeCardApiArg>({
        query: (queryArg) => ({
          url: `/me/hire-me-cards`,
          method: 'POST',
          body: queryArg.createHireMeCardRequest,
        }),
        invalidatesTags: ['OwnHireMeCard', 'OwnProfile', 'HiddenBusiness'],
      }),
      renewHireMeCard: build.mutation<RenewHireMeCardApiResponse, RenewHireMeCardApiArg>({
        query: (queryArg) => ({
          url: `/me/hire-me-cards/${encodeURIComponent(String(queryArg.cardId))}/renew`,
          method: 'POST',
        }),
        invalidatesTags: ['OwnHireMeCard', 'OwnProfile'],
      }),
      withdrawHireMeCard: build.mutation<WithdrawHireMeCardApiResponse, WithdrawHireMeCardApiArg>({
        query: (queryArg) => ({
          url: `/me/hire-me-cards/${encodeURIComponent(String(queryArg.cardId))}/withdraw`,
          method: 'POST',
        }),
        invalidatesTags: ['OwnHireMeCard', 'OwnProfile'],
      }),
      getInboxCounts: build.query<GetInboxCountsApiResponse, GetInboxCountsApiArg>({
        query: () => ({ url: `/me/inbox` }),
        providesTags: ['Conversation', 'Connection'],
      }),
      getInvitationState: build.query<GetInvitationStateApiResponse, GetInvitationStateApiArg>({
        query: (queryArg) => ({
          url: `/me/invitations/${encodeURIComponent(String(queryArg.driverId))}`,
        }),
        providesTags: ['Invitation'],
      }),
      listJobAlerts: build.query<ListJobAlertsApiResponse, ListJobAlertsApiArg>({
        query: () => ({ url: `/me/job-alerts` }),
        providesTags: ['JobAlert'],
      }),
      createJobAlert: build.mutation<CreateJobAlertApiResponse, CreateJobAlertApiArg>({
        query: (queryArg) => ({
          url: `/me/job-alerts`,
          method: 'POST',
          body: queryArg.jobFilter,
        }),
        invalidatesTags: ['JobAlert'],
      }),
      deleteJobAlert: build.mutation<DeleteJobAlertApiResponse, DeleteJobAlertApiArg>({
        query: (queryArg) => ({
          url: `/me/job-alerts/${encodeURIComponent(String(queryArg.alertId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['JobAlert'],
      }),
      listOwnJobs: build.query<ListOwnJobsApiResponse, ListOwnJobsApiArg>({
        query: (queryArg) => ({
          url: `/me/jobs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ['OwnJob', 'Job'],
      }),
      getOwnJob: build.query<GetOwnJobApiResponse, GetOwnJobApiArg>({
        query: (queryArg) => ({
          url: `/me/jobs/${encodeURIComponent(String(queryArg.jobId))}`,
        }),
        providesTags: ['OwnJob', 'Job'],
      }),
      getOwnLicence: build.query<GetOwnLicenceApiResponse, GetOwnLicenceApiArg>({
        query: () => ({ url: `/me/licence` }),
        providesTags: ['OwnLicence'],
      }),
      updateLicence: build.mutation<UpdateLicenceApiResponse, UpdateLicenceApiArg>({
        query: (queryArg) => ({
          url: `/me/licence`,
          method: 'PUT',
          body: queryArg.updateLicenceRequest,
        }),
        invalidatesTags: ['OwnLicence', 'OwnProfile', 'CurrentUser', 'Job'],
      }),
      listOwnPages: build.query<ListOwnPagesApiResponse, ListOwnPagesApiArg>({
        query: () => ({ url: `/me/pages` }),
        providesTags: ['BusinessPage', 'Job'],
      }),
      getOwnProfile: build.query<GetOwnProfileApiResponse, GetOwnProfileApiArg>({
        query: () => ({ url: `/me/profile` }),
        providesTags: ['OwnProfile'],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: (queryArg) => ({
          url: `/me/profile`,
          method: 'PUT',
          body: queryArg.updateProfileRequest,
        }),
        invalidatesTags: ['OwnProfile', 'CurrentUser', 'Job'],
      }),
      disablePublicLink: build.mutation<DisablePublicLinkApiResponse, DisablePublicLinkApiArg>({
        query: () => ({ url: `/me/public-link`, method: 'DELETE' }),
        invalidatesTags: ['OwnProfile'],
      }),
      enablePublicLink: build.mutation<EnablePublicLinkApiResponse, EnablePublicLinkApiArg>({
        query: () => ({ url: `/me/public-link`, method: 'PUT' }),
        invalidatesTags: ['OwnProfile'],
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
      listSavedJobs: build.query<ListSavedJobsApiResponse, ListSavedJobsApiArg>({
        query: (queryArg) => ({
          url: `/me/saved-jobs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['SavedJob', 'Job'],
      }),
      unsaveJob: build.mutation<UnsaveJobApiResponse, UnsaveJobApiArg>({
        query: (queryArg) => ({
          url: `/me/saved-jobs/${encodeURIComponent(String(queryArg.jobId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['SavedJob'],
      }),
      saveJob: build.mutation<SaveJobApiResponse, SaveJobApiArg>({
        query: (queryArg) => ({
          url: `/me/saved-jobs/${encodeURIComponent(String(queryArg.jobId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['SavedJob'],
      }),
      revokeOtherSessions: build.mutation<
        RevokeOtherSessionsApiResponse,
        RevokeOtherSessionsApiArg
      >({
        query: () => ({ url: `/me/sessions`, method: 'DELETE' }),
        invalidatesTags: ['Session'],
      }),
      listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
        query: () => ({ url: `/me/sessions` }),
        providesTags: ['Session'],
      }),
      revokeSession: build.mutation<RevokeSessionApiResponse, RevokeSessionApiArg>({
        query: (queryArg) => ({
          url: `/me/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Session'],
      }),
      deleteWorkEntry: build.mutation<DeleteWorkEntryApiResponse, DeleteWorkEntryApiArg>({
        query: (queryArg) => ({
          url: `/me/work-entries/${encodeURIComponent(String(queryArg.entryId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['OwnProfile', 'HiddenBusiness'],
      }),
      saveWorkEntry: build.mutation<SaveWorkEntryApiResponse, SaveWorkEntryApiArg>({
        query: (queryArg) => ({
          url: `/me/work-entries/${encodeURIComponent(String(queryArg.entryId))}`,
          method: 'PUT',
          body: queryArg.workEntryRequest,
        }),
        invalidatesTags: ['OwnProfile', 'HiddenBusiness'],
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
      getLinkedProfile: build.query<GetLinkedProfileApiResponse, GetLinkedProfileApiArg>({
        query: (queryArg) => ({
          url: `/profile-links/${encodeURIComponent(String(queryArg.slug))}`,
        }),
        providesTags: ['Driver'],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          method: 'POST',
          body: queryArg.createReportRequest,
        }),
        invalidatesTags: [],
      }),
      negotiateMedia: build.mutation<NegotiateMediaApiResponse, NegotiateMediaApiArg>({
        query: (queryArg) => ({
          url: `/sfu/offers`,
          method: 'POST',
          body: queryArg.mediaOffer,
        }),
        invalidatesTags: [],
      }),
      listShortlist: build.query<ListShortlistApiResponse, ListShortlistApiArg>({
        query: (queryArg) => ({
          url: `/shortlist`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Shortlist'],
      }),
      removeFromShortlist: build.mutation<
        RemoveFromShortlistApiResponse,
        RemoveFromShortlistApiArg
      >({
        query: (queryArg) => ({
          url: `/shortlist/${encodeURIComponent(String(queryArg.driverId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Shortlist'],
      }),
      addToShortlist: build.mutation<AddToShortlistApiResponse, AddToShortlistApiArg>({
        query: (queryArg) => ({
          url: `/shortlist/${encodeURIComponent(String(queryArg.driverId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['Shortlist'],
      }),
      updateShortlistNote: build.mutation<
        UpdateShortlistNoteApiResponse,
        UpdateShortlistNoteApiArg
      >({
        query: (queryArg) => ({
          url: `/shortlist/${encodeURIComponent(String(queryArg.driverId))}/note`,
          method: 'PUT',
          body: queryArg.shortlistNoteRequest,
        }),
        invalidatesTags: ['Shortlist'],
      }),
      listLiveStreams: build.query<ListLiveStreamsApiResponse, ListLiveStreamsApiArg>({
        query: (queryArg) => ({
          url: `/streams`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Stream'],
      }),
      createStream: build.mutation<CreateStreamApiResponse, CreateStreamApiArg>({
        query: (queryArg) => ({
          url: `/streams`,
          method: 'POST',
          body: queryArg.createStreamRequest,
        }),
        invalidatesTags: ['Stream'],
      }),
      getStream: build.query<GetStreamApiResponse, GetStreamApiArg>({
        query: (queryArg) => ({
          url: `/streams/${encodeURIComponent(String(queryArg.streamId))}`,
        }),
        providesTags: ['Stream'],
      }),
      endStream: build.mutation<EndStreamApiResponse, EndStreamApiArg>({
        query: (queryArg) => ({
          url: `/streams/${encodeURIComponent(String(queryArg.streamId))}/end`,
          method: 'POST',
        }),
        invalidatesTags: ['Stream'],
      }),
      getStreamThumbnail: build.query<GetStreamThumbnailApiResponse, GetStreamThumbnailApiArg>({
        query: (queryArg) => ({
          url: `/streams/${encodeURIComponent(String(queryArg.streamId))}/thumbnail`,
        }),
        providesTags: [],
      }),
      listTickets: build.query<ListTicketsApiResponse, ListTicketsApiArg>({
        query: (queryArg) => ({
          url: `/support/tickets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Ticket'],
      }),
      createTicket: build.mutation<CreateTicketApiResponse, CreateTicketApiArg>({
        query: (queryArg) => ({
          url: `/support/tickets`,
          method: 'POST',
          body: queryArg.createTicketRequest,
        }),
        invalidatesTags: ['Ticket'],
      }),
      getTicket: build.query<GetTicketApiResponse, GetTicketApiArg>({
        query: (queryArg) => ({
          url: `/support/tickets/${encodeURIComponent(String(queryArg.ticketId))}`,
        }),
        providesTags: ['Ticket'],
      }),
      createTicketReply: build.mutation<CreateTicketReplyApiResponse, CreateTicketReplyApiArg>({
        query: (queryArg) => ({
          url: `/support/tickets/${encodeURIComponent(String(queryArg.ticketId))}/replies`,
          method: 'POST',
          body: queryArg.createTicketReplyRequest,
        }),
        invalidatesTags: ['Ticket'],
      }),
      getTrafficRoom: build.query<GetTrafficRoomApiResponse, GetTrafficRoomApiArg>({
        query: (queryArg) => ({
          url: `/traffic-rooms/${encodeURIComponent(String(queryArg.cityId))}`,
        }),
        providesTags: ['CallRoom'],
      }),
      connectRealtime: build.query<ConnectRealtimeApiResponse, ConnectRealtimeApiArg>({
        query: () => ({ url: `/ws` }),
        providesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type SetApplicationStatusApiResponse = unknown;
export type SetApplicationStatusApiArg = {
  applicationId: string;
  applicationStatusRequest: ApplicationStatusRequest;
};
export type MarkApplicationViewedApiResponse = unknown;
export type MarkApplicationViewedApiArg = {
  applicationId: string;
};
export type WithdrawApplicationApiResponse = unknown;
export type WithdrawApplicationApiArg = {
  applicationId: string;
};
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
export type ListCallRoomsApiResponse = /** status 200 OK */ PageCallRoomSummary;
export type ListCallRoomsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
  cityId: number;
  radiusKm: number;
};
export type CreateCallRoomApiResponse = /** status 200 OK */ CallRoomSummary;
export type CreateCallRoomApiArg = {
  createCallRoomRequest: CreateCallRoomRequest;
};
export type DeleteCallRoomApiResponse = unknown;
export type DeleteCallRoomApiArg = {
  roomId: string;
};
export type GetCallRoomApiResponse = /** status 200 OK */ CallRoomSummary;
export type GetCallRoomApiArg = {
  roomId: string;
};
export type DeleteTrafficAlertApiResponse = unknown;
export type DeleteTrafficAlertApiArg = {
  roomId: string;
  kind: TrafficAlertKind;
};
export type PutTrafficAlertApiResponse = unknown;
export type PutTrafficAlertApiArg = {
  roomId: string;
  kind: TrafficAlertKind;
  putTrafficAlertRequest: PutTrafficAlertRequest;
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
export type ListConversationsApiResponse = /** status 200 OK */ PageConversationSummary;
export type ListConversationsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type GetConversationContextApiResponse = /** status 200 OK */ ConversationContext;
export type GetConversationContextApiArg = {
  userId: string;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessageHistory;
export type ListMessagesApiArg = {
  userId: string;
  /** Return the messages before this sequence number; absent for the latest */
  before?: number;
  limit?: number;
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
export type GetDriverProfileApiResponse = /** status 200 OK */ DriverProfile;
export type GetDriverProfileApiArg = {
  userId: string;
};
export type ListFeedApiResponse = /** status 200 OK */ PageFeedItem;
export type ListFeedApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type ListGamesApiResponse = /** status 200 OK */ GamePage;
export type ListGamesApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type ConnectGameApiResponse = unknown;
export type ConnectGameApiArg = void;
export type GetGameLobbyApiResponse = /** status 200 OK */ GameLobby;
export type GetGameLobbyApiArg = {
  gameId: string;
};
export type CreateMatchApiResponse = /** status 201 Created */ MatchReference;
export type CreateMatchApiArg = {
  gameId: string;
  createMatchRequest: CreateMatchRequest;
};
export type DeleteGroupPostApiResponse = unknown;
export type DeleteGroupPostApiArg = {
  postId: string;
};
export type GetGroupPostApiResponse = /** status 200 OK */ GroupPost;
export type GetGroupPostApiArg = {
  postId: string;
};
export type UpdateGroupPostApiResponse = /** status 200 OK */ GroupPost;
export type UpdateGroupPostApiArg = {
  postId: string;
  groupPostInput: GroupPostInput;
};
export type UnlikeGroupPostApiResponse = unknown;
export type UnlikeGroupPostApiArg = {
  postId: string;
};
export type LikeGroupPostApiResponse = unknown;
export type LikeGroupPostApiArg = {
  postId: string;
};
export type ListGroupRepliesApiResponse = /** status 200 OK */ PageGroupReply;
export type ListGroupRepliesApiArg = {
  postId: string;
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type CreateGroupReplyApiResponse = /** status 200 OK */ GroupReply;
export type CreateGroupReplyApiArg = {
  postId: string;
  createGroupReplyRequest: CreateGroupReplyRequest;
};
export type DeleteGroupReplyApiResponse = unknown;
export type DeleteGroupReplyApiArg = {
  replyId: string;
};
export type ListGroupSuggestionsApiResponse = /** status 200 OK */ GroupSuggestions;
export type ListGroupSuggestionsApiArg = void;
export type ListGroupsApiResponse = /** status 200 OK */ PageGroupSummary;
export type ListGroupsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
  filter?: 'all' | 'joined' | 'nearby' | 'global';
  /** Words of the name or the city */
  query?: string;
};
export type CreateGroupApiResponse = /** status 200 OK */ GroupDetail;
export type CreateGroupApiArg = {
  createGroupRequest: CreateGroupRequest;
};
export type GetGroupApiResponse = /** status 200 OK */ GroupDetail;
export type GetGroupApiArg = {
  groupId: string;
};
export type UpdateGroupApiResponse = /** status 200 OK */ GroupDetail;
export type UpdateGroupApiArg = {
  groupId: string;
  groupInput: GroupInput;
};
export type ListGroupMembersApiResponse = /** status 200 OK */ PageGroupMember;
export type ListGroupMembersApiArg = {
  groupId: string;
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type RemoveGroupMemberApiResponse = unknown;
export type RemoveGroupMemberApiArg = {
  groupId: string;
  userId: string;
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  groupId: string;
};
export type JoinGroupApiResponse = unknown;
export type JoinGroupApiArg = {
  groupId: string;
};
export type ListGroupPostsApiResponse = /** status 200 OK */ PageGroupPost;
export type ListGroupPostsApiArg = {
  groupId: string;
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type CreateGroupPostApiResponse = /** status 200 OK */ GroupPost;
export type CreateGroupPostApiArg = {
  groupId: string;
  createGroupPostRequest: CreateGroupPostRequest;
};
export type ListHireMeCardsApiResponse = /** status 200 OK */ HireMeCardListingPage;
export type ListHireMeCardsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
  cityId?: number;
  radiusKm?: number;
  /** Also matches the classes that imply it */
  licenceClass?: string;
  credential?: string;
  jobType?: JobType;
  minYearsExperience?: number;
  availableBy?: string;
  isVerified?: boolean;
};
export type ListJobsApiResponse = /** status 200 OK */ JobSearchPage;
export type ListJobsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
  query?: string;
  cityId?: number;
  radiusKm?: number;
  jobTypes?: JobType[];
  vehicleTypes?: VehicleType[];
  /** Needs currency and payPeriod */
  minPay?: number;
  currency?: string;
  payPeriod?: PayPeriod;
  fitsLicence?: boolean;
  /** Only the jobs of this business page */
  pageId?: string;
  sort?: 'newest' | 'nearest' | 'pay';
};
export type CreateJobApiResponse = /** status 201 Created */ JobDetail;
export type CreateJobApiArg = {
  createJobRequest: CreateJobRequest;
};
export type DeleteDraftJobApiResponse = unknown;
export type DeleteDraftJobApiArg = {
  jobId: string;
};
export type GetJobApiResponse = /** status 200 OK */ JobDetail;
export type GetJobApiArg = {
  jobId: string;
};
export type UpdateJobApiResponse = /** status 200 OK */ JobDetail;
export type UpdateJobApiArg = {
  jobId: string;
  jobRequest: JobRequest;
};
export type ListApplicantsApiResponse = /** status 200 OK */ PageApplicant;
export type ListApplicantsApiArg = {
  jobId: string;
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
  status?: ApplicationStatus;
};
export type CreateApplicationApiResponse = /** status 201 Created */ Application;
export type CreateApplicationApiArg = {
  jobId: string;
  createApplicationRequest: CreateApplicationRequest;
};
export type CloseJobApiResponse = unknown;
export type CloseJobApiArg = {
  jobId: string;
  closeJobRequest: CloseJobRequest;
};
export type InviteDriverApiResponse = unknown;
export type InviteDriverApiArg = {
  jobId: string;
  driverId: string;
};
export type RecordJobViewApiResponse = unknown;
export type RecordJobViewApiArg = {
  jobId: string;
};
export type GetLicenceCatalogueApiResponse = /** status 200 OK */ LicenceCatalogue;
export type GetLicenceCatalogueApiArg = {
  cityId: number;
  /** A country code, EU or CA-ON. It overrides the jurisdiction of cityId. */
  jurisdiction?: string;
};
export type GetMatchApiResponse = /** status 200 OK */ MatchDetail;
export type GetMatchApiArg = {
  matchId: string;
};
export type InviteToMatchApiResponse = unknown;
export type InviteToMatchApiArg = {
  matchId: string;
  matchInvitationRequest: MatchInvitationRequest;
};
export type LaunchGameApiResponse = /** status 200 OK */ GameLaunch;
export type LaunchGameApiArg = {
  matchId: string;
  launchGameRequest: LaunchGameRequest;
};
export type CreateRematchApiResponse = /** status 200 OK */ MatchReference;
export type CreateRematchApiArg = {
  matchId: string;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetCurrentUserApiResponse = /** status 200 OK */ CurrentUser;
export type GetCurrentUserApiArg = void;
export type UpdateAccountApiResponse = /** status 200 OK */ CurrentUser;
export type UpdateAccountApiArg = {
  accountDetails: AccountDetails;
};
export type ListOwnApplicationsApiResponse = /** status 200 OK */ PageOwnApplication;
export type ListOwnApplicationsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type GetOwnApplicationApiResponse = /** status 200 OK */ OwnApplicationDetail;
export type GetOwnApplicationApiArg = {
  applicationId: string;
};
export type AddContactApiResponse = /** status 200 OK */ CurrentUser;
export type AddContactApiArg = {
  addContactRequest: AddContactRequest;
};
export type RequestContactCodeApiResponse = /** status 200 OK */ RequestCodeResponse;
export type RequestContactCodeApiArg = {
  contactCodeRequest: ContactCodeRequest;
};
export type CreateCvApiResponse = /** status 200 OK */ CvDocument;
export type CreateCvApiArg = void;
export type ExportAccountDataApiResponse = /** status 200 OK */ DataExport;
export type ExportAccountDataApiArg = void;
export type GetHiddenBusinessesApiResponse = /** status 200 OK */ HiddenBusinesses;
export type GetHiddenBusinessesApiArg = void;
export type UpdateHiddenBusinessesApiResponse = unknown;
export type UpdateHiddenBusinessesApiArg = {
  hiddenBusinessesRequest: HiddenBusinessesRequest;
};
export type ListOwnHireMeCardsApiResponse = /** status 200 OK */ PageOwnHireMeCard;
export type ListOwnHireMeCardsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type CreateHireMeCardApiResponse = /** status 201 Created */ OwnHireMeCard;
export type CreateHireMeCardApiArg = {
  createHireMeCardRequest: CreateHireMeCardRequest;
};
export type RenewHireMeCardApiResponse = /** status 200 OK */ OwnHireMeCard;
export type RenewHireMeCardApiArg = {
  cardId: string;
};
export type WithdrawHireMeCardApiResponse = unknown;
export type WithdrawHireMeCardApiArg = {
  cardId: string;
};
export type GetInboxCountsApiResponse = /** status 200 OK */ InboxCounts;
export type GetInboxCountsApiArg = void;
export type GetInvitationStateApiResponse = /** status 200 OK */ InvitationState;
export type GetInvitationStateApiArg = {
  driverId: string;
};
export type ListJobAlertsApiResponse = /** status 200 OK */ JobAlertList;
export type ListJobAlertsApiArg = void;
export type CreateJobAlertApiResponse = /** status 201 Created */ JobAlert;
export type CreateJobAlertApiArg = {
  jobFilter: JobFilter;
};
export type DeleteJobAlertApiResponse = unknown;
export type DeleteJobAlertApiArg = {
  alertId: string;
};
export type ListOwnJobsApiResponse = /** status 200 OK */ PageOwnJob;
export type ListOwnJobsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
  status?: JobStatus;
};
export type GetOwnJobApiResponse = /** status 200 OK */ OwnJob;
export type GetOwnJobApiArg = {
  jobId: string;
};
export type GetOwnLicenceApiResponse = /** status 200 OK */ OwnLicence;
export type GetOwnLicenceApiArg = void;
export type UpdateLicenceApiResponse = unknown;
export type UpdateLicenceApiArg = {
  updateLicenceRequest: UpdateLicenceRequest;
};
export type ListOwnPagesApiResponse = /** status 200 OK */ OwnPageList;
export type ListOwnPagesApiArg = void;
export type GetOwnProfileApiResponse = /** status 200 OK */ OwnProfile;
export type GetOwnProfileApiArg = void;
export type UpdateProfileApiResponse = unknown;
export type UpdateProfileApiArg = {
  updateProfileRequest: UpdateProfileRequest;
};
export type DisablePublicLinkApiResponse = unknown;
export type DisablePublicLinkApiArg = void;
export type EnablePublicLinkApiResponse = /** status 200 OK */ PublicLink;
export type EnablePublicLinkApiArg = void;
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
export type ListSavedJobsApiResponse = /** status 200 OK */ PageJobSummary;
export type ListSavedJobsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type UnsaveJobApiResponse = unknown;
export type UnsaveJobApiArg = {
  jobId: string;
};
export type SaveJobApiResponse = unknown;
export type SaveJobApiArg = {
  jobId: string;
};
export type RevokeOtherSessionsApiResponse = unknown;
export type RevokeOtherSessionsApiArg = void;
export type ListSessionsApiResponse = /** status 200 OK */ DeviceSessionList;
export type ListSessionsApiArg = void;
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = {
  sessionId: string;
};
export type DeleteWorkEntryApiResponse = unknown;
export type DeleteWorkEntryApiArg = {
  entryId: string;
};
export type SaveWorkEntryApiResponse = unknown;
export type SaveWorkEntryApiArg = {
  entryId: string;
  workEntryRequest: WorkEntryRequest;
};
export type UploadMediaApiResponse = /** status 201 Created */ UploadedMedia;
export type UploadMediaApiArg = {
  body: {
    /** Required. JPEG, PNG or WebP of at most 10 MiB and 25 megapixels */
    file?: Blob;
    purpose: 'avatar' | 'licence' | 'logo' | 'post' | 'message';
  };
};
export type GetMediaApiResponse = /** status 200 OK */ Blob;
export type GetMediaApiArg = {
  id: string;
};
export type GetMediaThumbnailApiResponse = /** status 200 OK */ Blob;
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
export type GetLinkedProfileApiResponse = /** status 200 OK */ ProfileDetails;
export type GetLinkedProfileApiArg = {
  slug: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  createReportRequest: CreateReportRequest;
};
export type NegotiateMediaApiResponse = /** status 200 OK */ MediaAnswer;
export type NegotiateMediaApiArg = {
  mediaOffer: MediaOffer;
};
export type ListShortlistApiResponse = /** status 200 OK */ ShortlistPage;
export type ListShortlistApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type RemoveFromShortlistApiResponse = unknown;
export type RemoveFromShortlistApiArg = {
  driverId: string;
};
export type AddToShortlistApiResponse = unknown;
export type AddToShortlistApiArg = {
  driverId: string;
};
export type UpdateShortlistNoteApiResponse = unknown;
export type UpdateShortlistNoteApiArg = {
  driverId: string;
  shortlistNoteRequest: ShortlistNoteRequest;
};
export type ListLiveStreamsApiResponse = /** status 200 OK */ PageStreamSummary;
export type ListLiveStreamsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type CreateStreamApiResponse = /** status 200 OK */ HostedStream;
export type CreateStreamApiArg = {
  createStreamRequest: CreateStreamRequest;
};
export type GetStreamApiResponse = /** status 200 OK */ StreamDetail;
export type GetStreamApiArg = {
  streamId: string;
};
export type EndStreamApiResponse = /** status 200 OK */ StreamState;
export type EndStreamApiArg = {
  streamId: string;
};
export type GetStreamThumbnailApiResponse = /** status 200 OK */ Blob;
export type GetStreamThumbnailApiArg = {
  streamId: string;
};
export type ListTicketsApiResponse = /** status 200 OK */ PageTicketSummary;
export type ListTicketsApiArg = {
  /** nextCursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type CreateTicketApiResponse = /** status 200 OK */ TicketDetail;
export type CreateTicketApiArg = {
  createTicketRequest: CreateTicketRequest;
};
export type GetTicketApiResponse = /** status 200 OK */ TicketDetail;
export type GetTicketApiArg = {
  ticketId: string;
};
export type CreateTicketReplyApiResponse = unknown;
export type CreateTicketReplyApiArg = {
  ticketId: string;
  createTicketReplyRequest: CreateTicketReplyRequest;
};
export type GetTrafficRoomApiResponse = /** status 200 OK */ CallRoomSummary;
export type GetTrafficRoomApiArg = {
  cityId: number;
};
export type ConnectRealtimeApiResponse = unknown;
export type ConnectRealtimeApiArg = void;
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
export type ApplicationStatusRequest = {
  status: 'viewed' | 'shortlisted' | 'rejected' | 'hired';
};
export type RequestCodeResponse = {
  retryAfterSeconds: number;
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
  /** Role of a new account. It overrides the role in the code request. */
  role?: 'driver' | 'employer';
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
export type TrafficAlertKind = 'accident' | 'jam' | 'closure' | 'weather' | 'parking';
export type TrafficAlertSummary = {
  authorId: string;
  authorName: string;
  createdAt: string;
  expiresAt: string;
  kind: TrafficAlertKind;
  note: string;
};
export type CallRoomSummary = {
  cityName: string;
  /** From the city of the list, or else from the caller's city */
  distanceKm: number;
  id: string;
  isOwn: boolean;
  isTrafficRoom: boolean;
  latestAlert?: TrafficAlertSummary;
  maxParticipants: number;
  name: string;
  participantCount: number;
  /** The first three that the caller can see */
  participants: UserSummary[];
};
export type PageCallRoomSummary = {
  items: CallRoomSummary[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type CreateCallRoomRequest = {
  cityId: number;
  id?: string;
  name: string;
};
export type PutTrafficAlertRequest = {
  note?: string;
};
export type CityList = {
  items: City[];
};
export type ConversationSummary = {
  businessName?: string;
  hasImage?: boolean;
  isOwnMessage?: boolean;
  lastMessageAt: string;
  peer: UserSummary;
  /** The start of the last message */
  preview: string;
  unreadCount: number;
};
export type PageConversationSummary = {
  items: ConversationSummary[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type ApplicationStatus =
  'submitted' | 'viewed' | 'shortlisted' | 'rejected' | 'hired' | 'withdrawn';
export type RelatedApplication = {
  business: BusinessSummary;
  createdAt: string;
  id: string;
  jobId: string;
  jobTitle: string;
  status: ApplicationStatus;
};
export type ConversationContext = {
  application?: RelatedApplication;
};
export type MessageImage = {
  height: number;
  thumbnailUrl: string;
  url: string;
  width: number;
};
export type ChatMessage = {
  body: string;
  createdAt: string;
  id: string;
  image?: MessageImage;
  recipientId: string;
  senderId: string;
  /** Counts from 1 in the conversation, without gaps */
  sequence: number;
};
export type MessageHistory = {
  /** Oldest first */
  messages: ChatMessage[];
  /** The other user has seen the messages up to this one */
  peerReadSequence: number;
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
export type Availability = 'immediate' | 'one_week' | 'two_weeks' | 'one_month' | 'not_looking';
export type JobType = 'full_time' | 'part_time' | 'contract' | 'gig';
export type HireMeCardContent = {
  availableFrom: string;
  /** Preferred city */
  city: City;
  headline: string;
  id: string;
  jobType: JobType;
};
export type Credential = {
  code: string;
  description?: string;
  label: string;
};
export type LicenceClass = {
  code: string;
  description?: string;
  label: string;
};
export type VehicleType =
  | 'car'
  | 'van'
  | 'rigid_truck'
  | 'articulated_truck'
  | 'tanker'
  | 'tipper'
  | 'bus'
  | 'coach'
  | 'minibus'
  | 'taxi'
  | 'motorcycle'
  | 'forklift'
  | 'other';
export type WorkEntry = {
  description: string;
  employerName: string;
  from: string;
  id: string;
  role: string;
  /** Absent for a current job */
  to?: string;
};
export type DriverProfile = {
  /** Only with canShortlist. An employer from whom the driver hides gets no start date */
  availability?: Availability;
  /** The viewer is an employer who can open the profile without its link */
  canShortlist: boolean;
  /** Only for an employer who can see it */
  card?: HireMeCardContent;
  city: City;
  credentials: Credential[];
  driver: UserSummary;
  headline: string;
  isShortlisted: boolean;
  languages: string[];
  licenceClasses: LicenceClass[];
  skills: string[];
  vehicleTypes: VehicleType[];
  /** Current jobs first, then the most recent */
  workHistory: WorkEntry[];
  yearsExperience: number;
};
export type HomeTime = 'daily' | 'weekly' | 'fortnightly' | 'monthly';
export type RequirementItem = {
  heldYears?: number;
  kind: 'class' | 'credential' | 'experience' | 'vehicle';
  /** Name of the class or credential */
  label?: string;
  requiredYears?: number;
  result: 'met' | 'not_met' | 'other_jurisdiction' | 'other_province' | 'licence_expired';
};
export type RequirementMatch = {
  items: RequirementItem[];
  metCount: number;
};
export type PayPeriod = 'hour' | 'day' | 'week' | 'month' | 'year' | 'mile' | 'km' | 'trip';
export type Shift = 'days' | 'nights' | 'weekends' | 'rotating' | 'flexible';
export type JobStatus = 'draft' | 'open' | 'closed';
export type JobSummary = {
  applicationStatus?: ApplicationStatus;
  business: BusinessSummary;
  city: City;
  closingDate: string;
  /** ISO 4217 code */
  currency: string;
  /** From the searched city, or else the viewer's */
  distanceKm?: number;
  homeTime?: HomeTime;
  id: string;
  isSaved: boolean;
  jobType: JobType;
  /** For a driver */
  match?: RequirementMatch;
  openingCount: number;
  payMax?: number;
  payMin?: number;
  payPeriod: PayPeriod;
  publishedAt?: string;
  shift?: Shift;
  status: JobStatus;
  title: string;
  vehicleType: VehicleType;
};
export type GroupRole = 'owner' | 'member';
export type GroupPost = {
  author: UserSummary;
  body: string;
  createdAt: string;
  groupId: string;
  groupName: string;
  id: string;
  imageUrl?: string;
  isEdited?: boolean;
  isLiked: boolean;
  /** Absent if the job of jobId is no longer visible */
  job?: JobSummary;
  jobId?: string;
  likeCount: number;
  replyCount: number;
  /** The caller's role in the group */
  viewerRole?: GroupRole;
};
export type FeedItem = {
  createdAt: string;
  groupPost?: GroupPost;
  id: string;
  newsPost?: NewsPostSummary;
  /** Of the page of newsPost; at most 1,000 */
  openJobCount?: number;
};
export type PageFeedItem = {
  items: FeedItem[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type GameCategory = 'racing' | 'arcade' | 'puzzle' | 'quiz' | 'cards' | 'strategy';
export type ScoreType = 'time' | 'points';
export type GameSummary = {
  category: GameCategory;
  coverUrl: string;
  description: string;
  durationMinutes: number;
  id: string;
  maxPlayers: number;
  minPlayers: number;
  scoreType: ScoreType;
  title: string;
};
export type GamePage = {
  items: GameSummary[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type GameMessage = {
  data: string;
  senderId: string;
};
export type GamePlayer = {
  hasLeft: boolean;
  /** The game's page has joined since the last launch */
  hasLoaded: boolean;
  /** Stable within one game, and different in every other game */
  id: string;
  /** The display name with the driver's consent, and Driver <number> without it */
  name: string;
  /** Starts at 1, among the scores reported so far. Equal scores share a rank */
  rank?: number;
  score?: number;
};
export type MatchStatus = 'waiting' | 'playing' | 'finished';
export type GameState = {
  /** In join order */
  players: GamePlayer[];
  startsAt?: string;
  status: MatchStatus;
  version: number;
};
export type Empty = object;
export type GameClock = {
  serverTime: string;
};
export type GameSession = {
  playerId: string;
  state: GameState;
};
export type MatchReference = {
  matchId: string;
};
export type ReportScoreRequest = {
  score: number;
};
export type SendGameMessageRequest = {
  /** JSON text of at most 1,024 bytes */
  data: string;
};
export type GameProtocol = {
  events: {
    'game:message': GameMessage;
    'game:state': GameState;
    ready: Empty;
  };
  requests: {
    'game:clock': {
      ack: GameClock;
      payload: Empty;
    };
    'game:exit': {
      ack: Empty;
      payload: Empty;
    };
    'game:join': {
      ack: GameSession;
      payload: MatchReference;
    };
    'game:result': {
      ack: Empty;
      payload: ReportScoreRequest;
    };
    'game:send': {
      ack: Empty;
      payload: SendGameMessageRequest;
    };
    ping: {
      ack: Empty;
      payload: Empty;
    };
  };
};
export type LeaderboardEntry = {
  score: number;
  user: UserSummary;
};
export type OpenMatch = {
  /** The player who has waited longest */
  host: UserSummary;
  id: string;
  maxPlayers: number;
  minPlayers: number;
  playerCount: number;
  startsAt?: string;
};
export type GameLobby = {
  game: GameSummary;
  leaderboard: LeaderboardEntry[];
  openMatches: OpenMatch[];
  serverTime: string;
};
export type CreateMatchRequest = {
  id?: string;
};
export type GroupPostInput = {
  body?: string;
  imageId?: string;
};
export type GroupReply = {
  author: UserSummary;
  body: string;
  createdAt: string;
  id: string;
};
export type PageGroupReply = {
  items: GroupReply[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type CreateGroupReplyRequest = {
  body: string;
  id?: string;
};
export type GroupScope = 'global' | 'local';
export type GroupSummary = {
  city?: City;
  id: string;
  memberCount: number;
  name: string;
  scope: GroupScope;
  /** Absent unless the caller is a member */
  viewerRole?: GroupRole;
};
export type GroupSuggestions = {
  items: GroupSummary[];
};
export type PageGroupSummary = {
  items: GroupSummary[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type GroupDetail = {
  city?: City;
  description: string;
  id: string;
  memberCount: number;
  name: string;
  scope: GroupScope;
  /** Absent unless the caller is a member */
  viewerRole?: GroupRole;
};
export type CreateGroupRequest = {
  /** Required for a local group; ignored for a global one */
  cityId?: number;
  description?: string;
  id?: string;
  name: string;
  scope: GroupScope;
};
export type GroupInput = {
  /** Required for a local group; ignored for a global one */
  cityId?: number;
  description?: string;
  name: string;
  scope: GroupScope;
};
export type GroupMember = {
  city?: City;
  /** A driver's headline or an employer's business name */
  description?: string;
  /** Drivers that both are connected with; suggestions only */
  mutualCount?: number;
  /** When a declined request can be sent again */
  retryAt?: string;
  role: GroupRole;
  state: ConnectionState;
  user: UserSummary;
};
export type PageGroupMember = {
  items: GroupMember[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type PageGroupPost = {
  items: GroupPost[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type CreateGroupPostRequest = {
  body?: string;
  id?: string;
  imageId?: string;
  /** A published job to show as a card */
  jobId?: string;
};
export type HireMeCardListing = {
  card: HireMeCardContent;
  classLabels: string[];
  credentialLabels: string[];
  /** From the filter's city, or else from the employer's */
  distanceKm: number;
  driver: UserSummary;
  isShortlisted: boolean;
  yearsExperience: number;
};
export type HireMeCardListingPage = {
  /** The count stopped at totalCount */
  isTotalCapped?: boolean;
  items: HireMeCardListing[];
  /** Absent on the last page */
  nextCursor?: string;
  /** First page only */
  totalCount?: number;
};
export type JobSearchPage = {
  items: JobSummary[];
  /** Absent on the last page */
  nextCursor?: string;
  /** On the first page only; at most 1,000 */
  totalCount?: number;
};
export type JobDetail = {
  /** The viewer's application */
  applicationId?: string;
  applicationStatus?: ApplicationStatus;
  business: BusinessSummary;
  city: City;
  closingDate: string;
  /** ISO 4217 code */
  currency: string;
  description: string;
  /** From the searched city, or else the viewer's */
  distanceKm?: number;
  homeTime?: HomeTime;
  id: string;
  isInvited: boolean;
  isOwn: boolean;
  isSaved: boolean;
  jobType: JobType;
  /** For a driver */
  match?: RequirementMatch;
  openingCount: number;
  /** At most 1,000 */
  pageOpenJobCount: number;
  payMax?: number;
  payMin?: number;
  payPeriod: PayPeriod;
  publishedAt?: string;
  requiredClass?: LicenceClass;
  requiredCredentials: Credential[];
  requiredYears: number;
  shareUrl: string;
  shift?: Shift;
  status: JobStatus;
  title: string;
  vehicleType: VehicleType;
};
export type CreateJobRequest = {
  cityId: number;
  /** Last day for applications, in the job's city */
  closingDate: string;
  /** ISO 4217 code */
  currency: string;
  /** Required unless the job is a draft */
  description: string;
  homeTime?: HomeTime;
  id?: string;
  jobType: JobType;
  /** 1 if absent */
  openingCount?: number;
  pageId: string;
  payMax?: number;
  payMin?: number;
  payPeriod: PayPeriod;
  requiredClass?: string;
  requiredCredentials?: string[];
  requiredYears?: number;
  shift?: Shift;
  status: JobStatus;
  title: string;
  vehicleType: VehicleType;
};
export type JobRequest = {
  cityId: number;
  /** Last day for applications, in the job's city */
  closingDate: string;
  /** ISO 4217 code */
  currency: string;
  /** Required unless the job is a draft */
  description: string;
  homeTime?: HomeTime;
  jobType: JobType;
  /** 1 if absent */
  openingCount?: number;
  pageId: string;
  payMax?: number;
  payMin?: number;
  payPeriod: PayPeriod;
  requiredClass?: string;
  requiredCredentials?: string[];
  requiredYears?: number;
  shift?: Shift;
  status: JobStatus;
  title: string;
  vehicleType: VehicleType;
};
export type Applicant = {
  createdAt: string;
  driver: UserSummary;
  id: string;
  licenceClasses: LicenceClass[];
  match: RequirementMatch;
  note?: string;
  status: ApplicationStatus;
  updatedAt: string;
  yearsExperience: number;
};
export type PageApplicant = {
  items: Applicant[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type Application = {
  createdAt: string;
  id: string;
  note?: string;
  status: ApplicationStatus;
  updatedAt: string;
};
export type CreateApplicationRequest = {
  id?: string;
  note?: string;
};
export type CloseJobRequest = {
  /** Rejects and notifies each applicant without a decision */
  shouldRejectRest: boolean;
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
export type MatchMember = {
  hasLeft: boolean;
  /** The game's page has joined since the last launch */
  hasLoaded: boolean;
  /** Starts at 1, among the scores reported so far. Equal scores share a rank */
  rank?: number;
  score?: number;
  user: UserSummary;
};
export type MatchDetail = {
  gameId: string;
  gameTitle: string;
  id: string;
  /** The game was taken out of the hub during the match */
  isCancelled: boolean;
  maxPlayers: number;
  minPlayers: number;
  /** In join order */
  players: MatchMember[];
  rematchId?: string;
  scoreType: ScoreType;
  /** Count down from this, because a phone's clock can be wrong */
  serverTime: string;
  startsAt?: string;
  status: MatchStatus;
  /** Increases with each change */
  version: number;
};
export type MatchInvitationRequest = {
  driverId: string;
};
export type GameLaunch = {
  /** The game's URL, with the match token in its fragment */
  launchUrl: string;
  /** The only origin that the WebView may load */
  origin: string;
};
export type LaunchGameRequest = {
  /** The driver's consent to show the game their display name */
  isNameShared: boolean;
};
export type AccountDetails = {
  /** The account's country is this city's */
  cityId: number;
  displayName: string;
  photoId?: string;
};
export type OwnApplication = {
  createdAt: string;
  id: string;
  job: JobSummary;
  note?: string;
  status: ApplicationStatus;
  updatedAt: string;
};
export type PageOwnApplication = {
  items: OwnApplication[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type TimelineEvent = {
  createdAt: string;
  status: ApplicationStatus;
};
export type OwnApplicationDetail = {
  createdAt: string;
  employerId: string;
  id: string;
  job: JobSummary;
  note?: string;
  status: ApplicationStatus;
  timeline: TimelineEvent[];
  updatedAt: string;
};
export type AddContactRequest = {
  code: string;
  /** ISO 3166 region of a phone number without a + prefix */
  country?: string;
  email?: string;
  phone?: string;
};
export type ContactCodeRequest = {
  /** ISO 3166 region of a phone number without a + prefix */
  country?: string;
  email?: string;
  phone?: string;
};
export type CvDocument = {
  /** Refers to no other resource */
  html: string;
  paperSize: 'a4' | 'letter';
};
export type ExportSection = {
  name: string;
  /** An array of objects with snake_case keys */
  rows: unknown;
};
export type DataExport = {
  /** The cities that the rows' city_id values refer to */
  cities: City[];
  exportedAt: string;
  sections: ExportSection[];
};
export type BusinessReference = {
  id: string;
  name: string;
};
export type HiddenBusinesses = {
  items: BusinessReference[];
  /** Pages that are named like the driver's current employers */
  suggestions: BusinessReference[];
};
export type HiddenBusinessesRequest = {
  hiddenPageIds: string[];
};
export type HireMeCardStatus = 'active' | 'withdrawn' | 'expired';
export type OwnHireMeCard = {
  availableFrom: string;
  /** Preferred city */
  city: City;
  expiresAt: string;
  headline: string;
  id: string;
  jobType: JobType;
  postedAt: string;
  status: HireMeCardStatus;
  /** Employers who opened the profile while the card was active */
  viewCount: number;
};
export type PageOwnHireMeCard = {
  items: OwnHireMeCard[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type CreateHireMeCardRequest = {
  availableFrom: string;
  cityId: number;
  headline: string;
  hiddenPageIds: string[];
  id?: string;
  jobType: JobType;
};
export type InboxCounts = {
  requestCount: number;
  unreadCount: number;
};
export type InvitationState = {
  appliedJobIds: string[];
  invitedJobIds: string[];
  /** Invitations that the employer can send now */
  remainingCount: number;
};
export type JobFilter = {
  cityId?: number;
  currency?: string;
  fitsLicence?: boolean;
  jobTypes?: JobType[];
  /** Needs currency and payPeriod */
  minPay?: number;
  payPeriod?: PayPeriod;
  query?: string;
  radiusKm?: number;
  vehicleTypes?: VehicleType[];
};
export type JobAlert = {
  /** The city of filter.cityId */
  city?: City;
  createdAt: string;
  filter: JobFilter;
  id: string;
};
export type JobAlertList = {
  items: JobAlert[];
};
export type ApplicationCounts = {
  hired: number;
  rejected: number;
  shortlisted: number;
  submitted: number;
  viewed: number;
  withdrawn: number;
};
export type OwnJob = {
  applicationCounts: ApplicationCounts;
  applicationStatus?: ApplicationStatus;
  business: BusinessSummary;
  city: City;
  closingDate: string;
  /** ISO 4217 code */
  currency: string;
  /** From the searched city, or else the viewer's */
  distanceKm?: number;
  homeTime?: HomeTime;
  id: string;
  isSaved: boolean;
  jobType: JobType;
  /** For a driver */
  match?: RequirementMatch;
  openingCount: number;
  payMax?: number;
  payMin?: number;
  payPeriod: PayPeriod;
  publishedAt?: string;
  shift?: Shift;
  status: JobStatus;
  title: string;
  vehicleType: VehicleType;
  /** Distinct drivers */
  viewCount: number;
};
export type PageOwnJob = {
  items: OwnJob[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type LicenceStatus = 'photo_required' | 'pending' | 'verified' | 'rejected' | 'expired';
export type OwnLicence = {
  classes: LicenceClass[];
  expiry: string;
  number: string;
  photoUrl?: string;
  rejectionReason?: string;
  status: LicenceStatus;
  submittedAt: string;
};
export type LicenceInput = {
  /** Codes of the licence catalogue, such as GB:CE */
  classes: string[];
  expiry: string;
  number: string;
  photoId?: string;
};
export type UpdateLicenceRequest = {
  licence: LicenceInput;
};
export type OwnPageList = {
  items: BusinessListing[];
  maxPageCount: number;
};
export type ProfileCompleteness = {
  nextStep?:
    | 'licence'
    | 'headline'
    | 'vehicle_types'
    | 'work_history'
    | 'skills'
    | 'languages'
    | 'availability'
    | 'photo';
  percent: number;
};
export type OwnProfile = {
  availability?: Availability;
  /** The active card */
  card?: OwnHireMeCard;
  city: City;
  completeness: ProfileCompleteness;
  credentials: Credential[];
  driver: UserSummary;
  headline: string;
  languages: string[];
  licenceClasses: LicenceClass[];
  licenceStatus: LicenceStatus;
  /** Absent while the link is off */
  publicUrl?: string;
  skills: string[];
  vehicleTypes: VehicleType[];
  /** Current jobs first, then the most recent */
  workHistory: WorkEntry[];
  yearsExperience: number;
};
export type UpdateProfileRequest = {
  availability?: Availability;
  /** The account's country is this city's */
  cityId: number;
  /** Codes of the licence catalogue, such as GB:ADR */
  credentials: string[];
  displayName: string;
  headline: string;
  languages: string[];
  photoId?: string;
  skills: string[];
  vehicleTypes: VehicleType[];
  yearsExperience: number;
};
export type PublicLink = {
  url: string;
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
  /** False without a push gateway */
  isPushAvailable: boolean;
};
export type UpdatePushSettingRequest = {
  category: NotificationCategory;
  isEnabled: boolean;
};
export type RegisterPushTokenRequest = {
  platform: 'ios' | 'android';
  token: string;
};
export type PageJobSummary = {
  items: JobSummary[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type DeviceSession = {
  createdAt: string;
  deviceName?: string;
  id: string;
  isCurrent: boolean;
  /** Accurate to one hour */
  lastUsedAt: string;
};
export type DeviceSessionList = {
  items: DeviceSession[];
};
export type WorkEntryRequest = {
  description: string;
  employerName: string;
  from: string;
  role: string;
  /** Absent for a current job */
  to?: string;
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
export type DriverOnboardingRequest = {
  /** The account's country is this city's */
  cityId: number;
  displayName: string;
  hasAcceptedTerms: boolean;
  licence: LicenceInput;
  photoId?: string;
  /** 0 if absent */
  yearsExperience?: number;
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
export type ProfileDetails = {
  city: City;
  credentials: Credential[];
  driver: UserSummary;
  headline: string;
  languages: string[];
  licenceClasses: LicenceClass[];
  skills: string[];
  vehicleTypes: VehicleType[];
  /** Current jobs first, then the most recent */
  workHistory: WorkEntry[];
  yearsExperience: number;
};
export type ReportReason =
  'scam' | 'spam' | 'harassment' | 'inappropriate' | 'dangerous' | 'impersonation' | 'other';
export type ReportTargetType =
  | 'user'
  | 'hire_me_card'
  | 'business_page'
  | 'news_post'
  | 'job'
  | 'group'
  | 'group_post'
  | 'group_reply'
  | 'message'
  | 'stream'
  | 'call_room'
  | 'game'
  | 'other';
export type CreateReportRequest = {
  /** Required if targetType or reason is other */
  details?: string;
  id?: string;
  reason: ReportReason;
  /** An image with the purpose message; read only if targetType is other */
  screenshotId?: string;
  /** Required unless targetType is other */
  targetId?: string;
  targetType: ReportTargetType;
};
export type MediaTile = {
  /** The slot carries this participant's picture */
  hasVideo: boolean;
  /** Id of the slot's MediaStream */
  streamId: string;
  userId: string;
};
export type MediaLayout = {
  speakingUserIds: string[];
  tiles: MediaTile[];
  unmutedUserIds: string[];
};
export type MediaAnswer = {
  connectionId: string;
  layout: MediaLayout;
  sdp: string;
};
export type MediaPreferences = {
  isCameraOn: boolean;
  isMuted: boolean;
  pinnedUserId?: string;
  /** How many other participants the screen shows */
  tileCount: number;
};
export type MediaOffer = {
  /** Restarts ICE on this connection */
  connectionId?: string;
  preferences: MediaPreferences;
  sdp: string;
  token: string;
};
export type ShortlistedDriver = {
  canViewProfile: boolean;
  driver: UserSummary;
  /** Absent without a card that the employer can see */
  listing?: HireMeCardListing;
  note: string;
};
export type ShortlistPage = {
  items: ShortlistedDriver[];
  /** Absent on the last page */
  nextCursor?: string;
  /** At most 1,000 */
  totalCount: number;
};
export type ShortlistNoteRequest = {
  note: string;
};
export type StreamAudience = 'drivers' | 'public';
export type StreamSummary = {
  audience: StreamAudience;
  host: UserSummary;
  id: string;
  thumbnailUrl?: string;
  title: string;
  viewerCount: number;
};
export type PageStreamSummary = {
  items: StreamSummary[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type SlotCounts = {
  audio: number;
  video: number;
};
export type MediaGrant = {
  /** Origin of the room's node. Absent for the API's own origin */
  nodeUrl?: string;
  slots: SlotCounts;
  token: string;
};
export type StreamEndReason = 'host' | 'interrupted' | 'moderator';
export type StreamStatus = 'scheduled' | 'live' | 'ended';
export type StreamState = {
  endReason?: StreamEndReason;
  endedAt?: string;
  messageCount: number;
  peakViewerCount: number;
  startedAt?: string;
  status: StreamStatus;
  streamId: string;
  viewerCount: number;
};
export type StreamDetail = {
  audience: StreamAudience;
  host: UserSummary;
  id: string;
  /** Personal to the caller, and served while the stream is live. Server-relative with one node */
  playlistUrl: string;
  shareUrl: string;
  state: StreamState;
  title: string;
};
export type HostedStream = {
  media: MediaGrant;
  stream: StreamDetail;
};
export type CreateStreamRequest = {
  audience: StreamAudience;
  id?: string;
  title: string;
};
export type TicketCategory = 'bug' | 'feedback' | 'account';
export type TicketStatus = 'open' | 'closed';
export type TicketSummary = {
  category: TicketCategory;
  id: string;
  /** Support wrote the last message */
  isAnswered: boolean;
  preview: string;
  status: TicketStatus;
  updatedAt: string;
};
export type PageTicketSummary = {
  items: TicketSummary[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type TicketMessage = {
  body: string;
  createdAt: string;
  id: string;
  isFromSupport: boolean;
};
export type TicketDetail = {
  category: TicketCategory;
  id: string;
  /** Support wrote the last message */
  isAnswered: boolean;
  messages: TicketMessage[];
  preview: string;
  status: TicketStatus;
  updatedAt: string;
};
export type CreateTicketRequest = {
  category: TicketCategory;
  /** App version, phone model and operating system */
  deviceInfo?: string;
  id?: string;
  message: string;
};
export type CreateTicketReplyRequest = {
  body: string;
  id?: string;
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
export type LobbyReference = {
  gameId: string;
};
export type ReadReceipt = {
  readerId: string;
  sequence: number;
};
export type TypingSignal = {
  /** The other user */
  userId: string;
};
export type CallOccupancy = {
  participantCount: number;
  roomId: string;
  version: number;
};
export type CallRemoval = {
  joinId: string;
  /** The user joined on another phone, or the room was deleted */
  reason: 'replaced' | 'closed';
};
export type CallState = {
  /** Newest first */
  alerts: TrafficAlertSummary[];
  /** Includes participants that a block hides */
  participantCount: number;
  /** In joining order */
  participants: UserSummary[];
  roomId: string;
  /** A state with a lower version is older */
  version: number;
};
export type StreamChatBan = {
  streamId: string;
  userId: string;
};
export type StreamMessage = {
  author: UserSummary;
  body: string;
  id: string;
  streamId: string;
};
export type MarkConversationReadRequest = {
  sequence: number;
  /** The other user */
  userId: string;
};
export type SendMessageRequest = {
  body?: string;
  /** Client-generated; a retry with the same id returns the stored message */
  id: string;
  imageId?: string;
  recipientId: string;
};
export type JoinCallAck = {
  media?: MediaGrant;
  state?: CallState;
  /** replaced answers a rejoin after the user has joined on another phone */
  status: 'joined' | 'full' | 'replaced';
};
export type JoinCallRequest = {
  /** True once this joinId has been acked as joined. A rejoin never replaces another joinId */
  isRejoin?: boolean;
  /** Generated by the app for each call, and repeated after a reconnect */
  joinId: string;
  roomId: string;
};
export type LeaveCallRequest = {
  joinId: string;
};
export type WatchCallRoomsAck = {
  rooms: CallOccupancy[];
};
export type WatchCallRoomsRequest = {
  roomIds: string[];
};
export type SendStreamMessageRequest = {
  body: string;
  id: string;
  streamId: string;
};
export type JoinStreamAck = {
  isChatBanned: boolean;
  /** The latest messages, newest first */
  messages: StreamMessage[];
  state: StreamState;
};
export type StreamReference = {
  streamId: string;
};
export type RealtimeProtocol = {
  events: {
    'connection:changed': ConnectionChange;
    'inbox:changed': InboxChange;
    'lobby:update': LobbyReference;
    'match:exit': MatchReference;
    'match:start': MatchDetail;
    'match:update': MatchDetail;
    'message:new': ChatMessage;
    'message:removed': ChatMessage;
    'message:seen': ReadReceipt;
    'message:typing': TypingSignal;
    ready: Empty;
    'room:occupancy': CallOccupancy;
    'room:removed': CallRemoval;
    'room:state': CallState;
    'stream:banned': StreamChatBan;
    'stream:chat': StreamMessage;
    'stream:state': StreamState;
  };
  requests: {
    'lobby:subscribe': {
      ack: Empty;
      payload: LobbyReference;
    };
    'lobby:unsubscribe': {
      ack: Empty;
      payload: LobbyReference;
    };
    'match:join': {
      ack: MatchDetail;
      payload: MatchReference;
    };
    'match:leave': {
      ack: Empty;
      payload: MatchReference;
    };
    'message:read': {
      ack: Empty;
      payload: MarkConversationReadRequest;
    };
    'message:send': {
      ack: ChatMessage;
      payload: SendMessageRequest;
    };
    'message:typing': {
      ack: Empty;
      payload: TypingSignal;
    };
    ping: {
      ack: Empty;
      payload: Empty;
    };
    'room:join': {
      ack: JoinCallAck;
      payload: JoinCallRequest;
    };
    'room:leave': {
      ack: Empty;
      payload: LeaveCallRequest;
    };
    'room:watch': {
      ack: WatchCallRoomsAck;
      payload: WatchCallRoomsRequest;
    };
    'stream:ban': {
      ack: Empty;
      payload: StreamChatBan;
    };
    'stream:chat': {
      ack: StreamMessage;
      payload: SendStreamMessageRequest;
    };
    'stream:join': {
      ack: JoinStreamAck;
      payload: StreamReference;
    };
    'stream:leave': {
      ack: Empty;
      payload: StreamReference;
    };
  };
};
export const {
  useSetApplicationStatusMutation,
  useMarkApplicationViewedMutation,
  useWithdrawApplicationMutation,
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
  useListCallRoomsQuery,
  useLazyListCallRoomsQuery,
  useCreateCallRoomMutation,
  useDeleteCallRoomMutation,
  useGetCallRoomQuery,
  useLazyGetCallRoomQuery,
  useDeleteTrafficAlertMutation,
  usePutTrafficAlertMutation,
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
  useListConversationsQuery,
  useLazyListConversationsQuery,
  useGetConversationContextQuery,
  useLazyGetConversationContextQuery,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useListCountriesQuery,
  useLazyListCountriesQuery,
  useSearchDriversQuery,
  useLazySearchDriversQuery,
  useListDriverSuggestionsQuery,
  useLazyListDriverSuggestionsQuery,
  useGetDriverProfileQuery,
  useLazyGetDriverProfileQuery,
  useListFeedQuery,
  useLazyListFeedQuery,
  useListGamesQuery,
  useLazyListGamesQuery,
  useConnectGameQuery,
  useLazyConnectGameQuery,
  useGetGameLobbyQuery,
  useLazyGetGameLobbyQuery,
  useCreateMatchMutation,
  useDeleteGroupPostMutation,
  useGetGroupPostQuery,
  useLazyGetGroupPostQuery,
  useUpdateGroupPostMutation,
  useUnlikeGroupPostMutation,
  useLikeGroupPostMutation,
  useListGroupRepliesQuery,
  useLazyListGroupRepliesQuery,
  useCreateGroupReplyMutation,
  useDeleteGroupReplyMutation,
  useListGroupSuggestionsQuery,
  useLazyListGroupSuggestionsQuery,
  useListGroupsQuery,
  useLazyListGroupsQuery,
  useCreateGroupMutation,
  useGetGroupQuery,
  useLazyGetGroupQuery,
  useUpdateGroupMutation,
  useListGroupMembersQuery,
  useLazyListGroupMembersQuery,
  useRemoveGroupMemberMutation,
  useLeaveGroupMutation,
  useJoinGroupMutation,
  useListGroupPostsQuery,
  useLazyListGroupPostsQuery,
  useCreateGroupPostMutation,
  useListHireMeCardsQuery,
  useLazyListHireMeCardsQuery,
  useListJobsQuery,
  useLazyListJobsQuery,
  useCreateJobMutation,
  useDeleteDraftJobMutation,
  useGetJobQuery,
  useLazyGetJobQuery,
  useUpdateJobMutation,
  useListApplicantsQuery,
  useLazyListApplicantsQuery,
  useCreateApplicationMutation,
  useCloseJobMutation,
  useInviteDriverMutation,
  useRecordJobViewMutation,
  useGetLicenceCatalogueQuery,
  useLazyGetLicenceCatalogueQuery,
  useGetMatchQuery,
  useLazyGetMatchQuery,
  useInviteToMatchMutation,
  useLaunchGameMutation,
  useCreateRematchMutation,
  useDeleteAccountMutation,
  useGetCurrentUserQuery,
  useLazyGetCurrentUserQuery,
  useUpdateAccountMutation,
  useListOwnApplicationsQuery,
  useLazyListOwnApplicationsQuery,
  useGetOwnApplicationQuery,
  useLazyGetOwnApplicationQuery,
  useAddContactMutation,
  useRequestContactCodeMutation,
  useCreateCvMutation,
  useExportAccountDataMutation,
  useGetHiddenBusinessesQuery,
  useLazyGetHiddenBusinessesQuery,
  useUpdateHiddenBusinessesMutation,
  useListOwnHireMeCardsQuery,
  useLazyListOwnHireMeCardsQuery,
  useCreateHireMeCardMutation,
  useRenewHireMeCardMutation,
  useWithdrawHireMeCardMutation,
  useGetInboxCountsQuery,
  useLazyGetInboxCountsQuery,
  useGetInvitationStateQuery,
  useLazyGetInvitationStateQuery,
  useListJobAlertsQuery,
  useLazyListJobAlertsQuery,
  useCreateJobAlertMutation,
  useDeleteJobAlertMutation,
  useListOwnJobsQuery,
  useLazyListOwnJobsQuery,
  useGetOwnJobQuery,
  useLazyGetOwnJobQuery,
  useGetOwnLicenceQuery,
  useLazyGetOwnLicenceQuery,
  useUpdateLicenceMutation,
  useListOwnPagesQuery,
  useLazyListOwnPagesQuery,
  useGetOwnProfileQuery,
  useLazyGetOwnProfileQuery,
  useUpdateProfileMutation,
  useDisablePublicLinkMutation,
  useEnablePublicLinkMutation,
  useGetPushSettingsQuery,
  useLazyGetPushSettingsQuery,
  useUpdatePushSettingMutation,
  useRegisterPushTokenMutation,
  useListSavedJobsQuery,
  useLazyListSavedJobsQuery,
  useUnsaveJobMutation,
  useSaveJobMutation,
  useRevokeOtherSessionsMutation,
  useListSessionsQuery,
  useLazyListSessionsQuery,
  useRevokeSessionMutation,
  useDeleteWorkEntryMutation,
  useSaveWorkEntryMutation,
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
  useGetLinkedProfileQuery,
  useLazyGetLinkedProfileQuery,
  useCreateReportMutation,
  useNegotiateMediaMutation,
  useListShortlistQuery,
  useLazyListShortlistQuery,
  useRemoveFromShortlistMutation,
  useAddToShortlistMutation,
  useUpdateShortlistNoteMutation,
  useListLiveStreamsQuery,
  useLazyListLiveStreamsQuery,
  useCreateStreamMutation,
  useGetStreamQuery,
  useLazyGetStreamQuery,
  useEndStreamMutation,
  useGetStreamThumbnailQuery,
  useLazyGetStreamThumbnailQuery,
  useListTicketsQuery,
  useLazyListTicketsQuery,
  useCreateTicketMutation,
  useGetTicketQuery,
  useLazyGetTicketQuery,
  useCreateTicketReplyMutation,
  useGetTrafficRoomQuery,
  useLazyGetTrafficRoomQuery,
  useConnectRealtimeQuery,
  useLazyConnectRealtimeQuery,
} = injectedRtkApi;
