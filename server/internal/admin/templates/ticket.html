{{define "content"}}
{{$content := .Data.Content}}{{$ticket := $content.Ticket}}{{$url := printf "/admin/tickets/%s" $ticket.ID}}{{$isOpen := eq $ticket.Status "open"}}
<header class="cluster spread">
  <div class="page-heading">
    <a class="back-link" href="/admin/tickets">{{template "icon" "chevron-left"}}Support</a>
    <div class="cluster">
      <h1>{{formatEnum $ticket.Category}} ticket</h1>
      {{if not $isOpen}}<span class="tag">Closed</span>
      {{else if $ticket.IsAnswered}}<span class="tag tone-success">Answered</span>
      {{else}}<span class="tag tone-warning">Needs a reply</span>{{end}}
    </div>
    <p>Opened {{formatAge .Data.Now $ticket.CreatedAt}} ago</p>
  </div>
  <form method="post" action="{{$url}}/{{if $isOpen}}close{{else}}reopen{{end}}">
    {{template "csrf" .}}
    <button class="button is-outline is-small">{{if $isOpen}}Close ticket{{else}}Reopen ticket{{end}}</button>
  </form>
</header>

<div class="columns">
  <div class="stack">
    <article class="card stack">
      <div class="cluster spread">{{template "person" $content.User}}<span class="caption">{{formatTime $ticket.CreatedAt}}</span></div>
      <p class="multiline" dir="auto">{{$ticket.Message}}</p>
    </article>
    {{range $content.Replies}}
    {{$isAdmin := eq .User.Role "admin"}}
    <article class="card stack {{if $isAdmin}}is-tinted{{end}}">
      <div class="cluster spread">
        {{if $isAdmin}}<span class="person">{{template "avatar" newAvatar .User.ID .User.DisplayName "" "is-small"}}<span>{{.User.DisplayName}}</span></span>
        {{else}}{{template "person" .User}}{{end}}
        <span class="caption">{{formatTime .Item.CreatedAt}}</span>
      </div>
      <p class="multiline" dir="auto">{{.Item.Body}}</p>
    </article>
    {{end}}
    <form class="card stack" method="post" action="{{$url}}/reply">
      {{template "csrf" .}}
      <input type="hidden" name="id" value="{{$content.Form.ID}}" />
      {{template "textarea" newTextArea .Data "body" "Your reply (up to 2,000 characters)" $content.Form.Body}}
      <div class="cluster">
        <button class="button is-small">Send reply</button>
        <button class="button is-outline is-small" name="shouldClose" value="true">Send and close</button>
        <span class="caption">They see it from Highbeam support, without your name.</span>
      </div>
    </form>
  </div>

  <section class="card stack">
    <h3>Sender</h3>
    {{template "person" $content.User}}
    {{if not $content.User.DeletedAt}}{{template "account-details" $content.User}}{{end}}
    {{with $ticket.DeviceInfo}}<p class="secondary">{{template "icon" "cellphone"}} {{.}}</p>{{end}}
  </section>
</div>
{{end}}
