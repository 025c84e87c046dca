// Package camera lists road cameras from an agency's feed and relays their images, so that the
// feed's addresses and key stay on the server.
package camera

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/sync/singleflight"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/ratelimit"
)

// RefreshJob names the scheduled job that reads the feed.
const RefreshJob = "feed:cameras"

const (
	refreshInterval = 15 * time.Minute
	maxFeedBytes    = 32 << 20
	maxListLength   = 100
	maxImageBytes   = 2 << 20
	imageTimeout    = 8 * time.Second // The app gives up after 10 s.
)

// The refusals of Service.
var (
	ErrNotFound         = apperror.New(apperror.NotFound, "camera_not_found", "That camera is no longer available.")
	ErrImageUnavailable = apperror.New(apperror.Unavailable, "camera_image_unavailable", "This camera isn't responding right now.")
)

var imageLimit = ratelimit.Limit{Name: "camera_image", MaxCount: 60, Window: time.Minute}

// Camera is a site with at least one view.
type Camera struct {
	ID    uuid.UUID
	Name  string
	Point geo.Point
	Views []View
}

// View is one direction of a camera. ImageURL can hold the feed's key and must not reach a client.
type View struct {
	Name     string
	ImageURL string
}

// Summary is the part of a Camera that clients may see.
type Summary struct {
	ID        uuid.UUID
	Name      string
	Point     geo.Point
	ViewNames []string
}

// Summarize leaves out the image URLs.
func (c Camera) Summarize() Summary {
	viewNames := lo.Map(c.Views, func(view View, index int) string {
		return lo.CoalesceOrEmpty(view.Name, fmt.Sprintf("View %d", index+1))
	})
	return Summary{ID: c.ID, Name: c.Name, Point: c.Point, ViewNames: viewNames}
}

// Snapshot is one version of the feed. Its address changes only when its content does.
type Snapshot struct {
	Cameras []Camera
}

// Service serves the cameras of the configured feed.
type Service struct {
	source    *feed.Source[[]Camera, *Snapshot]
	client    *feed.Client
	limiter   *ratelimit.Limiter
	logger    *slog.Logger
	downloads singleflight.Group
}

// NewService polls feedURL, which is empty if no feed is connected.
func NewService(ctx context.Context, registry *feed.Registry, feedURL string, limiter *ratelimit.Limiter, logger *slog.Logger) (*Service, error) {
	parsedURL, err := url.Parse(feedURL)
	if err != nil {
		// The parser's own error quotes the URL, key included.
		return nil, fmt.Errorf("parse CAMERAS_URL: %w", errors.Unwrap(err))
	}
	source, err := feed.Register(ctx, registry, feed.Definition[[]Camera, *Snapshot]{
		Name:     RefreshJob,
		URL:      feedURL,
		Interval: refreshInterval,
		Read: func(ctx context.Context, _ *Snapshot) ([]Camera, error) {
			body, err := registry.Client.Fetch(ctx, feedURL, maxFeedBytes)
			if err != nil {
				return nil, err
			}
			return ParseFeed(body, parsedURL)
		},
		BuildIndex: func(cameras []Camera) *Snapshot { return &Snapshot{Cameras: cameras} },
	})
	return &Service{source: source, client: registry.Client, limiter: limiter, logger: logger}, err
}

// GetSnapshot returns the feed's last good data, which the caller must not modify.
func (s *Service) GetSnapshot() (*Snapshot, feed.Status) {
	return s.source.Get()
}

// ListCameras returns the cameras within bounds that are nearest to its center.
func (s *Service) ListCameras(bounds geo.Bounds) ([]Summary, feed.Status) {
	snapshot, status := s.GetSnapshot()
	cameras := lo.Filter(snapshot.Cameras, func(camera Camera, _ int) bool { return bounds.Contains(camera.Point) })
	center := bounds.ComputeCenter()
	slices.SortFunc(cameras, func(first, second Camera) int {
		return cmp.Compare(geo.ComputeDistanceM(center, first.Point), geo.ComputeDistanceM(center, second.Point))
	})
	return lo.Map(cameras[:min(len(cameras), maxListLength)], func(camera Camera, _ int) Summary { return camera.Summarize() }), status
}

// FetchImage downloads the current image of a view. Simultaneous viewers share one download.
func (s *Service) FetchImage(ctx context.Context, userID, cameraID uuid.UUID, viewIndex int) (image []byte, contentType string, err error) {
	snapshot, _ := s.GetSnapshot()
	camera, _ := lo.Find(snapshot.Cameras, func(camera Camera) bool { return camera.ID == cameraID })
	if viewIndex >= len(camera.Views) {
		return nil, "", ErrNotFound.WithDetail("the feed has no camera %s with viewIndex %d", cameraID, viewIndex)
	}
	if err := s.limiter.CountAttempt(ctx, imageLimit.ForSubject(userID.String())); err != nil {
		return nil, "", err
	}
	imageURL := camera.Views[viewIndex].ImageURL
	body, err, _ := s.downloads.Do(imageURL, func() (any, error) {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), imageTimeout)
		defer cancel()
		return s.client.Fetch(ctx, imageURL, maxImageBytes)
	})
	if err != nil {
		s.logger.InfoContext(ctx, "download camera image", "cameraId", cameraID, "error", err)
		return nil, "", ErrImageUnavailable.WithDetail("the download for camera %s failed; the cause is in the server log", cameraID)
	}
	image = body.([]byte)
	// An agency's error page can quote the request, key included.
	if contentType = http.DetectContentType(image); !strings.HasPrefix(contentType, "image/") {
		return nil, "", ErrImageUnavailable.WithDetail("camera %s returned %s instead of an image", cameraID, contentType)
	}
	return image, contentType, nil
}
