{{define "content"}}
{{$content := .Data.Content}}{{$user := $content.User}}
<header class="page-heading">
  <a class="back-link" href="/admin/users">{{template "icon" "chevron-left"}}Users</a>
  <div class="row">{{template "avatar" newAvatar $user.ID (getName $user) (getThumbnailURL $user.PhotoID)}}<h1 class="grow">{{getName $user}}</h1></div>
</header>

<div class="columns">
  <div class="stack">
    <section class="card stack"><h3>Account</h3>{{template "account-details" $user}}</section>
    {{range $content.Licences}}
    <section class="card stack">
      <div class="cluster spread"><h3>Licence</h3><a class="button is-text is-small" href="/admin/licences/{{.UserID}}">Open licence</a></div>
      <dl class="details">
        <dt>Status</dt><dd>{{template "licence-status" .}}</dd>
        <dt>Classes</dt><dd>{{formatClasses .LicenceClasses}}</dd>
        <dt>Expires</dt><dd>{{formatDate .LicenceExpiry}}</dd>
      </dl>
    </section>
    {{end}}
    {{range $content.Pages}}
    <section class="card stack">
      <div class="row">
        {{template "avatar" newAvatar .ID .Name (getThumbnailURL .LogoID) "is-square"}}
        <div class="grow"><h3>{{.Name}}</h3><p class="secondary">{{formatEnum .Category}} · {{formatCity .CityID}}</p></div>
      </div>
      {{with .Description}}<p class="multiline" dir="auto">{{.}}</p>{{end}}
      {{with .Website}}<a href="{{.}}" target="_blank" rel="noopener noreferrer">{{template "address" .}}</a>{{end}}
      <form class="cluster spread" method="post" action="/admin/businesses/{{.ID}}/{{if .VerifiedAt}}unverify{{else}}verify{{end}}">
        {{template "csrf" $}}
        {{if .VerifiedAt}}
        <span class="tag tone-success">{{template "icon" "check-decagram"}}Verified business</span>
        <button class="button is-outline is-small">Remove badge</button>
        {{else}}
        <span class="tag">Not verified</span>
        <button class="button is-small">Verify business</button>
        {{end}}
      </form>
    </section>
    {{end}}
  </div>

  <div class="stack">
    <section class="card stack">
      <h3>Access</h3>
      {{if $user.SuspendedAt}}
      <p class="notice tone-danger"><span><strong>Suspended on {{formatDay $user.SuspendedAt}}.</strong> {{$user.SuspensionReason}}</span></p>
      <form class="stack" method="post" action="/admin/users/{{$user.ID}}/restore">
        {{template "csrf" .}}
        <button class="button">Restore account</button>
      </form>
      {{else}}
      <p class="secondary">This account can sign in and use Highbeam.</p>
      <details class="confirmation" {{if .Data.Errors}}open{{end}}>
        <summary class="button is-danger">Suspend account…</summary>
        <form class="stack" method="post" action="/admin/users/{{$user.ID}}/suspend">
          {{template "csrf" .}}
          {{template "suspension-fields" newTextArea .Data "reason" "Reason (up to 300 characters)" $content.Form.Reason}}
          <button class="button is-danger">Suspend {{getName $user}}</button>
        </form>
      </details>
      {{end}}
    </section>
    <section class="card stack">
      <h3>Reports about this account</h3>
      {{with $content.Reports}}{{template "report-list" .}}{{else}}<p class="secondary">Nobody has reported this account or its content.</p>{{end}}
    </section>
  </div>
</div>

{{with $content.RecentEntries}}
<section class="stack"><h2>Recent admin activity</h2>{{template "audit-table" .}}</section>
{{end}}
{{end}}
