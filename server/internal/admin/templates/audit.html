{{define "content"}}
{{$list := .Data.Content}}
<header class="page-heading">
  <h1>Audit log</h1>
  <p>Every sign-in, decision and licence photo view, newest first.</p>
</header>
<form class="search">
  <select name="filter" aria-label="Action">
    <option value="">All actions</option>
    {{range $list.Options}}<option value="{{.Action}}" {{if eq .Action $list.Filter}}selected{{end}}>{{.Label}}</option>{{end}}
  </select>
  <button class="button is-text is-small">Filter</button>
</form>
{{if $list.Rows}}{{template "audit-table" $list.Rows}}{{else}}{{template "no-results" "No admin has done this yet. Choose another action."}}{{end}}
{{template "pager" $list}}
{{end}}
