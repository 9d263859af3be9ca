{{define "navigation"}}
{{if .Data.Navigation}}
<button class="button is-outline is-small console-menu" popovertarget="console-nav">Menu</button>
<nav class="console-nav" id="console-nav" aria-label="Console" popover>
  {{range .Data.Navigation}}
  <a href="{{.GetURL}}" {{if .IsCurrent}}aria-current="page"{{end}}>
    {{template "icon" .Icon}}<span class="grow">{{.Label}}</span>
    {{if .WaitingCount}}<span class="count">{{formatCount .WaitingCount}}<span class="visually-hidden"> waiting</span></span>{{end}}
  </a>
  {{end}}
</nav>
<form class="console-account" method="post" action="/admin/sign-out">
  {{template "csrf" .}}
  {{template "avatar" newAvatar .Data.Admin.ID .Data.Admin.DisplayName "" "is-small"}}
  <span class="grow">{{.Data.Admin.DisplayName}}</span>
  <button class="button is-text is-small" aria-label="Sign out" title="Sign out">{{template "icon" "logout"}}</button>
</form>
{{else}}
<span class="tag">Admin console</span>
{{end}}
{{end}}

{{define "hero"}}
{{with .Data.Session.Notice}}
<div class="container console-notice"><p class="notice tone-success" role="status">{{template "icon" "check-circle"}}{{.}}</p></div>
{{end}}
{{with index .Data.Errors "page"}}
<div class="container console-notice"><p class="notice tone-danger" role="alert">{{template "icon" "alert-circle-outline"}}{{.}}</p></div>
{{end}}
{{end}}
