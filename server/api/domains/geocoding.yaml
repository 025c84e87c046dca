paths:
  /places/search:
    get:
      operationId: searchPlaces
      summary: Finds addresses, streets, intersections and named places in the imported regions.
      parameters:
        - name: q
          in: query
          required: true
          schema: {$ref: '#/components/schemas/PlaceQuery'}
        - name: lat
          in: query
          description: With `lng`, puts the nearest of similar matches first.
          schema: {$ref: '#/components/schemas/Latitude'}
        - {
            name: lng,
            in: query,
            schema: {$ref: '#/components/schemas/Longitude'},
          }
      responses:
        '200':
          description: Up to ten results, best first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlaceSearchResults'}
        default: {$ref: '#/components/responses/Failure'}
  /places/reverse:
    get:
      operationId: reverseGeocode
      summary: Names a point after the nearest address, intersection or street.
      parameters:
        - $ref: '#/components/parameters/PointLat'
        - $ref: '#/components/parameters/PointLng'
      responses:
        '200':
          description: The name, which is null if nothing lies within 1 km.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReverseGeocodeResult'}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    PlaceQuery:
      type: string
      maxLength: 200
      x-message: Search with up to 200 characters.
    PlaceSearchResults:
      type: object
      required: [results, hasMapData]
      properties:
        results:
          type: array
          items: {$ref: '#/components/schemas/PlaceSearchResult'}
        hasMapData:
          description: False until a region's roads are imported.
          type: boolean
    PlaceSearchResult:
      type: object
      required: [kind, name, detail, lat, lng]
      properties:
        kind: {type: string, enum: [place, area, address, street, intersection]}
        name: {type: string}
        detail:
          description: Category, address or locality. May be empty.
          type: string
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    ReverseGeocodeResult:
      type: object
      required: [name]
      properties:
        name: {type: string, nullable: true}
