package fakegoogle

import (
	"cmp"
	_ "embed"
	"html/template"
	"net/http"
	"net/url"
	"slices"
	"strings"
)

//go:embed consent.html
var consentHTML string

var consentTemplate = template.Must(template.New("consent").Parse(consentHTML))

var scopeAliases = map[string]string{"email": scopeEmail, "profile": scopeProfile}

var optionalScopes = []consentScope{
	{URL: ScopeEvents, Label: "Google Calendar events", Detail: "View and edit events on all your calendars"},
	{URL: ScopeCalendarList, Label: "Google Calendar list", Detail: "See the calendars you're subscribed to"},
	{URL: ScopeTasks, Label: "Google Tasks", Detail: "Create, edit, organize and delete your tasks"},
}

type consentScope struct {
	URL, Label, Detail string
	IsChecked          bool
}

type consentLogin struct {
	Email, Name string
	IsChecked   bool
}

type consentPage struct {
	Logins     []consentLogin
	OtherEmail string
	Scopes     []consentScope
	Error      string
}

func (s *Server) showConsent(w http.ResponseWriter, r *http.Request) {
	if _, err := parseAuthorization(r.URL.Query()); err != nil {
		http.Error(w, "Error 400: "+err.Error(), http.StatusBadRequest)
		return
	}
	s.newConsentPage(r, r.URL.Query().Get("login_hint")).write(w, http.StatusOK)
}

func (s *Server) submitConsent(w http.ResponseWriter, r *http.Request) {
	authorization := r.URL.Query()
	redirectURL, err := parseAuthorization(authorization)
	if err != nil {
		http.Error(w, "Error 400: "+err.Error(), http.StatusBadRequest)
		return
	}
	result := redirectURL.Query()
	if authorization.Has("state") {
		result.Set("state", authorization.Get("state"))
	}
	if r.PostFormValue("action") == "cancel" {
		result.Set("error", "access_denied")
	} else {
		email := cmp.Or(strings.TrimSpace(r.PostFormValue("other_email")), r.PostFormValue("email"))
		scopes := listGrantedScopes(r)
		result.Set("scope", strings.Join(scopes, " "))
		if s.withUser(email, func(u *user) { result.Set("code", u.issueCode(authorization, scopes)) }) != nil {
			page := s.newConsentPage(r, email)
			page.Error = "Couldn't find that account. Check the email, or clear it and choose a test login."
			page.write(w, http.StatusBadRequest)
			return
		}
	}
	redirectURL.RawQuery = result.Encode()
	http.Redirect(w, r, redirectURL.String(), http.StatusFound)
}

// parseAuthorization validates an authorization request and returns its redirect_uri.
func parseAuthorization(query url.Values) (*url.URL, error) {
	if query.Get("client_id") != ClientID {
		return nil, newInvalidError("invalid_client: unknown client_id %q", query.Get("client_id"))
	}
	if query.Get("response_type") != "code" || query.Get("scope") == "" {
		return nil, newInvalidError("invalid_request: response_type=code and scope are required")
	}
	redirectURL, err := url.Parse(query.Get("redirect_uri"))
	if err != nil || !redirectURL.IsAbs() {
		return nil, newInvalidError("invalid_request: redirect_uri %q is not an absolute URL", query.Get("redirect_uri"))
	}
	return redirectURL, nil
}

// listGrantedScopes returns the requested scopes that the form does not deny. A browser omits an
// unticked checkbox, so the page denies each optional scope and its checkbox allows it again.
func listGrantedScopes(r *http.Request) []string {
	var granted []string
	for scope := range strings.FieldsSeq(r.URL.Query().Get("scope")) {
		if !slices.Contains(r.PostForm["deny"], scope) || slices.Contains(r.PostForm["allow"], scope) {
			granted = append(granted, cmp.Or(scopeAliases[scope], scope))
		}
	}
	return granted
}

func (s *Server) newConsentPage(r *http.Request, chosenEmail string) consentPage {
	page := consentPage{Logins: s.listLogins()}
	chosenIndex := slices.IndexFunc(page.Logins, func(login consentLogin) bool { return login.Email == chosenEmail })
	if chosenIndex < 0 {
		page.OtherEmail = chosenEmail
	}
	if len(page.Logins) > 0 && page.OtherEmail == "" {
		page.Logins[max(chosenIndex, 0)].IsChecked = true
	}
	requested, granted := strings.Fields(r.URL.Query().Get("scope")), listGrantedScopes(r)
	for _, scope := range optionalScopes {
		if slices.Contains(requested, scope.URL) {
			scope.IsChecked = slices.Contains(granted, scope.URL)
			page.Scopes = append(page.Scopes, scope)
		}
	}
	return page
}

// listLogins returns the listed users in descending order of email: work, personal, empty.
func (s *Server) listLogins() []consentLogin {
	var logins []consentLogin
	for _, stored := range s.users.Range {
		u := stored.(*user)
		u.mutex.Lock()
		if u.isListed {
			logins = append(logins, consentLogin{Email: u.email, Name: u.name})
		}
		u.mutex.Unlock()
	}
	slices.SortFunc(logins, func(a, b consentLogin) int { return strings.Compare(b.Email, a.Email) })
	return logins
}

func (p consentPage) write(w http.ResponseWriter, status int) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.WriteHeader(status)
	_ = consentTemplate.Execute(w, p) // Fails only when the client has disconnected.
}
