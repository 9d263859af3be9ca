{{define "content"}}
{{$list := .Data.Content}}
<header class="cluster spread">
  <div class="page-heading">
    <h1>Licences</h1>
    <p>Drivers who are waiting for the verified badge, oldest first.</p>
  </div>
  {{with $list.Rows}}<a class="button is-small" href="/admin/licences/{{(index . 0).User.ID}}">Start reviewing</a>{{end}}
</header>
{{if $list.Rows}}
<div class="table-scroll">
  <table class="records">
    <thead><tr><th>Driver</th><th>Classes</th><th>City</th><th>Waiting</th><th>Flags</th></tr></thead>
    <tbody>
      {{range $list.Rows}}
      <tr>
        <td>
          <a class="person row-link" href="/admin/licences/{{.User.ID}}">
            {{template "avatar" newAvatar .User.ID .User.DisplayName (getThumbnailURL .User.PhotoID) "is-small"}}<span>{{.User.DisplayName}}</span>
          </a>
        </td>
        <td>{{formatClasses .Item.LicenceClasses}}</td>
        <td class="is-meta">{{formatCity .User.CityID}}</td>
        <td class="is-meta" data-label="Waiting">{{formatAge $.Data.Now .Item.LicenceSubmittedAt}}</td>
        <td>{{if .Item.IsDuplicate}}<span class="tag tone-danger">Number already in use</span>{{end}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else}}{{template "empty-queue" "No licence is waiting. A driver joins this queue when they add a photo of their licence."}}{{end}}
{{template "pager" $list}}
{{end}}
