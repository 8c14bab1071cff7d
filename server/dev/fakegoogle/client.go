package fakegoogle

import (
	"net/http"
	"net/url"

	"golang.org/x/oauth2"
)

// NewTransport sends every request to the fake at origin, whichever of Google's hosts it names.
func NewTransport(origin *url.URL, base http.RoundTripper) http.RoundTripper {
	return rewritingTransport{origin: origin, base: base}
}

// NewClient returns a client for the fake at origin that acts as the user in Google's own apps: it
// has every scope and outlasts revocation.
func NewClient(origin *url.URL, email string) *http.Client {
	source := oauth2.StaticTokenSource(&oauth2.Token{AccessToken: devTokenPrefix + email})
	return &http.Client{Transport: &oauth2.Transport{Source: source, Base: NewTransport(origin, http.DefaultTransport)}}
}

type rewritingTransport struct {
	origin *url.URL
	base   http.RoundTripper
}

func (t rewritingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	rewritten := request.Clone(request.Context())
	rewritten.URL.Scheme = t.origin.Scheme
	rewritten.URL.Host = t.origin.Host
	rewritten.Host = t.origin.Host
	return t.base.RoundTrip(rewritten)
}
