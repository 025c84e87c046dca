package httpapi

import (
	"encoding/json"
	"errors"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"porchlight.app/server/api"
)

// clientFrame is a decoded frame of any type.
type clientFrame map[string]any

// decodeClientFrame also returns a frame that it refuses, so that the refusal can name its ID.
func decodeClientFrame(payload []byte) (clientFrame, error) {
	var frame clientFrame
	if err := json.Unmarshal(payload, &frame); err != nil {
		return nil, errInvalidRequest.WithDetail("the frame is not a JSON object: %v", err)
	}
	return frame, frame.validate()
}

func (f clientFrame) getType() string {
	frameType, _ := f["type"].(string)
	return frameType
}

func (f clientFrame) getDataID() string {
	data, _ := f["data"].(map[string]any)
	id, _ := data["id"].(string)
	return id
}

// The schema is selected by type first, because the error of a oneOf names no field.
func (f clientFrame) validate() error {
	contract, err := api.LoadContract()
	if err != nil {
		return err
	}
	for _, variant := range contract.Components.Schemas["ClientFrame"].Value.OneOf {
		if !slices.Contains(variant.Value.Properties["type"].Value.Enum, any(f.getType())) {
			continue
		}
		err := variant.Value.VisitJSON(map[string]any(f), openapi3.VisitAsRequest())
		if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
			return describeSchemaError(strings.Join(schemaError.JSONPointer(), "."), schemaError)
		}
		return err
	}
	return errInvalidRequest.WithDetail("no ClientFrame has the type %.60q", f.getType())
}
