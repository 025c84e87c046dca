// Package contracttest checks properties that every operation of the OpenAPI contract must have.
// A new operation or client frame fails TestEveryOperationHasAnExample until examples_test.go lists it.
package contracttest

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
)

// operation is an HTTP operation, or a client frame if method is empty.
type operation struct {
	method, path string
	isPublic     bool
	isUpload     bool
	parameters   openapi3.Parameters
	bodySchema   *openapi3.SchemaRef // Of a JSON body or a frame's data; may be nil.
}

// getResource returns the first segment of the path.
func (o operation) getResource() string {
	resource, _, _ := strings.Cut(strings.TrimPrefix(o.path, "/"), "/")
	return resource
}

// operations is keyed by operationId or frame type.
var operations = listOperations(lo.Must(api.LoadContract()))

func listOperations(contract *openapi3.T) map[string]operation {
	result := map[string]operation{}
	for path, item := range contract.Paths.Map() {
		for method, definition := range item.Operations() {
			content := lo.FromPtr(lo.FromPtr(definition.RequestBody).Value).Content
			result[definition.OperationID] = operation{
				method:     method,
				path:       path,
				isPublic:   len(lo.FromPtrOr(definition.Security, contract.Security)) == 0,
				isUpload:   content["multipart/form-data"] != nil,
				parameters: slices.Concat(item.Parameters, definition.Parameters),
				bodySchema: lo.FromPtr(content["application/json"]).Schema,
			}
		}
	}
	for _, frame := range contract.Components.Schemas["ClientFrame"].Value.OneOf {
		frameType := frame.Value.Properties["type"].Value.Enum[0].(string)
		result[frameType] = operation{bodySchema: frame.Value.Properties["data"]}
	}
	return result
}

// field is a value within a JSON body. An array's item has the key "0", and the body has no keys.
type field struct {
	keys   []string
	schema *openapi3.Schema
}

// listFields returns the value that reference describes and every value nested in it.
func listFields(reference *openapi3.SchemaRef, keys ...string) []field {
	if reference == nil {
		return nil
	}
	schema, keys := reference.Value, slices.Clip(keys)
	fields := append([]field{{keys, schema}}, listFields(schema.Items, append(keys, "0")...)...)
	for _, part := range slices.Concat(schema.AllOf, schema.OneOf, schema.AnyOf) {
		fields = append(fields, listFields(part, keys...)...)
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		fields = append(fields, listFields(schema.Properties[name], append(keys, name)...)...)
	}
	return fields
}

func TestEveryOperationHasAnExample(t *testing.T) {
	exampleIDs := lo.Map(allExamples, func(item example, _ int) string { return item.operationID })

	missingIDs, unknownIDs := lo.Difference(lo.Keys(operations), exampleIDs)

	require.Empty(t, missingIDs)
	require.Empty(t, unknownIDs)
}

func TestOnlyTheExpectedOperationsArePublic(t *testing.T) {
	actual := lo.Keys(lo.PickBy(operations, func(_ string, item operation) bool { return item.isPublic }))

	require.ElementsMatch(t, []string{
		"getHealth", "signUp", "logIn", "requestOneTimeCode", "verifyOneTimeCode", "checkOneTimeCode", "deleteUnconfirmedAccount",
		"getSosLivePage", "acknowledgeSosLivePage", "receiveDoorbellRing",
	}, actual)
}

func TestEveryRequestStringAndArrayHasALimit(t *testing.T) {
	for operationID, item := range operations {
		fields := listFields(item.bodySchema)
		for _, parameter := range item.parameters {
			fields = append(fields, listFields(parameter.Value.Schema, parameter.Value.Name)...)
		}
		for _, field := range fields {
			assert.True(t, hasSizeLimit(field.schema), "%s: %s has no size limit", operationID, strings.Join(field.keys, "."))
		}
	}
}

func hasSizeLimit(schema *openapi3.Schema) bool {
	switch {
	case schema.Type.Is(openapi3.TypeString):
		return schema.MaxLength != nil || len(schema.Enum) > 0 || slices.Contains([]string{"uuid", "date", "date-time"}, schema.Format)
	case schema.Type.Is(openapi3.TypeArray):
		return schema.MaxItems != nil
	default:
		return schema.AdditionalProperties.Schema == nil || schema.MaxProps != nil
	}
}
