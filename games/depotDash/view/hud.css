#hud {
  padding: 12px;
}
.panel {
  border-radius: 12px;
  background: var(--panel);
}

/* The row keeps its size, so larger text takes its room from the padding. */
.meters {
  display: flex;
  height: 52px;
}
.meters .panel {
  padding: 0 calc(24px - 12px * var(--race-scale));
}
.meters span {
  color: var(--muted);
  font-size: calc(12px * var(--race-scale));
}
.position {
  margin-right: auto;
  line-height: 50px;
  white-space: nowrap;
}
.position b {
  color: var(--amber);
  font-size: 30px;
  font-style: italic;
  font-weight: 900;
}
.meter {
  display: grid;
  align-content: center;
  margin-left: 8px;
}
.meter b {
  font-size: min(22px, 18px * var(--race-scale));
  line-height: 1.1;
}
.meter:last-child {
  width: 112px;
}
#standings {
  width: calc(44px + 72px * var(--race-scale));
  margin-top: 8px;
  padding: 5px 8px;
  font-size: calc(12px * var(--race-scale));
}
#standings li {
  height: calc(21px * var(--race-scale));
}
#standings li:nth-child(n + 5):not(.is-own) {
  display: none;
}
#standings .rank {
  width: calc(16px * var(--race-scale));
  margin-right: 6px;
  font-size: calc(11px * var(--race-scale));
  line-height: calc(16px * var(--race-scale));
}
#banner {
  position: absolute;
  top: 32%;
  right: 0;
  left: 0;
  font-size: calc(28px * var(--race-scale));
  font-style: italic;
  font-weight: 900;
  text-align: center;
  text-shadow: 0 2px 8px var(--ink);
  text-transform: uppercase;
}
#slipstream {
  position: absolute;
  right: 14px;
  bottom: 120px;
  padding: 3px 10px;
  color: var(--teal);
  font-size: calc(12px * var(--race-scale));
  font-weight: 800;
  text-transform: uppercase;
}
#start {
  position: absolute;
  bottom: 44%;
  left: 50%;
  width: calc(228px * var(--race-scale));
  max-width: calc(100% - 24px);
  padding: 12px;
  background: var(--ink);
  text-align: center;
  transform: translateX(-50%);
}
#track-name {
  color: var(--teal);
  font-size: calc(12px * var(--race-scale));
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
#lights {
  display: flex;
  justify-content: center;
  margin: 8px 0 4px;
}
#lights i {
  width: 36px;
  height: 36px;
  margin: 0 5px;
  border-radius: 50%;
  background: #2a3839;
}
#lights[data-state='1'] i:first-child,
#lights[data-state='2'] i:not(:last-child),
#lights[data-state='3'] i {
  background: #ff5a4f;
  box-shadow: 0 0 16px #ff5a4f;
}
#lights[data-state='go'] i {
  background: #4be37a;
  box-shadow: 0 0 16px #4be37a;
}
#countdown {
  font-size: calc(26px * var(--race-scale));
  font-style: italic;
  font-weight: 900;
}
#instructions {
  color: var(--muted);
  font-size: calc(13px * var(--race-scale));
}
#reconnecting {
  position: absolute;
  bottom: calc(120px + 28px * var(--race-scale));
  left: 50%;
  width: max-content;
  max-width: calc(100% - 28px);
  padding: 6px 14px;
  border-radius: 16px;
  background: var(--amber);
  color: var(--ink);
  font-size: calc(14px * var(--race-scale));
  font-weight: 700;
  text-align: center;
  transform: translateX(-50%);
}

/* On a short screen the list would cover the road ahead. The position and the map remain. */
@media (max-height: 600px) {
  #standings {
    display: none;
  }
}
