paths:
  /threads:
    get:
      operationId: listThreads
      summary: Lists the circle's thread and the caller's direct threads, most recent first.
      responses:
        '200':
          description: Empty without a circle.
          content:
            application/json:
              schema:
                type: object
                required: [threads]
                properties:
                  threads:
                    type: array
                    items: {$ref: '#/components/schemas/ThreadSummary'}
        default: {$ref: '#/components/responses/Failure'}
  /threads/{id}:
    get:
      operationId: getThread
      summary: Returns the latest messages, those before a sequence, or the changes since one.
      parameters:
        - $ref: '#/components/parameters/PathId'
        - name: since
          in: query
          description: Selects messages with a greater `revision`. Overrides `before`.
          schema: {$ref: '#/components/schemas/MessageSequence'}
        - name: before
          in: query
          description: Selects messages with a smaller `sequence`.
          schema: {$ref: '#/components/schemas/MessageSequence'}
        - name: limit
          in: query
          description: Defaults to the maximum.
          schema: {type: integer, minimum: 1, maximum: 1000}
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ThreadPage'}
        default: {$ref: '#/components/responses/Failure'}
  /threads/{id}/warnings:
    get:
      operationId: listRecipientWarnings
      summary: Lists the recipients, among those visible to the caller, who are driving or in a risky place.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: One warning per recipient at most.
          content:
            application/json:
              schema:
                type: object
                required: [warnings]
                properties:
                  warnings:
                    type: array
                    items: {$ref: '#/components/schemas/RecipientWarning'}
        default: {$ref: '#/components/responses/Failure'}
  /messages:
    get:
      operationId: searchMessages
      summary: Returns the 50 newest messages in which each word of `q` starts a word.
      parameters:
        - name: q
          in: query
          required: true
          schema: {type: string, maxLength: 100}
      responses:
        '200':
          description: Matches in text, captions, and place and storm names.
          content:
            application/json:
              schema:
                type: object
                required: [messages]
                properties:
                  messages:
                    type: array
                    items: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Failure'}
  /messages/{id}:
    delete:
      operationId: deleteMessage
      summary: Erases the content of one of the caller's messages for everyone.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': {description: The message is deleted.}
        default: {$ref: '#/components/responses/Failure'}
  /messages/{id}/receipts:
    get:
      operationId: listReadReceipts
      summary: Lists who has read a message, and when.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The sender is not listed.
          content:
            application/json:
              schema:
                type: object
                required: [receipts]
                properties:
                  receipts:
                    type: array
                    items: {$ref: '#/components/schemas/ReadReceipt'}
        default: {$ref: '#/components/responses/Failure'}
  /messages/{id}/photo:
    put:
      operationId: uploadMessagePhoto
      summary: Stores a photo of up to 15 MB and 50 megapixels for the message that will have this ID.
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo: {type: string, format: binary}
      responses:
        '204': {description: The photo is stored.}
        default: {$ref: '#/components/responses/Failure'}
    get:
      operationId: getMessagePhoto
      summary: Returns the photo of a message that the caller may read.
      parameters:
        - $ref: '#/components/parameters/PathId'
        - {name: thumbnail, in: query, schema: {type: boolean}}
      responses:
        '200':
          description: Upright and without metadata.
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [threads]
    ClientFrame:
      oneOf:
        - $ref: '#/components/schemas/MessageSendFrame'
        - $ref: '#/components/schemas/MessageReadFrame'
    ServerFrame:
      oneOf:
        - $ref: '#/components/schemas/MessageFrame'
        - $ref: '#/components/schemas/ReadProgressFrame'
    MessageSendFrame:
      description: Idempotent by `id`. The answer is a MessageFrame or an ErrorFrame with that ID.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['message:send']}
        data: {$ref: '#/components/schemas/MessageDraft'}
    MessageReadFrame:
      description: Marks the thread as read up to `sequence`.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['message:read']}
        data:
          type: object
          required: [threadId, sequence]
          properties:
            threadId: {type: string, format: uuid}
            sequence: {$ref: '#/components/schemas/MessageSequence'}
    MessageFrame:
      description: The current state of a message that was sent, held or deleted.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['message:send']}
        data: {$ref: '#/components/schemas/Message'}
    ReadProgressFrame:
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['message:read']}
        data: {$ref: '#/components/schemas/ReadProgress'}
    ReadProgress:
      type: object
      required: [threadId, userId, sequence]
      properties:
        threadId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        sequence: {$ref: '#/components/schemas/MessageSequence'}
    MessageSequence:
      description: Counts a thread's sends and deletions in the order of their commits.
      type: integer
      format: int64
      minimum: 0
    MessageKind: {type: string, enum: [text, photo, place, storm]}
    MessageBody:
      type: string
      maxLength: 4000
      x-message: A message can have up to 4,000 characters.
    MessagePayload:
      description: Holds the property that the message's kind names. The server sets `photo`.
      type: object
      properties:
        photo: {$ref: '#/components/schemas/PhotoAttachment'}
        place: {$ref: '#/components/schemas/PlaceAttachment'}
        storm: {$ref: '#/components/schemas/StormAttachment'}
    PhotoAttachment:
      type: object
      required: [widthPx, heightPx]
      properties:
        widthPx: {type: integer}
        heightPx: {type: integer}
    PlaceAttachment:
      type: object
      required: [name, lat, lng]
      properties:
        name: {type: string, maxLength: 300}
        address: {type: string, maxLength: 300}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    StormAttachment:
      type: object
      required: [id, name, summary]
      properties:
        id: {type: string, maxLength: 300}
        name: {type: string, maxLength: 300}
        summary: {type: string, maxLength: 1000}
    MessageDraft:
      type: object
      required: [id, threadId, kind, body]
      properties:
        id: {type: string, format: uuid}
        threadId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/MessageKind'}
        body: {$ref: '#/components/schemas/MessageBody'}
        payload: {$ref: '#/components/schemas/MessagePayload'}
        holdWhileDriving:
          description: Holds the message until no recipient is driving, 60 minutes at most.
          type: boolean
    Message:
      type: object
      required:
        - id
        - threadId
        - senderId
        - kind
        - body
        - payload
        - sentAt
        - readBy
        - sequence
        - revision
        - isDeleted
      properties:
        id: {type: string, format: uuid}
        threadId: {type: string, format: uuid}
        senderId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/MessageKind'}
        body: {type: string}
        payload: {$ref: '#/components/schemas/MessagePayload'}
        sentAt: {type: string, format: date-time}
        readBy: {type: array, items: {type: string, format: uuid}}
        sequence:
          description: The position in the thread, or 0 while the message is held.
          type: integer
          format: int64
        revision:
          description: The thread's sequence at the message's last change.
          type: integer
          format: int64
        isDeleted: {type: boolean}
    ThreadSummary:
      type: object
      required: [id, kind, title, canSend, unreadCount]
      properties:
        id: {type: string, format: uuid}
        kind: {type: string, enum: [circle, direct]}
        title: {type: string}
        peerId:
          description: The other user of a direct thread.
          type: string
          format: uuid
        canSend:
          description: False once the other user of a direct thread has left the circle.
          type: boolean
        unreadCount: {type: integer, description: Stops at 100.}
        lastMessage: {$ref: '#/components/schemas/MessagePreview'}
    MessagePreview:
      type: object
      required: [senderId, text, sentAt]
      properties:
        senderId: {type: string, format: uuid}
        text: {type: string}
        sentAt: {type: string, format: date-time}
    ThreadParticipant:
      description: Has read the messages with joinSequence < sequence <= readSequence.
      type: object
      required: [userId, displayName, joinSequence, readSequence]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        joinSequence: {$ref: '#/components/schemas/MessageSequence'}
        readSequence: {$ref: '#/components/schemas/MessageSequence'}
    ThreadPage:
      type: object
      required: [messages, heldMessages, hasMore, lastSequence, participants]
      properties:
        messages:
          description: Oldest first; with `since`, in the order of their changes.
          type: array
          items: {$ref: '#/components/schemas/Message'}
        heldMessages:
          description: The caller's messages that wait for a recipient to park.
          type: array
          items: {$ref: '#/components/schemas/Message'}
        hasMore: {type: boolean}
        lastSequence: {$ref: '#/components/schemas/MessageSequence'}
        participants:
          description: Includes former members. A sender who is absent has deleted their account.
          type: array
          items: {$ref: '#/components/schemas/ThreadParticipant'}
    ReadReceipt:
      type: object
      required: [userId, displayName, readAt]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        readAt: {type: string, format: date-time}
    RecipientWarning:
      type: object
      required: [userId, displayName, reason]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        reason: {type: string, enum: [driving, high_score]}
