{{define "content"}}
{{$list := .Data.Content}}{{$isResolved := eq $list.Filter "resolved"}}
<header class="page-heading">
  <h1>Reports</h1>
  <p>Content and accounts that members have flagged.</p>
</header>
<nav class="tabs" aria-label="Status">
  <a href="/admin/reports" {{if not $isResolved}}aria-current="true"{{end}}>Open</a>
  <a href="?filter=resolved" {{if $isResolved}}aria-current="true"{{end}}>Resolved</a>
</nav>
{{if $list.Rows}}
<div class="table-scroll">
  <table class="records">
    <thead><tr><th>Report</th><th>Posted by</th><th>Type</th><th>{{if $isResolved}}Outcome{{else}}Waiting{{end}}</th></tr></thead>
    <tbody>
      {{range $list.Rows}}
      <tr>
        <td>
          <a class="plain-link row-link" href="/admin/reports/{{.Item.ID}}">{{.Item.ReasonLabel}}</a>
          <p class="secondary">{{formatPreview (or .Item.Title .Item.Body .Item.Details "Image")}}</p>
        </td>
        <td>{{template "person" .User}}</td>
        <td><span class="tag">{{.Item.TypeLabel}}</span></td>
        {{if $isResolved}}<td>{{template "report-status" .Item.Status}}</td>
        {{else}}<td class="is-meta" data-label="Waiting">{{formatAge $.Data.Now .Item.CreatedAt}}</td>{{end}}
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else if $isResolved}}{{template "no-results" "A report moves here once an admin has decided on it."}}
{{else}}{{template "empty-queue" "No report is waiting. Members send them from the menu on any profile, post, job or message."}}{{end}}
{{template "pager" $list}}
{{end}}
