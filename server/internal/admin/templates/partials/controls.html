{{/* Takes the page. */}}
{{define "csrf"}}<input type="hidden" name="csrf" value="{{.Data.Session.CSRFToken}}" />{{end}}

{{/* Takes newTextArea. */}}
{{define "textarea"}}
<label class="field">
  <span>{{.Label}}</span>
  <textarea name="{{.Name}}" dir="auto" {{if .Error}}aria-invalid="true" aria-describedby="{{.Name}}-error" autofocus{{end}}>{{.Value}}</textarea>
</label>
{{with .Error}}<p class="field-error" id="{{$.Name}}-error" role="alert">{{.}}</p>{{end}}
{{end}}

{{/* Takes a list. */}}
{{define "pager"}}
{{if or .FirstURL .NextURL}}
<nav class="cluster" aria-label="Pages">
  {{with .FirstURL}}<a class="button is-outline is-small" href="{{.}}">First page</a>{{end}}
  {{with .NextURL}}<a class="button is-outline is-small" href="{{.}}">Next page{{template "icon" "chevron-right"}}</a>{{end}}
</nav>
{{end}}
{{end}}

{{/* Takes a list. */}}
{{define "search"}}
<form class="search" role="search">
  <input type="hidden" name="filter" value="{{.Filter}}" />
  {{template "icon" "magnify"}}
  <input type="search" name="search" value="{{.Search}}" aria-label="Search" placeholder="Search" maxlength="200" />
  <button class="button is-text is-small">Search</button>
</form>
{{end}}

{{define "no-results"}}
<section class="card">
  <div class="empty-state">
    <span class="icon-badge">{{template "icon" "magnify"}}</span>
    <h2>Nothing matches</h2>
    <p>{{.}}</p>
  </div>
</section>
{{end}}

{{define "empty-queue"}}
<section class="card">
  <div class="empty-state">
    <span class="icon-badge">{{template "icon" "check"}}</span>
    <h2>All caught up</h2>
    <p>{{.}}</p>
  </div>
</section>
{{end}}

{{/* Takes newTextArea. */}}
{{define "suspension-fields"}}
<p class="secondary">They are signed out, and their profile and content are hidden until you restore them. They see the reason when they next sign in.</p>
{{template "textarea" .}}
{{end}}
