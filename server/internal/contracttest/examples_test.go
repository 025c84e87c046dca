package contracttest

import "slices"

// example is one valid request. Its $variables are defined in fixture_test.go: IDs are always the
// subject's, while text and positions depend on the sender. $private marks text for its author and
// chosen recipients, and $shared text for the author's circle.
type example struct {
	operationID string
	parameters  string // Path and query parameters, as a query string.
	body        string
	// refusalStatus is set if the subject's state or secrets do not allow a success.
	refusalStatus int
	// isCircleWrite is set if any member of the circle may make this change.
	isCircleWrite bool
	// idempotencyTable holds the row that makes a repetition of the request a no-op.
	idempotencyTable string
}

const (
	positionFields    = `"lat": $lat, "lng": $lng`
	originFields      = `"originLat": $lat, "originLng": $lng`
	routeFields       = originFields + `, "destLat": 38.9018, "destLng": -77.04`
	destinationFields = `"lat": 38.9018, "lng": -77.04`
	boundsParameters  = "south=38.9&west=-77.05&north=38.92&east=-77.03"
)

var allExamples = slices.Concat(writeExamples, readExamples, removalExamples, signOutExamples)

// writeExamples, in this order, give their sender a row in every table.
var writeExamples = []example{
	{operationID: "signUp", body: `{"email": "$newId@example.com", "password": "$password", "displayName": "Newcomer"}`},
	{operationID: "changePassword", body: `{"currentPassword": "$password", "newPassword": "$password"}`},
	{operationID: "logIn", body: `{"email": "$email", "password": "$password", "deviceName": "$private"}`},
	{operationID: "verifyOneTimeCode", body: `{"email": "$email", "code": "000000"}`, refusalStatus: 401},
	{operationID: "checkOneTimeCode", body: `{"email": "$email", "code": "000000"}`, refusalStatus: 401},
	{operationID: "deleteUnconfirmedAccount", body: `{"email": "$email", "code": "000000"}`, refusalStatus: 401},
	{operationID: "confirmEmail", body: `{"code": "000000"}`, refusalStatus: 403},
	{operationID: "requestOneTimeCode", body: `{"email": "$email"}`},
	{operationID: "refreshToken"},
	{operationID: "updateCurrentUser", body: `{"homeLat": $lat, "homeLng": $lng, "timeZone": "America/New_York"}`},
	{operationID: "uploadAvatar"},
	{operationID: "registerPushDevice", body: `{"platform": "ios", "token": "$private"}`},

	{operationID: "joinCircle", body: `{"inviteCode": "$formerInviteCode"}`, refusalStatus: 404},
	{operationID: "createCircle", body: `{"name": "$shared"}`, refusalStatus: 409},
	{operationID: "renameCircle", body: `{"name": "$shared"}`},
	{operationID: "replaceInviteCode"},
	{operationID: "purchasePlan", body: `{"planId": "family_plus"}`},
	{operationID: "setGrant", body: `{"toUserId": "$partnerId", "enabled": true}`},
	{operationID: "setPause", body: `{"paused": false}`},

	{operationID: "savePlace", parameters: "id=$id", body: `{"name": "$private", "radiusM": 150, "isShared": false, ` + positionFields + `}`},
	{operationID: "savePlace", parameters: "id=$secondId", body: `{"name": "$shared", "radiusM": 150, "isShared": true, ` + destinationFields + `}`, isCircleWrite: true},
	{operationID: "setAlertEnabled", body: `{"topic": {"kind": "arrival", "targetId": "$secondId"}, "enabled": false}`},
	{operationID: "uploadPings", body: `{"pings": [{"accuracyM": 5, "speedMps": 0, "battery": 5, "at": "2026-06-10T16:00:00Z", ` + positionFields + `}]}`, idempotencyTable: "location_states"},
	{operationID: "linkDoorbell", body: `{"pairingCode": "BELL0001"}`},
	{operationID: "receiveDoorbellRing", body: `{"ID": "unsigned", "DeviceID": "BELL0001"}`, refusalStatus: 401},

	{operationID: "heartbeat"},
	{operationID: "uploadMessagePhoto", parameters: "id=$id"},
	{operationID: "message:send", body: `{"id": "$secondId", "threadId": "$circleThreadId", "kind": "text", "body": "$shared message"}`, isCircleWrite: true, idempotencyTable: "messages"},
	{operationID: "message:send", body: `{"id": "$thirdId", "threadId": "$directThreadId", "kind": "place", "body": "", "payload": {"place": {"name": "$private", ` + positionFields + `}}}`, idempotencyTable: "messages"},
	{operationID: "message:send", body: `{"id": "$id", "threadId": "$directThreadId", "kind": "photo", "body": "$private message"}`},
	{operationID: "message:read", body: `{"threadId": "$directThreadId", "sequence": 1}`},

	{operationID: "setSosContacts", body: `{"contactIds": [$contactIds]}`},
	{operationID: "saveExternalSosContact", parameters: "id=$id", body: `{"name": "$private", "email": "$private@example.com"}`},
	{operationID: "raiseSos", body: `{"id": "$id", "type": "sos", ` + positionFields + `}`, idempotencyTable: "sos_events"},
	{operationID: "acknowledgeSos", parameters: "id=$id", refusalStatus: 403},
	{operationID: "sos:ack", body: `{"sosId": "$id"}`, refusalStatus: 403},
	{operationID: "acknowledgeSosLivePage", parameters: "token=$id", refusalStatus: 404},
	{operationID: "createCheckIn", body: `{"id": "$secondId", "kind": "hike", "timeoutS": 600, "note": "$private", ` + positionFields + `}`, idempotencyTable: "check_ins"},
	{operationID: "extendCheckIn", parameters: "id=$secondId", body: `{"timeoutS": $timeoutS}`},
	{operationID: "requestSafetyCheck", isCircleWrite: true},
	{operationID: "answerSafetyCheck", body: `{"checkId": "$safetyCheckId", "status": "needs_help"}`, idempotencyTable: "safety_check_answers"},

	{operationID: "saveEvent", parameters: "id=$id", isCircleWrite: true, body: `{"title": "$shared", "start": "2026-06-10T18:00:00Z", "end": "2026-06-10T19:00:00Z",
		"timeZone": "America/New_York", "repeatsWeekly": true, "attendeeIds": ["$userId"], ` + destinationFields + `}`},
	{operationID: "saveEvent", parameters: "id=$secondId", isCircleWrite: true, body: `{"title": "$shared", "start": "2026-06-11T04:00:00Z", "end": "2026-06-12T04:00:00Z",
		"timeZone": "America/New_York", "isAllDay": true, "attendeeIds": ["$partnerId"]}`},
	{operationID: "saveEvent", parameters: "id=$newId", isCircleWrite: true, body: `{"title": "$shared", "start": "2026-06-17T19:00:00Z", "end": "2026-06-17T20:00:00Z",
		"timeZone": "America/New_York", "attendeeIds": ["$userId"], "replaces": {"id": "$id", "occurrenceIndex": $occurrenceIndex}}`},
	{operationID: "saveTask", parameters: "id=$id", body: `{"title": "$shared"}`, isCircleWrite: true},
	{operationID: "saveTask", parameters: "id=$secondId", body: `{"title": "$shared", "assigneeId": "$partnerId"}`, isCircleWrite: true},

	{operationID: "startTrip", body: `{"id": "$id", "kind": "fastest", "destName": "$private", ` + routeFields + `}`, idempotencyTable: "trips"},
	{operationID: "replanTrip", parameters: "id=$id", body: `{"kind": "safest", ` + originFields + `}`},
	{operationID: "savePlannedTrip", parameters: "id=$id", body: `{"destination": {"name": "$private", ` + positionFields + `}, "departAt": "2026-06-11T16:00:00Z"}`},
	{operationID: "addFlight", body: `{"number": "$flightNumber", "date": "2026-06-10"}`, idempotencyTable: "flights"},
	{operationID: "linkCar", body: `{"pairingCode": "$carCode"}`},
	{operationID: "sendCarDestination", body: `{"name": "$private", ` + destinationFields + `}`},
	{operationID: "saveHike", parameters: "id=$id", idempotencyTable: "hikes", body: `{"name": "$private", "startedAt": "2026-06-10T14:00:00Z", "durationS": 60, "distanceM": 50,
		"elevationGainM": 1, "points": [{"altitudeM": 10, "elapsedS": 0, ` + positionFields + `}, {"altitudeM": 11, "elapsedS": 60, ` + positionFields + `}]}`},
	{operationID: "enableInsights"},
}

