{{define "navigation"}}
<nav class="cluster portal-nav" aria-label="Developers">
  <a class="button is-text is-small" href="/developers/guide">Guide</a>
  {{if .Data.Session.IsSignedIn}}
  <a class="button is-text is-small" href="/developers/games">Games</a>
  <form method="post" action="/developers/sign-out">{{template "csrf" .}}<button class="button is-text is-small">Sign out</button></form>
  {{else}}
  <a class="button is-text is-small" href="/developers">Sign in</a>
  {{end}}
</nav>
{{end}}

{{/* Takes the page. */}}
{{define "csrf"}}<input type="hidden" name="csrf" value="{{.Data.Session.CSRFToken}}" />{{end}}

{{/* The next three take newField. */}}
{{define "error"}}{{with .Error}}<p class="field-error" id="{{$.Name}}-error" role="alert">{{.}}</p>{{end}}{{end}}

{{define "text-field"}}
<div>
  <label class="field">
    <span>{{.Label}}</span>
    {{if eq .Name "description"}}
    <textarea name="{{.Name}}" dir="auto" required {{if .Error}}aria-invalid="true" aria-describedby="{{.Name}}-error"{{end}}>{{.Value}}</textarea>
    {{else}}
    <input name="{{.Name}}" value="{{.Value}}" required {{if .Error}}aria-invalid="true" aria-describedby="{{.Name}}-error"{{end}}
      {{if eq .Name "email"}}inputmode="email" autocomplete="email" autocapitalize="none"
      {{else if eq .Name "url"}}inputmode="url" autocapitalize="none" placeholder="https://"
      {{else if eq .Name "code"}}inputmode="numeric" autocomplete="one-time-code" autofocus{{end}} />
    {{end}}
  </label>
  {{template "error" .}}
</div>
{{end}}

{{define "number-field"}}
<div>
  <label class="field">
    <span>{{.Label}}</span>
    <input name="{{.Name}}" value="{{.Value}}" inputmode="numeric" required {{if .Error}}aria-invalid="true" aria-describedby="{{.Name}}-error"{{end}} />
  </label>
  {{template "error" .}}
</div>
{{end}}

{{/* The next two take a model.Game. */}}
{{define "status"}}
{{if eq .Status "approved"}}<span class="tag tone-success">{{template "icon" "check"}}Live</span>
{{else if eq .Status "submitted"}}<span class="tag tone-warning">{{template "icon" "clock-outline"}}In review</span>
{{else if eq .Status "removed"}}<span class="tag tone-danger">{{template "icon" "close"}}Not listed</span>{{end}}
{{end}}

{{define "removal-reason"}}
{{with .RemovalReason}}<p class="notice tone-danger">{{template "icon" "alert-circle-outline"}}<span class="multiline"><strong>From our reviewer:</strong> {{.}}</span></p>{{end}}
{{end}}
