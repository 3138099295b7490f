package events

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"yearpost.app/server/api"
)

const (
	subscriptionBufferSize  = 256
	maxSubscriptionsPerUser = 20
)

var errHubClosed = errors.New("event hub is closed")

// Hub listens for notifications and hands them to this process's subscribers. It never drops an
// event silently: it ends the subscription instead, and the client reconnects and refetches.
type Hub struct {
	pool   *pgxpool.Pool
	logger *slog.Logger

	mutex         sync.Mutex
	subscriptions map[uuid.UUID][]chan api.LiveEvent
	// stopListener is nil while no listener runs. The first subscriber starts one.
	stopListener context.CancelFunc
	isClosed     bool
	listeners    sync.WaitGroup
}

// NewHub returns a Hub that opens one connection outside pool when it is first needed.
func NewHub(pool *pgxpool.Pool, logger *slog.Logger) *Hub {
	return &Hub{pool: pool, logger: logger, subscriptions: map[uuid.UUID][]chan api.LiveEvent{}}
}

// Close ends every subscription and the listener.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	if h.stopListener != nil {
		h.stopListener()
	}
	h.mutex.Unlock()
	h.listeners.Wait()
}

// subscribe returns a channel of every event for userID that commits from now on.
func (h *Hub) subscribe(ctx context.Context, userID uuid.UUID) (chan api.LiveEvent, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		return nil, errHubClosed
	}
	if h.stopListener == nil {
		if err := h.startListener(ctx); err != nil {
			return nil, err
		}
	}
	if existing := h.subscriptions[userID]; len(existing) >= maxSubscriptionsPerUser {
		h.removeLocked(userID, existing[0])
	}
	subscription := make(chan api.LiveEvent, subscriptionBufferSize)
	h.subscriptions[userID] = append(h.subscriptions[userID], subscription)
	return subscription, nil
}

func (h *Hub) unsubscribe(userID uuid.UUID, subscription chan api.LiveEvent) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeLocked(userID, subscription)
}

func (h *Hub) removeLocked(userID uuid.UUID, subscription chan api.LiveEvent) {
	index := slices.Index(h.subscriptions[userID], subscription)
	if index < 0 {
		return
	}
	close(subscription)
	h.subscriptions[userID] = slices.Delete(h.subscriptions[userID], index, index+1)
	if len(h.subscriptions[userID]) == 0 {
		delete(h.subscriptions, userID)
	}
}

func (h *Hub) startListener(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, h.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect the event listener: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+notifyChannel); err != nil {
		return errors.Join(fmt.Errorf("listen for events: %w", err), connection.Close(ctx))
	}
	listenerCtx, stop := context.WithCancel(context.Background())
	h.stopListener = stop
	h.listeners.Go(func() {
		defer stop()
		if err := h.listen(listenerCtx, connection); listenerCtx.Err() == nil {
			h.logger.Warn("event listener stopped", "error", err)
		}
		_ = connection.Close(context.Background())
		h.endSubscriptions()
	})
	return nil
}

func (h *Hub) listen(ctx context.Context, connection *pgx.Conn) error {
	for {
		received, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var notification Notification
		if err := json.Unmarshal([]byte(received.Payload), &notification); err != nil {
			return fmt.Errorf("decode live event: %w", err)
		}
		h.dispatch(notification)
	}
}

func (h *Hub) dispatch(notification Notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscription := range slices.Clone(h.subscriptions[notification.UserID]) {
		select {
		case subscription <- notification.Event:
		default:
			h.removeLocked(notification.UserID, subscription)
		}
	}
}

func (h *Hub) endSubscriptions() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.stopListener = nil
	for _, subscriptions := range h.subscriptions {
		for _, subscription := range subscriptions {
			close(subscription)
		}
	}
	clear(h.subscriptions)
}
