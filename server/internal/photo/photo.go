// Package photo turns an uploaded image into upright JPEGs without metadata. Only pixels are
// copied, so the GPS position that a camera embeds never reaches another user.
package photo

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"io"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // imaging registers the other decoders.
	"golang.org/x/sync/semaphore"

	"porchlight.app/server/internal/apperror"
)

const (
	maxByteCount  = 15 << 20
	maxPixelCount = 50 << 20 // Admits the 8160 × 6144 pixels of a "50 MP" sensor.
	jpegQuality   = 85
	// A photo at maxPixelCount takes up to 400 MB while it is processed.
	maxConcurrentDecodeCount = 2
)

// The refusals of Reencode.
var (
	ErrTooLarge   = apperror.New(apperror.TooLarge, "photo_too_large", "That photo is too large. Photos can be up to 15 MB and 50 megapixels.")
	ErrUnreadable = apperror.New(apperror.Unprocessable, "photo_unreadable", "We couldn't read that photo. Use a JPEG, PNG, WebP or GIF image.")
)

var (
	supportedFormats = []string{"jpeg", "png", "webp", "gif"}
	decodeSemaphore  = semaphore.NewWeighted(maxConcurrentDecodeCount)
)

// Size describes one output of Reencode. A smaller source is never enlarged.
type Size struct {
	MaxSidePx int
	IsSquare  bool // Crops around the center.
}

// Photo is an encoded image.
type Photo struct {
	JPEG     []byte
	WidthPx  int
	HeightPx int
}

// Reencode decodes source once and returns one Photo per element of sizes.
func Reencode(ctx context.Context, source io.Reader, sizes ...Size) ([]Photo, error) {
	content, err := io.ReadAll(io.LimitReader(source, maxByteCount+1))
	if err != nil {
		return nil, err
	}
	if err := validateHeader(content); err != nil {
		return nil, err
	}
	if err := decodeSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer decodeSemaphore.Release(1)

	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, ErrUnreadable.WithDetail("decode image: %v", err)
	}
	photos := make([]Photo, len(sizes))
	for index, size := range sizes {
		if photos[index], err = encodeJPEG(resizeImage(decoded, size)); err != nil {
			return nil, err
		}
	}
	return photos, nil
}

// validateHeader runs before decoding, since a small file can declare billions of pixels.
func validateHeader(content []byte) error {
	if len(content) > maxByteCount {
		return ErrTooLarge.WithDetail("the file exceeds %d bytes", maxByteCount)
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	switch {
	case err != nil:
		return ErrUnreadable.WithDetail("decode image header: %v", err)
	case !slices.Contains(supportedFormats, format):
		return ErrUnreadable.WithDetail("format %q is not one of %v", format, supportedFormats)
	case header.Width == 0 || header.Height == 0:
		return ErrUnreadable.WithDetail("the image has %d × %d pixels", header.Width, header.Height)
	case header.Width*header.Height > maxPixelCount:
		return ErrTooLarge.WithDetail("the image has %d × %d pixels; the maximum is %d", header.Width, header.Height, maxPixelCount)
	}
	return nil
}

func resizeImage(source image.Image, size Size) image.Image {
	if !size.IsSquare {
		return imaging.Fit(source, size.MaxSidePx, size.MaxSidePx, imaging.CatmullRom)
	}
	sidePx := min(size.MaxSidePx, source.Bounds().Dx(), source.Bounds().Dy())
	return imaging.Fill(source, sidePx, sidePx, imaging.Center, imaging.CatmullRom)
}

// JPEG has no alpha channel, and its encoder would turn transparent pixels black.
func encodeJPEG(source image.Image) (Photo, error) {
	bounds := source.Bounds()
	opaque := image.NewRGBA(bounds)
	draw.Draw(opaque, bounds, image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(opaque, bounds, source, bounds.Min, draw.Over)

	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, opaque, &jpeg.Options{Quality: jpegQuality})
	return Photo{JPEG: encoded.Bytes(), WidthPx: bounds.Dx(), HeightPx: bounds.Dy()}, err
}
