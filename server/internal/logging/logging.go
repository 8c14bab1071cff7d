// Package logging adds the attributes of a context, such as its request id, to every log record.
package logging

import (
	"context"
	"fmt"
	"log/slog"
	"slices"

	"github.com/redis/go-redis/v9"
)

type attributesKey struct{}

// WithAttributes returns a context whose log records also have attributes.
func WithAttributes(ctx context.Context, attributes ...slog.Attr) context.Context {
	return context.WithValue(ctx, attributesKey{}, slices.Concat(getAttributes(ctx), attributes))
}

// NewLogger returns a logger that writes to handler and applies WithAttributes.
func NewLogger(handler slog.Handler) *slog.Logger {
	return slog.New(contextHandler{handler})
}

// SetDefault makes logger the process's logger, for slog and for the Redis client.
func SetDefault(logger *slog.Logger) {
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{logger})
}

func getAttributes(ctx context.Context) []slog.Attr {
	attributes, _ := ctx.Value(attributesKey{}).([]slog.Attr)
	return attributes
}

type contextHandler struct {
	slog.Handler
}

func (h contextHandler) Handle(ctx context.Context, record slog.Record) error {
	combined := slog.NewRecord(record.Time, record.Level, record.Message, record.PC)
	combined.AddAttrs(getAttributes(ctx)...)
	for attribute := range record.Attrs {
		combined.AddAttrs(attribute)
	}
	return h.Handler.Handle(ctx, combined)
}

func (h contextHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return contextHandler{h.Handler.WithAttrs(attributes)}
}

func (h contextHandler) WithGroup(name string) slog.Handler {
	return contextHandler{h.Handler.WithGroup(name)}
}

type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}
