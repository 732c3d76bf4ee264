package middleware_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var unusualValues = []any{
	nil, true, []any{}, []any{nil}, map[string]any{},
	-1, 0, 1.5, 1 << 31, 100_000_000_000, 1e30,
	"", " ", "\x00", "'%_\\?@name", "😀", strings.Repeat("é", 3000), uuid.Nil,
	"0000-01-01T00:00:00Z", "1900-01-01T00:00:00+14:00", "2999-12-31T23:59:59-12:00", "9999-12-31T23:59:59-12:00",
}

// listMutations returns copies of a JSON value in which one part, at any depth, is unusual or missing.
func listMutations(value any) []any {
	mutations := slices.Clone(unusualValues)
	switch typed := value.(type) {
	case []any:
		for _, item := range typed {
			for _, mutatedItem := range listMutations(item) {
				mutations = append(mutations, []any{mutatedItem})
			}
		}
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(typed)) {
			withoutKey := maps.Clone(typed)
			delete(withoutKey, key)
			mutations = append(mutations, withoutKey)
			for _, mutatedField := range listMutations(typed[key]) {
				mutated := maps.Clone(typed)
				mutated[key] = mutatedField
				mutations = append(mutations, mutated)
			}
		}
	}
	return mutations
}

func TestNoRequestBodyCausesServerError(t *testing.T) {
	t.Parallel()
	fixture := createRecords(t)
	malformedBodies := []any{[]byte("null"), []byte(`{"a":`), []byte("\xff"), []byte(strings.Repeat("[", 20_000))}

	for _, call := range fixture.listCalls(t) {
		if call.body == nil {
			continue
		}
		encoded, err := json.Marshal(call.body)
		require.NoError(t, err)
		var validBody any
		require.NoError(t, json.Unmarshal(encoded, &validBody))

		for _, body := range slices.Concat(listMutations(validBody), malformedBodies) {
			response := fixture.getOwner(call).Send(call.method, call.path, body)

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %.60v", call.OperationID, body)
		}
	}
}
