paths:
  /me/push-device:
    put:
      operationId: registerPushDevice
      summary: Sets the push token of the caller's session. It is removed with the session.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PushDevice'}
      responses:
        '204': {description: Later pushes list the device.}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    PushDevice:
      type: object
      required: [platform, token]
      properties:
        platform: {type: string, enum: [ios, android]}
        token:
          {type: string, format: password, pattern: '^[!-~]+$', maxLength: 1024}
    ServerFrame:
      oneOf:
        - $ref: '#/components/schemas/NotificationFrame'
    NotificationFrame:
      description: Accompanies each delivery attempt, so an ID can arrive more than once.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['notification:new']}
        data: {$ref: '#/components/schemas/UserNotification'}
    UserNotification:
      type: object
      required: [id, title, body, data]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        body: {type: string}
        data:
          description: >-
            Holds `type`, `priority` (normal, high or sos), the ID of the event, and `url`, the
            deep link that a tap opens. `alarm` is "true" if it should sound in silent mode.
          type: object
          additionalProperties: {type: string}
