components:
  schemas:
    AccountDetails:
      additionalProperties: false
      properties:
        cityId:
          description: The account's country is this city's
          format: int32
          type: integer
        displayName:
          type: string
          x-max-graphemes: 60
          x-min-graphemes: 1
        photoId:
          type: string
      required:
        - displayName
        - cityId
      type: object
    AddContactRequest:
      additionalProperties: false
      properties:
        code:
          maxLength: 64
          type: string
        country:
          description: ISO 3166 region of a phone number without a + prefix
          maxLength: 2
          type: string
        email:
          maxLength: 320
          type: string
        phone:
          maxLength: 64
          type: string
      required:
        - code
      type: object
    Applicant:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        driver:
          $ref: "#/components/schemas/UserSummary"
        id:
          type: string
        licenceClasses:
          items:
            $ref: "#/components/schemas/LicenceClass"
          type: array
        match:
          $ref: "#/components/schemas/RequirementMatch"
        note:
          type: string
        status:
          $ref: "#/components/schemas/ApplicationStatus"
        updatedAt:
          format: date-time
          type: string
        yearsExperience:
          format: int64
          type: integer
      required:
        - driver
        - licenceClasses
        - yearsExperience
        - match
        - id
        - status
        - createdAt
        - updatedAt
      type: object
    Application:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        id:
          type: string
        note:
          type: string
        status:
          $ref: "#/components/schemas/ApplicationStatus"
        updatedAt:
          format: date-time
          type: string
      required:
        - id
        - status
        - createdAt
        - updatedAt
      type: object
    ApplicationCounts:
      additionalProperties: false
      properties:
        hired:
          format: int64
          type: integer
        rejected:
          format: int64
          type: integer
        shortlisted:
          format: int64
          type: integer
        submitted:
          format: int64
          type: integer
        viewed:
          format: int64
          type: integer
        withdrawn:
          format: int64
          type: integer
      required:
        - submitted
        - viewed
        - shortlisted
        - rejected
        - hired
        - withdrawn
      type: object
    ApplicationStatus:
      enum:
        - submitted
        - viewed
        - shortlisted
        - rejected
        - hired
        - withdrawn
      type: string
    ApplicationStatusRequest:
      additionalProperties: false
      properties:
        status:
          enum:
            - viewed
            - shortlisted
            - rejected
            - hired
          type: string
      required:
        - status
      type: object
    Availability:
      enum:
        - immediate
        - one_week
        - two_weeks
        - one_month
        - not_looking
      type: string
    BusinessCategory:
      enum:
        - fleet
        - logistics
        - ride_hailing
        - bus
        - school
        - repair
        - other
      type: string
    BusinessListing:
      additionalProperties: false
      properties:
        category:
          $ref: "#/components/schemas/BusinessCategory"
        city:
          $ref: "#/components/schemas/City"
        excerpt:
          description: The start of the description
          type: string
        followerCount:
          format: int64
          type: integer
        id:
          type: string
        isFollowed:
          type: boolean
        isVerified:
          type: boolean
        logoUrl:
          description: Thumbnail
          type: string
        name:
          type: string
        openJobCount:
          description: Stops at 1,000
          format: int64
          type: integer
      required:
        - openJobCount
        - followerCount
        - isFollowed
        - id
        - name
        - category
        - city
        - isVerified
      type: object
    BusinessPageDetail:
      additionalProperties: false
      properties:
        category:
          $ref: "#/components/schemas/BusinessCategory"
        city:
          $ref: "#/components/schemas/City"
        description:
          type: string
        excerpt:
          description: The start of the description
          type: string
        followerCount:
          format: int64
          type: integer
        id:
          type: string
        isFollowed:
          type: boolean
        isVerified:
          type: boolean
        logoUrl:
          description: Thumbnail
          type: string
        name:
          type: string
        openJobCount:
          description: Stops at 1,000
          format: int64
          type: integer
        owner:
          $ref: "#/components/schemas/UserSummary"
        shareUrl:
          type: string
        website:
          description: An http or https URL
          type: string
      required:
        - description
        - owner
        - shareUrl
        - openJobCount
        - followerCount
        - isFollowed
        - id
        - name
        - category
        - city
        - isVerified
      type: object
    BusinessPageInput:
      additionalProperties: false
      properties:
        category:
          $ref: "#/components/schemas/BusinessCategory"
        cityId:
          format: int32
          type: integer
        description:
          type: string
          x-max-graphemes: 2000
          x-min-graphemes: 0
        logoId:
          type: string
        name:
          type: string
          x-max-graphemes: 80
          x-min-graphemes: 2
        website:
          description: The scheme defaults to https
          type: string
          x-max-graphemes: 200
          x-min-graphemes: 0
      required:
        - name
        - category
        - cityId
      type: object
    BusinessReference:
      additionalProperties: false
      properties:
        id:
          type: string
        name:
          type: string
      required:
        - id
        - name
      type: object
    BusinessSummary:
      additionalProperties: false
      properties:
        category:
          $ref: "#/components/schemas/BusinessCategory"
        city:
          $ref: "#/components/schemas/City"
        id:
          type: string
        isVerified:
          type: boolean
        logoUrl:
          description: Thumbnail
          type: string
        name:
          type: string
      required:
        - id
        - name
        - category
        - city
        - isVerified
      type: object
    CallOccupancy:
      additionalProperties: false
      properties:
        participantCount:
          format: int64
          type: integer
        roomId:
          type: string
        version:
          format: int64
          type: integer
      required:
        - roomId
        - version
        - participantCount
      type: object
    CallRemoval:
      additionalProperties: false
      properties:
        joinId:
          type: string
        reason:
          description: The user joined on another phone, or the room was deleted
          enum:
            - replaced
            - closed
          type: string
      required:
        - joinId
        - reason
      type: object
    CallRoomSummary:
      additionalProperties: false
      properties:
        cityName:
          type: string
        distanceKm:
          description: From the city of the list, or else from the caller's city
          format: int64
          type: integer
        id:
          type: string
        isOwn:
          type: boolean
        isTrafficRoom:
          type: boolean
        latestAlert:
          $ref: "#/components/schemas/TrafficAlertSummary"
        maxParticipants:
          format: int64
          type: integer
        name:
          type: string
        participantCount:
          format: int64
          type: integer
        participants:
          description: The first three that the caller can see
          items:
            $ref: "#/components/schemas/UserSummary"
          type: array
      required:
        - id
        - name
        - cityName
        - distanceKm
        - isTrafficRoom
        - isOwn
        - participantCount
        - maxParticipants
        - participants
      type: object
    CallState:
      additionalProperties: false
      properties:
        alerts:
          description: Newest first
          items:
            $ref: "#/components/schemas/TrafficAlertSummary"
          type: array
        participantCount:
          description: Includes participants that a block hides
          format: int64
          type: integer
        participants:
          description: In joining order
          items:
            $ref: "#/components/schemas/UserSummary"
          type: array
        roomId:
          type: string
        version:
          description: A state with a lower version is older
          format: int64
          type: integer
      required:
        - roomId
        - version
        - participantCount
        - participants
        - alerts
      type: object
    ChatMessage:
      additionalProperties: false
      properties:
        body:
          type: string
        createdAt:
          format: date-time
          type: string
        id:
          type: string
        image:
          $ref: "#/components/schemas/MessageImage"
        recipientId:
          type: string
        senderId:
          type: string
        sequence:
          description: Counts from 1 in the conversation, without gaps
          format: int64
          type: integer
      required:
        - id
        - sequence
        - senderId
        - recipientId
        - body
        - createdAt
      type: object
    City:
      additionalProperties: false
      properties:
        country:
          description: ISO 3166-1 alpha-2 code
          type: string
        id:
          description: GeoNames id
          format: int32
          type: integer
        name:
          type: string
        region:
          description: First-level division; empty where the country has none
          type: string
        timeZone:
          description: IANA time zone name
          type: string
      required:
        - id
        - name
        - region
        - country
        - timeZone
      type: object
    CityList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/City"
          type: array
      required:
        - items
      type: object
    CloseJobRequest:
      additionalProperties: false
      properties:
        shouldRejectRest:
          description: Rejects and notifies each applicant without a decision
          type: boolean
      required:
        - shouldRejectRest
      type: object
    ConnectionChange:
      additionalProperties: false
      properties:
        state:
          $ref: "#/components/schemas/ConnectionState"
        userId:
          type: string
      required:
        - userId
        - state
      type: object
    ConnectionState:
      enum:
        - none
        - outgoing
        - incoming
        - connected
        - declined
        - blocked
        - unavailable
      type: string
    Contact:
      additionalProperties: false
      properties:
        city:
          $ref: "#/components/schemas/City"
        description:
          description: A driver's headline or an employer's business name
          type: string
        mutualCount:
          description: Drivers that both are connected with; suggestions only
          format: int64
          type: integer
        retryAt:
          description: When a declined request can be sent again
          format: date-time
          type: string
        state:
          $ref: "#/components/schemas/ConnectionState"
        user:
          $ref: "#/components/schemas/UserSummary"
      required:
        - user
        - state
      type: object
    ContactCodeRequest:
      additionalProperties: false
      properties:
        country:
          description: ISO 3166 region of a phone number without a + prefix
          maxLength: 2
          type: string
        email:
          maxLength: 320
          type: string
        phone:
          maxLength: 64
          type: string
      type: object
    ConversationContext:
      additionalProperties: false
      properties:
        application:
          $ref: "#/components/schemas/RelatedApplication"
      type: object
    ConversationSummary:
      additionalProperties: false
      properties:
        businessName:
          type: string
        hasImage:
          type: boolean
        isOwnMessage:
          type: boolean
        lastMessageAt:
          format: date-time
          type: string
        peer:
          $ref: "#/components/schemas/UserSummary"
        preview:
          description: The start of the last message
          type: string
        unreadCount:
          format: int64
          type: integer
      required:
        - peer
        - preview
        - lastMessageAt
        - unreadCount
      type: object
    Country:
      additionalProperties: false
      properties:
        callingCode:
          description: International calling code, without the plus sign
          format: int64
          type: integer
        code:
          description: ISO 3166-1 alpha-2 code
          type: string
        currency:
          description: ISO 4217 code
          type: string
        name:
          description: English name
          type: string
      required:
        - code
        - name
        - callingCode
        - currency
      type: object
    CountryList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Country"
          type: array
      required:
        - items
      type: object
    CreateApplicationRequest:
      additionalProperties: false
      properties:
        id:
          type: string
        note:
          type: string
          x-max-graphemes: 500
          x-min-graphemes: 0
      type: object
    CreateBusinessPageRequest:
      additionalProperties: false
      properties:
        category:
          $ref: "#/components/schemas/BusinessCategory"
        cityId:
          format: int32
          type: integer
        description:
          type: string
          x-max-graphemes: 2000
          x-min-graphemes: 0
        id:
          type: string
        logoId:
          type: string
        name:
          type: string
          x-max-graphemes: 80
          x-min-graphemes: 2
        website:
          description: The scheme defaults to https
          type: string
          x-max-graphemes: 200
          x-min-graphemes: 0
      required:
        - name
        - category
        - cityId
      type: object
    CreateCallRoomRequest:
      additionalProperties: false
      properties:
        cityId:
          format: int32
          type: integer
        id:
          type: string
        name:
          type: string
          x-max-graphemes: 60
          x-min-graphemes: 3
      required:
        - name
        - cityId
      type: object
    CreateGroupPostRequest:
      additionalProperties: false
      properties:
        body:
          type: string
          x-max-graphemes: 2000
          x-min-graphemes: 0
        id:
          type: string
        imageId:
          type: string
        jobId:
          description: A published job to show as a card
          type: string
      type: object
    CreateGroupReplyRequest:
      additionalProperties: false
      properties:
        body:
          type: string
          x-max-graphemes: 1000
          x-min-graphemes: 1
        id:
          type: string
      required:
        - body
      type: object
    CreateGroupRequest:
      additionalProperties: false
      properties:
        cityId:
          description: Required for a local group; ignored for a global one
          format: int32
          type: integer
        description:
          type: string
          x-max-graphemes: 500
          x-min-graphemes: 0
        id:
          type: string
        name:
          type: string
          x-max-graphemes: 60
          x-min-graphemes: 3
        scope:
          $ref: "#/components/schemas/GroupScope"
      required:
        - name
        - scope
      type: object
    CreateHireMeCardRequest:
      additionalProperties: false
      properties:
        availableFrom:
          format: date
          type: string
        cityId:
          format: int32
          type: integer
        headline:
          type: string
          x-max-graphemes: 80
          x-min-graphemes: 1
        hiddenPageIds:
          items:
            type: string
          maxItems: 20
          type: array
        id:
          type: string
        jobType:
          $ref: "#/components/schemas/JobType"
      required:
        - headline
        - cityId
        - jobType
        - availableFrom
        - hiddenPageIds
      type: object
    CreateJobRequest:
      additionalProperties: false
      properties:
        cityId:
          format: int32
          type: integer
        closingDate:
          description: Last day for applications, in the job's city
          format: date
          type: string
        currency:
          description: ISO 4217 code
          type: string
        description:
          description: Required unless the job is a draft
          type: string
          x-max-graphemes: 5000
          x-min-graphemes: 0
        homeTime:
          $ref: "#/components/schemas/HomeTime"
        id:
          type: string
        jobType:
          $ref: "#/components/schemas/JobType"
        openingCount:
          description: 1 if absent
          format: int64
          maximum: 500
          minimum: 1
          type: integer
        pageId:
          type: string
        payMax:
          format: int64
          maximum: 1000000000000
          minimum: 1
          type: integer
        payMin:
          format: int64
          maximum: 1000000000000
          minimum: 1
          type: integer
        payPeriod:
          $ref: "#/components/schemas/PayPeriod"
        requiredClass:
          examples:
            - GB:CE
          type: string
        requiredCredentials:
          items:
            type: string
          type: array
        requiredYears:
          format: int64
          maximum: 50
          minimum: 0
          type: integer
        shift:
          $ref: "#/components/schemas/Shift"
        status:
          $ref: "#/components/schemas/JobStatus"
        title:
          type: string
          x-max-graphemes: 80
          x-min-graphemes: 3
        vehicleType:
          $ref: "#/components/schemas/VehicleType"
      required:
        - pageId
        - title
        - cityId
        - jobType
        - vehicleType
        - description
        - closingDate
        - status
        - currency
        - payPeriod
      type: object
    CreateMatchRequest:
      additionalProperties: false
      properties:
        id:
          type: string
      type: object
    CreateNewsPostRequest:
      additionalProperties: false
      properties:
        body:
          type: string
          x-max-graphemes: 2000
          x-min-graphemes: 1
        id:
          type: string
        imageId:
          type: string
      required:
        - body
      type: object
    CreateReportRequest:
      additionalProperties: false
      properties:
        details:
          description: Required if targetType or reason is other
          type: string
          x-max-graphemes: 1000
          x-min-graphemes: 0
        id:
          type: string
        reason:
          $ref: "#/components/schemas/ReportReason"
        screenshotId:
          description: An image with the purpose message; read only if targetType is other
          type: string
        targetId:
          description: Required unless targetType is other
          type: string
        targetType:
          $ref: "#/components/schemas/ReportTargetType"
      required:
        - targetType
        - reason
      type: object
    CreateStreamRequest:
      additionalProperties: false
      properties:
        audience:
          $ref: "#/components/schemas/StreamAudience"
        id:
          type: string
        title:
          type: string
          x-max-graphemes: 80
          x-min-graphemes: 1
      required:
        - title
        - audience
      type: object
    CreateTicketReplyRequest:
      additionalProperties: false
      properties:
        body:
          type: string
          x-max-graphemes: 2000
          x-min-graphemes: 1
        id:
          type: string
      required:
        - body
      type: object
    CreateTicketRequest:
      additionalProperties: false
      properties:
        category:
          $ref: "#/components/schemas/TicketCategory"
        deviceInfo:
          description: App version, phone model and operating system
          maxLength: 300
          type: string
        id:
          type: string
        message:
          type: string
          x-max-graphemes: 2000
          x-min-graphemes: 1
      required:
        - category
        - message
      type: object
    Credential:
      additionalProperties: false
      properties:
        code:
          examples:
            - GB:CE
          type: string
        description:
          examples:
            - "Class 1: articulated lorry"
          type: string
        label:
          examples:
            - C+E
          type: string
      required:
        - code
        - label
      type: object
    CurrentUser:
      additionalProperties: false
      properties:
        city:
          $ref: "#/components/schemas/City"
        country:
          type: string
        displayName:
          type: string
        email:
          type: string
        id:
          type: string
        isOnboarded:
          type: boolean
        isVerified:
          type: boolean
        phone:
          type: string
        photoUrl:
          type: string
        role:
          $ref: "#/components/schemas/Role"
      required:
        - id
        - role
        - displayName
        - isOnboarded
        - isVerified
      type: object
    CvDocument:
      additionalProperties: false
      properties:
        html:
          description: Refers to no other resource
          type: string
        paperSize:
          enum:
            - a4
            - letter
          type: string
      required:
        - html
        - paperSize
      type: object
    DataExport:
      additionalProperties: false
      properties:
        cities:
          description: The cities that the rows' city_id values refer to
          items:
            $ref: "#/components/schemas/City"
          type: array
        exportedAt:
          format: date-time
          type: string
        sections:
          items:
            $ref: "#/components/schemas/ExportSection"
          type: array
      required:
        - exportedAt
        - sections
        - cities
      type: object
    DeviceSession:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        deviceName:
          type: string
        id:
          type: string
        isCurrent:
          type: boolean
        lastUsedAt:
          description: Accurate to one hour
          format: date-time
          type: string
      required:
        - id
        - isCurrent
        - createdAt
        - lastUsedAt
      type: object
    DeviceSessionList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/DeviceSession"
          type: array
      required:
        - items
      type: object
    DriverOnboardingRequest:
      additionalProperties: false
      properties:
        cityId:
          description: The account's country is this city's
          format: int32
          type: integer
        displayName:
          type: string
          x-max-graphemes: 60
          x-min-graphemes: 1
        hasAcceptedTerms:
          type: boolean
        licence:
          $ref: "#/components/schemas/LicenceInput"
        photoId:
          type: string
        yearsExperience:
          description: 0 if absent
          format: int64
          maximum: 70
          minimum: 0
          type: integer
      required:
        - licence
        - hasAcceptedTerms
        - displayName
        - cityId
      type: object
    DriverProfile:
      additionalProperties: false
      properties:
        availability:
          $ref: "#/components/schemas/Availability"
          description: Only with canShortlist. An employer from whom the driver hides gets no start date
        canShortlist:
          description: The viewer is an employer who can open the profile without its link
          type: boolean
        card:
          $ref: "#/components/schemas/HireMeCardContent"
          description: Only for an employer who can see it
        city:
          $ref: "#/components/schemas/City"
        credentials:
          items:
            $ref: "#/components/schemas/Credential"
          type: array
        driver:
          $ref: "#/components/schemas/UserSummary"
        headline:
          type: string
        isShortlisted:
          type: boolean
        languages:
          items:
            type: string
          type: array
        licenceClasses:
          items:
            $ref: "#/components/schemas/LicenceClass"
          type: array
        skills:
          items:
            type: string
          type: array
        vehicleTypes:
          items:
            $ref: "#/components/schemas/VehicleType"
          type: array
        workHistory:
          description: Current jobs first, then the most recent
          items:
            $ref: "#/components/schemas/WorkEntry"
          type: array
        yearsExperience:
          format: int64
          type: integer
      required:
        - canShortlist
        - isShortlisted
        - driver
        - city
        - headline
        - yearsExperience
        - licenceClasses
        - credentials
        - vehicleTypes
        - skills
        - languages
        - workHistory
      type: object
    EmployerOnboardingRequest:
      additionalProperties: false
      properties:
        category:
          $ref: "#/components/schemas/BusinessCategory"
        cityId:
          description: The account's country is this city's
          format: int32
          type: integer
        companyName:
          type: string
          x-max-graphemes: 80
          x-min-graphemes: 2
        displayName:
          type: string
          x-max-graphemes: 60
          x-min-graphemes: 1
        hasAcceptedTerms:
          type: boolean
        logoId:
          type: string
        photoId:
          type: string
      required:
        - companyName
        - category
        - hasAcceptedTerms
        - displayName
        - cityId
      type: object
    Empty:
      additionalProperties: false
      type: object
    ExportSection:
      additionalProperties: false
      properties:
        name:
          type: string
        rows:
          description: An array of objects with snake_case keys
      required:
        - name
        - rows
      type: object
    FeedItem:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        groupPost:
          $ref: "#/components/schemas/GroupPost"
        id:
          type: string
        newsPost:
          $ref: "#/components/schemas/NewsPostSummary"
        openJobCount:
          description: Of the page of newsPost; at most 1,000
          format: int64
          type: integer
      required:
        - id
        - createdAt
      type: object
    FieldError:
      additionalProperties: false
      properties:
        code:
          type: string
        field:
          description: Dotted path of the field, such as licence.number
          type: string
        message:
          type: string
      required:
        - field
        - code
        - message
      type: object
    GameCategory:
      enum:
        - racing
        - arcade
        - puzzle
        - quiz
        - cards
        - strategy
      type: string
    GameClock:
      additionalProperties: false
      properties:
        serverTime:
          format: date-time
          type: string
      required:
        - serverTime
      type: object
    GameLaunch:
      additionalProperties: false
      properties:
        launchUrl:
          description: The game's URL, with the match token in its fragment
          type: string
        origin:
          description: The only origin that the WebView may load
          type: string
      required:
        - launchUrl
        - origin
      type: object
    GameLobby:
      additionalProperties: false
      properties:
        game:
          $ref: "#/components/schemas/GameSummary"
        leaderboard:
          items:
            $ref: "#/components/schemas/LeaderboardEntry"
          type: array
        openMatches:
          items:
            $ref: "#/components/schemas/OpenMatch"
          type: array
        serverTime:
          format: date-time
          type: string
      required:
        - game
        - openMatches
        - leaderboard
        - serverTime
      type: object
    GameMessage:
      additionalProperties: false
      properties:
        data:
          type: string
        senderId:
          type: string
      required:
        - senderId
        - data
      type: object
    GamePage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/GameSummary"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    GamePlayer:
      additionalProperties: false
      properties:
        hasLeft:
          type: boolean
        hasLoaded:
          description: The game's page has joined since the last launch
          type: boolean
        id:
          description: Stable within one game, and different in every other game
          type: string
        name:
          description: The display name with the driver's consent, and Driver <number> without it
          type: string
        rank:
          description: Starts at 1, among the scores reported so far. Equal scores share a rank
          format: int64
          type: integer
        score:
          format: int64
          type: integer
      required:
        - id
        - name
        - hasLeft
        - hasLoaded
      type: object
    GameProtocol:
      additionalProperties: false
      properties:
        events:
          additionalProperties: false
          properties:
            game:message:
              $ref: "#/components/schemas/GameMessage"
            game:state:
              $ref: "#/components/schemas/GameState"
            ready:
              $ref: "#/components/schemas/Empty"
          required:
            - game:message
            - game:state
            - ready
          type: object
        requests:
          additionalProperties: false
          properties:
            game:clock:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/GameClock"
                payload:
                  $ref: "#/components/schemas/Empty"
              required:
                - ack
                - payload
              type: object
            game:exit:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/Empty"
              required:
                - ack
                - payload
              type: object
            game:join:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/GameSession"
                payload:
                  $ref: "#/components/schemas/MatchReference"
              required:
                - ack
                - payload
              type: object
            game:result:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/ReportScoreRequest"
              required:
                - ack
                - payload
              type: object
            game:send:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/SendGameMessageRequest"
              required:
                - ack
                - payload
              type: object
            ping:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/Empty"
              required:
                - ack
                - payload
              type: object
          required:
            - game:clock
            - game:exit
            - game:join
            - game:result
            - game:send
            - ping
          type: object
      required:
        - events
        - requests
      type: object
    GameSession:
      additionalProperties: false
      properties:
        playerId:
          type: string
        state:
          $ref: "#/components/schemas/GameState"
      required:
        - playerId
        - state
      type: object
    GameState:
      additionalProperties: false
      properties:
        players:
          description: In join order
          items:
            $ref: "#/components/schemas/GamePlayer"
          type: array
        startsAt:
          format: date-time
          type: string
        status:
          $ref: "#/components/schemas/MatchStatus"
        version:
          format: int64
          type: integer
      required:
        - version
        - status
        - players
      type: object
    GameSummary:
      additionalProperties: false
      properties:
        category:
          $ref: "#/components/schemas/GameCategory"
        coverUrl:
          type: string
        description:
          type: string
        durationMinutes:
          format: int64
          type: integer
        id:
          type: string
        maxPlayers:
          format: int64
          type: integer
        minPlayers:
          format: int64
          type: integer
        scoreType:
          $ref: "#/components/schemas/ScoreType"
        title:
          type: string
      required:
        - id
        - title
        - description
        - coverUrl
        - category
        - scoreType
        - minPlayers
        - maxPlayers
        - durationMinutes
      type: object
    GroupDetail:
      additionalProperties: false
      properties:
        city:
          $ref: "#/components/schemas/City"
        description:
          type: string
        id:
          type: string
        memberCount:
          format: int64
          type: integer
        name:
          type: string
        scope:
          $ref: "#/components/schemas/GroupScope"
        viewerRole:
          $ref: "#/components/schemas/GroupRole"
          description: Absent unless the caller is a member
      required:
        - description
        - id
        - name
        - scope
        - memberCount
      type: object
    GroupInput:
      additionalProperties: false
      properties:
        cityId:
          description: Required for a local group; ignored for a global one
          format: int32
          type: integer
        description:
          type: string
          x-max-graphemes: 500
          x-min-graphemes: 0
        name:
          type: string
          x-max-graphemes: 60
          x-min-graphemes: 3
        scope:
          $ref: "#/components/schemas/GroupScope"
      required:
        - name
        - scope
      type: object
    GroupMember:
      additionalProperties: false
      properties:
        city:
          $ref: "#/components/schemas/City"
        description:
          description: A driver's headline or an employer's business name
          type: string
        mutualCount:
          description: Drivers that both are connected with; suggestions only
          format: int64
          type: integer
        retryAt:
          description: When a declined request can be sent again
          format: date-time
          type: string
        role:
          $ref: "#/components/schemas/GroupRole"
        state:
          $ref: "#/components/schemas/ConnectionState"
        user:
          $ref: "#/components/schemas/UserSummary"
      required:
        - role
        - user
        - state
      type: object
    GroupPost:
      additionalProperties: false
      properties:
        author:
          $ref: "#/components/schemas/UserSummary"
        body:
          type: string
        createdAt:
          format: date-time
          type: string
        groupId:
          type: string
        groupName:
          type: string
        id:
          type: string
        imageUrl:
          type: string
        isEdited:
          type: boolean
        isLiked:
          type: boolean
        job:
          $ref: "#/components/schemas/JobSummary"
          description: Absent if the job of jobId is no longer visible
        jobId:
          type: string
        likeCount:
          format: int64
          type: integer
        replyCount:
          format: int64
          type: integer
        viewerRole:
          $ref: "#/components/schemas/GroupRole"
          description: The caller's role in the group
      required:
        - id
        - groupId
        - groupName
        - author
        - body
        - likeCount
        - isLiked
        - replyCount
        - createdAt
      type: object
    GroupPostInput:
      additionalProperties: false
      properties:
        body:
          type: string
          x-max-graphemes: 2000
          x-min-graphemes: 0
        imageId:
          type: string
      type: object
    GroupReply:
      additionalProperties: false
      properties:
        author:
          $ref: "#/components/schemas/UserSummary"
        body:
          type: string
        createdAt:
          format: date-time
          type: string
        id:
          type: string
      required:
        - id
        - author
        - body
        - createdAt
      type: object
    GroupRole:
      enum:
        - owner
        - member
      type: string
    GroupScope:
      enum:
        - global
        - local
      type: string
    GroupSuggestions:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/GroupSummary"
          type: array
      required:
        - items
      type: object
    GroupSummary:
      additionalProperties: false
      properties:
        city:
          $ref: "#/components/schemas/City"
        id:
          type: string
        memberCount:
          format: int64
          type: integer
        name:
          type: string
        scope:
          $ref: "#/components/schemas/GroupScope"
        viewerRole:
          $ref: "#/components/schemas/GroupRole"
          description: Absent unless the caller is a member
      required:
        - id
        - name
        - scope
        - memberCount
      type: object
    HiddenBusinesses:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/BusinessReference"
          type: array
        suggestions:
          description: Pages that are named like the driver's current employers
          items:
            $ref: "#/components/schemas/BusinessReference"
          type: array
      required:
        - items
        - suggestions
      type: object
    HiddenBusinessesRequest:
      additionalProperties: false
      properties:
        hiddenPageIds:
          items:
            type: string
          maxItems: 20
          type: array
      required:
        - hiddenPageIds
      type: object
    HireMeCardContent:
      additionalProperties: false
      properties:
        availableFrom:
          format: date
          type: string
        city:
          $ref: "#/components/schemas/City"
          description: Preferred city
        headline:
          type: string
        id:
          type: string
        jobType:
          $ref: "#/components/schemas/JobType"
      required:
        - id
        - headline
        - city
        - jobType
        - availableFrom
      type: object
    HireMeCardListing:
      additionalProperties: false
      properties:
        card:
          $ref: "#/components/schemas/HireMeCardContent"
        classLabels:
          items:
            type: string
          type: array
        credentialLabels:
          items:
            type: string
          type: array
        distanceKm:
          description: From the filter's city, or else from the employer's
          format: int64
          type: integer
        driver:
          $ref: "#/components/schemas/UserSummary"
        isShortlisted:
          type: boolean
        yearsExperience:
          format: int64
          type: integer
      required:
        - driver
        - card
        - yearsExperience
        - classLabels
        - credentialLabels
        - distanceKm
        - isShortlisted
      type: object
    HireMeCardListingPage:
      additionalProperties: false
      properties:
        isTotalCapped:
          description: The count stopped at totalCount
          type: boolean
        items:
          items:
            $ref: "#/components/schemas/HireMeCardListing"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
        totalCount:
          description: First page only
          format: int64
          type: integer
      required:
        - items
      type: object
    HireMeCardStatus:
      enum:
        - active
        - withdrawn
        - expired
      type: string
    HomeTime:
      enum:
        - daily
        - weekly
        - fortnightly
        - monthly
      type: string
    HostedStream:
      additionalProperties: false
      properties:
        media:
          $ref: "#/components/schemas/MediaGrant"
        stream:
          $ref: "#/components/schemas/StreamDetail"
      required:
        - stream
        - media
      type: object
    InboxChange:
      additionalProperties: false
      properties:
        notice:
          $ref: "#/components/schemas/LocalNotice"
          description: Present for a new notification whose category is switched on
      type: object
    InboxCounts:
      additionalProperties: false
      properties:
        requestCount:
          format: int64
          type: integer
        unreadCount:
          format: int64
          type: integer
      required:
        - unreadCount
        - requestCount
      type: object
    InboxNotification:
      additionalProperties: false
      properties:
        actor:
          $ref: "#/components/schemas/UserSummary"
        body:
          type: string
        category:
          $ref: "#/components/schemas/NotificationCategory"
        createdAt:
          format: date-time
          type: string
        id:
          type: string
        isRead:
          type: boolean
        linkPath:
          description: Deep-link path of the screen that a tap opens
          type: string
        title:
          type: string
      required:
        - id
        - category
        - title
        - linkPath
        - isRead
        - createdAt
      type: object
    InvitationState:
      additionalProperties: false
      properties:
        appliedJobIds:
          items:
            type: string
          type: array
        invitedJobIds:
          items:
            type: string
          type: array
        remainingCount:
          description: Invitations that the employer can send now
          format: int64
          type: integer
      required:
        - invitedJobIds
        - appliedJobIds
        - remainingCount
      type: object
    JobAlert:
      additionalProperties: false
      properties:
        city:
          $ref: "#/components/schemas/City"
          description: The city of filter.cityId
        createdAt:
          format: date-time
          type: string
        filter:
          $ref: "#/components/schemas/JobFilter"
        id:
          type: string
      required:
        - id
        - filter
        - createdAt
      type: object
    JobAlertList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/JobAlert"
          type: array
      required:
        - items
      type: object
    JobDetail:
      additionalProperties: false
      properties:
        applicationId:
          description: The viewer's application
          type: string
        applicationStatus:
          $ref: "#/components/schemas/ApplicationStatus"
        business:
          $ref: "#/components/schemas/BusinessSummary"
        city:
          $ref: "#/components/schemas/City"
        closingDate:
          format: date
          type: string
        currency:
          description: ISO 4217 code
          type: string
        description:
          type: string
        distanceKm:
          description: From the searched city, or else the viewer's
          format: int64
          type: integer
        homeTime:
          $ref: "#/components/schemas/HomeTime"
        id:
          type: string
        isInvited:
          type: boolean
        isOwn:
          type: boolean
        isSaved:
          type: boolean
        jobType:
          $ref: "#/components/schemas/JobType"
        match:
          $ref: "#/components/schemas/RequirementMatch"
          description: For a driver
        openingCount:
          format: int64
          type: integer
        pageOpenJobCount:
          description: At most 1,000
          format: int64
          type: integer
        payMax:
          format: int64
          maximum: 1000000000000
          minimum: 1
          type: integer
        payMin:
          format: int64
          maximum: 1000000000000
          minimum: 1
          type: integer
        payPeriod:
          $ref: "#/components/schemas/PayPeriod"
        publishedAt:
          format: date-time
          type: string
        requiredClass:
          $ref: "#/components/schemas/LicenceClass"
        requiredCredentials:
          items:
            $ref: "#/components/schemas/Credential"
          type: array
        requiredYears:
          format: int64
          type: integer
        shareUrl:
          type: string
        shift:
          $ref: "#/components/schemas/Shift"
        status:
          $ref: "#/components/schemas/JobStatus"
        title:
          type: string
        vehicleType:
          $ref: "#/components/schemas/VehicleType"
      required:
        - description
        - requiredCredentials
        - requiredYears
        - pageOpenJobCount
        - shareUrl
        - isOwn
        - isInvited
        - id
        - title
        - business
        - city
        - jobType
        - vehicleType
        - openingCount
        - closingDate
        - status
        - isSaved
        - currency
        - payPeriod
      type: object
    JobFilter:
      additionalProperties: false
      properties:
        cityId:
          format: int32
          type: integer
        currency:
          type: string
        fitsLicence:
          type: boolean
        jobTypes:
          items:
            $ref: "#/components/schemas/JobType"
          maxItems: 20
          type: array
        minPay:
          description: Needs currency and payPeriod
          format: int64
          maximum: 1000000000000
          minimum: 0
          type: integer
        payPeriod:
          $ref: "#/components/schemas/PayPeriod"
        query:
          type: string
          x-max-graphemes: 100
          x-min-graphemes: 0
        radiusKm:
          format: double
          maximum: 250
          minimum: 0
          type: number
        vehicleTypes:
          items:
            $ref: "#/components/schemas/VehicleType"
          maxItems: 20
          type: array
      type: object
    JobRequest:
      additionalProperties: false
      properties:
        cityId:
          format: int32
          type: integer
        closingDate:
          description: Last day for applications, in the job's city
          format: date
          type: string
        currency:
          description: ISO 4217 code
          type: string
        description:
          description: Required unless the job is a draft
          type: string
          x-max-graphemes: 5000
          x-min-graphemes: 0
        homeTime:
          $ref: "#/components/schemas/HomeTime"
        jobType:
          $ref: "#/components/schemas/JobType"
        openingCount:
          description: 1 if absent
          format: int64
          maximum: 500
          minimum: 1
          type: integer
        pageId:
          type: string
        payMax:
          format: int64
          maximum: 1000000000000
          minimum: 1
          type: integer
        payMin:
          format: int64
          maximum: 1000000000000
          minimum: 1
          type: integer
        payPeriod:
          $ref: "#/components/schemas/PayPeriod"
        requiredClass:
          examples:
            - GB:CE
          type: string
        requiredCredentials:
          items:
            type: string
          type: array
        requiredYears:
          format: int64
          maximum: 50
          minimum: 0
          type: integer
        shift:
          $ref: "#/components/schemas/Shift"
        status:
          $ref: "#/components/schemas/JobStatus"
        title:
          type: string
          x-max-graphemes: 80
          x-min-graphemes: 3
        vehicleType:
          $ref: "#/components/schemas/VehicleType"
      required:
        - pageId
        - title
        - cityId
        - jobType
        - vehicleType
        - description
        - closingDate
        - status
        - currency
        - payPeriod
      type: object
    JobSearchPage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/JobSummary"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
        totalCount:
          description: On the first page only; at most 1,000
          format: int64
          type: integer
      required:
        - items
      type: object
    JobStatus:
      enum:
        - draft
        - open
        - closed
      type: string
    JobSummary:
      additionalProperties: false
      properties:
        applicationStatus:
          $ref: "#/components/schemas/ApplicationStatus"
        business:
          $ref: "#/components/schemas/BusinessSummary"
        city:
          $ref: "#/components/schemas/City"
        closingDate:
          format: date
          type: string
        currency:
          description: ISO 4217 code
          type: string
        distanceKm:
          description: From the searched city, or else the viewer's
          format: int64
          type: integer
        homeTime:
          $ref: "#/components/schemas/HomeTime"
        id:
          type: string
        isSaved:
          type: boolean
        jobType:
          $ref: "#/components/schemas/JobType"
        match:
          $ref: "#/components/schemas/RequirementMatch"
          description: For a driver
        openingCount:
          format: int64
          type: integer
        payMax:
          format: int64
          maximum: 1000000000000
          minimum: 1
          type: integer
        payMin:
          format: int64
          maximum: 1000000000000
          minimum: 1
          type: integer
        payPeriod:
          $ref: "#/components/schemas/PayPeriod"
        publishedAt:
          format: date-time
          type: string
        shift:
          $ref: "#/components/schemas/Shift"
        status:
          $ref: "#/components/schemas/JobStatus"
        title:
          type: string
        vehicleType:
          $ref: "#/components/schemas/VehicleType"
      required:
        - id
        - title
        - business
        - city
        - jobType
        - vehicleType
        - openingCount
        - closingDate
        - status
        - isSaved
        - currency
        - payPeriod
      type: object
    JobType:
      enum:
        - full_time
        - part_time
        - contract
        - gig
      type: string
    JoinCallAck:
      additionalProperties: false
      properties:
        media:
          $ref: "#/components/schemas/MediaGrant"
        state:
          $ref: "#/components/schemas/CallState"
        status:
          description: replaced answers a rejoin after the user has joined on another phone
          enum:
            - joined
            - full
            - replaced
          type: string
      required:
        - status
      type: object
    JoinCallRequest:
      additionalProperties: false
      properties:
        isRejoin:
          description: True once this joinId has been acked as joined. A rejoin never replaces another joinId
          type: boolean
        joinId:
          description: Generated by the app for each call, and repeated after a reconnect
          type: string
        roomId:
          type: string
      required:
        - roomId
        - joinId
      type: object
    JoinStreamAck:
      additionalProperties: false
      properties:
        isChatBanned:
          type: boolean
        messages:
          description: The latest messages, newest first
          items:
            $ref: "#/components/schemas/StreamMessage"
          type: array
        state:
          $ref: "#/components/schemas/StreamState"
      required:
        - state
        - messages
        - isChatBanned
      type: object
    LaunchGameRequest:
      additionalProperties: false
      properties:
        isNameShared:
          description: The driver's consent to show the game their display name
          type: boolean
      required:
        - isNameShared
      type: object
    LeaderboardEntry:
      additionalProperties: false
      properties:
        score:
          format: int64
          type: integer
        user:
          $ref: "#/components/schemas/UserSummary"
      required:
        - user
        - score
      type: object
    LeaveCallRequest:
      additionalProperties: false
      properties:
        joinId:
          type: string
      required:
        - joinId
      type: object
    LicenceCatalogue:
      additionalProperties: false
      properties:
        classes:
          items:
            $ref: "#/components/schemas/LicenceClass"
          type: array
        credentials:
          items:
            $ref: "#/components/schemas/Credential"
          type: array
        isFreeText:
          description: The lists are empty, and a code is jurisdiction:text
          type: boolean
        jurisdiction:
          description: Prefix of every code
          examples:
            - GB
          type: string
        maxFreeTextLength:
          description: In graphemes
          format: int64
          type: integer
      required:
        - jurisdiction
        - isFreeText
        - maxFreeTextLength
        - classes
        - credentials
      type: object
    LicenceClass:
      additionalProperties: false
      properties:
        code:
          examples:
            - GB:CE
          type: string
        description:
          examples:
            - "Class 1: articulated lorry"
          type: string
        label:
          examples:
            - C+E
          type: string
      required:
        - code
        - label
      type: object
    LicenceInput:
      additionalProperties: false
      properties:
        classes:
          description: Codes of the licence catalogue, such as GB:CE
          items:
            type: string
          maxItems: 20
          minItems: 1
          type: array
        expiry:
          format: date
          type: string
        number:
          type: string
          x-max-graphemes: 40
          x-min-graphemes: 3
        photoId:
          type: string
      required:
        - classes
        - number
        - expiry
      type: object
    LicenceStatus:
      enum:
        - photo_required
        - pending
        - verified
        - rejected
        - expired
      type: string
    LobbyReference:
      additionalProperties: false
      properties:
        gameId:
          type: string
      required:
        - gameId
      type: object
    LocalNotice:
      additionalProperties: false
      properties:
        body:
          type: string
        channelId:
          type: string
        id:
          type: string
        linkPath:
          type: string
        title:
          type: string
      required:
        - id
        - title
        - body
        - linkPath
        - channelId
      type: object
    MarkConversationReadRequest:
      additionalProperties: false
      properties:
        sequence:
          format: int64
          minimum: 1
          type: integer
        userId:
          description: The other user
          type: string
      required:
        - userId
        - sequence
      type: object
    MatchDetail:
      additionalProperties: false
      properties:
        gameId:
          type: string
        gameTitle:
          type: string
        id:
          type: string
        isCancelled:
          description: The game was taken out of the hub during the match
          type: boolean
        maxPlayers:
          format: int64
          type: integer
        minPlayers:
          format: int64
          type: integer
        players:
          description: In join order
          items:
            $ref: "#/components/schemas/MatchMember"
          type: array
        rematchId:
          type: string
        scoreType:
          $ref: "#/components/schemas/ScoreType"
        serverTime:
          description: Count down from this, because a phone's clock can be wrong
          format: date-time
          type: string
        startsAt:
          format: date-time
          type: string
        status:
          $ref: "#/components/schemas/MatchStatus"
        version:
          description: Increases with each change
          format: int64
          type: integer
      required:
        - id
        - gameId
        - gameTitle
        - version
        - status
        - isCancelled
        - minPlayers
        - maxPlayers
        - scoreType
        - serverTime
        - players
      type: object
    MatchInvitationRequest:
      additionalProperties: false
      properties:
        driverId:
          type: string
      required:
        - driverId
      type: object
    MatchMember:
      additionalProperties: false
      properties:
        hasLeft:
          type: boolean
        hasLoaded:
          description: The game's page has joined since the last launch
          type: boolean
        rank:
          description: Starts at 1, among the scores reported so far. Equal scores share a rank
          format: int64
          type: integer
        score:
          format: int64
          type: integer
        user:
          $ref: "#/components/schemas/UserSummary"
      required:
        - user
        - hasLeft
        - hasLoaded
      type: object
    MatchReference:
      additionalProperties: false
      properties:
        matchId:
          type: string
      required:
        - matchId
      type: object
    MatchStatus:
      enum:
        - waiting
        - playing
        - finished
      type: string
    MediaAnswer:
      additionalProperties: false
      properties:
        connectionId:
          type: string
        layout:
          $ref: "#/components/schemas/MediaLayout"
        sdp:
          type: string
      required:
        - sdp
        - connectionId
        - layout
      type: object
    MediaGrant:
      additionalProperties: false
      properties:
        nodeUrl:
          description: Origin of the room's node. Absent for the API's own origin
          type: string
        slots:
          $ref: "#/components/schemas/SlotCounts"
        token:
          type: string
      required:
        - token
        - slots
      type: object
    MediaLayout:
      additionalProperties: false
      properties:
        speakingUserIds:
          items:
            type: string
          type: array
        tiles:
          items:
            $ref: "#/components/schemas/MediaTile"
          type: array
        unmutedUserIds:
          items:
            type: string
          type: array
      required:
        - tiles
        - speakingUserIds
        - unmutedUserIds
      type: object
    MediaOffer:
      additionalProperties: false
      properties:
        connectionId:
          description: Restarts ICE on this connection
          type: string
        preferences:
          $ref: "#/components/schemas/MediaPreferences"
        sdp:
          type: string
        token:
          maxLength: 1024
          type: string
      required:
        - token
        - sdp
        - preferences
      type: object
    MediaPreferences:
      additionalProperties: false
      properties:
        isCameraOn:
          type: boolean
        isMuted:
          type: boolean
        pinnedUserId:
          type: string
        tileCount:
          description: How many other participants the screen shows
          format: int64
          minimum: 0
          type: integer
      required:
        - isMuted
        - isCameraOn
        - tileCount
      type: object
    MediaTile:
      additionalProperties: false
      properties:
        hasVideo:
          description: The slot carries this participant's picture
          type: boolean
        streamId:
          description: Id of the slot's MediaStream
          type: string
        userId:
          type: string
      required:
        - userId
        - streamId
        - hasVideo
      type: object
    MessageHistory:
      additionalProperties: false
      properties:
        messages:
          description: Oldest first
          items:
            $ref: "#/components/schemas/ChatMessage"
          type: array
        peerReadSequence:
          description: The other user has seen the messages up to this one
          format: int64
          type: integer
      required:
        - messages
        - peerReadSequence
      type: object
    MessageImage:
      additionalProperties: false
      properties:
        height:
          format: int64
          type: integer
        thumbnailUrl:
          type: string
        url:
          type: string
        width:
          format: int64
          type: integer
      required:
        - url
        - thumbnailUrl
        - width
        - height
      type: object
    NewsPostInput:
      additionalProperties: false
      properties:
        body:
          type: string
          x-max-graphemes: 2000
          x-min-graphemes: 1
        imageId:
          type: string
      required:
        - body
      type: object
    NewsPostSummary:
      additionalProperties: false
      properties:
        body:
          type: string
        createdAt:
          format: date-time
          type: string
        id:
          type: string
        imageUrl:
          type: string
        isEdited:
          type: boolean
        page:
          $ref: "#/components/schemas/BusinessSummary"
      required:
        - id
        - page
        - body
        - createdAt
      type: object
    NotificationCategory:
      enum:
        - application_received
        - application_status
        - job_invitation
        - job_alert
        - hire_me_card
        - licence_expiry
        - verification
        - message
        - connection
        - group_reply
        - game_invitation
        - support_reply
      type: string
    OpenMatch:
      additionalProperties: false
      properties:
        host:
          $ref: "#/components/schemas/UserSummary"
          description: The player who has waited longest
        id:
          type: string
        maxPlayers:
          format: int64
          type: integer
        minPlayers:
          format: int64
          type: integer
        playerCount:
          format: int64
          type: integer
        startsAt:
          format: date-time
          type: string
      required:
        - id
        - host
        - playerCount
        - minPlayers
        - maxPlayers
      type: object
    OwnApplication:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        id:
          type: string
        job:
          $ref: "#/components/schemas/JobSummary"
        note:
          type: string
        status:
          $ref: "#/components/schemas/ApplicationStatus"
        updatedAt:
          format: date-time
          type: string
      required:
        - job
        - id
        - status
        - createdAt
        - updatedAt
      type: object
    OwnApplicationDetail:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        employerId:
          type: string
        id:
          type: string
        job:
          $ref: "#/components/schemas/JobSummary"
        note:
          type: string
        status:
          $ref: "#/components/schemas/ApplicationStatus"
        timeline:
          items:
            $ref: "#/components/schemas/TimelineEvent"
          type: array
        updatedAt:
          format: date-time
          type: string
      required:
        - employerId
        - timeline
        - job
        - id
        - status
        - createdAt
        - updatedAt
      type: object
    OwnHireMeCard:
      additionalProperties: false
      properties:
        availableFrom:
          format: date
          type: string
        city:
          $ref: "#/components/schemas/City"
          description: Preferred city
        expiresAt:
          format: date-time
          type: string
        headline:
          type: string
        id:
          type: string
        jobType:
          $ref: "#/components/schemas/JobType"
        postedAt:
          format: date-time
          type: string
        status:
          $ref: "#/components/schemas/HireMeCardStatus"
        viewCount:
          description: Employers who opened the profile while the card was active
          format: int64
          type: integer
      required:
        - status
        - viewCount
        - postedAt
        - expiresAt
        - id
        - headline
        - city
        - jobType
        - availableFrom
      type: object
    OwnJob:
      additionalProperties: false
      properties:
        applicationCounts:
          $ref: "#/components/schemas/ApplicationCounts"
        applicationStatus:
          $ref: "#/components/schemas/ApplicationStatus"
        business:
          $ref: "#/components/schemas/BusinessSummary"
        city:
          $ref: "#/components/schemas/City"
        closingDate:
          format: date
          type: string
        currency:
          description: ISO 4217 code
          type: string
        distanceKm:
          description: From the searched city, or else the viewer's
          format: int64
          type: integer
        homeTime:
          $ref: "#/components/schemas/HomeTime"
        id:
          type: string
        isSaved:
          type: boolean
        jobType:
          $ref: "#/components/schemas/JobType"
        match:
          $ref: "#/components/schemas/RequirementMatch"
          description: For a driver
        openingCount:
          format: int64
          type: integer
        payMax:
          format: int64
          maximum: 1000000000000
          minimum: 1
          type: integer
        payMin:
          format: int64
          maximum: 1000000000000
          minimum: 1
          type: integer
        payPeriod:
          $ref: "#/components/schemas/PayPeriod"
        publishedAt:
          format: date-time
          type: string
        shift:
          $ref: "#/components/schemas/Shift"
        status:
          $ref: "#/components/schemas/JobStatus"
        title:
          type: string
        vehicleType:
          $ref: "#/components/schemas/VehicleType"
        viewCount:
          description: Distinct drivers
          format: int64
          type: integer
      required:
        - viewCount
        - applicationCounts
        - id
        - title
        - business
        - city
        - jobType
        - vehicleType
        - openingCount
        - closingDate
        - status
        - isSaved
        - currency
        - payPeriod
      type: object
    OwnLicence:
      additionalProperties: false
      properties:
        classes:
          items:
            $ref: "#/components/schemas/LicenceClass"
          type: array
        expiry:
          format: date
          type: string
        number:
          type: string
        photoUrl:
          type: string
        rejectionReason:
          type: string
        status:
          $ref: "#/components/schemas/LicenceStatus"
        submittedAt:
          format: date-time
          type: string
      required:
        - classes
        - number
        - expiry
        - status
        - submittedAt
      type: object
    OwnPageList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/BusinessListing"
          type: array
        maxPageCount:
          format: int64
          type: integer
      required:
        - items
        - maxPageCount
      type: object
    OwnProfile:
      additionalProperties: false
      properties:
        availability:
          $ref: "#/components/schemas/Availability"
        card:
          $ref: "#/components/schemas/OwnHireMeCard"
          description: The active card
        city:
          $ref: "#/components/schemas/City"
        completeness:
          $ref: "#/components/schemas/ProfileCompleteness"
        credentials:
          items:
            $ref: "#/components/schemas/Credential"
          type: array
        driver:
          $ref: "#/components/schemas/UserSummary"
        headline:
          type: string
        languages:
          items:
            type: string
          type: array
        licenceClasses:
          items:
            $ref: "#/components/schemas/LicenceClass"
          type: array
        licenceStatus:
          $ref: "#/components/schemas/LicenceStatus"
        publicUrl:
          description: Absent while the link is off
          type: string
        skills:
          items:
            type: string
          type: array
        vehicleTypes:
          items:
            $ref: "#/components/schemas/VehicleType"
          type: array
        workHistory:
          description: Current jobs first, then the most recent
          items:
            $ref: "#/components/schemas/WorkEntry"
          type: array
        yearsExperience:
          format: int64
          type: integer
      required:
        - licenceStatus
        - completeness
        - driver
        - city
        - headline
        - yearsExperience
        - licenceClasses
        - credentials
        - vehicleTypes
        - skills
        - languages
        - workHistory
      type: object
    PageApplicant:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Applicant"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageBusinessListing:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/BusinessListing"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageCallRoomSummary:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/CallRoomSummary"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageContact:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Contact"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageConversationSummary:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/ConversationSummary"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageFeedItem:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/FeedItem"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageGroupMember:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/GroupMember"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageGroupPost:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/GroupPost"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageGroupReply:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/GroupReply"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageGroupSummary:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/GroupSummary"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageInboxNotification:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/InboxNotification"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageJobSummary:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/JobSummary"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageNewsPostSummary:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/NewsPostSummary"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageOwnApplication:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/OwnApplication"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageOwnHireMeCard:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/OwnHireMeCard"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageOwnJob:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/OwnJob"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageStreamSummary:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/StreamSummary"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PageTicketSummary:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/TicketSummary"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
      required:
        - items
      type: object
    PayPeriod:
      enum:
        - hour
        - day
        - week
        - month
        - year
        - mile
        - km
        - trip
      type: string
    Problem:
      additionalProperties: false
      properties:
        code:
          description: Stable identifier of the error
          type: string
        detail:
          type: string
        errors:
          items:
            $ref: "#/components/schemas/FieldError"
          type: array
        params:
          additionalProperties:
            type: string
          type: object
        status:
          format: int64
          type: integer
        title:
          type: string
      required:
        - status
        - title
        - code
        - detail
      type: object
    ProfileCompleteness:
      additionalProperties: false
      properties:
        nextStep:
          enum:
            - licence
            - headline
            - vehicle_types
            - work_history
            - skills
            - languages
            - availability
            - photo
          type: string
        percent:
          format: int64
          type: integer
      required:
        - percent
      type: object
    ProfileDetails:
      additionalProperties: false
      properties:
        city:
          $ref: "#/components/schemas/City"
        credentials:
          items:
            $ref: "#/components/schemas/Credential"
          type: array
        driver:
          $ref: "#/components/schemas/UserSummary"
        headline:
          type: string
        languages:
          items:
            type: string
          type: array
        licenceClasses:
          items:
            $ref: "#/components/schemas/LicenceClass"
          type: array
        skills:
          items:
            type: string
          type: array
        vehicleTypes:
          items:
            $ref: "#/components/schemas/VehicleType"
          type: array
        workHistory:
          description: Current jobs first, then the most recent
          items:
            $ref: "#/components/schemas/WorkEntry"
          type: array
        yearsExperience:
          format: int64
          type: integer
      required:
        - driver
        - city
        - headline
        - yearsExperience
        - licenceClasses
        - credentials
        - vehicleTypes
        - skills
        - languages
        - workHistory
      type: object
    PublicLink:
      additionalProperties: false
      properties:
        url:
          type: string
      required:
        - url
      type: object
    PushSettings:
      additionalProperties: false
      properties:
        disabledCategories:
          items:
            $ref: "#/components/schemas/NotificationCategory"
          type: array
        isPushAvailable:
          description: False without a push gateway
          type: boolean
      required:
        - disabledCategories
        - isPushAvailable
      type: object
    PutTrafficAlertRequest:
      additionalProperties: false
      properties:
        note:
          type: string
          x-max-graphemes: 80
          x-min-graphemes: 0
      type: object
    ReadReceipt:
      additionalProperties: false
      properties:
        readerId:
          type: string
        sequence:
          format: int64
          type: integer
      required:
        - readerId
        - sequence
      type: object
    RealtimeProtocol:
      additionalProperties: false
      properties:
        events:
          additionalProperties: false
          properties:
            connection:changed:
              $ref: "#/components/schemas/ConnectionChange"
            inbox:changed:
              $ref: "#/components/schemas/InboxChange"
            lobby:update:
              $ref: "#/components/schemas/LobbyReference"
            match:exit:
              $ref: "#/components/schemas/MatchReference"
            match:start:
              $ref: "#/components/schemas/MatchDetail"
            match:update:
              $ref: "#/components/schemas/MatchDetail"
            message:new:
              $ref: "#/components/schemas/ChatMessage"
            message:removed:
              $ref: "#/components/schemas/ChatMessage"
            message:seen:
              $ref: "#/components/schemas/ReadReceipt"
            message:typing:
              $ref: "#/components/schemas/TypingSignal"
            ready:
              $ref: "#/components/schemas/Empty"
            room:occupancy:
              $ref: "#/components/schemas/CallOccupancy"
            room:removed:
              $ref: "#/components/schemas/CallRemoval"
            room:state:
              $ref: "#/components/schemas/CallState"
            stream:banned:
              $ref: "#/components/schemas/StreamChatBan"
            stream:chat:
              $ref: "#/components/schemas/StreamMessage"
            stream:state:
              $ref: "#/components/schemas/StreamState"
          required:
            - connection:changed
            - inbox:changed
            - lobby:update
            - match:exit
            - match:start
            - match:update
            - message:new
            - message:removed
            - message:seen
            - message:typing
            - ready
            - room:occupancy
            - room:removed
            - room:state
            - stream:banned
            - stream:chat
            - stream:state
          type: object
        requests:
          additionalProperties: false
          properties:
            lobby:subscribe:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/LobbyReference"
              required:
                - ack
                - payload
              type: object
            lobby:unsubscribe:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/LobbyReference"
              required:
                - ack
                - payload
              type: object
            match:join:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/MatchDetail"
                payload:
                  $ref: "#/components/schemas/MatchReference"
              required:
                - ack
                - payload
              type: object
            match:leave:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/MatchReference"
              required:
                - ack
                - payload
              type: object
            message:read:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/MarkConversationReadRequest"
              required:
                - ack
                - payload
              type: object
            message:send:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/ChatMessage"
                payload:
                  $ref: "#/components/schemas/SendMessageRequest"
              required:
                - ack
                - payload
              type: object
            message:typing:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/TypingSignal"
              required:
                - ack
                - payload
              type: object
            ping:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/Empty"
              required:
                - ack
                - payload
              type: object
            room:join:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/JoinCallAck"
                payload:
                  $ref: "#/components/schemas/JoinCallRequest"
              required:
                - ack
                - payload
              type: object
            room:leave:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/LeaveCallRequest"
              required:
                - ack
                - payload
              type: object
            room:watch:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/WatchCallRoomsAck"
                payload:
                  $ref: "#/components/schemas/WatchCallRoomsRequest"
              required:
                - ack
                - payload
              type: object
            stream:ban:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/StreamChatBan"
              required:
                - ack
                - payload
              type: object
            stream:chat:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/StreamMessage"
                payload:
                  $ref: "#/components/schemas/SendStreamMessageRequest"
              required:
                - ack
                - payload
              type: object
            stream:join:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/JoinStreamAck"
                payload:
                  $ref: "#/components/schemas/StreamReference"
              required:
                - ack
                - payload
              type: object
            stream:leave:
              additionalProperties: false
              properties:
                ack:
                  $ref: "#/components/schemas/Empty"
                payload:
                  $ref: "#/components/schemas/StreamReference"
              required:
                - ack
                - payload
              type: object
          required:
            - lobby:subscribe
            - lobby:unsubscribe
            - match:join
            - match:leave
            - message:read
            - message:send
            - message:typing
            - ping
            - room:join
            - room:leave
            - room:watch
            - stream:ban
            - stream:chat
            - stream:join
            - stream:leave
          type: object
      required:
        - events
        - requests
      type: object
    RegisterPushTokenRequest:
      additionalProperties: false
      properties:
        platform:
          enum:
            - ios
            - android
          type: string
        token:
          maxLength: 1024
          pattern: ^[!-~]+$
          type: string
      required:
        - platform
        - token
      type: object
    RelatedApplication:
      additionalProperties: false
      properties:
        business:
          $ref: "#/components/schemas/BusinessSummary"
        createdAt:
          format: date-time
          type: string
        id:
          type: string
        jobId:
          type: string
        jobTitle:
          type: string
        status:
          $ref: "#/components/schemas/ApplicationStatus"
      required:
        - id
        - jobId
        - jobTitle
        - business
        - status
        - createdAt
      type: object
    ReportReason:
      enum:
        - scam
        - spam
        - harassment
        - inappropriate
        - dangerous
        - impersonation
        - other
      type: string
    ReportScoreRequest:
      additionalProperties: false
      properties:
        score:
          format: int64
          maximum: 1000000000
          minimum: 0
          type: integer
      required:
        - score
      type: object
    ReportTargetType:
      enum:
        - user
        - hire_me_card
        - business_page
        - news_post
        - job
        - group
        - group_post
        - group_reply
        - message
        - stream
        - call_room
        - game
        - other
      type: string
    RequestCodeRequest:
      additionalProperties: false
      properties:
        country:
          description: ISO 3166 region of a phone number without a + prefix
          maxLength: 2
          type: string
        email:
          maxLength: 320
          type: string
        phone:
          maxLength: 64
          type: string
        role:
          description: Role of a new account. An existing account keeps its own.
          enum:
            - driver
            - employer
          type: string
      type: object
    RequestCodeResponse:
      additionalProperties: false
      properties:
        retryAfterSeconds:
          format: int64
          type: integer
      required:
        - retryAfterSeconds
      type: object
    RequirementItem:
      additionalProperties: false
      properties:
        heldYears:
          format: int64
          type: integer
        kind:
          enum:
            - class
            - credential
            - experience
            - vehicle
          type: string
        label:
          description: Name of the class or credential
          type: string
        requiredYears:
          format: int64
          type: integer
        result:
          enum:
            - met
            - not_met
            - other_jurisdiction
            - other_province
            - licence_expired
          type: string
      required:
        - kind
        - result
      type: object
    RequirementMatch:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/RequirementItem"
          type: array
        metCount:
          format: int64
          type: integer
      required:
        - items
        - metCount
      type: object
    Role:
      enum:
        - driver
        - employer
        - admin
      type: string
    ScoreType:
      enum:
        - time
        - points
      type: string
    SendGameMessageRequest:
      additionalProperties: false
      properties:
        data:
          description: JSON text of at most 1,024 bytes
          type: string
      required:
        - data
      type: object
    SendMessageRequest:
      additionalProperties: false
      properties:
        body:
          type: string
          x-max-graphemes: 2000
          x-min-graphemes: 0
        id:
          description: Client-generated; a retry with the same id returns the stored message
          type: string
        imageId:
          type: string
        recipientId:
          type: string
      required:
        - id
        - recipientId
      type: object
    SendStreamMessageRequest:
      additionalProperties: false
      properties:
        body:
          type: string
          x-max-graphemes: 200
          x-min-graphemes: 1
        id:
          type: string
        streamId:
          type: string
      required:
        - id
        - streamId
        - body
      type: object
    Shift:
      enum:
        - days
        - nights
        - weekends
        - rotating
        - flexible
      type: string
    ShortlistNoteRequest:
      additionalProperties: false
      properties:
        note:
          type: string
          x-max-graphemes: 500
          x-min-graphemes: 0
      required:
        - note
      type: object
    ShortlistPage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/ShortlistedDriver"
          type: array
        nextCursor:
          description: Absent on the last page
          type: string
        totalCount:
          description: At most 1,000
          format: int64
          type: integer
      required:
        - totalCount
        - items
      type: object
    ShortlistedDriver:
      additionalProperties: false
      properties:
        canViewProfile:
          type: boolean
        driver:
          $ref: "#/components/schemas/UserSummary"
        listing:
          $ref: "#/components/schemas/HireMeCardListing"
          description: Absent without a card that the employer can see
        note:
          type: string
      required:
        - driver
        - note
        - canViewProfile
      type: object
    SignInOptions:
      additionalProperties: false
      properties:
        isPhoneEnabled:
          type: boolean
      required:
        - isPhoneEnabled
      type: object
    SignInResponse:
      additionalProperties: false
      properties:
        token:
          type: string
        user:
          $ref: "#/components/schemas/CurrentUser"
      required:
        - token
        - user
      type: object
    SlotCounts:
      additionalProperties: false
      properties:
        audio:
          format: int64
          type: integer
        video:
          format: int64
          type: integer
      required:
        - audio
        - video
      type: object
    StreamAudience:
      enum:
        - drivers
        - public
      type: string
    StreamChatBan:
      additionalProperties: false
      properties:
        streamId:
          type: string
        userId:
          type: string
      required:
        - streamId
        - userId
      type: object
    StreamDetail:
      additionalProperties: false
      properties:
        audience:
          $ref: "#/components/schemas/StreamAudience"
        host:
          $ref: "#/components/schemas/UserSummary"
        id:
          type: string
        playlistUrl:
          description: Personal to the caller, and served while the stream is live. Server-relative with one node
          type: string
        shareUrl:
          type: string
        state:
          $ref: "#/components/schemas/StreamState"
        title:
          type: string
      required:
        - id
        - title
        - audience
        - host
        - state
        - shareUrl
        - playlistUrl
      type: object
    StreamEndReason:
      enum:
        - host
        - interrupted
        - moderator
      type: string
    StreamMessage:
      additionalProperties: false
      properties:
        author:
          $ref: "#/components/schemas/UserSummary"
        body:
          type: string
        id:
          type: string
        streamId:
          type: string
      required:
        - id
        - streamId
        - author
        - body
      type: object
    StreamReference:
      additionalProperties: false
      properties:
        streamId:
          type: string
      required:
        - streamId
      type: object
    StreamState:
      additionalProperties: false
      properties:
        endReason:
          $ref: "#/components/schemas/StreamEndReason"
        endedAt:
          format: date-time
          type: string
        messageCount:
          format: int64
          type: integer
        peakViewerCount:
          format: int64
          type: integer
        startedAt:
          format: date-time
          type: string
        status:
          $ref: "#/components/schemas/StreamStatus"
        streamId:
          type: string
        viewerCount:
          format: int64
          type: integer
      required:
        - streamId
        - status
        - viewerCount
        - peakViewerCount
        - messageCount
      type: object
    StreamStatus:
      enum:
        - scheduled
        - live
        - ended
      type: string
    StreamSummary:
      additionalProperties: false
      properties:
        audience:
          $ref: "#/components/schemas/StreamAudience"
        host:
          $ref: "#/components/schemas/UserSummary"
        id:
          type: string
        thumbnailUrl:
          type: string
        title:
          type: string
        viewerCount:
          format: int64
          type: integer
      required:
        - id
        - title
        - audience
        - host
        - viewerCount
      type: object
    SuggestionList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Contact"
          type: array
      required:
        - items
      type: object
    TicketCategory:
      enum:
        - bug
        - feedback
        - account
      type: string
    TicketDetail:
      additionalProperties: false
      properties:
        category:
          $ref: "#/components/schemas/TicketCategory"
        id:
          type: string
        isAnswered:
          description: Support wrote the last message
          type: boolean
        messages:
          items:
            $ref: "#/components/schemas/TicketMessage"
          type: array
        preview:
          type: string
        status:
          $ref: "#/components/schemas/TicketStatus"
        updatedAt:
          format: date-time
          type: string
      required:
        - messages
        - id
        - category
        - preview
        - status
        - isAnswered
        - updatedAt
      type: object
    TicketMessage:
      additionalProperties: false
      properties:
        body:
          type: string
        createdAt:
          format: date-time
          type: string
        id:
          type: string
        isFromSupport:
          type: boolean
      required:
        - id
        - body
        - isFromSupport
        - createdAt
      type: object
    TicketStatus:
      enum:
        - open
        - closed
      type: string
    TicketSummary:
      additionalProperties: false
      properties:
        category:
          $ref: "#/components/schemas/TicketCategory"
        id:
          type: string
        isAnswered:
          description: Support wrote the last message
          type: boolean
        preview:
          type: string
        status:
          $ref: "#/components/schemas/TicketStatus"
        updatedAt:
          format: date-time
          type: string
      required:
        - id
        - category
        - preview
        - status
        - isAnswered
        - updatedAt
      type: object
    TimelineEvent:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        status:
          $ref: "#/components/schemas/ApplicationStatus"
      required:
        - status
        - createdAt
      type: object
    TrafficAlertKind:
      enum:
        - accident
        - jam
        - closure
        - weather
        - parking
      type: string
    TrafficAlertSummary:
      additionalProperties: false
      properties:
        authorId:
          type: string
        authorName:
          type: string
        createdAt:
          format: date-time
          type: string
        expiresAt:
          format: date-time
          type: string
        kind:
          $ref: "#/components/schemas/TrafficAlertKind"
        note:
          type: string
      required:
        - kind
        - note
        - authorId
        - authorName
        - createdAt
        - expiresAt
      type: object
    TypingSignal:
      additionalProperties: false
      properties:
        userId:
          description: The other user
          type: string
      required:
        - userId
      type: object
    UnreadNotificationCount:
      additionalProperties: false
      properties:
        unreadCount:
          description: Stops at 100
          format: int64
          type: integer
      required:
        - unreadCount
      type: object
    UpdateLicenceRequest:
      additionalProperties: false
      properties:
        licence:
          $ref: "#/components/schemas/LicenceInput"
      required:
        - licence
      type: object
    UpdateProfileRequest:
      additionalProperties: false
      properties:
        availability:
          $ref: "#/components/schemas/Availability"
        cityId:
          description: The account's country is this city's
          format: int32
          type: integer
        credentials:
          description: Codes of the licence catalogue, such as GB:ADR
          items:
            type: string
          maxItems: 20
          type: array
        displayName:
          type: string
          x-max-graphemes: 60
          x-min-graphemes: 1
        headline:
          type: string
          x-max-graphemes: 80
          x-min-graphemes: 0
        languages:
          items:
            type: string
          maxItems: 10
          type: array
          x-max-graphemes: 40
          x-min-graphemes: 1
        photoId:
          type: string
        skills:
          items:
            type: string
          maxItems: 20
          type: array
          x-max-graphemes: 40
          x-min-graphemes: 1
        vehicleTypes:
          items:
            $ref: "#/components/schemas/VehicleType"
          maxItems: 20
          type: array
        yearsExperience:
          format: int64
          maximum: 70
          minimum: 0
          type: integer
      required:
        - headline
        - yearsExperience
        - vehicleTypes
        - credentials
        - skills
        - languages
        - displayName
        - cityId
      type: object
    UpdatePushSettingRequest:
      additionalProperties: false
      properties:
        category:
          $ref: "#/components/schemas/NotificationCategory"
        isEnabled:
          type: boolean
      required:
        - category
        - isEnabled
      type: object
    UploadedMedia:
      additionalProperties: false
      properties:
        height:
          format: int64
          type: integer
        id:
          type: string
        thumbnailUrl:
          type: string
        url:
          type: string
        width:
          format: int64
          type: integer
      required:
        - id
        - url
        - thumbnailUrl
        - width
        - height
      type: object
    UserSummary:
      additionalProperties: false
      properties:
        displayName:
          type: string
        id:
          type: string
        isDeleted:
          type: boolean
        isVerified:
          type: boolean
        photoUrl:
          description: Thumbnail
          type: string
        role:
          $ref: "#/components/schemas/Role"
      required:
        - id
        - role
        - displayName
        - isVerified
      type: object
    VehicleType:
      enum:
        - car
        - van
        - rigid_truck
        - articulated_truck
        - tanker
        - tipper
        - bus
        - coach
        - minibus
        - taxi
        - motorcycle
        - forklift
        - other
      type: string
    VerifyCodeRequest:
      additionalProperties: false
      properties:
        code:
          maxLength: 64
          type: string
        country:
          description: ISO 3166 region of a phone number without a + prefix
          maxLength: 2
          type: string
        deviceName:
          description: Shown in the list of signed-in devices
          type: string
          x-max-graphemes: 100
          x-min-graphemes: 0
        email:
          maxLength: 320
          type: string
        phone:
          maxLength: 64
          type: string
        role:
          description: Role of a new account. It overrides the role in the code request.
          enum:
            - driver
            - employer
          type: string
      required:
        - code
      type: object
    WatchCallRoomsAck:
      additionalProperties: false
      properties:
        rooms:
          items:
            $ref: "#/components/schemas/CallOccupancy"
          type: array
      required:
        - rooms
      type: object
    WatchCallRoomsRequest:
      additionalProperties: false
      properties:
        roomIds:
          items:
            type: string
          maxItems: 100
          type: array
      required:
        - roomIds
      type: object
    WorkEntry:
      additionalProperties: false
      properties:
        description:
          type: string
          x-max-graphemes: 400
          x-min-graphemes: 0
        employerName:
          type: string
          x-max-graphemes: 80
          x-min-graphemes: 1
        from:
          format: date
          type: string
        id:
          type: string
        role:
          type: string
          x-max-graphemes: 60
          x-min-graphemes: 1
        to:
          description: Absent for a current job
          format: date
          type: string
      required:
        - id
        - employerName
        - role
        - from
        - description
      type: object
    WorkEntryRequest:
      additionalProperties: false
      properties:
        description:
          type: string
          x-max-graphemes: 400
          x-min-graphemes: 0
        employerName:
          type: string
          x-max-graphemes: 80
          x-min-graphemes: 1
        from:
          format: date
          type: string
        role:
          type: string
          x-max-graphemes: 60
          x-min-graphemes: 1
        to:
          description: Absent for a current job
          format: date
          type: string
      required:
        - employerName
        - role
        - from
        - description
      type: object
  securitySchemes:
    bearer:
      bearerFormat: JWT
      scheme: bearer
      type: http
