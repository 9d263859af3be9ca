{{define "content"}}
<section class="narrow stack">
  <h1>Delete your account</h1>
  <p class="secondary">We'll send you a code to check that it's you. Nothing is deleted until you confirm.</p>
  <form class="stack" method="post" action="/delete-account/code">
    {{template "csrf" .}}
    <label class="field">
      <span>{{if .Data.IsPhoneEnabled}}Email or mobile number{{else}}Email address{{end}}</span>
      <input name="contact" value="{{.Data.Form.Contact}}" required maxlength="320" inputmode="email" autocomplete="username" autocapitalize="none"
        {{if .Data.Error}}aria-invalid="true" aria-describedby="field-error"{{end}} />
    </label>
    {{template "error" .}}
    {{if .Data.IsPhoneEnabled}}
    <label class="field">
      <span>Country, for a mobile number</span>
      <select name="country">
        <option value="">Choose a country</option>
        {{range .Data.Countries}}<option value="{{.Code}}" {{if eq .Code $.Data.Form.Country}}selected{{end}}>{{.Name}} (+{{.CallingCode}})</option>{{end}}
      </select>
    </label>
    {{end}}
    <button class="button">Send me a code</button>
  </form>
  {{template "consequences" .}}
</section>
{{end}}
