// Package draft turns a typed sentence into a draft event or task, through an OpenAI-compatible
// chat-completions endpoint.
package draft

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/timezone"
)

// completionTimeout is under the app's 15 s, so that the app receives our error.
const completionTimeout = 13 * time.Second

// Config names the AI service. APIKey is empty for an endpoint without authentication.
type Config struct {
	BaseURL string
	Model   string
	APIKey  string
}

// Service creates drafts.
type Service struct {
	completions openai.ChatCompletionService
	model       string
}

// NewService returns a Service for the endpoint in config.
func NewService(config Config) *Service {
	return &Service{
		// Unlike openai.NewClient, this reads no OPENAI_* variable and has no default endpoint.
		completions: openai.NewChatCompletionService(
			option.WithBaseURL(config.BaseURL),
			option.WithAPIKey(config.APIKey),
			option.WithMaxRetries(0),
			option.WithRequestTimeout(completionTimeout),
		),
		model: config.Model,
	}
}

// CreateDraft asks the AI service about request.Text and validates its answer. The names of groups
// are matched against the text here and never reach the AI service.
func (s *Service) CreateDraft(
	ctx context.Context, request openapi.DraftRequest, groups []openapi.Group,
) (openapi.Draft, error) {
	text := strings.TrimSpace(request.Text)
	if text == "" {
		return openapi.Draft{}, apierror.New(openapi.ErrorCodeRequestInvalid, "text must not be blank")
	}
	location, err := timezone.LoadLocation(request.Timezone)
	if err != nil {
		return openapi.Draft{}, err
	}

	output, err := s.requestCompletion(ctx, text, request.Now.In(location))
	if err != nil {
		slog.WarnContext(ctx, "AI request failed", "cause", describeError(err))
		return openapi.Draft{}, apierror.New(
			openapi.ErrorCodeUpstreamUnavailable, "the AI service failed or timed out")
	}

	groupID := findGroupID(text, groups)
	answer, ok := parseAnswer(output)
	if !ok {
		return buildRawTextDraft(text, groupID), nil
	}
	return buildDraft(answer, location, groupID), nil
}

// requestCompletion returns the model's output, which is empty when the model refuses.
func (s *Service) requestCompletion(ctx context.Context, text string, now time.Time) (string, error) {
	completion, err := s.completions.New(ctx, openai.ChatCompletionNewParams{
		Model: s.model,
		Messages: []openai.ChatCompletionMessageParamUnion{
			openai.SystemMessage(buildPrompt(now)),
			openai.UserMessage(text),
		},
		ResponseFormat: openai.ChatCompletionNewParamsResponseFormatUnion{
			OfJSONSchema: &openai.ResponseFormatJSONSchemaParam{
				JSONSchema: openai.ResponseFormatJSONSchemaJSONSchemaParam{
					Name:   "draft",
					Strict: openai.Bool(true),
					Schema: answerSchema,
				},
			},
		},
	})
	if err != nil {
		return "", err
	}
	if completion == nil || len(completion.Choices) == 0 {
		return "", errors.New("completion has no choices")
	}
	return completion.Choices[0].Message.Content, nil
}

// describeError omits the body of an error response, which may quote the typed text.
func describeError(err error) string {
	if responseError, ok := errors.AsType[*openai.Error](err); ok {
		return fmt.Sprintf("HTTP status %d", responseError.StatusCode)
	}
	return err.Error()
}
