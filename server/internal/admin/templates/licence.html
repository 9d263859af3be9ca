{{define "content"}}
{{$content := .Data.Content}}{{$licence := $content.Licence}}{{$url := printf "/admin/licences/%s" $licence.UserID}}
<header class="cluster spread">
  <div class="page-heading">
    <a class="back-link" href="/admin/licences">{{template "icon" "chevron-left"}}Licences</a>
    <div class="cluster"><h1>{{$content.Driver.DisplayName}}</h1>{{template "licence-status" $licence}}</div>
    <p>Submitted {{formatAge .Data.Now $licence.LicenceSubmittedAt}} ago</p>
  </div>
  <a class="button is-outline is-small" href="{{$content.NextURL}}">Skip{{template "icon" "chevron-right"}}</a>
</header>

<div class="columns">
  <figure class="card evidence">
    {{if $licence.LicencePhotoID}}
    <a href="{{$url}}/photo?version={{$licence.LicenceVersion}}" target="_blank" title="Open at full size">
      <img src="{{$url}}/photo?version={{$licence.LicenceVersion}}" alt="Licence photo" />
    </a>
    <figcaption class="caption">{{template "icon" "lock-outline"}} Each view of this photo is recorded in the audit log.</figcaption>
    {{else}}
    <figcaption class="secondary">The driver hasn't added a photo, so this licence can't be approved yet.</figcaption>
    {{end}}
  </figure>

  <div class="stack">
    {{with $content.Duplicates}}
    <section class="notice tone-danger">
      {{template "icon" "alert-circle-outline"}}
      <p><strong>Number already in use</strong> by {{range $index, $user := .}}{{if $index}}, {{end}}{{if .DeletedAt}}a deleted account{{else}}<a href="/admin/users/{{.ID}}">{{getName .}}</a>{{end}}{{end}}.</p>
    </section>
    {{end}}
    <section class="card stack">
      <h3>What the driver entered</h3>
      <dl class="details">
        <dt>Name</dt><dd>{{template "person" $content.Driver}}</dd>
        <dt>Number</dt><dd><code>{{$licence.LicenceNumber}}</code></dd>
        <dt>Classes</dt><dd>{{formatClasses $licence.LicenceClasses}}</dd>
        <dt>Expires</dt><dd>{{formatDate $licence.LicenceExpiry}} {{if $content.IsExpired}}<span class="tag tone-danger">Expired</span>{{end}}</dd>
        <dt>City</dt><dd>{{formatCity $content.Driver.CityID}}</dd>
        {{with $licence.RejectionReason}}<dt>Last rejection</dt><dd>{{.}}</dd>{{end}}
      </dl>
    </section>

    {{if eq $licence.Verification "pending"}}
    <section class="card stack" aria-label="Decision">
      {{if $licence.LicencePhotoID}}
      <form class="stack" method="post" action="{{$url}}/approve">
        {{template "csrf" .}}
        <input type="hidden" name="version" value="{{$licence.LicenceVersion}}" />
        <button class="button">{{template "icon" "check-decagram"}}Approve</button>
      </form>
      {{end}}
      <details class="confirmation" {{if index .Data.Errors "note"}}open{{end}}>
        <summary class="button is-danger">Reject…</summary>
        <form class="stack" method="post" action="{{$url}}/reject">
          {{template "csrf" .}}
          <input type="hidden" name="version" value="{{$licence.LicenceVersion}}" />
          <p class="secondary">The driver sees the reason and can send the licence again. Their hire-me card is withdrawn.</p>
          <div role="radiogroup" aria-label="Reason">
            {{range $content.Reasons}}
            <label class="checkbox"><input type="radio" name="reason" value="{{.}}" {{if eq . $content.Form.Reason}}checked{{end}} />{{.}}</label>
            {{end}}
          </div>
          {{template "textarea" newTextArea .Data "note" "Note to the driver (up to 300 characters)" $content.Form.Note}}
          <button class="button is-danger">Reject licence</button>
        </form>
      </details>
    </section>
    {{end}}
  </div>
</div>
{{end}}
