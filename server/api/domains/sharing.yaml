paths:
  /grants:
    get:
      operationId: listGrants
      summary: Lists the other members of the caller's circle, and whether each sees the caller.
      responses:
        '200':
          description: The caller's grants, in the order in which the members joined.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareGrantList'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: setGrant
      summary: Turns the caller's grant to one member on or off. It takes effect with a Family plan.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShareGrantUpdate'}
      responses:
        '204': {description: The grant is stored.}
        default: {$ref: '#/components/responses/Failure'}
  /me/pause:
    put:
      operationId: setPause
      summary: Pauses or resumes the caller's sharing for every viewer.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [paused]
              properties:
                paused: {type: boolean}
      responses:
        '204': {description: The state is stored.}
        default: {$ref: '#/components/responses/Failure'}
  /me/access-log:
    get:
      operationId: getAccessLog
      summary: Lists who received the caller's location in the last 30 days.
      responses:
        '200':
          description: One entry per viewer and day, newest day first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccessLog'}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [grants, accessLog]
    ShareGrantUpdate:
      type: object
      required: [toUserId, enabled]
      properties:
        toUserId: {type: string, format: uuid}
        enabled: {type: boolean}
    ShareGrant:
      type: object
      required: [toUserId, enabled, canViewNow, hasSosOverride]
      properties:
        toUserId: {type: string, format: uuid}
        enabled: {type: boolean}
        canViewNow:
          description: The result of the grant, the pause, the plan and an SOS together.
          type: boolean
        hasSosOverride:
          description: The member is a contact of the caller's open SOS.
          type: boolean
    ShareGrantList:
      type: object
      required: [grants]
      properties:
        grants:
          type: array
          items: {$ref: '#/components/schemas/ShareGrant'}
    AccessLogEntry:
      type: object
      required: [viewerId, displayName, date]
      properties:
        viewerId: {type: string, format: uuid}
        displayName: {type: string}
        date:
          description: In the caller's time zone.
          type: string
          format: date
    AccessLog:
      type: object
      required: [entries]
      properties:
        entries:
          type: array
          items: {$ref: '#/components/schemas/AccessLogEntry'}
