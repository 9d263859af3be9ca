{{define "content"}}
<article class="prose portal-guide">
  <h1>Build a game</h1>
  <p>A Highbeam game is a web page. When a match starts, the app opens your page on every player's phone, and the SDK connects them.</p>

  <h2>1. Get the SDK</h2>
  <p>Save <a href="{{getAssetURL `highbeam-sdk.js`}}" download="highbeam-sdk.js">highbeam-sdk.js</a> beside your page. Its types and reference are in <a href="{{getAssetURL `highbeam-sdk.d.ts`}}" download="highbeam-sdk.d.ts">highbeam-sdk.d.ts</a>.</p>

  <h2>2. Write the page</h2>
  <p>This is a whole game: whoever taps most in ten seconds wins.</p>
  <pre tabindex="0"><code>&lt;meta name="viewport" content="width=device-width"&gt;
&lt;button id="tap"&gt;Tap!&lt;/button&gt;
&lt;p id="news"&gt;&lt;/p&gt;
&lt;script type="module"&gt;
  import { connectToMatch } from './highbeam-sdk.js';

  const match = await connectToMatch();
  let tapCount = 0;
  tap.onclick = () =&gt; match.send(++tapCount);
  match.on('message', (senderId, count) =&gt; {
    const { name } = match.players.find(({ id }) =&gt; id === senderId);
    news.textContent = `${name} has ${count}`;
  });
  setTimeout(async () =&gt; {
    await match.reportScore(tapCount);
    await match.exit();
  }, 10_000);
&lt;/script&gt;</code></pre>

  <h2>3. Keep to the limits</h2>
  <ul>
    <li>Call <code>connectToMatch</code> before you load anything large. The app gives up after 25 seconds.</li>
    <li>Send at most 20 messages a second, each at most 1,024 bytes as JSON.</li>
    <li>Each player reports their own score, once: points, or a time in milliseconds.</li>
    <li>Design for a phone held upright, and for a weak signal.</li>
    <li>The app doesn't zoom your text. Read the phone's text size from <code>fontScale</code> in the URL fragment, where <code>1.00</code> is the default, and follow it as far as your layout allows.</li>
    <li>Your page runs in a sandboxed frame, so its host must allow framing. It can't leave its own origin, open windows, ask for files, or use the camera, microphone or location. Don't rely on cookies or storage.</li>
  </ul>

  <h2>4. Submit it</h2>
  <p>Host the files at an HTTPS address, then <a href="/developers/games/new">submit your game</a>. Its status and our reviewer's notes appear under Games.</p>
</article>
{{end}}
