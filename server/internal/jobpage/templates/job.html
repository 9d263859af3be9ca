{{define "content"}} {{with .Data}}
<article class="stack">
  <div class="row">
    {{template "avatar" newAvatar .Business.ID .Business.Name .Business.LogoURL "is-square"}}
    <div class="grow">
      <a href="/b/{{.Business.ID}}">{{.Business.Name}}</a>
      <div class="secondary">{{.City.Name}}{{with .City.Region}}, {{.}}{{end}}</div>
    </div>
  </div>
  <div>
    <h1>{{.Title}}</h1>
    {{with .Pay}}<h2>{{.}}</h2>{{end}}
  </div>
  {{if .IsOpen}}
  <a class="button" href="highbeam://j/{{.ID}}">Apply in the Highbeam app</a>
  {{else}}
  <p class="notice tone-warning">This job is closed and takes no more applications.</p>
  {{end}}
  <dl class="card details">
    {{range .Facts}}
    <dt>{{.Label}}</dt>
    <dd>{{.Value}}</dd>
    {{end}}
  </dl>
  {{with .Requirements}}
  <h2>What you need</h2>
  <div class="cluster">{{range .}}<span class="tag tone-primary">{{.}}</span>{{end}}</div>
  {{end}}
  <h2>About the job</h2>
  <p class="multiline">{{.Description}}</p>
</article>
{{with .Posting}}<script type="application/ld+json">{{.}}</script>{{end}}
{{end}} {{end}}
