package fakegoogle

import (
	"crypto/rand"
	"encoding/base64"
	"encoding/json"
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

// generateVersion returns a number above every earlier one. It starts from the clock, so that an
// etag does not repeat after a restart.
func generateVersion() int64 {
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
