// Plays a public stream, and reloads the page when the stream's status changes.
const POLL_INTERVAL_MS = 4000;
const RETRY_DELAY_MS = 2000;

const stream = document.getElementById('stream');
const video = stream.querySelector('video');

function startPlayback() {
  const { playlistUrl } = video.dataset;
  // Older iPhones have no Media Source Extensions, and play HLS natively.
  if (!Hls.isSupported()) {
    video.src = playlistUrl;
    video.addEventListener('error', () => setTimeout(startPlayback, RETRY_DELAY_MS), { once: true });
    return;
  }
  // The Content-Security-Policy allows no worker.
  const player = new Hls({ enableWorker: false, liveSyncDurationCount: 3, liveMaxLatencyDurationCount: 7 });
  player.on(Hls.Events.ERROR, (_event, { fatal }) => {
    if (fatal) {
      player.destroy();
      setTimeout(startPlayback, RETRY_DELAY_MS);
    }
  });
  player.loadSource(playlistUrl);
  player.attachMedia(video);
}

// Browsers start a video by themselves only while it is muted.
function offerSound() {
  const button = document.getElementById('unmute');
  button.hidden = false;
  button.addEventListener('click', () => {
    video.muted = false;
    video.play();
  });
  video.addEventListener('volumechange', () => {
    button.hidden = !video.muted;
  });
}

async function refreshState() {
  const response = await fetch(stream.dataset.stateUrl);
  const state = response.ok ? await response.json() : undefined;
  if (response.status === 404 || (state && state.status !== stream.dataset.status)) {
    location.reload();
  } else if (state && video) {
    document.getElementById('viewer-count').textContent = state.viewerCount;
  }
}

if (video) {
  startPlayback();
  offerSound();
}
// The next poll repeats one that fails.
setInterval(() => refreshState().catch(() => undefined), POLL_INTERVAL_MS);
