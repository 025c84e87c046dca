openapi: 3.0.3
info:
  title: Porchlight
  version: 1.0.0
  description: >-
    Times are RFC 3339. `x-message` on a schema is the text that a user sees when a value
    violates that schema, both in the app's forms and in the server's 400 response.
    An operation with `x-feature` answers 403 `plan_required` unless the caller's plan has that Feature.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Succeeds once regions are loaded, while PostgreSQL is reachable.
      security: []
      responses:
        '200': {description: The replica can serve requests.}
        default: {$ref: '#/components/responses/Failure'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    PathId:
      {name: id, in: path, required: true, schema: {type: string, format: uuid}}
  responses:
    Failure:
      description: The request was refused or failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorBody'}
  schemas:
    ErrorBody:
      type: object
      required: [code, message, detail]
      properties:
        code: {type: string, example: plan_required}
        message: {type: string, description: Text for the user.}
        detail: {type: string, description: Technical cause.}
        field: {type: string, description: The request property at fault.}
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
      x-message: That location isn't on the map.
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
      x-message: That location isn't on the map.
    Coordinate:
      type: object
      required: [lat, lng]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
