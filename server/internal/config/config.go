// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Database is the only setting that commands other than serve need.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of `porchlight serve`. An empty feed URL means "not connected".
type Config struct {
	Database
	RedisURL          string `env:"REDIS_URL,notEmpty"`
	JWTSecret         string `env:"JWT_SECRET,notEmpty"`
	PublicURL         string `env:"PUBLIC_URL,notEmpty"`
	SMTPURL           string `env:"SMTP_URL,notEmpty"`
	MailFrom          string `env:"MAIL_FROM,notEmpty"`
	PushWebhookURL    string `env:"PUSH_WEBHOOK_URL,notEmpty"`
	PushWebhookSecret string `env:"PUSH_WEBHOOK_SECRET,notEmpty"`

	ListenAddress   string         `env:"LISTEN_ADDRESS"   envDefault:":8080"`
	UploadDirectory string         `env:"UPLOAD_DIRECTORY" envDefault:"uploads"`
	TrustedProxies  []netip.Prefix `env:"TRUSTED_PROXIES"`
	MetricsAddress  string         `env:"METRICS_ADDRESS"`
	LogLevel        slog.Level     `env:"LOG_LEVEL" envDefault:"info"`

	StormAlertsURL   string `env:"STORM_ALERTS_URL"`
	StormCyclonesURL string `env:"STORM_CYCLONES_URL"`
	SheltersURL      string `env:"SHELTERS_URL"`
	ClosuresURL      string `env:"CLOSURES_URL"`
	CamerasURL       string `env:"CAMERAS_URL"`
}

// Load reads Config and reports every missing variable at once.
func Load() (Config, error) {
	environment := env.ToMap(os.Environ())
	// env does not trim the items of a list.
	environment["TRUSTED_PROXIES"] = strings.ReplaceAll(environment["TRUSTED_PROXIES"], " ", "")
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes; the minimum is %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	// A mistake in either URL would otherwise first show during an SOS.
	return config, errors.Join(validateHTTPURL("PUBLIC_URL", config.PublicURL), validateHTTPURL("PUSH_WEBHOOK_URL", config.PushWebhookURL))
}

// The error omits value, which can hold a credential.
func validateHTTPURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must have the form http[s]://host[:port][/path]", name)
	}
	return nil
}

// LoadDatabase reads Database.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}
