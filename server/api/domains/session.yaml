paths:
  /sessions:
    get:
      operationId: listSessions
      summary: Lists the caller's signed-in devices, the most recently renewed first.
      responses:
        '200':
          description: The caller's sessions.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeviceSessionList'}
        default: {$ref: '#/components/responses/Failure'}
  /sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Revokes one of the caller's sessions and closes its sockets.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': {description: The caller has no session with this ID any more.}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [sessions]
    DeviceSessionList:
      type: object
      required: [sessions]
      properties:
        sessions:
          type: array
          items: {$ref: '#/components/schemas/DeviceSession'}
    DeviceSession:
      type: object
      required: [id, deviceName, isCurrent, createdAt, renewedAt]
      properties:
        id: {type: string, format: uuid}
        deviceName: {type: string}
        isCurrent: {type: boolean}
        createdAt: {type: string, format: date-time}
        renewedAt: {type: string, format: date-time}
