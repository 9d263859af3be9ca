package webpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"path"
	"strings"

	"github.com/gofiber/fiber/v3"
)

//go:embed templates static
var sharedFiles embed.FS

var sharedRenderer = NewRenderer(sharedFiles, nil)

// Renderer holds the pages and static assets of one package.
type Renderer struct {
	templatesByName map[string]*template.Template
	assets          assetSet
}

// NewRenderer parses files, which holds templates/<name>.html and, optionally,
// templates/partials/*.html and static/*. It panics on an invalid template, so
// assign its result to a package-level variable.
func NewRenderer(files fs.FS, funcs template.FuncMap) *Renderer {
	renderer := &Renderer{templatesByName: map[string]*template.Template{}, assets: loadAssets(files)}
	partialPaths := listFiles(files, "templates/partials/*.html")

	for _, pagePath := range listFiles(files, "templates/*.html") {
		layout := template.New("layout.html").Option("missingkey=error").Funcs(template.FuncMap{
			"getAssetURL":       renderer.assets.getURL,
			"getSharedAssetURL": sharedAssets.getURL,
			"getIconPath":       getIconPath,
			"newAvatar":         newAvatar,
			"splitAddress":      splitAddress,
		}).Funcs(funcs)
		template.Must(layout.ParseFS(sharedFiles, "templates/partials/*.html"))
		template.Must(layout.ParseFS(files, append(partialPaths, pagePath)...))
		renderer.templatesByName[strings.TrimSuffix(path.Base(pagePath), ".html")] = layout
	}
	return renderer
}

// Render responds with templates/<name>.html. It writes nothing if the template fails.
func (r *Renderer) Render(c fiber.Ctx, status int, name string, page Page) error {
	layout, isDefined := r.templatesByName[name]
	if !isDefined {
		return fmt.Errorf("page template %q is not defined", name)
	}
	var body bytes.Buffer
	if err := layout.Execute(&body, layoutData{Page: page, BaseURL: c.BaseURL(), Path: c.Path()}); err != nil {
		return fmt.Errorf("render page %q: %w", name, err)
	}
	setPageHeaders(c, page)
	return c.Status(status).Send(body.Bytes())
}

func listFiles(files fs.FS, pattern string) []string {
	paths, err := fs.Glob(files, pattern)
	if err != nil {
		panic(fmt.Errorf("list %s: %w", pattern, err))
	}
	return paths
}
