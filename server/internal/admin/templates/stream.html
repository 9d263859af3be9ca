{{define "content"}}
{{$stream := .Data.Content.Item}}
<header class="page-heading">
  <h1>{{$stream.Title}}</h1>
  <p><a href="/admin/streams">All streams</a></p>
</header>
<div class="grid">
  <section class="card stack">
    {{if and $stream.ThumbnailVersion (ne $stream.Status "ended")}}
    <img src="/admin/streams/{{$stream.ID}}/thumbnail" width="100%" alt="The latest picture of the stream" />
    <p class="secondary">A new picture is taken every ten seconds. Reload to see it.</p>
    {{else}}
    <p class="secondary">There is no picture. Streams aren't recorded.</p>
    {{end}}
  </section>
  <section class="card stack">
    <dl class="details">
      <dt>Host</dt><dd>{{template "person" .Data.Content.User}}</dd>
      <dt>Status</dt><dd>{{formatEnum $stream.Status}}</dd>
      <dt>Audience</dt><dd>{{formatEnum $stream.Audience}}</dd>
      <dt>Watching</dt><dd>{{$stream.ViewerCount}}</dd>
      <dt>Started</dt><dd>{{formatTime $stream.CreatedAt}}</dd>
    </dl>
    {{if ne $stream.Status "ended"}}
    {{if eq $stream.Audience "public"}}<a class="button is-outline" href="/s/{{$stream.ID}}">Watch</a>{{end}}
    <form class="stack" method="post" action="/admin/streams/{{$stream.ID}}/end">
      {{template "csrf" .}}
      <p class="secondary">It stops for everyone, and the host is told that a moderator ended it. To keep them off air, suspend their account.</p>
      <button class="button is-danger">End stream</button>
    </form>
    {{end}}
  </section>
</div>
{{end}}
