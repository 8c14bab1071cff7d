// Package timezone loads the time zones that clients name.
package timezone

import (
	"time"
	_ "time/tzdata" // The server's image may have no zone database.

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
)

// LoadLocation returns the IANA zone with the given name, or a request_invalid error.
func LoadLocation(name string) (*time.Location, error) {
	location, err := time.LoadLocation(name)
	// time.LoadLocation also accepts "" and "Local", which name no IANA zone.
	if err != nil || name == "" || location == time.Local {
		return nil, apierror.New(openapi.ErrorCodeRequestInvalid, "timezone %q is not an IANA zone", name)
	}
	return location, nil
}
