package publicweb

import (
	"net/mail"
	"strings"
)

// Config identifies the operator and the published app builds.
type Config struct {
	OperatorName string `env:"OPERATOR_NAME,notEmpty"`
	// OperatorContact is an email address, an https URL or a postal address.
	OperatorContact string `env:"OPERATOR_CONTACT,notEmpty"`
	// IOSAppID is "<team id>.<bundle id>". An empty value disables universal links.
	IOSAppID string `env:"IOS_APP_ID"`
	// Android app links need both the package and its comma-separated SHA-256 fingerprints.
	AndroidPackage          string   `env:"ANDROID_PACKAGE"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

// buildContactURL returns the link target of contact, or "" for a postal address.
func buildContactURL(contact string) string {
	if strings.HasPrefix(contact, "https://") {
		return contact
	}
	if address, err := mail.ParseAddress(contact); err == nil {
		return "mailto:" + address.Address
	}
	return ""
}
