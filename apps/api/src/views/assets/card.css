.card-frame {
  container-type: inline-size;
}

/* Lengths are in em, and 1em is a fixed share of the card's width. Long text makes the card taller. */
.card {
  display: grid;
  min-height: 57cqw;
  padding: 1.5em;
  border-radius: 1em;
  background: var(--card-background);
  box-shadow:
    0 0 0 1px #ffffff1f,
    0 6px 18px #0b162633;
  color: var(--card-text);
  font-size: 3.5cqw;
  line-height: 1.4;
  print-color-adjust: exact;
}

.card-logo {
  grid-area: logo;
  width: 3.6em;
  height: 3.6em;
  border-radius: 0.5em;
  object-fit: contain;
}

.card-identity {
  display: grid;
  grid-area: identity;
  align-content: start;
  gap: 0.2em;
}

.card-name {
  font-size: 1.75em;
  font-weight: 700;
  line-height: 1.2;
}

.card-credentials {
  color: var(--card-accent-text);
  font-size: 0.9em;
  font-weight: 700;
  letter-spacing: 0.04em;
}

.card-details {
  display: grid;
  grid-area: details;
  align-content: start;
}

.card-details a {
  min-height: 24px;
  align-content: center;
}

.card-label {
  display: none;
}

/* Title block */
.card-1 {
  grid-template: 'identity logo' 1fr 'details details' auto / 1fr auto;
  padding: 0.8em;
  outline: 1px solid var(--card-text);
  outline-offset: -0.8em;
}

.card-1 .card-identity,
.card-1 .card-logo {
  align-self: center;
  margin: 1em;
}

.card-1 .card-details {
  grid-template-columns: 1fr 1fr;
}

.card-1 .card-details > * {
  align-content: start;
  padding: 0.4em 1em;
  border-top: 1px solid;
}

.card-1 .card-details > :nth-child(even) {
  border-left: 1px solid;
}

.card-1 .card-details > :nth-child(odd):last-child {
  grid-column: span 2;
}

.card-1 .card-label {
  display: block;
  color: var(--card-accent-text);
  font-size: 0.72em;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

/* Blueprint */
.card-2 {
  grid-template: 'identity identity' 1fr 'details logo' auto / 1fr auto;
  align-items: end;
  background:
    linear-gradient(#ffffff1a 1px, transparent 1px) 0 0 / 1.3em 1.3em,
    linear-gradient(90deg, #ffffff1a 1px, transparent 1px) 0 0 / 1.3em 1.3em,
    var(--card-background);
}

.card-2 .card-identity {
  align-self: start;
  margin-bottom: 0.8em;
}

/* Steel */
.card-3 {
  grid-template: 'logo details' 1fr 'identity identity' auto / auto 1fr;
  gap: 0.8em;
  padding-left: 2.4em;
  background:
    linear-gradient(90deg, var(--card-accent) 0.8em, transparent 0.8em),
    linear-gradient(135deg, var(--card-background), #111317);
}

.card-3 .card-name {
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.card-3 .card-details {
  text-align: right;
}

/* Studio */
.card-4 {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.7em;
  text-align: center;
}

.card-4 .card-name {
  font-weight: 400;
}

.card-4 .card-identity::after {
  content: '';
  width: 2.8em;
  margin: 0.7em auto 0;
  border-top: 2px solid var(--card-accent);
}

.card-4 .card-details {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 1em;
  font-size: 0.88em;
}
