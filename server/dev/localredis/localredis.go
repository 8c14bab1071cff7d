// Package localredis provides the Redis that development and tests use.
package localredis

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"os"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
)

// Redis is a namespace on a Redis server.
type Redis struct {
	URL       string
	Namespace string
	// Close deletes the namespace's data.
	Close func() error
}

// Open returns a namespace on the server at REDIS_URL, or on a new miniredis when that is unset.
// The namespace derives from databaseURL, so only servers of one database exchange jobs and notices.
func Open(databaseURL string) (Redis, error) {
	namespace := fmt.Sprintf("daybraid-%.8x", sha256.Sum256([]byte(databaseURL)))
	if url := os.Getenv("REDIS_URL"); url != "" {
		return Redis{URL: url, Namespace: namespace, Close: func() error { return deleteNamespace(url, namespace) }}, nil
	}
	fake := miniredis.NewMiniRedis()
	// asynq relies on keys that expire.
	fake.ClockTTL(true)
	if err := fake.Start(); err != nil {
		return Redis{}, fmt.Errorf("start miniredis: %w", err)
	}
	return Redis{URL: "redis://" + fake.Addr(), Namespace: namespace, Close: func() error {
		fake.Close()
		return nil
	}}, nil
}

// deleteNamespace also deletes the statistics, which asynq's own DeleteQueue keeps for 90 days.
func deleteNamespace(url, namespace string) error {
	options, err := redis.ParseURL(url)
	if err != nil {
		return fmt.Errorf("REDIS_URL is invalid: %w", err)
	}
	client := redis.NewClient(options)
	ctx := context.Background()
	keys, err := client.Keys(ctx, "asynq:{"+namespace+"}:*").Result()
	if len(keys) > 0 {
		err = client.Del(ctx, keys...).Err()
	}
	return errors.Join(err, client.SRem(ctx, "asynq:queues", namespace).Err(), client.Close())
}
