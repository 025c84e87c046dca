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
        password: {type: string, format: password}
        deviceName: {$ref: '#/components/schemas/DeviceName'}
    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
