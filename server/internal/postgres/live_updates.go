package postgres

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"rankline/server/internal/live"
	"rankline/server/internal/postgres/sqlc"
)

const (
	liveUpdateChannel      = "live_updates"
	listenerReconnectDelay = time.Second
)

// publishUpdate sends update to every server. Inside a transaction, PostgreSQL
// sends it on commit.
func publishUpdate(ctx context.Context, queries *sqlc.Queries, update live.Update) error {
	payload, err := json.Marshal(update)
	if err != nil {
		return err
	}
	return queries.NotifyChannel(ctx, sqlc.NotifyChannelParams{Channel: liveUpdateChannel, Payload: string(payload)})
}

// RelayUpdates passes published updates to hub, across outages, until ctx
// ends. It then closes hub's subscriptions.
func (d *Database) RelayUpdates(ctx context.Context, hub *live.Hub, logger *slog.Logger) error {
	defer hub.CloseSubscriptions()
	listener := pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, d.Pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.Warn("live updates are interrupted", "error", err)
			}
		},
		ReconnectDelay: listenerReconnectDelay,
	}
	listener.Handle(liveUpdateChannel, updateRelay{hub: hub})
	if err := listener.Listen(ctx); !errors.Is(err, context.Canceled) {
		return err
	}
	return nil
}

type updateRelay struct {
	hub *live.Hub
}

func (r updateRelay) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var update live.Update
	if err := json.Unmarshal([]byte(notification.Payload), &update); err != nil {
		return err
	}
	r.hub.DispatchUpdate(update)
	return nil
}

// HandleBacklog runs after each LISTEN. PostgreSQL keeps no earlier notifications.
func (r updateRelay) HandleBacklog(context.Context, string, *pgx.Conn) error {
	r.hub.BroadcastReady()
	return nil
}
