.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.spread {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  align-items: start;
  gap: 12px;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 24px;
  padding: 10px var(--page-margin);
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font:
    600 21px Fraunces,
    serif;
}

.agent {
  margin-left: auto;
}

.nav-link,
.filter {
  padding: 12px;
  border-radius: 22px;
  font-size: 14px;
  font-weight: 600;
  line-height: 20px;
}

.nav-link:hover,
.nav-link[aria-current='true'] {
  background: var(--primary-tint);
  color: var(--primary);
}

.filter {
  padding-inline: 16px;
  border: 1px solid var(--border);
  background: var(--surface);
}

.filter[aria-current='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--surface);
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

a.card:hover,
.filter:hover {
  border-color: var(--primary);
}

.narrow {
  width: min(100%, 420px);
  margin: 5vh auto 0;
}

.empty {
  align-items: center;
  padding-block: 48px;
  text-align: center;
}

.illustration {
  align-self: center;
  width: 220px;
  aspect-ratio: 4 / 3;
}

.muted {
  color: var(--text-muted);
  font-size: 14px;
}

.message {
  white-space: pre-wrap;
}

.excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.list-item {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.tag {
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 14px;
  font-weight: 600;
}

.tag.open {
  background: var(--warning-tint);
  color: var(--warning);
}

.tag.closed,
.tag.zone {
  background: var(--info-tint);
  color: var(--info);
}

.button {
  padding: 11px 20px;
  border: 1px solid var(--primary);
  border-radius: 14px;
  background: var(--primary);
  color: var(--surface);
  font-weight: 600;
  text-align: center;
}

.button:hover {
  opacity: 0.9;
}

.button.outlined {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}

.inline-form {
  align-items: end;
  max-width: 520px;
}

.inline-form > :is(label, select) {
  flex: 1 1 140px;
  width: auto;
}

.notice {
  padding: 12px 20px;
  border-radius: 16px;
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 600;
}

.form-error {
  color: var(--danger);
  font-size: 14px;
}

@media (max-width: 760px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }

  .site-header {
    column-gap: 0;
  }

  .brand {
    width: 100%;
  }

  .filter {
    padding-inline: 10px;
    font-size: 13px;
  }

  .agent-email {
    display: none;
  }

  .card {
    padding-inline: 16px;
  }
}
