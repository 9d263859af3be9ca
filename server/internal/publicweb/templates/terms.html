{{define "content"}}
<article class="prose">
  <h1>Terms of use</h1>
  <p>
    Highbeam is run by <strong>{{.Data.OperatorName}}</strong> ("we"). These terms cover the app, its web pages and the
    developer portal. You accept them when you create an account. The <a href="/privacy">Privacy policy</a> explains how
    we handle your information.
  </p>
  <p class="notice tone-warning">
    {{template "icon" "steering"}}
    <span><strong>Never handle your phone while driving.</strong> Park before you type, turn on a camera, watch a stream, go live or play.</span>
  </p>

  <h2>1. Your account</h2>
  <ul>
    <li>You must be at least 18.</li>
    <li>Driver accounts are for drivers only. You need a current driving licence to open one.</li>
    <li>Employer accounts are for people who are allowed to recruit for the business they name.</li>
    <li>You choose Driver or Employer when you sign up, and can't change it afterwards.</li>
    <li>Keep your details true and up to date. Don't share your sign-in codes or let anyone else use your account.</li>
  </ul>

  <h2>2. Licences and the verified badge</h2>
  <p>
    The badge means that we compared a photo of a licence with the details the driver entered. It isn't a check with the
    licensing authority, a background check or proof of the right to work. Changing your licence details removes the
    badge until we review them again, and an expired licence shows no badge. If we reject your licence, we tell you why
    and withdraw your hire-me card. You can then send it again.
  </p>

  <h2>3. Jobs and hiring</h2>
  <ul>
    <li>We aren't a party to any job, and we don't promise work, applicants or pay. Any contract is between the driver and the employer.</li>
    <li>Employers must post real jobs with honest pay and conditions, follow employment and equality law, and never charge a driver to apply.</li>
    <li>Employers make their own licence and right-to-work checks, and use drivers' information only to recruit.</li>
    <li>"How you fit" compares a job with a profile. It is advice, and never blocks or rejects an application.</li>
    <li>Applying shares your profile with the employer and sends them a connection request.</li>
    <li>You can have one active hire-me card. It expires after 30 days. Hiding it from a business can't stop someone who uses another account.</li>
  </ul>

  <h2>4. How to behave</h2>
  <p>In profiles, jobs, groups, messages, calls, streams and games, you must not:</p>
  <ul>
    <li>harass, threaten or discriminate against anyone;</li>
    <li>share anything illegal, sexually explicit or violent, or anything that exploits a child;</li>
    <li>show or encourage dangerous driving;</li>
    <li>pretend to be another person or business, or use a licence that isn't yours;</li>
    <li>send spam, run scams or share material that you have no right to share;</li>
    <li>publish someone's private information, or record a call without everyone's agreement;</li>
    <li>collect people's data in bulk, get around a block or a limit, or disrupt the service.</li>
  </ul>

  <h2>5. Safety at the wheel</h2>
  <p>
    Follow the law on phone use, driving hours and rest wherever you drive. Calls start with the camera off. Before you
    turn on a camera, go live or start a game, we ask you to confirm that you're parked. Traffic news comes from other
    drivers and can be wrong. Highbeam can't call the emergency services.
  </p>

  <h2>6. What you post</h2>
  <p>
    Your content stays yours, and you're responsible for it. You give us a worldwide, non-exclusive, royalty-free
    permission to store it, resize it and show it to the audience you chose, only to run Highbeam. That permission ends
    when the content is deleted, apart from the copies described in the Privacy policy.
  </p>

  <h2>7. Games</h2>
  <p>
    Outside developers make and host some of the games. We review a game before it is listed and again when its address
    changes, and we can remove it at any time. Developers must have the rights to their game, use player data only to
    run it, and never ask players for sign-in codes, licence details or payment details.
  </p>

  <h2>8. Reports, blocks and suspension</h2>
  <p>
    You can block a person, and report a profile, card, page, job, post, message, stream or game. We may remove content
    or suspend an account that breaks these terms or the law, including a driver account that doesn't belong to a
    driver. If you think we got it wrong, contact us and we'll look again.
  </p>

  <h2>9. Closing your account</h2>
  <p>
    You can delete your account at any time: open More in the app and choose Delete account. It is hidden straight away,
    and deletion completes within 30 days. It can't be undone.
  </p>

  <h2>10. Our responsibility</h2>
  <p>
    We run Highbeam with reasonable care, but can't promise that it will always be available or that what other people
    post is accurate. As far as the law allows, we aren't liable for what other users or game developers do, or for lost
    earnings or business. Nothing here limits liability that the law doesn't let us limit, or takes away your rights
    under the law of the country where you live. Your mobile provider's data charges apply.
  </p>

  <h2>11. Changes and contact</h2>
  <p>
    We may change Highbeam and these terms. We'll tell you before an important change takes effect, and you can delete
    your account if you don't agree with it.
  </p>
  <p>For questions and complaints, use Support in the app or contact {{.Data.OperatorName}}: {{template "contact" .}}</p>
</article>
{{end}}
