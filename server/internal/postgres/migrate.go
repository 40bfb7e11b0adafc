package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"rankline/server/migrations"
)

// migrationLockID is an arbitrary advisory lock key.
const migrationLockID = 7_261_001

// MigrateSchema applies the pending migrations. It fails with
// domain.CodeDatabaseUnavailable if another attempt may succeed.
func (d *Database) MigrateSchema(ctx context.Context) error {
	if d.isMigrated.Load() {
		return nil
	}
	// d.Pool refuses to connect until the migrations have run.
	poolConfig := d.Pool.Config()
	poolConfig.BeforeConnect = nil
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return fmt.Errorf("create migration pool: %w", err)
	}
	defer pool.Close()

	err = applyMigrations(ctx, pool)
	if isConfigurationError(err) {
		return fmt.Errorf("PostgreSQL refused DATABASE_URL: %w", err)
	}
	if err != nil {
		return fmt.Errorf("migrate database: %w", translateError(err))
	}
	d.isMigrated.Store(true)
	return nil
}

// applyMigrations applies River's migrations and ours. Replicas that start
// together take turns, through a lock that ends with its connection.
func applyMigrations(ctx context.Context, pool *pgxpool.Pool) error {
	lockConnection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer lockConnection.Close(ctx)
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock($1)", migrationLockID); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}

	riverMigrator, err := rivermigrate.New(riverpgxv5.New(pool), nil)
	if err != nil {
		return err
	}
	if _, err := riverMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return err
	}

	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(pool), migrations.Files, goose.WithAllowOutofOrder(true))
	if err != nil {
		return err
	}
	defer provider.Close()
	_, err = provider.Up(ctx)
	return err
}
