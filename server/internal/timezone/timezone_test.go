package timezone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/openapi"
	"daybraid/server/internal/timezone"
)

func TestLoadLocationReturnsAnIANAZone(t *testing.T) {
	actual, err := timezone.LoadLocation("Asia/Kolkata")

	require.NoError(t, err)
	assert.Equal(t, "Asia/Kolkata", actual.String())
}

func TestLoadLocationRejectsOtherNames(t *testing.T) {
	for _, name := range []string{"", "Local", "Mars/Olympus"} {
		_, err := timezone.LoadLocation(name)

		assert.True(t, apierror.HasCode(err, openapi.ErrorCodeRequestInvalid), name)
	}
}
