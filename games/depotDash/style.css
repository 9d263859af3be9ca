@import './view/hud.css';
@import './view/controls.css';
@import './view/overlays.css';

:root {
  --ink: #0b1213;
  --text: #f2f6f6;
  --muted: #b9c4c5;
  --teal: #5ce0d2;
  --amber: #f5c46b;
  --panel: rgba(11, 18, 19, 0.78);
  --race-scale: 1;
  --overlay-scale: 1;
}
* {
  box-sizing: border-box;
}
h1,
p,
ol {
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  background: var(--ink);
  color: var(--text);
  font:
    500 14px/1.3 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}
#view,
#hud,
#controls,
.overlay {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
button {
  border: 0;
  color: inherit;
  font: inherit;
}
ol {
  padding: 0;
  list-style: none;
}
li {
  display: flex;
  align-items: center;
}
.rank {
  flex: none;
  border-radius: 30%;
  background: var(--color);
  color: var(--ink);
  text-align: center;
}
.name {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.is-own {
  font-weight: 800;
}
