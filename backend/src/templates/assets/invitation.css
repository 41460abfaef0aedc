:root {
  --container-width: 560px;
}

main.container {
  padding: 0;
}

.hero {
  position: relative;
  overflow: hidden;
  padding-top: 48px;
  border-radius: 0 0 28px 28px;
  background: var(--brand);
  color: #ffffff;
}

.hero .wordmark {
  position: absolute;
  z-index: 1;
  top: 20px;
  left: 20px;
}

.hero svg {
  display: block;
  width: 100%;
  height: auto;
  mask-image: linear-gradient(transparent, black 8%, black 92%, transparent);
}

.hero-text {
  padding: 0 20px 24px;
}

.hero-text p {
  margin: 8px 0 0;
  color: #d5def0;
}

.details {
  padding: 16px 20px 0;
}

.stats {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  margin: 0;
}

.stats .card {
  display: flex;
  flex-direction: column-reverse;
  justify-content: center;
  padding: 12px 4px;
  text-align: center;
}

.stats dd {
  margin: 0;
  font-family: var(--serif);
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.2;
}

.details .muted {
  font-size: 0.875rem;
}

.details p {
  margin: 0;
}

.facts > * + *,
.timetable li + li {
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--divider);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 12px;
}

.actions .button {
  flex: 1 1 220px;
}

.actions.compact .button {
  flex-basis: 140px;
  padding: 8px 12px;
  font-size: 0.875rem;
}

.notice {
  margin-bottom: 12px;
  padding: 16px 20px;
  border-radius: 20px;
  background: var(--notice);
  color: var(--on-notice);
}

.timetable {
  margin-top: 0;
  list-style: none;
}

.timetable li {
  display: grid;
  grid-template-columns: 32px 1fr auto;
  align-items: center;
  gap: 12px;
}

.stop-number {
  border-radius: 50%;
  background: var(--action);
  color: var(--on-action);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 32px;
  text-align: center;
}

.credit {
  text-align: center;
}

.nowrap {
  white-space: nowrap;
}

.multiline {
  white-space: pre-line;
}

@media (min-width: 900px) {
  :root {
    --container-width: 1080px;
  }

  main.container {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: start;
    gap: 28px;
    padding: 56px 28px 20px;
  }

  .hero {
    position: sticky;
    top: 56px;
    border-radius: 28px;
  }

  .details {
    padding: 0;
  }
}
