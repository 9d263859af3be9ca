.overlay {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 16px;
  background: rgba(11, 18, 19, 0.6);
  text-align: center;
}
.overlay h1 {
  font-size: min(36px, 28px * var(--overlay-scale));
  font-style: italic;
  font-weight: 900;
  text-transform: uppercase;
}
#splash {
  background: linear-gradient(160deg, #00635b, #062b2a);
  font-size: calc(16px * var(--overlay-scale));
}
#splash h1 {
  margin-bottom: 8px;
  font-size: min(48px, 38px * var(--overlay-scale));
}
#splash em {
  color: var(--amber);
}
#results section {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 380px;
  padding: 0 16px 16px;
  overflow: hidden;
  border-radius: 20px;
  background: #172223;
}

/* A chequered flag. */
#results section::before {
  content: '';
  flex: none;
  height: 24px;
  margin: 0 -16px 18px;
  background: repeating-conic-gradient(var(--text) 0 25%, var(--ink) 0 50%) 0 0 / 24px 24px;
}
#results h1 {
  margin-bottom: 12px;
  color: var(--amber);
}
#results ol {
  overflow: auto;
}

/* With large text, the time moves under the name. */
#results li {
  flex-wrap: wrap;
  align-content: center;
  min-height: 44px;
  padding: 4px 10px;
  border-radius: 10px;
  font-size: calc(16px * var(--overlay-scale));
  text-align: left;
}
#results .is-own {
  background: #123330;
}
#results .rank {
  width: calc(26px * var(--race-scale));
  margin-right: 10px;
  font-size: calc(14px * var(--race-scale));
  line-height: calc(26px * var(--race-scale));
}
#results .name {
  min-width: 4.5em;
}
#results .detail {
  margin-left: auto;
  padding-left: 10px;
}
#exit {
  flex: none;
  min-height: 52px;
  margin-top: 16px;
  padding: 8px;
  border-radius: 12px;
  background: linear-gradient(90deg, #00857a, #00635b);
  font-size: calc(16px * var(--overlay-scale));
  font-weight: 700;
}
#exit:active {
  opacity: 0.8;
}
