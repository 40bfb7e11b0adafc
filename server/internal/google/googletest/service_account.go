package googletest

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"testing"

	"github.com/stretchr/testify/require"
)

// ServiceAccountEmail is the address in the keys of CreateServiceAccountKey.
const ServiceAccountEmail = "alerts@project.example"

// CreateServiceAccountKey returns the content of a service account's JSON key file.
func CreateServiceAccountKey(t testing.TB) string {
	t.Helper()
	privateKey, err := rsa.GenerateKey(rand.Reader, 1024)
	require.NoError(t, err)
	keyJSON, err := json.Marshal(map[string]string{
		"type":         "service_account",
		"client_email": ServiceAccountEmail,
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(privateKey)})),
	})
	require.NoError(t, err)
	return string(keyJSON)
}
