{{define "icon" -}}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{getIconPath .}}" /></svg>
{{- end}}

{{define "avatar" -}}
<span class="avatar avatar-color-{{.ColorIndex}} {{.Classes}}" aria-hidden="true">
  {{- if .ImageURL}}<img src="{{.ImageURL}}" alt="" />{{else}}{{.Initials}}{{end -}}
</span>
{{- end}}

{{/* Takes an email or web address. A line can break between its parts. */}}
{{define "address" -}}
{{range $index, $part := splitAddress .}}{{if $index}}<wbr />{{end}}{{$part}}{{end}}
{{- end}}
