paths:
  /events:
    get:
      operationId: listEvents
      summary: Returns the circle's occurrences that overlap a range of up to 100 days, by start.
      description: The first 25 upcoming ones that the caller attends and that have a place carry a leave-by status.
      parameters:
        - {
            name: from,
            in: query,
            required: true,
            schema: {type: string, format: date-time},
          }
        - {
            name: to,
            in: query,
            required: true,
            schema: {type: string, format: date-time},
          }
      responses:
        '200':
          description: The occurrences.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CalendarEventList'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - {
          name: occurrenceIndex,
          in: query,
          schema: {$ref: '#/components/schemas/OccurrenceIndex'},
        }
    get:
      operationId: getEvent
      summary: Returns one occurrence, by default the first.
      responses:
        '200':
          description: The occurrence.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CalendarEvent'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: saveEvent
      summary: Creates or replaces the event with a client-generated ID. Idempotent.
      description: In a series, `start` and `end` are those of `occurrenceIndex`, and every other week moves with it.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventDraft'}
      responses:
        '204': {description: The event is stored.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteEvent
      summary: Deletes one occurrence, or without `occurrenceIndex` all of them. Idempotent.
      responses:
        '204': {description: The event or the occurrence no longer exists.}
        default: {$ref: '#/components/responses/Failure'}
  /circle/next-events:
    get:
      operationId: listNextEvents
      summary: Returns each member's next occurrence that starts within 7 days.
      responses:
        '200':
          description: One entry per member who has such an occurrence.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NextEventList'}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [events]
    EventTitle:
      type: string
      maxLength: 100
      pattern: '\S'
      x-message: Enter a title of up to 100 characters.
    EventNotes:
      type: string
      maxLength: 2000
      x-message: Notes can be up to 2,000 characters.
    OccurrenceIndex:
      description: The number of weeks since the first occurrence.
      type: integer
      minimum: 0
      maximum: 1039
    OccurrenceKey:
      type: object
      required: [id, occurrenceIndex]
      properties:
        id: {type: string, format: uuid}
        occurrenceIndex: {$ref: '#/components/schemas/OccurrenceIndex'}
    EventFields:
      description: '`lat` and `lng` go together.'
      type: object
      required: [title, start, end, timeZone, attendeeIds]
      properties:
        title: {$ref: '#/components/schemas/EventTitle'}
        notes: {$ref: '#/components/schemas/EventNotes'}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time, description: Exclusive.}
        timeZone:
          description: The IANA zone in which a series keeps its time of day.
          type: string
          maxLength: 64
        isAllDay:
          description: Widens `start` and `end` to whole days of `timeZone`.
          type: boolean
        repeatsWeekly: {type: boolean}
        repeatsUntil:
          description: The last date on which an occurrence may start.
          type: string
          format: date
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        placeName: {type: string, maxLength: 300}
        placeAddress: {type: string, maxLength: 300}
        attendeeIds:
          type: array
          minItems: 1
          maxItems: 5
          items: {type: string, format: uuid}
          x-message: Choose who's going.
    EventDraft:
      allOf:
        - $ref: '#/components/schemas/EventFields'
        - type: object
          description: Saving deletes the occurrence in `replaces`, which is how one week of a series is edited.
          properties:
            replaces: {$ref: '#/components/schemas/OccurrenceKey'}
    CalendarEvent:
      description: One occurrence of an event.
      allOf:
        - $ref: '#/components/schemas/OccurrenceKey'
        - $ref: '#/components/schemas/EventFields'
        - $ref: '#/components/schemas/LeaveByFields'
        - type: object
          description: The dates are inclusive and in `timeZone`. An all-day event shows on them in every zone.
          required: [circleId, startDate, endDate]
          properties:
            circleId: {type: string, format: uuid}
            startDate: {type: string, format: date}
            endDate: {type: string, format: date}
    CalendarEventList:
      type: object
      required: [events]
      properties:
        events:
          type: array
          items: {$ref: '#/components/schemas/CalendarEvent'}
    NextEventList:
      type: object
      required: [members]
      properties:
        members:
          type: array
          items: {$ref: '#/components/schemas/MemberNextEvent'}
    MemberNextEvent:
      type: object
      required: [userId, event]
      properties:
        userId: {type: string, format: uuid}
        event: {$ref: '#/components/schemas/CalendarEvent'}
