// Package devserver holds the settings and dependencies that run the real server against the fake
// Google. The development main and the test harness share them.
package devserver

import (
	"log/slog"
	"maps"
	"net"
	"net/netip"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"

	"daybraid/server/dev/fakegoogle"
	"daybraid/server/internal/account"
	"daybraid/server/internal/api"
	"daybraid/server/internal/config"
	"daybraid/server/internal/live"
	"daybraid/server/internal/server"
)

// Browsers cache a preflight for at most two hours.
const preflightMaxAgeSeconds = 7200

// carrierGradeRange holds the addresses of VPNs such as Tailscale, which netip does not call private.
var carrierGradeRange = netip.MustParsePrefix("100.64.0.0/10")

// ParseSettings reads environment over defaults that need no keys. The secrets are fixed, so that
// sessions survive a restart, and are not base64, so that production refuses them.
func ParseSettings(environment map[string]string) (config.Config, error) {
	merged := map[string]string{
		"SESSION_SECRET": "development session secret",
		"ENCRYPTION_KEY": "development encryption key",
		"AI_BASE_URL":    "http://127.0.0.1:8091/v1",
		"AI_MODEL":       "fake",
	}
	maps.Copy(merged, environment)
	merged["GOOGLE_CLIENT_ID"] = fakegoogle.ClientID
	merged["GOOGLE_CLIENT_SECRET"] = fakegoogle.ClientSecret
	return config.Parse(merged)
}

// NewDependencies directs the server to the fake Google at googleURL, and admits Expo Go and the
// browser preview. With an empty publicHost, a browser is redirected to the host that it came in
// on, so localhost and a phone on the LAN both reach the consent page.
func NewDependencies(logger *slog.Logger, googleURL *url.URL, publicHost string) server.Dependencies {
	return server.Dependencies{
		Logger:          logger,
		Now:             time.Now,
		GoogleTransport: fakegoogle.NewTransport(googleURL, server.NewPooledTransport()),
		GetConsentURLs: func(host string) account.ConsentURLs {
			apiURL := url.URL{Scheme: "http", Host: host}
			if publicHost != "" {
				apiURL.Host = net.JoinHostPort(publicHost, apiURL.Port())
			}
			return account.ConsentURLs{
				ConsentPage: "http://" + net.JoinHostPort(apiURL.Hostname(), googleURL.Port()) + fakegoogle.AuthPath,
				Callback:    apiURL.String() + account.CallbackPath,
			}
		},
		IsReturnURLAllowed: func(returnURL *url.URL) bool {
			return account.IsAppURL(returnURL) || isLocalPreviewURL(returnURL, publicHost)
		},
		SocketTimeouts: live.DefaultTimeouts,
		Middleware: []fiber.Handler{cors.New(cors.Config{
			ExposeHeaders: strings.Join([]string{api.HeaderSessionToken, fiber.HeaderRetryAfter}, ","),
			MaxAge:        preflightMaxAgeSeconds,
		})},
	}
}

// isLocalPreviewURL reports whether returnURL is Expo Go's or the browser preview's on this network.
func isLocalPreviewURL(returnURL *url.URL, publicHost string) bool {
	hostname := returnURL.Hostname()
	if hostname == "" || !slices.Contains([]string{"exp", "http"}, returnURL.Scheme) {
		return false
	}
	if address, err := netip.ParseAddr(hostname); err == nil &&
		(address.IsLoopback() || address.IsPrivate() || carrierGradeRange.Contains(address)) {
		return true
	}
	return hostname == "localhost" || hostname == publicHost || isOwnAddress(hostname)
}

// isOwnAddress reports whether hostname is an IP address of this computer. Some networks assign
// addresses outside the private ranges.
func isOwnAddress(hostname string) bool {
	addresses, err := net.InterfaceAddrs()
	return err == nil && slices.ContainsFunc(addresses, func(address net.Addr) bool {
		network, isNetwork := address.(*net.IPNet)
		return isNetwork && network.IP.String() == hostname
	})
}
