{{define "contact" -}}
{{with buildContactURL .Data.OperatorContact}}<a href="{{.}}">{{$.Data.OperatorContact}}</a>{{else}}{{.Data.OperatorContact}}{{end}}
{{- end}}
