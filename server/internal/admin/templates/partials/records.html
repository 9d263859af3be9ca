{{/* Takes a model.User. */}}
{{define "person" -}}
{{if .DeletedAt}}<span class="secondary">Deleted user</span>
{{else if hasUser .}}
<a class="person" href="/admin/users/{{.ID}}">
  {{template "avatar" newAvatar .ID (getName .) (getThumbnailURL .PhotoID) "is-small"}}<span>{{getName .}}</span>
</a>
{{end}}
{{- end}}

{{/* Takes a model.User. */}}
{{define "account-status"}}
{{if .SuspendedAt}}<span class="tag tone-danger">Suspended</span>
{{else if .OnboardedAt}}<span class="tag tone-success">Active</span>
{{else}}<span class="tag">Signing up</span>{{end}}
{{end}}

{{/* Takes a model.User. */}}
{{define "account-details"}}
<dl class="details">
  <dt>Status</dt><dd>{{template "account-status" .}}</dd>
  <dt>Role</dt><dd>{{formatEnum .Role}}</dd>
  {{with .Email}}<dt>Email</dt><dd>{{template "address" .}}</dd>{{end}}
  {{with .Phone}}<dt>Phone</dt><dd>{{.}}</dd>{{end}}
  {{with .CityID}}<dt>City</dt><dd>{{formatCity .}}</dd>{{end}}
  <dt>Joined</dt><dd>{{formatDay .CreatedAt}}</dd>
</dl>
{{end}}

{{/* Takes a model.DriverProfile. */}}
{{define "licence-status"}}
{{if eq .Verification "verified"}}<span class="tag tone-success">Verified</span>
{{else if eq .Verification "rejected"}}<span class="tag tone-danger">Rejected</span>
{{else if .LicencePhotoID}}<span class="tag tone-warning">Needs review</span>
{{else}}<span class="tag">No photo yet</span>{{end}}
{{end}}

{{/* Takes a model.ReportStatus. */}}
{{define "report-status"}}
{{if eq . "open"}}<span class="tag tone-warning">Open</span>
{{else if eq . "removed"}}<span class="tag tone-danger">Content removed</span>
{{else if eq . "suspended"}}<span class="tag tone-danger">Account suspended</span>
{{else}}<span class="tag">Dismissed</span>{{end}}
{{end}}

{{/* Takes reportRows. */}}
{{define "report-list"}}
<ul class="list">
  {{range .}}
  <li class="cluster spread">
    <div>
      <a class="plain-link" href="/admin/reports/{{.ID}}">{{.ReasonLabel}}</a>
      <p class="secondary">{{.TypeLabel}} · {{formatDay .CreatedAt}}</p>
    </div>
    {{template "report-status" .Status}}
  </li>
  {{end}}
</ul>
{{end}}

{{/* Takes the listRows of auditRows. */}}
{{define "audit-table"}}
<div class="table-scroll">
  <table class="records">
    <thead><tr><th>Action</th><th>Account</th><th>Admin</th><th>When</th></tr></thead>
    <tbody>
      {{range .}}
      <tr>
        <td>
          {{if .Item.LinkPath}}<a class="plain-link" href="{{.Item.LinkPath}}">{{.Item.Label}}</a>{{else}}<strong>{{.Item.Label}}</strong>{{end}}
          {{with .Item.Detail}}<p class="secondary">{{.}}</p>{{end}}
        </td>
        <td>{{template "person" .User}}</td>
        <td class="secondary" data-label="By">{{.Item.AdminName}}</td>
        <td class="is-meta">{{formatTime .Item.CreatedAt}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{end}}
