// Package task stores a circle's shared to-do list.
package task

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/textutil"
)

const (
	// ExpiryJob is the name under which DeleteExpired is scheduled.
	ExpiryJob = "task:delete-expired"

	doneRetentionPeriod = 30 * 24 * time.Hour
	maxTasksPerCircle   = 1000

	resourceName = "tasks"
)

// The refusals of Service.
var (
	ErrTaskNotFound = apperror.New(apperror.NotFound, "task_not_found", "That task has been deleted.")
	ErrTooManyTasks = apperror.New(apperror.Conflict, "too_many_tasks", "Your circle has 1,000 tasks. Delete some first.")
	ErrBlankTitle   = apperror.New(apperror.Invalid, "blank_title", "Describe the task.").WithField("title")
)

// Task is a row of tasks.
type Task struct {
	ID         uuid.UUID
	CircleID   uuid.UUID
	Title      string
	AssigneeID *uuid.UUID
	Due        *time.Time // A date, as midnight UTC.
	DoneAt     *time.Time
}

// Service reads and changes tasks. Every member of a circle may change all of its tasks.
type Service struct {
	store         store
	circles       *circle.Service
	notifications *notification.Service
	hub           *realtime.Hub
	clock         clockwork.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, circles *circle.Service, notifications *notification.Service, hub *realtime.Hub, clock clockwork.Clock) *Service {
	return &Service{store: store{db: db}, circles: circles, notifications: notifications, hub: hub, clock: clock}
}

// ListTasks returns the open tasks of viewerID's circle by due date, then the done ones, latest first.
func (s *Service) ListTasks(ctx context.Context, viewerID uuid.UUID) ([]Task, error) {
	return s.store.listTasksVisibleTo(ctx, viewerID)
}

// SaveTask creates a task or replaces its title, assignee and due date. Repeating it changes nothing.
func (s *Service) SaveTask(ctx context.Context, editorID uuid.UUID, task Task) error {
	if task.Title = textutil.CollapseSpaces(task.Title); task.Title == "" {
		return ErrBlankTitle.WithDetail("title has only white space")
	}
	return s.applyChange(ctx, editorID, func(ctx context.Context, family circle.Circle) error {
		if task.AssigneeID != nil && !family.HasMember(*task.AssigneeID) {
			return circle.ErrNotMember.WithField("assigneeId").WithDetail("assigneeId %s is not in the caller's circle", task.AssigneeID)
		}
		task.CircleID = family.ID
		stored, err := s.store.findTask(ctx, family.ID, task.ID)
		if err != nil {
			return err
		}
		if err := s.store.saveTask(ctx, task); err != nil {
			return err
		}
		if err := s.checkLimit(ctx, family.ID); err != nil {
			return err
		}
		if task.AssigneeID == nil || *task.AssigneeID == editorID || *task.AssigneeID == lo.FromPtr(stored.AssigneeID) || stored.DoneAt != nil {
			return nil
		}
		return s.notifications.Notify(ctx, buildAssignmentPush(task, editorID, family.GetDisplayName(editorID)))
	})
}

// SetDone completes or reopens a task of editorID's circle.
func (s *Service) SetDone(ctx context.Context, editorID, taskID uuid.UUID, isDone bool) error {
	return s.applyChange(ctx, editorID, func(ctx context.Context, family circle.Circle) error {
		return s.store.setDone(ctx, family.ID, taskID, isDone, s.clock.Now())
	})
}

// DeleteTask deletes a task, if editorID's circle has it.
func (s *Service) DeleteTask(ctx context.Context, editorID, taskID uuid.UUID) error {
	return s.applyChange(ctx, editorID, func(ctx context.Context, family circle.Circle) error {
		return s.store.deleteTask(ctx, family.ID, taskID)
	})
}

// DeleteExpired removes the tasks that were done more than doneRetentionPeriod ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.store.deleteDoneBefore(ctx, s.clock.Now().Add(-doneRetentionPeriod))
}

// applyChange runs edit under the circle's lock and makes the members refetch.
func (s *Service) applyChange(ctx context.Context, editorID uuid.UUID, edit func(context.Context, circle.Circle) error) error {
	return s.circles.RunWithLockedCircle(ctx, editorID, func(ctx context.Context, family circle.Circle) error {
		s.hub.PublishChange(ctx, resourceName, family.MemberIDs()...)
		return edit(ctx, family)
	})
}

// checkLimit runs after the write, which its refusal rolls back.
func (s *Service) checkLimit(ctx context.Context, circleID uuid.UUID) error {
	taskCount, err := s.store.countTasks(ctx, circleID)
	if taskCount > maxTasksPerCircle {
		return ErrTooManyTasks.WithDetail("a circle has %d tasks at most", maxTasksPerCircle)
	}
	return err
}

func buildAssignmentPush(task Task, editorID uuid.UUID, editorName string) notification.Request {
	push := notification.Request{
		UserID:           *task.AssigneeID,
		Title:            editorName + " gave you a task",
		Body:             task.Title,
		Data:             map[string]string{"type": "task_assignment", "taskId": task.ID.String(), "url": "porchlight://calendar?view=tasks"},
		MentionedUserIDs: []uuid.UUID{editorID},
	}
	if task.Due != nil {
		push.Body += " (due " + task.Due.Format("Mon, Jan 2") + ")"
	}
	return push
}
