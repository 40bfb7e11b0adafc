package google

import (
	"bytes"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
)

// keyFragments are already escaped for a JSON string.
var keyFragments = []string{`rye`, ` `, `,{`, `\"keys\":`, `keys`, `[`, `]}`, `\"`, `\\`, `\n`, `\u0022`, `é`, `🍞`, `\ud83c\udf5e`}

func buildRandomKey(random *rand.Rand) string {
	var key strings.Builder
	for range random.IntN(8) {
		key.WriteString(keyFragments[random.IntN(len(keyFragments))])
	}
	return `"` + key.String() + `"`
}

// buildRandomRows returns an array of up to five batches. editFields changes each row.
func buildRandomRows(random *rand.Rand, editFields func([]string) []string) string {
	rows := make([]string, 1+random.IntN(2000))
	for index := range rows {
		fields := []string{
			fmt.Sprintf(`"keys":[%s,%s]`, buildRandomKey(random), buildRandomKey(random)),
			fmt.Sprintf(`"impressions":%d`, random.IntN(1000)),
			fmt.Sprintf(`"clicks":%d`, random.IntN(10)),
			fmt.Sprintf(`"position":%v`, 100*random.Float64()),
		}
		rows[index] = "{" + strings.Join(editFields(fields[:1+random.IntN(len(fields))]), ",") + "}"
	}
	return "[" + strings.Join(rows, ",") + "]"
}

func TestRandomRepliesDecodeAsInGooglesGeneratedClient(t *testing.T) {
	t.Parallel()
	keepFields := func(fields []string) []string { return fields }
	moveKeysLast := func(fields []string) []string { return slices.Concat(fields[1:], fields[:1]) }
	addUnknownField := func(fields []string) []string { return append(fields, `"parts":[{},{"keys":["part"]}]`) }
	for name, buildRandomReply := range map[string]func(random *rand.Rand) string{
		"compact":          func(random *rand.Rand) string { return `{"rows":` + buildRandomRows(random, keepFields) + `}` },
		"reordered fields": func(random *rand.Rand) string { return `{"rows":` + buildRandomRows(random, moveKeysLast) + `}` },
		"unknown field":    func(random *rand.Rand) string { return `{"rows":` + buildRandomRows(random, addUnknownField) + `}` },
		"array before rows": func(random *rand.Rand) string {
			return `{"totals":` + buildRandomRows(random, keepFields) + `,"rows":` + buildRandomRows(random, keepFields) + `}`
		},
		"array after rows": func(random *rand.Rand) string {
			return `{"rows":` + buildRandomRows(random, keepFields) + `,"totals":` + buildRandomRows(random, keepFields) + `}`
		},
		"indented": func(random *rand.Rand) string {
			var reply bytes.Buffer
			require.NoError(t, json.Indent(&reply, []byte(`{"rows":`+buildRandomRows(random, keepFields)+`}`), "", "  "))
			return reply.String()
		},
	} {
		for seed := range uint64(15) {
			reply := buildRandomReply(rand.New(rand.NewPCG(seed, 0)))

			page, err := decodeReportPage(t.Context(), strings.NewReader(reply), domain.MaxPageSize)

			require.NoError(t, err, "%s, seed %d", name, seed)
			require.Equal(t, decodeWithGeneratedClient(t, reply), page.Rows, "%s, seed %d", name, seed)
		}
	}
}