var readExamples = []example{
	{operationID: "getHealth"},
	{operationID: "openSocket", refusalStatus: 400},
	{operationID: "getCurrentUser"},
	{operationID: "getAvatar", parameters: "id=$avatarId"},
	{operationID: "listSessions"},
	{operationID: "listPlans"},
	{operationID: "getSavedData", parameters: "feature=hikes"},
	{operationID: "getCircle"},
	{operationID: "getCircleMap"},
	{operationID: "listGrants"},
	{operationID: "getAccessLog"},
	{operationID: "listPlaces"},
	{operationID: "getAlertSettings"},
	{operationID: "getDoorbellStatus"},
	{operationID: "listDoorbellRings"},
	{operationID: "listThreads"},
	{operationID: "getThread", parameters: "id=$circleThreadId"},
	{operationID: "getThread", parameters: "id=$directThreadId"},
	{operationID: "listRecipientWarnings", parameters: "id=$circleThreadId"},
	{operationID: "searchMessages", parameters: "q=message"},
	{operationID: "listReadReceipts", parameters: "id=$id"},
	{operationID: "getMessagePhoto", parameters: "id=$id"},
	{operationID: "getSosContacts"},
	{operationID: "listSosEvents"},
	{operationID: "getSosEvent", parameters: "id=$id"},
	{operationID: "getSosLivePage", parameters: "token=$id", refusalStatus: 404},
	{operationID: "listCheckIns"},
	{operationID: "getSafetyCheck"},
	{operationID: "listEvents", parameters: "from=2026-06-01T00:00:00Z&to=2026-07-01T00:00:00Z"},
	{operationID: "getEvent", parameters: "id=$id"},
	{operationID: "listNextEvents"},
	{operationID: "listTasks"},
	{operationID: "searchPlaces", parameters: "q=street&lat=$lat&lng=$lng"},
	{operationID: "reverseGeocode", parameters: "lat=$lat&lng=$lng"},
	{operationID: "getScore", parameters: "lat=$lat&lng=$lng"},
	{operationID: "getThreatReport", parameters: "lat=$lat&lng=$lng"},
	{operationID: "getCrimeHeat", parameters: boundsParameters},
	{operationID: "getStorms"},
	{operationID: "getEvacuationDestination", parameters: "lat=$lat&lng=$lng"},
	{operationID: "listCameras", parameters: boundsParameters},
	{operationID: "getCameraImage", parameters: "id=$cameraId&viewIndex=0"},
	{operationID: "planRoutes", body: `{` + routeFields + `}`},
	{operationID: "compareDepartures", body: `{"departAt": "2026-06-11T16:00:00Z", ` + routeFields + `}`},
	{operationID: "getActiveTrip"},
	{operationID: "listPlannedTrips"},
	{operationID: "listFlights"},
	{operationID: "getCarStatus"},
	{operationID: "listDrives"},
	{operationID: "listHikes"},
	{operationID: "getHike", parameters: "id=$id"},
	{operationID: "getInsightConsent"},
	{operationID: "getInsights"},
}

