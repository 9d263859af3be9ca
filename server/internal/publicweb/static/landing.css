.landing-hero {
  padding-block: clamp(32px, 6vw, 72px) 232px;
  background:
    url(road.svg) center bottom / max(100%, 1200px) 240px no-repeat,
    linear-gradient(#062b2a, #00635b 60%, #00857a);
  color: var(--on-brand);
  text-align: center;
}

.landing-hero h1 {
  font-size: clamp(min(1.875rem, 14vw), 7vw, 3.5rem);
  line-height: 1.12;
  text-wrap: balance;
}

.landing-hero p {
  max-width: 33.75rem;
  margin: 16px auto 24px;
  font-size: 1.0625rem;
}

.landing-hero .button {
  background: #fff;
  color: #00635b;
}

.landing-hero :focus-visible {
  outline-color: var(--on-brand);
}

section + section {
  margin-top: 16px;
}
