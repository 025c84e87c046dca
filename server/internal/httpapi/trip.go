package httpapi

// TripHandler serves the trip operations.
type TripHandler struct{}
