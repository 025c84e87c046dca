paths:
  /alert-settings:
    get:
      operationId: getAlertSettings
      summary: Lists the alerts that the caller has switched off. All others are on.
      responses:
        '200': {$ref: '#/components/responses/CurrentAlertSettings'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: setAlertEnabled
      summary: Switches one alert on or off for the caller.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [topic, enabled]
              properties:
                topic: {$ref: '#/components/schemas/AlertTopic'}
                enabled: {type: boolean}
      responses:
        '200': {$ref: '#/components/responses/CurrentAlertSettings'}
        default: {$ref: '#/components/responses/Failure'}
components:
  responses:
    CurrentAlertSettings:
      description: The caller's settings.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/AlertSettings'}
  schemas:
    ResourceName:
      enum: [alertSettings]
    AlertTopic:
      type: object
      required: [kind]
      properties:
        kind:
          description: '`member` covers the arrivals, departures and battery of one member.'
          type: string
          enum: [arrival, departure, low_battery, member, doorbell_ring]
        targetId:
          description: The user for `member`. The Spot for `arrival` and `departure`, which mean Home without it.
          type: string
          format: uuid
    AlertSettings:
      type: object
      required: [mutedTopics]
      properties:
        mutedTopics:
          type: array
          items: {$ref: '#/components/schemas/AlertTopic'}
