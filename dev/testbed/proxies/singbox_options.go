package proxies

func (d Definition) buildSingBoxInbound(options ServerOptions) object {
	inbound := d.buildSingBoxSharedOptions()
	inbound["listen"] = options.Address.Addr()
	inbound["listen_port"] = options.Address.Port()
	if d.Protocol == Shadowsocks {
		inbound["password"] = ValidCredentials.Password
	} else {
		inbound["users"] = []object{d.buildSingBoxUser(ValidCredentials)}
	}

	switch d.Security {
	case TLS:
		tls := d.buildSingBoxTLS()
		tls["certificate"] = options.CertificatePEM
		tls["key"] = options.KeyPEM
		inbound["tls"] = tls
	case Reality:
		inbound["tls"] = object{
			"enabled":     true,
			"server_name": CoverHost,
			"reality": object{
				"enabled":     true,
				"handshake":   object{"server": options.CoverAddress.Addr(), "server_port": options.CoverAddress.Port()},
				"private_key": privateKey,
				"short_id":    realityShortID,
			},
		}
	}
	return inbound
}

// buildSingBoxSharedOptions returns the options that an inbound and its
// outbound spell alike.
func (d Definition) buildSingBoxSharedOptions() object {
	options := object{}
	if d.Protocol == Shadowsocks {
		options["method"] = d.Method
	}
	if d.HasSalamander {
		options["obfs"] = object{"type": "salamander", "password": salamanderPassword}
	}
	if d.Transport != "" {
		options["transport"] = d.buildSingBoxTransport()
	}
	return options
}

func (d Definition) buildSingBoxUser(credentials Credentials) object {
	switch d.Protocol {
	case VMess:
		return object{"uuid": credentials.UUID}
	case VLESS:
		return object{"uuid": credentials.UUID, "flow": d.flow()}
	case TUIC:
		return object{"uuid": credentials.UUID, "password": credentials.Password}
	case SOCKS, HTTP:
		return object{"username": username, "password": credentials.Password}
	default:
		return object{"password": credentials.Password}
	}
}

func (d Definition) buildSingBoxTLS() object {
	tls := object{"enabled": true, "server_name": ServerHost}
	if d.UsesQUIC() {
		tls["alpn"] = "h3"
	}
	return tls
}

func (d Definition) buildSingBoxTransport() object {
	switch {
	case d.Transport == QUIC:
		return object{"type": QUIC}
	case d.Transport == GRPC:
		return object{"type": GRPC, "service_name": grpcServiceName}
	case d.Transport == HTTPHeader:
		return object{"type": "http", "method": "GET", "host": ServerHost, "path": transportPath}
	case d.HasEarlyData:
		return object{
			"type":                   WebSocket,
			"path":                   transportPath,
			"max_early_data":         earlyDataSize,
			"early_data_header_name": "Sec-WebSocket-Protocol",
		}
	case d.Transport == WebSocket:
		return object{"type": WebSocket, "path": transportPath}
	default:
		return object{"type": d.Transport, "host": ServerHost, "path": transportPath}
	}
}
