// Package events carries live updates from any server process to the WebSockets of one account.
package events

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
)

// notifyChannel is the PostgreSQL LISTEN/NOTIFY channel.
const notifyChannel = "live_events"

// Notification is an event and the account that it is for.
type Notification struct {
	UserID uuid.UUID     `json:"userId"`
	Event  api.LiveEvent `json:"event"`
}

// Publish sends event to the sockets of userID when the transaction of queries commits.
func Publish(ctx context.Context, queries *db.Queries, userID uuid.UUID, event api.LiveEvent) error {
	return PublishAll(ctx, queries, []Notification{{UserID: userID, Event: event}})
}

// PublishAll is Publish for many events in one statement.
func PublishAll(ctx context.Context, queries *db.Queries, notifications []Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	payloads := make([]string, len(notifications))
	for index, notification := range notifications {
		payload, err := json.Marshal(notification)
		if err != nil {
			return fmt.Errorf("encode live event: %w", err)
		}
		payloads[index] = string(payload)
	}
	if err := queries.NotifyLiveEvents(ctx, db.NotifyLiveEventsParams{Channel: notifyChannel, Payloads: payloads}); err != nil {
		return fmt.Errorf("publish %d live events: %w", len(payloads), err)
	}
	return nil
}
