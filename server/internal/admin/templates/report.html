{{define "content"}}
{{$content := .Data.Content}}{{$report := $content.Report}}{{$owner := $content.Owner}}{{$url := printf "/admin/reports/%s" $report.ID}}
<header class="cluster spread">
  <div class="page-heading">
    <a class="back-link" href="/admin/reports">{{template "icon" "chevron-left"}}Reports</a>
    <div class="cluster"><h1>{{$report.ReasonLabel}}</h1>{{template "report-status" $report.Status}}</div>
    <p>{{$report.TypeLabel}} · reported {{formatAge .Data.Now $report.CreatedAt}} ago</p>
  </div>
  <a class="button is-outline is-small" href="{{$content.NextURL}}">Skip{{template "icon" "chevron-right"}}</a>
</header>

<div class="columns">
  <div class="stack">
    {{if or $report.TargetID $report.ImageID}}
    <section class="card stack">
      <div class="cluster spread">
        <h3>{{if $report.TargetID}}Reported content{{else}}Screenshot{{end}}</h3>
        <span class="caption">As it was on {{formatTime $report.CreatedAt}}</span>
      </div>
      {{with $report.Context}}<p class="context multiline secondary" dir="auto">{{.}}</p>{{end}}
      <blockquote class="snapshot stack" dir="auto">
        {{template "person" $owner}}
        {{with $report.Title}}<strong>{{.}}</strong>{{end}}
        {{with $report.Body}}<p class="multiline">{{.}}</p>{{end}}
        {{if $report.ImageID}}<a href="{{$url}}/image" target="_blank"><img src="{{$url}}/image" alt="Reported image" /></a>{{end}}
      </blockquote>
    </section>
    {{end}}
    <section class="card stack">
      <h3>Reported by</h3>
      {{template "person" $content.Reporter}}
      {{with $report.Details}}<p class="multiline" dir="auto">{{.}}</p>{{else}}<p class="secondary">They added no details.</p>{{end}}
    </section>
    {{with $content.Related}}
    <section class="card stack"><h3>Other reports about this account</h3>{{template "report-list" .}}</section>
    {{end}}
  </div>

  <div class="stack">
    {{if eq $report.Status "open"}}
    <section class="card stack">
      <h3>Decision</h3>
      <form class="stack" method="post" action="{{$url}}/dismiss">
        {{template "csrf" .}}
        <button class="button is-outline">Dismiss report</button>
      </form>
      {{if $content.CanRemove}}
      <details class="confirmation" name="decision">
        <summary class="button is-danger">Remove content…</summary>
        <form class="stack" method="post" action="{{$url}}/remove">
          {{template "csrf" .}}
          <p class="secondary">It disappears for everyone, with anything inside it, such as replies, posts or jobs. This can't be undone. Every open report about it is resolved.</p>
          <button class="button is-danger">Remove for everyone</button>
        </form>
      </details>
      {{end}}
      {{if and $report.OwnerID (not $owner.DeletedAt)}}
      <details class="confirmation" name="decision" {{if index .Data.Errors "reason"}}open{{end}}>
        <summary class="button is-danger">Suspend account…</summary>
        <form class="stack" method="post" action="{{$url}}/suspend">
          {{template "csrf" .}}
          {{template "suspension-fields" newTextArea .Data "reason" "Reason (up to 300 characters)" $content.Form.Reason}}
          {{if $content.CanRemove}}
          <label class="checkbox"><input type="checkbox" name="shouldRemove" value="true" {{if $content.Form.ShouldRemove}}checked{{end}} />Also remove this content for good</label>
          {{end}}
          <button class="button is-danger">Suspend {{getName $owner}}</button>
        </form>
      </details>
      {{else if not $report.TargetID}}
      <p class="secondary">This report names no account. To act on it, <a href="/admin/users">find the user</a>, then dismiss the report.</p>
      {{end}}
    </section>
    {{end}}
    {{if and $report.OwnerID (not $owner.DeletedAt)}}
    <section class="card stack"><h3>Reported account</h3>{{template "person" $owner}}{{template "account-details" $owner}}</section>
    {{end}}
  </div>
</div>
{{end}}
