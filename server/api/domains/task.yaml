paths:
  /tasks:
    get:
      operationId: listTasks
      summary: Returns the circle's open tasks by due date, then the done ones, latest first.
      responses:
        '200':
          description: The tasks.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TaskList'}
        default: {$ref: '#/components/responses/Failure'}
  /tasks/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: saveTask
      summary: Creates or replaces the task with a client-generated ID, and keeps its `done`. Idempotent.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TaskDraft'}
      responses:
        '204': {description: The task is stored.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteTask
      summary: Deletes a task. Idempotent.
      responses:
        '204': {description: The task no longer exists.}
        default: {$ref: '#/components/responses/Failure'}
  /tasks/{id}/done:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: setTaskDone
      summary: Completes or reopens a task. Idempotent.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [done]
              properties:
                done: {type: boolean}
      responses:
        '204': {description: The state is stored.}
        default: {$ref: '#/components/responses/Failure'}
components:
  schemas:
    ResourceName:
      enum: [tasks]
    TaskTitle:
      type: string
      maxLength: 200
      pattern: '\S'
      x-message: Describe the task in up to 200 characters.
    TaskDraft:
      type: object
      required: [title]
      properties:
        title: {$ref: '#/components/schemas/TaskTitle'}
        assigneeId: {type: string, format: uuid}
        due:
          {
            type: string,
            format: date,
            description: The same date in every time zone.,
          }
    Task:
      allOf:
        - $ref: '#/components/schemas/TaskDraft'
        - type: object
          required: [id, circleId, done]
          properties:
            id: {type: string, format: uuid}
            circleId: {type: string, format: uuid}
            done: {type: boolean}
    TaskList:
      type: object
      required: [tasks]
      properties:
        tasks:
          type: array
          items: {$ref: '#/components/schemas/Task'}
