.legal {
  max-width: 680px;
  padding-top: 32px;
  line-height: 1.55;
}

.legal h1 {
  font-size: 1.75rem;
}

.legal h2 {
  margin: 28px 0 0;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 600;
  letter-spacing: normal;
  text-transform: none;
}

.legal :is(p, li) {
  margin-top: 8px;
}

.legal :is(ul, ol) {
  padding-left: 24px;
  list-style: revert;
}

.legal a {
  color: var(--link);
  text-decoration: underline;
}
