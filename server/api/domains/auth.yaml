paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an account and its first session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignUpRequest'}
      responses:
        '200': {$ref: '#/components/responses/SignedIn'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/login:
    post:
      operationId: logIn
      summary: Creates a session from an email and a password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginRequest'}
      responses:
        '200': {$ref: '#/components/responses/SignedIn'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/code/request:
    post:
      operationId: requestOneTimeCode
      summary: Mails a one-time code if the email has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OneTimeCodeRequest'}
      responses:
        '204': {description: The response is the same for an unknown email.}
        default: {$ref: '#/components/responses/Failure'}
  /auth/code/verify:
    post:
      operationId: verifyOneTimeCode
      summary: Creates a session from a one-time code, and confirms the email.
      description: >-
        If the email was unconfirmed, the previous password and every other session end. Call
        checkOneTimeCode first, and ask the user whether an unconfirmed account is theirs.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OneTimeCodeVerification'}
      responses:
        '200': {$ref: '#/components/responses/SignedIn'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/code/check:
    post:
      operationId: checkOneTimeCode
      summary: Verifies a one-time code without consuming it.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OneTimeCodeCredentials'}
      responses:
        '200':
          description: The code is valid.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OneTimeCodeCheck'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/code/account-deletion:
    post:
      operationId: deleteUnconfirmedAccount
      summary: Deletes an account that someone else created with the caller's email.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OneTimeCodeCredentials'}
      responses:
        '204': {description: The email is free for a sign-up.}
        default: {$ref: '#/components/responses/Failure'}
  /auth/refresh:
    post:
      operationId: refreshToken
      summary: Issues a token for the caller's session, valid for 90 days from now.
      responses:
        '200':
          description: The previous token stays valid until it expires.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RefreshedToken'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the caller's session.
      responses:
        '204': {description: The session is revoked.}
        default: {$ref: '#/components/responses/Failure'}
components:
  responses:
    SignedIn:
      description: The session token and its user.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SignInResult'}
  schemas:
    Password:
      description: At most 72 bytes in UTF-8, which is bcrypt's limit.
      type: string
      format: password
      minLength: 8
      maxLength: 72
      x-message: Use a password of 8 to 72 characters.
    CurrentPassword:
      type: string
      format: password
      minLength: 1
      maxLength: 1000
      x-message: Enter your password.
    OneTimeCode:
      description: Spaces are ignored.
      type: string
      format: password
      maxLength: 20
      pattern: '^\s*(\d\s*){6}$'
      x-message: Enter the 6-digit code from the email.
    DeviceName: {type: string, maxLength: 100}
    SignUpRequest:
      type: object
      required: [email, password, displayName]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        password: {$ref: '#/components/schemas/Password'}
        displayName: {$ref: '#/components/schemas/DisplayName'}
        deviceName: {$ref: '#/components/schemas/DeviceName'}
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        password: {$ref: '#/components/schemas/CurrentPassword'}
        deviceName: {$ref: '#/components/schemas/DeviceName'}
    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    OneTimeCodeRequest:
      type: object
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/Email'}
    OneTimeCodeCredentials:
      type: object
      required: [email, code]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        code: {$ref: '#/components/schemas/OneTimeCode'}
    OneTimeCodeCheck:
      description: '`unconfirmedAccount` is absent if the email is confirmed.'
      type: object
      properties:
        unconfirmedAccount: {$ref: '#/components/schemas/UnconfirmedAccount'}
    UnconfirmedAccount:
      type: object
      required: [displayName, createdAt, recipientNames]
      properties:
        displayName: {type: string}
        createdAt: {type: string, format: date-time}
        recipientNames:
          description: The members who have a grant, and the SOS contacts.
          type: array
          items: {type: string}
    OneTimeCodeVerification:
      description: newPassword resets the password and revokes every other session.
      type: object
      required: [email, code]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        code: {$ref: '#/components/schemas/OneTimeCode'}
        newPassword: {$ref: '#/components/schemas/Password'}
        deviceName: {$ref: '#/components/schemas/DeviceName'}
    RefreshedToken:
      type: object
      required: [token]
      properties:
        token: {type: string}
