package webpage

// Page is the input of one response. Templates read their own values from .Data.
type Page struct {
	// Title is the document title, without the product name.
	Title string
	// Description and ImageURL fill the link preview. ImageURL is server-relative
	// and must be public; the default is the product's preview image.
	Description string
	ImageURL    string
	// IsNoIndex asks search engines not to list the page.
	IsNoIndex bool
	// IsWide selects the wide column, for tables and dashboards.
	IsWide bool
	// Stylesheets and Scripts name files in the renderer's static directory.
	Stylesheets []string
	Scripts     []string
	// Sources adds Content-Security-Policy sources by directive, for example
	// {"media-src": {"'self'", "blob:"}}. It must never hold user input.
	Sources map[string][]string
	Data    any
}

// layoutData is the dot of every template.
type layoutData struct {
	Page
	BaseURL string
	Path    string
}
