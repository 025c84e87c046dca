package httpapi

// RouteHandler serves the route operations.
type RouteHandler struct{}
