// Package webpage renders server-side HTML pages in the shared layout.
// Package publicweb is a complete example.
//
// # Templates
//
// A page, templates/<name>.html, defines "content". It can also define "navigation"
// (beside the logo) and "hero" (full width, above the content); a file in
// templates/partials can define them for every page of its package. The dot is
// the [Page], plus .Path and .BaseURL. Every template can use:
//
//	{{template "icon" "check"}}        a name in icons.json
//	{{template "avatar" newAvatar .ID .Name .PhotoURL "is-large" "is-square"}}
//	{{getAssetURL "chart.svg"}}        a file in the package's static directory
//
// The Content-Security-Policy blocks inline scripts and styles, including style attributes.
//
// # CSS classes
//
//	Layout   stack, row, grow, cluster, spread, grid, narrow
//	Text     prose, secondary, caption, multiline, visually-hidden
//	Content  card, hero-card, icon-badge, empty-state, ul.list, dl.details,
//	         dl.stats > div > dt + dd, table-scroll > table
//	Status   tag, notice; with tone-primary, -success, -warning, -info or -danger
//	Buttons  button; with is-outline, is-text, is-danger or is-small
//	Tabs     nav.tabs > a[aria-current]
//	Forms    label.field > span + (input, select or textarea), followed by
//	         field-hint or field-error (set aria-invalid="true"); label.checkbox
package webpage
