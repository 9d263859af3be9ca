{{define "content"}}
<section class="narrow stack">
  <h1>Enter your code</h1>
  <p class="secondary">We sent a six-digit code to <strong>{{template "address" .Data.Form.Contact}}</strong>. It works for 10 minutes.</p>
  <form class="stack" method="post" action="/delete-account/verify">
    {{template "csrf" .}}
    <input type="hidden" name="contact" value="{{.Data.Form.Contact}}" />
    <label class="field">
      <span>Six-digit code</span>
      <input name="code" required inputmode="numeric" autocomplete="one-time-code" autofocus
        {{if .Data.Error}}aria-invalid="true" aria-describedby="field-error"{{end}} />
    </label>
    {{template "error" .}}
    <button class="button">Continue</button>
  </form>
  <form class="stack" method="post" action="/delete-account/code">
    {{template "csrf" .}}
    <input type="hidden" name="contact" value="{{.Data.Form.Contact}}" />
    <button class="button is-text">Send a new code</button>
  </form>
</section>
{{end}}
