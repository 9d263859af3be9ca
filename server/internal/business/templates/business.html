{{define "content"}} {{with .Data}}
<header class="row">
  {{template "avatar" newAvatar .ID .Name .LogoURL "is-large" "is-square"}}
  <div class="grow">
    <h1>{{.Name}}</h1>
    <p class="secondary">{{.CategoryLabel}} · {{.City.Name}}{{with .City.Region}}, {{.}}{{end}}</p>
  </div>
</header>
{{if .IsVerified}}
<p><span class="tag tone-primary">{{template "icon" "check-decagram"}} Verified business</span></p>
{{end}}
{{with .Description}}<p class="multiline">{{.}}</p>{{end}}
<div class="cluster">
  <a class="button" href="highbeam://b/{{.ID}}">Follow in the Highbeam app</a>
  {{with .Website}}
  <a class="button is-outline" href="{{.}}" rel="nofollow ugc noopener noreferrer">{{template "icon" "open-in-new"}} Website</a>
  {{end}}
</div>
<section class="stack">
  <h2>Open jobs</h2>
  {{range .Jobs}}
  <a class="card row" href="/j/{{.ID}}">
    <div class="grow">
      <h3>{{.Title}}</h3>
      <p class="secondary">{{.City.Name}}{{with formatPay .JobPay}} · {{.}}{{end}}</p>
    </div>
    {{template "icon" "chevron-right"}}
  </a>
  {{else}}
  <p class="secondary">No open jobs right now.</p>
  {{end}}
  {{if gt .OpenJobCount (len .Jobs)}}<p class="secondary">There are more in the Highbeam app.</p>{{end}}
</section>
<section class="stack">
  <h2>News</h2>
  {{range .Posts}}
  <article class="card stack">
    <p class="caption">{{.CreatedAt.Format "2 January 2006"}}</p>
    <p class="multiline">{{.Body}}</p>
    {{with .ImageURL}}<img class="news-image" src="{{.}}" alt="Photo in this post" loading="lazy" />{{end}}
  </article>
  {{else}}
  <p class="secondary">No news yet.</p>
  {{end}}
</section>
{{end}} {{end}}
