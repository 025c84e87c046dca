package httpapi

// CarHandler serves the car operations.
type CarHandler struct{}
