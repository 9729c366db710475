openapi: 3.0.3
info:
  title: Daytake API
  version: 1.0.0
paths:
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
  /health:
    get:
      operationId: getHealth
      description: A view that needs neither a session nor an entitlement.
      tags:
      - health
      responses:
        '204':
          description: No response body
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
    PatchedPromptStatusRequest:
      type: object
      properties:
        status:
          enum:
          - new
          - saved
          - dismissed
          type: string
    PlayStoreNotificationRequest:
      type: object
      properties:
        message:
          $ref: '#/components/schemas/PubSubMessageRequest'
      required:
      - message
    ProductList:
      type: object
      properties:
        productIds:
          type: array
          items:
            type: string
      required:
      - productIds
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
