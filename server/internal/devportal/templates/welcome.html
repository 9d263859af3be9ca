{{define "content"}}
{{$step := .Data.Content}}
<div class="portal-columns">
  <section class="hero-card stack">
    <h1>Bring your game to drivers on their break</h1>
    <p>Build a web game for 2 to 8 players. Highbeam finds the players, relays their messages and keeps the leaderboard, so you need no server of your own.</p>
    <ol class="portal-steps">
      <li>Build it with our small browser SDK.</li>
      <li>Host it at any HTTPS address.</li>
      <li>Submit it here. We review it before it goes live.</li>
    </ol>
  </section>
  <section class="card stack">
    {{if $step.IsCodeSent}}
    <h2>Check your email</h2>
    <p class="secondary">Enter the six-digit code we sent to <strong>{{template "address" $step.Email}}</strong>. It works for 10 minutes.</p>
    <form class="stack" method="post" action="/developers/sign-in">
      {{template "csrf" .}}
      <input type="hidden" name="email" value="{{$step.Email}}" />
      {{template "text-field" newField .Data "code" "Code" ""}}
      <button class="button">Sign in</button>
    </form>
    <a class="button is-text is-small" href="/developers">Send a new code</a>
    {{else}}
    <h2>Developer sign-in</h2>
    <p class="secondary">New here? The same code creates your account. It's separate from the Highbeam app.</p>
    <form class="stack" method="post" action="/developers/code">
      {{template "csrf" .}}
      {{template "text-field" newField .Data "email" "Email" $step.Email}}
      <button class="button">Send code</button>
    </form>
    {{end}}
  </section>
</div>
{{end}}
