{{define "content"}}
{{$content := .Data.Content}}
<header class="page-heading">
  <h1>Overview</h1>
  <p>What is waiting for you, and how the network is growing.</p>
</header>

<section class="tiles" aria-label="Queues">
  {{range .Data.Navigation}}{{if .QueueSQL}}
  <article class="card queue">
    <h2 class="row">{{template "icon" .Icon}}<a class="plain-link" href="{{.GetURL}}">{{.Label}}</a></h2>
    <p><span class="figure">{{formatCount .WaitingCount}}</span> <span class="secondary">waiting</span></p>
    <footer class="cluster spread">
      {{if .WaitingCount}}
      <span class="secondary">Oldest: {{formatAge $.Data.Now .OldestAt}}</span>
      <a class="button is-text is-small" href="{{.GetURL}}/{{.OldestID}}" aria-label="Open oldest in {{.Label}}">Open{{template "icon" "chevron-right"}}</a>
      {{else}}
      <span class="tag tone-success">{{template "icon" "check"}}All caught up</span>
      {{end}}
    </footer>
  </article>
  {{end}}{{end}}
</section>

<section class="stack">
  <div class="cluster spread">
    <h2>Growth</h2>
    <nav class="tabs" aria-label="Period">
      {{range $content.PeriodDayCounts}}<a href="?days={{.}}" {{if eq . $content.DayCount}}aria-current="true"{{end}}>{{.}} days</a>{{end}}
    </nav>
  </div>
  <div class="tiles">
    {{range $index, $chart := $content.Charts}}
    <figure class="card chart series-{{$index}}">
      <figcaption>
        <h3>{{.Label}}</h3>
        <span class="figure">{{formatNumber .Total}}</span>
        <p class="caption">{{formatNumber .PreviousTotal}} in the {{$content.DayCount}} days before</p>
      </figcaption>
      <svg role="img" aria-label="{{.Label}} per day from {{.FirstDay}} to {{.LastDay}}: {{.Total}} in total">
        <line x2="100%" /><line x2="100%" y1="50%" y2="50%" /><line x2="100%" y1="100%" y2="100%" />
        <g class="axis">
          <text x="100%" dx="6" dy="4">{{formatNumber .AxisMax}}</text>
          <text x="100%" dx="6" y="50%" dy="4">{{formatNumber .AxisMiddle}}</text>
          <text x="100%" dx="6" y="100%" dy="4">0</text>
          <text y="100%" dy="1.6em">{{.FirstDay}}</text>
          <text x="100%" y="100%" dy="1.6em" text-anchor="end">{{.LastDay}}</text>
        </g>
        {{range .Bars}}<rect x="{{.X}}" y="{{.Y}}" width="{{.Width}}" height="{{.Height}}" rx="1.5"><title>{{.Tooltip}}</title></rect>{{end}}
      </svg>
    </figure>
    {{end}}
  </div>
</section>

<section class="stack">
  <div class="cluster spread">
    <h2>Recent activity</h2>
    <a class="button is-text is-small" href="/admin/audit">See all</a>
  </div>
  {{template "audit-table" $content.RecentEntries}}
</section>
{{end}}
