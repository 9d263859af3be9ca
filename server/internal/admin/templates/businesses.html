{{define "content"}}
{{$list := .Data.Content}}
<header class="page-heading">
  <h1>Businesses</h1>
  <p>Open a business to check it against its owner and give it the verified badge.</p>
</header>
<div class="cluster spread">
  <nav class="tabs" aria-label="Badge">
    <a href="?search={{$list.Search}}" {{if eq $list.Filter ""}}aria-current="true"{{end}}>All</a>
    <a href="?search={{$list.Search}}&filter=unverified" {{if eq $list.Filter "unverified"}}aria-current="true"{{end}}>Not verified</a>
    <a href="?search={{$list.Search}}&filter=verified" {{if eq $list.Filter "verified"}}aria-current="true"{{end}}>Verified</a>
  </nav>
  {{template "search" $list}}
</div>
{{if $list.Rows}}
<div class="table-scroll">
  <table class="records">
    <thead><tr><th>Business</th><th>Owner</th><th>Category</th><th>City</th><th>Badge</th></tr></thead>
    <tbody>
      {{range $list.Rows}}
      <tr>
        <td>
          <a class="person row-link" href="/admin/users/{{.User.ID}}">
            {{template "avatar" newAvatar .Item.ID .Item.Name (getThumbnailURL .Item.LogoID) "is-small" "is-square"}}<span>{{.Item.Name}}</span>
          </a>
        </td>
        <td>{{getName .User}}</td>
        <td class="is-meta">{{formatEnum .Item.Category}}</td>
        <td class="is-meta">{{formatCity .Item.CityID}}</td>
        <td>{{if .Item.VerifiedAt}}<span class="tag tone-success">{{template "icon" "check-decagram"}}Verified</span>{{else}}<span class="tag">Not verified</span>{{end}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else}}{{template "no-results" "Check the spelling, or search for part of the name."}}{{end}}
{{template "pager" $list}}
{{end}}
