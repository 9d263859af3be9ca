// Package admin serves the admin console at /admin.
//
// # Adding a page
//
// A page is one Go file and its templates; tickets.go is a short example. Give [Console] a method
// that the feature's mount file calls, and in it:
//
//   - call addSection with the navigation entry, its queue and its audit actions;
//   - add handlers to the returned router, which admits signed-in admins only and checks CSRF tokens;
//   - respond with renderPage, whose content a template reads as .Data.Content;
//   - make each change inside runAction, which writes the audit entry in the same transaction.
//
// Templates use the classes of package webpage, the classes in static/console.css,
// the partials in templates/partials and the functions in format.go.
package admin
