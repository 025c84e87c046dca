package httpapi

// ScoreHandler serves the score operations.
type ScoreHandler struct{}
