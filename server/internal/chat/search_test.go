package chat_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/testserver"
)

func TestSearchMatchesWordPrefixesAsText(t *testing.T) {
	f := startFamily(t)
	for _, body := range []string{"Meet at the Café", "100% done", "it's <b>bold</b>", "pizza🍕", "مرحبا بكم", "明天见"} {
		f.dana.SendText(f.threadID, body)
	}

	for text, expectedBodies := range map[string][]string{
		"CAFE":      {"Meet at the Café"},
		"caf mee":   {"Meet at the Café"},
		"afe":       {},
		"cafe done": {},
		"100%":      {"100% done"},
		"%":         {},
		"it’s <b>":  {"it's <b>bold</b>"},
		`' | !x:*\`: {},
		"🍕":         {"pizza🍕"},
		"مرح":       {"مرحبا بكم"},
		"天见":        {"明天见"},
		"a\x00":     {"Meet at the Café"},
	} {
		require.Equal(t, expectedBodies, listBodies(searchMessages(f.maya, text)), text)
	}
}

func TestSearchFindsAPlaceByItsAddress(t *testing.T) {
	f := startFamily(t)
	place := testserver.JSON{"name": "Stead Park", "address": "1625 P St NW", "lat": 38.91, "lng": -77.04}
	f.dana.SendMessage(f.threadID, testserver.JSON{"kind": "place", "payload": testserver.JSON{"place": place}})

	require.Equal(t, "Stead Park", searchMessages(f.maya, "1625")[0].Payload.Place.Name)
}

func TestSearchFindsAPhotoByItsCaption(t *testing.T) {
	f := startFamily(t)
	sendPhoto(f, testserver.CreateJPEG(t, 40, 30))

	require.EqualValues(t, "photo", searchMessages(f.maya, "beach")[0].Kind)
}

func TestSearchOmitsADeletedMessage(t *testing.T) {
	f := startFamily(t)
	message := f.dana.SendText(f.threadID, "secret")

	f.dana.Delete("/messages/" + message.ID.String()).RequireSuccess()

	require.Empty(t, searchMessages(f.maya, "secret"))
}

func TestSearchReachesBeyondTheRecentMessages(t *testing.T) {
	f := startFamily(t)
	f.dana.SendText(f.threadID, "the wifi password")
	insertMessages(t, f, 2500, 1)

	require.Equal(t, []string{"the wifi password"}, listBodies(searchMessages(f.maya, "wifi")))
}
