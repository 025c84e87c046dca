package contracttest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
)

// The values are JSON text, so that they can hold what no Go value encodes to.
var (
	valuesOfEachType = []string{`null`, `true`, `0.5`, `"text"`, `[]`, `[null]`, `{}`}
	extremeNumbers   = []string{
		`0`, `-1`, `1e-320`, `1e308`, `-1e308`, `1e999`, `2147483648`, `9223372036854775807`, `-9223372036854775808`, `"NaN"`, `"Inf"`,
	}
	extremeStringsByFormat = map[string][]string{
		"uuid": {strconv.Quote(uuid.Nil.String()), strconv.Quote(uuid.Max.String())},
		"date": {`"0000-01-01"`, `"0001-01-01"`, `"9999-12-31"`, `"2026-02-31"`},
		"date-time": {
			`"0000-01-01T00:00:00+23:59"`, `"0001-01-01T00:00:00Z"`, `"1800-01-01T00:00:00Z"`, `"9999-12-31T23:59:59-23:59"`,
			`"2026-02-31T00:00:00Z"`, `"2026-06-10T15:59:60Z"`, `"2026-06-11T16:00:00+24:00"`,
		},
	}
	extremeStrings = []string{`""`, `" "`, `"a\u0000b"`, `"a\u0000b@example.com"`, "\"a\xffb\"", `"\ud800"`, `"%_\\'\"&|!:*(?"`, `"../a"`}
)

func listExtremeValues(schema *openapi3.Schema) []string {
	values := slices.Clone(valuesOfEachType)
	if schema.Type.Is(openapi3.TypeString) {
		values = slices.Concat(values, extremeStrings, extremeStringsByFormat[schema.Format])
	}
	if schema.Type.Is(openapi3.TypeNumber) || schema.Type.Is(openapi3.TypeInteger) {
		values = append(values, extremeNumbers...)
	}
	for _, bound := range lo.Compact([]*float64{schema.Min, schema.Max}) {
		values = append(values, strconv.FormatFloat(*bound, 'f', -1, 64))
	}
	if schema.MaxLength != nil {
		values = append(values, `"`+strings.Repeat("𝐀", int(*schema.MaxLength))+`"`)
	}
	return values
}

// listVariants returns copies of valid that each have one extreme parameter or body field.
func listVariants(valid request) (variants []request) {
	operation := operations[valid.operationID]
	for _, parameter := range operation.parameters {
		for _, value := range listExtremeValues(parameter.Value.Schema.Value) {
			text := strings.ReplaceAll(strings.Trim(value, `"`), `\u0000`, "\x00")
			variants = append(variants, request{valid.operationID, lo.Assign(valid.parameters, url.Values{parameter.Value.Name: {text}}), valid.body})
		}
	}
	fields := listFields(operation.bodySchema)
	if valid.operationID == "uploadPings" {
		// The request's schema accepts any item, so that one invalid ping does not fail its batch.
		fields = append(fields, listFields(lo.Must(api.LoadContract()).Components.Schemas["Ping"], "pings", "0")...)
	}
	for _, field := range fields {
		for _, value := range listExtremeValues(field.schema) {
			variants = append(variants, request{valid.operationID, valid.parameters, string(replaceValue([]byte(valid.body), field.keys, value))})
		}
	}
	if valid.body != "" {
		variants = append(variants, request{valid.operationID, valid.parameters, ""}, request{valid.operationID, valid.parameters, valid.body[1:]})
	}
	return variants
}

// replaceValue sets the value at keys, and creates the objects and arrays that document lacks.
func replaceValue(document json.RawMessage, keys []string, value string) json.RawMessage {
	if len(keys) == 0 {
		return json.RawMessage(value)
	}
	if keys[0] == "0" {
		var items []json.RawMessage
		_ = json.Unmarshal(document, &items) // Fails for a missing array.
		return lo.Must(json.Marshal(append([]json.RawMessage{replaceValue(lo.FirstOrEmpty(items), keys[1:], value)}, lo.Drop(items, 1)...)))
	}
	properties := map[string]json.RawMessage{}
	_ = json.Unmarshal(document, &properties) // Fails for a missing object.
	properties[keys[0]] = replaceValue(properties[keys[0]], keys[1:], value)
	return lo.Must(json.Marshal(properties))
}

// sendVariant reports whether the server accepted variant.
func (f *fixture) sendVariant(variant request) bool {
	// An exhausted rate limit would hide the remaining variants.
	for _, key := range f.Redis.Keys() {
		if strings.HasPrefix(key, "ratelimit:") {
			f.Redis.Del(key)
		}
	}
	status := f.sendRequest(f.subject, variant).Status
	assert.Less(f.t, status, http.StatusInternalServerError, "%.400q", fmt.Sprint(variant))
	return status < http.StatusMultipleChoices
}

func (f *fixture) executeSQL(statement string, arguments ...any) {
	require.NoError(f.t, f.App.DB.WithContext(f.t.Context()).Exec(statement, arguments...).Error)
}

func TestNoExtremeValueInAReadOrRemovalGives5xx(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.populate()

	for _, item := range slices.Concat(readExamples, removalExamples, signOutExamples) {
		for _, variant := range listVariants(f.buildRequest(f.subject, item)) {
			f.sendVariant(variant)
		}
	}

	f.subject.Get("/me").RequireSuccess()
}

func TestNoExtremeValueInAWriteGives5xxThenOrOnReading(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.populate()
	passwordHash := []byte(f.queryStrings("SELECT encode(password_hash, 'escape') FROM users WHERE id = ?", f.subject.ID)[0])
	undoVariant := func(item example) {
		f.executeSQL("UPDATE users SET password_hash = ? WHERE id = ? AND password_hash <> ?", passwordHash, f.subject.ID, passwordHash)
		if item.idempotencyTable != "" {
			f.executeSQL("DELETE FROM " + item.idempotencyTable)
		}
	}

	for _, item := range writeExamples {
		undoVariant(item)
		for _, variant := range listVariants(f.buildRequest(f.subject, item)) {
			if f.sendVariant(variant) {
				f.assertResourceIsReadable(variant)
				undoVariant(item)
			}
		}
		f.sendExample(f.subject, item)
	}

	for _, jobName := range f.queryStrings("SELECT name FROM job_schedules") {
		f.RunJob(jobName)
	}
	f.subject.Get("/me").RequireSuccess()
}

// assertResourceIsReadable sends the reads that return what write has stored.
func (f *fixture) assertResourceIsReadable(write request) {
	resource, isListed := map[string]string{"uploadPings": "circle", "message:send": "threads", "message:read": "threads"}[write.operationID]
	if !isListed {
		resource = operations[write.operationID].getResource()
	}
	for _, read := range readExamples {
		if operations[read.operationID].getResource() == resource {
			assert.Less(f.t, f.sendExample(f.subject, read).Status, http.StatusInternalServerError, "%s after %.400q", read.operationID, fmt.Sprint(write))
		}
	}
}
