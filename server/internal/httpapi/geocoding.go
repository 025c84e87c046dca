package httpapi

// GeocodingHandler serves the geocoding operations.
type GeocodingHandler struct{}
