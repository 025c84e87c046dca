paths:
  /car:
    get:
      operationId: getCarStatus
      summary: Returns the caller's car, read from the provider unless it was in the last 30 s.
      x-feature: car
      responses:
        '200':
          description: '`car` is absent without a link.'
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CarStatus'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: linkCar
      summary: Links a car. A user has one at most.
      x-feature: car
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LinkRequest'}
      responses:
        '204': {description: The car is linked.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unlinkCar
      summary: Unlinks the caller's car and deletes its state, on any plan. Idempotent.
      responses:
        '204': {description: The caller has no car.}
        default: {$ref: '#/components/responses/Failure'}
  /car/destination:
    post:
      operationId: sendCarDestination
      summary: Sends a destination to the car's navigation system.
      x-feature: car
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Waypoint'}
      responses:
        '204': {description: The provider has accepted the destination.}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [car]
    CarState:
      description: A property that the car does not report is absent.
      type: object
      required: [isMoving, reportedAt]
      properties:
        isMoving: {type: boolean}
        parkedPosition: {$ref: '#/components/schemas/Coordinate'}
        rangeM: {type: integer}
        isLocked: {type: boolean}
        reportedAt: {type: string, format: date-time}
    Car:
      type: object
      required: [name, isStale]
      properties:
        name: {type: string}
        state: {$ref: '#/components/schemas/CarState'}
        isStale:
          description: The provider failed, so `state` is the last known one, if any.
          type: boolean
    CarStatus:
      type: object
      required: [isConnected]
      properties:
        isConnected:
          {type: boolean, description: Whether the server has a provider.}
        car: {$ref: '#/components/schemas/Car'}
