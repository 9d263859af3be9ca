.stream {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
  align-items: center;
}

.stream video {
  width: 100%;
  max-height: 72dvh;
  aspect-ratio: 9 / 16;
  border-radius: 16px;
  background: #000;
}

@media (min-width: 40em) {
  .stream {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
