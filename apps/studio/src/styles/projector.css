/* Sized from the screen, so the back row can read it and nothing needs scrolling. */
.projected {
  --margin-width: 3vw;
  font-size: max(1rem, min(1.7vw, 2.9vh));
}

/* A projector washes out thin lines, so these pages use areas of colour instead. */
.projected::before,
.projected::after {
  display: none;
}

.projected main,
.finished {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.projected .band {
  padding: 0.6em var(--margin-width);
  border: 0;
}

.projected .title {
  background: var(--surface);
}

.projected .stack {
  gap: 0.6em;
}

.projected h1 {
  font-size: 1.5em;
}

.projected li {
  --tile: var(--sand);
}

.projected li:nth-child(4n + 2) {
  --tile: var(--sky);
}

.projected li:nth-child(4n + 3) {
  --tile: var(--apricot);
}

.projected li:nth-child(4n) {
  --tile: var(--lilac);
}

.join-instructions {
  flex: 1 1 20em;
}

.qr-code {
  width: 15em;
  border-radius: var(--radius);
}

.players {
  gap: 0.4em;
}

.players li {
  padding: 0.15em 0.6em;
  border-radius: var(--radius);
  background: var(--tile);
  font-weight: 600;
}

.prompt {
  font-size: 1.75em;
}

.question,
.question .options,
.question .split > div {
  flex: 1;
}

.question .prompt,
.countdown {
  font: 600 2.75em/1.25 var(--serif);
}

.question .prompt + p {
  font-size: 1.6em;
}

.countdown {
  display: grid;
  place-items: center;
  width: 1.9em;
  height: 1.9em;
  border-radius: 50%;
  background: var(--accent);
  color: var(--page);
}

.question .options {
  grid-auto-rows: 1fr;
  gap: 0.6em;
}

.question .options li {
  justify-content: center;
  border: 0;
  background: var(--tile);
  font-size: 2.25em;
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
}

.reveal .options li {
  border: 0;
  background: var(--surface);
  font-size: 1.25em;
}

.reveal .options li.correct {
  background: var(--success);
  color: var(--page);
  font-weight: 600;
}

.reveal .correct progress {
  background: color-mix(in srgb, var(--page) 30%, transparent);
}

.leaderboards {
  display: flex;
  gap: 3em;
}

.leaderboard {
  flex: 1;
}

.leaderboard li {
  display: grid;
  grid-template-columns: 2em minmax(0, 1fr) auto;
  margin-bottom: 0.2em;
  padding: 0.15em 0.6em;
  border-radius: var(--radius);
  background: var(--surface);
}

.leaderboard .winner {
  background: var(--sand);
  font-weight: 600;
}

.finished .leaderboards {
  flex: 1;
  align-items: center;
}

.finished .leaderboard {
  font-size: 1.25em;
}

.podium {
  display: flex;
  flex: 2;
  align-items: end;
  justify-content: center;
  gap: 0.5em;
  list-style: none;
}

.podium li {
  flex: 0 1 33%;
  min-width: 0;
  font: 600 1.5em/1.25 var(--serif);
  text-align: center;
}

.podium li:nth-child(2) {
  order: -1;
}

/* Players who share a rank stand equally high. */
.podium-step {
  display: flex;
  flex-direction: column;
  height: 5.5em;
  margin-top: 0.3em;
  padding-top: 0.3em;
  border-radius: var(--radius);
  background: var(--tile);
}

.podium-step[data-rank='1'] {
  height: 11em;
}

.podium-step[data-rank='2'] {
  height: 8em;
}

.podium-step strong {
  font-size: 2.5em;
}
