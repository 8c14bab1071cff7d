package google

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
)

func TestParseSourceReversesID(t *testing.T) {
	expected := Source{AccountID: "a1", Kind: openapi.SourceKindCalendar, RemoteID: "en.uk#holiday@group.v.calendar.google.com"}

	actual, err := ParseSource("a1", expected.ID())

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestParseSourceRefusesForeignAndMalformedIDs(t *testing.T) {
	for _, sourceID := range []string{"b2_t_aW5ib3g", "a1_x_aW5ib3g", "a1_t_", "a1_t_!!", "aW5ib3g"} {
		_, err := ParseSource("a1", sourceID)

		assert.True(t, apierror.HasCode(err, openapi.ErrorCodeRequestInvalid), sourceID)
	}
}
