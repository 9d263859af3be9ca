<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{.Title}} · Highbeam</title>
    {{if .IsNoIndex}}<meta name="robots" content="noindex, nofollow" />{{end}}
    {{with .Description}}
    <meta name="description" content="{{.}}" />
    <meta property="og:description" content="{{.}}" />
    {{end}}
    <meta property="og:site_name" content="Highbeam" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="{{.Title}}" />
    <meta property="og:url" content="{{.BaseURL}}{{.Path}}" />
    <meta property="og:image" content="{{.BaseURL}}{{or .ImageURL (getSharedAssetURL `icon.png`)}}" />
    <meta name="twitter:card" content="summary" />
    <link rel="icon" type="image/svg+xml" href="{{getSharedAssetURL `favicon.svg`}}" />
    <link rel="apple-touch-icon" href="{{getSharedAssetURL `icon.png`}}" />
    <link rel="stylesheet" href="{{getSharedAssetURL `fonts.css`}}" />
    <link rel="stylesheet" href="{{getSharedAssetURL `base.css`}}" />
    <link rel="stylesheet" href="{{getSharedAssetURL `components.css`}}" />
    <link rel="stylesheet" href="{{getSharedAssetURL `controls.css`}}" />
    {{range .Stylesheets}}<link rel="stylesheet" href="{{getAssetURL .}}" />{{end}}
    {{range .Scripts}}<script defer src="{{getAssetURL .}}"></script>{{end}}
  </head>
  <body{{if .IsWide}} class="is-wide"{{end}}>
    <a class="skip-link button" href="#main">Skip to content</a>
    <header class="site-header">
      <div class="container">
        <a class="brand" href="/"><span class="brand-mark"></span>Highbeam</a>
        {{block "navigation" .}}{{end}}
      </div>
    </header>
    <main id="main">
      {{block "hero" .}}{{end}}
      <div class="container page">{{template "content" .}}</div>
    </main>
    <footer class="site-footer">
      <div class="container">
        <span>Highbeam, the network for professional drivers</span>
        <nav aria-label="About">
          <a href="/terms">Terms</a>
          <a href="/privacy">Privacy</a>
          <a href="/credits">Credits</a>
          <a href="/developers">Developers</a>
        </nav>
      </div>
    </footer>
  </body>
</html>
