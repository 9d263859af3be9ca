{{define "content"}}
<article class="prose">
  <h1>Privacy policy</h1>
  <p>
    <strong>{{.Data.OperatorName}}</strong> ("we") runs Highbeam and is responsible for your personal information.
    Contact: {{template "contact" .}}
  </p>
  <div class="card">
    <h3>In short</h3>
    <ul>
      <li>Only you and our admins see your licence number and licence photo.</li>
      <li>Other drivers and the public never see your hire-me card.</li>
      <li>We keep your city, never your exact position.</li>
      <li>We don't sell your information or use it for advertising.</li>
    </ul>
  </div>

  <h2>1. What we collect</h2>
  <ul>
    <li><strong>Account:</strong> your email address or phone number, role, name, photo, country and city, and when you accepted the terms.</li>
    <li><strong>Licence:</strong> its classes, number, expiry date and photo, and the result of our review.</li>
    <li><strong>Career:</strong> your headline, experience, vehicles, credentials, skills, languages, work history, availability, hire-me cards, applications, saved jobs and alerts.</li>
    <li><strong>Business:</strong> an employer's pages, news, jobs, shortlist and decisions on applicants.</li>
    <li><strong>Community:</strong> your connections, blocks, follows, groups, posts, messages and images, and the streams, calls and matches you take part in.</li>
    <li><strong>Help:</strong> your support requests and reports. A report keeps a copy of the reported content.</li>
    <li><strong>Technical:</strong> your IP address, sign-in sessions, notification token and crash reports.</li>
    <li><strong>Game developers:</strong> your email address and game listings.</li>
  </ul>
  <p>You need a name, a city and an email address or phone number to have an account. Drivers also need a licence class, number and expiry date.</p>

  <h2>2. Why we use it</h2>
  <ul>
    <li><strong>To provide the service you signed up for:</strong> signing you in, showing profiles and jobs, and delivering applications, messages and reminders.</li>
    <li><strong>For our legitimate interest in a safe, working service:</strong> reviewing licences and reports, limiting abuse and fixing faults.</li>
    <li><strong>With your consent,</strong> which you can withdraw: your public link, phone permissions and sharing your name with a game.</li>
    <li><strong>To meet our legal duties.</strong></li>
  </ul>
  <p>"How you fit" compares a profile with a job and shows the result to the driver and the employer. It makes no decision about you.</p>

  <h2>3. Who sees what</h2>
  <div class="table-scroll">
    <table>
      <thead>
        <tr><th scope="col">Information</th><th scope="col">Who can see it</th></tr>
      </thead>
      <tbody>
        <tr><th scope="row">Driver profile</th><td>Other drivers, anyone with your public link, and employers who can see your card, whom you applied to or who are connected with you</td></tr>
        <tr><th scope="row">Availability</th><td>Only those employers</td></tr>
        <tr><th scope="row">Hire-me card</th><td>Employers, except the businesses you hide it from</td></tr>
        <tr><th scope="row">Licence number and photo</th><td>You and our admins</td></tr>
        <tr><th scope="row">Application</th><td>You and that employer</td></tr>
        <tr><th scope="row">Messages</th><td>The two people in the chat, and our admins if one is reported. They aren't end-to-end encrypted</td></tr>
        <tr><th scope="row">Group posts and calls</th><td>Drivers, never employers</td></tr>
        <tr><th scope="row">Streams and their chat</th><td>Drivers or everyone, as the host chooses</td></tr>
        <tr><th scope="row">Business pages and published jobs</th><td>Everyone</td></tr>
      </tbody>
    </table>
  </div>
  <p>
    Your public link doesn't exist until you first share your profile. It can't be guessed, we ask search engines not to
    list it, and you can turn it off. Hiding your card from a business can't stop someone who uses another account.
    Notifications on your lock screen never reveal that you're looking for work.
  </p>

  <h2>4. Your phone's permissions</h2>
  <ul>
    <li><strong>Location</strong> suggests your city, by asking your phone's own map service about a rounded position. A position more exact than a city never leaves your phone.</li>
    <li><strong>Camera and photos</strong> are used for the pictures you choose to add. We remove location and other hidden data from every image.</li>
    <li><strong>Camera and microphone</strong> are used in calls and streams, which pass through our servers. We don't record calls. A stream's video is held only briefly, to deliver it to viewers.</li>
    <li><strong>Notifications</strong> tell you about messages and other activity.</li>
  </ul>
  <p>You can refuse any of these in your phone's settings, and the rest of the app keeps working.</p>

  <h2>5. Who else handles it</h2>
  <ul>
    <li>Our hosting, storage, email, text-message and notification providers, only to do that work for us.</li>
    <li>Sentry, for crash reports. They contain no licence data and none of the content you send to us.</li>
    <li>The developer of a game you play, who gets a player ID for that game only and, if you agree, your display name. Like any website, the game's host sees your IP address.</li>
    <li>Public authorities, where the law requires it.</li>
  </ul>
  <p>Highbeam is used in many countries, so your information may be handled outside yours, with the safeguards that the law requires.</p>

  <h2>6. How long we keep it</h2>
  <p>
    Sign-in codes expire after 10 minutes, and a session after 30 days without use. We keep the rest while you have an
    account. The app keeps a copy of recent lists on your phone for use offline, and clears it when you sign out. Our
    public pages set no cookies. Pages where you sign in use only the cookies needed to do that securely.
  </p>

  <h2 id="delete">7. Deleting your account</h2>
  <p>
    Open More in the app and choose Delete account, or <a href="/delete-account">delete your account on the web</a>.
    Your account is hidden and signed out everywhere straight away. Within 30 days we remove your profile, cards, applications, posts, images and licence data. Your jobs
    close and your groups pass to another member. Messages you sent stay with the people who received them, shown as
    from "Deleted user". An employer's closed jobs stay on record under the business name, hidden from the app.
  </p>

  <h2>8. Your rights</h2>
  <p>
    You can edit your profile in the app, and download your data from Settings. Depending on where you live, you can also ask for a copy of your information,
    have it corrected, deleted or transferred, or object to or restrict how we use it. Use Support in the app or contact
    us: {{template "contact" .}}. You can also complain to your data protection authority.
  </p>

  <h2>9. Children and changes</h2>
  <p>Highbeam isn't for anyone under 18. We'll tell you before an important change to this policy takes effect.</p>
</article>
{{end}}
