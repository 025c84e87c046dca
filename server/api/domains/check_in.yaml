paths:
  /check-ins:
    get:
      operationId: listCheckIns
      summary: Lists the caller's pending check-ins.
      responses:
        '200':
          description: Earliest deadline first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CheckInList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createCheckIn
      summary: Raises an SOS with the same ID at startedAt + timeoutS, unless it is confirmed first.
      description: A repeated `id` changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CheckInRequest'}
      responses:
        '200': {$ref: '#/components/responses/CurrentCheckIn'}
        default: {$ref: '#/components/responses/Failure'}
  /check-ins/{id}/extend:
    post:
      operationId: extendCheckIn
      summary: Postpones the deadline to startedAt + timeoutS. A missed check-in gives 409.
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [timeoutS]
              properties:
                timeoutS: {$ref: '#/components/schemas/CheckInTimeout'}
      responses:
        '200': {$ref: '#/components/responses/CurrentCheckIn'}
        default: {$ref: '#/components/responses/Failure'}
  /check-ins/{id}/confirm:
    post:
      operationId: confirmCheckIn
      summary: Reports that the caller is OK. After the deadline, it resolves the check-in's SOS.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200': {$ref: '#/components/responses/CurrentCheckIn'}
        default: {$ref: '#/components/responses/Failure'}
components:
  responses:
    CurrentCheckIn:
      description: The check-in.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/CheckIn'}
  schemas:
    ResourceName:
      enum: [checkIns]
    CheckInKind: {type: string, enum: [crash, timer, hike]}
    CheckInTimeout:
      type: integer
      minimum: 1
      maximum: 604800
      x-message: Choose a time within the next 7 days.
    CheckInNote:
      description: Shown to the contacts if the check-in is missed.
      type: string
      maxLength: 120
      x-message: Keep the note to 120 characters.
    CheckInRequest:
      type: object
      required: [id, kind, timeoutS]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/CheckInKind'}
        timeoutS: {$ref: '#/components/schemas/CheckInTimeout'}
        note: {$ref: '#/components/schemas/CheckInNote'}
        startedAt: {type: string, format: date-time, nullable: true}
        sentAt: {$ref: '#/components/schemas/ClientSendTime'}
        lat: {$ref: '#/components/schemas/UncheckedDegrees'}
        lng: {$ref: '#/components/schemas/UncheckedDegrees'}
    CheckInList:
      type: object
      required: [checkIns]
      properties:
        checkIns:
          type: array
          items: {$ref: '#/components/schemas/CheckIn'}
    CheckIn:
      type: object
      required: [id, kind, note, state, startedAt, deadlineAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/CheckInKind'}
        note: {type: string}
        state: {type: string, enum: [pending, confirmed, missed]}
        startedAt: {type: string, format: date-time}
        deadlineAt: {type: string, format: date-time}
