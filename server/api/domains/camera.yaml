paths:
  /cameras:
    get:
      operationId: listCameras
      summary: Lists up to 100 road cameras in a rectangle, nearest to its center first.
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
          description: The cameras.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RoadCameraList'}
        default: {$ref: '#/components/responses/Failure'}
  /cameras/{id}/views/{viewIndex}:
    get:
      operationId: getCameraImage
      summary: Relays the current image of a camera's view, up to 60 times a minute per user.
      x-feature: live_cameras
      parameters:
        - $ref: '#/components/parameters/PathId'
        - {
            name: viewIndex,
            in: path,
            required: true,
            schema: {type: integer, minimum: 0},
          }
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control:
              required: true
              schema: {type: string}
          content:
            image/*:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    RoadCamera:
      type: object
      required: [id, name, lat, lng, viewNames]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        viewNames:
          type: array
          items: {type: string}
    RoadCameraList:
      type: object
      required: [cameras, source]
      properties:
        cameras:
          type: array
          items: {$ref: '#/components/schemas/RoadCamera'}
        source: {$ref: '#/components/schemas/FeedStatus'}
