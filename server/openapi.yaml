openapi: 3.0.3
info:
  title: Daytake API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /activities:
    post:
      operationId: logActivities
      tags:
      - activities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivityBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/code/request:
    post:
      operationId: requestCode
      description: A view that needs neither a session nor an entitlement.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequestRequest'
        required: true
      responses:
        '202':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/code/verify:
    post:
      operationId: verifyCode
      description: A view that needs neither a session nor an entitlement.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/passkey/request:
    post:
      operationId: startPasskeySignIn
      description: A view that needs neither a session nor an entitlement.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyChallenge'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/passkey/verify:
    post:
      operationId: verifyPasskey
      description: A view that needs neither a session nor an entitlement.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/session:
    delete:
      operationId: deleteSession
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /brand-check:
    post:
      operationId: runBrandCheck
      tags:
      - brand-check
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RunBrandCheckRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrandCheck'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /brand-guidelines:
    get:
      operationId: getBrandGuidelines
      tags:
      - brand-guidelines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrandGuidelines'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: saveBrandGuidelines
      tags:
      - brand-guidelines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BrandGuidelinesRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrandGuidelines'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /channels:
    get:
      operationId: listChannels
      tags:
      - channels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Channel'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /channels/instagram/cancel:
    post:
      operationId: cancelInstagramConnection
      tags:
      - channels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /channels/instagram/complete:
    post:
      operationId: completeInstagramConnection
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompleteConnectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /channels/instagram/connect:
    post:
      operationId: startInstagramConnection
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartConnectionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConnectionAttempt'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /channels/instagram/disconnect:
    post:
      operationId: disconnectInstagram
      tags:
      - channels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /deleted-takes:
    get:
      operationId: listDeletedTakes
      tags:
      - deleted-takes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletedTakes'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /entitlement:
    get:
      operationId: getEntitlement
      tags:
      - entitlement
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /passkeys:
    get:
      operationId: listPasskeys
      tags:
      - passkeys
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createPasskey
      tags:
      - passkeys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyRegistrationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /passkeys/{passkeyId}:
    delete:
      operationId: deletePasskey
      parameters:
      - in: path
        name: passkeyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passkeys
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /passkeys/challenge:
    post:
      operationId: startPasskeyRegistration
      tags:
      - passkeys
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyChallenge'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /posts:
    post:
      operationId: createPost
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePostRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /posts/{postId}/cancel:
    post:
      operationId: cancelPost
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /posts/{postId}/reschedule:
    post:
      operationId: reschedulePost
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReschedulePostRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /posts/{postId}/retry:
    post:
      operationId: retryPost
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /posts/cancel-scheduled:
    post:
      operationId: cancelScheduledPosts
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /posts/counts:
    get:
      operationId: getPostCounts
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostCounts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /posts/times:
    get:
      operationId: getPostTimes
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostTimes'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /products:
    get:
      operationId: getProducts
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /profile:
    get:
      operationId: getProfile
      description: A view whose `free_methods` need a session but no entitlement.
      tags:
      - profile
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileState'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createProfile
      description: A view whose `free_methods` need a session but no entitlement.
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OnboardingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateProfile
      description: A view whose `free_methods` need a session but no entitlement.
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /prompts:
    get:
      operationId: listPrompts
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: filter
        schema:
          enum:
          - all
          - hot
          - slow
          - saved
          type: string
          default: all
          minLength: 1
      tags:
      - prompts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPromptList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /prompts/{promptId}:
    get:
      operationId: getPrompt
      parameters:
      - in: path
        name: promptId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - prompts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prompt'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updatePrompt
      parameters:
      - in: path
        name: promptId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - prompts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPromptStatusRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prompt'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /prompts/generate:
    post:
      operationId: generatePrompts
      tags:
      - prompts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GenerationResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /purchases:
    post:
      operationId: verifyPurchase
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /queue:
    get:
      operationId: listQueue
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: section
        schema:
          enum:
          - failed
          - scheduled
          - drafts
          - posted
          type: string
          minLength: 1
      tags:
      - queue
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueuePage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /queue/{takeId}:
    get:
      operationId: getQueueItem
      parameters:
      - in: path
        name: takeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queue
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueueItemDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /store-notifications/app-store:
    post:
      operationId: receiveAppStoreNotification
      description: A view that needs neither a session nor an entitlement.
      tags:
      - store-notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppStoreNotificationRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /store-notifications/play-store:
    post:
      operationId: receivePlayStoreNotification
      description: A view that needs neither a session nor an entitlement.
      tags:
      - store-notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlayStoreNotificationRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /streak:
    get:
      operationId: getRecordingHistory
      tags:
      - streak
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordingHistory'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /takes:
    post:
      operationId: createTake
      tags:
      - takes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TakeCreationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Take'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /takes/{takeId}:
    get:
      operationId: getTake
      parameters:
      - in: path
        name: takeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - takes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Take'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateTake
      parameters:
      - in: path
        name: takeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - takes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTakeEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Take'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteTake
      parameters:
      - in: path
        name: takeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - takes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /takes/{takeId}/brand-check:
    get:
      operationId: getBrandCheck
      parameters:
      - in: path
        name: takeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - takes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrandCheckState'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /takes/{takeId}/media:
    delete:
      operationId: deleteTakeMedia
      parameters:
      - in: path
        name: takeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - takes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /takes/{takeId}/transcribe:
    post:
      operationId: transcribeTake
      description: Wait up to 25 s for the result. If it is still "processing", an
        event follows.
      parameters:
      - in: path
        name: takeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - takes
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/TranscribeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcription'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /takes/{takeId}/transcript:
    get:
      operationId: getTranscript
      parameters:
      - in: path
        name: takeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - takes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcription'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /takes/{takeId}/upload:
    post:
      operationId: startUpload
      parameters:
      - in: path
        name: takeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - takes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UploadStartRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadState'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /takes/{takeId}/upload/complete:
    post:
      operationId: completeUpload
      parameters:
      - in: path
        name: takeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - takes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TakeSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /timezones:
    get:
      operationId: listTimezones
      tags:
      - timezones
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Timezone'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /topics:
    get:
      operationId: listTopics
      description: A view whose `free_methods` need a session but no entitlement.
      tags:
      - topics
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Topic'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTopic
      description: A view whose `free_methods` need a session but no entitlement.
      tags:
      - topics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TopicCreationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Topic'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /topics/{topicId}:
    delete:
      operationId: deleteTopic
      parameters:
      - in: path
        name: topicId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - topics
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /topics/suggestions:
    post:
      operationId: suggestTopics
      tags:
      - topics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NicheRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TopicSuggestions'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    ActivityBatchRequest:
      type: object
      properties:
        activities:
          type: array
          items:
            $ref: '#/components/schemas/ActivityRequest'
          maxItems: 100
      required:
      - activities
    ActivityRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - prompt_shown
          type: string
        refId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
      required:
      - at
      - id
      - kind
      - refId
    AppStoreNotificationRequest:
      type: object
      properties:
        signedPayload:
          type: string
          minLength: 1
      required:
      - signedPayload
    BrandCheck:
      type: object
      properties:
        id:
          type: string
          format: uuid
        takeId:
          type: string
          format: uuid
        score:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
          description: Null if nothing could be checked.
        flags:
          type: array
          items:
            $ref: '#/components/schemas/BrandFlag'
        checkedGuidelineCount:
          type: integer
        uncheckedGuidelines:
          type: array
          items:
            type: string
        checkedText:
          type: string
          description: The checked words, joined by spaces.
        guidelinesUpdatedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
      required:
      - checkedGuidelineCount
      - checkedText
      - createdAt
      - flags
      - guidelinesUpdatedAt
      - id
      - score
      - takeId
      - uncheckedGuidelines
    BrandCheckState:
      type: object
      properties:
        check:
          allOf:
          - $ref: '#/components/schemas/BrandCheck'
          nullable: true
      required:
      - check
    BrandFlag:
      type: object
      properties:
        phrase:
          type: string
        guideline:
          type: string
        suggestion:
          type: string
        startMs:
          type: integer
          nullable: true
          description: Null if `phrase` is required and was not said.
        endMs:
          type: integer
          nullable: true
      required:
      - endMs
      - guideline
      - phrase
      - startMs
      - suggestion
    BrandGuidelines:
      type: object
      properties:
        text:
          type: string
          maxLength: 5000
        updatedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        ruleCount:
          type: integer
          readOnly: true
      required:
      - ruleCount
      - text
      - updatedAt
    BrandGuidelinesRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 5000
      required:
      - text
    CalendarPost:
      type: object
      properties:
        takeId:
          type: string
          format: uuid
        status:
          enum:
          - draft
          - scheduled
          - posting
          - posted
          - failed
          - cancelled
          type: string
        scheduledAt:
          type: string
          format: date-time
      required:
      - scheduledAt
      - status
      - takeId
    CaptionPageRequest:
      type: object
      properties:
        fontScale:
          type: number
          format: double
          maximum: 1
          minimum: 0.01
        lines:
          type: array
          items:
            type: array
            items:
              $ref: '#/components/schemas/CaptionWordRequest'
            maxItems: 6
            minItems: 1
          maxItems: 2
          minItems: 1
      required:
      - fontScale
      - lines
    CaptionWordRequest:
      type: object
      description: A word as it is displayed, and the interval in which it is highlighted.
      properties:
        startMs:
          type: integer
          maximum: 185000
          minimum: 0
        endMs:
          type: integer
          maximum: 185000
          minimum: 0
        text:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - endMs
      - startMs
      - text
    Channel:
      type: object
      properties:
        id:
          type: string
          format: uuid
        platform:
          enum:
          - instagram
          type: string
        state:
          enum:
          - disconnected
          - connecting
          - connected
          - error
          type: string
        handle:
          type: string
          readOnly: true
          nullable: true
          description: Without the @.
        errorCode:
          enum:
          - cancelled
          - abandoned
          - denied
          - missing_permissions
          - personal_account
          - several_accounts
          - unavailable
          - revoked
          - null
          type: string
          readOnly: true
          nullable: true
        lastError:
          type: string
          readOnly: true
          nullable: true
      required:
      - errorCode
      - handle
      - id
      - lastError
      - platform
      - state
    CodeRequestRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    CodeVerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - email
    CompleteConnectionRequest:
      type: object
      properties:
        result:
          type: string
          minLength: 1
          description: The `result` parameter of the return link.
          maxLength: 4000
      required:
      - result
    ConnectionAttempt:
      type: object
      properties:
        authorizationUrl:
          type: string
        returnUrl:
          type: string
      required:
      - authorizationUrl
      - returnUrl
    CreatePostRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        takeId:
          type: string
          format: uuid
        channelIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        caption:
          type: string
        scheduledAt:
          type: string
          format: date-time
        suggested:
          type: boolean
      required:
      - caption
      - channelIds
      - id
      - scheduledAt
      - suggested
      - takeId
    DeletedTakes:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          description: Latest deletion first.
      required:
      - ids
    Entitlement:
      type: object
      properties:
        active:
          type: boolean
        status:
          enum:
          - none
          - pending
          - active
          - grace_period
          - billing_retry
          - paused
          - expired
          - revoked
          type: string
        store:
          enum:
          - app_store
          - play_store
          - null
          type: string
          nullable: true
        productId:
          type: string
          nullable: true
        renewalProductId:
          type: string
          nullable: true
          description: The product of the next renewal. Null when renewal is off.
        expiresAt:
          type: string
          format: date-time
          nullable: true
        checkedAt:
          type: string
          format: date-time
          description: The server's time at this response.
      required:
      - active
      - checkedAt
      - expiresAt
      - productId
      - renewalProductId
      - status
      - store
    GenerationResult:
      type: object
      properties:
        hotCount:
          type: integer
        slowCount:
          type: integer
      required:
      - hotCount
      - slowCount
    NewTopicRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 2
          maxLength: 40
        source:
          enum:
          - suggested
          - custom
          type: string
      required:
      - label
      - source
    NicheRequest:
      type: object
      properties:
        niche:
          type: string
          minLength: 2
          maxLength: 60
      required:
      - niche
    OnboardingRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 60
        niche:
          type: string
          minLength: 2
          maxLength: 60
        experienceNotes:
          type: string
          maxLength: 2000
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        topics:
          type: array
          items:
            $ref: '#/components/schemas/NewTopicRequest'
          maxItems: 30
      required:
      - displayName
      - experienceNotes
      - niche
      - timezone
      - topics
    PaginatedPromptList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Prompt'
        nextCursor:
          type: string
          nullable: true
    Passkey:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - createdAt
      - id
      - lastUsedAt
      - name
    PasskeyChallenge:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        options:
          type: object
          additionalProperties: {}
          description: WebAuthn options in their JSON form.
      required:
      - challengeId
      - options
    PasskeyRegistrationRequest:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        credential:
          type: object
          additionalProperties: {}
          description: A WebAuthn credential in its JSON form.
        name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - challengeId
      - credential
      - name
    PasskeyVerificationRequest:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        credential:
          type: object
          additionalProperties: {}
          description: A WebAuthn credential in its JSON form.
      required:
      - challengeId
      - credential
    PatchedProfileUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 60
        niche:
          type: string
          minLength: 2
          maxLength: 60
        experienceNotes:
          type: string
          maxLength: 2000
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        reminderTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
    PatchedPromptStatusRequest:
      type: object
      properties:
        status:
          enum:
          - new
          - saved
          - dismissed
          type: string
    PatchedTakeEditRequest:
      type: object
      description: Fields are optional here, because `partial=True` would also accept
        incomplete words.
      properties:
        transcript:
          type: array
          items:
            $ref: '#/components/schemas/WordRequest'
          maxItems: 2000
        cuts:
          type: array
          items:
            $ref: '#/components/schemas/RangeRequest'
          maxItems: 1000
        captionsOn:
          type: boolean
        captionStyle:
          enum:
          - clean
          - bold
          - boxed
          type: string
        coverTimeMs:
          type: integer
          maximum: 185000
          minimum: 0
    PlayStoreNotificationRequest:
      type: object
      properties:
        message:
          $ref: '#/components/schemas/PubSubMessageRequest'
      required:
      - message
    Post:
      type: object
      properties:
        id:
          type: string
          format: uuid
        takeId:
          type: string
          format: uuid
        channelIds:
          type: array
          items:
            type: string
            format: uuid
        caption:
          type: string
        scheduledAt:
          type: string
          format: date-time
        suggested:
          type: boolean
        status:
          enum:
          - draft
          - scheduled
          - posting
          - posted
          - failed
          - cancelled
          type: string
        postedAt:
          type: string
          format: date-time
          nullable: true
        externalId:
          type: string
          readOnly: true
          nullable: true
        permalink:
          type: string
          readOnly: true
          nullable: true
        errorCode:
          enum:
          - reconnect_channel
          - time_passed
          - missed_time
          - render_failed
          - timed_out
          - unavailable
          - unconfirmed
          - quota_exceeded
          - video_rejected
          - cover_rejected
          - caption_rejected
          - account_restricted
          - suspected_spam
          - null
          type: string
          readOnly: true
          nullable: true
        error:
          type: string
          readOnly: true
          nullable: true
      required:
      - caption
      - channelIds
      - error
      - errorCode
      - externalId
      - id
      - permalink
      - postedAt
      - scheduledAt
      - status
      - suggested
      - takeId
    PostCounts:
      type: object
      properties:
        failedCount:
          type: integer
        scheduledCount:
          type: integer
      required:
      - failedCount
      - scheduledCount
    PostTimes:
      type: object
      properties:
        timezone:
          type: string
        publishedCounts:
          type: array
          items:
            type: array
            items:
              type: integer
          description: Posted posts by [weekday][hour] in `timezone`. Weekday 0 is
            Sunday.
        calendarPosts:
          type: array
          items:
            $ref: '#/components/schemas/CalendarPost'
          description: Posts that are not failed or cancelled, from two days ago onwards.
      required:
      - calendarPosts
      - publishedCounts
      - timezone
    ProductList:
      type: object
      properties:
        productIds:
          type: array
          items:
            type: string
      required:
      - productIds
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          readOnly: true
        niche:
          type: string
          readOnly: true
        experienceNotes:
          type: string
          readOnly: true
        reminderTime:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          readOnly: true
          nullable: true
        timezone:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - displayName
      - experienceNotes
      - id
      - niche
      - reminderTime
      - timezone
    ProfileState:
      type: object
      properties:
        profile:
          allOf:
          - $ref: '#/components/schemas/Profile'
          nullable: true
          description: Null until onboarding is finished.
      required:
      - profile
    Prompt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - hot
          - slow
          type: string
        question:
          type: string
        talkingPoints:
          type: array
          items:
            type: string
        topicId:
          type: string
          format: uuid
          nullable: true
        topicLabel:
          type: string
          description: Empty if no topic matches.
        sourceKind:
          enum:
          - comments
          - feed
          - notes
          - topic
          - take
          type: string
        context:
          type: string
          description: One line on the angle or the note behind the question.
        sourceSummary:
          type: string
          nullable: true
          readOnly: true
          description: Where a Hot Take was asked.
        reason:
          type: string
          description: Why the prompt was picked.
        rank:
          type: integer
          description: The Feed lists the highest rank first.
        status:
          enum:
          - new
          - saved
          - dismissed
          - used
          type: string
        askedAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - askedAt
      - context
      - createdAt
      - expiresAt
      - id
      - question
      - rank
      - reason
      - sourceKind
      - sourceSummary
      - status
      - talkingPoints
      - topicId
      - topicLabel
      - type
    PubSubMessageRequest:
      type: object
      properties:
        data:
          type: string
          minLength: 1
      required:
      - data
    PurchaseRequest:
      type: object
      properties:
        store:
          enum:
          - app_store
          - play_store
          type: string
        purchaseId:
          type: string
          minLength: 1
          description: Apple's transaction identifier or Google's purchase token.
          maxLength: 1024
      required:
      - purchaseId
      - store
    QueueItem:
      type: object
      properties:
        takeId:
          type: string
          format: uuid
        section:
          enum:
          - failed
          - scheduled
          - drafts
          - posted
          type: string
        question:
          type: string
        durationSec:
          type: number
          format: double
        createdAt:
          type: string
          format: date-time
        mediaStatus:
          enum:
          - none
          - uploading
          - rendering
          - rendered
          - failed
          type: string
        mediaError:
          type: string
          readOnly: true
          nullable: true
        coverUrl:
          type: string
          nullable: true
          readOnly: true
        post:
          allOf:
          - $ref: '#/components/schemas/Post'
          nullable: true
          description: Never a cancelled post.
      required:
      - coverUrl
      - createdAt
      - durationSec
      - mediaError
      - mediaStatus
      - post
      - question
      - section
      - takeId
    QueueItemDetail:
      type: object
      properties:
        takeId:
          type: string
          format: uuid
        section:
          enum:
          - failed
          - scheduled
          - drafts
          - posted
          type: string
        question:
          type: string
        durationSec:
          type: number
          format: double
        createdAt:
          type: string
          format: date-time
        mediaStatus:
          enum:
          - none
          - uploading
          - rendering
          - rendered
          - failed
          type: string
        mediaError:
          type: string
          readOnly: true
          nullable: true
        coverUrl:
          type: string
          nullable: true
          readOnly: true
        post:
          allOf:
          - $ref: '#/components/schemas/Post'
          nullable: true
          description: Never a cancelled post.
        videoUrl:
          type: string
          nullable: true
          readOnly: true
        history:
          type: array
          items:
            $ref: '#/components/schemas/StatusChange'
          description: Of all the take's posts, oldest first.
        lastCaption:
          type: string
          nullable: true
          description: Of the take's newest post, even a cancelled one.
      required:
      - coverUrl
      - createdAt
      - durationSec
      - history
      - lastCaption
      - mediaError
      - mediaStatus
      - post
      - question
      - section
      - takeId
      - videoUrl
    QueuePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueueItem'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Range:
      type: object
      properties:
        startMs:
          type: integer
          maximum: 185000
          minimum: 0
        endMs:
          type: integer
          maximum: 185000
          minimum: 0
      required:
      - endMs
      - startMs
    RangeRequest:
      type: object
      properties:
        startMs:
          type: integer
          maximum: 185000
          minimum: 0
        endMs:
          type: integer
          maximum: 185000
          minimum: 0
      required:
      - endMs
      - startMs
    RecordingHistory:
      type: object
      properties:
        timezone:
          type: string
        recordedDays:
          type: array
          items:
            type: string
            format: date
          description: The days with a take, in `timezone`.
      required:
      - recordedDays
      - timezone
    ReschedulePostRequest:
      type: object
      properties:
        scheduledAt:
          type: string
          format: date-time
        suggested:
          type: boolean
        caption:
          type: string
      required:
      - scheduledAt
      - suggested
    RunBrandCheckRequest:
      type: object
      properties:
        takeId:
          type: string
          format: uuid
        words:
          type: array
          items:
            $ref: '#/components/schemas/WordRequest'
          description: 'The words that will be posted: spelling fixes applied, cut
            words left out.'
          maxItems: 2000
          minItems: 1
      required:
      - takeId
      - words
    Session:
      type: object
      properties:
        token:
          type: string
        userId:
          type: string
          format: uuid
        email:
          type: string
      required:
      - email
      - token
      - userId
    StartConnectionRequest:
      type: object
      properties:
        returnUrl:
          type: string
          minLength: 1
          description: One of INSTAGRAM_RETURN_URLS. Defaults to the first.
    StatusChange:
      type: object
      properties:
        status:
          enum:
          - draft
          - scheduled
          - posting
          - posted
          - failed
          - cancelled
          type: string
        at:
          type: string
          format: date-time
        scheduledAt:
          type: string
          format: date-time
        errorCode:
          enum:
          - reconnect_channel
          - time_passed
          - missed_time
          - render_failed
          - timed_out
          - unavailable
          - unconfirmed
          - quota_exceeded
          - video_rejected
          - cover_rejected
          - caption_rejected
          - account_restricted
          - suspected_spam
          - null
          type: string
          readOnly: true
          nullable: true
        error:
          type: string
          readOnly: true
          nullable: true
      required:
      - at
      - error
      - errorCode
      - scheduledAt
      - status
    Take:
      type: object
      description: A take without its edit, for lists.
      properties:
        id:
          type: string
          format: uuid
        promptId:
          type: string
          format: uuid
          nullable: true
        question:
          type: string
        durationSec:
          type: number
          format: double
        status:
          enum:
          - recorded
          - processing
          - ready
          - failed
          type: string
        createdAt:
          type: string
          format: date-time
        mediaStatus:
          enum:
          - none
          - uploading
          - rendering
          - rendered
          - failed
          type: string
        mediaError:
          type: string
        remoteKey:
          type: string
          nullable: true
          readOnly: true
        coverUrl:
          type: string
          nullable: true
          readOnly: true
        videoUrl:
          type: string
          nullable: true
          readOnly: true
        transcript:
          type: array
          items:
            $ref: '#/components/schemas/Word'
        cuts:
          type: array
          items:
            $ref: '#/components/schemas/Range'
        captionsOn:
          type: boolean
        captionStyle:
          enum:
          - clean
          - bold
          - boxed
          type: string
        coverTimeMs:
          type: integer
      required:
      - captionStyle
      - captionsOn
      - coverTimeMs
      - coverUrl
      - createdAt
      - cuts
      - durationSec
      - id
      - mediaError
      - mediaStatus
      - promptId
      - question
      - remoteKey
      - status
      - transcript
      - videoUrl
    TakeCreationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        promptId:
          type: string
          format: uuid
          nullable: true
        question:
          type: string
          maxLength: 300
        durationSec:
          type: number
          format: double
          maximum: 185
          minimum: 0
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - durationSec
      - id
      - promptId
      - question
    TakeSummary:
      type: object
      description: A take without its edit, for lists.
      properties:
        id:
          type: string
          format: uuid
        promptId:
          type: string
          format: uuid
          nullable: true
        question:
          type: string
        durationSec:
          type: number
          format: double
        status:
          enum:
          - recorded
          - processing
          - ready
          - failed
          type: string
        createdAt:
          type: string
          format: date-time
        mediaStatus:
          enum:
          - none
          - uploading
          - rendering
          - rendered
          - failed
          type: string
        mediaError:
          type: string
        remoteKey:
          type: string
          nullable: true
          readOnly: true
        coverUrl:
          type: string
          nullable: true
          readOnly: true
        videoUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - coverUrl
      - createdAt
      - durationSec
      - id
      - mediaError
      - mediaStatus
      - promptId
      - question
      - remoteKey
      - status
      - videoUrl
    Timezone:
      type: object
      properties:
        name:
          type: string
        country:
          type: string
      required:
      - country
      - name
    Topic:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        profileId:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          readOnly: true
        source:
          enum:
          - suggested
          - custom
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - label
      - profileId
      - source
    TopicCreationRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 2
          maxLength: 40
        source:
          enum:
          - suggested
          - custom
          type: string
        id:
          type: string
          format: uuid
      required:
      - id
      - label
      - source
    TopicSuggestions:
      type: object
      properties:
        niches:
          type: array
          items:
            type: string
          description: Matched niches; empty for the general topics.
        labels:
          type: array
          items:
            type: string
      required:
      - labels
      - niches
    TranscribeRequest:
      type: object
      properties:
        audio:
          type: string
          format: binary
          description: M4A or WAV, up to 185 s and 40 MB.
      required:
      - audio
    Transcription:
      type: object
      properties:
        status:
          enum:
          - recorded
          - processing
          - ready
          - failed
          type: string
        words:
          type: array
          items:
            $ref: '#/components/schemas/Word'
        silences:
          type: array
          items:
            $ref: '#/components/schemas/Range'
          description: Dead air of 200 ms or more.
        levels:
          type: array
          items:
            type: integer
            maximum: 100
            minimum: 0
          description: Waveform heights, one per 100 ms.
      required:
      - levels
      - silences
      - status
      - words
    UploadStartRequest:
      type: object
      description: The exported file. Times refer to that file, after cuts.
      properties:
        exportId:
          type: string
          format: uuid
        sizeBytes:
          type: integer
          minimum: 1
        captionStyle:
          enum:
          - clean
          - bold
          - boxed
          type: string
        captionPages:
          type: array
          items:
            $ref: '#/components/schemas/CaptionPageRequest'
          maxItems: 2000
        coverTimeMs:
          type: integer
          maximum: 185000
          minimum: 0
      required:
      - captionPages
      - captionStyle
      - coverTimeMs
      - exportId
      - sizeBytes
    UploadState:
      type: object
      properties:
        take:
          $ref: '#/components/schemas/TakeSummary'
        target:
          allOf:
          - $ref: '#/components/schemas/UploadTarget'
          nullable: true
          description: Send the file here with PUT. Null if the server has it.
      required:
      - take
      - target
    UploadTarget:
      type: object
      properties:
        url:
          type: string
          format: uri
        contentType:
          type: string
      required:
      - contentType
      - url
    Word:
      type: object
      properties:
        startMs:
          type: integer
          maximum: 185000
          minimum: 0
        endMs:
          type: integer
          maximum: 185000
          minimum: 0
        text:
          type: string
          maxLength: 200
        filler:
          type: boolean
      required:
      - endMs
      - filler
      - startMs
      - text
    WordRequest:
      type: object
      properties:
        startMs:
          type: integer
          maximum: 185000
          minimum: 0
        endMs:
          type: integer
          maximum: 185000
          minimum: 0
        text:
          type: string
          maxLength: 200
        filler:
          type: boolean
      required:
      - endMs
      - filler
      - startMs
      - text
    ErrorBody:
      type: object
      required:
      - code
      - message
      - fieldErrors
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: '401: signed out. 403: no entitlement. 404: not this account''s.'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
