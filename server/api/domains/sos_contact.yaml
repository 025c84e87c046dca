paths:
  /sos/contacts:
    get:
      operationId: getSosContacts
      summary: Lists who is alerted by the caller's SOS.
      responses:
        '200': {$ref: '#/components/responses/CurrentSosContacts'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: setSosContacts
      summary: Replaces the contacts from the circle. An open SOS follows the change.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [contactIds]
              properties:
                contactIds:
                  type: array
                  maxItems: 20
                  items: {type: string, format: uuid}
      responses:
        '200': {$ref: '#/components/responses/CurrentSosContacts'}
        default: {$ref: '#/components/responses/Failure'}
  /sos/contacts/external/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: saveExternalSosContact
      summary: Adds or changes one of up to five contacts outside the circle.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ExternalSosContactFields'}
      responses:
        '200': {$ref: '#/components/responses/CurrentSosContacts'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteExternalSosContact
      summary: Removes an external contact and invalidates their live links.
      responses:
        '200': {$ref: '#/components/responses/CurrentSosContacts'}
        default: {$ref: '#/components/responses/Failure'}
components:
  responses:
    CurrentSosContacts:
      description: The caller's contacts.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SosContacts'}
  schemas:
    ResourceName:
      enum: [sosContacts]
    SosContacts:
      type: object
      required: [contactIds, externalContacts]
      properties:
        contactIds:
          type: array
          items: {type: string, format: uuid}
        externalContacts:
          type: array
          maxItems: 5
          items: {$ref: '#/components/schemas/ExternalSosContact'}
    ExternalSosContactFields:
      description: Needs a phone number, an email address or both.
      type: object
      required: [name]
      properties:
        name: {$ref: '#/components/schemas/DisplayName'}
        phone: {$ref: '#/components/schemas/PhoneNumber'}
        email: {$ref: '#/components/schemas/Email'}
    ExternalSosContact:
      type: object
      required: [id, name, phone, email]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        phone: {type: string}
        email: {type: string}
