// Package postgres stores the server's data. Each feature has a store in its
// own file, over the code that sqlc generates from queries/.
package postgres

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rankline/server/internal/domain"
	"rankline/server/internal/postgres/sqlc"
)

const (
	defaultConnectTimeout = 3 * time.Second
	defaultPoolSize       = 16
)

// Database is the connection pool that all stores share.
type Database struct {
	Pool       *pgxpool.Pool
	queries    *sqlc.Queries
	isMigrated atomic.Bool
}

// NewDatabase makes no connection. Every query fails with
// domain.CodeDatabaseUnavailable until MigrateSchema has succeeded.
func NewDatabase(ctx context.Context, databaseURL string) (*Database, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.ConnConfig.ConnectTimeout = cmp.Or(poolConfig.ConnConfig.ConnectTimeout, defaultConnectTimeout)
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultPoolSize
	}
	database := &Database{}
	poolConfig.BeforeConnect = database.requireMigration
	if database.Pool, err = pgxpool.NewWithConfig(ctx, poolConfig); err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	database.queries = sqlc.New(database.Pool)
	return database, nil
}

func (d *Database) requireMigration(context.Context, *pgx.ConnConfig) error {
	if !d.isMigrated.Load() {
		return domain.Errorf(domain.CodeDatabaseUnavailable, "the migrations have not run yet")
	}
	return nil
}

// Close waits for the connections in use, then closes the pool.
func (d *Database) Close() {
	d.Pool.Close()
}

// runInTransaction commits if work returns nil. The error is already translated.
func (d *Database) runInTransaction(ctx context.Context, work func(tx pgx.Tx, queries *sqlc.Queries) error) error {
	return translateError(pgx.BeginFunc(ctx, d.Pool, func(tx pgx.Tx) error {
		return work(tx, d.queries.WithTx(tx))
	}))
}
