package httpapi

import (
	"context"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/task"
)

// TaskHandler serves /tasks.
type TaskHandler struct {
	Tasks *task.Service
}

func (h *TaskHandler) ListTasks(ctx context.Context, _ api.ListTasksRequestObject) (api.ListTasksResponseObject, error) {
	tasks, err := h.Tasks.ListTasks(ctx, getUserID(ctx))
	return api.ListTasks200JSONResponse{Tasks: convertSlice(tasks, toTask)}, err
}

func (h *TaskHandler) SaveTask(ctx context.Context, request api.SaveTaskRequestObject) (api.SaveTaskResponseObject, error) {
	return api.SaveTask204Response{}, h.Tasks.SaveTask(ctx, getUserID(ctx), task.Task{
		ID:         request.ID,
		Title:      request.Body.Title,
		AssigneeID: request.Body.AssigneeID,
		Due:        fromOptionalDate(request.Body.Due),
	})
}

func (h *TaskHandler) SetTaskDone(ctx context.Context, request api.SetTaskDoneRequestObject) (api.SetTaskDoneResponseObject, error) {
	return api.SetTaskDone204Response{}, h.Tasks.SetDone(ctx, getUserID(ctx), request.ID, request.Body.Done)
}

func (h *TaskHandler) DeleteTask(ctx context.Context, request api.DeleteTaskRequestObject) (api.DeleteTaskResponseObject, error) {
	return api.DeleteTask204Response{}, h.Tasks.DeleteTask(ctx, getUserID(ctx), request.ID)
}

func toTask(source task.Task) api.Task {
	return api.Task{
		ID:         source.ID,
		CircleID:   source.CircleID,
		Title:      source.Title,
		AssigneeID: source.AssigneeID,
		Due:        toOptionalDate(source.Due),
		Done:       source.DoneAt != nil,
	}
}
