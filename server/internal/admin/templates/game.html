{{define "content"}}
{{$content := .Data.Content}}{{$game := $content.Game}}{{$isSubmitted := eq $game.Status "submitted"}}
<header class="page-heading">
  <a class="back-link" href="/admin/games">{{template "icon" "chevron-left"}}Games</a>
  <div class="cluster">
    <h1>{{$game.Title}}</h1>
    {{if $isSubmitted}}<span class="tag tone-warning">Needs review</span>
    {{else if eq $game.Status "approved"}}<span class="tag tone-success">Live</span>
    {{else}}<span class="tag tone-danger">Removed</span>{{end}}
  </div>
  <p>Submitted {{formatAge .Data.Now $game.SubmittedAt}} ago</p>
</header>

<div class="columns">
  <figure class="card evidence">
    <img src="{{$content.CoverURL}}" alt="Cover" />
    <figcaption class="multiline" dir="auto">{{$game.Description}}</figcaption>
  </figure>

  <div class="stack">
    <section class="card stack">
      <h2>Listing</h2>
      <dl class="details">
        <dt>Address</dt><dd><a href="{{$game.URL}}" target="_blank" rel="noopener noreferrer">{{template "address" $game.URL}}</a></dd>
        <dt>Developer</dt><dd>{{template "address" $game.DeveloperEmail}}</dd>
        <dt>Category</dt><dd>{{formatEnum $game.Category}}</dd>
        <dt>Players</dt><dd>{{$game.MinPlayers}}–{{$game.MaxPlayers}}</dd>
        <dt>Length</dt><dd>About {{$game.DurationMinutes}} min</dd>
        <dt>Winner</dt><dd>{{if eq $game.ScoreType "time"}}Fastest time{{else}}Most points{{end}}</dd>
        {{with $game.RemovalReason}}<dt>Reason</dt><dd class="multiline">{{.}}</dd>{{end}}
      </dl>
    </section>

    {{if ne $game.Status "removed"}}
    <section class="card stack" aria-label="Decision">
      {{if $isSubmitted}}
      <form class="stack" method="post" action="/admin/games/{{$game.ID}}/approve">
        {{template "csrf" .}}
        <input type="hidden" name="version" value="{{$game.Version}}" />
        <button class="button">{{template "icon" "check"}}Approve</button>
      </form>
      {{end}}
      <details class="confirmation" {{if index .Data.Errors "reason"}}open{{end}}>
        <summary class="button is-danger">{{if $isSubmitted}}Reject…{{else}}Remove…{{end}}</summary>
        <form class="stack" method="post" action="/admin/games/{{$game.ID}}/remove">
          {{template "csrf" .}}
          <p class="secondary">{{if not $isSubmitted}}The game leaves the app and its matches end at once. {{end}}The developer sees the reason and can submit it again.</p>
          {{template "textarea" newTextArea .Data "reason" "Reason (up to 500 characters)" $content.Form.Reason}}
          <button class="button is-danger">{{if $isSubmitted}}Reject game{{else}}Remove game{{end}}</button>
        </form>
      </details>
    </section>
    {{end}}
  </div>
</div>
{{end}}
