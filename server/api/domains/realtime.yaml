paths:
  /ws:
    get:
      operationId: openSocket
      summary: Opens the WebSocket, which carries ServerFrame and ClientFrame as JSON text.
      description: >-
        The client sends a heartbeat frame every 25 s and the server echoes it. The server closes
        with code 4401 when the session is revoked.
      responses:
        '101': {description: Switching protocols.}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ServerFrame:
      oneOf:
        - $ref: '#/components/schemas/HeartbeatFrame'
        - $ref: '#/components/schemas/ResourceChangedFrame'
        - $ref: '#/components/schemas/ResyncFrame'
        - $ref: '#/components/schemas/ErrorFrame'
    ClientFrame:
      oneOf:
        - $ref: '#/components/schemas/HeartbeatFrame'
    HeartbeatFrame:
      type: object
      required: [type]
      properties:
        type: {type: string, enum: [heartbeat]}
    ResyncFrame:
      description: Frames may have been lost, so the client refetches what it shows.
      type: object
      required: [type]
      properties:
        type: {type: string, enum: [resync]}
    ResourceName:
      description: The first element of the app's query keys for that resource.
      type: string
    ResourceChangedFrame:
      description: The client refetches the resource, which applies authorization anew.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['resource:changed']}
        data:
          type: object
          required: [resource]
          properties:
            resource: {$ref: '#/components/schemas/ResourceName'}
    ErrorFrame:
      description: The server could not process a client frame.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: [error]}
        data: {$ref: '#/components/schemas/FrameError'}
    FrameError:
      allOf:
        - $ref: '#/components/schemas/ErrorBody'
        - type: object
          required: [status]
          properties:
            status: {type: integer, description: The equivalent HTTP status.}
            id: {type: string, description: The `data.id` of the client frame.}
