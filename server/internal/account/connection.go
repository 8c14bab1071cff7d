package account

import "net/http"

// Connection is one session's access to one Google account.
type Connection struct {
	SessionID string
	AccountID string
	Email     string
	// HTTPClient authorizes requests to Google and refreshes the access token once on a 401. When
	// Google refuses the refresh token, it fails with an error that wraps account_needs_reauth.
	HTTPClient *http.Client
}
