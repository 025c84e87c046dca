paths:
  /hikes:
    get:
      operationId: listHikes
      summary: Lists the caller's hikes without their tracks.
      x-feature: hikes
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HikeList'}
        default: {$ref: '#/components/responses/Failure'}
  /hikes/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getHike
      summary: Returns one of the caller's hikes.
      x-feature: hikes
      responses:
        '200':
          description: The hike with its track.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Hike'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: saveHike
      summary: Stores one of up to 500 finished hikes. A repeated `id` changes nothing.
      x-feature: hikes
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Hike'}
      responses:
        '204': {description: Stored.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteHike
      summary: Deletes one of the caller's hikes, on any plan.
      responses:
        '204': {description: The caller has no hike with that ID.}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [hikes]
    HikeName:
      description: May be empty.
      type: string
      maxLength: 60
      x-message: Keep the name to 60 characters.
    HikeFields:
      type: object
      required: [name, startedAt, durationS, distanceM, elevationGainM]
      properties:
        name: {$ref: '#/components/schemas/HikeName'}
        startedAt: {type: string, format: date-time}
        durationS: {type: integer, minimum: 0, maximum: 604800}
        distanceM:
          {type: number, format: double, minimum: 0, maximum: 100000000}
        elevationGainM:
          description: Null if the phone reported no altitude.
          type: number
          format: double
          minimum: 0
          maximum: 1000000
          nullable: true
    HikePoint:
      type: object
      required: [lat, lng, altitudeM, elapsedS]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        altitudeM:
          {
            type: number,
            format: double,
            minimum: -100000,
            maximum: 100000,
            nullable: true,
          }
        elapsedS: {type: integer, minimum: 0, maximum: 604800}
    Hike:
      allOf:
        - $ref: '#/components/schemas/HikeFields'
        - type: object
          required: [points]
          properties:
            points:
              type: array
              maxItems: 5000
              x-message: That hike's track is too long to save.
              items: {$ref: '#/components/schemas/HikePoint'}
    HikeSummary:
      allOf:
        - $ref: '#/components/schemas/HikeFields'
        - type: object
          required: [id]
          properties:
            id: {type: string, format: uuid}
    HikeList:
      type: object
      required: [hikes]
      properties:
        hikes:
          type: array
          items: {$ref: '#/components/schemas/HikeSummary'}
