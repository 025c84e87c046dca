package httpapi

import (
	"io"
	"mime/multipart"
)

// findMultipartFile advances body to the part called fieldName.
func findMultipartFile(body *multipart.Reader, fieldName string) (io.Reader, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return nil, errInvalidRequest.WithDetail("find the multipart field %q: %v", fieldName, err)
		}
		if part.FormName() == fieldName {
			return part, nil
		}
	}
}
