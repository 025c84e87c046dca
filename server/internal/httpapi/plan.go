package httpapi

// PlanHandler serves the plan operations.
type PlanHandler struct{}
