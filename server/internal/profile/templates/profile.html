{{define "navigation"}}
<a class="button is-outline is-small" href="highbeam:/{{.Path}}">Open in the app</a>
{{end}}

{{define "content"}}
{{with .Data}}
<header class="profile-header">
  {{template "avatar" newAvatar .Driver.ID .Driver.DisplayName .Driver.PhotoURL "is-large"}}
  <div class="profile-identity">
    {{template "identity" .}}
    {{if .Driver.IsVerified}}
    <p><span class="tag tone-primary">{{template "icon" "check-decagram"}} Licence verified</span></p>
    {{end}}
  </div>
</header>
{{template "qualifications" .}}
{{template "work-history" .}}
{{end}}
<aside class="hero-card stack">
  <h2>Hiring drivers?</h2>
  <p>Connect and talk in the Highbeam app. Contact details and licence numbers stay private.</p>
</aside>
{{end}}
