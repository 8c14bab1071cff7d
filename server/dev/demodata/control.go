package demodata

import (
	"cmp"
	"fmt"
	"net/http"
	"time"

	"daybraid/server/dev/fakegoogle"
)

// dateRequest defaults to the current date, in UTC.
type dateRequest struct {
	Today    string `json:"today"`
	TimeZone string `json:"timeZone"`
}

type demoRequest struct {
	dateRequest
	Profile Profile `json:"profile"`
}

type largeRequest struct {
	dateRequest
	Size
}

func (r dateRequest) parseToday() (time.Time, error) {
	location, err := time.LoadLocation(r.TimeZone)
	if err != nil {
		return time.Time{}, fmt.Errorf("timeZone: %w", err)
	}
	today, err := time.ParseInLocation(time.DateOnly, cmp.Or(r.Today, time.Now().In(location).Format(time.DateOnly)), location)
	if err != nil {
		return time.Time{}, fmt.Errorf("today: %w", err)
	}
	return today, nil
}

// NewHandler serves google, and the control routes that create a user from a data set.
func NewHandler(google *fakegoogle.Server) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", google)
	mux.Handle("POST /control/users/{email}/demo", fakegoogle.NewControlCommand(func(email string, request demoRequest) error {
		today, err := request.parseToday()
		if err != nil {
			return err
		}
		user, err := NewDemoUser(email, request.Profile, today)
		if err != nil {
			return err
		}
		_, err = google.CreateUser(user)
		return err
	}))
	mux.Handle("POST /control/users/{email}/large", fakegoogle.NewControlCommand(func(email string, request largeRequest) error {
		today, err := request.parseToday()
		if err != nil {
			return err
		}
		_, err = google.CreateUser(NewLargeUser(email, request.Size, today))
		return err
	}))
	return mux
}
