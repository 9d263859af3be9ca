<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Depot Dash</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script defer src="main.js"></script>
  </head>
  <body>
    <canvas id="view" role="img" aria-label="The race track"></canvas>

    <div id="hud" hidden>
      <div class="meters">
        <p class="panel position"><b id="position"></b> <span id="player-count"></span></p>
        <p class="panel meter"><span>Lap</span> <b id="lap"></b></p>
        <p class="panel meter"><span>Time</span> <b id="time"></b></p>
      </div>
      <ol id="standings" class="panel" aria-label="Positions"></ol>
      <p id="banner" role="status"></p>
      <p id="slipstream" class="panel">Slipstream</p>
      <div id="start" class="panel">
        <span id="track-name"></span>
        <div id="lights"><i></i><i></i><i></i></div>
        <b id="countdown" role="timer"></b>
        <p id="instructions">Hold left or right to steer.<br />Collect fuel, then tap Boost.</p>
      </div>
    </div>

    <div id="controls" hidden>
      <button id="left" aria-label="Steer left">
        <svg viewBox="0 0 24 24"><path d="m15 5-7 7 7 7" /></svg>
      </button>
      <button id="boost">
        <svg viewBox="0 0 24 24"><path d="M13.5 2 5 14h6l-1 8 9-12.5h-6z" /></svg>
        Boost <i></i>
      </button>
      <button id="right" aria-label="Steer right">
        <svg viewBox="0 0 24 24"><path d="m9 5 7 7-7 7" /></svg>
      </button>
    </div>

    <div id="results" class="overlay" hidden>
      <section>
        <h1 id="results-title"></h1>
        <ol id="results-rows" aria-label="Results"></ol>
        <button id="exit">Continue</button>
      </section>
    </div>

    <p id="reconnecting" role="alert" hidden>Reconnecting… keep driving</p>

    <div id="splash" class="overlay">
      <h1>Depot <em>Dash</em></h1>
      <p id="splash-message">Joining the race…</p>
    </div>
  </body>
</html>
