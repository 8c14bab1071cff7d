package live_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/testserver"
	"daybraid/server/internal/openapi"
)

const (
	workEmail     = "work@example.com"
	personalEmail = "personal@example.com"
	groupID       = "11111111-1111-4111-8111-111111111111"
)

var (
	titleChange   = map[string]any{"title": "Pay rent"}
	groupsChanged = openapi.LiveMessage{Type: openapi.LiveMessageTypeGroupsChanged}
)

func newTaskListChanged(api *testserver.Server, email, accountID string) openapi.LiveMessage {
	return openapi.LiveMessage{
		Type:      openapi.LiveMessageTypeSourcesChanged,
		AccountID: accountID,
		SourceIds: []string{api.GetTaskListSourceID(email, accountID)},
	}
}

func saveGroup(client *testserver.Client, name string) {
	group := openapi.Group{ID: groupID, Name: name, Color: "#336699", UpdatedAt: time.Now()}
	testserver.Decode[openapi.GroupList](client.SendJSON(http.MethodPut, "/groups", openapi.SaveGroupsRequest{Groups: []openapi.Group{group}}))
}

// editWorkAccount returns once the edit has reached another phone, and so every local recipient.
func editWorkAccount(api *testserver.Server, editor *testserver.Client, changes map[string]any) {
	recipient, accountID := api.SignIn(workEmail)
	socket := api.OpenSocket(recipient)
	editor.CreateTask(workEmail, accountID, changes)
	socket.Receive()
}

// assertNoMessage edits the personal account, which socket's session must hold, and expects that
// edit's message to be the first.
func assertNoMessage(t *testing.T, api *testserver.Server, socket *testserver.Socket) {
	t.Helper()
	editor, accountID := api.SignIn(personalEmail)
	editor.CreateTask(personalEmail, accountID, titleChange)
	assert.Equal(t, newTaskListChanged(api, personalEmail, accountID), socket.Receive())
}

func TestOperationReachesAnotherPhoneOfTheAccount(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	editor, accountID := api.SignIn(workEmail)
	socket := api.SignInAndOpenSocket(workEmail)

	editor.CreateTask(workEmail, accountID, titleChange)

	assert.Equal(t, newTaskListChanged(api, workEmail, accountID), socket.Receive())
}

func TestOperationReachesAPhoneOnAnotherReplica(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	editor, accountID := api.SignIn(workEmail)
	socket := api.StartReplica(testserver.Options{}).SignInAndOpenSocket(workEmail)

	editor.CreateTask(workEmail, accountID, titleChange)

	assert.Equal(t, newTaskListChanged(api, workEmail, accountID), socket.Receive())
}

func TestImportReachesAnotherPhoneOfTheAccount(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	editor, accountID := api.SignIn(workEmail)
	socket := api.SignInAndOpenSocket(workEmail)
	sourceID := testserver.GetCalendarSourceID(workEmail, accountID)

	editor.SendJSON(http.MethodPost, "/imports", testserver.NewImportRequest(accountID, sourceID))

	assert.Equal(t, []string{sourceID}, socket.Receive().SourceIds)
}

func TestAccountConnectedAfterTheSocketOpenedIsReported(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	editor, accountID := api.SignIn(workEmail)
	recipient, _ := api.SignIn(personalEmail)
	socket := api.OpenSocket(recipient)
	recipient.Connect(workEmail)

	editor.CreateTask(workEmail, accountID, titleChange)

	assert.Equal(t, accountID, socket.Receive().AccountID)
}

func TestPhoneIsNotToldOfItsOwnOperation(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	editor, _ := api.SignIn(workEmail)
	editor.Connect(personalEmail)
	socket := api.OpenSocket(editor)

	editWorkAccount(api, editor, titleChange)

	assertNoMessage(t, api, socket)
}

func TestSocketGetsNothingForAnAccountThatItsSessionDoesNotHold(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	editor, _ := api.SignIn(workEmail)
	socket := api.SignInAndOpenSocket(personalEmail)

	editWorkAccount(api, editor, map[string]any{"title": "Pay rent", "groupId": groupID})

	assertNoMessage(t, api, socket)
}

func TestSocketGetsNothingForAnAccountDisconnectedThroughAnotherReplica(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	replica := api.StartReplica(testserver.Options{})
	editor, accountID := api.SignIn(workEmail)
	client, _ := replica.SignIn(workEmail)
	client.Connect(personalEmail)
	socket := api.OpenSocket(client)

	require.Equal(t, http.StatusNoContent, client.SendJSON(http.MethodDelete, "/accounts/"+accountID, nil).Status)
	editWorkAccount(api, editor, titleChange)

	assertNoMessage(t, api, socket)
}

func TestSocketGetsNothingForARevokedAccountThatAnotherPhoneReconnected(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	client.Connect(personalEmail)
	socket := api.OpenSocket(client)
	client.RevokeAndSync(workEmail, accountID)
	editor, _ := api.SignIn(workEmail)

	editWorkAccount(api, editor, titleChange)

	assertNoMessage(t, api, socket)
}

func TestSocketGetsNothingForTheGroupsOfARevokedAccount(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	client, accountID := api.SignIn(workEmail)
	client.Connect(personalEmail)
	socket := api.OpenSocket(client)
	client.RevokeAndSync(workEmail, accountID)
	editor, _ := api.SignIn(workEmail)

	editWorkAccount(api, editor, map[string]any{"title": "Pay rent", "groupId": groupID})

	assertNoMessage(t, api, socket)
}

func TestGroupRenameReachesAPhoneThatSeesTheGroup(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	creator, _ := api.SignIn(workEmail)
	saveGroup(creator, "Launch")
	editWorkAccount(api, creator, map[string]any{"title": "Pay rent", "groupId": groupID})
	editor, _ := api.SignIn(workEmail)
	socket := api.OpenSocket(creator)

	saveGroup(editor, "Relaunch")

	assert.Equal(t, groupsChanged, socket.Receive())
}

func TestAssigningAGroupReportsItToTheAccountsOtherPhone(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	editor, accountID := api.SignIn(workEmail)
	socket := api.SignInAndOpenSocket(workEmail)

	editor.CreateTask(workEmail, accountID, map[string]any{"title": "Pay rent", "groupId": groupID})

	assert.Contains(t, []openapi.LiveMessage{socket.Receive(), socket.Receive()}, groupsChanged)
}

func TestSavingAnotherUsersGroupIDReachesNoPhone(t *testing.T) {
	t.Parallel()
	api := testserver.Start(t)
	creator, _ := api.SignIn(personalEmail)
	saveGroup(creator, "Garden")
	socket := api.OpenSocket(creator)
	otherUser, _ := api.SignIn(workEmail)

	saveGroup(otherUser, "Launch")

	assertNoMessage(t, api, socket)
}
