{{define "contact" -}}
{{with buildContactURL .Data.OperatorContact}}<a href="{{.}}">{{template "address" $.Data.OperatorContact}}</a>{{else}}{{.Data.OperatorContact}}{{end}}
{{- end}}
