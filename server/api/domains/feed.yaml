components:
  schemas:
    FeedState:
      description: >-
        `not_connected`: no URL is configured, or the feed does not cover the position.
        `unavailable`: no read has succeeded. `stale`: the
        data is over three refresh intervals old. Only `current` without `isIncomplete` supports
        "nothing is reported".
      type: string
      enum: [not_connected, unavailable, stale, current]
    FeedStatus:
      type: object
      required: [state, updatedAt, isIncomplete]
      properties:
        state: {$ref: '#/components/schemas/FeedState'}
        updatedAt:
          description: The last successful read.
          type: string
          format: date-time
          nullable: true
        isIncomplete:
          description: That read had to leave out some records.
          type: boolean
