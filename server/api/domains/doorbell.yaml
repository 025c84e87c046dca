paths:
  /doorbell:
    get:
      operationId: getDoorbellStatus
      summary: Lists the doorbells of the caller and their circle.
      responses:
        '200':
          description: The doorbells.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DoorbellStatus'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: linkDoorbell
      summary: Links the doorbell at the caller's Home. A user has one at most.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LinkRequest'}
      responses:
        '204': {description: The doorbell is linked.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unlinkDoorbell
      summary: Unlinks the caller's doorbell and deletes its rings.
      responses:
        '204': {description: The caller has no doorbell.}
        default: {$ref: '#/components/responses/Failure'}
  /doorbell/rings:
    get:
      operationId: listDoorbellRings
      summary: Lists the 50 newest rings of the last 30 days, newest first.
      responses:
        '200':
          description: The rings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DoorbellHistory'}
        default: {$ref: '#/components/responses/Failure'}
  /doorbell/webhook:
    post:
      operationId: receiveDoorbellRing
      summary: Receives a ring. The DoorbellProvider defines and authenticates the headers and the body.
      security: []
      responses:
        '204':
          description: The ring is stored, was stored before, or comes from a doorbell that is not linked.
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [doorbell]
    Doorbell:
      type: object
      required: [ownerId, name]
      properties:
        ownerId: {type: string, format: uuid}
        name: {type: string}
    DoorbellStatus:
      type: object
      required: [isConnected, doorbells]
      properties:
        isConnected:
          {type: boolean, description: Whether the server has a provider.}
        doorbells:
          type: array
          items: {$ref: '#/components/schemas/Doorbell'}
    DoorbellPresence:
      type: object
      required: [userId, status]
      properties:
        userId: {type: string, format: uuid}
        status:
          description: Is `unknown` unless the caller could see this member and the doorbell's owner at the ring, and still can.
          type: string
          enum: [home, nearly_home, away, unknown]
    DoorbellRing:
      type: object
      required: [id, ownerId, rangAt, presences]
      properties:
        id: {type: string, format: uuid}
        ownerId: {type: string, format: uuid}
        rangAt: {type: string, format: date-time}
        presences:
          description: Omits those who have left the circle.
          type: array
          items: {$ref: '#/components/schemas/DoorbellPresence'}
    DoorbellHistory:
      type: object
      required: [rings]
      properties:
        rings:
          type: array
          items: {$ref: '#/components/schemas/DoorbellRing'}
