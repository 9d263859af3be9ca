{{define "content"}}
{{$thumbnailURL := .ImageURL}}
{{with .Data}}
<article class="stream" id="stream" data-status="{{.State.Status}}" data-state-url="/s/{{.ID}}/state">
  {{if eq .State.Status "live"}}
  <video data-playlist-url="{{.PlaylistURL}}" poster="{{$thumbnailURL}}" aria-label="{{.Title}}" controls autoplay muted playsinline></video>
  {{else}}
  <section class="card">
    <div class="empty-state">
      <span class="icon-badge">{{template "icon" "video-outline"}}</span>
      {{if eq .State.Status "ended"}}
      <h2>This stream has ended</h2>
      <p>Streams aren't recorded, so there is no replay.</p>
      {{else}}
      <h2>Starting soon</h2>
      <p>The stream plays here as soon as it is on air.</p>
      {{end}}
    </div>
  </section>
  {{end}}
  <div class="stack">
    {{if eq .State.Status "live"}}
    <div class="cluster">
      <span class="tag tone-danger">LIVE</span>
      <span class="secondary"><span id="viewer-count">{{.State.ViewerCount}}</span> watching</span>
    </div>
    {{end}}
    <h1>{{.Title}}</h1>
    <div class="row">
      {{template "avatar" newAvatar .Host.ID .Host.DisplayName ""}}
      <strong class="grow">{{.Host.DisplayName}}</strong>
    </div>
    {{if eq .State.Status "live"}}
    <button class="button is-outline" id="unmute" hidden>Turn the sound on</button>
    <noscript><p class="notice tone-warning">Turn on JavaScript to watch here, or use the app.</p></noscript>
    {{end}}
    {{if ne .State.Status "ended"}}<a class="button" href="highbeam://s/{{.ID}}">Join the chat in the Highbeam app</a>{{end}}
  </div>
</article>
{{end}}
{{end}}