info:
  title: Highbeam API
  version: 1.0.0
openapi: 3.1.0
paths:
  /applications/{applicationId}/status:
    put:
      operationId: setApplicationStatus
      parameters:
        - in: path
          name: applicationId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ApplicationStatusRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Shortlist, reject or hire an applicant
      tags:
        - Application
        - OwnJob
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /applications/{applicationId}/view:
    post:
      operationId: markApplicationViewed
      parameters:
        - in: path
          name: applicationId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Record that the employer opened an application
      tags:
        - Application
        - OwnJob
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /applications/{applicationId}/withdraw:
    post:
      operationId: withdrawApplication
      parameters:
        - in: path
          name: applicationId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Withdraw an application
      tags:
        - Application
        - Job
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /auth/code:
    post:
      operationId: requestCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RequestCodeRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RequestCodeResponse"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Send a sign-in code
      x-audience: public
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /auth/options:
    get:
      operationId: getSignInOptions
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInOptions"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: List the available ways to sign in
      x-audience: public
  /auth/signout:
    post:
      operationId: signOut
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Revoke the current session
      x-audience: signed_in
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /auth/verify:
    post:
      operationId: verifyCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VerifyCodeRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResponse"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Exchange a code for a session token
      x-audience: public
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /blocks:
    get:
      operationId: listBlockedUsers
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageContact"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List blocked users
      tags:
        - Connection
      x-audience: members
  /blocks/{userId}:
    delete:
      operationId: unblockUser
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Unblock a user
      tags:
        - Connection
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    put:
      operationId: blockUser
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Block a user
      tags:
        - Connection
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /business-pages:
    get:
      operationId: listBusinessPages
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
        - description: Words of the name, city or category
          explode: false
          in: query
          name: query
          schema:
            description: Words of the name, city or category
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: category
          schema:
            $ref: "#/components/schemas/BusinessCategory"
        - description: Only the pages that the viewer follows
          explode: false
          in: query
          name: isFollowed
          schema:
            description: Only the pages that the viewer follows
            type: boolean
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageBusinessListing"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Search the directory
      tags:
        - BusinessPage
      x-audience: members
    post:
      operationId: createBusinessPage
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateBusinessPageRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BusinessPageDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Add a business page
      tags:
        - BusinessPage
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /business-pages/{pageId}:
    delete:
      operationId: deleteBusinessPage
      parameters:
        - in: path
          name: pageId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete a business page with its news and past jobs
      tags:
        - BusinessPage
        - Job
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    get:
      operationId: getBusinessPage
      parameters:
        - in: path
          name: pageId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BusinessPageDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a business page
      tags:
        - BusinessPage
        - Job
      x-audience: members
    put:
      operationId: updateBusinessPage
      parameters:
        - in: path
          name: pageId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BusinessPageInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BusinessPageDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit a business page
      tags:
        - BusinessPage
        - NewsPost
        - Job
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /business-pages/{pageId}/follow:
    delete:
      operationId: unfollowBusinessPage
      parameters:
        - in: path
          name: pageId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Remove a page's news from the Feed
      tags:
        - BusinessPage
        - Feed
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    put:
      operationId: followBusinessPage
      parameters:
        - in: path
          name: pageId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Add a page's news to the Feed
      tags:
        - BusinessPage
        - Feed
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /business-pages/{pageId}/news-posts:
    get:
      operationId: listNewsPosts
      parameters:
        - in: path
          name: pageId
          required: true
          schema:
            type: string
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageNewsPostSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List a page's news, newest first
      tags:
        - NewsPost
      x-audience: members
    post:
      operationId: createNewsPost
      parameters:
        - in: path
          name: pageId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateNewsPostRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NewsPostSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Post news on a page
      tags:
        - NewsPost
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 3600
  /call-rooms:
    get:
      operationId: listCallRooms
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
        - explode: false
          in: query
          name: cityId
          required: true
          schema:
            format: int32
            type: integer
        - explode: false
          in: query
          name: radiusKm
          required: true
          schema:
            format: int64
            maximum: 500
            minimum: 0
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageCallRoomSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the rooms around a city, nearest first
      tags:
        - CallRoom
      x-audience: drivers
    post:
      operationId: createCallRoom
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateCallRoomRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CallRoomSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a room
      tags:
        - CallRoom
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 3600
  /call-rooms/{roomId}:
    delete:
      operationId: deleteCallRoom
      parameters:
        - in: path
          name: roomId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete a room, as its creator
      tags:
        - CallRoom
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    get:
      operationId: getCallRoom
      parameters:
        - in: path
          name: roomId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CallRoomSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a room
      tags:
        - CallRoom
      x-audience: drivers
  /call-rooms/{roomId}/alerts/{kind}:
    delete:
      operationId: deleteTrafficAlert
      parameters:
        - in: path
          name: roomId
          required: true
          schema:
            type: string
        - in: path
          name: kind
          required: true
          schema:
            $ref: "#/components/schemas/TrafficAlertKind"
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Clear the caller's alert of one kind
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    put:
      operationId: putTrafficAlert
      parameters:
        - in: path
          name: roomId
          required: true
          schema:
            type: string
        - in: path
          name: kind
          required: true
          schema:
            $ref: "#/components/schemas/TrafficAlertKind"
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PutTrafficAlertRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Post or replace the caller's alert of one kind
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 10
        seconds: 60
  /cities:
    get:
      operationId: searchCities
      parameters:
        - description: Start of a name, then optionally a region or country; empty for the biggest cities
          explode: false
          in: query
          name: query
          schema:
            description: Start of a name, then optionally a region or country; empty for the biggest cities
            type: string
        - description: ISO 3166-1 alpha-2 code that restricts the results
          explode: false
          in: query
          name: country
          schema:
            description: ISO 3166-1 alpha-2 code that restricts the results
            pattern: ^[A-Za-z]{2}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CityList"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Search cities by name
      tags:
        - City
      x-audience: signed_in
  /connections:
    get:
      operationId: listConnections
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
        - explode: false
          in: query
          name: state
          required: true
          schema:
            enum:
              - connected
              - incoming
              - outgoing
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageContact"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List connections or pending requests
      tags:
        - Connection
      x-audience: members
  /connections/{userId}:
    delete:
      operationId: removeConnection
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Remove a connection
      tags:
        - Connection
        - Driver
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    get:
      operationId: getContact
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contact"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the relation to a user
      tags:
        - Connection
      x-audience: members
  /connections/{userId}/accept:
    post:
      operationId: acceptConnection
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Accept a request
      tags:
        - Connection
        - Driver
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /connections/{userId}/decline:
    post:
      operationId: declineConnection
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Decline a request
      tags:
        - Connection
        - Driver
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /connections/{userId}/request:
    delete:
      operationId: cancelConnectionRequest
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Cancel a sent request
      tags:
        - Connection
        - Driver
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    put:
      operationId: requestConnection
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Send a request, or accept a crossed one
      tags:
        - Connection
        - Driver
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 100
        seconds: 86400
  /conversations:
    get:
      operationId: listConversations
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageConversationSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List conversations
      tags:
        - Conversation
      x-audience: members
  /conversations/{userId}/context:
    get:
      operationId: getConversationContext
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConversationContext"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the application that a conversation is about
      tags:
        - Application
      x-audience: members
  /conversations/{userId}/messages:
    get:
      operationId: listMessages
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            type: string
        - description: Return the messages before this sequence number; absent for the latest
          explode: false
          in: query
          name: before
          schema:
            description: Return the messages before this sequence number; absent for the latest
            format: int64
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 30
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessageHistory"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the messages exchanged with a user
      x-audience: members
  /countries:
    get:
      operationId: listCountries
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CountryList"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: List countries
      tags:
        - City
      x-audience: public
  /driver-search:
    get:
      operationId: searchDrivers
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
        - description: Each word must start a word of the name
          explode: false
          in: query
          name: query
          schema:
            description: Each word must start a word of the name
            maxLength: 200
            type: string
        - explode: false
          in: query
          name: cityId
          schema:
            format: int32
            minimum: 0
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageContact"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Find drivers by name and city
      tags:
        - Connection
      x-audience: drivers
      x-rate-limit:
        count: 120
        seconds: 60
  /driver-suggestions:
    get:
      operationId: listDriverSuggestions
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SuggestionList"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List drivers that the viewer may know
      tags:
        - Connection
      x-audience: drivers
  /drivers/{userId}:
    get:
      operationId: getDriverProfile
      parameters:
        - in: path
          name: userId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DriverProfile"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a driver's profile; an employer's first request counts as a view of the card
      tags:
        - Driver
      x-audience: members
  /feed:
    get:
      operationId: listFeed
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageFeedItem"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the posts of joined groups and the news of followed pages, newest first
      tags:
        - Feed
        - GroupPost
      x-audience: drivers
  /games:
    get:
      operationId: listGames
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GamePage"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the approved games, newest first
      tags:
        - Game
      x-audience: drivers
  /games/ws:
    get:
      description: The token goes in the Authorization header or in a first frame of type auth.
      operationId: connectGame
      responses:
        "101":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GameProtocol"
          description: The socket is open. The schema lists the payloads of its frames by type.
      summary: Open a WebSocket
  /games/{gameId}/lobby:
    get:
      operationId: getGameLobby
      parameters:
        - in: path
          name: gameId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GameLobby"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a game with its open matches and leaderboard
      tags:
        - GameLobby
      x-audience: drivers
  /games/{gameId}/matches:
    post:
      operationId: createMatch
      parameters:
        - in: path
          name: gameId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateMatchRequest"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MatchReference"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Open a match, to be joined with match:join
      tags:
        - MatchAction
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 600
  /group-posts/{postId}:
    delete:
      operationId: deleteGroupPost
      parameters:
        - in: path
          name: postId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete a post, as its author or the owner
      tags:
        - GroupPost
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    get:
      operationId: getGroupPost
      parameters:
        - in: path
          name: postId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupPost"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a post
      tags:
        - GroupPost
      x-audience: drivers
    put:
      operationId: updateGroupPost
      parameters:
        - in: path
          name: postId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GroupPostInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupPost"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit a post, as its author
      tags:
        - GroupPost
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /group-posts/{postId}/like:
    delete:
      operationId: unlikeGroupPost
      parameters:
        - in: path
          name: postId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Remove a like
      tags:
        - GroupPostLike
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    put:
      operationId: likeGroupPost
      parameters:
        - in: path
          name: postId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Like a post
      tags:
        - GroupPostLike
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /group-posts/{postId}/replies:
    get:
      operationId: listGroupReplies
      parameters:
        - in: path
          name: postId
          required: true
          schema:
            type: string
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageGroupReply"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List a post's replies
      tags:
        - GroupPost
      x-audience: drivers
    post:
      operationId: createGroupReply
      parameters:
        - in: path
          name: postId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateGroupReplyRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupReply"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Reply to a post
      tags:
        - GroupPost
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /group-replies/{replyId}:
    delete:
      operationId: deleteGroupReply
      parameters:
        - in: path
          name: replyId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete a reply, as its author or the owner
      tags:
        - GroupPost
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /group-suggestions:
    get:
      operationId: listGroupSuggestions
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupSuggestions"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List popular groups to join
      tags:
        - Group
      x-audience: drivers
  /groups:
    get:
      operationId: listGroups
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
        - explode: false
          in: query
          name: filter
          schema:
            default: all
            enum:
              - all
              - joined
              - nearby
              - global
            type: string
        - description: Words of the name or the city
          explode: false
          in: query
          name: query
          schema:
            description: Words of the name or the city
            maxLength: 1000
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageGroupSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List or search groups
      tags:
        - Group
      x-audience: drivers
    post:
      operationId: createGroup
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateGroupRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a group
      tags:
        - Group
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 3600
  /groups/{groupId}:
    get:
      operationId: getGroup
      parameters:
        - in: path
          name: groupId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a group
      tags:
        - Group
      x-audience: drivers
    put:
      operationId: updateGroup
      parameters:
        - in: path
          name: groupId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GroupInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit a group, as its owner
      tags:
        - Group
        - GroupPost
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /groups/{groupId}/members:
    get:
      operationId: listGroupMembers
      parameters:
        - in: path
          name: groupId
          required: true
          schema:
            type: string
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageGroupMember"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List a group's members
      tags:
        - Group
        - Connection
      x-audience: drivers
  /groups/{groupId}/members/{userId}:
    delete:
      operationId: removeGroupMember
      parameters:
        - in: path
          name: groupId
          required: true
          schema:
            type: string
        - in: path
          name: userId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Remove a member, as the owner
      tags:
        - Group
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /groups/{groupId}/membership:
    delete:
      operationId: leaveGroup
      parameters:
        - in: path
          name: groupId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Leave a group
      tags:
        - Group
        - GroupPost
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    put:
      operationId: joinGroup
      parameters:
        - in: path
          name: groupId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Join a group
      tags:
        - Group
        - GroupPost
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /groups/{groupId}/posts:
    get:
      operationId: listGroupPosts
      parameters:
        - in: path
          name: groupId
          required: true
          schema:
            type: string
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageGroupPost"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List a group's posts
      tags:
        - GroupPost
      x-audience: drivers
    post:
      operationId: createGroupPost
      parameters:
        - in: path
          name: groupId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateGroupPostRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GroupPost"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Post in a group
      tags:
        - GroupPost
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /hire-me-cards:
    get:
      operationId: listHireMeCards
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
        - explode: false
          in: query
          name: cityId
          schema:
            format: int32
            type: integer
        - explode: false
          in: query
          name: radiusKm
          schema:
            format: double
            maximum: 500
            minimum: 0
            type: number
        - description: Also matches the classes that imply it
          explode: false
          in: query
          name: licenceClass
          schema:
            description: Also matches the classes that imply it
            maxLength: 200
            type: string
        - explode: false
          in: query
          name: credential
          schema:
            maxLength: 200
            type: string
        - explode: false
          in: query
          name: jobType
          schema:
            $ref: "#/components/schemas/JobType"
        - explode: false
          in: query
          name: minYearsExperience
          schema:
            format: int64
            maximum: 70
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: availableBy
          schema:
            format: date
            type: string
        - explode: false
          in: query
          name: isVerified
          schema:
            type: boolean
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HireMeCardListingPage"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the active cards that the employer can see
      tags:
        - HireMeCard
      x-audience: employers
  /jobs:
    get:
      operationId: listJobs
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
        - explode: false
          in: query
          name: query
          schema:
            type: string
        - explode: false
          in: query
          name: cityId
          schema:
            format: int32
            type: integer
        - explode: false
          in: query
          name: radiusKm
          schema:
            format: double
            maximum: 250
            minimum: 0
            type: number
        - explode: false
          in: query
          name: jobTypes
          schema:
            items:
              $ref: "#/components/schemas/JobType"
            maxItems: 20
            type: array
        - explode: false
          in: query
          name: vehicleTypes
          schema:
            items:
              $ref: "#/components/schemas/VehicleType"
            maxItems: 20
            type: array
        - description: Needs currency and payPeriod
          explode: false
          in: query
          name: minPay
          schema:
            description: Needs currency and payPeriod
            format: int64
            maximum: 1000000000000
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: currency
          schema:
            type: string
        - explode: false
          in: query
          name: payPeriod
          schema:
            $ref: "#/components/schemas/PayPeriod"
        - explode: false
          in: query
          name: fitsLicence
          schema:
            type: boolean
        - description: Only the jobs of this business page
          explode: false
          in: query
          name: pageId
          schema:
            description: Only the jobs of this business page
            type: string
        - explode: false
          in: query
          name: sort
          schema:
            default: newest
            enum:
              - newest
              - nearest
              - pay
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JobSearchPage"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Search the open jobs
      tags:
        - Job
      x-audience: members
    post:
      operationId: createJob
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateJobRequest"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JobDetail"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create a job
      tags:
        - Job
      x-audience: employers
      x-max-body-bytes: 262144
      x-rate-limit:
        count: 200
        seconds: 3600
  /jobs/{jobId}:
    delete:
      operationId: deleteDraftJob
      parameters:
        - in: path
          name: jobId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete a draft
      tags:
        - OwnJob
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    get:
      operationId: getJob
      parameters:
        - in: path
          name: jobId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JobDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a job
      tags:
        - Job
        - Application
      x-audience: members
    put:
      operationId: updateJob
      parameters:
        - in: path
          name: jobId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/JobRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JobDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit, publish or reopen a job
      tags:
        - Job
      x-audience: employers
      x-max-body-bytes: 262144
      x-rate-limit:
        count: 120
        seconds: 60
  /jobs/{jobId}/applications:
    get:
      operationId: listApplicants
      parameters:
        - in: path
          name: jobId
          required: true
          schema:
            type: string
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
        - explode: false
          in: query
          name: status
          schema:
            $ref: "#/components/schemas/ApplicationStatus"
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageApplicant"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List a job's applicants
      tags:
        - Application
      x-audience: employers
    post:
      operationId: createApplication
      parameters:
        - in: path
          name: jobId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateApplicationRequest"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Application"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Apply to a job
      tags:
        - Application
        - Job
        - Connection
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 100
        seconds: 3600
  /jobs/{jobId}/close:
    post:
      operationId: closeJob
      parameters:
        - in: path
          name: jobId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CloseJobRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Close a job, and optionally tell the remaining applicants
      tags:
        - Application
        - Job
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /jobs/{jobId}/invitations/{driverId}:
    put:
      operationId: inviteDriver
      parameters:
        - in: path
          name: jobId
          required: true
          schema:
            type: string
        - in: path
          name: driverId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Invite a driver to apply
      tags:
        - Invitation
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /jobs/{jobId}/view:
    put:
      operationId: recordJobView
      parameters:
        - in: path
          name: jobId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Count the driver among a job's viewers
      tags:
        - OwnJob
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /licence-catalogue:
    get:
      operationId: getLicenceCatalogue
      parameters:
        - explode: false
          in: query
          name: cityId
          required: true
          schema:
            format: int32
            type: integer
        - description: A country code, EU or CA-ON. It overrides the jurisdiction of cityId.
          explode: false
          in: query
          name: jurisdiction
          schema:
            description: A country code, EU or CA-ON. It overrides the jurisdiction of cityId.
            maxLength: 5
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LicenceCatalogue"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the licence classes and credentials issued in a city or a jurisdiction
      tags:
        - LicenceCatalogue
      x-audience: signed_in
  /matches/{matchId}:
    get:
      operationId: getMatch
      parameters:
        - in: path
          name: matchId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MatchDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a match with its players and results
      tags:
        - Match
      x-audience: drivers
  /matches/{matchId}/invitations:
    post:
      operationId: inviteToMatch
      parameters:
        - in: path
          name: matchId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MatchInvitationRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Invite a connected driver
      tags:
        - MatchAction
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 600
  /matches/{matchId}/launch:
    post:
      operationId: launchGame
      parameters:
        - in: path
          name: matchId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LaunchGameRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GameLaunch"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the game's address with a match token
      tags:
        - MatchAction
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /matches/{matchId}/rematch:
    post:
      operationId: createRematch
      parameters:
        - in: path
          name: matchId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MatchReference"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the match that follows this one
      tags:
        - MatchAction
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 600
  /me:
    delete:
      operationId: deleteAccount
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete the account
      x-audience: signed_in
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    get:
      operationId: getCurrentUser
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CurrentUser"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the signed-in account
      tags:
        - CurrentUser
      x-audience: signed_in
    put:
      operationId: updateAccount
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AccountDetails"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CurrentUser"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Replace the employer's name, photo and city
      tags:
        - CurrentUser
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/applications:
    get:
      operationId: listOwnApplications
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageOwnApplication"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the driver's applications
      tags:
        - Application
      x-audience: drivers
  /me/applications/{applicationId}:
    get:
      operationId: getOwnApplication
      parameters:
        - in: path
          name: applicationId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnApplicationDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get one of the driver's applications with its timeline
      tags:
        - Application
      x-audience: drivers
  /me/contacts:
    post:
      operationId: addContact
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AddContactRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CurrentUser"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Add a second email address or phone number
      tags:
        - CurrentUser
      x-audience: signed_in
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/contacts/code:
    post:
      operationId: requestContactCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ContactCodeRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RequestCodeResponse"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Send a code to a second email address or phone number
      x-audience: signed_in
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 10
        seconds: 3600
  /me/cv:
    post:
      operationId: createCv
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CvDocument"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Render the driver's CV as self-contained HTML
      tags:
        - Cv
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/export:
    post:
      operationId: exportAccountData
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DataExport"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Export the account's data
      x-audience: signed_in
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 5
        seconds: 3600
  /me/hidden-businesses:
    get:
      operationId: getHiddenBusinesses
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HiddenBusinesses"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the businesses that cannot see the driver's cards
      tags:
        - HiddenBusiness
      x-audience: drivers
    put:
      operationId: updateHiddenBusinesses
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HiddenBusinessesRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Replace the businesses that cannot see the driver's cards
      tags:
        - HiddenBusiness
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/hire-me-cards:
    get:
      operationId: listOwnHireMeCards
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageOwnHireMeCard"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the driver's cards, newest first
      tags:
        - OwnHireMeCard
      x-audience: drivers
    post:
      operationId: createHireMeCard
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateHireMeCardRequest"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnHireMeCard"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Post a card and withdraw the previous one
      tags:
        - OwnHireMeCard
        - OwnProfile
        - HiddenBusiness
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 86400
  /me/hire-me-cards/{cardId}/renew:
    post:
      operationId: renewHireMeCard
      parameters:
        - in: path
          name: cardId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnHireMeCard"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Make an active or expired card last 30 days from now
      tags:
        - OwnHireMeCard
        - OwnProfile
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 86400
  /me/hire-me-cards/{cardId}/withdraw:
    post:
      operationId: withdrawHireMeCard
      parameters:
        - in: path
          name: cardId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Withdraw a card
      tags:
        - OwnHireMeCard
        - OwnProfile
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/inbox:
    get:
      operationId: getInboxCounts
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InboxCounts"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Count unread messages and connection requests
      tags:
        - Conversation
        - Connection
      x-audience: members
  /me/invitations/{driverId}:
    get:
      operationId: getInvitationState
      parameters:
        - in: path
          name: driverId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationState"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the employer's invitations to a driver
      tags:
        - Invitation
      x-audience: employers
  /me/job-alerts:
    get:
      operationId: listJobAlerts
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JobAlertList"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the driver's job alerts
      tags:
        - JobAlert
      x-audience: drivers
    post:
      operationId: createJobAlert
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/JobFilter"
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JobAlert"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create an alert from search filters
      tags:
        - JobAlert
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/job-alerts/{alertId}:
    delete:
      operationId: deleteJobAlert
      parameters:
        - in: path
          name: alertId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete an alert
      tags:
        - JobAlert
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/jobs:
    get:
      operationId: listOwnJobs
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
        - explode: false
          in: query
          name: status
          schema:
            $ref: "#/components/schemas/JobStatus"
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageOwnJob"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the employer's jobs
      tags:
        - OwnJob
        - Job
      x-audience: employers
  /me/jobs/{jobId}:
    get:
      operationId: getOwnJob
      parameters:
        - in: path
          name: jobId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnJob"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get one of the employer's jobs with its counts
      tags:
        - OwnJob
        - Job
      x-audience: employers
  /me/licence:
    get:
      operationId: getOwnLicence
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnLicence"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the driver's own licence
      tags:
        - OwnLicence
      x-audience: drivers
    put:
      operationId: updateLicence
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateLicenceRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Replace the licence and submit it for review
      tags:
        - OwnLicence
        - OwnProfile
        - CurrentUser
        - Job
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/pages:
    get:
      operationId: listOwnPages
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnPageList"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the employer's business pages
      tags:
        - BusinessPage
        - Job
      x-audience: employers
  /me/profile:
    get:
      operationId: getOwnProfile
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnProfile"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get the driver's own profile
      tags:
        - OwnProfile
      x-audience: drivers
    put:
      operationId: updateProfile
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateProfileRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Replace the driver's profile fields
      tags:
        - OwnProfile
        - CurrentUser
        - Job
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/public-link:
    delete:
      operationId: disablePublicLink
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Turn the public link off
      tags:
        - OwnProfile
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    put:
      operationId: enablePublicLink
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PublicLink"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Turn the public link on
      tags:
        - OwnProfile
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/push-settings:
    get:
      operationId: getPushSettings
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PushSettings"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the categories that are switched off
      tags:
        - PushSettings
      x-audience: members
    post:
      operationId: updatePushSetting
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdatePushSettingRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Switch a category on or off
      tags:
        - PushSettings
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/push-token:
    put:
      operationId: registerPushToken
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RegisterPushTokenRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Attach the phone's push token to the current session
      x-audience: signed_in
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/saved-jobs:
    get:
      operationId: listSavedJobs
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageJobSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the driver's saved jobs
      tags:
        - SavedJob
        - Job
      x-audience: drivers
  /me/saved-jobs/{jobId}:
    delete:
      operationId: unsaveJob
      parameters:
        - in: path
          name: jobId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Remove a saved job
      tags:
        - SavedJob
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    put:
      operationId: saveJob
      parameters:
        - in: path
          name: jobId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Save a job
      tags:
        - SavedJob
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/sessions:
    delete:
      operationId: revokeOtherSessions
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Sign out every other device
      tags:
        - Session
      x-audience: signed_in
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    get:
      operationId: listSessions
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeviceSessionList"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the signed-in devices
      tags:
        - Session
      x-audience: signed_in
  /me/sessions/{sessionId}:
    delete:
      operationId: revokeSession
      parameters:
        - in: path
          name: sessionId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Sign out one device
      tags:
        - Session
      x-audience: signed_in
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /me/work-entries/{entryId}:
    delete:
      operationId: deleteWorkEntry
      parameters:
        - in: path
          name: entryId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete a work entry
      tags:
        - OwnProfile
        - HiddenBusiness
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    put:
      operationId: saveWorkEntry
      parameters:
        - in: path
          name: entryId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WorkEntryRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Create or replace a work entry
      tags:
        - OwnProfile
        - HiddenBusiness
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /media:
    post:
      operationId: uploadMedia
      requestBody:
        content:
          multipart/form-data:
            encoding:
              file:
                contentType: application/octet-stream
              purpose:
                contentType: text/plain
            schema:
              properties:
                file:
                  contentEncoding: binary
                  contentMediaType: application/octet-stream
                  description: Required. JPEG, PNG or WebP of at most 10 MiB and 25 megapixels
                  format: binary
                  type: string
                purpose:
                  enum:
                    - avatar
                    - licence
                    - logo
                    - post
                    - message
                  type: string
              required:
                - purpose
              type: object
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UploadedMedia"
          description: Created
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Upload an image
      tags:
        - Media
      x-audience: signed_in
      x-max-body-bytes: 10502144
      x-rate-limit:
        count: 60
        seconds: 600
  /media/{id}:
    get:
      operationId: getMedia
      parameters:
        - in: path
          name: id
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            image/jpeg:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: OK
          headers:
            Cache-Control:
              schema:
                type: string
            Content-Type:
              schema:
                type: string
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Get an image as JPEG; a licence or message image needs a token
      tags:
        - Media
      x-audience: public
  /media/{id}/thumbnail:
    get:
      operationId: getMediaThumbnail
      parameters:
        - in: path
          name: id
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            image/jpeg:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: OK
          headers:
            Cache-Control:
              schema:
                type: string
            Content-Type:
              schema:
                type: string
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Get an image's thumbnail as JPEG, under the image's access rule
      tags:
        - Media
      x-audience: public
  /news-posts/{postId}:
    delete:
      operationId: deleteNewsPost
      parameters:
        - in: path
          name: postId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Delete a news post
      tags:
        - NewsPost
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    put:
      operationId: updateNewsPost
      parameters:
        - in: path
          name: postId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewsPostInput"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Edit a news post
      tags:
        - NewsPost
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /notifications:
    get:
      operationId: listNotifications
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageInboxNotification"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the inbox, newest first
      tags:
        - Notification
      x-audience: members
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Mark every notification as read
      tags:
        - Notification
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnreadNotificationCount"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Count the unread notifications
      tags:
        - Notification
      x-audience: members
  /notifications/{notificationId}/read:
    post:
      operationId: markNotificationRead
      parameters:
        - in: path
          name: notificationId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Mark a notification as read
      tags:
        - Notification
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /onboarding/driver:
    post:
      operationId: completeDriverOnboarding
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DriverOnboardingRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CurrentUser"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Finish a driver's onboarding
      tags:
        - CurrentUser
      x-audience: signed_in
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /onboarding/employer:
    post:
      operationId: completeEmployerOnboarding
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmployerOnboardingRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CurrentUser"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Finish an employer's onboarding
      tags:
        - CurrentUser
      x-audience: signed_in
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /profile-links/{slug}:
    get:
      operationId: getLinkedProfile
      parameters:
        - in: path
          name: slug
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProfileDetails"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Get the profile behind a public link
      tags:
        - Driver
      x-audience: public
  /reports:
    post:
      operationId: createReport
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateReportRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Report content to the moderators
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 3600
  /sfu/offers:
    post:
      operationId: negotiateMedia
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MediaOffer"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaAnswer"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Answer a WebRTC offer on the node of a media room
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 60
  /shortlist:
    get:
      operationId: listShortlist
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShortlistPage"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the drivers that the employer has starred
      tags:
        - Shortlist
      x-audience: employers
  /shortlist/{driverId}:
    delete:
      operationId: removeFromShortlist
      parameters:
        - in: path
          name: driverId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Remove a driver's star
      tags:
        - Shortlist
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
    put:
      operationId: addToShortlist
      parameters:
        - in: path
          name: driverId
          required: true
          schema:
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Star a driver
      tags:
        - Shortlist
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /shortlist/{driverId}/note:
    put:
      operationId: updateShortlistNote
      parameters:
        - in: path
          name: driverId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShortlistNoteRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Replace the private note on a starred driver
      tags:
        - Shortlist
      x-audience: employers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /streams:
    get:
      operationId: listLiveStreams
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageStreamSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the streams on air, newest first
      tags:
        - Stream
      x-audience: members
    post:
      operationId: createStream
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateStreamRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HostedStream"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Start a stream
      tags:
        - Stream
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 3600
  /streams/{streamId}:
    get:
      operationId: getStream
      parameters:
        - in: path
          name: streamId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StreamDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a stream and its playlist URL
      tags:
        - Stream
      x-audience: members
  /streams/{streamId}/end:
    post:
      operationId: endStream
      parameters:
        - in: path
          name: streamId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StreamState"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: End a stream, as its host
      tags:
        - Stream
      x-audience: drivers
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 120
        seconds: 60
  /streams/{streamId}/thumbnail:
    get:
      operationId: getStreamThumbnail
      parameters:
        - in: path
          name: streamId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            image/jpeg:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: OK
          headers:
            Cache-Control:
              schema:
                type: string
            Content-Type:
              schema:
                type: string
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      summary: Get the latest still of a stream on air
      x-audience: public
  /support/tickets:
    get:
      operationId: listTickets
      parameters:
        - description: nextCursor of the previous page
          explode: false
          in: query
          name: cursor
          schema:
            description: nextCursor of the previous page
            maxLength: 1024
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 20
            format: int64
            maximum: 100
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageTicketSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: List the account's support tickets, last changed first
      tags:
        - Ticket
      x-audience: members
    post:
      operationId: createTicket
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateTicketRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TicketDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Open a support ticket
      tags:
        - Ticket
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 10
        seconds: 3600
  /support/tickets/{ticketId}:
    get:
      operationId: getTicket
      parameters:
        - in: path
          name: ticketId
          required: true
          schema:
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TicketDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a support ticket with its replies
      tags:
        - Ticket
      x-audience: members
  /support/tickets/{ticketId}/replies:
    post:
      operationId: createTicketReply
      parameters:
        - in: path
          name: ticketId
          required: true
          schema:
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateTicketReplyRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Reply to a support ticket, which reopens it
      tags:
        - Ticket
      x-audience: members
      x-max-body-bytes: 131072
      x-rate-limit:
        count: 30
        seconds: 3600
  /traffic-rooms/{cityId}:
    get:
      operationId: getTrafficRoom
      parameters:
        - in: path
          name: cityId
          required: true
          schema:
            format: int32
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CallRoomSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      summary: Get a city's traffic room
      tags:
        - CallRoom
      x-audience: drivers
  /ws:
    get:
      description: The token goes in the Authorization header or in a first frame of type auth.
      operationId: connectRealtime
      responses:
        "101":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RealtimeProtocol"
          description: The socket is open. The schema lists the payloads of its frames by type.
      summary: Open a WebSocket