var removalExamples = []example{
	{operationID: "revokeSession", parameters: "id=$sessionId"},
	{operationID: "deleteHome"},
	{operationID: "deleteAvatar"},
	{operationID: "setGrant", body: `{"toUserId": "$partnerId", "enabled": false}`},
	{operationID: "deletePlace", parameters: "id=$id"},
	{operationID: "deletePlace", parameters: "id=$secondId", isCircleWrite: true},
	{operationID: "unlinkDoorbell"},
	{operationID: "deleteMessage", parameters: "id=$id"},
	{operationID: "deleteMessage", parameters: "id=$secondId"},
	{operationID: "confirmCheckIn", parameters: "id=$secondId"},
	{operationID: "stopSos", parameters: "id=$id"},
	{operationID: "deleteExternalSosContact", parameters: "id=$id"},
	{operationID: "deleteEvent", parameters: "id=$id", isCircleWrite: true},
	{operationID: "setTaskDone", parameters: "id=$id", body: `{"done": true}`, isCircleWrite: true},
	{operationID: "deleteTask", parameters: "id=$id", isCircleWrite: true},
	{operationID: "endTrip", parameters: "id=$id"},
	{operationID: "deletePlannedTrip", parameters: "id=$id"},
	{operationID: "deleteFlight", parameters: "id=$flightId"},
	{operationID: "unlinkCar"},
	{operationID: "deleteHike", parameters: "id=$id"},
	{operationID: "deleteSavedData", parameters: "feature=spots"},
	{operationID: "disableInsights"},
	{operationID: "removeCircleMember", parameters: "userId=$partnerId"},
	{operationID: "purchasePlan", body: `{"planId": "free"}`},
}

var signOutExamples = []example{
	{operationID: "logOut"},
	{operationID: "logIn", body: `{"email": "$email", "password": "$password"}`},
	{operationID: "deleteAccount", body: `{"currentPassword": "$password"}`},
}
