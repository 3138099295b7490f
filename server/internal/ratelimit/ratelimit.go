// Package ratelimit counts requests in PostgreSQL, so that a limit holds across server processes.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"math"
	"time"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/problem"
)

// Limit allows each subject Max requests in a Window that starts with its first request.
type Limit struct {
	// Name must be unique among the limits.
	Name   string
	Max    int
	Window time.Duration
}

// Consume counts one request of subject, and returns a "rate_limited" problem past the limit.
// A transaction that rolls back undoes the count.
func Consume(ctx context.Context, queries *db.Queries, limit Limit, subject string, now time.Time) error {
	window, err := queries.CountRateLimitedRequest(ctx, db.CountRateLimitedRequestParams{
		KeyHash: hashKey(limit, subject), Now: now, ExpiresAt: now.Add(limit.Window),
	})
	if err != nil {
		return fmt.Errorf("count a request for limit %q: %w", limit.Name, err)
	}
	if window.RequestCount <= limit.Max {
		return nil
	}
	limited := problem.New(api.ProblemCodeRateLimited, "limit %q allows %d requests in %s", limit.Name, limit.Max, limit.Window)
	limited.RetryAfterSec = new(int(math.Ceil(window.ExpiresAt.Sub(now).Seconds())))
	return limited
}

// Reset forgets the requests of subject.
func Reset(ctx context.Context, queries *db.Queries, limit Limit, subject string) error {
	return queries.DeleteRateLimit(ctx, hashKey(limit, subject))
}

func hashKey(limit Limit, subject string) []byte {
	hash := sha256.Sum256([]byte(limit.Name + "\x00" + subject))
	return hash[:]
}
