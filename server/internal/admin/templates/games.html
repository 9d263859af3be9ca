{{define "content"}}
{{$list := .Data.Content}}
<header class="page-heading">
  <h1>Games</h1>
  <p>Drivers see a game only after you approve it. A changed address comes back here.</p>
</header>
<nav class="tabs" aria-label="Status">
  <a href="?filter=submitted" {{if eq $list.Filter "submitted"}}aria-current="true"{{end}}>To review</a>
  <a href="?filter=approved" {{if eq $list.Filter "approved"}}aria-current="true"{{end}}>Live</a>
  <a href="?filter=removed" {{if eq $list.Filter "removed"}}aria-current="true"{{end}}>Removed</a>
</nav>
{{if $list.Rows}}
<div class="table-scroll">
  <table class="records">
    <thead><tr><th>Game</th><th>Developer</th><th>Category</th><th>Players</th><th>Submitted</th></tr></thead>
    <tbody>
      {{range $list.Rows}}
      <tr>
        <td><a class="person row-link" href="/admin/games/{{.Item.ID}}"><span>{{.Item.Title}}</span></a></td>
        <td>{{template "address" .Item.DeveloperEmail}}</td>
        <td class="is-meta">{{formatEnum .Item.Category}}</td>
        <td class="is-meta" data-label="Players">{{.Item.MinPlayers}}–{{.Item.MaxPlayers}}</td>
        <td class="is-meta" data-label="Submitted">{{formatAge $.Data.Now .Item.SubmittedAt}} ago</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else if eq $list.Filter "submitted"}}{{template "empty-queue" "No game is waiting. Developers submit games in the developer portal."}}
{{else}}{{template "no-results" "No game has this status."}}{{end}}
{{template "pager" $list}}
{{end}}
