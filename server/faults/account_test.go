//go:build faults

package faults

import (
	"bytes"
	"image"
	"image/png"
	"io"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"highbeam/server/internal/apitest"
	"highbeam/server/internal/auth"
	"highbeam/server/internal/model"
)

const licenceNumber = "OKAFO855120AM9XZ"

var httpClient = &http.Client{Timeout: 30 * time.Second}

// account is an API client whose requests can fail without failing the test. Its zero value is anonymous.
type account struct {
	id     uuid.UUID
	email  string
	token  string
	pageID string
}

func (a account) send(url, method, contentType string, content []byte) (*apitest.Response, error) {
	request, err := http.NewRequest(method, url, bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	request.Header = http.Header{"Authorization": {"Bearer " + a.token}, "Content-Type": {contentType}}
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return &apitest.Response{Status: response.StatusCode, Header: response.Header, Body: body}, err
}

func (a account) sendJSON(url, method string, body apitest.Object) (*apitest.Response, error) {
	content, err := json.Marshal(body)
	if err != nil {
		return nil, err
	}
	if method == http.MethodGet {
		content = nil
	}
	return a.send(url, method, "application/json", content)
}

func (a account) get(t *testing.T, url string) *apitest.Response {
	t.Helper()
	response, err := a.sendJSON(url, http.MethodGet, nil)
	require.NoError(t, err)
	return response
}

func (a account) post(t *testing.T, url string, body apitest.Object) *apitest.Response {
	t.Helper()
	response, err := a.sendJSON(url, http.MethodPost, body)
	require.NoError(t, err)
	return response
}

func (a account) uploadAvatar(t *testing.T, n *node) *apitest.Response {
	t.Helper()
	var content bytes.Buffer
	form := multipart.NewWriter(&content)
	require.NoError(t, form.WriteField("purpose", "avatar"))
	file, err := form.CreateFormFile("file", "avatar.png")
	require.NoError(t, err)
	require.NoError(t, png.Encode(file, image.NewGray(image.Rect(0, 0, 64, 64))))
	require.NoError(t, form.Close())
	response, err := a.send(n.url+"/media", http.MethodPost, form.FormDataContentType(), content.Bytes())
	require.NoError(t, err)
	return response
}

func generateEmail() string {
	return uuid.NewString() + "@example.com"
}

func getDate(dayCount int) model.Date {
	return model.GetDate(time.Now()).AddDays(dayCount)
}

// signUp creates and onboards an account on the first node, with the code that the SMTP server received.
func (c *cluster) signUp(t *testing.T, role model.Role) account {
	t.Helper()
	url, created := c.nodes[0].url, account{email: generateEmail()}
	created.post(t, url+"/auth/code", apitest.Object{"email": created.email, "role": role}).RequireOK(t)
	verification := apitest.Object{"email": created.email, "code": c.smtp.getCode(t, created.email)}
	session := apitest.Decode[auth.SignInResponse](t, created.post(t, url+"/auth/verify", verification))
	created.id, created.token = session.User.ID, session.Token

	details := apitest.Object{"displayName": "Test " + role, "cityId": apitest.Leeds, "hasAcceptedTerms": true}
	if role == model.RoleDriver {
		details["licence"] = apitest.Object{"classes": []string{"GB:CE"}, "number": licenceNumber, "expiry": getDate(400)}
	} else {
		details["companyName"], details["category"] = "Pennine Freight", "logistics"
	}
	created.post(t, url+"/onboarding/"+string(role), details).RequireOK(t)
	if role == model.RoleEmployer {
		created.pageID = c.postgres.queryColumn(t, "SELECT id FROM business_pages WHERE owner_id = '"+created.id.String()+"'")[0]
	}
	return created
}

func (a account) buildJobRequest(jobID string) apitest.Object {
	return apitest.Object{
		"id": jobID, "pageId": a.pageID, "title": "Class 1 night trunker", "cityId": apitest.Leeds, "status": "open",
		"jobType": "full_time", "vehicleType": "articulated_truck", "description": "Depot to depot, trailer swaps only.",
		"payMin": 1750, "currency": "GBP", "payPeriod": "hour", "closingDate": getDate(20),
	}
}

// createApplication posts a job, applies to it and accepts the connection request that the application sends.
func (c *cluster) createApplication(t *testing.T, employer, driver account) (jobID string) {
	t.Helper()
	url, jobID := c.nodes[0].url, model.NewID().String()
	employer.post(t, url+"/jobs", employer.buildJobRequest(jobID)).RequireOK(t)
	driver.post(t, url+"/jobs/"+jobID+"/applications", apitest.Object{"note": "I can start on Monday."}).RequireOK(t)
	employer.post(t, url+"/connections/"+driver.id.String()+"/accept", nil).RequireOK(t)
	return jobID
}
