// Package doorbell records doorbell rings.
package doorbell

// Provider is the external doorbell system.
type Provider interface{}
