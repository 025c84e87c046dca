paths:
  /pings:
    post:
      operationId: uploadPings
      summary: Stores the caller's pings, in any order, and responds after the commit.
      description: A repeated ping is stored once. An invalid ping does not affect the others.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pings]
              properties:
                pings:
                  type: array
                  maxItems: 1000
                  x-message: Send at most 1,000 locations at a time.
                  items:
                    description: A Ping. Any other value is listed in `rejected`.
                    nullable: true
                    x-go-type: json.RawMessage
      responses:
        '200':
          description: Every valid ping is committed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PingUploadResult'}
        default: {$ref: '#/components/responses/Failure'}
  /circle/map:
    get:
      operationId: getCircleMap
      summary: Returns the caller and each member who shares with the caller.
      responses:
        '200':
          description: Members who do not share with the caller are absent.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CircleMap'}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [circleMap]
    ServerFrame:
      oneOf:
        - $ref: '#/components/schemas/PingUpdateFrame'
    PingUpdateFrame:
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['ping:update']}
        data: {$ref: '#/components/schemas/MapMember'}
    Ping:
      type: object
      required: [lat, lng, accuracyM, speedMps, battery, at]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        accuracyM: {type: number, format: double, minimum: 0, maximum: 100000}
        speedMps: {type: number, format: double, description: -1 if unknown.}
        heading:
          description: Degrees clockwise from north.
          type: number
          format: double
        battery: {type: integer, description: 'Percent, or -1 if unknown.'}
        at:
          description: From 30 days ago to 2 minutes ahead.
          type: string
          format: date-time
    PingRejection:
      type: object
      required: [index, code]
      properties:
        index: {type: integer}
        code:
          type: string
          enum:
            [malformed, invalid_position, invalid_accuracy, in_future, expired]
    PingUploadResult:
      type: object
      required: [rejected]
      properties:
        rejected:
          type: array
          items: {$ref: '#/components/schemas/PingRejection'}
    MemberStatus:
      description: >-
        `away` is a fresh position that is neither home nor driving. `stale` is over 15 minutes
        old. `unknown` means that the member shares but has sent no position.
      type: string
      enum: [home, driving, away, stale, paused, unknown]
    MapMember:
      description: With the status `paused` or `unknown`, every optional property is absent.
      type: object
      required: [userId, status]
      properties:
        userId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/MemberStatus'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        at: {type: string, format: date-time}
        accuracyM: {type: number, format: double}
        speedMps: {type: number, format: double}
        heading: {type: number, format: double}
        battery: {type: integer}
        address:
          description: The nearest address or street. Absent outside the imported regions.
          type: string
        score:
          description: >-
            Absent for a stale position, without crime data, and for another member without the
            `member_scores` feature.
          type: integer
    CircleMap:
      type: object
      required: [members]
      properties:
        members:
          type: array
          items: {$ref: '#/components/schemas/MapMember'}
