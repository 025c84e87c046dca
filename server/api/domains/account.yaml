paths:
  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the caller's profile.
      responses:
        '200': {$ref: '#/components/responses/CurrentUser'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateCurrentUser
      summary: Changes the given properties of the caller's profile.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileUpdate'}
      responses:
        '200': {$ref: '#/components/responses/CurrentUser'}
        default: {$ref: '#/components/responses/Failure'}
  /me/home:
    delete:
      operationId: deleteHome
      summary: Clears the caller's Home.
      responses:
        '204': {description: The caller has no Home.}
        default: {$ref: '#/components/responses/Failure'}
  /me/password:
    put:
      operationId: changePassword
      summary: Changes the password and revokes every other session.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordChange'}
      responses:
        '204': {description: The password is changed.}
        default: {$ref: '#/components/responses/Failure'}
  /me/email-confirmation:
    post:
      operationId: confirmEmail
      summary: Confirms the caller's email with a one-time code, and revokes nothing. Idempotent.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmailConfirmation'}
      responses:
        '204': {description: The email is confirmed.}
        default: {$ref: '#/components/responses/Failure'}
  /me/deletion:
    post:
      operationId: deleteAccount
      summary: Deletes the caller's account with all its rows and files.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountDeletion'}
      responses:
        '204': {description: The account is deleted.}
        default: {$ref: '#/components/responses/Failure'}
  /me/avatar:
    put:
      operationId: uploadAvatar
      summary: Replaces the avatar with a photo of up to 15 MB and 50 megapixels.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo: {type: string, format: binary}
      responses:
        '204': {description: The profile has a new avatarUrl.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteAvatar
      summary: Deletes the caller's avatar.
      responses:
        '204': {description: The caller has no avatar.}
        default: {$ref: '#/components/responses/Failure'}
  /avatars/{id}:
    get:
      operationId: getAvatar
      summary: Returns the avatar of the caller or of a member of their circle.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: A square image. The content of an ID never changes.
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}
components:
  responses:
    CurrentUser:
      description: The caller's profile.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/User'}
  schemas:
    ResourceName:
      enum: [currentUser]
    Email:
      description: Case and surrounding spaces are ignored.
      type: string
      maxLength: 254
      pattern: '^\s*[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+\s*$'
      x-message: Enter an email address, like name@example.com.
    DisplayName:
      type: string
      maxLength: 50
      pattern: '\S'
      x-message: Enter a name of up to 50 characters.
    PhoneNumber:
      description: As typed. Empty means none.
      type: string
      maxLength: 30
      pattern: '^\s*$|^[\s(]*\+?([\s()./-]*\d){7,15}\s*$'
      x-message: Enter a phone number with its area code.
    User:
      description: '`tier` and `familyPlan` are what the user holds; their circle may have more.'
      type: object
      required:
        - id
        - email
        - isEmailConfirmed
        - displayName
        - phone
        - avatarUrl
        - homeLat
        - homeLng
        - homeRadiusM
        - timeZone
        - tier
        - familyPlan
        - features
        - paused
        - createdAt
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        isEmailConfirmed: {type: boolean}
        displayName: {type: string}
        phone: {type: string}
        avatarUrl: {type: string, nullable: true}
        homeLat: {type: number, format: double, nullable: true}
        homeLng: {type: number, format: double, nullable: true}
        homeRadiusM: {type: integer}
        timeZone: {type: string, description: IANA name.}
        tier: {$ref: '#/components/schemas/Tier'}
        familyPlan: {$ref: '#/components/schemas/CirclePlan'}
        features:
          description: The gated features that the user's effective plan includes.
          type: array
          items: {$ref: '#/components/schemas/Feature'}
        paused: {type: boolean}
        createdAt: {type: string, format: date-time}
    ProfileUpdate:
      description: homeLat and homeLng go together.
      type: object
      properties:
        displayName: {$ref: '#/components/schemas/DisplayName'}
        phone: {$ref: '#/components/schemas/PhoneNumber'}
        homeLat: {$ref: '#/components/schemas/Latitude'}
        homeLng: {$ref: '#/components/schemas/Longitude'}
        homeRadiusM:
          type: integer
          minimum: 25
          maximum: 2000
          x-message: Choose a Home radius of 25 to 2,000 meters.
        timeZone: {type: string, minLength: 1, maxLength: 64}
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: {$ref: '#/components/schemas/CurrentPassword'}
        newPassword: {$ref: '#/components/schemas/Password'}
    EmailConfirmation:
      type: object
      required: [code]
      properties:
        code: {$ref: '#/components/schemas/OneTimeCode'}
    AccountDeletion:
      type: object
      required: [currentPassword]
      properties:
        currentPassword: {$ref: '#/components/schemas/CurrentPassword'}
