paths:
  /circle:
    get:
      operationId: getCircle
      summary: Returns the caller's circle, or 404 with the code `no_circle`.
      responses:
        '200': {$ref: '#/components/responses/CurrentCircle'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createCircle
      summary: Creates a circle that the caller owns.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: {$ref: '#/components/schemas/CircleName'}
      responses:
        '200': {$ref: '#/components/responses/CurrentCircle'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: renameCircle
      summary: Renames the circle that the caller owns.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: {$ref: '#/components/schemas/CircleName'}
      responses:
        '200': {$ref: '#/components/responses/CurrentCircle'}
        default: {$ref: '#/components/responses/Failure'}
  /circle/invite-code:
    post:
      operationId: replaceInviteCode
      summary: Replaces the invite code of the circle that the caller owns.
      responses:
        '200': {$ref: '#/components/responses/CurrentCircle'}
        default: {$ref: '#/components/responses/Failure'}
  /circle/join:
    post:
      operationId: joinCircle
      summary: Joins by invite code. A full circle gives 409.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [inviteCode]
              properties:
                inviteCode: {$ref: '#/components/schemas/InviteCode'}
      responses:
        '200': {$ref: '#/components/responses/CurrentCircle'}
        default: {$ref: '#/components/responses/Failure'}
  /circle/members/{userId}:
    delete:
      operationId: removeCircleMember
      summary: Leaves the circle (own ID) or, as its owner, removes a member.
      parameters:
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204': {description: The user is no longer a member.}
        default: {$ref: '#/components/responses/Failure'}
components:
  responses:
    CurrentCircle:
      description: The caller's circle.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Circle'}
  schemas:
    ResourceName:
      enum: [circle]
    CircleName:
      type: string
      maxLength: 50
      pattern: '\S'
      x-message: Enter a circle name of up to 50 characters.
    InviteCode:
      description: Case and surrounding spaces are ignored.
      type: string
      maxLength: 20
      pattern: '^\s*[A-Za-z0-9]{6}\s*$'
      x-message: An invite code has 6 letters and numbers.
    Circle:
      type: object
      required: [id, name, ownerId, planType, inviteCode, maxMembers, members]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        ownerId: {type: string, format: uuid}
        planType: {$ref: '#/components/schemas/CirclePlan'}
        planEndsAt:
          description: Present after the member who holds the plan has left.
          type: string
          format: date-time
        inviteCode: {type: string}
        maxMembers: {type: integer}
        members:
          description: In the order in which they joined.
          type: array
          items: {$ref: '#/components/schemas/CircleMember'}
    CircleMember:
      type: object
      required: [userId, displayName, phone, avatarUrl, role, joinedAt]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        phone: {type: string}
        avatarUrl: {type: string, nullable: true}
        role: {type: string, enum: [owner, member]}
        joinedAt: {type: string, format: date-time}
