package fakegoogle

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"
)

// BypassHeader marks a request of a test itself. It is exempt from latency, faults, page settings
// and the request log, and may write what only an owner or organizer could.
const BypassHeader = "X-Bypass-Faults"

// call is one request on behalf of a user.
type call struct {
	request    *http.Request
	query      url.Values
	body       []byte
	user       *user
	isDevToken bool
	isBypass   bool
}

// apiHandler runs under the user's lock. A nil result is answered with 204.
type apiHandler func(*call) (any, error)

type response struct {
	status            int // 0 drops the connection.
	body              []byte
	retryAfterSeconds int
}

// registerAPI adds routes that accept an access token with any one of scopes.
func (s *Server) registerAPI(scopes []string, handlers map[string]apiHandler) {
	for pattern, handler := range handlers {
		s.mux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
			s.serveAPI(w, r, scopes, handler)
		})
	}
}

func (s *Server) serveAPI(w http.ResponseWriter, r *http.Request, scopes []string, handler apiHandler) {
	c, err := readCall(r)
	if err != nil {
		newErrorResponse(r, err).write(w)
		return
	}
	bearer := strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")
	var token credential
	if token.Email, c.isDevToken = strings.CutPrefix(bearer, devTokenPrefix); !c.isDevToken {
		token = parseCredential(accessTokenPrefix, bearer)
	}
	if c.user, err = s.findUser(token.Email); err != nil {
		newErrorResponse(r, errAuth).write(w)
		return
	}
	s.serveCall(w, c, func(c *call) (any, error) {
		if !c.isDevToken {
			if err := c.user.grant.checkAccessToken(token, scopes); err != nil {
				return nil, err
			}
		}
		return handler(c)
	})
}

func readCall(r *http.Request) (*call, error) {
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return nil, err
	}
	return &call{request: r, query: r.URL.Query(), body: body, isBypass: r.Header.Get(BypassHeader) != ""}, nil
}

// serveCall runs handler halfway through the latency. The time that it takes counts towards the
// latency, so a benchmark measures the client and not this fake.
func (s *Server) serveCall(w http.ResponseWriter, c *call, handler apiHandler) {
	receivedAt := time.Now()
	latency := s.getLatency(c)
	if !sleepUntil(c.request.Context(), receivedAt.Add(latency/2)) {
		return
	}
	w.Header().Set("Date", time.Now().UTC().Format(http.TimeFormat))
	result, err := c.execute(handler)
	reply := newResponse(c, result, err)
	c.logRequest(receivedAt, reply.status)
	sleepUntil(c.request.Context(), receivedAt.Add(latency))
	reply.write(w)
}

func (s *Server) getLatency(c *call) time.Duration {
	if c.isBypass {
		return 0
	}
	c.user.mutex.Lock()
	defer c.user.mutex.Unlock()
	return time.Duration(s.latency.Load()) + time.Duration(c.user.settings.LatencyMs)*time.Millisecond
}

// sleepUntil reports whether deadline came before ctx ended.
func sleepUntil(ctx context.Context, deadline time.Time) bool {
	select {
	case <-time.After(time.Until(deadline)):
		return true
	case <-ctx.Done():
		return false
	}
}

func (c *call) execute(handler apiHandler) (any, error) {
	c.user.mutex.Lock()
	defer c.user.mutex.Unlock()
	fault, hasFault := c.takeFault()
	if !hasFault {
		return handler(c)
	}
	if fault.AfterWrite {
		_, _ = handler(c) // The fault replaces the outcome, whatever it is.
	}
	return nil, fault.toError()
}

func (c *call) decodeBody(target any) error {
	if err := json.Unmarshal(c.body, target); err != nil {
		return newError(http.StatusBadRequest, "parseError", "Parse Error: "+err.Error())
	}
	return nil
}

func (c *call) checkIfMatch(etag string) error {
	if expected := c.request.Header.Get("If-Match"); expected != "" && expected != "*" && expected != etag {
		return errConditionNotMet
	}
	return nil
}

func (c *call) isTrue(parameter string) bool {
	return c.query.Get(parameter) == "true"
}

// parseTimes fills each target from the RFC 3339 query parameter of its key, if that is present.
func (c *call) parseTimes(targets map[string]*time.Time) error {
	for parameter, target := range targets {
		if !c.query.Has(parameter) {
			continue
		}
		if err := target.UnmarshalText([]byte(c.query.Get(parameter))); err != nil {
			return newInvalidError("Invalid value for %s: %q", parameter, c.query.Get(parameter))
		}
	}
	return nil
}

func newResponse(c *call, result any, err error) response {
	if err != nil {
		return newErrorResponse(c.request, err)
	}
	if result == nil {
		return response{status: http.StatusNoContent}
	}
	body, err := marshalFields(result, c.query.Get("fields"))
	if err != nil {
		return newErrorResponse(c.request, err)
	}
	return response{status: http.StatusOK, body: body}
}

func newErrorResponse(r *http.Request, err error) response {
	var refusal *apiError
	if !errors.As(err, &refusal) {
		refusal = newError(http.StatusInternalServerError, "backendError", err.Error())
	}
	return response{refusal.status, mustMarshal(refusal.toBody(r.URL.Path)), refusal.retryAfterSeconds}
}

func (r response) write(w http.ResponseWriter) {
	if r.status == 0 {
		panic(http.ErrAbortHandler)
	}
	if r.retryAfterSeconds > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(r.retryAfterSeconds))
	}
	w.Header().Set("Content-Type", "application/json; charset=UTF-8")
	w.WriteHeader(r.status)
	_, _ = w.Write(r.body) // Fails only when the client has disconnected.
}
