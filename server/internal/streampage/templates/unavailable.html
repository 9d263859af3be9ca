{{define "content"}}
<section class="empty-state">
  <span class="icon-badge">{{template "icon" "lock-outline"}}</span>
  <h1>You can't watch this stream here</h1>
  <p>It may be for drivers only, or the link may be out of date. If you're a driver, try it in the app.</p>
  <a class="button" href="highbeam://s/{{.Data}}">Open in the Highbeam app</a>
</section>
{{end}}
