{{define "hero"}}
<section class="landing-hero">
  <div class="container">
    <h1>Get seen. Get hired.<br />Never drive alone.</h1>
    <p>The career and community app for professional drivers, and the businesses that hire them. For iPhone and Android.</p>
    <a class="button" href="highbeam://">{{template "icon" "cellphone"}}Open the app</a>
  </div>
</section>
{{end}}

{{define "content"}}
<section class="stack">
  <h2>For drivers</h2>
  <div class="grid">
    <article class="card stack">
      <span class="icon-badge">{{template "icon" "card-account-details-outline"}}</span>
      <h3>A profile that replaces your CV</h3>
      <p class="secondary">Your licence, vehicles and work history in one place. Share it with a link or a QR code.</p>
    </article>
    <article class="card stack">
      <span class="icon-badge">{{template "icon" "briefcase-outline"}}</span>
      <h3>Jobs that know your licence</h3>
      <p class="secondary">See the pay first and how you fit, then apply with your profile.</p>
    </article>
    <article class="card stack">
      <span class="icon-badge">{{template "icon" "eye-off-outline"}}</span>
      <h3>Look for work discreetly</h3>
      <p class="secondary">Post a hire-me card that only employers see, and hide it from the businesses you choose.</p>
    </article>
    <article class="card stack">
      <span class="icon-badge">{{template "icon" "account-group-outline"}}</span>
      <h3>Groups, near and far</h3>
      <p class="secondary">Swap advice and openings in local and global groups that are for drivers only.</p>
    </article>
    <article class="card stack">
      <span class="icon-badge">{{template "icon" "headset"}}</span>
      <h3>Calls and live streams</h3>
      <p class="secondary">Hear about the road ahead in your city's traffic room, or go live once you're parked.</p>
    </article>
    <article class="card stack">
      <span class="icon-badge">{{template "icon" "gamepad-variant-outline"}}</span>
      <h3>Games for your break</h3>
      <p class="secondary">Race other drivers while you wait to be loaded.</p>
    </article>
  </div>
</section>
<section class="stack">
  <h2>For employers</h2>
  <div class="grid">
    <article class="card stack">
      <span class="icon-badge">{{template "icon" "steering"}}</span>
      <h3>Find drivers who are looking</h3>
      <p class="secondary">Browse hire-me cards, see whose licence is verified and shortlist with one tap.</p>
    </article>
    <article class="card stack">
      <span class="icon-badge">{{template "icon" "truck-outline"}}</span>
      <h3>Post jobs and follow applicants</h3>
      <p class="secondary">Say which licence class you need, see how each applicant fits and message them in the app.</p>
    </article>
    <article class="card stack">
      <span class="icon-badge">{{template "icon" "domain"}}</span>
      <h3>Put your business on show</h3>
      <p class="secondary">Your page in the directory carries your news and open jobs to the drivers who follow it.</p>
    </article>
  </div>
</section>
<p class="secondary">Highbeam is run by {{.Data.OperatorName}}. Contact: {{template "contact" .}}</p>
{{end}}
