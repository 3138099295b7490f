// Package delivery sends due memories, records what became of each message, and passes memories on.
//
// A Delivery row is one memory for one address. Its attempt runs in a River job; the result, and any
// later bounce or gateway report, is an outcome. Outcomes are applied under the memory's row lock,
// in the transaction that also derives the memory's status and enqueues the sender's notice.
package delivery

import (
	"yearpost.app/server/internal/platform"
)

// Service runs the use cases of delivery.
type Service struct {
	deps *platform.Dependencies
}

// New returns a Service.
func New(deps *platform.Dependencies) *Service {
	return &Service{deps: deps}
}
