package remoteitem

import (
	"strings"

	"google.golang.org/api/tasks/v1"

	"daybraid/server/internal/google"
	"daybraid/server/internal/openapi"
)

const (
	taskPageSize   = 100
	taskListFields = "nextPageToken," +
		"items(id,etag,title,notes,due,status,completed,deleted,parent,assignmentInfo,webViewLink,updated)"
)

// The values of a task's status.
const (
	TaskStatusOpen      = "needsAction"
	TaskStatusCompleted = "completed"
)

// BuildTaskListCall lists every task of source with the fields that ConvertTask reads. By default,
// Google omits deleted and assigned tasks, and those completed in its own apps.
func BuildTaskListCall(client *google.Client, source google.Source) *tasks.TasksListCall {
	return client.Tasks.Tasks.List(source.RemoteID).
		ShowCompleted(true).ShowHidden(true).ShowDeleted(true).ShowAssigned(true).
		MaxResults(taskPageSize).Fields(taskListFields)
}

// ConvertTask returns the API's form of a task that is not deleted.
func ConvertTask(task *tasks.Task, stored StoredMetadata) openapi.RemoteTask {
	text, mirrored := ParseTag(task.Notes)
	metadata := stored.resolve(task.Id, mirrored)
	// The due date is a plain date in the form of a timestamp, so no zone conversion applies.
	due, _, _ := strings.Cut(task.Due, "T")
	converted := openapi.RemoteTask{
		RemoteID:       task.Id,
		Etag:           task.Etag,
		Title:          task.Title,
		Notes:          text,
		Due:            due,
		Completed:      task.Status == TaskStatusCompleted,
		ParentRemoteID: task.Parent,
		IsAssigned:     task.AssignmentInfo != nil,
		WebURL:         task.WebViewLink,
		GroupID:        metadata.GroupID,
		Priority:       metadata.Priority,
		UpdatedAt:      task.Updated,
	}
	if converted.Completed && task.Completed != nil {
		converted.CompletedAt = *task.Completed
	}
	return converted
}
