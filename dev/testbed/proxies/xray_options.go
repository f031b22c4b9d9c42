package proxies

import "cmp"

func (d Definition) buildXrayInbound(options ServerOptions) object {
	stream := d.buildXrayStream()
	switch d.Security {
	case TLS:
		stream["tlsSettings"] = object{
			"alpn":              d.listXrayALPN(),
			"disableSystemRoot": true,
			"certificates": []object{{
				"certificate":    []string{options.CertificatePEM},
				"key":            []string{options.KeyPEM},
				"oneTimeLoading": true,
			}},
		}
	case Reality:
		stream["realitySettings"] = object{
			"target":       options.CoverAddress,
			"serverNames":  []string{CoverHost},
			"privateKey":   privateKey,
			"shortIds":     []string{realityShortID},
			"minClientVer": realityMinClientVersion,
		}
	}
	return object{
		"tag":            options.Address,
		"listen":         options.Address.Addr(),
		"port":           options.Address.Port(),
		"protocol":       d.Protocol,
		"settings":       d.buildXrayInboundSettings(),
		"streamSettings": stream,
	}
}

func (d Definition) buildXrayInboundSettings() object {
	switch d.Protocol {
	case Shadowsocks:
		return object{"method": d.Method, "password": ValidCredentials.Password, "network": "tcp,udp"}
	case Trojan:
		return object{"clients": []object{{"password": ValidCredentials.Password}}}
	case VMess:
		return object{"clients": []object{{"id": ValidCredentials.UUID}}}
	default:
		settings := object{"clients": []object{{"id": ValidCredentials.UUID, "flow": d.flow()}}, "decryption": "none"}
		if d.HasEncryption {
			settings["decryption"] = vlessDecryption
		}
		return settings
	}
}

func (d Definition) listXrayALPN() []string {
	if d.HasHTTP3 {
		return []string{"h3"}
	}
	if d.Transport == WebSocket || d.Transport == HTTPUpgrade {
		return []string{"http/1.1"}
	}
	return []string{"h2", "http/1.1"}
}

// buildXrayStream returns the streamSettings that an inbound and its outbound
// spell alike.
func (d Definition) buildXrayStream() object {
	stream := object{"network": cmp.Or(d.Transport, "tcp"), "security": cmp.Or(d.Security, "none")}
	switch d.Transport {
	case GRPC:
		stream["grpcSettings"] = object{"serviceName": grpcServiceName}
	case WebSocket, HTTPUpgrade, XHTTP:
		stream[d.Transport+"Settings"] = object{"path": transportPath}
	case HTTPHeader:
		stream["network"] = "tcp"
		stream["tcpSettings"] = object{"header": object{
			"type":     "http",
			"request":  object{"path": []string{transportPath}},
			"response": object{},
		}}
	}
	return stream
}
