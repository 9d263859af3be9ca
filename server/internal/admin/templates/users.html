{{define "content"}}
{{$list := .Data.Content}}
<header class="page-heading">
  <h1>Users</h1>
  <p>Find an account by name, email or phone number.</p>
</header>
<div class="cluster spread">
  <nav class="tabs" aria-label="Accounts">
    <a href="?search={{$list.Search}}" {{if eq $list.Filter ""}}aria-current="true"{{end}}>All</a>
    <a href="?search={{$list.Search}}&filter=drivers" {{if eq $list.Filter "drivers"}}aria-current="true"{{end}}>Drivers</a>
    <a href="?search={{$list.Search}}&filter=employers" {{if eq $list.Filter "employers"}}aria-current="true"{{end}}>Employers</a>
    <a href="?search={{$list.Search}}&filter=suspended" {{if eq $list.Filter "suspended"}}aria-current="true"{{end}}>Suspended</a>
  </nav>
  {{template "search" $list}}
</div>
{{if $list.Rows}}
<div class="table-scroll">
  <table class="records">
    <thead><tr><th>Name</th><th>Contact</th><th>Role</th><th>City</th><th>Joined</th><th>Status</th></tr></thead>
    <tbody>
      {{range $list.Rows}}{{with .Item}}
      <tr>
        <td>{{template "person" .}}</td>
        <td>{{with .Email}}{{template "address" .}}{{else}}{{.Phone}}{{end}}</td>
        <td class="is-meta">{{formatEnum .Role}}</td>
        <td class="is-meta">{{with .CityID}}{{formatCity .}}{{end}}</td>
        <td class="is-meta" data-label="Joined">{{formatDay .CreatedAt}}</td>
        <td>{{template "account-status" .}}</td>
      </tr>
      {{end}}{{end}}
    </tbody>
  </table>
</div>
{{else}}{{template "no-results" "Check the spelling, or search for part of the name, email or number."}}{{end}}
{{template "pager" $list}}
{{end}}
