// Package demodata builds the test logins and the benchmark data sets of the fake Google.
package demodata

import (
	"cmp"
	"fmt"
	"net/http"
	"time"

	"daybraid/server/dev/fakegoogle"
)

// Profile selects the content of a demo user.
type Profile string

// The profiles of the three test logins.
const (
	ProfileWork     Profile = "work"
	ProfilePersonal Profile = "personal"
	ProfileEmpty    Profile = "empty"
)

const (
	demoDomain   = "example.com"
	demoUserName = "Noor Haddad"
)

// NewDemoUser returns a month of data around today, in today's location.
func NewDemoUser(email string, profile Profile, today time.Time) (fakegoogle.User, error) {
	b := newBuilder(email, today)
	switch profile {
	case ProfileWork:
		return b.buildWorkUser(), nil
	case ProfilePersonal:
		return b.buildPersonalUser(), nil
	case ProfileEmpty:
		return fakegoogle.User{Email: email, Name: "New account", TimeZone: b.timeZone}, nil
	}
	return fakegoogle.User{}, fmt.Errorf("profile %q must be work, personal or empty", profile)
}

// SeedLogins creates work@, personal@ and empty@example.com and lists them on the consent page.
func SeedLogins(google *fakegoogle.Server, today time.Time) error {
	for _, profile := range []Profile{ProfileWork, ProfilePersonal, ProfileEmpty} {
		user, err := NewDemoUser(string(profile)+"@"+demoDomain, profile, today)
		if err != nil {
			return err
		}
		user.Listed = true
		if _, err := google.CreateUser(user); err != nil {
			return err
		}
	}
	return nil
}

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
