package httpapi

// FlightHandler serves the flight operations.
type FlightHandler struct{}
