package testserver

import (
	"encoding/json"
	"maps"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
)

// ListThreads returns the user's thread list.
func (u *User) ListThreads() []api.ThreadSummary {
	u.t.Helper()
	return Decode[api.ListThreads200JSONResponse](u.Get("/threads")).Threads
}

// GetThread returns the thread with title, which is the circle's or a member's name.
func (u *User) GetThread(title string) api.ThreadSummary {
	u.t.Helper()
	thread, ok := lo.Find(u.ListThreads(), func(thread api.ThreadSummary) bool { return thread.Title == title })
	require.True(u.t, ok, "no thread has the title %q", title)
	return thread
}

// SendText sends body and returns the stored message.
func (u *User) SendText(threadID uuid.UUID, body string) api.Message {
	u.t.Helper()
	return u.SendMessage(threadID, JSON{"body": body})
}

// SendMessage sends a draft with fields and returns the stored message.
func (u *User) SendMessage(threadID uuid.UUID, fields JSON) api.Message {
	u.t.Helper()
	return sendDraft[api.Message](u, threadID, fields, "message:send")
}

// SendRefusedMessage sends a draft with fields and returns the refusal.
func (u *User) SendRefusedMessage(threadID uuid.UUID, fields JSON) api.FrameError {
	u.t.Helper()
	return sendDraft[api.FrameError](u, threadID, fields, "error")
}

func sendDraft[T any](user *User, threadID uuid.UUID, fields JSON, expectedFrameType string) T {
	user.t.Helper()
	draft := JSON{"id": uuid.New(), "threadId": threadID, "kind": "text", "body": ""}
	maps.Copy(draft, fields)
	socket := user.OpenSocket()
	defer socket.Close()
	socket.SendFrame("message:send", draft)
	frames := socket.DrainFrames(expectedFrameType)
	require.NotEmpty(user.t, frames, "the draft caused no frame of type %q", expectedFrameType)
	var data T
	require.NoError(user.t, json.Unmarshal(frames[len(frames)-1].Data, &data))
	return data
}
