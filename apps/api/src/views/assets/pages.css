.profile,
.project,
.profile-sidebar,
.profile-content,
.project-summary,
.project-photos {
  display: grid;
  align-content: start;
  gap: 16px;
}

/* The card overlaps the masthead. */
.masthead:has(+ .profile) {
  margin-bottom: -104px;
  padding-bottom: 104px;
}

.project-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
}

.project-grid a {
  display: grid;
}

.project-grid img {
  aspect-ratio: 10 / 7;
  margin-bottom: 6px;
  object-fit: cover;
}

.project-grid img,
.project-photos img {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 12px;
  background: var(--surface);
}

.project-grid a:hover strong,
.list-link:hover strong {
  text-decoration: underline;
}

.list-link .avatar {
  width: 48px;
  height: 48px;
  font-size: 17px;
}

.thumbnail {
  flex: none;
  border-radius: 8px;
  object-fit: cover;
}

.recommendation {
  margin-top: 8px;
}

.expired {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}

.next-page {
  margin-top: 16px;
}

.empty {
  padding-block: 40px;
  text-align: center;
}

.project {
  padding-top: 24px;
}

.project h1 {
  font-size: 1.75rem;
}

.project-details {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding-block: 12px;
}

.project-details dd {
  font-weight: 500;
}

.notice {
  display: grid;
  justify-items: center;
  gap: 16px;
  max-width: 440px;
  padding-top: 72px;
  text-align: center;
}

.notice .avatar {
  width: 96px;
  height: 96px;
  font-size: 34px;
}

.notice .link {
  padding: 14px;
}

@media (min-width: 560px) and (max-width: 899px) {
  .profile {
    max-width: 560px;
  }
}

@media (min-width: 900px) {
  .profile,
  .project {
    grid-template-columns: 400px 1fr;
    gap: 40px;
  }

  /* The team goes under the summary, beside the photos. */
  .project {
    grid-template-rows: auto 1fr;
    row-gap: 24px;
  }

  .project-photos {
    grid-row: span 2;
  }

  .profile-content {
    gap: 32px;
    padding-top: 128px;
  }
}
