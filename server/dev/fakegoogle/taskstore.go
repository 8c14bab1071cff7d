package fakegoogle

import (
	"cmp"
	"fmt"
	"time"
	"unicode/utf8"

	"google.golang.org/api/tasks/v1"
)

const (
	statusNeedsAction = "needsAction"
	statusCompleted   = "completed"

	maxTaskTitleLength = 1024
	maxTaskNotesLength = 8192
)

// findTask returns nil for an unknown id.
func (l *taskListState) findTask(id string) *tasks.Task {
	if index, ok := l.indexesByID[id]; ok {
		return l.tasks[index]
	}
	return nil
}

// saveTask validates task, takes ownership of it and stores it under its id.
func (l *taskListState) saveTask(task *tasks.Task, updated string) error {
	if err := normalizeTask(task, updated); err != nil {
		return err
	}
	if task.Id == "" {
		task.Id = newOpaqueID()
	}
	index, exists := l.indexesByID[task.Id]
	if !exists {
		index = len(l.tasks)
		l.indexesByID[task.Id] = index
		l.tasks = append(l.tasks, nil)
	}
	task.Kind, task.Etag, task.Updated = "tasks#task", formatEtag(generateVersion()), updated
	task.Position = fmt.Sprintf("%020d", index)
	task.SelfLink = "https://www.googleapis.com/tasks/v1/lists/" + l.list.Id + "/tasks/" + task.Id
	task.WebViewLink = "https://tasks.google.com/task/" + task.Id
	l.tasks[index] = task
	return nil
}

func normalizeTask(task *tasks.Task, updated string) error {
	if utf8.RuneCountInString(task.Title) > maxTaskTitleLength || utf8.RuneCountInString(task.Notes) > maxTaskNotesLength {
		return newInvalidError("Title exceeds %d or notes exceed %d characters.", maxTaskTitleLength, maxTaskNotesLength)
	}
	if task.Notes != "" && task.AssignmentInfo != nil && task.AssignmentInfo.SurfaceType == "DOCUMENT" {
		return newInvalidError("Tasks assigned from Google Docs cannot have notes.")
	}
	if task.Due != "" {
		due, err := time.Parse(time.RFC3339, task.Due)
		if err != nil {
			return newInvalidError("Invalid value for due: %q", task.Due)
		}
		// Only the UTC date is kept, so local midnight east of UTC lands on the day before.
		task.Due = formatTimestamp(due.Truncate(24 * time.Hour))
	}
	switch task.Status = cmp.Or(task.Status, statusNeedsAction); task.Status {
	case statusNeedsAction:
		task.Completed, task.Hidden = nil, false
	case statusCompleted:
		completed, err := time.Parse(time.RFC3339, *cmp.Or(task.Completed, &updated))
		if err != nil {
			return newInvalidError("Invalid value for completed: %v", err)
		}
		task.Completed = new(formatTimestamp(completed))
	default:
		return newInvalidError("Invalid value for status: %q", task.Status)
	}
	return nil
}

func (l *taskListState) listSubtasks(parentID string) []*tasks.Task {
	var subtasks []*tasks.Task
	for _, task := range l.tasks {
		if task.Parent == parentID && !task.Deleted {
			subtasks = append(subtasks, task)
		}
	}
	return subtasks
}

// saveWithCascade stores task, and passes its completion or deletion on to its subtasks.
func (l *taskListState) saveWithCascade(task *tasks.Task) error {
	if err := l.saveTask(task, formatTimestamp(time.Now())); err != nil {
		return err
	}
	for _, original := range l.listSubtasks(task.Id) {
		subtask := *original
		switch {
		case task.Deleted:
			subtask.Deleted = true
		case task.Status == statusCompleted && subtask.Status != statusCompleted:
			subtask.Status, subtask.Hidden = statusCompleted, task.Hidden
		default:
			continue
		}
		if err := l.saveWithCascade(&subtask); err != nil {
			return err
		}
	}
	return nil
}

func (l *taskListState) deleteTask(task tasks.Task) error {
	task.Deleted = true
	return l.saveWithCascade(&task)
}

// checkParent accepts an empty parentID, which means the top level.
func (l *taskListState) checkParent(parentID string) error {
	if parentID == "" {
		return nil
	}
	parent := l.findTask(parentID)
	if parent == nil || parent.Deleted || parent.Parent != "" || parent.AssignmentInfo != nil {
		return newInvalidError("Invalid value for parent: %q", parentID)
	}
	return nil
}
