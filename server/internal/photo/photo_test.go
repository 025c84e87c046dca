package photo_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/photo"
)

// An APP1 segment with orientation 6 (rotate 90° clockwise), followed by 8 bytes of text.
const exifSegment = "\xff\xe1\x00\x2aExif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00" + "GPS 38.9"

func encodeImage(t testing.TB, widthPx, heightPx int, fill color.Color, format imaging.Format) []byte {
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, imaging.New(widthPx, heightPx, fill), format))
	return encoded.Bytes()
}

func encodeJPEGWithEXIF(t testing.TB, widthPx, heightPx int) []byte {
	content := encodeImage(t, widthPx, heightPx, color.Black, imaging.JPEG)
	return slices.Insert(content, 2, []byte(exifSegment)...)
}

func reencodePhoto(t testing.TB, content []byte, size photo.Size) photo.Photo {
	photos, err := photo.Reencode(t.Context(), bytes.NewReader(content), size)
	require.NoError(t, err)
	return photos[0]
}

func TestReencodeResizesWithoutEnlarging(t *testing.T) {
	expectedDimensions := map[photo.Size]image.Point{
		{MaxSidePx: 100}:                  {100, 50},
		{MaxSidePx: 1000}:                 {400, 200},
		{MaxSidePx: 100, IsSquare: true}:  {100, 100},
		{MaxSidePx: 1000, IsSquare: true}: {200, 200},
	}
	for size, expected := range expectedDimensions {
		actual := reencodePhoto(t, encodeImage(t, 400, 200, color.Black, imaging.PNG), size)

		require.Equal(t, expected, image.Pt(actual.WidthPx, actual.HeightPx), "%+v", size)
	}
}

func TestReencodeAppliesTheEXIFOrientation(t *testing.T) {
	actual := reencodePhoto(t, encodeJPEGWithEXIF(t, 40, 20), photo.Size{MaxSidePx: 100})

	require.Equal(t, image.Pt(20, 40), image.Pt(actual.WidthPx, actual.HeightPx))
}

func TestReencodeDropsMetadata(t *testing.T) {
	actual := reencodePhoto(t, encodeJPEGWithEXIF(t, 40, 20), photo.Size{MaxSidePx: 100})

	require.NotContains(t, string(actual.JPEG), "GPS 38.9")
}

func TestReencodeMakesTransparentPixelsWhite(t *testing.T) {
	actual := reencodePhoto(t, encodeImage(t, 8, 8, color.Transparent, imaging.PNG), photo.Size{MaxSidePx: 8})

	decoded, err := jpeg.Decode(bytes.NewReader(actual.JPEG))
	require.NoError(t, err)
	require.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(decoded.At(4, 4)))
}

func TestReencodeRefusesInvalidInput(t *testing.T) {
	cases := map[string]struct {
		content       []byte
		expectedError error
	}{
		"empty file":     {nil, photo.ErrUnreadable},
		"text":           {[]byte("not an image"), photo.ErrUnreadable},
		"TIFF":           {encodeImage(t, 8, 8, color.Black, imaging.TIFF), photo.ErrUnreadable},
		"truncated PNG":  {encodeImage(t, 64, 64, color.Black, imaging.PNG)[:50], photo.ErrUnreadable},
		"zero pixels":    {[]byte("GIF89a\x00\x00\x00\x00\x00\x00\x00"), photo.ErrUnreadable},
		"4 gigapixels":   {[]byte("GIF89a\xff\xff\xff\xff\x00\x00\x00"), photo.ErrTooLarge},
		"15 MB + 1 byte": {make([]byte, 15<<20+1), photo.ErrTooLarge},
	}
	for name, testCase := range cases {
		_, err := photo.Reencode(t.Context(), bytes.NewReader(testCase.content), photo.Size{MaxSidePx: 8})

		require.ErrorIs(t, err, testCase.expectedError, name)
	}
}

func FuzzReencodeReturnsAPhotoOrARefusal(f *testing.F) {
	f.Add(encodeJPEGWithEXIF(f, 8, 4))
	f.Add(encodeImage(f, 8, 4, color.Black, imaging.PNG))
	f.Add(encodeImage(f, 8, 4, color.Black, imaging.GIF))
	f.Fuzz(func(t *testing.T, content []byte) {
		if _, err := photo.Reencode(t.Context(), bytes.NewReader(content), photo.Size{MaxSidePx: 4}); err != nil {
			require.IsType(t, &apperror.Error{}, err)
		}
	})
}
