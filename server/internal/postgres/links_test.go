package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rankline/server/internal/account"
	"rankline/server/internal/domain"
	"rankline/server/internal/postgres"
	"rankline/server/internal/postgres/postgrestest"
)

// linkTwoDevices links the account "ana" to the devices "phone" and "tablet".
func linkTwoDevices(t *testing.T) (*account.LinkService, *postgres.Database) {
	t.Helper()
	database := postgrestest.AcquireDatabase(t)
	links := account.NewLinkService(postgres.NewLinkStore(database))
	require.NoError(t, links.RenewLink(t.Context(), "phone", "ana"))
	require.NoError(t, links.RenewLink(t.Context(), "tablet", "ana"))
	return links, database
}

func TestDeletingOneLinkKeepsTheAccountsOtherLink(t *testing.T) {
	t.Parallel()
	links, _ := linkTwoDevices(t)
	require.NoError(t, links.DeleteLink(t.Context(), "phone", "ana"))

	_, err := links.GetLink(t.Context(), "tablet", "ana")

	assert.NoError(t, err)
}

func TestUsingADeletedLinkDoesNotRecreateIt(t *testing.T) {
	t.Parallel()
	links, _ := linkTwoDevices(t)
	require.NoError(t, links.DeleteLink(t.Context(), "phone", "ana"))

	_, err := links.GetLink(t.Context(), "phone", "ana")

	assert.Equal(t, domain.CodeLinkRequired, domain.CodeOf(err))
}

func TestDeletingTheLastLinksConcurrentlyDeletesTheAccount(t *testing.T) {
	t.Parallel()
	links, database := linkTwoDevices(t)

	var deletions errgroup.Group
	deletions.Go(func() error { return links.DeleteLink(t.Context(), "phone", "ana") })
	deletions.Go(func() error { return links.DeleteLink(t.Context(), "tablet", "ana") })

	require.NoError(t, deletions.Wait())
	assert.Empty(t, postgrestest.DumpTables(t, database)["accounts"])
}

func TestALinkExpiresAfter90DaysWithoutUse(t *testing.T) {
	t.Parallel()
	for age, expectedLinkCount := range map[string]int{"89 days": 2, "91 days": 1} {
		links, database := linkTwoDevices(t)
		_, err := database.Pool.Exec(t.Context(), "UPDATE device_links SET last_seen_at = now() - $1::interval", age)
		require.NoError(t, err)
		_, err = links.GetLink(t.Context(), "phone", "ana")
		require.NoError(t, err)

		require.NoError(t, links.DeleteExpiredLinks(t.Context()))

		assert.Len(t, postgrestest.DumpTables(t, database)["device_links"], expectedLinkCount, age)
	}
}
