paths:
  /drives:
    get:
      operationId: listDrives
      summary: Lists the caller's drives of the last 30 days, a few days per page.
      x-feature: trips
      parameters:
        - name: before
          in: query
          description: The `nextBefore` of the previous page.
          schema: {type: string, format: date-time}
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PastDrivePage'}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [drives]
    PastDrivePage:
      type: object
      required: [drives, nextBefore]
      properties:
        drives:
          type: array
          items: {$ref: '#/components/schemas/PastDrive'}
        nextBefore:
          description: Null on the last page.
          type: string
          format: date-time
          nullable: true
    PastDrive:
      type: object
      required:
        [
          startedAt,
          endedAt,
          startName,
          endName,
          distanceM,
          topSpeedMps,
          polyline,
        ]
      properties:
        startedAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time}
        startName:
          {type: string, nullable: true, description: Null without map data.}
        endName:
          {type: string, nullable: true, description: Null without map data.}
        distanceM: {type: number, format: double}
        topSpeedMps:
          description: The highest speed on which consecutive pings agree.
          type: number
          format: double
        polyline:
          {type: string, description: An encoded polyline of precision 5.}
