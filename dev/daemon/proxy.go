package daemon

import (
	"bufio"
	"cmp"
	"io"
	"net"
	"net/http"

	"github.com/sagernet/sing/common/buf"
	singbufio "github.com/sagernet/sing/common/bufio"
	M "github.com/sagernet/sing/common/metadata"
	singhttp "github.com/sagernet/sing/protocol/http"
	"github.com/sagernet/sing/protocol/socks/socks5"
)

// serveProxy stands in for the TUN device. Like the device, it accepts every
// connection before the rules decide. A user name stands for the app's package.
func (d *Daemon) serveProxy(listener net.Listener) {
	for {
		conn, err := listener.Accept()
		if err != nil {
			return
		}
		go d.serveProxyClient(conn)
	}
}

func (d *Daemon) serveProxyClient(conn net.Conn) {
	defer conn.Close()
	reader := bufio.NewReader(conn)
	firstByte, err := reader.Peek(1)
	if err != nil {
		return
	}
	if firstByte[0] == socks5.Version {
		d.serveSOCKS(conn, reader)
	} else {
		d.serveHTTPProxy(conn, reader)
	}
}

// serveHTTPProxy serves one request, so that each is a connection of its own.
func (d *Daemon) serveHTTPProxy(conn net.Conn, reader *bufio.Reader) {
	request, err := http.ReadRequest(reader)
	if err != nil {
		return
	}
	appPackage, _, _ := singhttp.ParseBasicAuth(request.Header.Get("Proxy-Authorization"))
	if request.Method == http.MethodConnect {
		io.WriteString(conn, "HTTP/1.1 200 Connection established\r\n\r\n")
		d.Tunnel.RouteStream(prependBuffered(conn, reader), M.ParseSocksaddr(request.Host), appPackage)
		return
	}

	siteConn := d.dialThroughTunnel(net.JoinHostPort(request.URL.Hostname(), cmp.Or(request.URL.Port(), "80")), appPackage)
	defer siteConn.Close()
	request.Header.Del("Proxy-Authorization")
	request.Header.Del("Proxy-Connection")
	request.Header.Set("Connection", "close")
	go func() {
		defer siteConn.Close()
		request.Write(siteConn)
		io.Copy(io.Discard, reader) // returns when the client disconnects
	}()
	io.Copy(conn, siteConn)
}

// prependBuffered returns conn with the bytes that reader has read ahead.
func prependBuffered(conn net.Conn, reader *bufio.Reader) net.Conn {
	buffered, _ := reader.Peek(reader.Buffered())
	if len(buffered) == 0 {
		return conn
	}
	return singbufio.NewCachedConn(conn, buf.As(buffered))
}
