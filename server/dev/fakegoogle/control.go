package fakegoogle

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"
)

// ControlHandler answers a control route with its result as JSON, or with 204 for a nil result.
type ControlHandler func(*http.Request) (any, error)

func (handler ControlHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	result, err := handler(r)
	switch {
	case errors.Is(err, ErrUnknownUser):
		newErrorResponse(r, newError(http.StatusNotFound, errNotFound.reason, err.Error())).write(w)
	case err != nil:
		newErrorResponse(r, newInvalidError("%v", err)).write(w)
	case result == nil:
		response{status: http.StatusNoContent}.write(w)
	default:
		response{status: http.StatusOK, body: mustMarshal(result)}.write(w)
	}
}

// NewControlCommand returns a route that passes the path's {email} and the JSON body to action.
func NewControlCommand[Body any](action func(email string, body Body) error) ControlHandler {
	return func(r *http.Request) (any, error) {
		body, err := decodeControlBody[Body](r)
		if err != nil {
			return nil, err
		}
		return nil, action(r.PathValue("email"), body)
	}
}

func newControlAction(action func(email string) error) ControlHandler {
	return func(r *http.Request) (any, error) { return nil, action(r.PathValue("email")) }
}

func newControlQuery[Result any](query func(email string) (Result, error)) ControlHandler {
	return func(r *http.Request) (any, error) { return query(r.PathValue("email")) }
}

func decodeControlBody[Body any](r *http.Request) (Body, error) {
	var body Body
	decoder := json.NewDecoder(r.Body)
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&body); err != nil {
		return body, fmt.Errorf("decode request body: %w", err)
	}
	return body, nil
}

type globalSettings struct {
	LatencyMs int `json:"latencyMs"`
}

func (s *Server) registerControlRoutes() {
	const userPath = "/control/users/{email}"
	for pattern, handler := range map[string]ControlHandler{
		"POST /control/users": func(r *http.Request) (any, error) {
			seed, err := decodeControlBody[User](r)
			if err != nil {
				return nil, err
			}
			return s.CreateUser(seed)
		},
		"PUT /control/settings": NewControlCommand(func(_ string, settings globalSettings) error {
			s.SetLatency(time.Duration(settings.LatencyMs) * time.Millisecond)
			return nil
		}),
		"GET " + userPath:                            newControlQuery(s.GetUser),
		"DELETE " + userPath:                         newControlAction(s.DeleteUser),
		"GET " + userPath + "/requests":              newControlQuery(s.ListRequests),
		"DELETE " + userPath + "/requests":           newControlAction(s.ClearRequests),
		"GET " + userPath + "/channels":              newControlQuery(s.ListChannels),
		"POST " + userPath + "/revoke":               newControlAction(s.RevokeAccess),
		"POST " + userPath + "/expire-access-tokens": newControlAction(s.ExpireAccessTokens),
		"POST " + userPath + "/expire-sync-tokens":   newControlAction(s.ExpireSyncTokens),
		"PUT " + userPath + "/settings":              NewControlCommand(s.Configure),
		"POST " + userPath + "/faults":               NewControlCommand(s.AddFault),
		"DELETE " + userPath + "/faults":             newControlAction(s.ClearFaults),
	} {
		s.mux.Handle(pattern, handler)
	}
}
