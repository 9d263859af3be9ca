{{define "content"}}
{{$list := .Data.Content}}
<header class="page-heading">
  <h1>Streams</h1>
  <p>Open a stream to see its latest picture, or to end it.</p>
</header>
{{if $list.Rows}}
<div class="table-scroll">
  <table class="records">
    <thead><tr><th>Stream</th><th>Host</th><th>Audience</th><th>Watching</th><th>Started</th></tr></thead>
    <tbody>
      {{range $list.Rows}}
      <tr>
        <td><a class="person row-link" href="/admin/streams/{{.Item.ID}}"><span>{{.Item.Title}}</span></a></td>
        <td>{{getName .User}}</td>
        <td class="is-meta">{{formatEnum .Item.Audience}}</td>
        <td class="is-meta" data-label="Watching">{{.Item.ViewerCount}}</td>
        <td class="is-meta" data-label="Started">{{formatAge $.Data.Now .Item.CreatedAt}} ago</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else}}
<section class="card">
  <div class="empty-state">
    <span class="icon-badge">{{template "icon" "video-outline"}}</span>
    <h2>Nobody is on air</h2>
    <p>A stream is listed here from the moment its host goes live.</p>
  </div>
</section>
{{end}}
{{template "pager" $list}}
{{end}}
