{{define "content"}}
<section class="narrow stack">
  <h1>Delete this account?</h1>
  {{with .Data.User}}
  <div class="card">
    <h3 dir="auto">{{or .DisplayName "Unfinished account"}}</h3>
    <p class="secondary">{{if eq .Role "driver"}}Driver{{else}}Employer{{end}}{{with .Email}} · {{template "address" .}}{{end}}{{with .Phone}} · {{.}}{{end}}</p>
  </div>
  {{end}}
  {{template "consequences" .}}
  <p class="notice tone-danger">{{template "icon" "alert-circle-outline"}}<span>This can't be undone.</span></p>
  <form class="stack" method="post" action="/delete-account/confirm">
    {{template "csrf" .}}
    <button class="button is-danger">Delete my account</button>
    <button class="button is-text" formaction="/delete-account/cancel">Keep my account</button>
  </form>
</section>
{{end}}
