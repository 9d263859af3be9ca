<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Driver.DisplayName}} · CV</title>
    <style>
      @page { margin: 15mm; }
      :root {
        --text-secondary: #5a6466;
        --border: #e1e6e6;
        --background: #fff;
        --surface-muted: #f4f6f6;
        --primary: #00756b;
        --primary-surface: #e6f8f6;
        font-size: 10pt;
      }
      * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
      body { color: #11181c; font: 1rem/1.4 Inter, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
      {{template "profile.css"}}
      h1 { font-size: 2.2rem; line-height: 1.15; letter-spacing: -0.02em; }
      a { color: inherit; text-decoration: none; }
      .profile-header { padding-bottom: 14px; border-bottom: 2px solid var(--primary); }
      .profile-header img { width: 92px; height: 92px; border-radius: 50%; object-fit: cover; }
      .profile-section { margin-top: 18px; }
      .profile-section h2 { color: var(--primary); font-size: 1.15rem; break-after: avoid; }
      .timeline li { padding-bottom: 9px; break-inside: avoid; }
      .badge { color: var(--primary); font-weight: 600; }
    </style>
  </head>
  <body>
    <header class="profile-header">
      {{with .Photo}}<img src="{{.}}" alt="" />{{end}}
      <div class="profile-identity">
        {{template "identity" .ProfileDetails}}
        <p>
          {{with .Email}}<a href="mailto:{{.}}">{{.}}</a>{{end}}
          {{if and .Email .Phone}}·{{end}}
          {{with .Phone}}{{.}}{{end}}
          {{if .Driver.IsVerified}}· <span class="badge">Licence verified by Highbeam</span>{{end}}
        </p>
        {{with .PublicURL}}<p class="profile-meta"><a href="{{.}}">{{.}}</a></p>{{end}}
      </div>
    </header>
    {{template "qualifications" .ProfileDetails}}
    {{template "work-history" .ProfileDetails}}
  </body>
</html>
