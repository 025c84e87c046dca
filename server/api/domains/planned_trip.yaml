paths:
  /planned-trips:
    get:
      operationId: listPlannedTrips
      summary: Returns the caller's planned trips by departure time.
      x-feature: trips
      responses:
        '200':
          description: The trips.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlannedTripList'}
        default: {$ref: '#/components/responses/Failure'}
  /planned-trips/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: savePlannedTrip
      summary: Creates or replaces the trip with a client-generated ID. Idempotent.
      x-feature: trips
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PlannedTripDraft'}
      responses:
        '204': {description: The trip is stored.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deletePlannedTrip
      summary: Deletes a planned trip, on any plan. Idempotent.
      responses:
        '204': {description: The caller has no planned trip with this ID.}
        default: {$ref: '#/components/responses/Failure'}
  /routes/departures:
    post:
      operationId: compareDepartures
      summary: Plans five departures an hour apart around `departAt`, none in the past. Stores nothing.
      x-feature: trips
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DepartureComparisonRequest'}
      responses:
        '200':
          description: The departures, earliest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DepartureComparison'}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [plannedTrips]
    Waypoint:
      type: object
      required: [name, lat, lng]
      properties:
        name: {$ref: '#/components/schemas/TripDestinationName'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    PlannedTripDraft:
      description: Without `origin`, the trip starts wherever the user is.
      type: object
      required: [destination, departAt]
      properties:
        origin: {$ref: '#/components/schemas/Waypoint'}
        destination: {$ref: '#/components/schemas/Waypoint'}
        departAt: {type: string, format: date-time}
    PlannedTrip:
      allOf:
        - $ref: '#/components/schemas/PlannedTripDraft'
        - type: object
          required: [id]
          properties:
            id: {type: string, format: uuid}
    PlannedTripList:
      type: object
      required: [trips]
      properties:
        trips:
          type: array
          items: {$ref: '#/components/schemas/PlannedTrip'}
    DepartureComparisonRequest:
      type: object
      required: [originLat, originLng, destLat, destLng, departAt]
      properties:
        originLat: {$ref: '#/components/schemas/Latitude'}
        originLng: {$ref: '#/components/schemas/Longitude'}
        destLat: {$ref: '#/components/schemas/Latitude'}
        destLng: {$ref: '#/components/schemas/Longitude'}
        departAt: {type: string, format: date-time}
    DepartureRoute:
      type: object
      required: [kind, etaS, safetyScore]
      properties:
        kind: {$ref: '#/components/schemas/RouteKind'}
        etaS: {type: integer}
        safetyScore: {type: integer, nullable: true}
    DepartureOption:
      type: object
      required: [departAt, routes]
      properties:
        departAt: {type: string, format: date-time}
        routes:
          description: Fastest, Safe and Safest, or none if closures block every route at that time.
          type: array
          items: {$ref: '#/components/schemas/DepartureRoute'}
    DepartureComparison:
      type: object
      required: [departures]
      properties:
        departures:
          type: array
          items: {$ref: '#/components/schemas/DepartureOption'}
