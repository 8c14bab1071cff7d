// Package demodata builds the test logins and the benchmark data sets of the fake Google.
package demodata

import (
	"fmt"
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
