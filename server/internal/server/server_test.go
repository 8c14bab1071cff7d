package server_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"daybraid/server/dev/testserver"
	"daybraid/server/internal/server"
)

func TestStartingAServerPurgesExpiredSessions(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	api.SignIn(email)
	api.Stop()

	restarted := api.StartReplica(testserver.Options{EditDependencies: func(dependencies *server.Dependencies) {
		dependencies.Now = func() time.Time { return time.Now().AddDate(1, 0, 0) }
	}})

	testserver.WaitUntil(t, "the session is deleted", func() bool { return restarted.CountRows("sessions") == 0 })
}

func TestRecordFromAServiceHasTheRequestID(t *testing.T) {
	api := testserver.Start(t)
	captureDefaultLogger(t, api)
	client, _ := api.SignIn(email)

	requestID := createDraft(client, "Pay rent").Header.Get("X-Request-ID")

	assert.Contains(t, api.GetLogs(), `"msg":"AI request failed","request_id":"`+requestID+`"`)
}
