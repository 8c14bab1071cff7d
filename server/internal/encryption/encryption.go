// Package encryption provides authenticated encryption for the secrets that the server stores or
// passes through a browser.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"fmt"
)

const keyByteCount = 32

// Cipher encrypts with AES-256-GCM. It is safe for concurrent use.
type Cipher struct {
	aead cipher.AEAD
}

// NewCipher derives a key from secret. A Cipher opens only what was sealed for the same purpose.
func NewCipher(secret, purpose string) (*Cipher, error) {
	key, err := hkdf.Key(sha256.New, []byte(secret), nil, purpose, keyByteCount)
	if err != nil {
		return nil, fmt.Errorf("derive %s key: %w", purpose, err)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create %s cipher: %w", purpose, err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create %s cipher: %w", purpose, err)
	}
	return &Cipher{aead: aead}, nil
}

// Encrypt returns a ciphertext that decrypts only with the same associatedData.
func (c *Cipher) Encrypt(plaintext, associatedData string) []byte {
	return c.aead.Seal(nil, nil, []byte(plaintext), []byte(associatedData))
}

// Decrypt reverses Encrypt.
func (c *Cipher) Decrypt(ciphertext []byte, associatedData string) (string, error) {
	plaintext, err := c.aead.Open(nil, nil, ciphertext, []byte(associatedData))
	return string(plaintext), err
}

// SealJSON encrypts the JSON form of value into URL-safe text.
func (c *Cipher) SealJSON(value any) (string, error) {
	plaintext, err := json.Marshal(value)
	if err != nil {
		return "", err
	}
	return base64.RawURLEncoding.EncodeToString(c.Encrypt(string(plaintext), "")), nil
}

// OpenJSON reverses SealJSON into target.
func (c *Cipher) OpenJSON(sealed string, target any) error {
	ciphertext, err := base64.RawURLEncoding.DecodeString(sealed)
	if err != nil {
		return err
	}
	plaintext, err := c.Decrypt(ciphertext, "")
	if err != nil {
		return err
	}
	return json.Unmarshal([]byte(plaintext), target)
}
