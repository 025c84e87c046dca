paths:
  /trips:
    post:
      operationId: startTrip
      summary: Starts a trip and ends the caller's other active one. Repeating an ID changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TripStart'}
      responses:
        '200': {$ref: '#/components/responses/CurrentTrip'}
        default: {$ref: '#/components/responses/Failure'}
  /trips/active:
    get:
      operationId: getActiveTrip
      summary: Returns the trip that the caller is driving, if any.
      responses:
        '200':
          description: '`trip` is absent without an active trip.'
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ActiveTrip'}
        default: {$ref: '#/components/responses/Failure'}
  /trips/{id}/route:
    put:
      operationId: replanTrip
      summary: Plans the trip's routes again from the car's position and follows the one of `kind`.
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TripReplan'}
      responses:
        '200': {$ref: '#/components/responses/CurrentTrip'}
        default: {$ref: '#/components/responses/Failure'}
  /trips/{id}/end:
    post:
      operationId: endTrip
      summary: Ends the trip. Ending it again changes nothing.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': {description: The caller has no active trip with this ID.}
        default: {$ref: '#/components/responses/Failure'}
components:
  responses:
    CurrentTrip:
      description: The trip.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Trip'}
  schemas:
    ResourceName:
      enum: [activeTrip]
    TripDestinationName:
      type: string
      maxLength: 200
      x-message: Enter a destination name of up to 200 characters.
    TripStart:
      type: object
      required: [id, kind, originLat, originLng, destLat, destLng, destName]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/RouteKind'}
        originLat: {$ref: '#/components/schemas/Latitude'}
        originLng: {$ref: '#/components/schemas/Longitude'}
        heading: {$ref: '#/components/schemas/RouteHeading'}
        destLat: {$ref: '#/components/schemas/Latitude'}
        destLng: {$ref: '#/components/schemas/Longitude'}
        destName: {$ref: '#/components/schemas/TripDestinationName'}
        ignoresCrime: {$ref: '#/components/schemas/RouteIgnoresCrime'}
    TripReplan:
      type: object
      required: [kind, originLat, originLng]
      properties:
        kind: {$ref: '#/components/schemas/RouteKind'}
        originLat: {$ref: '#/components/schemas/Latitude'}
        originLng: {$ref: '#/components/schemas/Longitude'}
        heading: {$ref: '#/components/schemas/RouteHeading'}
    TripState:
      type: string
      enum: [planned, active, ended]
    Trip:
      type: object
      required:
        [
          id,
          state,
          destLat,
          destLng,
          destName,
          ignoresCrime,
          startedAt,
          plannedAt,
          activeRouteId,
          routes,
          sources,
        ]
      properties:
        id: {type: string, format: uuid}
        state: {$ref: '#/components/schemas/TripState'}
        destLat: {$ref: '#/components/schemas/Latitude'}
        destLng: {$ref: '#/components/schemas/Longitude'}
        destName: {type: string}
        ignoresCrime: {$ref: '#/components/schemas/RouteIgnoresCrime'}
        startedAt: {type: string, format: date-time}
        plannedAt:
          description: When the routes were last planned.
          type: string
          format: date-time
        activeRouteId: {type: string, format: uuid}
        routes:
          description: Fastest, Safe and Safest, in that order.
          type: array
          items: {$ref: '#/components/schemas/Route'}
        sources: {$ref: '#/components/schemas/RouteSources'}
    ActiveTrip:
      type: object
      properties:
        trip: {$ref: '#/components/schemas/Trip'}
