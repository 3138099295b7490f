openapi: 3.0.3
info:
  title: Yearpost API
  version: 1.0.0
  description: |
    The API behind the Yearpost app. A mutation is safe to repeat, except that a code works once.
    An id that belongs to another account answers 404, except a media id in a request body, which
    answers 409: `media_conflict` when it is declared and `upload_incomplete` when it is committed.

    Errors are RFC 9457 problem documents with a stable `code`. A request that breaks this schema
    answers 400 `invalid_request`; a value that breaks a rule in a description answers 422
    `validation_failed` with `errors`. Text lengths count Unicode code points. A JSON body has at
    most 128 KiB, or 3 MiB for `createMemory` and `updateMemory`; a larger one answers 413.

    `GET /events` upgrades to a WebSocket that sends one `LiveEvent` for each change. The client
    offers two subprotocols: `bearer` and the access token.
security:
  - accessToken: []
paths:
  /auth/code/request:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit sign-in code.
      security: []
      requestBody: { $ref: '#/components/requestBodies/EmailRequest' }
      responses:
        '200': { $ref: '#/components/responses/CodeSent' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/code/verify:
    post:
      operationId: verifySignInCode
      summary: Sign in with a code. The first sign-in creates the account.
      description: |
        A code lasts 10 minutes and allows 5 attempts. `timeZone` applies only to a new account,
        and an unknown one is stored as UTC.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code, timeZone]
              properties:
                email: { type: string }
                code: { type: string }
                timeZone: { $ref: '#/components/schemas/TimeZone' }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: signInWithPassword
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string }
                password: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotate a refresh token.
      security: []
      requestBody: { $ref: '#/components/requestBodies/RefreshTokenRequest' }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the session of a refresh token.
      security: []
      requestBody: { $ref: '#/components/requestBodies/RefreshTokenRequest' }
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getUser
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateUser
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName: { type: string, description: 1 to 80 characters. }
                timeZone: { $ref: '#/components/schemas/TimeZone' }
                notificationsEnabled: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /me/password:
    put:
      operationId: setPassword
      summary: Set the password, revoke every other session and return new tokens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string, description: At least 8 characters and at most 72 bytes. }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        default: { $ref: '#/components/responses/Problem' }
  /me/email/request:
    post:
      operationId: requestEmailChange
      summary: Email a code to the new address.
      requestBody: { $ref: '#/components/requestBodies/EmailRequest' }
      responses:
        '200': { $ref: '#/components/responses/CodeSent' }
        default: { $ref: '#/components/responses/Problem' }
  /me/email/verify:
    post:
      operationId: verifyEmailChange
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string }
                code: { type: string }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /me/export:
    post:
      operationId: createExportLink
      summary: Return a short-lived address that streams every memory as one ZIP.
      responses:
        '200':
          description: The download address.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties:
                  url: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /me/deletion:
    get:
      operationId: getDeletionSummary
      responses:
        '200':
          description: What a deletion would affect.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionSummary' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: deleteAccount
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, keepScheduled]
              properties:
                code: { type: string }
                keepScheduled: { type: boolean }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /me/deletion/code:
    post:
      operationId: requestDeletionCode
      responses:
        '200': { $ref: '#/components/responses/CodeSent' }
        default: { $ref: '#/components/responses/Problem' }

  /credits:
    get:
      operationId: getCredits
      responses:
        '200': { $ref: '#/components/responses/Credits' }
        default: { $ref: '#/components/responses/Problem' }
  /credits/history:
    get:
      operationId: listCreditHistory
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Ledger entries, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/CreditEntry' } }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /entitlements/verify:
    post:
      operationId: verifyReceipt
      summary: Grant the credits of a store receipt, once.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [receipt]
              properties:
                receipt: { type: string, minLength: 1, maxLength: 65536 }
      responses:
        '200': { $ref: '#/components/responses/Credits' }
        default: { $ref: '#/components/responses/Problem' }

  /loved-ones:
    get:
      operationId: listLovedOnes
      summary: List every loved one by name. An account holds at most 200.
      responses:
        '200':
          description: The loved ones.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/LovedOne' } }
        default: { $ref: '#/components/responses/Problem' }
  /loved-ones/{lovedOneId}:
    parameters:
      - $ref: '#/components/parameters/LovedOneId'
    put:
      operationId: saveLovedOne
      summary: Create or replace a loved one with their trusted contacts.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LovedOneInput' }
      responses:
        '200': { $ref: '#/components/responses/LovedOne' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteLovedOne
      responses:
        '204': { description: The loved one is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /loved-ones/{lovedOneId}/confirm-details:
    parameters:
      - $ref: '#/components/parameters/LovedOneId'
    post:
      operationId: confirmLovedOneDetails
      summary: Record that the addresses are still right.
      responses:
        '200': { $ref: '#/components/responses/LovedOne' }
        default: { $ref: '#/components/responses/Problem' }
  /loved-ones/{lovedOneId}/forward-held:
    parameters:
      - $ref: '#/components/parameters/LovedOneId'
    post:
      operationId: forwardHeldMemories
      summary: Send the memories that only trusted contacts hold to the loved one's own addresses.
      responses:
        '200': { $ref: '#/components/responses/LovedOne' }
        default: { $ref: '#/components/responses/Problem' }
  /loved-ones/{lovedOneId}/trusted-contacts/{trustedContactId}/introduce:
    parameters:
      - $ref: '#/components/parameters/LovedOneId'
      - { name: trustedContactId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: introduceTrustedContact
      summary: Send a trusted contact one message that explains the role.
      responses:
        '200': { $ref: '#/components/responses/LovedOne' }
        default: { $ref: '#/components/responses/Problem' }

  /schedule/options:
    post:
      operationId: listScheduleOptions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [timeZone]
              properties:
                timeZone: { $ref: '#/components/schemas/TimeZone' }
                lovedOneId: { type: string, format: uuid }
      responses:
        '200':
          description: The quick options and the bounds of a custom date.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleOptions' }
        default: { $ref: '#/components/responses/Problem' }
  /schedule/quote:
    post:
      operationId: quoteSchedule
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [localDateTime, timeZone]
              properties:
                localDateTime: { $ref: '#/components/schemas/LocalDateTime' }
                timeZone: { $ref: '#/components/schemas/TimeZone' }
                lovedOneId: { type: string, format: uuid, description: Adds `age` to the quote. }
                memoryId:
                  { type: string, format: uuid, description: The scheduled memory being moved. }
      responses:
        '200':
          description: The instant and the credit that the date needs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Problem' }

  /memories:
    get:
      operationId: listMemories
      parameters:
        - {
            name: view,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/MemoryView' },
          }
        - { name: lovedOneId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of memories.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemoryPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createMemory
      summary: Create or replace an unconfirmed memory, and report each file's stored offset.
      description: |
        A file that is declared again keeps its stored bytes. For a memory that is past `draft`
        nothing changes, and the response has its status and no uploads. An account holds at most
        5 unconfirmed memories (`too_many_unconfirmed`), each for 7 idle days.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, lovedOneId, title, body, media]
              properties:
                id: { type: string, format: uuid }
                lovedOneId: { type: string, format: uuid }
                title: { type: string, description: 1 to 120 characters. }
                body: { $ref: '#/components/schemas/EncryptedBody' }
                media: { $ref: '#/components/schemas/MediaDeclarations' }
      responses:
        '200': { $ref: '#/components/responses/UploadState' }
        default: { $ref: '#/components/responses/Problem' }
  /memory-counts:
    get:
      operationId: getMemoryCounts
      responses:
        '200':
          description: The number of memories in each view.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemoryCounts' }
        default: { $ref: '#/components/responses/Problem' }
  /memories/{memoryId}:
    parameters:
      - $ref: '#/components/parameters/MemoryId'
    get:
      operationId: getMemory
      responses:
        '200': { $ref: '#/components/responses/Memory' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMemory
      summary: Reschedule a memory, replace its content, or both, in one transaction.
      description: |
        A memory locks 5 minutes before `deliverAt` (`memory_locked`). A cancelled memory whose
        content was kept accepts `content` only. `timeZone` defaults to the memory's own and needs
        `localDateTime`. A new recipient gets a new link.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                localDateTime: { $ref: '#/components/schemas/LocalDateTime' }
                timeZone: { $ref: '#/components/schemas/TimeZone' }
                content: { $ref: '#/components/schemas/MemoryContent' }
                revision: { $ref: '#/components/schemas/ExpectedRevision' }
      responses:
        '200': { $ref: '#/components/responses/Memory' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: cancelMemory
      summary: Cancel a memory and refund its credit, or discard a draft.
      parameters:
        - name: keepContent
          in: query
          description: |
            Keep a cancelled memory's content, so that it is listed in the `kept` view. An account
            keeps at most 20 (`too_many_kept`).
          schema: { type: boolean }
      responses:
        '204': { description: The memory is cancelled. }
        default: { $ref: '#/components/responses/Problem' }
  /memories/{memoryId}/staged-media:
    parameters:
      - $ref: '#/components/parameters/MemoryId'
    put:
      operationId: stageMedia
      summary: Declare the new files of an edit. They stay invisible until `updateMemory` names them.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [media]
              properties:
                media: { $ref: '#/components/schemas/MediaDeclarations' }
      responses:
        '200': { $ref: '#/components/responses/UploadState' }
        default: { $ref: '#/components/responses/Problem' }
  /memories/{memoryId}/media/{mediaId}:
    parameters:
      - $ref: '#/components/parameters/MemoryId'
      - { name: mediaId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: uploadChunk
      summary: Store whole DARE 2.0 packages, at most 128, at a ciphertext offset.
      description: |
        The request needs a `Content-Length`; over 8,392,704 bytes it answers 413. A wrong offset
        answers 409 `offset_mismatch` with the stored `offset`. A chunk that splits a package,
        passes the end of the file or fails authentication answers 422 `chunk_invalid`.
      parameters:
        - {
            name: offset,
            in: query,
            required: true,
            schema: { type: integer, format: int64, minimum: 0 },
          }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The chunk is on disk.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Problem' }
  /memories/{memoryId}/confirm:
    parameters:
      - $ref: '#/components/parameters/MemoryId'
    post:
      operationId: confirmMemory
      summary: Consume a credit and schedule the memory. Without a fitting credit it answers 402.
      description: |
        The date is at least 10 minutes (`date_too_soon`) and at most 25 years (`date_too_far`)
        ahead. A memory that is already confirmed is returned unchanged.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [localDateTime, timeZone]
              properties:
                localDateTime: { $ref: '#/components/schemas/LocalDateTime' }
                timeZone: { $ref: '#/components/schemas/TimeZone' }
                revision: { $ref: '#/components/schemas/ExpectedRevision' }
                reopen:
                  type: boolean
                  description: Schedule a cancelled memory whose content was kept, under a new link.
      responses:
        '200': { $ref: '#/components/responses/Memory' }
        default: { $ref: '#/components/responses/Problem' }
  /memories/{memoryId}/link:
    parameters:
      - $ref: '#/components/parameters/MemoryId'
    get:
      operationId: getRecipientLink
      responses:
        '200':
          description: The recipient's link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecipientLink' }
        default: { $ref: '#/components/responses/Problem' }
  /memories/{memoryId}/resend:
    parameters:
      - $ref: '#/components/parameters/MemoryId'
    post:
      operationId: resendMemory
      summary: Send to the current addresses that the memory has not reached, at no credit.
      responses:
        '200': { $ref: '#/components/responses/Memory' }
        default: { $ref: '#/components/responses/Problem' }
  /memories/{memoryId}/forward:
    parameters:
      - $ref: '#/components/parameters/MemoryId'
    post:
      operationId: forwardMemory
      summary: Pass on a delivered memory that trusted contacts hold.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, to]
              properties:
                id: { type: string, format: uuid }
                to: { type: string, description: An email address or a mobile number. }
      responses:
        '200': { $ref: '#/components/responses/Memory' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    MemoryId: { name: memoryId, in: path, required: true, schema: { type: string, format: uuid } }
    LovedOneId:
      { name: lovedOneId, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
    Limit:
      name: limit
      in: query
      description: 30 when absent.
      schema: { type: integer, minimum: 1, maximum: 100 }

  requestBodies:
    EmailRequest:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [email]
            properties:
              email: { type: string }
    RefreshTokenRequest:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [refreshToken]
            properties:
              refreshToken: { type: string }

  responses:
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    CodeSent:
      description: The same answer for every valid address.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CodeSent' }
    Tokens:
      description: The session's tokens.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Tokens' }
    User:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    Credits:
      description: The balances and the plan.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Credits' }
    LovedOne:
      description: The loved one.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/LovedOne' }
    Memory:
      description: The memory.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Memory' }
    UploadState:
      description: The stored offset of each declared file.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/UploadState' }

  schemas:
    Problem:
      type: object
      required: [title, status, code]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string, description: For developers. The app shows its own text. }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        offset: { type: integer, format: int64, description: With `offset_mismatch`. }
        creditKind: { $ref: '#/components/schemas/CreditKind' }
        retryAfterSec: { type: integer, description: With `rate_limited`. }
    ProblemCode:
      type: string
      enum:
        - invalid_request
        - validation_failed
        - unauthenticated
        - not_found
        - body_too_large
        - rate_limited
        - internal
        - code_wrong
        - code_expired
        - too_many_attempts
        - credentials_wrong
        - email_taken
        - display_name_required
        - date_too_soon
        - date_too_far
        - credit_required
        - receipt_invalid
        - receipt_used
        - too_many_loved_ones
        - loved_one_has_memories
        - loved_one_deleted
        - too_many_photos
        - too_many_videos
        - voice_too_long
        - media_too_large
        - media_conflict
        - too_many_unconfirmed
        - too_many_kept
        - offset_mismatch
        - chunk_invalid
        - upload_incomplete
        - revision_mismatch
        - memory_locked
        - memory_cancelled
        - memory_already_sent
        - nothing_to_send
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, description: 'A dotted path, such as `trustedContacts.0.email`.' }
        code:
          type: string
          enum: [required, invalid, too_short, too_long, duplicate, unreachable, sms_unsupported]

    CodeSent:
      type: object
      required: [resendAfterSec]
      properties:
        resendAfterSec: { type: integer }
    Tokens:
      type: object
      required: [accessToken, refreshToken, userId]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        userId: { type: string, format: uuid }
    User:
      type: object
      required: [id, email, displayName, timeZone, hasPassword, notificationsEnabled, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string, description: Empty until the user gives one. }
        timeZone: { type: string }
        hasPassword: { type: boolean }
        notificationsEnabled: { type: boolean }
        createdAt: { type: string, format: date-time }
    DeletionSummary:
      type: object
      required: [scheduledCount, deliveredCount, lovedOneCount, creditCount, hasActivePlan]
      properties:
        scheduledCount: { type: integer }
        deliveredCount: { type: integer, description: Delivered and failed memories. }
        lovedOneCount: { type: integer }
        creditCount: { type: integer }
        hasActivePlan: { type: boolean }

    CreditKind: { type: string, enum: [short, long] }
    Credits:
      type: object
      required: [short, long, expiries, entitlement]
      properties:
        short: { type: integer }
        long: { type: integer }
        expiries:
          type: array
          description: The remaining credits that expire, soonest first.
          items: { $ref: '#/components/schemas/CreditExpiry' }
        entitlement: { $ref: '#/components/schemas/Entitlement' }
    CreditExpiry:
      type: object
      required: [kind, count, expiresAt]
      properties:
        kind: { $ref: '#/components/schemas/CreditKind' }
        count: { type: integer }
        expiresAt: { type: string, format: date-time }
    Entitlement:
      type: object
      required: [plan]
      properties:
        plan: { type: string, enum: [none, monthly, yearly] }
        activeUntil:
          type: string
          format: date-time
          description: With plan `none`, when the last plan ended.
        storeProductId: { type: string }
    CreditEntry:
      type: object
      required: [id, kind, delta, source, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CreditKind' }
        delta: { type: integer }
        source: { type: string, enum: [signup, yearly, monthly, single, consume, refund] }
        memoryTitle: { type: string }
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }

    Birthday:
      type: object
      required: [month, day]
      properties:
        month: { type: integer, minimum: 1, maximum: 12 }
        day: { type: integer, minimum: 1, maximum: 31 }
        year: { type: integer }
    LovedOneInput:
      type: object
      required: [name, noDirectContact]
      properties:
        name: { type: string, description: 1 to 80 characters. }
        relationship: { type: string, description: At most 40 characters. }
        email: { type: string }
        mobileE164: { type: string }
        birthday: { $ref: '#/components/schemas/Birthday' }
        noDirectContact: { type: boolean }
        trustedContacts:
          type: array
          description: 1 or 2 with `noDirectContact`; otherwise none.
          items: { $ref: '#/components/schemas/TrustedContactInput' }
    TrustedContactInput:
      type: object
      required: [id, isSender]
      description: With `isSender`, the name and the email follow the account.
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        mobileE164: { type: string }
        isSender: { type: boolean }
    LovedOne:
      type: object
      required:
        [id, name, noDirectContact, trustedContacts, scheduledCount, heldCount, needsDetailsCheck]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        relationship: { type: string }
        email: { type: string }
        mobileE164: { type: string }
        birthday: { $ref: '#/components/schemas/Birthday' }
        noDirectContact: { type: boolean }
        trustedContacts: { type: array, items: { $ref: '#/components/schemas/TrustedContact' } }
        age: { type: integer }
        nextBirthday: { $ref: '#/components/schemas/LocalDate' }
        scheduledCount: { type: integer, description: Memories scheduled or being delivered. }
        heldCount:
          type: integer
          description: Delivered memories that trusted contacts hold and have not passed on.
        needsDetailsCheck:
          type: boolean
          description: A delivery is within 30 days and the details are more than a year old.
    TrustedContact:
      type: object
      required: [id, name, isSender]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        mobileE164: { type: string }
        isSender: { type: boolean }
        introducedAt: { type: string, format: date-time }

    TimeZone:
      type: string
      description: An IANA name, or a whole-hour offset such as `GMT+02:00`, stored as `Etc/GMT-2`.
      example: Europe/Berlin
    LocalDate: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$', example: '2041-05-03' }
    LocalDateTime:
      { type: string, pattern: '^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$', example: '2041-05-03T09:00' }
    ScheduleOptions:
      type: object
      required: [options, earliest, latest]
      properties:
        options: { type: array, items: { $ref: '#/components/schemas/ScheduleOption' } }
        earliest: { $ref: '#/components/schemas/LocalDateTime' }
        latest: { $ref: '#/components/schemas/LocalDateTime' }
    ScheduleOption:
      type: object
      required: [kind, localDateTime]
      properties:
        kind:
          type: string
          enum:
            - next_birthday
            - next_year
            - in_5_years
            - in_10_years
            - in_20_years
            - in_25_years
            - eighteenth_birthday
        localDateTime: { $ref: '#/components/schemas/LocalDateTime' }
        age: { type: integer }
    Quote:
      type: object
      required: [deliverAt, localDateTime, range, creditKind, keepsCredit]
      properties:
        deliverAt: { type: string, format: date-time }
        localDateTime: { $ref: '#/components/schemas/LocalDateTime' }
        range: { $ref: '#/components/schemas/CreditKind' }
        creditKind:
          nullable: true
          description: The credit that would be used, or null when none fits.
          allOf: [{ $ref: '#/components/schemas/CreditKind' }]
        keepsCredit:
          { type: boolean, description: The memory being moved keeps the credit that it holds. }
        refundedKind: { $ref: '#/components/schemas/CreditKind' }
        age: { type: integer }

    MemoryStatus:
      { type: string, enum: [draft, scheduled, delivering, delivered, failed, cancelled] }
    MemoryView:
      type: string
      description: |
        `scheduled` includes memories being delivered and runs soonest first. The others run newest
        first. `kept` holds cancelled memories whose content was kept as a draft.
      enum: [scheduled, delivered, failed, kept]
    MemoryCounts:
      type: object
      required: [scheduled, delivered, failed, kept]
      properties:
        scheduled: { type: integer }
        delivered: { type: integer }
        failed: { type: integer }
        kept: { type: integer }
    MemoryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemorySummary' } }
        nextCursor: { type: string }
    MemorySummary:
      type: object
      required:
        - id
        - title
        - status
        - lovedOneId
        - lovedOneName
        - deliverAt
        - localDateTime
        - timeZone
        - daysUntilDelivery
        - creditKind
        - photoCount
        - videoCount
        - voiceDurationSec
        - replyCount
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        status: { $ref: '#/components/schemas/MemoryStatus' }
        lovedOneId: { type: string, format: uuid }
        lovedOneName: { type: string }
        age: { type: integer, description: The loved one's age on the delivery date. }
        deliverAt: { type: string, format: date-time }
        localDateTime: { $ref: '#/components/schemas/LocalDateTime' }
        timeZone: { type: string }
        daysUntilDelivery:
          type: integer
          description: Calendar days from today in `timeZone`; negative for a past date.
        creditKind: { $ref: '#/components/schemas/CreditKind' }
        photoCount: { type: integer }
        videoCount: { type: integer }
        voiceDurationSec: { type: integer }
        replyCount: { type: integer }
    Memory:
      description: A confirmed memory. Its addresses (`url`, `previewUrl`, ...) last at least 1 hour.
      allOf:
        - $ref: '#/components/schemas/MemorySummary'
        - type: object
          required:
            - body
            - media
            - deliveries
            - replies
            - writtenAt
            - editableForSec
            - isRefundable
            - canResend
            - canForward
            - previewUrl
            - archiveUrl
          properties:
            body: { $ref: '#/components/schemas/RichTextNode' }
            media: { type: array, items: { $ref: '#/components/schemas/MediaItem' } }
            deliveries: { type: array, items: { $ref: '#/components/schemas/Delivery' } }
            replies: { type: array, items: { $ref: '#/components/schemas/Reply' } }
            writtenAt: { type: string, format: date-time }
            editableForSec:
              type: integer
              format: int64
              description: Seconds until a scheduled memory locks; otherwise 0.
            isRefundable: { type: boolean, description: Cancelling now returns a usable credit. }
            canResend: { type: boolean }
            canForward: { type: boolean }
            previewUrl: { type: string }
            archiveUrl: { type: string }
            revision: { type: string, description: Changes with every edit of the content. }
    ExpectedRevision:
      type: string
      description: |
        The `revision` that the client last received for this memory. If the content has changed
        since, the request answers 409 `revision_mismatch` and changes nothing. It keeps a request
        that timed out and arrives late from undoing a newer one.
    RichTextNode:
      type: object
      description: A ProseMirror node.
      required: [type]
      x-go-type: json.RawMessage
      properties:
        type: { type: string }
      additionalProperties: true
    EncryptedBody:
      type: object
      description: |
        ProseMirror JSON of at most 2,000,000 bytes, as DARE 2.0 ciphertext. Each version of a
        memory's content has a new key, even if its text is the same.
      required: [cipher, key]
      properties:
        cipher: { type: string, format: byte }
        key: { type: string, format: byte, description: The 32-byte AES key. }
    MemoryContent:
      type: object
      required: [lovedOneId, title, body, mediaIds]
      properties:
        lovedOneId: { type: string, format: uuid }
        title: { type: string, description: 1 to 120 characters. }
        body: { $ref: '#/components/schemas/EncryptedBody' }
        mediaIds:
          type: array
          description: The photos, recordings and videos in order. Thumbnails follow their owner.
          maxItems: 200
          items: { type: string, format: uuid }
    MediaType: { type: string, enum: [photo, thumbnail, voice, video] }
    MediaDeclarations:
      type: array
      description: |
        In display order. A memory holds at most 20 photos (`too_many_photos`), 10 videos
        (`too_many_videos`), and 50 recordings of 900 seconds in total (`voice_too_long`).
        A field error names its declaration, such as `media.0.key`.
      maxItems: 200
      items: { $ref: '#/components/schemas/MediaDeclaration' }
    MediaDeclaration:
      type: object
      required: [id, type, contentType, bytes, key]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/MediaType' }
        contentType:
          type: string
          description: Must suit `type`.
          enum: [image/jpeg, audio/mp4, audio/webm, video/mp4, video/quicktime]
        bytes:
          type: integer
          format: int64
          minimum: 1
          description: |
            The plaintext size, at most 30,000,000 for a photo, 2,000,000 for a thumbnail,
            50,000,000 for a recording and 500,000,000 for a video (`media_too_large`).
        key: { type: string, format: byte, description: The 32-byte AES key. }
        thumbnailOf:
          type: string
          format: uuid
          description: Only and always for a thumbnail. It names a photo or video in the same list.
        durationSec:
          { type: integer, minimum: 0, maximum: 1000000, description: Required for a recording. }
        width: { type: integer, minimum: 1, maximum: 65535 }
        height: { type: integer, minimum: 1, maximum: 65535 }
        waveform: { $ref: '#/components/schemas/Waveform' }
    Waveform:
      type: array
      description: A recording's levels at even intervals.
      maxItems: 64
      items: { type: integer, minimum: 0, maximum: 100 }
    MediaItem:
      type: object
      required: [id, type, contentType, bytes, url]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/MediaType' }
        contentType: { type: string }
        bytes: { type: integer, format: int64 }
        url: { type: string }
        thumbnailUrl: { type: string }
        durationSec: { type: integer }
        width: { type: integer }
        height: { type: integer }
        waveform: { $ref: '#/components/schemas/Waveform' }
    Upload:
      type: object
      required: [mediaId, offset]
      properties:
        mediaId: { type: string, format: uuid }
        offset: { type: integer, format: int64, description: The ciphertext bytes stored. }
    UploadState:
      type: object
      required: [status, uploads]
      properties:
        status: { $ref: '#/components/schemas/MemoryStatus' }
        uploads: { type: array, items: { $ref: '#/components/schemas/Upload' } }
        revision: { type: string, description: Identifies the draft that `createMemory` stored. }
    RecipientLink:
      type: object
      required: [url, cardUrl, qrCode]
      properties:
        url: { type: string }
        cardUrl: { type: string, description: A printable card with the QR code. }
        qrCode:
          type: object
          required: [size, path]
          properties:
            size: { type: integer, description: The side of the SVG view box. }
            path: { type: string, description: SVG path data of the dark modules. }

    Role: { type: string, enum: [recipient, trusted] }
    Delivery:
      type: object
      required: [id, channel, to, name, role, isForward, status, attempts, createdAt]
      properties:
        id: { type: string, format: uuid }
        channel: { type: string, enum: [email, sms] }
        to: { type: string }
        name: { type: string, description: The addressee's name. }
        role: { $ref: '#/components/schemas/Role' }
        isForward: { type: boolean }
        forwardedBy: { type: string }
        status: { type: string, enum: [queued, sent, failed, bounced] }
        attempts: { type: integer }
        lastError:
          type: string
          enum: [address_rejected, mailbox_full, not_confirmed, service_unavailable]
        nextAttemptAt: { type: string, format: date-time }
        sentAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    Reply:
      type: object
      required: [id, fromRole, fromName, createdAt]
      properties:
        id: { type: string, format: uuid }
        reaction: { type: string }
        note: { type: string }
        fromRole: { $ref: '#/components/schemas/Role' }
        fromName: { type: string }
        createdAt: { type: string, format: date-time }
    LiveEvent:
      type: object
      required: [type, memoryId]
      properties:
        type: { type: string, enum: [memory_changed, reply_received] }
        memoryId: { type: string, format: uuid }
