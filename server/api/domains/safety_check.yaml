paths:
  /safety-check:
    get:
      operationId: getSafetyCheck
      summary: Returns the circle's "Ask who's safe" of the last 12 hours.
      responses:
        '200': {$ref: '#/components/responses/CurrentSafetyCheck'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: requestSafetyCheck
      summary: Asks the circle who is safe. Within 5 minutes of a check, returns that one.
      responses:
        '200': {$ref: '#/components/responses/CurrentSafetyCheck'}
        default: {$ref: '#/components/responses/Failure'}
  /safety-check/answer:
    put:
      operationId: answerSafetyCheck
      summary: Sets the caller's answer. Idempotent.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [checkId, status]
              properties:
                checkId: {type: string, format: uuid}
                status: {$ref: '#/components/schemas/SafetyStatus'}
                answeredAt:
                  description: The original time of an answer that was queued offline.
                  type: string
                  format: date-time
      responses:
        '204': {description: The answer is stored.}
        default: {$ref: '#/components/responses/Failure'}
components:
  responses:
    CurrentSafetyCheck:
      description: The circle's check.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SafetyCheckResult'}
  schemas:
    ResourceName:
      enum: [safetyCheck]
    SafetyStatus:
      type: string
      enum: [safe, needs_help]
    SafetyCheckResult:
      description: '`check` is absent if nobody has asked.'
      type: object
      properties:
        check: {$ref: '#/components/schemas/SafetyCheck'}
    SafetyCheck:
      type: object
      required: [id, requesterId, requestedAt, repeatableAt, expiresAt, answers]
      properties:
        id: {type: string, format: uuid}
        requesterId: {type: string, format: uuid}
        requestedAt: {type: string, format: date-time}
        repeatableAt:
          description: From this time on, a request starts a new check.
          type: string
          format: date-time
        expiresAt: {type: string, format: date-time}
        answers:
          description: Each member's latest answer, which may be to an earlier check.
          type: array
          items: {$ref: '#/components/schemas/SafetyCheckAnswer'}
    SafetyCheckAnswer:
      type: object
      required: [userId, checkId, status, answeredAt]
      properties:
        userId: {type: string, format: uuid}
        checkId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/SafetyStatus'}
        answeredAt: {type: string, format: date-time}
