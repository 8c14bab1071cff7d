package live

import (
	"testing"

	"github.com/gofiber/contrib/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSubscriberWithAFullQueueIsClosedWithoutBlockingDelivery(t *testing.T) {
	local := newHub()
	stalled, _ := local.subscribe("session")

	for range maxQueuedMessageCount + 2 {
		local.deliver(notice{SessionIDs: []string{"session"}})
	}

	require.Len(t, stalled.closeCode, 1)
	assert.Equal(t, websocket.CloseTryAgainLater, <-stalled.closeCode)
}
