{{define "content"}}
{{$step := .Data.Content}}{{$error := index .Data.Errors "field"}}
<section class="narrow card stack sign-in">
  {{if eq $step.Name "email"}}
  <span class="icon-badge">{{template "icon" "lock-outline"}}</span>
  <h1>Sign in to the console</h1>
  <p class="secondary">You need your work email and your authenticator app.</p>
  <form class="stack" method="post" action="/admin/sign-in">
    {{template "csrf" .}}
    <label class="field">
      <span>Email</span>
      <input name="email" value="{{$step.Email}}" inputmode="email" autocomplete="email" autocapitalize="none" required autofocus {{if $error}}aria-invalid="true" aria-describedby="error"{{end}} />
    </label>
    {{with $error}}<p class="field-error" id="error" role="alert">{{.}}</p>{{end}}
    <button class="button">Send code</button>
  </form>
  {{else}}
  {{$isEmailCode := eq $step.Name "code"}}
  {{if $isEmailCode}}
  <span class="icon-badge">{{template "icon" "email-outline"}}</span>
  <h1>Check your email</h1>
  <p class="secondary">Enter the six-digit code we sent to <strong>{{template "address" $step.Email}}</strong>. It works for 10 minutes, and only for an admin's address.</p>
  {{else}}
  <span class="icon-badge">{{template "icon" "cellphone"}}</span>
  <h1>Open your authenticator</h1>
  <p class="secondary">Enter the six-digit code that it shows for Highbeam. Each code works once.</p>
  {{end}}
  <form class="stack" method="post" action="/admin/sign-in/{{$step.Name}}">
    {{template "csrf" .}}
    <input type="hidden" name="email" value="{{$step.Email}}" />
    <label class="field">
      <span>{{if $isEmailCode}}Email code{{else}}Authenticator code{{end}}</span>
      <input class="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus {{if $error}}aria-invalid="true" aria-describedby="error"{{end}} />
    </label>
    {{with $error}}<p class="field-error" id="error" role="alert">{{.}}</p>{{end}}
    <button class="button">{{if $isEmailCode}}Continue{{else}}Sign in{{end}}</button>
  </form>
  <a class="button is-text is-small" href="/admin/sign-in">Start again</a>
  {{end}}
</section>
{{end}}
