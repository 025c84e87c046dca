package httpapi

// Handlers implements the generated api.StrictServerInterface, one embedded handler per domain.
type Handlers struct {
	HealthHandler
	SocketHandler
	AuthHandler
	AccountHandler
	CircleHandler
	PlanHandler
	SavedDataHandler
	SharingHandler
	LocationHandler
	ScoreHandler
	GeocodingHandler
	ThreatReportHandler
	NotificationHandler
	SOSHandler
	CheckInHandler
	RouteHandler
	TripHandler
	PlannedTripHandler
	CameraHandler
	StormHandler
	SafetyCheckHandler
	ChatHandler
	CalendarHandler
	TaskHandler
	PlaceHandler
	AlertSettingHandler
	DoorbellHandler
	FlightHandler
	CarHandler
	DriveHandler
	HikeHandler
	InsightHandler
}
