package testserver

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections, so that a test can interrupt its own without affecting others.
type Proxy struct {
	target string

	mutex       sync.Mutex
	connections []net.Conn
	isDown      bool
}

// startProxy returns a Proxy for targetURL, and the URL that reaches the target through it.
func startProxy(t *testing.T, targetURL string) (*Proxy, string) {
	t.Helper()
	parsed, err := url.Parse(targetURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{target: parsed.Host}
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		proxy.Disconnect()
	})
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.forward(client)
		}
	}()
	parsed.Host = listener.Addr().String()
	return proxy, parsed.String()
}

// Disconnect closes the open connections. Until Restore, new ones are accepted and never answered.
func (p *Proxy) Disconnect() {
	p.reset(true)
}

// Restore closes the unanswered connections and forwards new ones again.
func (p *Proxy) Restore() {
	p.reset(false)
}

func (p *Proxy) reset(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections, p.isDown = nil, isDown
}

func (p *Proxy) forward(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	if p.isDown {
		return
	}
	upstream, err := net.Dial("tcp", p.target)
	if err != nil {
		_ = client.Close()
		return
	}
	go copyAndClose(client, upstream)
	go copyAndClose(upstream, client)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
