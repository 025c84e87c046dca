paths:
  /me/saved-data/{feature}:
    parameters:
      - name: feature
        in: path
        required: true
        schema: {$ref: '#/components/schemas/SavedDataFeature'}
    get:
      operationId: getSavedData
      summary: Counts what the caller saved with a gated feature, on any plan.
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedData'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteSavedData
      summary: Deletes all that the caller saved with a gated feature, on any plan. Idempotent.
      responses:
        '204': {description: The count is 0.}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [savedData]
    SavedDataFeature: {type: string, enum: [spots, flights, trips, hikes, car]}
    SavedData:
      type: object
      required: [itemCount]
      properties:
        itemCount: {type: integer}
