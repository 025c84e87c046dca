package httpapi

// PlaceHandler serves the place operations.
type PlaceHandler struct{}
