#controls {
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  padding: 0 14px 20px;
  touch-action: none;
}
#controls button {
  width: 29%;
  max-width: 124px;
  height: 92px;
  padding: 0;
  border: 2px solid rgba(242, 246, 246, 0.35);
  border-radius: 24px;
  outline: 0;
  background: var(--panel);
  touch-action: none;
}
#controls svg {
  display: block;
  width: 44px;
  margin: auto;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 3;
}
#controls[data-steering='-1'] #left,
#controls[data-steering='1'] #right {
  background: var(--text);
  color: var(--ink);
}
#controls #boost {
  border-color: var(--teal);
  color: var(--teal);
  font-size: calc(13px * var(--race-scale));
  font-weight: 800;
  text-transform: uppercase;
}
#controls #boost[aria-disabled='true'] {
  border-color: rgba(242, 246, 246, 0.2);
  color: var(--muted);
}
#controls #boost:active {
  transform: scale(0.94);
}
#boost svg {
  width: 30px;
  fill: currentColor;
  stroke: none;
}

/* Three segments, filled from the left by --charge, which runs from 0 to 3. */
#boost i {
  display: block;
  width: 60px;
  height: 7px;
  margin: 5px auto 0;
  border-radius: 2px;
  background:
    repeating-linear-gradient(90deg, transparent 0 18px, var(--ink) 18px 21px),
    linear-gradient(90deg, var(--teal) calc(var(--charge) * 21px), #3c4a4c 0);
}
