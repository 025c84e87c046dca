package task

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

func (s store) listTasksVisibleTo(ctx context.Context, viewerID uuid.UUID) (tasks []Task, err error) {
	err = s.db.WithContext(ctx).Where("circle_id = (SELECT circle_id FROM memberships WHERE user_id = ?)", viewerID).
		Order("done_at DESC NULLS FIRST, due NULLS LAST, creation_order").Find(&tasks).Error
	return tasks, err
}

// findTask returns the zero Task unless the circle has it.
func (s store) findTask(ctx context.Context, circleID, taskID uuid.UUID) (task Task, err error) {
	err = s.db.WithContext(ctx).Find(&task, "circle_id = ? AND id = ?", circleID, taskID).Error
	return task, err
}

func (s store) countTasks(ctx context.Context, circleID uuid.UUID) (taskCount int64, err error) {
	err = s.db.WithContext(ctx).Model(&Task{}).Where("circle_id = ?", circleID).Count(&taskCount).Error
	return taskCount, err
}

func (s store) saveTask(ctx context.Context, task Task) error {
	return requireAffectedRow(task.ID, s.db.WithContext(ctx).Exec(`
		INSERT INTO tasks (id, circle_id, title, assignee_id, due) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (id) DO UPDATE SET title = excluded.title, assignee_id = excluded.assignee_id, due = excluded.due
		WHERE tasks.circle_id = excluded.circle_id`, task.ID, task.CircleID, task.Title, task.AssigneeID, task.Due))
}

func (s store) setDone(ctx context.Context, circleID, taskID uuid.UUID, isDone bool, now time.Time) error {
	return requireAffectedRow(taskID, s.db.WithContext(ctx).Exec(
		"UPDATE tasks SET done_at = CASE WHEN ? THEN coalesce(done_at, ?) END WHERE circle_id = ? AND id = ?", isDone, now, circleID, taskID))
}

func (s store) deleteTask(ctx context.Context, circleID, taskID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&Task{}, "circle_id = ? AND id = ?", circleID, taskID).Error
}

func (s store) deleteDoneBefore(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Delete(&Task{}, "done_at < ?", cutoff).Error
}

func requireAffectedRow(taskID uuid.UUID, result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrTaskNotFound.WithDetail("id %s is not a task of the caller's circle", taskID)
	}
	return result.Error
}
