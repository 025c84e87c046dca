package testserver

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"net/textproto"
	"testing"

	"github.com/stretchr/testify/require"
)

// CreateJPEG returns a black image.
func CreateJPEG(t testing.TB, widthPx, heightPx int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, widthPx, heightPx)), nil))
	return encoded.Bytes()
}

// UploadPhoto sends content in the multipart field "photo", with the headers that a phone sends.
func (c *Client) UploadPhoto(method, path string, content []byte) Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition("photo", "photo.jpg")},
		"Content-Type":        {"image/jpeg"},
	})
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.Send(method, path, http.Header{"Content-Type": {form.FormDataContentType()}}, body.Bytes())
}
