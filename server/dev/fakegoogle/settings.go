package fakegoogle

import "fmt"

// Settings change how the fake answers one user. The zero value is Google's usual behavior.
type Settings struct {
	LatencyMs int `json:"latencyMs"`
	// PageSize caps every page, whatever maxResults asks for.
	PageSize int `json:"pageSize"`
	// EmptyPages puts a page with a token and no items before each page.
	EmptyPages bool `json:"emptyPages"`
	// OmitSyncTokens leaves nextSyncToken out of a listing that has timeMax.
	OmitSyncTokens bool `json:"omitSyncTokens"`
	// IDTokenIssuer replaces the iss claim of the user's ID tokens.
	IDTokenIssuer string `json:"idTokenIssuer"`
}

// Configure replaces the user's settings.
func (s *Server) Configure(email string, settings Settings) error {
	if settings.LatencyMs < 0 || settings.PageSize < 0 {
		return fmt.Errorf("latencyMs %d and pageSize %d must not be negative", settings.LatencyMs, settings.PageSize)
	}
	return s.withUser(email, func(u *user) { u.settings = settings })
}
