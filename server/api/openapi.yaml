# Joined from domains/*.yaml by `go generate ./api`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Porchlight
  version: 1.0.0
  description: >-
    Times are RFC 3339. `x-message` on a schema is the text that a user sees when a value violates that schema, both in the app's forms and in the server's 400 response. An operation with `x-feature` answers 403 `plan_required` unless the caller's plan has that Feature.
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
  /alert-settings:
    get:
      operationId: getAlertSettings
      summary: Lists the alerts that the caller has switched off. All others are on.
      responses:
        '200': {$ref: '#/components/responses/CurrentAlertSettings'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: setAlertEnabled
      summary: Switches one alert on or off for the caller.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [topic, enabled]
              properties:
                topic: {$ref: '#/components/schemas/AlertTopic'}
                enabled: {type: boolean}
      responses:
        '200': {$ref: '#/components/responses/CurrentAlertSettings'}
        default: {$ref: '#/components/responses/Failure'}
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
        If the email was unconfirmed, the previous password and every other session end. Call checkOneTimeCode first, and ask the user whether an unconfirmed account is theirs.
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
  /events:
    get:
      operationId: listEvents
      summary: Returns the circle's occurrences that overlap a range of up to 100 days, by start.
      description: The first 25 upcoming ones that the caller attends and that have a place carry a leave-by status.
      parameters:
        - {name: from, in: query, required: true, schema: {type: string, format: date-time}}
        - {name: to, in: query, required: true, schema: {type: string, format: date-time}}
      responses:
        '200':
          description: The occurrences.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CalendarEventList'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - {name: occurrenceIndex, in: query, schema: {$ref: '#/components/schemas/OccurrenceIndex'}}
    get:
      operationId: getEvent
      summary: Returns one occurrence, by default the first.
      responses:
        '200':
          description: The occurrence.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CalendarEvent'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: saveEvent
      summary: Creates or replaces the event with a client-generated ID. Idempotent.
      description: In a series, `start` and `end` are those of `occurrenceIndex`, and every other week moves with it.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventDraft'}
      responses:
        '204': {description: The event is stored.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteEvent
      summary: Deletes one occurrence, or without `occurrenceIndex` all of them. Idempotent.
      responses:
        '204': {description: The event or the occurrence no longer exists.}
        default: {$ref: '#/components/responses/Failure'}
  /circle/next-events:
    get:
      operationId: listNextEvents
      summary: Returns each member's next occurrence that starts within 7 days.
      responses:
        '200':
          description: One entry per member who has such an occurrence.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NextEventList'}
        default: {$ref: '#/components/responses/Failure'}
  /cameras:
    get:
      operationId: listCameras
      summary: Lists up to 100 road cameras in a rectangle, nearest to its center first.
      parameters:
        - {name: south, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: west, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
        - {name: north, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: east, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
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
        - {name: viewIndex, in: path, required: true, schema: {type: integer, minimum: 0}}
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
  /car:
    get:
      operationId: getCarStatus
      summary: Returns the caller's car, read from the provider unless it was in the last 30 s.
      x-feature: car
      responses:
        '200':
          description: '`car` is absent without a link.'
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CarStatus'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: linkCar
      summary: Links a car. A user has one at most.
      x-feature: car
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LinkRequest'}
      responses:
        '204': {description: The car is linked.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unlinkCar
      summary: Unlinks the caller's car and deletes its state, on any plan. Idempotent.
      responses:
        '204': {description: The caller has no car.}
        default: {$ref: '#/components/responses/Failure'}
  /car/destination:
    post:
      operationId: sendCarDestination
      summary: Sends a destination to the car's navigation system.
      x-feature: car
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Waypoint'}
      responses:
        '204': {description: The provider has accepted the destination.}
        default: {$ref: '#/components/responses/Failure'}
  /threads:
    get:
      operationId: listThreads
      summary: Lists the circle's thread and the caller's direct threads, most recent first.
      responses:
        '200':
          description: Empty without a circle.
          content:
            application/json:
              schema:
                type: object
                required: [threads]
                properties:
                  threads:
                    type: array
                    items: {$ref: '#/components/schemas/ThreadSummary'}
        default: {$ref: '#/components/responses/Failure'}
  /threads/{id}:
    get:
      operationId: getThread
      summary: Returns the latest messages, those before a sequence, or the changes since one.
      parameters:
        - $ref: '#/components/parameters/PathId'
        - name: since
          in: query
          description: Selects messages with a greater `revision`. Overrides `before`.
          schema: {$ref: '#/components/schemas/MessageSequence'}
        - name: before
          in: query
          description: Selects messages with a smaller `sequence`.
          schema: {$ref: '#/components/schemas/MessageSequence'}
        - name: limit
          in: query
          description: Defaults to the maximum.
          schema: {type: integer, minimum: 1, maximum: 1000}
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ThreadPage'}
        default: {$ref: '#/components/responses/Failure'}
  /threads/{id}/warnings:
    get:
      operationId: listRecipientWarnings
      summary: Lists the recipients, among those visible to the caller, who are driving or in a risky place.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: One warning per recipient at most.
          content:
            application/json:
              schema:
                type: object
                required: [warnings]
                properties:
                  warnings:
                    type: array
                    items: {$ref: '#/components/schemas/RecipientWarning'}
        default: {$ref: '#/components/responses/Failure'}
  /messages:
    get:
      operationId: searchMessages
      summary: Returns the 50 newest messages in which each word of `q` starts a word.
      parameters:
        - name: q
          in: query
          required: true
          schema: {type: string, maxLength: 100}
      responses:
        '200':
          description: Matches in text, captions, and place and storm names.
          content:
            application/json:
              schema:
                type: object
                required: [messages]
                properties:
                  messages:
                    type: array
                    items: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Failure'}
  /messages/{id}:
    delete:
      operationId: deleteMessage
      summary: Erases the content of one of the caller's messages for everyone.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': {description: The message is deleted.}
        default: {$ref: '#/components/responses/Failure'}
  /messages/{id}/receipts:
    get:
      operationId: listReadReceipts
      summary: Lists who has read a message, and when.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The sender is not listed.
          content:
            application/json:
              schema:
                type: object
                required: [receipts]
                properties:
                  receipts:
                    type: array
                    items: {$ref: '#/components/schemas/ReadReceipt'}
        default: {$ref: '#/components/responses/Failure'}
  /messages/{id}/photo:
    put:
      operationId: uploadMessagePhoto
      summary: Stores a photo of up to 15 MB and 50 megapixels for the message that will have this ID.
      parameters:
        - $ref: '#/components/parameters/PathId'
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
        '204': {description: The photo is stored.}
        default: {$ref: '#/components/responses/Failure'}
    get:
      operationId: getMessagePhoto
      summary: Returns the photo of a message that the caller may read.
      parameters:
        - $ref: '#/components/parameters/PathId'
        - {name: thumbnail, in: query, schema: {type: boolean}}
      responses:
        '200':
          description: Upright and without metadata.
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}
  /check-ins:
    get:
      operationId: listCheckIns
      summary: Lists the caller's pending check-ins.
      responses:
        '200':
          description: Earliest deadline first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CheckInList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createCheckIn
      summary: Raises an SOS with the same ID at startedAt + timeoutS, unless it is confirmed first.
      description: A repeated `id` changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CheckInRequest'}
      responses:
        '200': {$ref: '#/components/responses/CurrentCheckIn'}
        default: {$ref: '#/components/responses/Failure'}
  /check-ins/{id}/extend:
    post:
      operationId: extendCheckIn
      summary: Postpones the deadline to startedAt + timeoutS. A missed check-in gives 409.
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [timeoutS]
              properties:
                timeoutS: {$ref: '#/components/schemas/CheckInTimeout'}
      responses:
        '200': {$ref: '#/components/responses/CurrentCheckIn'}
        default: {$ref: '#/components/responses/Failure'}
  /check-ins/{id}/confirm:
    post:
      operationId: confirmCheckIn
      summary: Reports that the caller is OK. After the deadline, it resolves the check-in's SOS.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200': {$ref: '#/components/responses/CurrentCheckIn'}
        default: {$ref: '#/components/responses/Failure'}
  /circle:
    get:
      operationId: getCircle
      summary: Returns the caller's circle, or 404 with the code `no_circle`.
      responses:
        '200': {$ref: '#/components/responses/CurrentCircle'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createCircle
      summary: Creates a circle that the caller owns.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: {$ref: '#/components/schemas/CircleName'}
      responses:
        '200': {$ref: '#/components/responses/CurrentCircle'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: renameCircle
      summary: Renames the circle that the caller owns.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: {$ref: '#/components/schemas/CircleName'}
      responses:
        '200': {$ref: '#/components/responses/CurrentCircle'}
        default: {$ref: '#/components/responses/Failure'}
  /circle/invite-code:
    post:
      operationId: replaceInviteCode
      summary: Replaces the invite code of the circle that the caller owns.
      responses:
        '200': {$ref: '#/components/responses/CurrentCircle'}
        default: {$ref: '#/components/responses/Failure'}
  /circle/join:
    post:
      operationId: joinCircle
      summary: Joins by invite code. A full circle gives 409.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [inviteCode]
              properties:
                inviteCode: {$ref: '#/components/schemas/InviteCode'}
      responses:
        '200': {$ref: '#/components/responses/CurrentCircle'}
        default: {$ref: '#/components/responses/Failure'}
  /circle/members/{userId}:
    delete:
      operationId: removeCircleMember
      summary: Leaves the circle (own ID) or, as its owner, removes a member.
      parameters:
        - name: userId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '204': {description: The user is no longer a member.}
        default: {$ref: '#/components/responses/Failure'}
  /doorbell:
    get:
      operationId: getDoorbellStatus
      summary: Lists the doorbells of the caller and their circle.
      responses:
        '200':
          description: The doorbells.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DoorbellStatus'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: linkDoorbell
      summary: Links the doorbell at the caller's Home. A user has one at most.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LinkRequest'}
      responses:
        '204': {description: The doorbell is linked.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unlinkDoorbell
      summary: Unlinks the caller's doorbell and deletes its rings.
      responses:
        '204': {description: The caller has no doorbell.}
        default: {$ref: '#/components/responses/Failure'}
  /doorbell/rings:
    get:
      operationId: listDoorbellRings
      summary: Lists the 50 newest rings of the last 30 days, newest first.
      responses:
        '200':
          description: The rings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DoorbellHistory'}
        default: {$ref: '#/components/responses/Failure'}
  /doorbell/webhook:
    post:
      operationId: receiveDoorbellRing
      summary: Receives a ring. The DoorbellProvider defines and authenticates the headers and the body.
      security: []
      responses:
        '204':
          description: The ring is stored, was stored before, or comes from a doorbell that is not linked.
        default: {$ref: '#/components/responses/Failure'}
  /drives:
    get:
      operationId: listDrives
      summary: Lists the caller's drives of the last 30 days, a few days per page.
      x-feature: trips
      parameters:
        - name: before
          in: query
          description: The `nextBefore` of the previous page.
          schema: {type: string, format: date-time}
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PastDrivePage'}
        default: {$ref: '#/components/responses/Failure'}
  /flights:
    get:
      operationId: listFlights
      summary: Returns the caller's flights by arrival time, those over an hour past it last.
      x-feature: flights
      responses:
        '200':
          description: The flights.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FlightList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: addFlight
      summary: Tracks a flight. Adding it again, in any spelling, changes nothing.
      x-feature: flights
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FlightDraft'}
      responses:
        '204': {description: The caller tracks the flight.}
        default: {$ref: '#/components/responses/Failure'}
  /flights/{id}:
    delete:
      operationId: deleteFlight
      summary: Stops tracking a flight, on any plan. Idempotent.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': {description: The caller has no flight with this ID.}
        default: {$ref: '#/components/responses/Failure'}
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
        - {name: lng, in: query, schema: {$ref: '#/components/schemas/Longitude'}}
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
  /hikes:
    get:
      operationId: listHikes
      summary: Lists the caller's hikes without their tracks.
      x-feature: hikes
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HikeList'}
        default: {$ref: '#/components/responses/Failure'}
  /hikes/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getHike
      summary: Returns one of the caller's hikes.
      x-feature: hikes
      responses:
        '200':
          description: The hike with its track.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Hike'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: saveHike
      summary: Stores one of up to 500 finished hikes. A repeated `id` changes nothing.
      x-feature: hikes
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Hike'}
      responses:
        '204': {description: Stored.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteHike
      summary: Deletes one of the caller's hikes, on any plan.
      responses:
        '204': {description: The caller has no hike with that ID.}
        default: {$ref: '#/components/responses/Failure'}
  /insights:
    get:
      operationId: getInsights
      summary: Returns the caller's frequent places and briefing. Without consent it gives 409.
      x-feature: insights
      responses:
        '200':
          description: Only what has at least `minSampleCount` samples.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Insights'}
        default: {$ref: '#/components/responses/Failure'}
  /insights/consent:
    get:
      operationId: getInsightConsent
      summary: Reports whether the caller has opted in, on any plan.
      responses:
        '200':
          description: The consent.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InsightConsent'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: enableInsights
      summary: Opts in and learns from the caller's stored pings.
      x-feature: insights
      responses:
        '204': {description: Enabled.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: disableInsights
      summary: Opts out and deletes what was learned, on any plan.
      responses:
        '204': {description: Disabled.}
        default: {$ref: '#/components/responses/Failure'}
  /pings:
    post:
      operationId: uploadPings
      summary: Stores the caller's pings, in any order, and responds after the commit.
      description: A repeated ping is stored once. An invalid ping does not affect the others.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pings]
              properties:
                pings:
                  type: array
                  maxItems: 1000
                  x-message: Send at most 1,000 locations at a time.
                  items:
                    description: A Ping. Any other value is listed in `rejected`.
                    nullable: true
                    x-go-type: json.RawMessage
      responses:
        '200':
          description: Every valid ping is committed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PingUploadResult'}
        default: {$ref: '#/components/responses/Failure'}
  /circle/map:
    get:
      operationId: getCircleMap
      summary: Returns the caller and each member who shares with the caller.
      responses:
        '200':
          description: Members who do not share with the caller are absent.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CircleMap'}
        default: {$ref: '#/components/responses/Failure'}
  /me/push-device:
    put:
      operationId: registerPushDevice
      summary: Sets the push token of the caller's session. It is removed with the session.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PushDevice'}
      responses:
        '204': {description: Later pushes list the device.}
        default: {$ref: '#/components/responses/Failure'}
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
  /plans:
    get:
      operationId: listPlans
      summary: Lists the plans with their features and prices.
      responses:
        '200':
          description: The individual plans, then the Family plans, each by ascending tier.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlanCatalog'}
        default: {$ref: '#/components/responses/Failure'}
  /plans/purchase:
    post:
      operationId: purchasePlan
      summary: Replaces the caller's plan through the billing provider.
      description: >-
        `free` cancels. Only a circle's owner may buy a Family plan. Without a provider the response is 409 with the code `billing_not_connected`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PlanPurchase'}
      responses:
        '204': {description: The plan is in effect.}
        default: {$ref: '#/components/responses/Failure'}
  /planned-trips:
    get:
      operationId: listPlannedTrips
      summary: Returns the caller's planned trips by departure time.
      x-feature: trips
      responses:
        '200':
          description: The trips.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlannedTripList'}
        default: {$ref: '#/components/responses/Failure'}
  /planned-trips/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: savePlannedTrip
      summary: Creates or replaces the trip with a client-generated ID. Idempotent.
      x-feature: trips
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PlannedTripDraft'}
      responses:
        '204': {description: The trip is stored.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deletePlannedTrip
      summary: Deletes a planned trip, on any plan. Idempotent.
      responses:
        '204': {description: The caller has no planned trip with this ID.}
        default: {$ref: '#/components/responses/Failure'}
  /routes/departures:
    post:
      operationId: compareDepartures
      summary: Plans five departures an hour apart around `departAt`, none in the past. Stores nothing.
      x-feature: trips
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DepartureComparisonRequest'}
      responses:
        '200':
          description: The departures, earliest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DepartureComparison'}
        default: {$ref: '#/components/responses/Failure'}
  /ws:
    get:
      operationId: openSocket
      summary: Opens the WebSocket, which carries ServerFrame and ClientFrame as JSON text.
      description: >-
        The client sends a heartbeat frame every 25 s and the server echoes it. The server closes with code 4401 when the session is revoked.
      responses:
        '101': {description: Switching protocols.}
        default: {$ref: '#/components/responses/Failure'}
  /routes:
    post:
      operationId: planRoutes
      summary: Plans the Fastest, Safe and Safest routes. Stores nothing.
      description: >-
        A request that cannot be routed gets 422 with the code `no_map_data`, `no_road_connection`, `roads_closed` or `same_start_and_end`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RouteRequest'}
      responses:
        '200':
          description: The three routes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RoutePlan'}
        default: {$ref: '#/components/responses/Failure'}
  /safety-check:
    get:
      operationId: getSafetyCheck
      summary: Returns the circle's "Ask who's safe" of the last 12 hours.
      responses:
        '200': {$ref: '#/components/responses/CurrentSafetyCheck'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: requestSafetyCheck
      summary: Asks the circle who is safe. Within 5 minutes of a check, returns that one.
      responses:
        '200': {$ref: '#/components/responses/CurrentSafetyCheck'}
        default: {$ref: '#/components/responses/Failure'}
  /safety-check/answer:
    put:
      operationId: answerSafetyCheck
      summary: Sets the caller's answer. Idempotent.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [checkId, status]
              properties:
                checkId: {type: string, format: uuid}
                status: {$ref: '#/components/schemas/SafetyStatus'}
                answeredAt:
                  description: The original time of an answer that was queued offline.
                  type: string
                  format: date-time
      responses:
        '204': {description: The answer is stored.}
        default: {$ref: '#/components/responses/Failure'}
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
  /score:
    get:
      operationId: getScore
      summary: Returns the Worry Score of a point.
      parameters:
        - $ref: '#/components/parameters/PointLat'
        - $ref: '#/components/parameters/PointLng'
        - $ref: '#/components/parameters/ScoreTime'
      responses:
        '200':
          description: The score, its components and advice.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ScoreResult'}
        default: {$ref: '#/components/responses/Failure'}
  /threat-report:
    get:
      operationId: getThreatReport
      summary: Returns a safety briefing for a destination.
      parameters:
        - $ref: '#/components/parameters/PointLat'
        - $ref: '#/components/parameters/PointLng'
        - $ref: '#/components/parameters/ScoreTime'
      responses:
        '200':
          description: The score with its incidents by type and by hour.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ThreatReport'}
        default: {$ref: '#/components/responses/Failure'}
  /crime/heat:
    get:
      operationId: getCrimeHeat
      summary: Returns the incident density in a map viewport.
      parameters:
        - {name: south, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: west, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
        - {name: north, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: east, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
      responses:
        '200':
          description: The cells that have incidents.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CrimeHeat'}
        default: {$ref: '#/components/responses/Failure'}
  /sessions:
    get:
      operationId: listSessions
      summary: Lists the caller's signed-in devices, the most recently renewed first.
      responses:
        '200':
          description: The caller's sessions.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeviceSessionList'}
        default: {$ref: '#/components/responses/Failure'}
  /sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Revokes one of the caller's sessions and closes its sockets.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': {description: The caller has no session with this ID any more.}
        default: {$ref: '#/components/responses/Failure'}
  /grants:
    get:
      operationId: listGrants
      summary: Lists the other members of the caller's circle, and whether each sees the caller.
      responses:
        '200':
          description: The caller's grants, in the order in which the members joined.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShareGrantList'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: setGrant
      summary: Turns the caller's grant to one member on or off. It takes effect with a Family plan.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShareGrantUpdate'}
      responses:
        '204': {description: The grant is stored.}
        default: {$ref: '#/components/responses/Failure'}
  /me/pause:
    put:
      operationId: setPause
      summary: Pauses or resumes the caller's sharing for every viewer.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [paused]
              properties:
                paused: {type: boolean}
      responses:
        '204': {description: The state is stored.}
        default: {$ref: '#/components/responses/Failure'}
  /me/access-log:
    get:
      operationId: getAccessLog
      summary: Lists who received the caller's location in the last 30 days.
      responses:
        '200':
          description: One entry per viewer and day, newest day first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccessLog'}
        default: {$ref: '#/components/responses/Failure'}
  /sos:
    get:
      operationId: listSosEvents
      summary: Lists the open events of the caller and of those who have the caller as a contact.
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SosEventList'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: raiseSos
      summary: Alerts the caller's contacts. No plan, pause or rate limit applies.
      description: >-
        A repeated `id` changes nothing. A new `id` joins the caller's open event, if there is one, and addresses that event from then on.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SosRequest'}
      responses:
        '200': {$ref: '#/components/responses/CurrentSosEvent'}
        default: {$ref: '#/components/responses/Failure'}
  /sos/{id}:
    get:
      operationId: getSosEvent
      summary: Returns an event, open or ended, to its sender or a contact.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200': {$ref: '#/components/responses/CurrentSosEvent'}
        default: {$ref: '#/components/responses/Failure'}
  /sos/{id}/ack:
    post:
      operationId: acknowledgeSos
      summary: Records that a contact is responding.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200': {$ref: '#/components/responses/CurrentSosEvent'}
        default: {$ref: '#/components/responses/Failure'}
  /sos/{id}/stop:
    post:
      operationId: stopSos
      summary: Ends the caller's event, as `resolved` if a contact responded, else as `cancelled`.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200': {$ref: '#/components/responses/CurrentSosEvent'}
        default: {$ref: '#/components/responses/Failure'}
  /live/{token}:
    parameters:
      - {name: token, in: path, required: true, schema: {type: string, format: password, maxLength: 200}}
    get:
      operationId: getSosLivePage
      summary: The page that an external contact's email links to. The token is the credential.
      security: []
      responses:
        '200': {description: An HTML page.}
        '404': {description: An HTML page that says that the link has expired.}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: acknowledgeSosLivePage
      summary: Records that the external contact is responding.
      security: []
      responses:
        '303': {description: Redirects to the page.}
        default: {$ref: '#/components/responses/Failure'}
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
  /storms:
    get:
      operationId: getStorms
      summary: Returns the hazards near the caller, their Home and the members whom they may see.
      responses:
        '200':
          description: The caller's report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StormReport'}
        default: {$ref: '#/components/responses/Failure'}
  /storms/evacuation-destination:
    get:
      operationId: getEvacuationDestination
      summary: Returns where "Route out" leads from a position.
      parameters:
        - name: lat
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: lng
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Longitude'}
      responses:
        '200':
          description: The destination, or the reason why there is none.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EvacuationResult'}
        default: {$ref: '#/components/responses/Failure'}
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
  /trips:
    post:
      operationId: startTrip
      summary: Starts a trip and ends the caller's other active one. Repeating an ID changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TripStart'}
      responses:
        '200': {$ref: '#/components/responses/CurrentTrip'}
        default: {$ref: '#/components/responses/Failure'}
  /trips/active:
    get:
      operationId: getActiveTrip
      summary: Returns the trip that the caller is driving, if any.
      responses:
        '200':
          description: '`trip` is absent without an active trip.'
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ActiveTrip'}
        default: {$ref: '#/components/responses/Failure'}
  /trips/{id}/route:
    put:
      operationId: replanTrip
      summary: Plans the trip's routes again from the car's position and follows the one of `kind`.
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TripReplan'}
      responses:
        '200': {$ref: '#/components/responses/CurrentTrip'}
        default: {$ref: '#/components/responses/Failure'}
  /trips/{id}/end:
    post:
      operationId: endTrip
      summary: Ends the trip. Ending it again changes nothing.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': {description: The caller has no active trip with this ID.}
        default: {$ref: '#/components/responses/Failure'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    PathId: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    PointLat: {name: lat, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
    PointLng: {name: lng, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
    ScoreTime:
      name: at
      in: query
      description: The default is now.
      schema: {type: string, format: date-time}
  responses:
    Failure:
      description: The request was refused or failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorBody'}
    CurrentUser:
      description: The caller's profile.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/User'}
    CurrentAlertSettings:
      description: The caller's settings.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/AlertSettings'}
    SignedIn:
      description: The session token and its user.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SignInResult'}
    CurrentCheckIn:
      description: The check-in.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/CheckIn'}
    CurrentCircle:
      description: The caller's circle.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Circle'}
    CurrentPlaces:
      description: The Spots that the caller can see.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/PlaceList'}
    CurrentSafetyCheck:
      description: The circle's check.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SafetyCheckResult'}
    CurrentSosEvent:
      description: The event as the caller may see it.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SosEvent'}
    CurrentSosContacts:
      description: The caller's contacts.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/SosContacts'}
    CurrentTrip:
      description: The trip.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Trip'}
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
    ResourceName:
      enum: [currentUser, alertSettings, events, car, threads, checkIns, circle, doorbell, drives, flights, hikes, insights, insightConsent, circleMap, places, plans, plannedTrips, safetyCheck, savedData, sessions, grants, accessLog, sos, sosContacts, storms, tasks, activeTrip]
      description: The first element of the app's query keys for that resource.
      type: string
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
    AlertTopic:
      type: object
      required: [kind]
      properties:
        kind:
          description: '`member` covers the arrivals, departures and battery of one member.'
          type: string
          enum: [arrival, departure, low_battery, member, doorbell_ring]
        targetId:
          description: The user for `member`. The Spot for `arrival` and `departure`, which mean Home without it.
          type: string
          format: uuid
    AlertSettings:
      type: object
      required: [mutedTopics]
      properties:
        mutedTopics:
          type: array
          items: {$ref: '#/components/schemas/AlertTopic'}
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
    EventTitle:
      type: string
      maxLength: 100
      pattern: '\S'
      x-message: Enter a title of up to 100 characters.
    EventNotes:
      type: string
      maxLength: 2000
      x-message: Notes can be up to 2,000 characters.
    OccurrenceIndex:
      description: The number of weeks since the first occurrence.
      type: integer
      minimum: 0
      maximum: 1039
    OccurrenceKey:
      type: object
      required: [id, occurrenceIndex]
      properties:
        id: {type: string, format: uuid}
        occurrenceIndex: {$ref: '#/components/schemas/OccurrenceIndex'}
    EventFields:
      description: '`lat` and `lng` go together.'
      type: object
      required: [title, start, end, timeZone, attendeeIds]
      properties:
        title: {$ref: '#/components/schemas/EventTitle'}
        notes: {$ref: '#/components/schemas/EventNotes'}
        start: {type: string, format: date-time}
        end: {type: string, format: date-time, description: Exclusive.}
        timeZone:
          description: The IANA zone in which a series keeps its time of day.
          type: string
          maxLength: 64
        isAllDay:
          description: Widens `start` and `end` to whole days of `timeZone`.
          type: boolean
        repeatsWeekly: {type: boolean}
        repeatsUntil:
          description: The last date on which an occurrence may start.
          type: string
          format: date
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        placeName: {type: string, maxLength: 300}
        placeAddress: {type: string, maxLength: 300}
        attendeeIds:
          type: array
          minItems: 1
          maxItems: 5
          items: {type: string, format: uuid}
          x-message: Choose who's going.
    EventDraft:
      allOf:
        - $ref: '#/components/schemas/EventFields'
        - type: object
          description: Saving deletes the occurrence in `replaces`, which is how one week of a series is edited.
          properties:
            replaces: {$ref: '#/components/schemas/OccurrenceKey'}
    CalendarEvent:
      description: One occurrence of an event.
      allOf:
        - $ref: '#/components/schemas/OccurrenceKey'
        - $ref: '#/components/schemas/EventFields'
        - $ref: '#/components/schemas/LeaveByFields'
        - type: object
          description: The dates are inclusive and in `timeZone`. An all-day event shows on them in every zone.
          required: [circleId, startDate, endDate]
          properties:
            circleId: {type: string, format: uuid}
            startDate: {type: string, format: date}
            endDate: {type: string, format: date}
    CalendarEventList:
      type: object
      required: [events]
      properties:
        events:
          type: array
          items: {$ref: '#/components/schemas/CalendarEvent'}
    NextEventList:
      type: object
      required: [members]
      properties:
        members:
          type: array
          items: {$ref: '#/components/schemas/MemberNextEvent'}
    MemberNextEvent:
      type: object
      required: [userId, event]
      properties:
        userId: {type: string, format: uuid}
        event: {$ref: '#/components/schemas/CalendarEvent'}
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
    CarState:
      description: A property that the car does not report is absent.
      type: object
      required: [isMoving, reportedAt]
      properties:
        isMoving: {type: boolean}
        parkedPosition: {$ref: '#/components/schemas/Coordinate'}
        rangeM: {type: integer}
        isLocked: {type: boolean}
        reportedAt: {type: string, format: date-time}
    Car:
      type: object
      required: [name, isStale]
      properties:
        name: {type: string}
        state: {$ref: '#/components/schemas/CarState'}
        isStale:
          description: The provider failed, so `state` is the last known one, if any.
          type: boolean
    CarStatus:
      type: object
      required: [isConnected]
      properties:
        isConnected: {type: boolean, description: Whether the server has a provider.}
        car: {$ref: '#/components/schemas/Car'}
    ClientFrame:
      oneOf:
        - $ref: '#/components/schemas/MessageSendFrame'
        - $ref: '#/components/schemas/MessageReadFrame'
        - $ref: '#/components/schemas/HeartbeatFrame'
        - $ref: '#/components/schemas/SosAckRequestFrame'
    ServerFrame:
      oneOf:
        - $ref: '#/components/schemas/MessageFrame'
        - $ref: '#/components/schemas/ReadProgressFrame'
        - $ref: '#/components/schemas/PingUpdateFrame'
        - $ref: '#/components/schemas/NotificationFrame'
        - $ref: '#/components/schemas/HeartbeatFrame'
        - $ref: '#/components/schemas/ResourceChangedFrame'
        - $ref: '#/components/schemas/ResyncFrame'
        - $ref: '#/components/schemas/ErrorFrame'
        - $ref: '#/components/schemas/SosUpdateFrame'
        - $ref: '#/components/schemas/SosAckFrame'
    MessageSendFrame:
      description: Idempotent by `id`. The answer is a MessageFrame or an ErrorFrame with that ID.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['message:send']}
        data: {$ref: '#/components/schemas/MessageDraft'}
    MessageReadFrame:
      description: Marks the thread as read up to `sequence`.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['message:read']}
        data:
          type: object
          required: [threadId, sequence]
          properties:
            threadId: {type: string, format: uuid}
            sequence: {$ref: '#/components/schemas/MessageSequence'}
    MessageFrame:
      description: The current state of a message that was sent, held or deleted.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['message:send']}
        data: {$ref: '#/components/schemas/Message'}
    ReadProgressFrame:
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['message:read']}
        data: {$ref: '#/components/schemas/ReadProgress'}
    ReadProgress:
      type: object
      required: [threadId, userId, sequence]
      properties:
        threadId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        sequence: {$ref: '#/components/schemas/MessageSequence'}
    MessageSequence:
      description: Counts a thread's sends and deletions in the order of their commits.
      type: integer
      format: int64
      minimum: 0
    MessageKind: {type: string, enum: [text, photo, place, storm]}
    MessageBody:
      type: string
      maxLength: 4000
      x-message: A message can have up to 4,000 characters.
    MessagePayload:
      description: Holds the property that the message's kind names. The server sets `photo`.
      type: object
      properties:
        photo: {$ref: '#/components/schemas/PhotoAttachment'}
        place: {$ref: '#/components/schemas/PlaceAttachment'}
        storm: {$ref: '#/components/schemas/StormAttachment'}
    PhotoAttachment:
      type: object
      required: [widthPx, heightPx]
      properties:
        widthPx: {type: integer}
        heightPx: {type: integer}
    PlaceAttachment:
      type: object
      required: [name, lat, lng]
      properties:
        name: {type: string, maxLength: 300}
        address: {type: string, maxLength: 300}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    StormAttachment:
      type: object
      required: [id, name, summary]
      properties:
        id: {type: string, maxLength: 300}
        name: {type: string, maxLength: 300}
        summary: {type: string, maxLength: 1000}
    MessageDraft:
      type: object
      required: [id, threadId, kind, body]
      properties:
        id: {type: string, format: uuid}
        threadId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/MessageKind'}
        body: {$ref: '#/components/schemas/MessageBody'}
        payload: {$ref: '#/components/schemas/MessagePayload'}
        holdWhileDriving:
          description: Holds the message until no recipient is driving, 60 minutes at most.
          type: boolean
    Message:
      type: object
      required:
        - id
        - threadId
        - senderId
        - kind
        - body
        - payload
        - sentAt
        - readBy
        - sequence
        - revision
        - isDeleted
      properties:
        id: {type: string, format: uuid}
        threadId: {type: string, format: uuid}
        senderId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/MessageKind'}
        body: {type: string}
        payload: {$ref: '#/components/schemas/MessagePayload'}
        sentAt: {type: string, format: date-time}
        readBy: {type: array, items: {type: string, format: uuid}}
        sequence:
          description: The position in the thread, or 0 while the message is held.
          type: integer
          format: int64
        revision:
          description: The thread's sequence at the message's last change.
          type: integer
          format: int64
        isDeleted: {type: boolean}
    ThreadSummary:
      type: object
      required: [id, kind, title, canSend, unreadCount]
      properties:
        id: {type: string, format: uuid}
        kind: {type: string, enum: [circle, direct]}
        title: {type: string}
        peerId:
          description: The other user of a direct thread.
          type: string
          format: uuid
        canSend:
          description: False once the other user of a direct thread has left the circle.
          type: boolean
        unreadCount: {type: integer, description: Stops at 100.}
        lastMessage: {$ref: '#/components/schemas/MessagePreview'}
    MessagePreview:
      type: object
      required: [senderId, text, sentAt]
      properties:
        senderId: {type: string, format: uuid}
        text: {type: string}
        sentAt: {type: string, format: date-time}
    ThreadParticipant:
      description: Has read the messages with joinSequence < sequence <= readSequence.
      type: object
      required: [userId, displayName, joinSequence, readSequence]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        joinSequence: {$ref: '#/components/schemas/MessageSequence'}
        readSequence: {$ref: '#/components/schemas/MessageSequence'}
    ThreadPage:
      type: object
      required: [messages, heldMessages, hasMore, lastSequence, participants]
      properties:
        messages:
          description: Oldest first; with `since`, in the order of their changes.
          type: array
          items: {$ref: '#/components/schemas/Message'}
        heldMessages:
          description: The caller's messages that wait for a recipient to park.
          type: array
          items: {$ref: '#/components/schemas/Message'}
        hasMore: {type: boolean}
        lastSequence: {$ref: '#/components/schemas/MessageSequence'}
        participants:
          description: Includes former members. A sender who is absent has deleted their account.
          type: array
          items: {$ref: '#/components/schemas/ThreadParticipant'}
    ReadReceipt:
      type: object
      required: [userId, displayName, readAt]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        readAt: {type: string, format: date-time}
    RecipientWarning:
      type: object
      required: [userId, displayName, reason]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        reason: {type: string, enum: [driving, high_score]}
    CheckInKind: {type: string, enum: [crash, timer, hike]}
    CheckInTimeout:
      type: integer
      minimum: 1
      maximum: 604800
      x-message: Choose a time within the next 7 days.
    CheckInNote:
      description: Shown to the contacts if the check-in is missed.
      type: string
      maxLength: 120
      x-message: Keep the note to 120 characters.
    CheckInRequest:
      type: object
      required: [id, kind, timeoutS]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/CheckInKind'}
        timeoutS: {$ref: '#/components/schemas/CheckInTimeout'}
        note: {$ref: '#/components/schemas/CheckInNote'}
        startedAt: {type: string, format: date-time, nullable: true}
        sentAt: {$ref: '#/components/schemas/ClientSendTime'}
        lat: {$ref: '#/components/schemas/UncheckedDegrees'}
        lng: {$ref: '#/components/schemas/UncheckedDegrees'}
    CheckInList:
      type: object
      required: [checkIns]
      properties:
        checkIns:
          type: array
          items: {$ref: '#/components/schemas/CheckIn'}
    CheckIn:
      type: object
      required: [id, kind, note, state, startedAt, deadlineAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/CheckInKind'}
        note: {type: string}
        state: {type: string, enum: [pending, confirmed, missed]}
        startedAt: {type: string, format: date-time}
        deadlineAt: {type: string, format: date-time}
    CircleName:
      type: string
      maxLength: 50
      pattern: '\S'
      x-message: Enter a circle name of up to 50 characters.
    InviteCode:
      description: Case and surrounding spaces are ignored.
      type: string
      maxLength: 20
      pattern: '^\s*[A-Za-z0-9]{6}\s*$'
      x-message: An invite code has 6 letters and numbers.
    Circle:
      type: object
      required: [id, name, ownerId, planType, inviteCode, maxMembers, members]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        ownerId: {type: string, format: uuid}
        planType: {$ref: '#/components/schemas/CirclePlan'}
        planEndsAt:
          description: Present after the member who holds the plan has left.
          type: string
          format: date-time
        inviteCode: {type: string}
        maxMembers: {type: integer}
        members:
          description: In the order in which they joined.
          type: array
          items: {$ref: '#/components/schemas/CircleMember'}
    CircleMember:
      type: object
      required: [userId, displayName, phone, avatarUrl, role, joinedAt]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        phone: {type: string}
        avatarUrl: {type: string, nullable: true}
        role: {type: string, enum: [owner, member]}
        joinedAt: {type: string, format: date-time}
    Doorbell:
      type: object
      required: [ownerId, name]
      properties:
        ownerId: {type: string, format: uuid}
        name: {type: string}
    DoorbellStatus:
      type: object
      required: [isConnected, doorbells]
      properties:
        isConnected: {type: boolean, description: Whether the server has a provider.}
        doorbells:
          type: array
          items: {$ref: '#/components/schemas/Doorbell'}
    DoorbellPresence:
      type: object
      required: [userId, status]
      properties:
        userId: {type: string, format: uuid}
        status:
          description: Is `unknown` unless the caller could see this member and the doorbell's owner at the ring, and still can.
          type: string
          enum: [home, nearly_home, away, unknown]
    DoorbellRing:
      type: object
      required: [id, ownerId, rangAt, presences]
      properties:
        id: {type: string, format: uuid}
        ownerId: {type: string, format: uuid}
        rangAt: {type: string, format: date-time}
        presences:
          description: Omits those who have left the circle.
          type: array
          items: {$ref: '#/components/schemas/DoorbellPresence'}
    DoorbellHistory:
      type: object
      required: [rings]
      properties:
        rings:
          type: array
          items: {$ref: '#/components/schemas/DoorbellRing'}
    PastDrivePage:
      type: object
      required: [drives, nextBefore]
      properties:
        drives:
          type: array
          items: {$ref: '#/components/schemas/PastDrive'}
        nextBefore:
          description: Null on the last page.
          type: string
          format: date-time
          nullable: true
    PastDrive:
      type: object
      required: [startedAt, endedAt, startName, endName, distanceM, topSpeedMps, polyline]
      properties:
        startedAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time}
        startName: {type: string, nullable: true, description: Null without map data.}
        endName: {type: string, nullable: true, description: Null without map data.}
        distanceM: {type: number, format: double}
        topSpeedMps:
          description: The highest speed on which consecutive pings agree.
          type: number
          format: double
        polyline: {type: string, description: An encoded polyline of precision 5.}
    FeedState:
      description: >-
        `not_connected`: no URL is configured, or the feed does not cover the position. `unavailable`: no read has succeeded. `stale`: the data is over three refresh intervals old. Only `current` without `isIncomplete` supports "nothing is reported".
      type: string
      enum: [not_connected, unavailable, stale, current]
    FeedStatus:
      type: object
      required: [state, updatedAt, isIncomplete]
      properties:
        state: {$ref: '#/components/schemas/FeedState'}
        updatedAt:
          description: The last successful read.
          type: string
          format: date-time
          nullable: true
        isIncomplete:
          description: That read had to leave out some records.
          type: boolean
    FlightNumber:
      description: An IATA flight designator. Case, separators and leading zeros are ignored.
      type: string
      maxLength: 20
      pattern: '^\W*([A-Za-z][A-Za-z0-9]|[0-9][A-Za-z])\W*0*[1-9][0-9]{0,3}[A-Za-z]?\W*$'
      x-message: Enter the airline's two-character code and the number, like UA 123.
    FlightDraft:
      type: object
      required: [number, date]
      properties:
        number: {$ref: '#/components/schemas/FlightNumber'}
        date:
          description: The scheduled departure date at the origin.
          type: string
          format: date
    FlightStatus:
      type: string
      enum: [scheduled, departed, landed, canceled, diverted]
    Airport:
      type: object
      required: [code, name, lat, lng]
      properties:
        code: {type: string}
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    Flight:
      allOf:
        - $ref: '#/components/schemas/FlightDraft'
        - $ref: '#/components/schemas/LeaveByFields'
        - type: object
          required: [id, status, origin, destination, departureAt, scheduledArrivalAt, arrivalAt, isDelayed, updatedAt, isStale]
          properties:
            id: {type: string, format: uuid}
            status: {$ref: '#/components/schemas/FlightStatus'}
            origin: {$ref: '#/components/schemas/Airport'}
            destination: {$ref: '#/components/schemas/Airport'}
            departureAt: {type: string, format: date-time}
            scheduledArrivalAt: {type: string, format: date-time}
            arrivalAt:
              description: The actual time, or else the latest estimate.
              type: string
              format: date-time
            isDelayed:
              description: The arrival is 15 minutes or more behind schedule.
              type: boolean
            terminal: {type: string}
            baggageClaim: {type: string}
            updatedAt:
              description: When the provider last answered.
              type: string
              format: date-time
            isStale: {type: boolean, description: A refresh is overdue.}
    FlightList:
      type: object
      required: [isConnected, flights]
      properties:
        isConnected: {type: boolean, description: Whether the server has a provider.}
        flights:
          type: array
          items: {$ref: '#/components/schemas/Flight'}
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
    HikeName:
      description: May be empty.
      type: string
      maxLength: 60
      x-message: Keep the name to 60 characters.
    HikeFields:
      type: object
      required: [name, startedAt, durationS, distanceM, elevationGainM]
      properties:
        name: {$ref: '#/components/schemas/HikeName'}
        startedAt: {type: string, format: date-time}
        durationS: {type: integer, minimum: 0, maximum: 604800}
        distanceM: {type: number, format: double, minimum: 0, maximum: 100000000}
        elevationGainM:
          description: Null if the phone reported no altitude.
          type: number
          format: double
          minimum: 0
          maximum: 1000000
          nullable: true
    HikePoint:
      type: object
      required: [lat, lng, altitudeM, elapsedS]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        altitudeM: {type: number, format: double, minimum: -100000, maximum: 100000, nullable: true}
        elapsedS: {type: integer, minimum: 0, maximum: 604800}
    Hike:
      allOf:
        - $ref: '#/components/schemas/HikeFields'
        - type: object
          required: [points]
          properties:
            points:
              type: array
              maxItems: 5000
              x-message: That hike's track is too long to save.
              items: {$ref: '#/components/schemas/HikePoint'}
    HikeSummary:
      allOf:
        - $ref: '#/components/schemas/HikeFields'
        - type: object
          required: [id]
          properties:
            id: {type: string, format: uuid}
    HikeList:
      type: object
      required: [hikes]
      properties:
        hikes:
          type: array
          items: {$ref: '#/components/schemas/HikeSummary'}
    InsightConsent:
      type: object
      required: [enabled]
      properties:
        enabled: {type: boolean}
    Insights:
      type: object
      required: [minSampleCount, places, briefing]
      properties:
        minSampleCount:
          description: The days that a place or an arrival time needs.
          type: integer
        places:
          description: Most visited first.
          type: array
          items: {$ref: '#/components/schemas/FrequentPlace'}
        briefing:
          description: The arrivals expected within 24 hours, earliest first.
          type: array
          items: {$ref: '#/components/schemas/ExpectedVisit'}
    FrequentPlace:
      type: object
      required: [name, lat, lng, dayCount, routines]
      properties:
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        dayCount: {type: integer, description: Days with a stay.}
        routines:
          type: array
          items: {$ref: '#/components/schemas/ArrivalRoutine'}
    ArrivalRoutine:
      type: object
      required: [minuteOfDay, weekdays, sampleCount]
      properties:
        minuteOfDay:
          description: The median arrival, in the user's time zone.
          type: integer
        weekdays:
          description: Ascending; 0 is Sunday. Empty if the arrival is likely on no particular day.
          type: array
          items: {type: integer}
        sampleCount: {type: integer}
    ExpectedVisit:
      type: object
      required: [name, usualAt, isLate, score]
      properties:
        name: {type: string}
        usualAt: {type: string, format: date-time}
        isLate:
          description: Also false while the user's position is unknown.
          type: boolean
        score: {$ref: '#/components/schemas/ScoreResult'}
    PairingCode:
      description: As typed from the app of a device's maker. Case, spaces and hyphens are ignored.
      type: string
      maxLength: 40
      pattern: '[A-Za-z0-9]'
      x-message: Enter the pairing code.
    LinkRequest:
      type: object
      required: [pairingCode]
      properties:
        pairingCode: {$ref: '#/components/schemas/PairingCode'}
    LeaveByStatus:
      description: '`known`, or the reason why there is no leave-by time.'
      type: string
      enum: [known, arrived, no_location, no_route]
    LeaveByFields:
      description: The caller's own leave-by time. `leaveBy` and `etaS` come with the status `known`.
      type: object
      properties:
        leaveByStatus: {$ref: '#/components/schemas/LeaveByStatus'}
        leaveBy: {type: string, format: date-time}
        etaS: {type: integer}
    PingUpdateFrame:
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['ping:update']}
        data: {$ref: '#/components/schemas/MapMember'}
    Ping:
      type: object
      required: [lat, lng, accuracyM, speedMps, battery, at]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        accuracyM: {type: number, format: double, minimum: 0, maximum: 100000}
        speedMps: {type: number, format: double, description: -1 if unknown.}
        heading:
          description: Degrees clockwise from north.
          type: number
          format: double
        battery: {type: integer, description: 'Percent, or -1 if unknown.'}
        at:
          description: From 30 days ago to 2 minutes ahead.
          type: string
          format: date-time
    PingRejection:
      type: object
      required: [index, code]
      properties:
        index: {type: integer}
        code:
          type: string
          enum: [malformed, invalid_position, invalid_accuracy, in_future, expired]
    PingUploadResult:
      type: object
      required: [rejected]
      properties:
        rejected:
          type: array
          items: {$ref: '#/components/schemas/PingRejection'}
    MemberStatus:
      description: >-
        `away` is a fresh position that is neither home nor driving. `stale` is over 15 minutes old. `unknown` means that the member shares but has sent no position.
      type: string
      enum: [home, driving, away, stale, paused, unknown]
    MapMember:
      description: With the status `paused` or `unknown`, every optional property is absent.
      type: object
      required: [userId, status]
      properties:
        userId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/MemberStatus'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        at: {type: string, format: date-time}
        accuracyM: {type: number, format: double}
        speedMps: {type: number, format: double}
        heading: {type: number, format: double}
        battery: {type: integer}
        address:
          description: The nearest address or street. Absent outside the imported regions.
          type: string
        score:
          description: >-
            Absent for a stale position, without crime data, and for another member without the `member_scores` feature.
          type: integer
    CircleMap:
      type: object
      required: [members]
      properties:
        members:
          type: array
          items: {$ref: '#/components/schemas/MapMember'}
    PushDevice:
      type: object
      required: [platform, token]
      properties:
        platform: {type: string, enum: [ios, android]}
        token: {type: string, format: password, pattern: '^[!-~]+$', maxLength: 1024}
    NotificationFrame:
      description: Accompanies each delivery attempt, so an ID can arrive more than once.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['notification:new']}
        data: {$ref: '#/components/schemas/UserNotification'}
    UserNotification:
      type: object
      required: [id, title, body, data]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        body: {type: string}
        data:
          description: >-
            Holds `type`, `priority` (normal, high or sos), the ID of the event, and `url`, the deep link that a tap opens. `alarm` is "true" if it should sound in silent mode.
          type: object
          additionalProperties: {type: string}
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
    PlanId: {type: string, enum: [free, core, plus, family_core, family_plus]}
    Tier: {type: string, enum: [free, core, plus]}
    CirclePlan: {type: string, enum: [none, family_core, family_plus]}
    Feature:
      type: string
      enum:
        - location_sharing
        - trackers
        - member_scores
        - spots
        - live_cameras
        - flights
        - trips
        - hikes
        - car
        - insights
    PlanCatalog:
      type: object
      required: [isBillingConnected, plans]
      properties:
        isBillingConnected: {type: boolean}
        plans:
          type: array
          items: {$ref: '#/components/schemas/PlanOffer'}
    PlanOffer:
      type: object
      required: [id, isFamily, features]
      properties:
        id: {$ref: '#/components/schemas/PlanId'}
        isFamily: {type: boolean}
        features:
          type: array
          items: {$ref: '#/components/schemas/Feature'}
        monthlyPrice:
          description: As formatted by the billing provider. Absent without one.
          type: string
    PlanPurchase:
      type: object
      required: [planId]
      properties:
        planId: {$ref: '#/components/schemas/PlanId'}
    Waypoint:
      type: object
      required: [name, lat, lng]
      properties:
        name: {$ref: '#/components/schemas/TripDestinationName'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    PlannedTripDraft:
      description: Without `origin`, the trip starts wherever the user is.
      type: object
      required: [destination, departAt]
      properties:
        origin: {$ref: '#/components/schemas/Waypoint'}
        destination: {$ref: '#/components/schemas/Waypoint'}
        departAt: {type: string, format: date-time}
    PlannedTrip:
      allOf:
        - $ref: '#/components/schemas/PlannedTripDraft'
        - type: object
          required: [id]
          properties:
            id: {type: string, format: uuid}
    PlannedTripList:
      type: object
      required: [trips]
      properties:
        trips:
          type: array
          items: {$ref: '#/components/schemas/PlannedTrip'}
    DepartureComparisonRequest:
      type: object
      required: [originLat, originLng, destLat, destLng, departAt]
      properties:
        originLat: {$ref: '#/components/schemas/Latitude'}
        originLng: {$ref: '#/components/schemas/Longitude'}
        destLat: {$ref: '#/components/schemas/Latitude'}
        destLng: {$ref: '#/components/schemas/Longitude'}
        departAt: {type: string, format: date-time}
    DepartureRoute:
      type: object
      required: [kind, etaS, safetyScore]
      properties:
        kind: {$ref: '#/components/schemas/RouteKind'}
        etaS: {type: integer}
        safetyScore: {type: integer, nullable: true}
    DepartureOption:
      type: object
      required: [departAt, routes]
      properties:
        departAt: {type: string, format: date-time}
        routes:
          description: Fastest, Safe and Safest, or none if closures block every route at that time.
          type: array
          items: {$ref: '#/components/schemas/DepartureRoute'}
    DepartureComparison:
      type: object
      required: [departures]
      properties:
        departures:
          type: array
          items: {$ref: '#/components/schemas/DepartureOption'}
    HeartbeatFrame:
      type: object
      required: [type]
      properties:
        type: {type: string, enum: [heartbeat]}
    ResyncFrame:
      description: Frames may have been lost, so the client refetches what it shows.
      type: object
      required: [type]
      properties:
        type: {type: string, enum: [resync]}
    ResourceChangedFrame:
      description: The client refetches the resource, which applies authorization anew.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['resource:changed']}
        data:
          type: object
          required: [resource]
          properties:
            resource: {$ref: '#/components/schemas/ResourceName'}
    ErrorFrame:
      description: The server could not process a client frame.
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: [error]}
        data: {$ref: '#/components/schemas/FrameError'}
    FrameError:
      allOf:
        - $ref: '#/components/schemas/ErrorBody'
        - type: object
          required: [status]
          properties:
            status: {type: integer, description: The equivalent HTTP status.}
            id: {type: string, description: The `data.id` of the client frame.}
    RouteRequest:
      type: object
      required: [originLat, originLng, destLat, destLng]
      properties:
        originLat: {$ref: '#/components/schemas/Latitude'}
        originLng: {$ref: '#/components/schemas/Longitude'}
        destLat: {$ref: '#/components/schemas/Latitude'}
        destLng: {$ref: '#/components/schemas/Longitude'}
        departAt: {type: string, format: date-time, description: Default now.}
        heading: {$ref: '#/components/schemas/RouteHeading'}
        ignoresCrime: {$ref: '#/components/schemas/RouteIgnoresCrime'}
    RouteHeading:
      description: The direction of a moving car, in degrees clockwise from north.
      type: number
      format: double
      minimum: 0
      maximum: 360
    RouteIgnoresCrime:
      description: Makes all three routes the fastest one, as an evacuation needs.
      type: boolean
    RoutePlan:
      type: object
      required: [routes, sources]
      properties:
        routes:
          description: Fastest, Safe and Safest, in that order.
          type: array
          items: {$ref: '#/components/schemas/Route'}
        sources: {$ref: '#/components/schemas/RouteSources'}
    RouteSources:
      description: The state of each source of the segments' conditions when they were planned.
      type: object
      required: [weather, alerts, closures, cameras]
      properties:
        weather: {$ref: '#/components/schemas/FeedStatus'}
        alerts: {$ref: '#/components/schemas/FeedStatus'}
        closures: {$ref: '#/components/schemas/FeedStatus'}
        cameras: {$ref: '#/components/schemas/FeedStatus'}
    RouteKind:
      type: string
      enum: [fastest, safe, safest]
    Route:
      type: object
      required:
        - kind
        - polyline
        - distanceM
        - etaS
        - safetyScore
        - exposureReductionPercent
        - crimeCoveragePercent
        - laneClosureCount
        - steps
        - segments
      properties:
        id: {type: string, format: uuid, description: Only on a trip's routes.}
        kind: {$ref: '#/components/schemas/RouteKind'}
        sameAs: {$ref: '#/components/schemas/RouteKind'}
        polyline:
          description: Google's encoded polyline format, with five decimals.
          type: string
        distanceM: {type: integer}
        etaS: {type: integer, description: In typical traffic.}
        safetyScore:
          description: 10 is safest. Null if crime data covers under half of the drive.
          type: integer
          minimum: 1
          maximum: 10
          nullable: true
        exposureReductionPercent:
          description: How much less exposure to crime the route has than Fastest.
          type: integer
        crimeCoveragePercent:
          description: The share of the drive's time on roads with crime data.
          type: integer
        laneClosureCount: {type: integer}
        steps:
          type: array
          items: {$ref: '#/components/schemas/RouteStep'}
        segments:
          type: array
          items: {$ref: '#/components/schemas/RouteSegment'}
    RouteManeuver:
      type: string
      enum:
        - depart
        - straight
        - slight_left
        - slight_right
        - left
        - right
        - sharp_left
        - sharp_right
        - keep_left
        - keep_right
        - exit_left
        - exit_right
        - merge
        - u_turn
        - roundabout
        - arrive
    RouteStep:
      description: A maneuver, startM meters and startS seconds into the route.
      type: object
      required: [maneuver, instruction, streetName, lat, lng, startM, startS]
      properties:
        maneuver: {$ref: '#/components/schemas/RouteManeuver'}
        instruction: {type: string, example: Turn left onto Main Street}
        streetName: {type: string, description: Empty for an unnamed road.}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        startM: {type: integer}
        startS: {type: integer}
    RouteSegment:
      description: A part of the route, with the conditions expected when the car reaches it.
      type: object
      required: [startS, startM, streetName, weather, temperatureC, closures, alerts, cameras]
      properties:
        startS: {type: integer}
        startM: {type: integer}
        streetName: {type: string}
        weather: {type: string, nullable: true, example: Light rain}
        temperatureC: {type: number, format: double, nullable: true}
        closures:
          type: array
          items: {type: string}
        alerts:
          type: array
          items: {type: string, example: Flash Flood Warning}
        cameras:
          type: array
          items: {$ref: '#/components/schemas/RoadCamera'}
    SafetyStatus:
      type: string
      enum: [safe, needs_help]
    SafetyCheckResult:
      description: '`check` is absent if nobody has asked.'
      type: object
      properties:
        check: {$ref: '#/components/schemas/SafetyCheck'}
    SafetyCheck:
      type: object
      required: [id, requesterId, requestedAt, repeatableAt, expiresAt, answers]
      properties:
        id: {type: string, format: uuid}
        requesterId: {type: string, format: uuid}
        requestedAt: {type: string, format: date-time}
        repeatableAt:
          description: From this time on, a request starts a new check.
          type: string
          format: date-time
        expiresAt: {type: string, format: date-time}
        answers:
          description: Each member's latest answer, which may be to an earlier check.
          type: array
          items: {$ref: '#/components/schemas/SafetyCheckAnswer'}
    SafetyCheckAnswer:
      type: object
      required: [userId, checkId, status, answeredAt]
      properties:
        userId: {type: string, format: uuid}
        checkId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/SafetyStatus'}
        answeredAt: {type: string, format: date-time}
    SavedDataFeature: {type: string, enum: [spots, flights, trips, hikes, car]}
    SavedData:
      type: object
      required: [itemCount]
      properties:
        itemCount: {type: integer}
    ScoreResult:
      type: object
      required: [lat, lng, at, score, crimeComponent, hourComponent, alertComponent, incidentCount, newestIncidentAt, placeName, advice, adviceItems, alerts, alertFeed]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        at: {type: string, format: date-time}
        score:
          description: Null where no crime data covers the point. The count and the crime and hour components are then 0 and mean nothing.
          type: integer
          minimum: 1
          maximum: 10
          nullable: true
        crimeComponent: {type: number, format: double}
        hourComponent: {type: number, format: double}
        alertComponent: {type: number, format: double}
        incidentCount:
          description: Within 805 m, in the 90 days that end at `newestIncidentAt`.
          type: integer
        newestIncidentAt:
          description: The region's newest incident. Null when `score` is.
          type: string
          format: date-time
          nullable: true
        placeName:
          description: The nearest address or intersection.
          type: string
          nullable: true
        advice:
          description: Each of `adviceItems` as one line.
          type: array
          items: {type: string}
        adviceItems:
          description: Most relevant first.
          type: array
          items: {$ref: '#/components/schemas/ScoreAdvice'}
        alerts:
          description: In force at the point and time, most urgent first.
          type: array
          items: {$ref: '#/components/schemas/ScoreAlert'}
        alertFeed: {$ref: '#/components/schemas/FeedStatus'}
    ScoreAdvice:
      type: object
      required: [kind, title, detail]
      properties:
        kind: {type: string, enum: [alert, time, crime, safety_timer]}
        title: {type: string}
        detail: {type: string}
    ScoreAlert:
      type: object
      required: [id, name, isSevereWarning, endsAt]
      properties:
        id: {type: string}
        name: {type: string}
        isSevereWarning:
          description: The first such alert replaces the score's headline.
          type: boolean
        endsAt: {type: string, format: date-time}
    ThreatReport:
      type: object
      required: [score, incidentsByType, incidentsByHour, localHour]
      properties:
        score: {$ref: '#/components/schemas/ScoreResult'}
        incidentsByType:
          description: Commonest first.
          type: array
          items: {$ref: '#/components/schemas/IncidentTypeCount'}
        incidentsByHour:
          description: 24 counts, by hour in the region's time zone.
          type: array
          items: {type: integer, format: int32}
        localHour:
          description: The index of `score.at` in `incidentsByHour`. Null without coverage.
          type: integer
          nullable: true
    IncidentTypeCount:
      type: object
      required: [type, count]
      properties:
        type: {type: string}
        count: {type: integer}
    CrimeHeat:
      type: object
      required: [coverage, cells]
      properties:
        coverage:
          description: '`covered` means that crime data covers some of the viewport.'
          type: string
          enum: [covered, no_data, too_wide]
        cells:
          type: array
          items: {$ref: '#/components/schemas/CrimeHeatCell'}
    CrimeHeatCell:
      type: object
      required: [level, polyline]
      properties:
        level: {type: integer, minimum: 1, maximum: 5}
        polyline:
          description: The hexagon's vertices as an encoded polyline of precision 5.
          type: string
    DeviceSessionList:
      type: object
      required: [sessions]
      properties:
        sessions:
          type: array
          items: {$ref: '#/components/schemas/DeviceSession'}
    DeviceSession:
      type: object
      required: [id, deviceName, isCurrent, createdAt, renewedAt]
      properties:
        id: {type: string, format: uuid}
        deviceName: {type: string}
        isCurrent: {type: boolean}
        createdAt: {type: string, format: date-time}
        renewedAt: {type: string, format: date-time}
    ShareGrantUpdate:
      type: object
      required: [toUserId, enabled]
      properties:
        toUserId: {type: string, format: uuid}
        enabled: {type: boolean}
    ShareGrant:
      type: object
      required: [toUserId, enabled, canViewNow, hasSosOverride]
      properties:
        toUserId: {type: string, format: uuid}
        enabled: {type: boolean}
        canViewNow:
          description: The result of the grant, the pause, the plan and an SOS together.
          type: boolean
        hasSosOverride:
          description: The member is a contact of the caller's open SOS.
          type: boolean
    ShareGrantList:
      type: object
      required: [grants]
      properties:
        grants:
          type: array
          items: {$ref: '#/components/schemas/ShareGrant'}
    AccessLogEntry:
      type: object
      required: [viewerId, displayName, date]
      properties:
        viewerId: {type: string, format: uuid}
        displayName: {type: string}
        date:
          description: In the caller's time zone.
          type: string
          format: date
    AccessLog:
      type: object
      required: [entries]
      properties:
        entries:
          type: array
          items: {$ref: '#/components/schemas/AccessLogEntry'}
    SosType: {type: string, enum: [sos, crash]}
    SosCause:
      description: A press of the SOS button, or the kind of the check-in that was missed.
      type: string
      enum: [manual, crash, timer, hike]
    UncheckedDegrees:
      description: An invalid position is ignored, so that it cannot block an alert.
      type: number
      format: double
      nullable: true
    ClientSendTime:
      description: The phone's clock at this attempt. Its offset from the server's corrects startedAt.
      type: string
      format: date-time
    SosRequest:
      type: object
      required: [id, type]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/SosType'}
        startedAt: {type: string, format: date-time, nullable: true}
        sentAt: {$ref: '#/components/schemas/ClientSendTime'}
        lat: {$ref: '#/components/schemas/UncheckedDegrees'}
        lng: {$ref: '#/components/schemas/UncheckedDegrees'}
    SosEventList:
      type: object
      required: [events]
      properties:
        events:
          type: array
          items: {$ref: '#/components/schemas/SosEvent'}
    SosEvent:
      description: A contact gets no position once the event has ended.
      type: object
      required:
        - id
        - userId
        - displayName
        - phone
        - avatarUrl
        - type
        - cause
        - note
        - state
        - lat
        - lng
        - position
        - startedAt
        - alertedAt
        - endedAt
        - recipients
        - acks
      properties:
        id: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        displayName: {type: string}
        phone: {type: string}
        avatarUrl: {type: string, nullable: true}
        type: {$ref: '#/components/schemas/SosType'}
        cause: {$ref: '#/components/schemas/SosCause'}
        note: {type: string, description: The note of the missed check-in.}
        state: {type: string, enum: [active, acknowledged, resolved, cancelled]}
        lat: {type: number, format: double, nullable: true, description: Where it was raised.}
        lng: {type: number, format: double, nullable: true}
        position:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/SosPosition'
        startedAt: {type: string, format: date-time}
        alertedAt:
          description: Advances when another trigger joins the event and contacts are alerted anew.
          type: string
          format: date-time
        endedAt: {type: string, format: date-time, nullable: true}
        recipients:
          type: array
          items: {$ref: '#/components/schemas/SosRecipient'}
        acks:
          type: array
          items: {$ref: '#/components/schemas/SosAck'}
    SosPosition:
      description: The newest known position.
      type: object
      required: [lat, lng, at, accuracyM, battery, address]
      properties:
        lat: {type: number, format: double}
        lng: {type: number, format: double}
        at: {type: string, format: date-time}
        accuracyM: {type: number, format: double, nullable: true}
        battery: {type: integer, nullable: true}
        address: {type: string, description: Empty outside the imported regions.}
    SosRecipient:
      type: object
      required: [contactId, name, avatarUrl, channel, delivery]
      properties:
        contactId: {type: string, format: uuid}
        name: {type: string}
        avatarUrl: {type: string, nullable: true}
        channel:
          description: '`none` is an external contact without an email address or over its daily limit.'
          type: string
          enum: [push, email, none]
        delivery:
          description: >-
            `sent`: the SMTP server accepted the email, the gateway accepted a push for a registered device, or the contact's app fetched the event. `unreached`: none of these within 10 s. Each change sends the event's sender `resource:changed`.
          type: string
          enum: [pending, sent, unreached]
    SosAck:
      type: object
      required: [sosId, contactId, at]
      properties:
        sosId: {type: string, format: uuid}
        contactId: {type: string, format: uuid}
        at: {type: string, format: date-time}
    SosUpdateFrame:
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['sos:update']}
        data: {$ref: '#/components/schemas/SosEvent'}
    SosAckFrame:
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['sos:ack']}
        data: {$ref: '#/components/schemas/SosAck'}
    SosAckRequestFrame:
      type: object
      required: [type, data]
      properties:
        type: {type: string, enum: ['sos:ack']}
        data:
          type: object
          required: [sosId]
          properties:
            sosId: {type: string, format: uuid}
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
    StormReport:
      type: object
      required: [updatedAt, feeds, features, unknownMemberIds, shelters]
      properties:
        updatedAt:
          description: >-
            The last read of the alerts, or of the cyclones if that is stale and older. Null while neither feed has data, in which case an empty `features` does not mean "no storms".
          type: string
          format: date-time
          nullable: true
        feeds: {$ref: '#/components/schemas/StormFeeds'}
        features:
          description: Twenty at most. Threats to Home or a member come first, then the most urgent.
          type: array
          items: {$ref: '#/components/schemas/StormFeature'}
        unknownMemberIds:
          description: Members, the caller included, whose position is hidden, paused, stale or missing.
          type: array
          items: {type: string, format: uuid}
        home: {$ref: '#/components/schemas/StormHome'}
        origin: {$ref: '#/components/schemas/Coordinate'}
        shelters:
          description: >-
            The five nearest within 160 km of `origin`, which is the caller's fresh position or else their Home.
          type: array
          items: {$ref: '#/components/schemas/OpenShelter'}
    StormFeeds:
      type: object
      required: [alerts, cyclones, shelters]
      properties:
        alerts: {$ref: '#/components/schemas/FeedStatus'}
        cyclones: {$ref: '#/components/schemas/FeedStatus'}
        shelters: {$ref: '#/components/schemas/FeedStatus'}
    StormHome:
      type: object
      required: [lat, lng, evacuationZone, hasZoneData]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        evacuationZone: {type: string, nullable: true, example: A}
        hasZoneData:
          description: False if no imported zones surround Home, so that its zone is unknown.
          type: boolean
    StormFeature:
      type: object
      required: [id, kind, level, severity, name, advice, instruction, requiresShelterNow, isAlarm, issuedBy, startsAt, expires, geometry, track, coversHome, timeToHomeS, homeArrivalAt, memberIdsInPath]
      properties:
        id: {type: string, description: Stable across updates.}
        kind: {type: string, enum: [cone, warning]}
        level: {type: string, enum: [advisory, watch, forecast, warning]}
        severity: {type: string, enum: [minor, moderate, severe, extreme]}
        name: {type: string, example: Tornado Warning}
        advice: {type: string, description: 'What to do, in one line.'}
        instruction: {type: string, description: The publisher's text. Can be empty.}
        requiresShelterNow:
          description: Driving away is more dangerous than staying indoors.
          type: boolean
        isAlarm:
          description: Its notification sounds as an alarm.
          type: boolean
        issuedBy: {type: string}
        startsAt: {type: string, format: date-time}
        expires: {type: string, format: date-time}
        geometry: {$ref: '#/components/schemas/StormGeometry'}
        track:
          description: The last observed position, then predicted ones. Empty without motion data.
          type: array
          items: {$ref: '#/components/schemas/StormTrackPoint'}
        headingDeg:
          description: The direction toward which the storm moves.
          type: number
          format: double
        speedMps: {type: number, format: double}
        maxWindMps: {type: number, format: double}
        coversHome: {type: boolean}
        timeToHomeS:
          description: Null if Home is outside, the motion is unknown or the storm has passed.
          type: integer
          nullable: true
        homeArrivalAt:
          description: The end of `timeToHomeS`, which stays correct in a cached report.
          type: string
          format: date-time
          nullable: true
        memberIdsInPath:
          description: Visible members, the caller included, last located inside within 24 hours.
          type: array
          items: {type: string, format: uuid}
    StormGeometry:
      description: >-
        GeoJSON, simplified for drawing and split at the antimeridian. It is empty for a cyclone without a cone, and holds only the nearby zones of an alert without a polygon.
      type: object
      required: [type, coordinates]
      properties:
        type: {type: string, enum: [MultiPolygon]}
        coordinates:
          x-go-type: orb.MultiPolygon
          x-go-type-import: {path: github.com/paulmach/orb}
          type: array
          items:
            type: array
            items:
              type: array
              items: {type: array, items: {type: number, format: double}}
    StormTrackPoint:
      type: object
      required: [lat, lng, at]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        at: {type: string, format: date-time}
    OpenShelter:
      description: A false amenity means "not confirmed".
      type: object
      required: [id, name, address, lat, lng, distanceM, allowsPets, isWheelchairAccessible]
      properties:
        id: {type: string}
        name: {type: string}
        address: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        distanceM: {type: integer}
        allowsPets: {type: boolean}
        isWheelchairAccessible: {type: boolean}
    EvacuationResult:
      type: object
      required: [outcome]
      properties:
        outcome:
          description: >-
            `shelter`: the nearest routable open shelter outside the evacuation zones. The others apply without such a shelter. `road`: the nearest road outside the zones. `no_road`: the imported roads have none. `outside_zones`: the position is outside already. `no_zone_data`: no zones are imported there. `no_map_data`: no roads are imported there.
          type: string
          enum: [shelter, road, no_road, outside_zones, no_zone_data, no_map_data]
        destination: {$ref: '#/components/schemas/Coordinate'}
        shelterName: {type: string}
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
        due: {type: string, format: date, description: The same date in every time zone.}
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
    TripDestinationName:
      type: string
      maxLength: 200
      x-message: Enter a destination name of up to 200 characters.
    TripStart:
      type: object
      required: [id, kind, originLat, originLng, destLat, destLng, destName]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/RouteKind'}
        originLat: {$ref: '#/components/schemas/Latitude'}
        originLng: {$ref: '#/components/schemas/Longitude'}
        heading: {$ref: '#/components/schemas/RouteHeading'}
        destLat: {$ref: '#/components/schemas/Latitude'}
        destLng: {$ref: '#/components/schemas/Longitude'}
        destName: {$ref: '#/components/schemas/TripDestinationName'}
        ignoresCrime: {$ref: '#/components/schemas/RouteIgnoresCrime'}
    TripReplan:
      type: object
      required: [kind, originLat, originLng]
      properties:
        kind: {$ref: '#/components/schemas/RouteKind'}
        originLat: {$ref: '#/components/schemas/Latitude'}
        originLng: {$ref: '#/components/schemas/Longitude'}
        heading: {$ref: '#/components/schemas/RouteHeading'}
    TripState:
      type: string
      enum: [planned, active, ended]
    Trip:
      type: object
      required: [id, state, destLat, destLng, destName, ignoresCrime, startedAt, plannedAt, activeRouteId, routes, sources]
      properties:
        id: {type: string, format: uuid}
        state: {$ref: '#/components/schemas/TripState'}
        destLat: {$ref: '#/components/schemas/Latitude'}
        destLng: {$ref: '#/components/schemas/Longitude'}
        destName: {type: string}
        ignoresCrime: {$ref: '#/components/schemas/RouteIgnoresCrime'}
        startedAt: {type: string, format: date-time}
        plannedAt:
          description: When the routes were last planned.
          type: string
          format: date-time
        activeRouteId: {type: string, format: uuid}
        routes:
          description: Fastest, Safe and Safest, in that order.
          type: array
          items: {$ref: '#/components/schemas/Route'}
        sources: {$ref: '#/components/schemas/RouteSources'}
    ActiveTrip:
      type: object
      properties:
        trip: {$ref: '#/components/schemas/Trip'}
