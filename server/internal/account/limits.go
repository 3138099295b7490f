package account

import (
	"context"
	"net/netip"
	"time"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/ratelimit"
)

const (
	day = 24 * time.Hour
	// ipv6SubscriberBits is the prefix length that one IPv6 subscriber controls.
	ipv6SubscriberBits = 64
)

var (
	passwordAttemptLimits = []ratelimit.Limit{
		{Name: "password attempts", Max: 10, Window: 15 * time.Minute},
		{Name: "daily password attempts", Max: 100, Window: day},
	}
	passwordChangeLimit = ratelimit.Limit{Name: "password changes", Max: 10, Window: time.Hour}
	emailChangeLimit    = ratelimit.Limit{Name: "email changes", Max: 10, Window: day}
)

// getCodeLimits returns the limits on codes for one address. With maxCodeAttempts, the daily
// limit allows 100 guesses a day at a code of 1,000,000 values.
func getCodeLimits(purpose db.CodePurpose) []ratelimit.Limit {
	return []ratelimit.Limit{
		{Name: string(purpose) + " codes", Max: 5, Window: 15 * time.Minute},
		{Name: "daily " + string(purpose) + " codes", Max: 20, Window: day},
	}
}

// LimitClient counts one anonymous request from clientIP that sends a code or checks a secret.
func (s *Service) LimitClient(ctx context.Context, clientIP string) error {
	if s.deps.AuthRequestsPerHour == 0 {
		return nil
	}
	limit := ratelimit.Limit{Name: "client requests", Max: s.deps.AuthRequestsPerHour, Window: time.Hour}
	return s.consumeLimits(ctx, getClientNetwork(clientIP), limit)
}

func (s *Service) consumeLimits(ctx context.Context, subject string, limits ...ratelimit.Limit) error {
	for _, limit := range limits {
		if err := ratelimit.Consume(ctx, s.deps.Queries, limit, subject, time.Now()); err != nil {
			return err
		}
	}
	return nil
}

func resetLimits(ctx context.Context, queries *db.Queries, subject string, limits []ratelimit.Limit) error {
	for _, limit := range limits {
		if err := ratelimit.Reset(ctx, queries, limit, subject); err != nil {
			return err
		}
	}
	return nil
}

func getClientNetwork(clientIP string) string {
	ip, err := netip.ParseAddr(clientIP)
	if err != nil || ip.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(ip, ipv6SubscriberBits).Masked().String()
}
