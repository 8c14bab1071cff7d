package fakegoogle

import (
	"crypto/rand"
	"encoding/base64"
	"encoding/json"
	"maps"
	"reflect"
	"strconv"
	"strings"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
)

const timestampLayout = "2006-01-02T15:04:05.000Z"

// mustMarshal encodes a value of this package's own types, all of which are valid JSON.
func mustMarshal(value any) []byte {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}

func encodeToken(value any) string {
	return base64.RawURLEncoding.EncodeToString(mustMarshal(value))
}

func decodeToken(token string, target any) error {
	decoded, err := base64.RawURLEncoding.DecodeString(token)
	if err != nil {
		return err
	}
	return json.Unmarshal(decoded, target)
}

// newEventID returns an id in the base32hex alphabet that Calendar requires.
func newEventID() string {
	return strings.ReplaceAll(uuid.NewString(), "-", "")
}

func newOpaqueID() string {
	return rand.Text()
}

var lastVersion atomic.Int64

// nextVersion returns a number above every earlier one. It starts from the clock, so that an
// etag does not repeat after a restart.
func nextVersion() int64 {
	lastVersion.CompareAndSwap(0, time.Now().UnixMicro())
	return lastVersion.Add(1)
}

func formatEtag(version int64) string {
	return `"` + strconv.FormatInt(version, 10) + `"`
}

func formatTimestamp(instant time.Time) string {
	return instant.UTC().Format(timestampLayout)
}

func truncateText(text string, maxLength int) string {
	if len(text) <= maxLength {
		return text
	}
	characters := []rune(text)
	return string(characters[:min(len(characters), maxLength)])
}

// applyPatch returns a copy of current with Google's patch semantics applied (objects merge,
// arrays are replaced, null clears), and the top-level JSON fields whose value changed.
func applyPatch[T any](c *call, current *T) (patched *T, changedFields []string, err error) {
	var original, patch map[string]any
	if err := c.decodeBody(&patch); err != nil {
		return nil, nil, err
	}
	if err := json.Unmarshal(mustMarshal(current), &original); err != nil {
		return nil, nil, err
	}
	merged := mergeObjects(original, patch)
	for field := range patch {
		if !reflect.DeepEqual(original[field], merged[field]) {
			changedFields = append(changedFields, field)
		}
	}
	if err := json.Unmarshal(mustMarshal(merged), &patched); err != nil {
		return nil, nil, newInvalidError("Invalid value: %v", err)
	}
	return patched, changedFields, nil
}

func mergeObjects(original, patch map[string]any) map[string]any {
	merged := make(map[string]any, len(original))
	maps.Copy(merged, original)
	for key, value := range patch {
		switch value := value.(type) {
		case nil:
			delete(merged, key)
		case map[string]any:
			nested, _ := original[key].(map[string]any)
			merged[key] = mergeObjects(nested, value)
		default:
			merged[key] = value
		}
	}
	return merged
}
