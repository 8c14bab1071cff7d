package google

import (
	"encoding/base64"
	"strings"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
)

var kindCodes = map[openapi.SourceKind]string{
	openapi.SourceKindCalendar: "c",
	openapi.SourceKindTasklist: "t",
}

// Source is a calendar or a task list of one account.
type Source struct {
	AccountID string
	Kind      openapi.SourceKind
	RemoteID  string
}

// ID returns the URL-safe source id. It encodes the whole Source, so the server stores no sources.
func (s Source) ID() string {
	return buildIDPrefix(s.AccountID, s.Kind) + base64.RawURLEncoding.EncodeToString([]byte(s.RemoteID))
}

// ParseSource decodes sourceID. It returns request_invalid unless the source is of accountID.
func ParseSource(accountID, sourceID string) (Source, error) {
	for kind := range kindCodes {
		encoded, hasPrefix := strings.CutPrefix(sourceID, buildIDPrefix(accountID, kind))
		remoteID, err := base64.RawURLEncoding.DecodeString(encoded)
		source := Source{AccountID: accountID, Kind: kind, RemoteID: string(remoteID)}
		if hasPrefix && err == nil && source.RemoteID != "" && source.ID() == sourceID {
			return source, nil
		}
	}
	return Source{}, apierror.New(openapi.ErrorCodeRequestInvalid,
		"sourceId %q is not a source of account %s", sourceID, accountID)
}

// ParseCalendarSource is ParseSource for a source that must be a calendar.
func ParseCalendarSource(accountID, sourceID string) (Source, error) {
	source, err := ParseSource(accountID, sourceID)
	if err == nil && source.Kind != openapi.SourceKindCalendar {
		return Source{}, apierror.New(openapi.ErrorCodeRequestInvalid, "sourceId %q is not a calendar", sourceID)
	}
	return source, err
}

func buildIDPrefix(accountID string, kind openapi.SourceKind) string {
	return accountID + "_" + kindCodes[kind] + "_"
}
