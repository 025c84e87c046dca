package httpapi

// InsightHandler serves the insight operations.
type InsightHandler struct{}
