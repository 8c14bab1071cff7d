// Package google builds Calendar and Tasks clients for an account, and classifies and retries
// their errors.
package google

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/option"
	"google.golang.org/api/tasks/v1"
)

// DefaultMaxConcurrentRequests lets an account with ten sources sync them, and list its calendars
// and task lists, in one round trip.
const DefaultMaxConcurrentRequests = 12

// Config holds the settings of the Google clients.
type Config struct {
	// BaseURL is an origin that serves /calendar/v3/ and /tasks/v1/. Empty selects Google's hosts.
	BaseURL string
	// MaxConcurrentRequests applies per account and process. Zero selects the default.
	MaxConcurrentRequests int
}

// Client calls Google as one account.
type Client struct {
	Calendar *calendar.Service
	Tasks    *tasks.Service
}

// ClientFactory creates clients that share one concurrency limit per account.
type ClientFactory struct {
	baseURL string
	limiter *accountLimiter
}

// NewClientFactory returns a ClientFactory. A server needs exactly one.
func NewClientFactory(config Config) *ClientFactory {
	limit := config.MaxConcurrentRequests
	if limit <= 0 {
		limit = DefaultMaxConcurrentRequests
	}
	return &ClientFactory{
		baseURL: strings.TrimSuffix(config.BaseURL, "/"),
		limiter: newAccountLimiter(limit),
	}
}

// NewClient returns a Client that sends its requests through httpClient, which authenticates them.
func (f *ClientFactory) NewClient(ctx context.Context, accountID string, httpClient *http.Client) (*Client, error) {
	limitedClient := *httpClient
	limitedClient.Transport = f.limiter.wrapTransport(accountID, httpClient.Transport)

	calendarService, err := calendar.NewService(ctx, f.buildOptions(&limitedClient, "/calendar/v3/")...)
	if err != nil {
		return nil, fmt.Errorf("create calendar service: %w", err)
	}
	tasksService, err := tasks.NewService(ctx, f.buildOptions(&limitedClient, "/")...)
	if err != nil {
		return nil, fmt.Errorf("create tasks service: %w", err)
	}
	return &Client{Calendar: calendarService, Tasks: tasksService}, nil
}

func (f *ClientFactory) buildOptions(httpClient *http.Client, basePath string) []option.ClientOption {
	options := []option.ClientOption{option.WithHTTPClient(httpClient)}
	if f.baseURL != "" {
		options = append(options, option.WithEndpoint(f.baseURL+basePath))
	}
	return options
}
