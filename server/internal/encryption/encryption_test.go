package encryption_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/internal/encryption"
)

func newCipher(t *testing.T, purpose string) *encryption.Cipher {
	t.Helper()
	cipher, err := encryption.NewCipher("secret", purpose)
	require.NoError(t, err)
	return cipher
}

func TestCiphertextDecryptsWithTheSameSecretAndPurpose(t *testing.T) {
	ciphertext := newCipher(t, "state").Encrypt("token", "work")

	actual, err := newCipher(t, "state").Decrypt(ciphertext, "work")

	require.NoError(t, err)
	assert.Equal(t, "token", actual)
}

func TestCiphertextDoesNotDecryptForAnotherPurpose(t *testing.T) {
	ciphertext := newCipher(t, "state").Encrypt("token", "work")

	_, err := newCipher(t, "code").Decrypt(ciphertext, "work")

	assert.Error(t, err)
}

func TestCiphertextDoesNotDecryptWithOtherAssociatedData(t *testing.T) {
	cipher := newCipher(t, "state")

	_, err := cipher.Decrypt(cipher.Encrypt("token", "work"), "personal")

	assert.Error(t, err)
}
