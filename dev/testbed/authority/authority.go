// Package authority is the testbed's certificate authority. Its key exists only
// in memory, for one run.
package authority

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/pem"
	"net"
	"sync"
	"time"
)

const validity = 30 * 24 * time.Hour

// Authority issues a server certificate for any name.
type Authority struct {
	root   *tls.Certificate
	mutex  sync.Mutex
	issued map[string]*tls.Certificate
}

// New creates an authority with a new self-signed root.
func New() (*Authority, error) {
	root, err := createCertificate(&x509.Certificate{
		Subject:               pkix.Name{CommonName: "Wayfork testbed"},
		KeyUsage:              x509.KeyUsageCertSign,
		IsCA:                  true,
		BasicConstraintsValid: true,
	}, nil)
	if err != nil {
		return nil, err
	}
	return &Authority{root: root, issued: map[string]*tls.Certificate{}}, nil
}

// RootPEM returns the root certificate.
func (a *Authority) RootPEM() []byte {
	return pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: a.root.Leaf.Raw})
}

// RootPool returns a pool that trusts only this authority.
func (a *Authority) RootPool() *x509.CertPool {
	pool := x509.NewCertPool()
	pool.AddCert(a.root.Leaf)
	return pool
}

// Issue returns the certificate for host, which is a domain or an IP address.
func (a *Authority) Issue(host string) (*tls.Certificate, error) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if certificate, ok := a.issued[host]; ok {
		return certificate, nil
	}
	template := &x509.Certificate{
		KeyUsage:    x509.KeyUsageDigitalSignature,
		ExtKeyUsage: []x509.ExtKeyUsage{x509.ExtKeyUsageServerAuth},
	}
	if address := net.ParseIP(host); address != nil {
		template.IPAddresses = []net.IP{address}
	} else {
		template.DNSNames = []string{host}
	}
	certificate, err := createCertificate(template, a.root)
	if err != nil {
		return nil, err
	}
	a.issued[host] = certificate
	return certificate, nil
}

// IssuePEM returns the certificate for host and its private key as PEM text.
func (a *Authority) IssuePEM(host string) (certificatePEM, keyPEM string, err error) {
	certificate, err := a.Issue(host)
	if err != nil {
		return "", "", err
	}
	keyDER, err := x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)
	if err != nil {
		return "", "", err
	}
	return string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate.Leaf.Raw})),
		string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})), nil
}

// createCertificate signs template with issuer, or with its own key if issuer is nil.
func createCertificate(template *x509.Certificate, issuer *tls.Certificate) (*tls.Certificate, error) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	template.NotBefore = time.Now().Add(-time.Hour)
	template.NotAfter = time.Now().Add(validity)
	if issuer == nil {
		issuer = &tls.Certificate{Leaf: template, PrivateKey: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.Leaf, key.Public(), issuer.PrivateKey)
	if err != nil {
		return nil, err
	}
	leaf, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, err
	}
	return &tls.Certificate{Certificate: [][]byte{der}, PrivateKey: key, Leaf: leaf}, nil
}
