/* Sized from the screen, so the back row can read it and nothing needs scrolling. */
.projected {
  --margin-width: 5vw;
  font-size: max(1rem, min(1.7vw, 2.9vh));
}

.projected .band {
  padding-block: 0.75em;
}

.projected .stack {
  gap: 0.6em;
}

.projected h1 {
  font-size: 1.5em;
}

.join-instructions {
  flex: 1 1 20em;
}

.qr-code {
  width: 15em;
  border-radius: var(--radius);
}

.players li {
  padding: 0 0.4em;
  background: var(--accent-surface);
}

.prompt {
  font-size: 1.75em;
}

.question .prompt,
.countdown {
  font: 600 3em/1.25 var(--serif);
}

.question .split > div {
  flex: 1;
}

.countdown {
  color: var(--accent);
}

.question .options li {
  min-height: 3.4em;
  font-size: 1.75em;
}

.leaderboard li {
  display: grid;
  grid-template-columns: 2em minmax(0, 1fr) auto;
  padding: 0.25em 0;
}

.leaderboard li + li {
  border-top: 1px solid var(--rule);
}

.finished .leaderboard {
  font-size: 1.6em;
}
