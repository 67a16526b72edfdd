/* The portfolio document. It fits both A4 and US Letter; the app chooses the paper. */
@page {
  margin: 40pt;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  --rule: 0.5pt solid #c5cedb;
  max-width: 210mm;
  margin-inline: auto;
  color: #0b1626;
  font:
    9.5pt/1.5 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

a {
  color: inherit;
  text-decoration: none;
}

strong,
dd {
  font-weight: 600;
}

h1,
h2 {
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h3,
.credentials h2,
.running-head {
  color: var(--accent);
  font-size: 7.5pt;
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
  break-after: avoid;
}

ul {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(48mm, 1fr));
  gap: 2mm 5mm;
  margin-top: 1.5mm;
  padding-top: 2mm;
  border-top: var(--rule);
  line-height: 1.35;
  list-style: none;
}

li,
figure,
.contact {
  break-inside: avoid;
}

.secondary {
  color: #566377;
  font-size: 8.5pt;
}

.user-text {
  margin-bottom: 5mm;
  white-space: pre-line;
  unicode-bidi: plaintext;
}

.running-head {
  display: flex;
  justify-content: space-between;
  gap: 8mm;
  padding-top: 2mm;
  border-top: 2pt solid;
}

.running-head span {
  flex: none;
}

/* Cover. The photo takes the height that the text leaves. */
.cover {
  display: flex;
  flex-direction: column;
  gap: 7mm;
  min-height: 234mm;
}

.cover h1 {
  margin-bottom: 1mm;
  font-size: 30pt;
}

.cover .long-heading {
  font-size: 20pt;
}

.cover header .secondary {
  font-size: 10.5pt;
}

.headline {
  font-size: 14pt;
}

.cover-photo {
  position: relative;
  flex: 1;
  min-height: 30mm;
}

.cover-photo img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.contact {
  display: flex;
  align-items: center;
  gap: 8mm;
}

.contact .card-frame {
  flex: none;
  width: 98mm;
}

.contact .card {
  border: var(--rule);
  box-shadow: none;
}

.qr-code {
  flex: 1;
  text-align: center;
}

.qr-code svg {
  display: block;
  width: 42mm;
  margin-inline: auto;
}

/* Project pages */
.sheet {
  display: flow-root;
  break-before: page;
}

.sheet h2 {
  margin-block: 4mm;
  font-size: 20pt;
}

.sheet .long-heading {
  font-size: 13pt;
}

.photos img {
  display: block;
  width: 100%;
}

.project-details {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(38mm, 1fr));
  gap: 2mm 5mm;
  margin-bottom: 4mm;
  padding-bottom: 3mm;
  border-bottom: var(--rule);
  line-height: 1.35;
}

.team {
  display: flow-root;
}

/* Hero layout: a full-width photo, with the others floated beside the text. */
.hero img {
  margin-bottom: 4mm;
}

.hero img + img {
  float: right;
  clear: right;
  width: 34%;
  margin-left: 7mm;
}

/* Mosaic layout: one large photo beside two small ones. Strip layout: one row of small photos. */
.mosaic .photos,
.strip .photos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 2mm 3mm;
  margin-bottom: 4mm;
}

.mosaic img:first-child {
  grid-area: span 2 / span 2;
}

.mosaic .user-text,
.strip .user-text {
  columns: 2;
  column-gap: 6mm;
}

.strip .user-text {
  font-size: 8.25pt;
  line-height: 1.35;
}

/* Recommendations */
figure {
  margin-top: 8mm;
  padding-left: 5mm;
  border-left: 2pt solid var(--accent);
}

figure .user-text {
  margin-bottom: 2mm;
  font-size: 11pt;
}
