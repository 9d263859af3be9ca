{{define "content"}}
{{$list := .Data.Content}}
<header class="page-heading">
  <h1>Support</h1>
  <p>Bugs, feedback and account questions from the app.</p>
</header>
<nav class="tabs" aria-label="Status">
  <a href="/admin/tickets" {{if eq $list.Filter ""}}aria-current="true"{{end}}>Needs a reply</a>
  <a href="?filter=answered" {{if eq $list.Filter "answered"}}aria-current="true"{{end}}>Answered</a>
  <a href="?filter=closed" {{if eq $list.Filter "closed"}}aria-current="true"{{end}}>Closed</a>
</nav>
{{if $list.Rows}}
<div class="table-scroll">
  <table class="records">
    <thead><tr><th>Ticket</th><th>From</th><th>Category</th><th>{{if $list.Filter}}Updated{{else}}Waiting{{end}}</th></tr></thead>
    <tbody>
      {{range $list.Rows}}
      <tr>
        <td><a class="plain-link row-link" href="/admin/tickets/{{.Item.ID}}">{{formatPreview .Item.Message}}</a></td>
        <td>{{template "person" .User}}</td>
        <td><span class="tag">{{formatEnum .Item.Category}}</span></td>
        <td class="is-meta">{{formatAge $.Data.Now .Item.StatusChangedAt}}{{if $list.Filter}} ago{{end}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else if $list.Filter}}{{template "no-results" "No ticket has this status."}}
{{else}}{{template "empty-queue" "Every ticket has an answer. One returns here when its sender replies."}}{{end}}
{{template "pager" $list}}
{{end}}
