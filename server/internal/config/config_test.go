package config_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/config"
)

func setValidEnvironment(t *testing.T) {
	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "JWT_SECRET", "SMTP_URL", "MAIL_FROM", "PUSH_WEBHOOK_SECRET"} {
		t.Setenv(name, "any-value-that-has-at-least-32-bytes")
	}
	t.Setenv("PUBLIC_URL", "https://porchlight.test/")
	t.Setenv("PUSH_WEBHOOK_URL", "https://gateway.test/push")
}

func TestLoadTrimsTheTrailingSlashOfPublicURL(t *testing.T) {
	setValidEnvironment(t)

	actual, err := config.Load()

	require.NoError(t, err)
	require.Equal(t, "https://porchlight.test", actual.PublicURL)
}

func TestLoadAcceptsSpacesInTrustedProxies(t *testing.T) {
	setValidEnvironment(t)
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/8, 192.168.0.0/16")

	actual, err := config.Load()

	require.NoError(t, err)
	require.Equal(t, "[10.0.0.0/8 192.168.0.0/16]", fmt.Sprint(actual.TrustedProxies))
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"MAIL_FROM":        "",
		"JWT_SECRET":       "short",
		"PUBLIC_URL":       "porchlight.test",
		"PUSH_WEBHOOK_URL": "gateway.test:443/push",
	} {
		setValidEnvironment(t)
		t.Setenv(name, value)

		_, err := config.Load()

		require.ErrorContains(t, err, name)
	}
}
