package httpapi

// LocationHandler serves the location operations.
type LocationHandler struct{}
