package proxies

import (
	"cmp"
	"encoding/base64"
	"net"
	"net/url"
	"strconv"
)

// Client is what a client is told about one server.
type Client struct {
	Definition
	Credentials
	Host string
	Port uint16
}

// FormatLink returns the share link, written as providers write it.
func (c Client) FormatLink() string {
	query := c.buildLinkQuery()
	link := url.URL{
		Scheme:   c.Protocol,
		User:     url.User(c.Password),
		Host:     net.JoinHostPort(c.Host, strconv.Itoa(int(c.Port))),
		Fragment: c.Name,
	}
	switch c.Protocol {
	case VMess:
		return c.formatVMessLink(query)
	case Shadowsocks:
		link.Scheme = "ss"
		link.User = url.User(base64.RawURLEncoding.EncodeToString([]byte(c.Method + ":" + c.Password)))
	case VLESS:
		link.User = url.User(c.UUID)
		query.Set("encryption", c.encryption())
	case TUIC:
		link.User = url.UserPassword(c.UUID, c.Password)
	case SOCKS:
		link.Scheme = "socks5"
		link.User = url.UserPassword(username, c.Password)
	case HTTP:
		link.User = url.UserPassword(username, c.Password)
		if c.Security == TLS {
			link.Scheme = "https"
		}
	}
	link.RawQuery = query.Encode()
	return link.String()
}

func (c Client) buildLinkQuery() url.Values {
	query := url.Values{}
	if c.Protocol == VMess || c.Protocol == VLESS || c.Protocol == Trojan {
		query.Set("security", cmp.Or(c.Security, "none"))
		c.addTransportParameters(query)
	}
	switch c.Security {
	case TLS:
		query.Set("sni", ServerHost)
	case Reality:
		query.Set("sni", CoverHost)
		query.Set("fp", "chrome")
		query.Set("pbk", publicKey)
		query.Set("sid", realityShortID)
	}
	if c.Protocol == TUIC || c.HasHTTP3 {
		query.Set("alpn", "h3")
	}
	if c.HasVision {
		query.Set("flow", c.flow())
	}
	if c.HasSalamander {
		query.Set("obfs", "salamander")
		query.Set("obfs-password", salamanderPassword)
	}
	return query
}

func (c Client) addTransportParameters(query url.Values) {
	query.Set("type", cmp.Or(c.Transport, "tcp"))
	switch c.Transport {
	case "", QUIC:
	case GRPC:
		query.Set("serviceName", grpcServiceName)
	default:
		query.Set("host", ServerHost)
		query.Set("path", transportPath)
	}
	if c.Transport == HTTPHeader {
		query.Set("type", "tcp")
		query.Set("headerType", "http")
	}
	if c.HasEarlyData {
		query.Set("path", transportPath+"?ed="+strconv.Itoa(earlyDataSize))
	}
}

func (c Client) formatVMessLink(query url.Values) string {
	return "vmess://" + base64.StdEncoding.EncodeToString(encodeJSON(object{
		"v":    "2",
		"ps":   c.Name,
		"add":  c.Host,
		"port": strconv.Itoa(int(c.Port)),
		"id":   c.UUID,
		"aid":  "0",
		"scy":  "auto",
		"net":  query.Get("type"),
		"type": cmp.Or(query.Get("headerType"), "none"),
		"host": query.Get("host"),
		"path": cmp.Or(query.Get("path"), query.Get("serviceName")),
		"tls":  c.Security,
		"sni":  query.Get("sni"),
	}))
}
