package httpapi

import (
	"bytes"
	"context"
	_ "embed"
	"errors"
	"html/template"
	"net/http"
	"net/url"

	"github.com/labstack/echo/v4"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/sos"
)

//go:embed sos_live_page.html.tmpl
var livePageSource string

var livePageTemplate = template.Must(template.New("live").Parse(livePageSource))

// The URL is the credential, so the page loads nothing, is not cached and sends no referrer.
var livePageHeaders = map[string]string{
	echo.HeaderContentSecurityPolicy: "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
	echo.HeaderReferrerPolicy:        "no-referrer",
	echo.HeaderCacheControl:          "no-store",
	"X-Robots-Tag":                   "noindex",
}

// livePage has no Event when the token is unknown.
type livePage struct {
	Event              *sos.Event
	IsResponding       bool
	PositionAgeMinutes int
}

func (h *SOSHandler) GetSosLivePage(ctx context.Context, request api.GetSosLivePageRequestObject) (api.GetSosLivePageResponseObject, error) {
	event, recipient, err := h.SOS.GetLinkedEvent(ctx, request.Token)
	if errors.Is(err, sos.ErrEventNotFound) {
		return nil, renderLivePage(getEchoContext(ctx), http.StatusNotFound, livePage{})
	}
	if err != nil {
		return nil, err
	}
	page := livePage{Event: &event, IsResponding: event.IsResponding(recipient)}
	if event.Position != nil {
		page.PositionAgeMinutes = int(h.Clock.Since(event.Position.At).Minutes())
	}
	return nil, renderLivePage(getEchoContext(ctx), http.StatusOK, page)
}

func (h *SOSHandler) AcknowledgeSosLivePage(ctx context.Context, request api.AcknowledgeSosLivePageRequestObject) (api.AcknowledgeSosLivePageResponseObject, error) {
	if err := h.SOS.AcknowledgeLinkedEvent(ctx, request.Token); err != nil && !errors.Is(err, sos.ErrEventNotFound) {
		return nil, err
	}
	// A relative reference also works when PUBLIC_URL has a path.
	return nil, getEchoContext(ctx).Redirect(http.StatusSeeOther, "./"+url.PathEscape(request.Token))
}

func renderLivePage(c echo.Context, status int, page livePage) error {
	var document bytes.Buffer
	if err := livePageTemplate.Execute(&document, page); err != nil {
		return err
	}
	for name, value := range livePageHeaders {
		c.Response().Header().Set(name, value)
	}
	return c.HTMLBlob(status, document.Bytes())
}
