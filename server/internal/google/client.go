// Package google builds Calendar and Tasks clients for an account, and classifies and retries
// their errors.
package google

import (
	"context"
	"fmt"
	"net/http"

	"google.golang.org/api/calendar/v3"
	"google.golang.org/api/option"
	"google.golang.org/api/tasks/v1"
)

// Client calls Google as one account.
type Client struct {
	Calendar *calendar.Service
	Tasks    *tasks.Service
}

// ClientFactory creates clients that share one concurrency limit per account.
type ClientFactory struct {
	limiter *accountLimiter
}

// NewClientFactory returns a ClientFactory. A server needs exactly one.
func NewClientFactory(maxConcurrentRequests int) *ClientFactory {
	return &ClientFactory{limiter: newAccountLimiter(maxConcurrentRequests)}
}

// NewClient returns a Client that sends its requests through httpClient, which authenticates them.
func (f *ClientFactory) NewClient(ctx context.Context, accountID string, httpClient *http.Client) (*Client, error) {
	limitedClient := *httpClient
	limitedClient.Transport = f.limiter.wrapTransport(accountID, httpClient.Transport)

	calendarService, err := calendar.NewService(ctx, option.WithHTTPClient(&limitedClient))
	if err != nil {
		return nil, fmt.Errorf("create calendar service: %w", err)
	}
	tasksService, err := tasks.NewService(ctx, option.WithHTTPClient(&limitedClient))
	if err != nil {
		return nil, fmt.Errorf("create tasks service: %w", err)
	}
	return &Client{Calendar: calendarService, Tasks: tasksService}, nil
}
