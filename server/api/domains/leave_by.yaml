components:
  schemas:
    LeaveByStatus:
      description: '`known`, or the reason why there is no leave-by time.'
      type: string
      enum: [known, arrived, no_location, no_route]
    LeaveByFields:
      description: The caller's own leave-by time. `leaveBy` and `etaS` come with the status `known`.
      type: object
      properties:
        leaveByStatus: {$ref: '#/components/schemas/LeaveByStatus'}
        leaveBy: {type: string, format: date-time}
        etaS: {type: integer}
