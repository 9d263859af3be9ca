{{define "csrf"}}<input type="hidden" name="csrf" value="{{.Data.Session.CSRFToken}}" />{{end}}

{{define "error"}}{{with .Data.Error}}<p class="field-error" id="field-error" role="alert">{{.}}</p>{{end}}{{end}}

{{define "consequences"}}
<ul class="card list">
  <li><strong>Straight away</strong><br /><span class="secondary">Your account is hidden and signed out on every device.</span></li>
  <li><strong>Within 30 days</strong><br /><span class="secondary">We remove your profile, licence details, hire-me cards, applications, posts and images. Your jobs close, and your groups pass to another member.</span></li>
  <li><strong>What stays</strong><br /><span class="secondary">People you wrote to keep your messages, shown as from "Deleted user". An employer's closed jobs stay on record under the business name, hidden from the app.</span></li>
</ul>
{{end}}
