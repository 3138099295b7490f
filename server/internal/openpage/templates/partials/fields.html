{{/* Both take a formField. */}}
{{define "fieldAttributes"}}id="{{.Name}}" name="{{.Name}}"{{if .Error}} aria-invalid="true" aria-describedby="{{.Name}}-error"{{end}}{{end}}

{{define "fieldError"}}{{if .Error}}<p class="field-error" id="{{.Name}}-error" role="alert">{{.Error}}</p>{{end}}{{end}}
