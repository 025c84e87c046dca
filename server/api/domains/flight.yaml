paths:
  /flights:
    get:
      operationId: listFlights
      summary: Returns the caller's flights by arrival time, those over an hour past it last.
      x-feature: flights
      responses:
        '200':
          description: The flights.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FlightList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: addFlight
      summary: Tracks a flight. Adding it again, in any spelling, changes nothing.
      x-feature: flights
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FlightDraft'}
      responses:
        '204': {description: The caller tracks the flight.}
        default: {$ref: '#/components/responses/Failure'}
  /flights/{id}:
    delete:
      operationId: deleteFlight
      summary: Stops tracking a flight, on any plan. Idempotent.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': {description: The caller has no flight with this ID.}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [flights]
    FlightNumber:
      description: An IATA flight designator. Case, separators and leading zeros are ignored.
      type: string
      maxLength: 20
      pattern: '^\W*([A-Za-z][A-Za-z0-9]|[0-9][A-Za-z])\W*0*[1-9][0-9]{0,3}[A-Za-z]?\W*$'
      x-message: Enter the airline's two-character code and the number, like UA 123.
    FlightDraft:
      type: object
      required: [number, date]
      properties:
        number: {$ref: '#/components/schemas/FlightNumber'}
        date:
          description: The scheduled departure date at the origin.
          type: string
          format: date
    FlightStatus:
      type: string
      enum: [scheduled, departed, landed, canceled, diverted]
    Airport:
      type: object
      required: [code, name, lat, lng]
      properties:
        code: {type: string}
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    Flight:
      allOf:
        - $ref: '#/components/schemas/FlightDraft'
        - $ref: '#/components/schemas/LeaveByFields'
        - type: object
          required:
            [
              id,
              status,
              origin,
              destination,
              departureAt,
              scheduledArrivalAt,
              arrivalAt,
              isDelayed,
              updatedAt,
              isStale,
            ]
          properties:
            id: {type: string, format: uuid}
            status: {$ref: '#/components/schemas/FlightStatus'}
            origin: {$ref: '#/components/schemas/Airport'}
            destination: {$ref: '#/components/schemas/Airport'}
            departureAt: {type: string, format: date-time}
            scheduledArrivalAt: {type: string, format: date-time}
            arrivalAt:
              description: The actual time, or else the latest estimate.
              type: string
              format: date-time
            isDelayed:
              description: The arrival is 15 minutes or more behind schedule.
              type: boolean
            terminal: {type: string}
            baggageClaim: {type: string}
            updatedAt:
              description: When the provider last answered.
              type: string
              format: date-time
            isStale: {type: boolean, description: A refresh is overdue.}
    FlightList:
      type: object
      required: [isConnected, flights]
      properties:
        isConnected:
          {type: boolean, description: Whether the server has a provider.}
        flights:
          type: array
          items: {$ref: '#/components/schemas/Flight'}
