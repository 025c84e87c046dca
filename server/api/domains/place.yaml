paths:
  /places:
    get:
      operationId: listPlaces
      summary: Lists the caller's Spots and those shared with their circle, by name.
      x-feature: spots
      responses:
        '200': {$ref: '#/components/responses/CurrentPlaces'}
        default: {$ref: '#/components/responses/Failure'}
  /places/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: savePlace
      summary: Creates or changes one of the caller's Spots, of which there are 30 at most.
      x-feature: spots
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PlaceFields'}
      responses:
        '200': {$ref: '#/components/responses/CurrentPlaces'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deletePlace
      summary: Deletes one of the caller's Spots, on any plan.
      responses:
        '204': {description: The Spot does not exist any more.}
        default: {$ref: '#/components/responses/Failure'}
components:
  responses:
    CurrentPlaces:
      description: The Spots that the caller can see.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/PlaceList'}
  schemas:
    ResourceName:
      enum: [places]
    PlaceName:
      type: string
      maxLength: 50
      pattern: '\S'
      x-message: Enter a name of up to 50 characters.
    PlaceFields:
      type: object
      required: [name, lat, lng, radiusM, isShared]
      properties:
        name: {$ref: '#/components/schemas/PlaceName'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        radiusM:
          type: integer
          minimum: 50
          maximum: 2000
          x-message: Choose a radius of 50 to 2,000 meters.
        isShared: {type: boolean, description: Whether the circle sees it.}
    Place:
      type: object
      required: [id, ownerId, circleId, name, lat, lng, radiusM, address]
      properties:
        id: {type: string, format: uuid}
        ownerId: {type: string, format: uuid}
        circleId:
          description: Null for a private Spot.
          type: string
          format: uuid
          nullable: true
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        radiusM: {type: integer}
        address: {type: string, description: Empty without map data.}
    PlaceList:
      type: object
      required: [places]
      properties:
        places:
          type: array
          items: {$ref: '#/components/schemas/Place'}
