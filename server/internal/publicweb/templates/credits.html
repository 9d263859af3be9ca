{{define "content"}}
<header class="stack">
  <h1>Credits</h1>
  <p class="secondary">Highbeam is built on work that other people share openly.</p>
</header>
<ul class="card list">
  <li>
    <h2>Cities</h2>
    <p>
      Place names, coordinates and time zones come from <a href="https://www.geonames.org/">GeoNames</a>, under
      <a href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</a>. We filtered and reformatted the list.
    </p>
  </li>
  <li>
    <h2>Typeface</h2>
    <p>
      <a href="https://github.com/rsms/inter">Inter</a>, by the Inter Project Authors, under the
      <a href="{{getSharedAssetURL `inter-license.txt`}}">SIL Open Font License 1.1</a>.
    </p>
  </li>
  <li>
    <h2>Icons</h2>
    <p>
      <a href="https://pictogrammers.com/library/mdi/">Material Design Icons</a>, by Pictogrammers, under the
      <a href="https://www.apache.org/licenses/LICENSE-2.0">Apache License 2.0</a>.
    </p>
  </li>
  <li>
    <h2>Software</h2>
    <p>
      React Native, Expo, Redux Toolkit, Go, Fiber, Huma, GORM, Pion, PostgreSQL, Redis, FFmpeg, libphonenumber and many
      other projects, each under its own licence.
    </p>
  </li>
</ul>
{{end}}
