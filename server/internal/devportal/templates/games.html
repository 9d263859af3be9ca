{{define "content"}}
{{with .Data.Session.Notice}}<p class="notice tone-success" role="status">{{template "icon" "check-circle"}}{{.}}</p>{{end}}
<header class="cluster spread">
  <h1>Your games</h1>
  <a class="button is-small" href="/developers/games/new">{{template "icon" "plus"}}Submit a game</a>
</header>
{{range .Data.Content}}
<article class="card stack">
  <div class="portal-listing">
    <img class="portal-cover" src="{{getCoverURL .CoverID}}" alt="" />
    <div class="stack">
      <div class="cluster"><h2>{{.Title}}</h2>{{template "status" .}}</div>
      <p class="secondary">{{template "address" .URL}}<br />{{.MinPlayers}}–{{.MaxPlayers}} players · Submitted {{.SubmittedAt.Format "2 Jan 2006"}}</p>
      <div class="cluster">
        <a class="button is-outline is-small" href="/developers/games/{{.ID}}">Edit<span class="visually-hidden"> {{.Title}}</span></a>
      </div>
    </div>
  </div>
  {{template "removal-reason" .}}
</article>
{{else}}
<section class="card">
  <div class="empty-state">
    <span class="icon-badge">{{template "icon" "gamepad-variant-outline"}}</span>
    <h2>No games yet</h2>
    <p>The guide takes you from an empty file to a game you can submit.</p>
    <a class="button is-outline" href="/developers/guide">Read the guide</a>
  </div>
</section>
{{end}}
{{end}}
