package webpage

import "github.com/gofiber/fiber/v3"

// Message is a page that explains why there is no content. Icon is a name in icons.json.
type Message struct {
	Icon  string
	Title string
	Text  string
}

var messagesByStatus = map[int]Message{
	fiber.StatusForbidden:       {"lock-outline", "You can't open this page", "Your account doesn't have access to it, or you've been signed out."},
	fiber.StatusNotFound:        {"sign-direction", "We can't find that page", "The link may be mistyped, or its owner may have turned it off."},
	fiber.StatusTooManyRequests: {"clock-outline", "Too many requests", "Wait a minute, then try again."},
}

var (
	clientErrorMessage = Message{"alert-circle-outline", "That didn't work", "Go back, check what you entered and try again."}
	serverErrorMessage = Message{"alert-circle-outline", "Something went wrong", "The problem is on our side. Reload the page in a moment."}
)

// RenderMessage responds with message as a page that search engines do not list.
func RenderMessage(c fiber.Ctx, status int, message Message) error {
	return sharedRenderer.Render(c, status, "message", Page{Title: message.Title, IsNoIndex: true, Data: message})
}

// RenderError responds with the standard page for an HTTP error status.
func RenderError(c fiber.Ctx, status int) error {
	if message, isDefined := messagesByStatus[status]; isDefined {
		return RenderMessage(c, status, message)
	}
	if status < fiber.StatusInternalServerError {
		return RenderMessage(c, status, clientErrorMessage)
	}
	return RenderMessage(c, status, serverErrorMessage)
}

// HandleErrors is middleware that turns the errors of later routes, and unmatched
// paths, into error pages for a client that prefers HTML to JSON.
func HandleErrors(c fiber.Ctx) error {
	err := c.Next()
	if err == nil || c.Accepts(fiber.MIMEApplicationJSON, fiber.MIMETextHTML) != fiber.MIMETextHTML {
		return err
	}
	// The app's ErrorHandler logs err and sets the status; the page replaces its body.
	if err := c.App().ErrorHandler(c, err); err != nil {
		return err
	}
	return RenderError(c, c.Response().StatusCode())
}
