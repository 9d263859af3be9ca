{{define "contact" -}}
{{with buildContactURL .Data.OperatorContact}}<a class="address" href="{{.}}">{{template "address" $.Data.OperatorContact}}</a>{{else}}{{.Data.OperatorContact}}{{end}}
{{- end}}
