package fakegoogle

import (
	"cmp"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"encoding/base64"
	"math/big"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	scopeOpenID  = "openid"
	scopeEmail   = "https://www.googleapis.com/auth/userinfo.email"
	scopeProfile = "https://www.googleapis.com/auth/userinfo.profile"
)

// One key serves all servers of a process, because generating it is slow.
var (
	signingKeyID  = newOpaqueID()
	getSigningKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })
)

func (u *user) signIDToken(scopes []string, nonce string) (string, error) {
	key, err := getSigningKey()
	if err != nil {
		return "", err
	}
	// The subject derives from the email, so that it is the same after a restart.
	digest := sha256.Sum256([]byte(u.email))
	claims := jwt.MapClaims{
		"iss": cmp.Or(u.settings.IDTokenIssuer, "https://accounts.google.com"),
		"aud": ClientID,
		"azp": ClientID,
		"sub": new(big.Int).SetBytes(digest[:9]).String(),
		"iat": time.Now().Unix(),
		"exp": time.Now().Add(accessTokenLifetime).Unix(),
	}
	if slices.Contains(scopes, scopeEmail) {
		claims["email"], claims["email_verified"] = u.email, true
	}
	if slices.Contains(scopes, scopeProfile) {
		claims["name"] = u.name
	}
	if u.hostedDomain != "" {
		claims["hd"] = u.hostedDomain
	}
	if nonce != "" {
		claims["nonce"] = nonce
	}
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = signingKeyID
	return token.SignedString(key)
}

func serveCerts(w http.ResponseWriter, r *http.Request) {
	key, err := getSigningKey()
	if err != nil {
		newErrorResponse(r, err).write(w)
		return
	}
	keySet := map[string][]map[string]string{"keys": {{
		"kty": "RSA",
		"alg": "RS256",
		"use": "sig",
		"kid": signingKeyID,
		"n":   base64.RawURLEncoding.EncodeToString(key.N.Bytes()),
		"e":   base64.RawURLEncoding.EncodeToString(big.NewInt(int64(key.E)).Bytes()),
	}}}
	w.Header().Set("Cache-Control", "public, max-age=3600")
	response{status: http.StatusOK, body: mustMarshal(keySet)}.write(w)
}
