// Package billing applies purchases to plans.
package billing

// Provider is the external billing system.
type Provider interface{}
