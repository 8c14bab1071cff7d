package job

import (
	"fmt"
	"log/slog"
	"os"

	"github.com/redis/go-redis/v9"
)

// redisConnector implements asynq.RedisConnOpt with every option that REDIS_URL can hold.
type redisConnector struct {
	options redis.Options
}

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient(&c.options)
}

// asynqLogger implements asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }

func (l asynqLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}
