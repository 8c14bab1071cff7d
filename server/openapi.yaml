openapi: 3.0.3
info:
  title: Daybraid API
  version: 0.1.0
  description: |
    Signs phones in to Google, relays their changes to Google Calendar and Google Tasks, and drafts
    items from a sentence. A response to an authenticated request may carry a renewed session token
    in the `X-Session-Token` header, which replaces the previous one.
security:
  - session: []
paths:
  /health/live:
    get:
      operationId: getLiveness
      summary: Reports that the process is running.
      security: []
      responses:
        '204': { description: The process is running. }
  /health/ready:
    get:
      operationId: getReadiness
      summary: Reports whether PostgreSQL is reachable.
      security: []
      responses:
        '204': { description: The server can serve requests. }
        default: { $ref: '#/components/responses/Error' }
  /oauth/google/authorize:
    get:
      operationId: startGoogleConsent
      summary: Redirects to Google's consent page.
      security: []
      parameters:
        - {
            name: redirect_uri,
            in: query,
            required: true,
            schema: { type: string, maxLength: 512 },
          }
        - { name: state, in: query, required: true, schema: { type: string, maxLength: 256 } }
        - name: code_challenge
          in: query
          required: true
          schema: { type: string, pattern: '^[A-Za-z0-9_-]{43}$' }
        - name: code_challenge_method
          in: query
          required: true
          schema: { type: string, enum: [S256] }
        - { name: login_hint, in: query, schema: { type: string, maxLength: 320 } }
      responses:
        '302': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Error' }
  /oauth/google/callback:
    get:
      operationId: finishGoogleConsent
      summary: Redirects to the app with `state` and either a sealed `code` or `error`.
      security: []
      parameters:
        - { name: state, in: query, required: true, schema: { type: string, maxLength: 4096 } }
        - { name: code, in: query, schema: { type: string, maxLength: 2048 } }
        - { name: error, in: query, schema: { type: string, maxLength: 256 } }
      responses:
        '302': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Error' }
  /accounts/google:
    post:
      operationId: connectGoogleAccount
      summary: Exchanges a sealed code and adds the account to the session.
      description: Without a valid session token, a new session is created.
      security: [{ session: [] }, {}]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConnectRequest' }
      responses:
        '200':
          description: The connected account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConnectResponse' }
        default: { $ref: '#/components/responses/Error' }
  /accounts/{accountId}:
    delete:
      operationId: disconnectAccount
      summary: Deletes this session's refresh token for the account. No access is revoked in Google.
      parameters:
        - name: accountId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/AccountId' }
      responses:
        '204': { description: The session no longer holds the account. }
        default: { $ref: '#/components/responses/Error' }
  /session:
    delete:
      operationId: signOut
      summary: Revokes the session and deletes its refresh tokens. No access is revoked in Google.
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    post:
      operationId: syncAccount
      summary: Returns one page of changes for each requested source of an account.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: The changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResponse' }
        default: { $ref: '#/components/responses/Error' }
  /events/range:
    post:
      operationId: listEventsInRange
      summary: Lists all events of the given calendars in a range of at most 62 days.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventRangeRequest' }
      responses:
        '200':
          description: The events of each calendar.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventRangeResponse' }
        default: { $ref: '#/components/responses/Error' }
  /ops:
    post:
      operationId: applyOperations
      summary: Applies creates, updates and deletes. Each operation can be sent again safely.
      description: Operations run concurrently, so a request holds at most one for each item.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OperationsRequest' }
      responses:
        '200':
          description: One result for each operation, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperationsResponse' }
        default: { $ref: '#/components/responses/Error' }
  /groups:
    get:
      operationId: listGroups
      summary: Lists the groups that the session can see, tombstones included.
      responses:
        '200': { $ref: '#/components/responses/Groups' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveGroups
      summary: Creates or updates groups, then lists them as `GET /groups` does.
      description: |
        A change is ignored when the group is deleted, has a later `updatedAt`, or exists and is not
        visible to the session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaveGroupsRequest' }
      responses:
        '200': { $ref: '#/components/responses/Groups' }
        default: { $ref: '#/components/responses/Error' }
  /drafts:
    post:
      operationId: createDraft
      summary: Turns a sentence into a draft event or task.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DraftRequest' }
      responses:
        '200':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Draft' }
        default: { $ref: '#/components/responses/Error' }
  /imports/preview:
    post:
      operationId: previewImport
      summary: Parses an iCalendar file of at most 5 MB and 2,000 events. Nothing is stored.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file, timezone]
              properties:
                file: { type: string, format: binary }
                timezone: { type: string, description: IANA zone for floating times. }
      responses:
        '200':
          description: The file's events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Error' }
  /imports:
    post:
      operationId: importEvents
      summary: Adds previewed events to a calendar. Repeating the request duplicates nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportRequest' }
      responses:
        '200':
          description: One result for each event, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResponse' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Redirect:
      description: A redirect.
      headers:
        Location: { required: true, schema: { type: string } }
    Groups:
      description: The groups that the session can see.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/GroupList' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
    ErrorCode:
      type: string
      description: |
        `session_invalid` and `account_needs_reauth` have status 401. The second also answers for an
        account that the session does not hold. The message of `file_invalid` is written for users.
      enum:
        - request_invalid
        - code_invalid
        - file_invalid
        - session_invalid
        - account_needs_reauth
        - consent_incomplete
        - not_found
        - account_limit_reached
        - account_mismatch
        - request_too_large
        - rate_limited
        - upstream_unavailable
        - internal
    AccountId: { type: string, pattern: '^[0-9a-f]{32}$' }
    SourceId:
      type: string
      minLength: 1
      maxLength: 1024
      description: Opaque, unique across accounts, and the same on every phone.
    Uuid:
      type: string
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    PlainDate: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$' }
    Priority: { type: integer, minimum: 0, maximum: 3 }
    ConnectRequest:
      type: object
      additionalProperties: false
      required: [code, codeVerifier]
      properties:
        code: { type: string, maxLength: 4096 }
        codeVerifier: { type: string, minLength: 43, maxLength: 128 }
        expectedAccountId: { $ref: '#/components/schemas/AccountId' }
    ConnectResponse:
      type: object
      required: [accountId, email, hasHostedDomain, sessionToken, isNewSession]
      properties:
        accountId: { $ref: '#/components/schemas/AccountId' }
        email: { type: string }
        hasHostedDomain: { type: boolean }
        sessionToken: { type: string }
        isNewSession: { type: boolean }
    SourceKind: { type: string, enum: [calendar, tasklist] }
    Source:
      type: object
      required: [id, kind, remoteId, title, isWritable, isDefault, isOwned, isVisibleByDefault]
      properties:
        id: { $ref: '#/components/schemas/SourceId' }
        kind: { $ref: '#/components/schemas/SourceKind' }
        remoteId: { type: string }
        title: { type: string }
        isWritable: { type: boolean }
        isDefault: { type: boolean, description: The primary calendar or the default task list. }
        isOwned: { type: boolean, description: False for a colleague's or a subscribed calendar. }
        isVisibleByDefault: { type: boolean }
    EventTime:
      type: object
      additionalProperties: false
      required: [allDay, start, end, timezone]
      description: '`start` and `end` are plain dates when `allDay`, else RFC 3339. `end` is exclusive.'
      properties:
        allDay: { type: boolean }
        start: { type: string, maxLength: 40 }
        end: { type: string, maxLength: 40 }
        timezone: { type: string, maxLength: 64, description: 'IANA zone, or empty.' }
    Reply: { type: string, enum: [needsAction, accepted, tentative, declined] }
    Guest:
      type: object
      required: [email, name, reply, isOrganizer, isSelf]
      properties:
        email: { type: string }
        name: { type: string }
        reply: { $ref: '#/components/schemas/Reply' }
        isOrganizer: { type: boolean }
        isSelf: { type: boolean }
    ReadOnlyReason:
      type: string
      enum: [read_only_calendar, not_organizer, birthday, from_gmail, locked]
    RemoteEvent:
      type: object
      description: Optional fields are absent when empty or false.
      required: [remoteId, etag, title, time, iCalUID, priority, updatedAt]
      properties:
        remoteId: { type: string }
        etag: { type: string }
        title: { type: string }
        notes: { type: string, description: May be HTML. }
        time: { $ref: '#/components/schemas/EventTime' }
        location: { type: string }
        conferenceUrl: { type: string }
        webUrl: { type: string }
        iCalUID: { type: string }
        seriesId: { type: string }
        originalStart: { type: string, description: 'UTC instant or plain date of the occurrence.' }
        isFree: { type: boolean }
        isWithheld: { type: boolean, description: Google withholds the details. }
        guests: { type: array, items: { $ref: '#/components/schemas/Guest' } }
        reply: { $ref: '#/components/schemas/Reply' }
        readOnlyReason: { $ref: '#/components/schemas/ReadOnlyReason' }
        groupId: { type: string }
        priority: { $ref: '#/components/schemas/Priority' }
        linkedTaskRemoteId: { type: string, description: Set on a time block. }
        updatedAt: { type: string }
    RemoteTask:
      type: object
      description: Optional fields are absent when empty or false.
      required: [remoteId, etag, title, completed, priority, updatedAt]
      properties:
        remoteId: { type: string }
        etag: { type: string }
        title: { type: string }
        notes: { type: string, description: Without the tag line. }
        due: { $ref: '#/components/schemas/PlainDate' }
        completed: { type: boolean }
        completedAt: { type: string }
        parentRemoteId: { type: string }
        isAssigned: { type: boolean }
        webUrl: { type: string }
        groupId: { type: string }
        priority: { $ref: '#/components/schemas/Priority' }
        createOperationId:
          { type: string, description: The recent operation that created the task. }
        updatedAt: { type: string }
    SourceCursor:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/SourceId' }
        syncToken: { type: string, maxLength: 8192, description: Absent on a source's first sync. }
    SyncRequest:
      type: object
      additionalProperties: false
      required: [accountId, today]
      properties:
        accountId: { $ref: '#/components/schemas/AccountId' }
        today: { $ref: '#/components/schemas/PlainDate' }
        sources:
          type: array
          maxItems: 100
          description: When absent, the sources are listed and those visible by default are synced.
          items: { $ref: '#/components/schemas/SourceCursor' }
        includeSourceList: { type: boolean, description: Also list the account's sources. }
    SourceError: { type: string, enum: [not_found, forbidden, rate_limited, unavailable] }
    DateRange:
      type: object
      additionalProperties: false
      required: [start, end]
      description: From `start` at 00:00 UTC up to `end` at 00:00 UTC.
      properties:
        start: { $ref: '#/components/schemas/PlainDate' }
        end: { $ref: '#/components/schemas/PlainDate' }
    SourcePage:
      type: object
      description: With `error`, the page is empty and the phone keeps its previous token.
      required:
        [
          sourceId,
          events,
          tasks,
          deletedRemoteIds,
          syncToken,
          hasMore,
          startsFullSync,
          endsFullSync,
        ]
      properties:
        sourceId: { $ref: '#/components/schemas/SourceId' }
        error: { $ref: '#/components/schemas/SourceError' }
        retryAfterSeconds: { type: integer }
        events: { type: array, items: { $ref: '#/components/schemas/RemoteEvent' } }
        tasks: { type: array, items: { $ref: '#/components/schemas/RemoteTask' } }
        deletedRemoteIds: { type: array, items: { type: string } }
        syncToken: { type: string, description: Opaque. It also resumes an unfinished listing. }
        hasMore: { type: boolean }
        startsFullSync: { type: boolean, description: This page is the first of a full listing. }
        endsFullSync:
          type: boolean
          description: |
            This page is the last of a full listing. An item that none of its pages held is gone. For
            a calendar, that applies to events inside `listedRange` and to grouped events.
        listedRange: { $ref: '#/components/schemas/DateRange' }
    SyncResponse:
      type: object
      required: [sources, listedKinds, pages]
      properties:
        sources: { type: array, items: { $ref: '#/components/schemas/Source' } }
        listedKinds:
          type: array
          description: The kinds for which `sources` is complete.
          items: { $ref: '#/components/schemas/SourceKind' }
        pages: { type: array, items: { $ref: '#/components/schemas/SourcePage' } }
    EventRangeRequest:
      type: object
      additionalProperties: false
      required: [accountId, sourceIds, range]
      properties:
        accountId: { $ref: '#/components/schemas/AccountId' }
        sourceIds: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/SourceId' } }
        range: { $ref: '#/components/schemas/DateRange' }
    CalendarEvents:
      type: object
      required: [sourceId, events]
      properties:
        sourceId: { $ref: '#/components/schemas/SourceId' }
        error: { $ref: '#/components/schemas/SourceError' }
        events: { type: array, items: { $ref: '#/components/schemas/RemoteEvent' } }
    EventRangeResponse:
      type: object
      required: [calendars]
      properties:
        calendars: { type: array, items: { $ref: '#/components/schemas/CalendarEvents' } }
    ItemFields:
      type: object
      additionalProperties: false
      description: An absent field is left as it is, and null clears one.
      properties:
        title: { type: string, x-go-type-skip-optional-pointer: false }
        notes: { type: string, x-go-type-skip-optional-pointer: false }
        location: { type: string, x-go-type-skip-optional-pointer: false }
        time:
          allOf: [{ $ref: '#/components/schemas/EventTime' }]
          x-go-type-skip-optional-pointer: false
        due: { type: string, nullable: true, pattern: '^\d{4}-\d{2}-\d{2}$' }
        completed: { type: boolean, x-go-type-skip-optional-pointer: false }
        reply: { $ref: '#/components/schemas/Reply' }
        groupId: { type: string, nullable: true, pattern: '^[0-9a-f-]{36}$' }
        priority:
          allOf: [{ $ref: '#/components/schemas/Priority' }]
          x-go-type-skip-optional-pointer: false
        linkedTaskRemoteId:
          type: string
          maxLength: 1024
          description: On an event create, makes the event a private time block for that task.
    OperationType: { type: string, enum: [create, update, delete] }
    Operation:
      type: object
      additionalProperties: false
      required: [id, type, sourceId, changes]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/OperationType' }
        sourceId: { $ref: '#/components/schemas/SourceId' }
        remoteId:
          type: string
          maxLength: 1024
          description: Absent only on a task create. An event create supplies a hyphenless UUID.
        etag: { type: string, maxLength: 256 }
        changes: { $ref: '#/components/schemas/ItemFields' }
        base:
          description: |
            On an update or delete, the content that the user saw: `title`, `notes`, and `time` and
            `location` or `due` and `completed`.
          allOf: [{ $ref: '#/components/schemas/ItemFields' }]
    OperationsRequest:
      type: object
      additionalProperties: false
      required: [accountId, operations]
      properties:
        accountId: { $ref: '#/components/schemas/AccountId' }
        operations:
          type: array
          minItems: 1
          maxItems: 25
          items: { $ref: '#/components/schemas/Operation' }
    OperationStatus: { type: string, enum: [ok, conflict, rejected, retry] }
    RejectionReason:
      type: string
      enum: [forbidden, source_not_found, invalid, too_long, ignored]
    OperationResult:
      type: object
      description: |
        `ok` and `conflict` carry the current remote version, or none when the item no longer exists.
        `rejected` is final and carries a reason.
      required: [operationId, status]
      properties:
        operationId: { type: string }
        status: { $ref: '#/components/schemas/OperationStatus' }
        event:
          allOf: [{ $ref: '#/components/schemas/RemoteEvent' }]
          x-go-type-skip-optional-pointer: false
        task:
          allOf: [{ $ref: '#/components/schemas/RemoteTask' }]
          x-go-type-skip-optional-pointer: false
        reason: { $ref: '#/components/schemas/RejectionReason' }
        retryAfterSeconds: { type: integer }
    OperationsResponse:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/OperationResult' } }
    Group:
      type: object
      additionalProperties: false
      required: [id, name, color, archived, deleted, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string, minLength: 1, maxLength: 40 }
        color: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
        archived: { type: boolean }
        deleted: { type: boolean }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    GroupList:
      type: object
      required: [groups]
      properties:
        groups: { type: array, items: { $ref: '#/components/schemas/Group' } }
    SaveGroupsRequest:
      type: object
      additionalProperties: false
      required: [groups]
      properties:
        groups: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/Group' } }
    DraftRequest:
      type: object
      additionalProperties: false
      required: [text, now, timezone]
      properties:
        text: { type: string, minLength: 1, maxLength: 500 }
        now: { type: string, format: date-time }
        timezone: { type: string, minLength: 1, maxLength: 64 }
    DraftType: { type: string, enum: [event, task] }
    DraftField: { type: string, enum: [title, start, end, due, notes, group] }
    Draft:
      type: object
      description: '`start` and `end` are as in `EventTime`.'
      required: [type, title, start, end, allDay, due, notes, suggestedGroupId, missingFields]
      properties:
        type: { $ref: '#/components/schemas/DraftType' }
        title: { type: string }
        start: { type: string, nullable: true }
        end: { type: string, nullable: true }
        allDay: { type: boolean }
        due: { type: string, nullable: true }
        notes: { type: string }
        suggestedGroupId: { type: string, nullable: true }
        missingFields: { type: array, items: { $ref: '#/components/schemas/DraftField' } }
    ImportEvent:
      type: object
      additionalProperties: false
      required: [uid, title, notes, location, time, isFree, isPrivate, recurrence]
      properties:
        uid: { type: string, minLength: 1, maxLength: 1024 }
        title: { type: string }
        notes: { type: string }
        location: { type: string }
        time: { $ref: '#/components/schemas/EventTime' }
        isFree: { type: boolean }
        isPrivate:
          { type: boolean, description: Its details are hidden from people who share the calendar. }
        recurrence:
          { type: array, description: 'RRULE, RDATE and EXDATE lines.', items: { type: string } }
    SkippedEvent:
      type: object
      description: An event of the file that cannot be imported.
      required: [title, reason]
      properties:
        title: { type: string }
        reason: { type: string, description: A sentence for the user. }
    ImportPreview:
      type: object
      required: [events, skippedEvents]
      properties:
        events: { type: array, items: { $ref: '#/components/schemas/ImportEvent' } }
        skippedEvents: { type: array, items: { $ref: '#/components/schemas/SkippedEvent' } }
    ImportRequest:
      type: object
      additionalProperties: false
      required: [accountId, sourceId, events]
      properties:
        accountId: { $ref: '#/components/schemas/AccountId' }
        sourceId: { $ref: '#/components/schemas/SourceId' }
        events:
          type: array
          minItems: 1
          maxItems: 25
          items: { $ref: '#/components/schemas/ImportEvent' }
    ImportStatus: { type: string, enum: [imported, already_present, rejected, retry] }
    ImportResult:
      type: object
      required: [uid, status]
      properties:
        uid: { type: string }
        status: { $ref: '#/components/schemas/ImportStatus' }
    ImportResponse:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ImportResult' } }
    LiveAuthentication:
      type: object
      description: The first message that a phone sends on the WebSocket at `GET /live`.
      required: [sessionToken]
      properties:
        sessionToken: { type: string }
    LiveMessageType: { type: string, enum: [ready, sources_changed, groups_changed] }
    LiveMessage:
      type: object
      description: |
        A message that the server sends on the WebSocket. `ready` follows authentication, and
        `sources_changed` has `accountId` and `sourceIds`.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveMessageType' }
        accountId: { type: string }
        sourceIds: { type: array, items: { type: string } }
