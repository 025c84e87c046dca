package task_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/task"
	"porchlight.app/server/internal/testserver"
)

type object = testserver.JSON

// family is a circle without a plan.
type family struct {
	*testserver.Server
	parent, teen *testserver.User
}

func startFamily(t *testing.T) family {
	server := testserver.Start(t)
	f := family{Server: server, parent: server.CreateUser("Dana"), teen: server.CreateUser("Maya")}
	testserver.CreateCircle(f.parent, f.teen)
	return f
}

func (f family) createTask(draft object) (path string) {
	path = "/tasks/" + uuid.NewString()
	f.parent.Put(path, draft).RequireSuccess()
	return path
}

func (f family) setDone(path string, isDone bool) {
	f.teen.Put(path+"/done", object{"done": isDone}).RequireSuccess()
}

func listTasks(viewer *testserver.User) []api.Task {
	return testserver.Decode[api.TaskList](viewer.Get("/tasks")).Tasks
}

func listTitles(viewer *testserver.User) []string {
	return lo.Map(listTasks(viewer), func(item api.Task, _ int) string { return item.Title })
}

func TestEachChangeShowsLiveToTheCircle(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	socket := f.teen.OpenSocket()

	path := f.createTask(object{"title": "Dishes"})
	f.setDone(path, true)
	f.parent.Delete(path).RequireSuccess()

	for range 3 {
		require.Equal(t, object{"resource": "tasks"}, testserver.ReadFrame[object](socket, "resource:changed"))
	}
	require.Empty(t, listTasks(f.teen))
}

func TestDueDateIsTheSameInEveryZone(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.parent.Patch("/me", object{"timeZone": "Pacific/Kiritimati"}).RequireSuccess()
	f.teen.Patch("/me", object{"timeZone": "Pacific/Honolulu"}).RequireSuccess()

	f.createTask(object{"title": "Dishes", "due": "2026-06-12"})

	require.Contains(t, string(f.parent.Get("/tasks").Body), `"due":"2026-06-12"`)
	require.Contains(t, string(f.teen.Get("/tasks").Body), `"due":"2026-06-12"`)
}

func TestRepeatedCreationYieldsOneTaskAndOnePush(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	draft := object{"title": "Dishes", "assigneeId": f.teen.ID, "due": "2026-06-12"}

	f.parent.Put(f.createTask(draft), draft).RequireSuccess()

	require.Len(t, listTasks(f.teen), 1)
	pushes := f.ListPushes(f.teen, "task_assignment")
	require.Len(t, pushes, 1)
	require.Equal(t, "Dana gave you a task", pushes[0].Title)
	require.Equal(t, "Dishes (due Fri, Jun 12)", pushes[0].Body)
}

func TestReassignmentNotifiesOnlyTheNewAssignee(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	path := f.createTask(object{"title": "Dishes", "assigneeId": f.parent.ID})

	f.parent.Put(path, object{"title": "Dishes", "assigneeId": f.teen.ID}).RequireSuccess()

	require.Len(t, f.ListPushes(f.teen, "task_assignment"), 1)
	require.Empty(t, f.ListPushes(f.parent, "task_assignment"))
}

func TestEditKeepsATaskDone(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	path := f.createTask(object{"title": "Dishes"})
	f.setDone(path, true)

	f.parent.Put(path, object{"title": "Wash the dishes"}).RequireSuccess()

	require.True(t, listTasks(f.parent)[0].Done)
}

func TestDoneTaskCanBeReopened(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	path := f.createTask(object{"title": "Dishes"})
	f.setDone(path, true)

	f.setDone(path, false)

	require.False(t, listTasks(f.parent)[0].Done)
}

func TestOpenTasksComeFirstByDueDate(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.setDone(f.createTask(object{"title": "Done", "due": "2026-06-01"}), true)
	f.createTask(object{"title": "Undated"})
	f.createTask(object{"title": "Later", "due": "2026-06-20"})
	f.createTask(object{"title": "Sooner", "due": "2026-06-11"})

	require.Equal(t, []string{"Sooner", "Later", "Undated", "Done"}, listTitles(f.teen))
}

func TestInvalidTaskIsRefused(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	path := "/tasks/" + uuid.NewString()

	f.parent.Put(path, object{"title": "\u00a0"}).RequireError(http.StatusBadRequest, "blank_title")
	f.parent.Put(path, object{"title": strings.Repeat("a", 201)}).RequireError(http.StatusBadRequest, "invalid_request")
	f.parent.Put(path, object{"title": "Dishes", "due": "2026-02-30"}).RequireError(http.StatusBadRequest, "invalid_request")
	f.parent.Put(path, object{"title": "Dishes", "assigneeId": f.CreateUser("Alex").ID}).RequireError(http.StatusNotFound, "not_circle_member")
}

func TestTaskOverTheCircleLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	require.NoError(t, f.App.DB.WithContext(t.Context()).Exec(
		"INSERT INTO tasks (id, circle_id, title) SELECT gen_random_uuid(), id, 'Dishes' FROM circles, generate_series(1, 999)").Error)
	f.createTask(object{"title": "Dishes"})

	f.parent.Put("/tasks/"+uuid.NewString(), object{"title": "Dishes"}).RequireError(http.StatusConflict, "too_many_tasks")
}

func TestAnotherCircleCanNeitherReadNorChangeATask(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	path := f.createTask(object{"title": "Dishes"})
	outsider := f.CreateUser("Alex")
	testserver.CreateCircle(outsider)

	outsider.Put(path, object{"title": "Laundry"}).RequireError(http.StatusNotFound, "task_not_found")
	outsider.Put(path+"/done", object{"done": true}).RequireError(http.StatusNotFound, "task_not_found")
	outsider.Delete(path).RequireSuccess()

	require.Empty(t, listTasks(outsider))
	require.Equal(t, []string{"Dishes"}, listTitles(f.parent))
}

func TestDeletedAccountLeavesItsTasksUnassigned(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.createTask(object{"title": "Dishes", "assigneeId": f.teen.ID})

	f.teen.DeleteAccount()

	require.Nil(t, listTasks(f.parent)[0].AssigneeID)
}

func TestExpiryDeletesTasksDoneOver30DaysAgo(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.createTask(object{"title": "Open", "due": "2025-01-01"})
	f.setDone(f.createTask(object{"title": "Recent"}), true)
	f.createTask(object{"title": "Old"})
	require.NoError(t, f.App.DB.WithContext(t.Context()).Exec("UPDATE tasks SET done_at = '2026-05-10' WHERE title = 'Old'").Error)

	f.RunJob(task.ExpiryJob)

	require.Equal(t, []string{"Open", "Recent"}, listTitles(f.parent))
}
