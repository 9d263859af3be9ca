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
  font-size: 28px;
  font-style: italic;
  font-weight: 900;
  text-transform: uppercase;
}
#splash {
  background: linear-gradient(160deg, #00635b, #062b2a);
  font-size: 16px;
}
#splash h1 {
  margin-bottom: 8px;
  font-size: 38px;
}
#splash em {
  color: var(--amber);
}
#results section {
  width: 100%;
  max-width: 380px;
  padding: 0 16px 16px;
  overflow: auto;
  border-radius: 20px;
  background: #172223;
}

/* A chequered flag. */
#results section::before {
  content: '';
  display: block;
  height: 24px;
  margin: 0 -16px 18px;
  background: repeating-conic-gradient(var(--text) 0 25%, var(--ink) 0 50%) 0 0 / 24px 24px;
}
#results h1 {
  margin-bottom: 12px;
  color: var(--amber);
}
#results li {
  height: 44px;
  padding: 0 10px;
  border-radius: 10px;
  font-size: 16px;
  text-align: left;
}
#results .is-own {
  background: #123330;
}
#results .rank {
  width: 26px;
  margin-right: 10px;
  font-size: 14px;
  line-height: 26px;
}
#results .detail {
  margin-left: 10px;
}
#exit {
  width: 100%;
  height: 52px;
  margin-top: 16px;
  border-radius: 12px;
  background: linear-gradient(90deg, #00857a, #00635b);
  font-size: 16px;
  font-weight: 700;
}
#exit:active {
  opacity: 0.8;
}
