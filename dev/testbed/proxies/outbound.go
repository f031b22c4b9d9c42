package proxies

import "wayfork.app/core/config"

// BuildConfig returns the server as the core takes it, with its name as its id.
// Go tests use it in place of the app's parser and compiler.
func (c Client) BuildConfig() config.Server {
	if c.Security == Reality || c.Transport == XHTTP || c.HasEncryption || c.HasVision {
		return config.Server{ID: c.Name, Name: c.Name, Engine: xray, Outbound: encodeJSON(c.buildXrayOutbound())}
	}
	return config.Server{ID: c.Name, Name: c.Name, Engine: singBox, Outbound: encodeJSON(c.buildSingBoxOutbound())}
}

func (c Client) buildSingBoxOutbound() object {
	outbound := c.buildSingBoxSharedOptions()
	outbound["type"] = c.Protocol
	outbound["server"] = c.Host
	outbound["server_port"] = c.Port
	for key, value := range c.buildSingBoxUser(c.Credentials) {
		outbound[key] = value
	}
	if c.Protocol == VMess {
		outbound["security"] = "auto"
	}
	if c.Security == TLS {
		outbound["tls"] = c.buildSingBoxTLS()
	}
	return outbound
}

func (c Client) buildXrayOutbound() object {
	endpoint := object{"address": c.Host, "port": c.Port}
	var settings object
	if c.Protocol == Trojan {
		endpoint["password"] = c.Password
		settings = object{"servers": []object{endpoint}}
	} else {
		endpoint["users"] = []object{{"id": c.UUID, "flow": c.flow(), "encryption": c.encryption()}}
		settings = object{"vnext": []object{endpoint}}
	}

	stream := c.buildXrayStream()
	switch c.Security {
	case TLS:
		tls := object{"serverName": ServerHost}
		if c.HasHTTP3 {
			tls["alpn"] = c.listXrayALPN()
		}
		stream["tlsSettings"] = tls
	case Reality:
		stream["realitySettings"] = object{
			"serverName":  CoverHost,
			"fingerprint": "chrome",
			"publicKey":   publicKey,
			"shortId":     realityShortID,
		}
	}
	return object{"protocol": c.Protocol, "settings": settings, "streamSettings": stream}
}
