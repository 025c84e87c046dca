paths:
  /insights:
    get:
      operationId: getInsights
      summary: Returns the caller's frequent places and briefing. Without consent it gives 409.
      x-feature: insights
      responses:
        '200':
          description: Only what has at least `minSampleCount` samples.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Insights'}
        default: {$ref: '#/components/responses/Failure'}
  /insights/consent:
    get:
      operationId: getInsightConsent
      summary: Reports whether the caller has opted in, on any plan.
      responses:
        '200':
          description: The consent.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InsightConsent'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: enableInsights
      summary: Opts in and learns from the caller's stored pings.
      x-feature: insights
      responses:
        '204': {description: Enabled.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: disableInsights
      summary: Opts out and deletes what was learned, on any plan.
      responses:
        '204': {description: Disabled.}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [insights, insightConsent]
    InsightConsent:
      type: object
      required: [enabled]
      properties:
        enabled: {type: boolean}
    Insights:
      type: object
      required: [minSampleCount, places, briefing]
      properties:
        minSampleCount:
          description: The days that a place or an arrival time needs.
          type: integer
        places:
          description: Most visited first.
          type: array
          items: {$ref: '#/components/schemas/FrequentPlace'}
        briefing:
          description: The arrivals expected within 24 hours, earliest first.
          type: array
          items: {$ref: '#/components/schemas/ExpectedVisit'}
    FrequentPlace:
      type: object
      required: [name, lat, lng, dayCount, routines]
      properties:
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        dayCount: {type: integer, description: Days with a stay.}
        routines:
          type: array
          items: {$ref: '#/components/schemas/ArrivalRoutine'}
    ArrivalRoutine:
      type: object
      required: [minuteOfDay, weekdays, sampleCount]
      properties:
        minuteOfDay:
          description: The median arrival, in the user's time zone.
          type: integer
        weekdays:
          description: Ascending; 0 is Sunday. Empty if the arrival is likely on no particular day.
          type: array
          items: {type: integer}
        sampleCount: {type: integer}
    ExpectedVisit:
      type: object
      required: [name, usualAt, isLate, score]
      properties:
        name: {type: string}
        usualAt: {type: string, format: date-time}
        isLate:
          description: Also false while the user's position is unknown.
          type: boolean
        score: {$ref: '#/components/schemas/ScoreResult'}
