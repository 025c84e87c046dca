paths:
  /sos:
    get:
      operationId: listSosEvents
      summary: Lists the open events of the caller and of those who have the caller as a contact.
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SosEventList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: raiseSos
      summary: Alerts the caller's contacts. No plan, pause or rate limit applies.
      description: >-
        A repeated `id` changes nothing. A new `id` joins the caller's open event, if there is one,
        and addresses that event from then on.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SosRequest'}
      responses:
        '200': {$ref: '#/components/responses/CurrentSosEvent'}
        default: {$ref: '#/components/responses/Failure'}
  /sos/{id}:
    get:
      operationId: getSosEvent
      summary: Returns an event, open or ended, to its sender or a contact.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200': {$ref: '#/components/responses/CurrentSosEvent'}
        default: {$ref: '#/components/responses/Failure'}
  /sos/{id}/ack:
    post:
      operationId: acknowledgeSos
      summary: Records that a contact is responding.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200': {$ref: '#/components/responses/CurrentSosEvent'}
        default: {$ref: '#/components/responses/Failure'}
  /sos/{id}/stop:
    post:
      operationId: stopSos
      summary: Ends the caller's event, as `resolved` if a contact responded, else as `cancelled`.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200': {$ref: '#/components/responses/CurrentSosEvent'}
        default: {$ref: '#/components/responses/Failure'}
  /live/{token}:
    parameters:
      - {
          name: token,
          in: path,
          required: true,
          schema: {type: string, format: password, maxLength: 200},
        }
    get:
      operationId: getSosLivePage
      summary: The page that an external contact's email links to. The token is the credential.
      security: []
      responses:
        '200': {description: An HTML page.}
        '404': {description: An HTML page that says that the link has expired.}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: acknowledgeSosLivePage
      summary: Records that the external contact is responding.
      security: []
      responses:
        '303': {description: Redirects to the page.}
        default: {$ref: '#/components/responses/Failure'}
components:
  responses:
    CurrentSosEvent:
      description: The event as the caller may see it.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SosEvent'}
  schemas:
    ResourceName:
      enum: [sos]
    ServerFrame:
      oneOf:
        - $ref: '#/components/schemas/SosUpdateFrame'
        - $ref: '#/components/schemas/SosAckFrame'
    ClientFrame:
      oneOf:
        - $ref: '#/components/schemas/SosAckRequestFrame'
    SosType: {type: string, enum: [sos, crash]}
    SosCause:
      description: A press of the SOS button, or the kind of the check-in that was missed.
      type: string
      enum: [manual, crash, timer, hike]
    UncheckedDegrees:
      description: An invalid position is ignored, so that it cannot block an alert.
      type: number
      format: double
      nullable: true
    ClientSendTime:
      description: The phone's clock at this attempt. Its offset from the server's corrects startedAt.
      type: string
      format: date-time
    SosRequest:
      type: object
      required: [id, type]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/SosType'}
        startedAt: {type: string, format: date-time, nullable: true}
        sentAt: {$ref: '#/components/schemas/ClientSendTime'}
        lat: {$ref: '#/components/schemas/UncheckedDegrees'}
        lng: {$ref: '#/components/schemas/UncheckedDegrees'}
    SosEventList:
      type: object
      required: [events]
      properties:
        events:
          type: array
          items: {$ref: '#/components/schemas/SosEvent'}
    SosEvent:
      description: A contact gets no position once the event has ended.
      type: object
      required:
        - id
        - userId
        - displayName
        - phone
        - avatarUrl
        - type
        - cause
        - note
        - state
        - lat
        - lng
        - position
        - startedAt
        - alertedAt
        - endedAt
        - recipients
        - acks
      properties:
        id: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        displayName: {type: string}
        phone: {type: string}
        avatarUrl: {type: string, nullable: true}
        type: {$ref: '#/components/schemas/SosType'}
        cause: {$ref: '#/components/schemas/SosCause'}
        note: {type: string, description: The note of the missed check-in.}
        state: {type: string, enum: [active, acknowledged, resolved, cancelled]}
        lat:
          {
            type: number,
            format: double,
            nullable: true,
            description: Where it was raised.,
          }
        lng: {type: number, format: double, nullable: true}
        position:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/SosPosition'
        startedAt: {type: string, format: date-time}
        alertedAt:
          description: Advances when another trigger joins the event and contacts are alerted anew.
          type: string
          format: date-time
        endedAt: {type: string, format: date-time, nullable: true}
        recipients:
          type: array
          items: {$ref: '#/components/schemas/SosRecipient'}
        acks:
          type: array
          items: {$ref: '#/components/schemas/SosAck'}
    SosPosition:
      description: The newest known position.
      type: object
      required: [lat, lng, at, accuracyM, battery, address]
      properties:
        lat: {type: number, format: double}
        lng: {type: number, format: double}
        at: {type: string, format: date-time}
        accuracyM: {type: number, format: double, nullable: true}
        battery: {type: integer, nullable: true}
        address:
          {type: string, description: Empty outside the imported regions.}
    SosRecipient:
      type: object
      required: [contactId, name, avatarUrl, channel, delivery]
      properties:
        contactId: {type: string, format: uuid}
        name: {type: string}
        avatarUrl: {type: string, nullable: true}
        channel:
          description: '`none` is an external contact without an email address or over its daily limit.'
          type: string
          enum: [push, email, none]
        delivery:
          description: >-
            `sent`: the SMTP server accepted the email, the gateway accepted a push for a registered
            device, or the contact's app fetched the event. `unreached`: none of these within 10 s.
            Each change sends the event's sender `resource:changed`.
          type: string
          enum: [pending, sent, unreached]
    SosAck:
      type: object
      required: [sosId, contactId, at]
      properties:
        sosId: {type: string, format: uuid}
        contactId: {type: string, format: uuid}
        at: {type: string, format: date-time}
    SosUpdateFrame:
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['sos:update']}
        data: {$ref: '#/components/schemas/SosEvent'}
    SosAckFrame:
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['sos:ack']}
        data: {$ref: '#/components/schemas/SosAck'}
    SosAckRequestFrame:
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['sos:ack']}
        data:
          type: object
          required: [sosId]
          properties:
            sosId: {type: string, format: uuid}
