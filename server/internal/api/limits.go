package api

import (
	"bytes"
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"
	"github.com/valyala/fasthttp"

	"daybraid/server/internal/apierror"
	"daybraid/server/internal/calendarimport"
	"daybraid/server/internal/openapi"
)

const (
	// 25 operations, each with Google's longest notes in both changes and base, fit in this.
	maxJSONBodyBytes       = 2 << 20
	multipartOverheadBytes = 64 << 10
	// One IPv6 subscriber controls a whole /64.
	ipv6SubscriberPrefixBits = 64
)

// RateLimits are counts per minute: SignIn and Sockets for each client address, the others for each session.
type RateLimits struct {
	SignIn  int
	Session int
	Drafts  int
	Uploads int
	Sockets int
}

type limiters struct {
	signIn, session, drafts, uploads, sockets fiber.Handler
}

// selectBodyLimit runs after the header is read, so an oversized body is refused unread.
func selectBodyLimit(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if string(header.RequestURI()) == uploadPath {
		return fasthttp.RequestConfig{MaxRequestBodySize: calendarimport.MaxFileBytes + multipartOverheadBytes}
	}
	return fasthttp.RequestConfig{MaxRequestBodySize: maxJSONBodyBytes}
}

func newLimiters(limits RateLimits, trustedProxies []netip.Prefix) limiters {
	getAddressKey := func(c *fiber.Ctx) string {
		address := getClientAddress(c, trustedProxies)
		if address.Is6() {
			return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
		}
		return address.String()
	}
	getSessionKey := func(c *fiber.Ctx) string { return getSession(c.UserContext()).ID }
	return limiters{
		signIn:  newLimiter(limits.SignIn, getAddressKey),
		session: newLimiter(limits.Session, getSessionKey),
		drafts:  newLimiter(limits.Drafts, getSessionKey),
		uploads: newLimiter(limits.Uploads, getSessionKey),
		sockets: newLimiter(limits.Sockets, getAddressKey),
	}
}

// newLimiter answers with 429 and Retry-After once a key exceeds requestsPerMinute.
func newLimiter(requestsPerMinute int, getKey func(*fiber.Ctx) string) fiber.Handler {
	return limiter.New(limiter.Config{
		Max:          requestsPerMinute,
		Expiration:   time.Minute,
		KeyGenerator: getKey,
		LimitReached: func(*fiber.Ctx) error {
			return apierror.New(openapi.ErrorCodeRateLimited, "the limit is %d requests per minute", requestsPerMinute)
		},
	})
}

// getClientAddress returns the nearest hop that is not a trusted proxy. Fiber's c.IP returns the
// first X-Forwarded-For entry, which the client chooses.
func getClientAddress(c *fiber.Ctx, trustedProxies []netip.Prefix) netip.Addr {
	address, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	address = address.Unmap()

	forwardedFor := bytes.Join(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor), []byte(","))
	for _, hop := range slices.Backward(strings.Split(string(forwardedFor), ",")) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		hopAddress, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		address = hopAddress.Unmap()
	}
	return address
}
