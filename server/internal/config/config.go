// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"net/netip"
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

	StormAlertsURL   string `env:"STORM_ALERTS_URL"`
	StormCyclonesURL string `env:"STORM_CYCLONES_URL"`
	SheltersURL      string `env:"SHELTERS_URL"`
	ClosuresURL      string `env:"CLOSURES_URL"`
	CamerasURL       string `env:"CAMERAS_URL"`
}

// Load reads Config and reports every missing variable at once.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes; the minimum is %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, nil
}

// LoadDatabase reads Database.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}
