// Package flight tracks flights and their pickup times.
package flight

// Provider is the external flight system.
type Provider interface{}
