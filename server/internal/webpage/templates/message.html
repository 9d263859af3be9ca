{{define "content"}}
<section class="empty-state">
  <span class="icon-badge">{{template "icon" .Data.Icon}}</span>
  <h1>{{.Title}}</h1>
  <p>{{.Data.Text}}</p>
  <a class="button" href="/">Go to the home page</a>
</section>
{{end}}
