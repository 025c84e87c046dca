paths:
  /score:
    get:
      operationId: getScore
      summary: Returns the Worry Score of a point.
      parameters:
        - $ref: '#/components/parameters/PointLat'
        - $ref: '#/components/parameters/PointLng'
        - $ref: '#/components/parameters/ScoreTime'
      responses:
        '200':
          description: The score, its components and advice.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScoreResult'}
        default: {$ref: '#/components/responses/Failure'}
  /threat-report:
    get:
      operationId: getThreatReport
      summary: Returns a safety briefing for a destination.
      parameters:
        - $ref: '#/components/parameters/PointLat'
        - $ref: '#/components/parameters/PointLng'
        - $ref: '#/components/parameters/ScoreTime'
      responses:
        '200':
          description: The score with its incidents by type and by hour.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ThreatReport'}
        default: {$ref: '#/components/responses/Failure'}
  /crime/heat:
    get:
      operationId: getCrimeHeat
      summary: Returns the incident density in a map viewport.
      parameters:
        - {
            name: south,
            in: query,
            required: true,
            schema: {$ref: '#/components/schemas/Latitude'},
          }
        - {
            name: west,
            in: query,
            required: true,
            schema: {$ref: '#/components/schemas/Longitude'},
          }
        - {
            name: north,
            in: query,
            required: true,
            schema: {$ref: '#/components/schemas/Latitude'},
          }
        - {
            name: east,
            in: query,
            required: true,
            schema: {$ref: '#/components/schemas/Longitude'},
          }
      responses:
        '200':
          description: The cells that have incidents.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CrimeHeat'}
        default: {$ref: '#/components/responses/Failure'}
components:
  parameters:
    PointLat:
      {
        name: lat,
        in: query,
        required: true,
        schema: {$ref: '#/components/schemas/Latitude'},
      }
    PointLng:
      {
        name: lng,
        in: query,
        required: true,
        schema: {$ref: '#/components/schemas/Longitude'},
      }
    ScoreTime:
      name: at
      in: query
      description: The default is now.
      schema: {type: string, format: date-time}
  schemas:
    ScoreResult:
      type: object
      required:
        [
          lat,
          lng,
          at,
          score,
          crimeComponent,
          hourComponent,
          alertComponent,
          incidentCount,
          newestIncidentAt,
          placeName,
          advice,
          adviceItems,
          alerts,
          alertFeed,
        ]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        at: {type: string, format: date-time}
        score:
          description: Null where no crime data covers the point. The count and the crime and hour components are then 0 and mean nothing.
          type: integer
          minimum: 1
          maximum: 10
          nullable: true
        crimeComponent: {type: number, format: double}
        hourComponent: {type: number, format: double}
        alertComponent: {type: number, format: double}
        incidentCount:
          description: Within 805 m, in the 90 days that end at `newestIncidentAt`.
          type: integer
        newestIncidentAt:
          description: The region's newest incident. Null when `score` is.
          type: string
          format: date-time
          nullable: true
        placeName:
          description: The nearest address or intersection.
          type: string
          nullable: true
        advice:
          description: Each of `adviceItems` as one line.
          type: array
          items: {type: string}
        adviceItems:
          description: Most relevant first.
          type: array
          items: {$ref: '#/components/schemas/ScoreAdvice'}
        alerts:
          description: In force at the point and time, most urgent first.
          type: array
          items: {$ref: '#/components/schemas/ScoreAlert'}
        alertFeed: {$ref: '#/components/schemas/FeedStatus'}
    ScoreAdvice:
      type: object
      required: [kind, title, detail]
      properties:
        kind: {type: string, enum: [alert, time, crime, safety_timer]}
        title: {type: string}
        detail: {type: string}
    ScoreAlert:
      type: object
      required: [id, name, isSevereWarning, endsAt]
      properties:
        id: {type: string}
        name: {type: string}
        isSevereWarning:
          description: The first such alert replaces the score's headline.
          type: boolean
        endsAt: {type: string, format: date-time}
    ThreatReport:
      type: object
      required: [score, incidentsByType, incidentsByHour, localHour]
      properties:
        score: {$ref: '#/components/schemas/ScoreResult'}
        incidentsByType:
          description: Commonest first.
          type: array
          items: {$ref: '#/components/schemas/IncidentTypeCount'}
        incidentsByHour:
          description: 24 counts, by hour in the region's time zone.
          type: array
          items: {type: integer, format: int32}
        localHour:
          description: The index of `score.at` in `incidentsByHour`. Null without coverage.
          type: integer
          nullable: true
    IncidentTypeCount:
      type: object
      required: [type, count]
      properties:
        type: {type: string}
        count: {type: integer}
    CrimeHeat:
      type: object
      required: [coverage, cells]
      properties:
        coverage:
          description: '`covered` means that crime data covers some of the viewport.'
          type: string
          enum: [covered, no_data, too_wide]
        cells:
          type: array
          items: {$ref: '#/components/schemas/CrimeHeatCell'}
    CrimeHeatCell:
      type: object
      required: [level, polyline]
      properties:
        level: {type: integer, minimum: 1, maximum: 5}
        polyline:
          description: The hexagon's vertices as an encoded polyline of precision 5.
          type: string
