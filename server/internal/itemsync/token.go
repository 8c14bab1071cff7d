package itemsync

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/remoteitem"
)

// syncPhase is empty on a first sync, which starts with a preview of the days around today.
type syncPhase string

const (
	// phaseFull lists every item, from the first page unless PageToken is set.
	phaseFull syncPhase = "full"
	// phaseIncrement lists what changed.
	phaseIncrement syncPhase = "increment"
)

// syncToken is the state of one source's sync on one phone.
type syncToken struct {
	Phase syncPhase `json:"phase"`
	// PageToken resumes an unfinished listing.
	PageToken string `json:"pageToken,omitzero"`
	// IsRestart marks a full listing that began because Google rejected a token.
	IsRestart bool `json:"isRestart,omitzero"`
	// ListedAt is when the last full listing began.
	ListedAt time.Time `json:"listedAt,omitzero"`
	// MetadataHash detects changes to server-stored metadata, which Google does not report.
	MetadataHash string `json:"metadataHash,omitzero"`

	// Calendars only.
	GoogleSyncToken string                `json:"googleSyncToken,omitzero"`
	Window          openapi.DateRange     `json:"window,omitzero"`
	Role            remoteitem.AccessRole `json:"role,omitzero"`

	// Task lists only. NextUpdatedMin replaces UpdatedMin when the listing ends.
	UpdatedMin     time.Time `json:"updatedMin,omitzero"`
	NextUpdatedMin time.Time `json:"nextUpdatedMin,omitzero"`
}

// decodeToken returns the token of a first sync when encoded is empty or corrupt.
func decodeToken(encoded string) syncToken {
	data, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil {
		return syncToken{}
	}
	var token syncToken
	if err := json.Unmarshal(data, &token); err != nil {
		return syncToken{}
	}
	return token
}

func (t syncToken) encode() (string, error) {
	data, err := json.Marshal(t)
	if err != nil {
		return "", fmt.Errorf("encode sync token: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(data), nil
}

// hashMetadata relies on fmt printing a map in key order.
func hashMetadata(stored remoteitem.StoredMetadata) string {
	hash := sha256.Sum256(fmt.Append(nil, stored))
	return base64.RawURLEncoding.EncodeToString(hash[:12])
}

// isTokenRejected reports whether err, from a request that carried a sync or page token, rejects it.
func isTokenRejected(err error) bool {
	kind := google.Classify(err)
	return kind == google.ErrorGone || kind == google.ErrorInvalid
}

// restartListing follows a rejected page token. The phone continues at once the first time, and
// with its next sync after that, so that it cannot loop.
func restartListing(rejected syncToken) pageResult {
	return pageResult{
		page:  openapi.SourcePage{HasMore: !rejected.IsRestart},
		token: syncToken{Phase: phaseFull, IsRestart: true},
	}
}
