@page {
  margin: 16mm;
}

:root {
  font-size: 10.5pt;
  color-scheme: light;
}

body,
.profile,
.profile-content,
.project {
  display: block;
  min-height: 0;
  padding-top: 0;
}

.container {
  max-width: none;
  padding-inline: 0;
}

.masthead,
.footer,
.actions,
.next-page,
.person .link {
  display: none;
}

h2 {
  break-after: avoid;
}

li,
.card,
.project-photos a {
  break-inside: avoid;
}

.avatar,
.card {
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

.card {
  border: 1px solid var(--border);
  box-shadow: none;
}

.panel {
  background: none;
}

.profile-sidebar {
  grid-template-columns: 1fr 1fr;
}

.credentials,
.project-photos a:first-child {
  grid-column: 1 / -1;
}

.profile-content > section,
.project-photos {
  margin-block: 24px;
}

.project-grid {
  grid-template-columns: repeat(3, 1fr);
}

.project-photos {
  grid-template-columns: 1fr 1fr;
}

.project-photos img {
  max-height: 125mm;
  background: none;
  object-fit: contain;
}
