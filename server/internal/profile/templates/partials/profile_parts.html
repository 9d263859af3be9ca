{{/* The public page and the CV are both built from these parts. The dot is a ProfileDetails. */}}

{{define "identity"}}
<h1 dir="auto">{{.Driver.DisplayName}}</h1>
{{with .Headline}}<p class="profile-headline" dir="auto">{{.}}</p>{{end}}
<p class="profile-meta">
  {{.City.Name}}{{with .City.Region}}, {{.}}{{end}}
  {{- with .YearsExperience}} · {{formatYears .}} driving{{end}}
</p>
{{end}}

{{define "qualifications"}}
<section class="profile-section">
  <h2>Licence and skills</h2>
  <dl class="profile-facts">
    <dt>Licence</dt>
    <dd>{{range .LicenceClasses}}<span class="is-class">{{.Label}}</span> {{end}}</dd>
    {{with .Credentials}}<dt>Credentials</dt><dd>{{range .}}<span>{{.Label}}</span> {{end}}</dd>{{end}}
    {{with .VehicleTypes}}<dt>Vehicles</dt><dd>{{range .}}<span>{{getVehicleLabel .}}</span> {{end}}</dd>{{end}}
    {{with .Skills}}<dt>Skills</dt><dd>{{range .}}<span dir="auto">{{.}}</span> {{end}}</dd>{{end}}
    {{with .Languages}}<dt>Languages</dt><dd>{{range .}}<span dir="auto">{{.}}</span> {{end}}</dd>{{end}}
  </dl>
</section>
{{end}}

{{define "work-history"}}
{{with .WorkHistory}}
<section class="profile-section">
  <h2>Work history</h2>
  <ol class="timeline">
    {{range .}}
    <li>
      <div class="timeline-title">
        <h3><bdi>{{.Role}}</bdi> <span>· <bdi>{{.EmployerName}}</bdi></span></h3>
        <p class="profile-meta">{{formatPeriod .}}</p>
      </div>
      {{with .Description}}<p class="multiline" dir="auto">{{.}}</p>{{end}}
    </li>
    {{end}}
  </ol>
</section>
{{end}}
{{end}}
